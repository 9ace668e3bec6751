import '../support/native-modules';
import { SAMPLE_ID } from '@bekal/dev/fake-api/fake-route';
import * as Notifications from 'expo-notifications';
import { phoneReminders } from '../../phone/reminders';

const TARGET = { type: 'loan', id: SAMPLE_ID };
const REMINDER = { title: 'Due', body: 'Rp 1', at: '2027-02-07T02:00:00.000Z', target: TARGET };

/** Returns the list of requests that the system would hold. */
function mockScheduler() {
  const requests = [];
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    requests.push(request),
  );
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () =>
    requests.splice(0),
  );
  return requests;
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the system status %j is %s', async (status, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);
  expect(await phoneReminders.getPermission()).toBe(expectedPermission);
});

test('the channel exists before the permission prompt', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  await phoneReminders.requestPermission();
  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('a reminder is scheduled at its time on the channel', async () => {
  const requests = mockScheduler();
  await phoneReminders.replaceReminders([REMINDER]);
  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
  expect(requests[0].trigger).toEqual({ type: 'date', date: new Date(REMINDER.at), channelId });
});

test('concurrent replacements leave only the later list', async () => {
  const requests = mockScheduler();
  await Promise.all([
    phoneReminders.replaceReminders([REMINDER, REMINDER]),
    phoneReminders.replaceReminders([{ ...REMINDER, title: 'Later' }]),
  ]);
  expect(requests.map((request) => request.content.title)).toEqual(['Later']);
});

test('the tap that launched the app opens its target', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: TARGET } } },
  });
  phoneReminders.watchOpenedReminders(listener);
  expect(listener).toHaveBeenCalledWith(TARGET);
});
