import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getNetPayout, splitRepayment } from '../src/funding/payout-shares';
import { projectFunding, sumShares } from '../src/funding/projection';
import { resolveTerms, simulateLoan } from '../src/loans/simulation';
import { sumRupiah } from '../src/money/rupiah';

function createListing(amount, tenor, annualRate = '9') {
  const { schedule } = simulateLoan({
    amount,
    tenor,
    ...resolveTerms({ product: 'cash', amount, annualRate }),
  });
  return {
    amount,
    installmentAmounts: schedule.map((installment) => installment.amount),
    taxRate: '15',
  };
}

test('3,300,000 in 10,000,000 at 9% returns 3,324,750 before tax', () => {
  const payouts = projectFunding(createListing(10_000_000, 12), 3_300_000, '2027-01-07');
  expect(sumShares(payouts)).toEqual({ principal: 3_300_000, interest: 24_750, tax: 3_713 });
});

test('projected dates keep the day of disbursement', () => {
  const payouts = projectFunding(createListing(10_000_000, 3), 100_000, '2027-12-31');
  expect(payouts.map(({ dueDate }) => dueDate)).toEqual(['2028-01-31', '2028-02-29', '2028-03-31']);
});

test('a projected payout is within 2 rupiah of the real one, whatever the other stakes', () => {
  const stakeArbitrary = fc.integer({ min: 1, max: 500 }).map((unitCount) => unitCount * 100_000);
  const property = fc.property(
    fc.array(stakeArbitrary, { minLength: 1 }),
    fc.integer({ min: 1, max: 24 }),
    (amounts, tenor) => {
      const listing = createListing(sumRupiah(amounts), tenor, '13.37');
      const getRepaidAmount = (paidCount) =>
        sumRupiah(listing.installmentAmounts.slice(0, paidCount));
      for (const projected of projectFunding(listing, amounts[0], '2027-01-07')) {
        const [actual] = splitRepayment({
          ...listing,
          totalAmount: getRepaidAmount(tenor),
          stakes: amounts.map((amount, index) => ({ investorId: String(index), amount })),
          repaidBefore: getRepaidAmount(projected.no - 1),
          repaidAfter: getRepaidAmount(projected.no),
        });
        expect(Math.abs(getNetPayout(projected) - getNetPayout(actual))).toBeLessThanOrEqual(2);
      }
    },
  );
  fc.assert(property, { seed: 20270107, numRuns: 200 });
});
