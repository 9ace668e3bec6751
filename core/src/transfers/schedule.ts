import {
  addDays,
  convertToJakartaTime,
  createJakartaInstant,
  getJakartaDate,
  getJakartaTime,
  type CalendarDate,
  type Instant,
} from '../dates/calendar';
import { getOccurrenceDate, type Recurrence } from '../dates/recurrence';
import type { Rupiah } from '../money/rupiah';
import { MAX_INSTANT_AMOUNT } from './limits';

/** One occurrence of a series. A transfer that does not repeat is a series of one. */
export interface Occurrence {
  scheduledAt: Instant;
  recurrence: Recurrence;
  endDate: CalendarDate | null;
  /** The date of the occurrence with index 0. */
  firstDate: CalendarDate;
  occurrenceIndex: number;
}

const ISO_FRIDAY = 5;

export function createFirstOccurrence(schedule: {
  scheduledAt: Instant;
  recurrence: Recurrence;
  endDate?: CalendarDate | null;
}): Occurrence {
  const { scheduledAt, recurrence, endDate = null } = schedule;
  return {
    scheduledAt,
    recurrence,
    endDate: recurrence === 'none' ? null : endDate,
    firstDate: getJakartaDate(scheduledAt),
    occurrenceIndex: 0,
  };
}

export function findNextOccurrence(current: Occurrence): Occurrence | null {
  const { recurrence, endDate, firstDate } = current;
  if (recurrence === 'none' || !endDate) return null;
  const occurrenceIndex = current.occurrenceIndex + 1;
  const date = getOccurrenceDate(firstDate, recurrence, occurrenceIndex);
  if (date > endDate) return null;
  const scheduledAt = createJakartaInstant(date, getJakartaTime(current.scheduledAt));
  return { scheduledAt, recurrence, endDate, firstDate, occurrenceIndex };
}

/** Returns the times of `first` and its repeats, through `untilDate`. */
export function listOccurrenceTimes(first: Occurrence, untilDate: CalendarDate): Instant[] {
  const times: Instant[] = [];
  let occurrence: Occurrence | null = first;
  while (occurrence && getJakartaDate(occurrence.scheduledAt) <= untilDate) {
    times.push(occurrence.scheduledAt);
    occurrence = findNextOccurrence(occurrence);
  }
  return times;
}

export function chooseRail(amount: Rupiah): 'instant' | 'rtgs' {
  return amount <= MAX_INSTANT_AMOUNT ? 'instant' : 'rtgs';
}

/** The first Monday to Friday after `sentAt`. Public holidays are not considered. */
export function getRtgsArrivalDate(sentAt: Instant): CalendarDate {
  const weekday = convertToJakartaTime(sentAt).isoWeekday();
  return addDays(getJakartaDate(sentAt), weekday < ISO_FRIDAY ? 1 : 8 - weekday);
}
