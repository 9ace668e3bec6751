import moment, { type Moment } from 'moment';

/** A day in Asia/Jakarta, as `YYYY-MM-DD`. Values compare chronologically as strings. */
export type CalendarDate = string;
/** A month in Asia/Jakarta, as `YYYY-MM`. */
export type CalendarMonth = string;
/** A point in time, in the form of `Date.toISOString`. Values compare chronologically as strings. */
export type Instant = string;

/** Includes `start` and excludes `end`. */
export interface Interval {
  start: Instant;
  end: Instant;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Asia/Jakarta has had a fixed offset and no daylight saving time since 1964.
const JAKARTA_OFFSET = '+07:00';
const DATE_FORMAT = 'YYYY-MM-DD';

/** A `CalendarDate` or `CalendarMonth` parses as 07:00 on that day, so it keeps its date. */
export function convertToJakartaTime(value: Instant | CalendarDate): Moment {
  // `Date.parse` is several times faster than moment's own parser.
  return moment.utc(Date.parse(value)).utcOffset(JAKARTA_OFFSET);
}

export function getJakartaDate(instant: Instant): CalendarDate {
  return convertToJakartaTime(instant).format(DATE_FORMAT);
}

export function getJakartaMonth(value: Instant | CalendarDate): CalendarMonth {
  return convertToJakartaTime(value).format('YYYY-MM');
}

/** Returns the Jakarta time of day as `HH:mm`. */
export function getJakartaTime(instant: Instant): string {
  return convertToJakartaTime(instant).format('HH:mm');
}

/** Returns the instant at which Jakarta's clocks show `time` (`HH:mm`) on `date`. */
export function createJakartaInstant(date: CalendarDate, time = '00:00'): Instant {
  return new Date(`${date}T${time}:00${JAKARTA_OFFSET}`).toISOString();
}

export function addMilliseconds(instant: Instant, durationMs: number): Instant {
  return new Date(Date.parse(instant) + durationMs).toISOString();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return convertToJakartaTime(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Clamps to the last day of a shorter month: 31 January plus one month is 28 February. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return convertToJakartaTime(date).add(monthCount, 'months').format(DATE_FORMAT);
}

export function shiftMonth(month: CalendarMonth, monthCount: number): CalendarMonth {
  return getJakartaMonth(addMonths(`${month}-01`, monthCount));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function getMonthInterval(month: CalendarMonth): Interval {
  return {
    start: createJakartaInstant(`${month}-01`),
    end: createJakartaInstant(`${shiftMonth(month, 1)}-01`),
  };
}
