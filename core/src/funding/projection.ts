import type { CalendarDate } from '../dates/calendar';
import { getInstallmentDueDate } from '../loans/simulation';
import type { DecimalString } from '../money/decimal';
import { sumRupiah, type Rupiah } from '../money/rupiah';
import { splitRepayment, type PayoutShare } from './payout-shares';
import type { ExpectedPayout, FactSheet } from './schemas';

interface ProjectionInput {
  loan: { amount: Rupiah; totalAmount: Rupiah; repaidAmount: Rupiah };
  /** Consecutive installments, starting with the oldest unpaid one. */
  installments: { no: number; dueDate: CalendarDate; amount: Rupiah }[];
  stake: Rupiah;
  taxRate: DecimalString;
}

export function sumShares(shares: readonly PayoutShare[]): PayoutShare {
  return {
    principal: sumRupiah(shares.map((share) => share.principal)),
    interest: sumRupiah(shares.map((share) => share.interest)),
    tax: sumRupiah(shares.map((share) => share.tax)),
  };
}

/**
 * Returns what each installment pays on `stake`. The other investors count as one stake, so a
 * rounding remainder can fall differently in the real payout.
 */
export function projectPayouts({
  loan,
  installments,
  stake,
  taxRate,
}: ProjectionInput): ExpectedPayout[] {
  const stakes = [
    { investorId: 'investor', amount: stake },
    { investorId: 'others', amount: loan.amount - stake },
  ];
  let repaidAfter = loan.repaidAmount;
  return installments.map(({ no, dueDate, amount }) => {
    const repaidBefore = repaidAfter;
    repaidAfter += amount;
    const shares = splitRepayment({ ...loan, stakes, repaidBefore, repaidAfter, taxRate });
    return { no, dueDate, ...sumShares(shares.filter((share) => share.investorId === 'investor')) };
  });
}

/** Projects a new `stake` in a listed loan as if it were disbursed on `disbursementDate`. */
export function projectFunding(
  {
    amount,
    installmentAmounts,
    taxRate,
  }: Pick<FactSheet, 'amount' | 'installmentAmounts' | 'taxRate'>,
  stake: Rupiah,
  disbursementDate: CalendarDate,
): ExpectedPayout[] {
  return projectPayouts({
    loan: { amount, totalAmount: sumRupiah(installmentAmounts), repaidAmount: 0 },
    installments: installmentAmounts.map((installmentAmount, index) => ({
      no: index + 1,
      dueDate: getInstallmentDueDate(disbursementDate, index + 1),
      amount: installmentAmount,
    })),
    stake,
    taxRate,
  });
}
