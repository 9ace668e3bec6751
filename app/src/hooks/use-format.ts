import {
  countDaysBetween,
  getJakartaDate,
  type CalendarDate,
  type Instant,
} from '@bekal/core/dates/calendar';
import * as dateFormats from '@bekal/core/dates/format';
import type { Language } from '@bekal/core/i18n/language';
import * as numberFormats from '@bekal/core/money/format';
import { formatRefusal } from '@bekal/core/refusals/refusal';
import { i18n } from '@/i18n/i18n';
import { preventWrapping } from '@/i18n/wrapping';
import { getServerToday } from '@/store/connection';
import { usePreferences } from '@/store/preferences';

function formatShortDate(value: Instant | CalendarDate, language: Language): string {
  return preventWrapping(dateFormats.formatShortDate(value, language));
}

/** `09:12` for today, then `Yesterday`, then `5 Jan`, with the year once it differs. */
function formatRecentInstant(instant: Instant, language: Language): string {
  const date = getJakartaDate(instant);
  const today = getServerToday();
  if (date === today) return dateFormats.formatTime(instant, language);
  if (countDaysBetween(date, today) === 1) return i18n.t('yesterday', { lng: language });
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return isThisYear
    ? formatShortDate(date, language)
    : preventWrapping(dateFormats.formatDate(date, language));
}

const FORMAT_FUNCTIONS = {
  ...numberFormats,
  ...dateFormats,
  formatShortDate,
  formatRecentInstant,
  formatRefusal,
};

export type Formatters = {
  [Name in keyof typeof FORMAT_FUNCTIONS]: (
    value: Parameters<(typeof FORMAT_FUNCTIONS)[Name]>[0],
  ) => string;
};

function bindFormatters(language: Language): Formatters {
  const entries = Object.entries(FORMAT_FUNCTIONS).map(([name, format]) => [
    name,
    (value: never): string => format(value, language),
  ]);
  return Object.fromEntries(entries) as Formatters;
}

const FORMATTERS_BY_LANGUAGE: Record<Language, Formatters> = {
  en: bindFormatters('en'),
  id: bindFormatters('id'),
};

export function useLanguage(): Language {
  return usePreferences((state) => state.language);
}

/** Returns core's format functions, bound to the app's language. */
export function useFormat(): Formatters {
  return FORMATTERS_BY_LANGUAGE[useLanguage()];
}
