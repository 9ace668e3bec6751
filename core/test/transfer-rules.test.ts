import { describe, expect, test } from 'vitest';
import { validateInput } from '../src/refusals/schema-issues';
import { searchBanks } from '../src/transfers/banks';
import { bankAccountSchema } from '../src/transfers/inputs';
import { findDuplicateTransfer } from '../src/transfers/rules';
import {
  chooseRail,
  createFirstOccurrence,
  getRtgsArrivalDate,
  listOccurrenceTimes,
} from '../src/transfers/schedule';
import { calculateUnexplainedDifference } from '../src/treasury/reconciliation';

describe('bank search', () => {
  test.each([
    ['bca', 'BCA'],
    ['Bank BCA', 'BCA'],
    ['central asia', 'BCA'],
    ['008', 'Bank Mandiri'],
    [' MANDIRI ', 'Bank Mandiri'],
    ['jenius', 'SMBC Indonesia'],
    ['sea bank', 'SeaBank'],
    ['bni syariah', 'BSI'],
  ])('%j finds %s first', (search, expectedName) => {
    expect(searchBanks(search)[0].name).toBe(expectedName);
  });

  test('an empty search lists all 105 banks once', () => {
    expect(searchBanks('')).toHaveLength(105);
  });

  test('an unknown name finds nothing', () => {
    expect(searchBanks('bank atlantis')).toEqual([]);
  });
});

test('an account number drops separators and keeps leading zeros', () => {
  const result = validateInput(bankAccountSchema, { bankCode: '014', accountNo: '001-234.56 78' });
  expect(result.value.accountNo).toBe('0012345678');
});

test('250,000,000 is the largest instant amount', () => {
  expect([250_000_000, 250_000_001].map(chooseRail)).toEqual(['instant', 'rtgs']);
});

test.each([
  ['Thursday', '2027-01-07T03:00:00.000Z', '2027-01-08'],
  ['Friday 00:30 in Jakarta', '2027-01-07T17:30:00.000Z', '2027-01-11'],
  ['Saturday', '2027-01-09T03:00:00.000Z', '2027-01-11'],
  ['Sunday', '2027-01-10T03:00:00.000Z', '2027-01-11'],
])('RTGS sent on %s arrives on the next weekday', (_name, sentAt, expectedDate) => {
  expect(getRtgsArrivalDate(sentAt)).toBe(expectedDate);
});

test('a monthly series keeps its first day and includes its end date', () => {
  const first = createFirstOccurrence({
    scheduledAt: '2027-01-31T02:00:00.000Z',
    recurrence: 'monthly',
    endDate: '2027-03-31',
  });
  expect(listOccurrenceTimes(first, '2027-12-31')).toEqual([
    '2027-01-31T02:00:00.000Z',
    '2027-02-28T02:00:00.000Z',
    '2027-03-31T02:00:00.000Z',
  ]);
});

describe('duplicate detection', () => {
  const NOW = '2027-01-07T03:00:00.000Z';
  const sent = { amount: 200_000, status: 'done', effectiveAt: '2027-01-06T04:00:00.000Z' };

  test.each([
    ['sent 23 hours ago', {}, true],
    [
      'scheduled later today',
      { status: 'scheduled', effectiveAt: '2027-01-07T09:00:00.000Z' },
      true,
    ],
    ['sent 25 hours ago', { effectiveAt: '2027-01-06T02:00:00.000Z' }, false],
    ['scheduled tomorrow', { status: 'scheduled', effectiveAt: '2027-01-08T02:00:00.000Z' }, false],
    ['that failed', { status: 'failed' }, false],
    ['of another amount', { amount: 200_001 }, false],
  ])('a transfer %s', (_name, changes, isDuplicate) => {
    expect(Boolean(findDuplicateTransfer([{ ...sent, ...changes }], 200_000, NOW))).toBe(
      isDuplicate,
    );
  });
});

describe('bank reconciliation', () => {
  const position = { totalReceived: 1000, totalPaid: 300, inTransit: 100 };

  test.each([
    [700, 0],
    [600, 0],
    [599, -1],
    [750, 50],
  ])(
    'with 700 in the ledger and 100 in transit, %d at the bank differs by %d',
    (balance, expected) => {
      expect(calculateUnexplainedDifference(balance, position, position)).toBe(expected);
    },
  );

  test('a deposit during the check is not a difference', () => {
    expect(
      calculateUnexplainedDifference(700, position, { ...position, totalReceived: 5000 }),
    ).toBe(0);
  });
});
