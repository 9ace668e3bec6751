import { addDays, addMonths, type CalendarDate } from '@bekal/core/dates/calendar';
import { convertToCalendarDate, MONTH_PATTERN, parsePrintedDate, type DateOrder } from './dates';

export interface Period {
  start: CalendarDate;
  end: CalendarDate;
}

const FULL_DATES = new RegExp(
  [
    String.raw`\d{4}[-/]\d\d[-/]\d\d`,
    String.raw`\d{1,2}([-/.])\d{1,2}\1(?:\d{4}|\d\d)`,
    String.raw`\d{1,2}[-/ ]${MONTH_PATTERN}[-/ ](?:\d{4}|\d\d)`,
    String.raw`${MONTH_PATTERN} \d{1,2}, \d{4}`,
  ]
    .map((pattern) => String.raw`\b${pattern}\b`)
    .join('|'),
  'g',
);
const MONTHS = new RegExp(String.raw`\b${MONTH_PATTERN}[- ]\d{4}\b`, 'g');
/** `1 - 30 Nov 2026`, `1 Nov - 31 Dec 2026` or `Nov - Dec 2026`: only the end has the year. */
const ABBREVIATED_RANGE = new RegExp(
  String.raw`^(\d{1,2})? ?(${MONTH_PATTERN})? ?(?:[-–]|s[/.]?d\.?|sampai|to) ?(?:\d{1,2} )?(${MONTH_PATTERN}) (\d{4})$`,
);

function parseFullDate(text: string, order: DateOrder): CalendarDate | null {
  const printed = parsePrintedDate(text);
  return printed && convertToCalendarDate(printed, order);
}

/** True if `text` names a range of dates or a month. A single date is usually the day of printing. */
export function mentionsPeriod(text: string): boolean {
  const dates = text.toLowerCase().match(FULL_DATES);
  return dates ? dates.length === 2 : text.toLowerCase().match(MONTHS) !== null;
}

function findBounds(text: string, order: DateOrder): (CalendarDate | null)[] {
  const dates = text.match(FULL_DATES);
  if (dates) return dates.slice(0, 2).map((date) => parseFullDate(date, order));
  return (text.match(MONTHS) ?? []).flatMap((month) => {
    const firstDay = parseFullDate(`1 ${month}`, order);
    return [firstDay, firstDay && addDays(addMonths(firstDay, 1), -1)];
  });
}

/** Parses `01/11/2026 - 06/01/2027`, `NOVEMBER 2026` and the like. */
export function parsePeriod(periodText: string, order: DateOrder): Period | null {
  const text = periodText.toLowerCase();
  const bounds = findBounds(text, order);
  const end = bounds.at(-1);
  const [, day = '1', month, endMonth, year] = ABBREVIATED_RANGE.exec(text) ?? [];
  const start = year ? parseFullDate(`${day} ${month ?? endMonth} ${year}`, order) : bounds[0];
  if (!start || !end) return null;
  if (start <= end) return { start, end };
  return year ? { start: addMonths(start, -12), end } : null;
}
