import { MINUTE_MS } from '@bekal/core/dates/calendar';
import { loadUserData, saveSnapshot, useUserData } from '@/store/user-data';
import { createTestDevice } from './support/device';

/** Returns a spy on the writes that follow the first snapshot. */
async function saveFirstSnapshot(data) {
  const { userStorage } = createTestDevice();
  await loadUserData(userStorage, 'user');
  saveSnapshot('home', data);
  return jest.spyOn(userStorage, 'setItem');
}

test('unchanged data is not written again', async () => {
  const setItem = await saveFirstSnapshot({ balance: 1 });
  saveSnapshot('home', { balance: 1 });
  expect(setItem).not.toHaveBeenCalled();
});

test('changed data is written at once', async () => {
  const setItem = await saveFirstSnapshot({ balance: 1 });
  saveSnapshot('home', { balance: 2 });
  expect(setItem).toHaveBeenCalledWith(expect.any(String), expect.stringContaining('"balance":2'));
});

test('unchanged data gets a new timestamp after a minute', async () => {
  const setItem = await saveFirstSnapshot({ balance: 1 });
  jest.advanceTimersByTime(MINUTE_MS);
  saveSnapshot('home', { balance: 1 });
  expect(setItem).toHaveBeenCalledWith(
    expect.any(String),
    expect.stringContaining(`${Date.now()}`),
  );
});

test('saving many records evicts the oldest one but no pinned snapshot', async () => {
  await loadUserData(createTestDevice().userStorage, 'user');
  saveSnapshot('home', { balance: 1 }, true);
  for (let index = 0; index < 100; index += 1) {
    jest.advanceTimersByTime(1);
    saveSnapshot(`loan-${index}`, { index });
  }
  const { snapshots } = useUserData.getState();
  expect(snapshots).toHaveProperty('home');
  expect(snapshots).not.toHaveProperty('loan-0');
});
