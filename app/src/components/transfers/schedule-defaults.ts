import {
  addDays,
  addMonths,
  createJakartaInstant,
  getJakartaDate,
  type CalendarDate,
  type Instant,
} from '@bekal/core/dates/calendar';
import type { TransferTermsInput } from '@bekal/core/transfers/inputs';
import { getServerToday } from '@/store/connection';

const DEFAULT_SEND_TIME = '09:00';

export function getDefaultScheduledAt(): Instant {
  return createJakartaInstant(addDays(getServerToday(), 1), DEFAULT_SEND_TIME);
}

/** A series runs for one year unless the user chooses another end. */
export function getDefaultEndDate(scheduledAt: Instant): CalendarDate {
  return addDays(addMonths(getJakartaDate(scheduledAt), 12), -1);
}

/** Repeats on the day of the month of `paidAt`, from the first such day after today. */
export function createMonthlySchedule(paidAt: Instant): Partial<TransferTermsInput> {
  const paidDate = getJakartaDate(paidAt);
  let monthCount = 1;
  while (addMonths(paidDate, monthCount) <= getServerToday()) monthCount += 1;
  const scheduledAt = createJakartaInstant(addMonths(paidDate, monthCount), DEFAULT_SEND_TIME);
  return { scheduledAt, recurrence: 'monthly', endDate: getDefaultEndDate(scheduledAt) };
}
