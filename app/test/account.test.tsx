import { accountRoutes } from '@bekal/core/accounts/routes';
import { homeRoutes } from '@bekal/core/home/routes';
import { reportRoutes } from '@bekal/core/reports/routes';
import { fakeRoute } from '@bekal/dev/fake-api/fake-route';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  createFixture,
  fillField,
  restartApp,
  setOnline,
  showScreen,
  signIn,
  signOut,
  startApp,
  tapButton,
} from './support/app';

test("the next user gets none of the first user's data, drafts or reminders", async () => {
  const fixture = await startApp(createFixture({ balance: 7_654_321 }));
  const { api, device } = fixture;
  await showScreen('LoanApplication');
  await fillField('Purpose', 'A private purpose');
  api.injectFault(accountRoutes.getAccount, {
    type: 'delay',
    until: new Promise((resolve) => setTimeout(resolve, 15_000)),
  });
  await showScreen('AddMoney');
  await signOut();

  api.state.profile = { ...api.state.profile, id: 'second-user', role: 'investor', business: null };
  api.state.balance = 50_000;
  await signIn();
  await advanceTime(15_000);
  await setOnline(fixture, false);
  await restartApp(fixture);

  expect(screen.getByText('Rp 50,000')).toBeOnTheScreen();
  expect([...device.userStorage.values.values()].join()).not.toMatch(
    /7654321|A private purpose|Toko Kenari/,
  );
  expect(device.reminders.replaceReminders).toHaveBeenLastCalledWith([]);
});

test('Home shows the cached balance before its request returns', async () => {
  const fixture = await startApp();
  fixture.api.injectFault(homeRoutes.getHome, {
    type: 'delay',
    until: new Promise(() => undefined),
  });
  await restartApp(fixture);
  expect(screen.getByText('Rp 1,000,000')).toBeOnTheScreen();
});

test('reconnecting refreshes the screen', async () => {
  const fixture = await startApp();
  await setOnline(fixture, false);
  fixture.api.state.balance = 2_500_000;
  await setOnline(fixture, true);
  expect(await screen.findByText('Rp 2,500,000')).toBeOnTheScreen();
});

test('a crash in one screen offers a retry and leaves the others working', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const { api } = await startApp();
  api.overrideRoute(fakeRoute(reportRoutes.getOutlook, () => ({})));
  await showScreen('Outlook');
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  await tapButton('Back');
  expect(screen.getByText('Rp 1,000,000')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('an inbox item opens what it is about', async () => {
  await startApp();
  await tapButton('Inbox, 1 unread');
  await tapButton(/^Your loan was disbursed/);
  expect(await screen.findByText('Schedule')).toBeOnTheScreen();
});

test('the CSV export opens the share sheet', async () => {
  const { device } = await startApp();
  await showScreen('Reports');
  await tapButton('Export CSV');
  expect(device.files.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: expect.stringMatching(/^bekal-.*\.csv$/) }),
  );
});

test('marking the inbox as read is disabled offline', async () => {
  const fixture = await startApp();
  await showScreen('Inbox');
  await setOnline(fixture, false);
  expect(screen.getByRole('button', { name: 'Mark all as read' })).toBeDisabled();
});

test('a balance hidden on Home is hidden on Payments too', async () => {
  await startApp();
  await tapButton('Hide balances');
  await showScreen('PaymentsHub');
  expect(await screen.findByText('Get paid')).toBeOnTheScreen();
  expect(screen.queryByText('Rp 1,000,000')).toBeNull();
});
