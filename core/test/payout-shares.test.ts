import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getNetPayout, splitRepayment } from '../src/funding/payout-shares';
import { FUNDING_UNIT } from '../src/loans/limits';
import { simulateLoan } from '../src/loans/simulation';
import { sumRupiah } from '../src/money/rupiah';

/** Repays a whole loan. Each step has one installment's shares and every investor's running totals. */
function repayLoan({ stakeAmounts, tenor = 12, annualRate = '9' }) {
  const amount = sumRupiah(stakeAmounts);
  const { schedule } = simulateLoan({
    amount,
    tenor,
    annualRate,
    originationRate: '0.75',
    adminFee: 0,
    insurance: 0,
  });
  const totalAmount = sumRupiah(schedule.map((installment) => installment.amount));
  const stakes = stakeAmounts.map((stakeAmount, index) => ({
    investorId: String(index),
    amount: stakeAmount,
  }));
  let repaidAmount = 0;
  let totals = stakes.map(() => ({ principal: 0, interest: 0, tax: 0 }));
  return schedule.map(({ amount: paidAmount }) => {
    const shares = splitRepayment({
      amount,
      totalAmount,
      stakes,
      repaidBefore: repaidAmount,
      repaidAfter: repaidAmount + paidAmount,
      taxRate: '15',
    });
    repaidAmount += paidAmount;
    totals = totals.map(({ principal, interest, tax }, index) => ({
      principal: principal + shares[index].principal,
      interest: interest + shares[index].interest,
      tax: tax + shares[index].tax,
    }));
    return { paidAmount, repaidAmount, shares, totals };
  });
}

const loanArbitrary = fc.record({
  stakeAmounts: fc.array(
    fc
      .oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 660 }))
      .map((unitCount) => unitCount * FUNDING_UNIT),
    { minLength: 1, maxLength: 30, size: 'max' },
  ),
  tenor: fc.integer({ min: 1, max: 24 }),
  annualRate: fc
    .integer({ min: 900, max: 6000 })
    .map((basisPoints) => (basisPoints / 100).toFixed(2)),
});

function assertForAllLoans(assertSteps) {
  fc.assert(
    fc.property(loanArbitrary, (loan) => assertSteps(repayLoan(loan), loan.stakeAmounts)),
    { seed: 20270107, numRuns: 300 },
  );
}

test('stakes of 3.3, 3.3 and 3.4 million get their exact share before tax', () => {
  const { totals } = repayLoan({ stakeAmounts: [3_300_000, 3_300_000, 3_400_000] }).at(-1);
  expect(totals.map(({ principal, interest }) => principal + interest)).toEqual([
    3_324_750, 3_324_750, 3_425_500,
  ]);
});

test('net payouts and tax sum to each installment', () => {
  assertForAllLoans((steps) => {
    const distributed = steps.map(({ shares }) =>
      sumRupiah(shares.map((share) => getNetPayout(share) + share.tax)),
    );
    expect(distributed).toEqual(steps.map(({ paidAmount }) => paidAmount));
  });
});

test('no principal, interest or tax is negative', () => {
  assertForAllLoans((steps) => {
    const parts = steps.flatMap(({ shares }) =>
      shares.flatMap(({ principal, interest, tax }) => [principal, interest, tax]),
    );
    expect(Math.min(...parts)).toBeGreaterThanOrEqual(0);
  });
});

test('each running total stays within 1 rupiah of the exact share', () => {
  assertForAllLoans((steps, stakeAmounts) => {
    const amount = sumRupiah(stakeAmounts);
    const deviations = steps.flatMap(({ totals, repaidAmount }) =>
      totals.map(({ principal, interest }, index) =>
        Math.abs(principal + interest - repaidAmount * (stakeAmounts[index] / amount)),
      ),
    );
    expect(Math.max(...deviations)).toBeLessThan(1);
  });
});

test('each investor ends with exactly their stake as principal', () => {
  assertForAllLoans((steps, stakeAmounts) => {
    expect(steps.at(-1).totals.map(({ principal }) => principal)).toEqual(stakeAmounts);
  });
});

test('tax is 15% of the running interest, rounded half up', () => {
  assertForAllLoans((steps) => {
    const totals = steps.flatMap((step) => step.totals);
    expect(totals.map(({ tax }) => tax)).toEqual(
      totals.map(({ interest }) => Math.floor((interest * 15 + 50) / 100)),
    );
  });
});

test('20,000 equal stakes in the largest loan end with equal totals', () => {
  const { totals } = repayLoan({ stakeAmounts: Array(20_000).fill(FUNDING_UNIT), tenor: 7 }).at(-1);
  expect(new Set(totals.map(getNetPayout))).toEqual(new Set([100_637]));
});
