import { addMonths, getJakartaDate } from '@bekal/core/dates/calendar';
import { loanRoutes } from '@bekal/core/loans/routes';
import { fakeRoute, SAMPLE_ID } from '@bekal/dev/fake-api/fake-route';
import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  createFixture,
  enterPin,
  showScreen,
  startApp,
  tapButton,
  tapControl,
} from './support/app';

function getScheduledReminders(device) {
  return device.reminders.replaceReminders.mock.lastCall[0];
}

test('three 24-month loans schedule the 64 soonest reminders', async () => {
  const fixture = createFixture();
  const today = getJakartaDate(fixture.api.state.getNow());
  const items = Array.from({ length: 64 }, (_item, index) => {
    const no = Math.floor(index / 3) + 1;
    return { loanId: `loan-${index % 3}`, no, dueDate: addMonths(today, no), amount: 419_792 };
  });
  fixture.api.overrideRoute(fakeRoute(loanRoutes.listUpcomingInstallments, () => ({ items })));
  await startApp(fixture);

  const dates = getScheduledReminders(fixture.device).map((reminder) =>
    getJakartaDate(reminder.at),
  );
  expect(dates).toHaveLength(64);
  expect(dates.filter((date) => date <= addMonths(today, 10))).toHaveLength(60);
});

test("a paid installment's reminders are dropped", async () => {
  const { device } = await startApp();
  const [{ body: firstBody }] = getScheduledReminders(device);
  await showScreen('Repayment', { id: SAMPLE_ID });
  await tapButton(/^Pay Rp/);
  await enterPin();
  await advanceTime();
  expect(getScheduledReminders(device).map((reminder) => reminder.body)).not.toContain(firstBody);
});

test('muting the topic cancels every reminder', async () => {
  const { device } = await startApp();
  await showScreen('NotificationTopics');
  await tapControl('switch', 'Due-date reminders');
  expect(getScheduledReminders(device)).toEqual([]);
});

test('denied notifications schedule nothing, and Settings says so', async () => {
  const fixture = createFixture();
  fixture.device.reminders.getPermission.mockResolvedValue('denied');
  await startApp(fixture);
  await showScreen('NotificationTopics');
  expect(screen.getByText(/reminders show in the app only/)).toBeOnTheScreen();
  expect(fixture.device.reminders.replaceReminders).not.toHaveBeenCalled();
});

test('tapping a reminder opens its loan', async () => {
  const { device } = await startApp();
  const [openReminder] = device.reminders.watchOpenedReminders.mock.lastCall;
  act(() => openReminder(getScheduledReminders(device)[0].target));
  expect(await screen.findByText('Schedule')).toBeOnTheScreen();
});
