import { fundingRoutes } from '@bekal/core/funding/routes';
import { FAKE_PIN } from '@bekal/dev/fake-api/fake-api';
import { screen, within } from '@testing-library/react-native';
import { advanceTime, enterPin, restartApp, startApp, tapButton } from './support/app';
import { FUNDING_CONFIRMATION, requestFunding } from './support/funding';

const { fundLoan } = fundingRoutes;

test('a correct PIN moves the money and shows the result', async () => {
  const { api } = await startApp();
  await requestFunding(200_000);
  await enterPin();
  expect(await screen.findByText(FUNDING_CONFIRMATION)).toBeOnTheScreen();
  expect(api.state.balance).toBe(800_000);
});

test('a wrong PIN shows its error inside the prompt', async () => {
  await startApp();
  await requestFunding(200_000);
  await enterPin('902817');
  expect(
    within(screen.getAllByLabelText('Enter your PIN')[0]).getByText('Wrong PIN. Tries left: 2.'),
  ).toBeOnTheScreen();
});

test("a refusal shows the server's reason", async () => {
  const { api } = await startApp();
  api.injectFault(fundLoan, { type: 'refusal', refusal: { code: 'listing_closed' } });
  await requestFunding(200_000);
  await enterPin();
  expect(await screen.findByText('This loan is no longer open for funding.')).toBeOnTheScreen();
});

test('a second PIN during a delayed request sends nothing', async () => {
  const { api } = await startApp();
  api.injectFault(fundLoan, {
    type: 'delay',
    until: new Promise((resolve) => setTimeout(resolve, 10_000)),
  });
  await requestFunding(200_000);
  await enterPin();
  await enterPin();
  await advanceTime(10_000);
  expect(api.listRequests(fundLoan)).toHaveLength(1);
});

test('a timeout shows "Processing" until a refresh reports success', async () => {
  const { api } = await startApp();
  api.injectFault(fundLoan, { type: 'timeout', isProcessed: true });
  await requestFunding(200_000);
  await enterPin();
  expect(await screen.findByText('Processing')).toBeOnTheScreen();
  await tapButton('Refresh');
  expect(await screen.findByText(FUNDING_CONFIRMATION)).toBeOnTheScreen();
});

test('a refresh reports a request that never arrived', async () => {
  const { api } = await startApp();
  api.injectFault(fundLoan, { type: 'timeout', isProcessed: false });
  await requestFunding(200_000);
  await enterPin();
  await tapButton('Refresh');
  expect(await screen.findByText(/No money has moved/)).toBeOnTheScreen();
});

test('after a restart, an unanswered request is resolved and not sent again', async () => {
  const fixture = await startApp();
  fixture.api.injectFault(fundLoan, { type: 'delay', until: new Promise(() => undefined) });
  await requestFunding(200_000);
  await enterPin();
  await restartApp(fixture);
  expect(await screen.findByText(/^Done: /)).toBeOnTheScreen();
  expect(fixture.api.listRequests(fundLoan)).toHaveLength(1);
});

test('the PIN hash is never stored with a pending request', async () => {
  const { api, device } = await startApp();
  api.injectFault(fundLoan, { type: 'timeout', isProcessed: true });
  await requestFunding(200_000);
  await enterPin();
  const storedText = [...device.userStorage.values.values()].join();
  expect(storedText).toContain('idempotencyKey');
  expect(storedText).not.toContain(`"${FAKE_PIN}"`);
});
