import { MINUTE_MS, SECOND_MS } from '@bekal/core/dates/calendar';
import { goldRoutes } from '@bekal/core/gold/routes';
import { fakeRoute } from '@bekal/dev/fake-api/fake-route';
import { screen } from '@testing-library/react-native';
import axios from 'axios';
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

const CONFIRM_BUTTON = /^Buy for/;
const PHONE_CLOCK_LAG_MS = 10 * MINUTE_MS;

async function reviewPurchase(amount) {
  await showScreen('GoldPurchase');
  await fillField('Amount', amount);
  await tapButton('Continue');
}

function publishPrices({ adapter }, prices) {
  return axios.post(goldRoutes.publishGoldPrice.path, prices, { adapter });
}

describe("with the phone's clock 10 minutes slow", () => {
  let api;
  let quotedAtMs;

  function advanceToQuoteAge(ageSeconds) {
    return advanceTime(quotedAtMs + ageSeconds * SECOND_MS - Date.now());
  }

  beforeEach(async () => {
    const getNow = () => new Date(Date.now() + PHONE_CLOCK_LAG_MS).toISOString();
    ({ api } = await startApp(createFixture({ getNow })));
    await showScreen('GoldPurchase');
    await fillField('Amount', '1000');
    quotedAtMs = Date.now();
    await tapButton('Continue');
    await screen.findByRole('timer');
  });

  test("the countdown follows the server's clock", async () => {
    await advanceToQuoteAge(20.9);
    expect(screen.getByRole('timer')).toHaveTextContent('40 s left');
  });

  test('a quote aged 59 seconds is taken', async () => {
    await tapButton(CONFIRM_BUTTON);
    await advanceToQuoteAge(59);
    expect(api.listRequests(goldRoutes.createGoldQuote)).toHaveLength(1);
    await enterPin();
    expect(await screen.findByText('Gold bought')).toBeOnTheScreen();
  });

  test('at 61 seconds it is requoted, and an unchanged price needs no second confirmation', async () => {
    await tapButton(CONFIRM_BUTTON);
    await advanceToQuoteAge(61);
    expect(api.listRequests(goldRoutes.createGoldQuote)).toHaveLength(2);
    await enterPin();
    expect(await screen.findByText('Gold bought')).toBeOnTheScreen();
  });

  test('a requote at another price closes the PIN prompt and asks again', async () => {
    await tapButton(CONFIRM_BUTTON);
    await publishPrices(api, { buyPrice: 1_250_000, sellPrice: 1_212_000 });
    await advanceToQuoteAge(61);
    await advanceTime();
    expect(screen.queryByText('Enter your PIN')).not.toBeOnTheScreen();
    expect(screen.getByText('The price has moved')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy for Rp 1,000' })).toBeEnabled();
  });
});

test('an amount below the minimum is refused at the field', async () => {
  await startApp();
  await reviewPurchase('999');
  expect(await screen.findByText('The smallest trade is Rp 1,000.')).toBeOnTheScreen();
});

test('going offline disables the confirmation', async () => {
  const fixture = await startApp();
  await reviewPurchase('1000');
  await setOnline(fixture, false);
  expect(await screen.findByRole('button', { name: CONFIRM_BUTTON })).toBeDisabled();
});

test('a stale price replaces Buy and Sell with a notice', async () => {
  const { api } = await startApp();
  api.overrideRoute(
    fakeRoute(goldRoutes.getGoldOverview, () => ({
      price: {
        buyPrice: 1_200_000,
        sellPrice: 1_164_000,
        publishedAt: api.state.getNow(),
        isStale: true,
      },
      holding: { grams: '0.0008', cost: 960, value: 931, gain: -29 },
    })),
  );
  await showScreen('Gold');
  expect(await screen.findByText('Trading is paused')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Buy|Sell)$/ })).not.toBeOnTheScreen();
});

test("a reviewer's draft does not outlive a colleague's newer prices", async () => {
  const { api } = await startApp(createFixture({ profile: { role: 'reviewer', business: null } }));
  await showScreen('GoldOperations');
  await fillField('Buy price', '1210000');
  await tapButton('Back');
  await advanceTime(MINUTE_MS);
  await publishPrices(api, { buyPrice: 1_260_000, sellPrice: 1_205_000 });
  await showScreen('GoldOperations');
  expect(await screen.findByDisplayValue('1,205,000')).toBeOnTheScreen();
});
