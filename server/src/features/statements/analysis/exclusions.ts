import { countDaysBetween, type CalendarDate } from '@bekal/core/dates/calendar';
import type { Rupiah } from '@bekal/core/money/rupiah';
import { SEN_PER_RUPIAH, type BankTransaction, type Sen } from '../transactions';

/** A transfer out of the Bekal account that was paid from the proceeds of a Bekal loan. */
export interface ProceedsTransfer {
  date: CalendarDate;
  amount: Rupiah;
}

/** Money that leaves within this many days of arriving went "straight out again". */
export const ROUND_TRIP_DAYS = 3;
/** A payment this soon after a loan may be what the loan was taken for. */
export const LOAN_SPENDING_DAYS = 30;
/** Below this, a sale and a payment of the same amount are usually a coincidence. */
const MIN_ROUND_TRIP_AMOUNT: Sen = 1_000_000 * SEN_PER_RUPIAH;

// "Pencairan" alone is also the settlement of QRIS sales, and "kredit" alone is any money in.
const LOAN_DESCRIPTION =
  /\b(pinjaman|pinjol|pembiayaan|loan|kta|kredit (usaha|modal)|(pencairan|realisasi) (kredit|kur))\b/i;

function findLoanProceeds(
  transactions: BankTransaction[],
  proceedsTransfers: ProceedsTransfer[],
): Set<BankTransaction> {
  const proceeds = new Set(
    transactions.filter(
      ({ amount, description }) => amount > 0 && LOAN_DESCRIPTION.test(description),
    ),
  );
  for (const transfer of proceedsTransfers) {
    const arrival = transactions.find(
      (transaction) =>
        transaction.amount === transfer.amount * SEN_PER_RUPIAH &&
        transaction.date >= transfer.date &&
        countDaysBetween(transfer.date, transaction.date) <= ROUND_TRIP_DAYS &&
        !proceeds.has(transaction),
    );
    if (arrival) proceeds.add(arrival);
  }
  return proceeds;
}

/**
 * Returns the transactions that are not the business's own trade: loan proceeds, and both legs of
 * an amount that came in and went straight out, which includes a move between two of its accounts.
 * `transactions` must be sorted by date.
 */
export function findExcludedTransactions(
  transactions: BankTransaction[],
  proceedsTransfers: ProceedsTransfer[],
): Set<BankTransaction> {
  const loanProceeds = findLoanProceeds(transactions, proceedsTransfers);
  const excluded = new Set(loanProceeds);

  // Each stack has its oldest payment on top.
  const paymentStacks = new Map<Sen, BankTransaction[]>();
  for (const payment of transactions.filter(({ amount }) => amount < 0).reverse()) {
    const stack = paymentStacks.get(-payment.amount) ?? [];
    stack.push(payment);
    paymentStacks.set(-payment.amount, stack);
  }

  for (const receipt of transactions.filter(({ amount }) => amount >= MIN_ROUND_TRIP_AMOUNT)) {
    const stack = paymentStacks.get(receipt.amount) ?? [];
    let payment = stack.pop();
    while (payment && payment.date < receipt.date) payment = stack.pop();
    if (!payment) continue;
    const maxDays = loanProceeds.has(receipt) ? LOAN_SPENDING_DAYS : ROUND_TRIP_DAYS;
    if (countDaysBetween(receipt.date, payment.date) <= maxDays) excluded.add(receipt).add(payment);
    else stack.push(payment);
  }
  return excluded;
}
