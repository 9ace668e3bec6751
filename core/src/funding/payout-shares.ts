import { ExactDecimal, type DecimalString } from '../money/decimal';
import type { Rupiah } from '../money/rupiah';

interface LoanTotals {
  /** The principal, which is also the sum of the stakes. */
  amount: Rupiah;
  /** The sum of the schedule. */
  totalAmount: Rupiah;
}

export interface PayoutShare {
  principal: Rupiah;
  /** Before tax. */
  interest: Rupiah;
  tax: Rupiah;
}

interface RepaymentSplit extends LoanTotals {
  /** In a fixed order, which breaks ties between equal remainders. */
  stakes: { investorId: string; amount: Rupiah }[];
  repaidBefore: Rupiah;
  repaidAfter: Rupiah;
  taxRate: DecimalString;
}

const BASIS_POINTS_PER_UNIT = 10_000;
const EMPTY_SHARE: PayoutShare = { principal: 0, interest: 0, tax: 0 };

/** `value × numerator ÷ denominator`, rounded half up. The product can exceed 2^53. */
function scaleAmount(value: number, numerator: number, denominator: number): Rupiah {
  return Number(
    (2n * BigInt(value) * BigInt(numerator) + BigInt(denominator)) / (2n * BigInt(denominator)),
  );
}

/** Returns the part of `repaidAmount` that is principal. It reaches `amount` with the last payment. */
export function calculateRepaidPrincipal(loan: LoanTotals, repaidAmount: Rupiah): Rupiah {
  return scaleAmount(repaidAmount, loan.amount, loan.totalAmount);
}

/** Largest remainder method: the parts sum to `total`, and each is within 1 of its exact share. */
function allocateByStake(total: Rupiah, stakes: Rupiah[], stakeSum: Rupiah): Rupiah[] {
  const parts = stakes.map((stake) => {
    const product = BigInt(total) * BigInt(stake);
    return {
      amount: Number(product / BigInt(stakeSum)),
      remainder: Number(product % BigInt(stakeSum)),
    };
  });
  const unallocated = total - parts.reduce((sum, part) => sum + part.amount, 0);
  const partsByRemainder = [...parts].sort((first, second) => second.remainder - first.remainder);
  for (const part of partsByRemainder.slice(0, unallocated)) part.amount += 1;
  return parts.map((part) => part.amount);
}

function calculateCumulativeShares(split: RepaymentSplit, repaidAmount: Rupiah): PayoutShare[] {
  const taxBasisPoints = new ExactDecimal(split.taxRate).times(100).toNumber();
  const stakes = split.stakes.map((stake) => stake.amount);
  const grossShares = allocateByStake(repaidAmount, stakes, split.amount);
  const principalShares = allocateByStake(
    calculateRepaidPrincipal(split, repaidAmount),
    stakes,
    split.amount,
  );
  return grossShares.map((gross, index) => {
    const principal = principalShares[index] ?? 0;
    const interest = gross - principal;
    return {
      principal,
      interest,
      tax: scaleAmount(interest, taxBasisPoints, BASIS_POINTS_PER_UNIT),
    };
  });
}

/**
 * Splits one repayment among `stakes`, in their order. Each share is the difference between two
 * running totals, so rounding errors never accumulate.
 */
export function splitRepayment(split: RepaymentSplit): (PayoutShare & { investorId: string })[] {
  const sharesBefore = calculateCumulativeShares(split, split.repaidBefore);
  const sharesAfter = calculateCumulativeShares(split, split.repaidAfter);
  return split.stakes.map(({ investorId }, index) => {
    const before = sharesBefore[index] ?? EMPTY_SHARE;
    const after = sharesAfter[index] ?? EMPTY_SHARE;
    return {
      investorId,
      principal: after.principal - before.principal,
      interest: after.interest - before.interest,
      tax: after.tax - before.tax,
    };
  });
}

export function getNetPayout({ principal, interest, tax }: PayoutShare): Rupiah {
  return principal + interest - tax;
}
