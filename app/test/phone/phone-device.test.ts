import '../support/native-modules';
import { pbkdf2Sync } from 'node:crypto';
import { PIN_HASH_PARAMETERS } from '@bekal/core/pin/limits';
import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import { phoneDevice } from '../../phone/phone-device';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'WHEN_UNLOCKED_THIS_DEVICE_ONLY',
  setItemAsync: jest.fn(),
}));

const HEALTH_URL = 'https://api.bekal.test/health';

test("the PIN hash equals Node's PBKDF2", async () => {
  const { iterations, keyLengthBytes } = PIN_HASH_PARAMETERS;
  const expectedHash = pbkdf2Sync('047258', 'c2FsdA-_', iterations, keyLengthBytes, 'sha256');
  expect(await phoneDevice.hashPin('047258', 'c2FsdA-_')).toBe(expectedHash.toString('hex'));
});

test('tokens are stored for this device only', async () => {
  await phoneDevice.secureStorage.setItem('bekal.tokens', '{}');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('bekal.tokens', '{}', {
    keychainAccessible: 'WHEN_UNLOCKED_THIS_DEVICE_ONLY',
  });
});

test('reachability is probed at the API', () => {
  phoneDevice.watchConnection(HEALTH_URL, jest.fn());
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(HEALTH_URL);
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('the network state %j gives isOnline %s', (state, expectedIsOnline) => {
  const listener = jest.fn();
  phoneDevice.watchConnection(HEALTH_URL, listener);
  const [emitNetworkState] = NetInfo.addEventListener.mock.lastCall;
  emitNetworkState(state);
  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('the connection is checked again in the foreground', () => {
  phoneDevice.watchConnection(HEALTH_URL, jest.fn());
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  emitAppState('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
