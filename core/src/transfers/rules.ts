import {
  addMilliseconds,
  getJakartaDate,
  type CalendarDate,
  type Instant,
} from '../dates/calendar';
import type { Recurrence } from '../dates/recurrence';
import type { Rupiah } from '../money/rupiah';
import type { Refusal } from '../refusals/refusal';
import { DUPLICATE_WINDOW_MS, PAYEE_CONFIRMATION_LIFETIME_MS } from './limits';
import type { Transfer } from './schemas';

export function checkScheduledTime(scheduledAt: Instant | undefined, now: Instant): Refusal | null {
  return scheduledAt && scheduledAt <= now
    ? { code: 'transfer_time_not_future', field: 'scheduledAt' }
    : null;
}

export function checkSeries(series: {
  recurrence: Recurrence;
  scheduledAt?: Instant;
  endDate?: CalendarDate;
}): Refusal | null {
  if (series.recurrence === 'none') return null;
  if (!series.scheduledAt) return { code: 'field_required', field: 'scheduledAt' };
  if (!series.endDate) return { code: 'field_required', field: 'endDate' };
  return series.endDate < getJakartaDate(series.scheduledAt)
    ? { code: 'transfer_end_before_start', field: 'endDate' }
    : null;
}

export function checkPayeeConfirmation(confirmedAt: Instant, now: Instant): Refusal | null {
  return addMilliseconds(confirmedAt, PAYEE_CONFIRMATION_LIFETIME_MS) <= now
    ? { code: 'payee_not_confirmed' }
    : null;
}

/**
 * Finds, among one payee's transfers, one of the same amount that was sent in the 24 hours before
 * `sendsAt` or is scheduled for the same day.
 */
export function findDuplicateTransfer(
  payeeTransfers: Transfer[],
  amount: Rupiah,
  sendsAt: Instant,
): Transfer | undefined {
  return payeeTransfers.find(({ status, effectiveAt, ...transfer }) => {
    if (transfer.amount !== amount || status === 'failed' || status === 'cancelled') return false;
    return status === 'scheduled'
      ? getJakartaDate(effectiveAt) === getJakartaDate(sendsAt)
      : addMilliseconds(effectiveAt, DUPLICATE_WINDOW_MS) > sendsAt;
  });
}
