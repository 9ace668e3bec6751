import { addMilliseconds, createJakartaInstant, DAY_MS } from '@bekal/core/dates/calendar';

/** Moves the clock forward and runs the work that became due, as do the other helpers here. */
export function advanceBy(environment, durationMs) {
  return environment.advanceClock(addMilliseconds(environment.clock.getNow(), durationMs));
}

export function advanceDays(environment, dayCount) {
  return advanceBy(environment, dayCount * DAY_MS);
}

/** `time` is `HH:mm` in Jakarta, and defaults to 00:00. */
export function advanceToDate(environment, date, time?) {
  return environment.advanceClock(createJakartaInstant(date, time));
}
