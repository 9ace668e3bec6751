import { expect, test } from 'vitest';
import { formatDateTime, formatMonth } from '../src/dates/format';
import { formatMessage } from '../src/i18n/messages';
import { formatCompactRupiah, formatRupiah } from '../src/money/format';

test.each([
  ['en', 'Rp\u00a0839,583.33'],
  ['id', 'Rp\u00a0839.583,33'],
])('formats a two-decimal amount in %s', (language, expected) => {
  expect(formatRupiah('839583.33', language)).toBe(expected);
});

test.each([
  [12_400_000, 'en', 'Rp\u00a012.4m'],
  [12_400_000, 'id', 'Rp\u00a012,4\u00a0jt'],
  [999, 'en', 'Rp\u00a0999'],
  [999_949, 'en', 'Rp\u00a0999.9k'],
  [999_950, 'en', 'Rp\u00a01m'],
  [999_999_999, 'id', 'Rp\u00a01\u00a0M'],
  [2_000_000_000, 'id', 'Rp\u00a02\u00a0M'],
])('abbreviates %i in %s', (amount, language, expected) => {
  expect(formatCompactRupiah(amount, language)).toBe(expected);
});

test('formats an instant in Jakarta time', () => {
  expect(formatDateTime('2027-01-06T18:41:00Z', 'en')).toBe('7 Jan 2027, 01:41 WIB');
});

test('names months in Indonesian', () => {
  expect(formatMonth('2026-12', 'id')).toBe('Desember 2026');
});

test('does not interpolate placeholders inside a figure', () => {
  const text = { en: '{{name}} paid {{amount, rupiah}}', id: '' };
  const name = '<b>{{amount, rupiah}}</b> & $& $t(x)';
  expect(formatMessage(text, { name, amount: 5000 }, 'en')).toBe(`${name} paid Rp\u00a05,000`);
});
