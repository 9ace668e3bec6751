import { accountRoutes } from '@bekal/core/accounts/routes';
import { authRoutes } from '@bekal/core/auth/routes';
import { HOUR_MS } from '@bekal/core/dates/calendar';
import { screen } from '@testing-library/react-native';
import { createHttp } from '@/services/api/http';
import { createServices } from '@/services/services';
import { createFixture, restartApp, setOnline, startApp } from './support/app';

function expireAccessToken() {
  jest.setSystemTime(Date.now() + HOUR_MS);
}

async function createSignedInServices({ api, device }) {
  const http = createHttp('https://api.bekal.test');
  http.defaults.adapter = api.adapter;
  const services = createServices(device, http);
  await services.session.restoreSession();
  return services;
}

test('five calls with an expired token share one refresh', async () => {
  const fixture = createFixture();
  const { api } = await createSignedInServices(fixture);
  expireAccessToken();
  await Promise.all([1, 2, 3, 4, 5].map(() => api.callRoute(accountRoutes.getAccount, {})));
  expect(fixture.api.listRequests(authRoutes.refreshTokens)).toHaveLength(1);
});

test('a call succeeds after the reply to a refresh was lost', async () => {
  const fixture = createFixture();
  const { api } = await createSignedInServices(fixture);
  expireAccessToken();
  fixture.api.injectFault(authRoutes.refreshTokens, { type: 'timeout', isProcessed: true });
  await expect(api.callRoute(accountRoutes.getAccount, {})).rejects.toMatchObject({
    problem: { type: 'timeout' },
  });
  await expect(api.callRoute(accountRoutes.getAccount, {})).resolves.toMatchObject({
    balance: 1_000_000,
  });
});

test('a 401 is retried after a refresh', async () => {
  const fixture = createFixture();
  const { api } = await createSignedInServices(fixture);
  fixture.api.injectFault(accountRoutes.getAccount, {
    type: 'refusal',
    refusal: { code: 'signed_out' },
  });
  await expect(api.callRoute(accountRoutes.getAccount, {})).resolves.toMatchObject({
    balance: 1_000_000,
  });
});

test('starting offline with an expired token shows the cached balance', async () => {
  const fixture = await startApp();
  await setOnline(fixture, false);
  expireAccessToken();
  await restartApp(fixture);
  expect(await screen.findByText('Rp 1,000,000')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('a 503 keeps the last known balance and marks it', async () => {
  const fixture = await startApp();
  fixture.api.availability = 'unavailable';
  await restartApp(fixture);
  expect(await screen.findByText('Could not update')).toBeOnTheScreen();
  expect(screen.getByText('Rp 1,000,000')).toBeOnTheScreen();
});

test('a 503 with nothing cached shows an error and no balance', async () => {
  const fixture = createFixture();
  fixture.api.availability = 'unavailable';
  await startApp(fixture);
  expect(await screen.findByText('We could not load this')).toBeOnTheScreen();
  expect(screen.queryByText(/Rp/)).toBeNull();
});

test('sign-in shows when the secure store throws', async () => {
  const fixture = createFixture();
  fixture.device.secureStorage.getItem = () => Promise.reject(new Error('could not decrypt'));
  await startApp(fixture);
  expect(screen.getByText('Continue with email or phone')).toBeOnTheScreen();
});
