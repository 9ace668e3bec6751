import { expect, test } from 'vitest';
import { countDaysBetween, getJakartaDate, getMonthInterval } from '../src/dates/calendar';
import { getOccurrenceDate } from '../src/dates/recurrence';

test.each([
  ['2027-03-10T16:59:59Z', '2027-03-10'],
  ['2027-03-10T17:00:00Z', '2027-03-11'],
])('%s is %s in Jakarta', (instant, expected) => {
  expect(getJakartaDate(instant)).toBe(expected);
});

test('a monthly series keeps its first day after a short month', () => {
  const dates = [0, 1, 2].map((index) => getOccurrenceDate('2027-01-31', 'monthly', index));
  expect(dates).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
});

test('counts days across a leap day', () => {
  expect(countDaysBetween('2028-02-29', '2028-05-01')).toBe(62);
});

test('a month starts at midnight in Jakarta', () => {
  expect(getMonthInterval('2027-03').start).toBe('2027-02-28T17:00:00.000Z');
});
