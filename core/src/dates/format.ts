import 'moment/locale/id.js';
import type { Language } from '../i18n/language';
import {
  convertToJakartaTime,
  type CalendarDate,
  type CalendarMonth,
  type Instant,
} from './calendar';

function formatInJakarta(value: Instant, pattern: string, language: Language): string {
  return convertToJakartaTime(value).locale(language).format(pattern);
}

/** `10 Jan 2027` */
export function formatDate(value: Instant | CalendarDate, language: Language): string {
  return formatInJakarta(value, 'D MMM YYYY', language);
}

/** `10 Jan` */
export function formatShortDate(value: Instant | CalendarDate, language: Language): string {
  return formatInJakarta(value, 'D MMM', language);
}

/** `09:41` in English, `09.41` in Indonesian. */
export function formatTime(instant: Instant, language: Language): string {
  return formatInJakarta(instant, language === 'id' ? 'HH.mm' : 'HH:mm', language);
}

/** `7 Jan 2027, 09:41 WIB` */
export function formatDateTime(instant: Instant, language: Language): string {
  return `${formatDate(instant, language)}, ${formatTime(instant, language)} WIB`;
}

/** `December 2026` */
export function formatMonth(month: CalendarMonth, language: Language): string {
  return formatInJakarta(month, 'MMMM YYYY', language);
}

/** `Dec` */
export function formatShortMonth(month: CalendarMonth, language: Language): string {
  return formatInJakarta(month, 'MMM', language);
}
