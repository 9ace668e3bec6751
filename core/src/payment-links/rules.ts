import type { CalendarDate } from '../dates/calendar';
import type { Recurrence } from '../dates/recurrence';
import type { Rupiah } from '../money/rupiah';
import type { Refusal } from '../refusals/refusal';
import type { PaymentFlag, PaymentLink } from './schemas';

type LinkState = Pick<PaymentLink, 'status' | 'amount' | 'receivedAmount'>;

interface LinkSchedule {
  dueDate: CalendarDate;
  recurrence: Recurrence;
  endDate?: CalendarDate | null;
}

const CLOSED_LINK_FLAGS = {
  paid: 'duplicate',
  expired: 'late',
  cancelled: 'after_cancellation',
} as const;

export function getAmountDue(link: LinkState): Rupiah {
  return link.status === 'open' || link.status === 'expired'
    ? link.amount - link.receivedAmount
    : 0;
}

/** Returns null if a payment of `amount` is exactly what `link` expects. */
export function findPaymentFlag(link: LinkState, amount: Rupiah): PaymentFlag | null {
  if (link.status !== 'open') return CLOSED_LINK_FLAGS[link.status];
  return amount === getAmountDue(link) ? null : 'different_amount';
}

export function checkLinkOpen(link: LinkState): Refusal | null {
  return link.status === 'open' ? null : { code: 'link_not_open' };
}

export function checkLinkDueDate(dueDate: CalendarDate, today: CalendarDate): Refusal | null {
  return dueDate < today ? { code: 'link_due_date_past', field: 'dueDate' } : null;
}

export function checkLinkEndDate({ dueDate, recurrence, endDate }: LinkSchedule): Refusal | null {
  if (recurrence === 'none') return null;
  if (!endDate) return { code: 'field_required', field: 'endDate' };
  return endDate < dueDate ? { code: 'link_end_before_due', field: 'endDate' } : null;
}
