import { cardRoutes } from '@bekal/core/cards/routes';
import { FAKE_PIN } from '@bekal/dev/fake-api/fake-api';
import { fakeRoute, SAMPLE_ID } from '@bekal/dev/fake-api/fake-route';
import { screen } from '@testing-library/react-native';
import { createApiClient } from '@/services/api/client';
import { createHttp } from '@/services/api/http';
import {
  advanceTime,
  createFixture,
  enterPin,
  fillField,
  setOnline,
  showScreen,
  startApp,
  tapButton,
} from './support/app';

const params = { id: SAMPLE_ID };
const GROUPED_CARD_NUMBER = '9990 0100 0000 4821';

async function revealSampleCard() {
  const fixture = await startApp();
  await showScreen('Card', params);
  await tapButton('Details');
  await enterPin();
  await screen.findByText(GROUPED_CARD_NUMBER);
  return fixture;
}

test('the fake API refuses a top-up of 6,000,000 on a card holding 95,000,000', async () => {
  const http = createHttp('https://api.bekal.test');
  http.defaults.adapter = createFixture({ balance: 10_000_000 }).api.adapter;
  const topUp = createApiClient(http).callRoute(
    cardRoutes.topUpCard,
    { params, body: { amount: 6_000_000 } },
    { pinHash: FAKE_PIN },
  );
  await expect(topUp).rejects.toThrow('card_cap_exceeded');
});

test('a top-up past the cap shows the cap message and asks for no PIN', async () => {
  await startApp(createFixture({ balance: 10_000_000 }));
  await showScreen('CardTopUp', params);
  await fillField('Amount', '6000000');
  await tapButton('Top up now');
  expect(screen.getByText(/^A card can hold at most Rp.100,000,000/)).toBeOnTheScreen();
  expect(screen.queryByText('Enter your PIN')).toBeNull();
});

test('revealed credentials are not saved on the device', async () => {
  const { device } = await revealSampleCard();
  const storedText = [...device.userStorage.values.values()].join();
  expect(storedText).toContain('last4');
  expect(storedText).not.toMatch(/9990010000004821|securityCode/);
});

test('revealed credentials hide after two minutes', async () => {
  await revealSampleCard();
  await advanceTime(120_000);
  expect(screen.queryByText(GROUPED_CARD_NUMBER)).toBeNull();
});

test('a retry after a timeout resends the same requestId', async () => {
  const { api } = await startApp();
  api.injectFault(cardRoutes.createCard, { type: 'timeout', isProcessed: true });
  await showScreen('NewCard');
  await fillField('Label', 'Fuel');
  await tapButton('Create card');
  await tapButton('Create card');
  const [first, second] = api.listRequests(cardRoutes.createCard).map(({ body }) => body.requestId);
  expect([first, second]).toEqual([expect.any(String), first]);
});

test("offline, a card's actions are disabled", async () => {
  const fixture = await startApp();
  await showScreen('Card', params);
  await setOnline(fixture, false);
  for (const name of ['Top up', 'Move back', 'Details', 'Freeze'])
    expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('without a card processor, the list says so and offers no new card', async () => {
  const { api } = await startApp();
  api.overrideRoute(
    fakeRoute(cardRoutes.listCards, () => ({
      items: [],
      nextCursor: null,
      cardCount: 0,
      totalBalance: 0,
      isAvailable: false,
    })),
  );
  await showScreen('Cards');
  expect(await screen.findByText('Cards are not available yet')).toBeOnTheScreen();
  expect(screen.queryByText('New card')).toBeNull();
});
