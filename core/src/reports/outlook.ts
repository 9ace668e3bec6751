import type { CalendarDate } from '../dates/calendar';
import type { Rupiah } from '../money/rupiah';

export const OUTLOOK_DAY_COUNT = 30;

interface Projection<Payment> {
  payments: (Payment & { balanceAfter: Rupiah })[];
  /** The first day that ends below zero, and by how much. */
  shortfall: { date: CalendarDate; missingAmount: Rupiah } | null;
}

/** Takes `payments` from `balance` in date order. Expected income is never counted. */
export function projectBalance<Payment extends { date: CalendarDate; amount: Rupiah }>(
  balance: Rupiah,
  payments: Payment[],
): Projection<Payment> {
  let runningBalance = balance;
  const projectedPayments = [...payments]
    .sort((first, second) => first.date.localeCompare(second.date))
    .map((payment) => {
      runningBalance -= payment.amount;
      return { ...payment, balanceAfter: runningBalance };
    });

  const shortDate = projectedPayments.find((payment) => payment.balanceAfter < 0)?.date;
  const lastPaymentOfShortDate = projectedPayments.findLast(
    (payment) => payment.date === shortDate,
  );
  return {
    payments: projectedPayments,
    shortfall: lastPaymentOfShortDate
      ? { date: lastPaymentOfShortDate.date, missingAmount: -lastPaymentOfShortDate.balanceAfter }
      : null,
  };
}
