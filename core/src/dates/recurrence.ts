import { addDays, addMonths, type CalendarDate } from './calendar';

export const RECURRENCES = ['none', 'weekly', 'monthly'] as const;
export type Recurrence = (typeof RECURRENCES)[number];

/**
 * Returns the date of occurrence `index` (0 is `firstDate`). Every occurrence is computed from
 * `firstDate`, so a short month or a late run never shifts the series.
 */
export function getOccurrenceDate(
  firstDate: CalendarDate,
  recurrence: Exclude<Recurrence, 'none'>,
  index: number,
): CalendarDate {
  return recurrence === 'weekly' ? addDays(firstDate, 7 * index) : addMonths(firstDate, index);
}
