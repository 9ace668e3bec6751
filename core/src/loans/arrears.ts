import { countDaysBetween, type CalendarDate, type Instant } from '../dates/calendar';

export const INSTALLMENT_STATUSES = ['due', 'paid', 'late'] as const;
export type InstallmentStatus = (typeof INSTALLMENT_STATUSES)[number];

/** Returns 0 through the due date itself, and for a loan with nothing left to pay. */
export function countDaysLate(
  oldestUnpaidDueDate: CalendarDate | null,
  today: CalendarDate,
): number {
  return oldestUnpaidDueDate ? Math.max(0, countDaysBetween(oldestUnpaidDueDate, today)) : 0;
}

export function getInstallmentStatus(
  installment: { dueDate: CalendarDate; paidAt: Instant | null },
  today: CalendarDate,
): InstallmentStatus {
  if (installment.paidAt) return 'paid';
  return countDaysLate(installment.dueDate, today) > 0 ? 'late' : 'due';
}
