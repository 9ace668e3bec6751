import '../support/native-modules';
import { Appearance } from 'react-native';
import { v4 as generateUuid, validate as isUuid } from 'uuid';

beforeAll(() => {
  // Hermes has neither of these.
  delete Intl.PluralRules;
  delete globalThis.crypto;
  process.env.EXPO_PUBLIC_API_URL = 'https://api.bekal.test';
  jest.requireActual('../../index');
});

test('idempotency keys are generated without a built-in crypto', () => {
  expect(isUuid(generateUuid())).toBe(true);
});

test.each([
  ['en', '1 month'],
  ['id', '1 bulan'],
])('a count of 1 is translated into %s without built-in plural rules', (language, expectedText) => {
  const { i18n } = jest.requireActual('@/i18n/i18n');
  expect(i18n.t('months', { count: 1, lng: language })).toBe(expectedText);
});

test("the system's controls follow the chosen appearance", () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  jest.requireActual('@/store/preferences').updatePreferences({ appearance: 'dark' });
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});
