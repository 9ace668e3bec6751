import { addDays, getJakartaDate, type CalendarDate, type Instant } from '../dates/calendar';
import type { Refusal } from '../refusals/refusal';

export const REFRESH_INTERVAL_DAYS = 30;

/** The score before any factor: the middle of the scale. */
export const BASE_SCORE = 575;

/** Returns the day from which Refresh works again, or null if it works `today`. */
export function getNextRefreshDate(
  lastRefreshedAt: Instant | undefined,
  today: CalendarDate,
): CalendarDate | null {
  if (!lastRefreshedAt) return null;
  const nextRefreshDate = addDays(getJakartaDate(lastRefreshedAt), REFRESH_INTERVAL_DAYS);
  return nextRefreshDate > today ? nextRefreshDate : null;
}

export function checkScoreRefresh(nextRefreshDate: CalendarDate | null): Refusal | null {
  return nextRefreshDate ? { code: 'score_refresh_too_soon', figures: { nextRefreshDate } } : null;
}
