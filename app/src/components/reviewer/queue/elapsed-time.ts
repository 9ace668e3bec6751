import { DAY_MS, HOUR_MS, MINUTE_MS, type Instant } from '@bekal/core/dates/calendar';
import { i18n } from '@/i18n/i18n';
import { getServerNow } from '@/store/connection';

/** The time since `start` in its largest whole unit: `5 min`, `2 h` or `3 days`. */
export function formatElapsedTime(start: Instant): string {
  const elapsedMs = Date.parse(getServerNow()) - Date.parse(start);
  if (elapsedMs >= DAY_MS)
    return i18n.t('review:elapsed.days', { count: Math.floor(elapsedMs / DAY_MS) });
  if (elapsedMs >= HOUR_MS)
    return i18n.t('review:elapsed.hours', { hourCount: Math.floor(elapsedMs / HOUR_MS) });
  return i18n.t('review:elapsed.minutes', {
    minuteCount: Math.max(1, Math.floor(elapsedMs / MINUTE_MS)),
  });
}

export function formatWaitingTime(start: Instant): string {
  return i18n.t('review:queue.waiting', { duration: formatElapsedTime(start) });
}
