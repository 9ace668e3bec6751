import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateLoanCap, decideAllocations, isLessSpread } from '../src/auto-funding/allocation';
import { ASSUMED_LOSSES, estimateLosses } from '../src/auto-funding/expected-loss';

test.each([
  [100_000, 100_000],
  [900_000, 100_000],
  [1_900_000, 100_000],
  [2_000_000, 200_000],
  [25_500_000, 2_500_000],
])('a plan of %i places at most %i in one loan', (planAmount, expectedCap) => {
  expect(calculateLoanCap(planAmount)).toBe(expectedCap);
});

test('a plan is less spread only below 1,000,000', () => {
  expect([900_000, 1_000_000].map(isLessSpread)).toEqual([true, false]);
});

test('a grade without outcomes keeps its assumed loss', () => {
  expect(estimateLosses([])).toEqual(ASSUMED_LOSSES);
});

test('50 loan-years without a loss halve the assumed loss', () => {
  expect(estimateLosses([{ grade: 'D', loanYears: '50', lostFraction: '0' }]).D).toBe('2.00');
});

test('the estimate converges on the observed loss', () => {
  expect(estimateLosses([{ grade: 'A', loanYears: '100000', lostFraction: '3000' }]).A).toBe(
    '3.00',
  );
});

test('no allocation exceeds the loan cap, the needed amount or the unplaced amount', () => {
  const amountArbitrary = fc.integer({ min: 1, max: 300 }).map((unitCount) => unitCount * 100_000);
  const candidateArbitrary = fc.record({
    amount: amountArbitrary,
    grade: fc.constantFrom(...'ABCDE'),
    investorYield: fc.integer({ min: 4, max: 14 }).map(String),
  });
  const property = fc.property(
    amountArbitrary,
    amountArbitrary,
    fc.array(candidateArbitrary, { minLength: 1, maxLength: 30, size: 'max' }),
    (planAmount, remainder, loans) => {
      const unplacedAmount = Math.min(planAmount, remainder);
      const candidates = loans.map((loan, id) => ({ ...loan, id, fundedAmount: 0 }));
      const decisions = decideAllocations({
        planAmount,
        unplacedAmount,
        candidates,
        expectedLosses: ASSUMED_LOSSES,
      });

      expect(decisions).not.toHaveLength(0);
      expect(decisions.reduce((sum, { amount }) => sum + amount, 0)).toBeLessThanOrEqual(
        unplacedAmount,
      );
      for (const { amount, loanId } of decisions) {
        expect(amount % 100_000).toBe(0);
        expect(amount).toBeLessThanOrEqual(Math.max(100_000, planAmount / 10));
        expect(amount).toBeLessThanOrEqual(loans[loanId].amount);
      }
    },
  );
  fc.assert(property, { seed: 20270107, numRuns: 500 });
});
