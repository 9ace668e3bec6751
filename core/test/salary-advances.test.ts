import { expect, test } from 'vitest';
import { calculateAllowance, checkAdvanceAmount, quoteAdvance } from '../src/employment/rules';

test('an advance of 2,000,000 pays out 1,978,000 and costs 2,015,000 to repay', () => {
  expect(quoteAdvance(2_000_000)).toMatchObject({
    originationFee: 15_000,
    netAmount: 1_978_000,
    totalAmount: 2_015_000,
  });
});

test.each([
  [6_000_000, 0, 3_000_000],
  [6_000_000, 2_000_000, 1_000_000],
  [5_399_999, 0, 2_600_000],
  [3_000_000, 2_000_000, 0],
])('a salary of %i with %i open leaves %i available', (salary, openAmount, expected) => {
  expect(calculateAllowance(salary, openAmount).availableAmount).toBe(expected);
});

test.each([
  [1_000_000, undefined],
  [1_000_001, 'advance_limit_exceeded'],
  [950_000, 'loan_amount_not_multiple'],
  [50_000, 'loan_amount_too_small'],
])('checking %i against 1,000,000 available gives %s', (amount, expectedCode) => {
  expect(checkAdvanceAmount(amount, 1_000_000)?.code).toBe(expectedCode);
});
