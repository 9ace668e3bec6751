import { getJakartaDate, type CalendarDate, type Instant } from '@bekal/core/dates/calendar';

/** The only source of time for business rules. */
export interface Clock {
  getNow(): Instant;
}

export const systemClock: Clock = { getNow: () => new Date().toISOString() };

export function getToday(clock: Clock): CalendarDate {
  return getJakartaDate(clock.getNow());
}
