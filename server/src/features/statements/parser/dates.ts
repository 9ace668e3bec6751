import { addDays, getJakartaDate, type CalendarDate } from '@bekal/core/dates/calendar';

export interface PrintedDate {
  year: number | null;
  month: number;
  day: number;
  /** True for digits such as `04/03`. They are held day first, and the whole file decides. */
  isOrderAssumed: boolean;
}

const MONTH_NAMES = [
  'jan(?:uar[iy])?',
  '[fp]eb(?:ruar[iy])?',
  'mar(?:et|ch)?',
  'apr(?:il)?',
  'mei|may',
  'jun[ie]?',
  'jul[iy]?',
  'agu(?:s|st|stus)?|ag[st]|aug(?:ust)?',
  'sep(?:t|tember)?',
  'o[ck]t(?:ober)?',
  'no[pv](?:ember)?',
  'de[cs](?:ember)?',
];
const MONTH_EXPRESSIONS = MONTH_NAMES.map((name) => new RegExp(`^(?:${name})$`));
export const MONTH_PATTERN = `(?:${MONTH_NAMES.join('|')})`;

const TIME_PATTERN = String.raw`\d{1,2}[:.]\d\d(?:[:.]\d\d(?:\.\d+)?)? ?(?:[ap]m)? ?(?:wib|wita|wit)?`;
const TIME = new RegExp(`^${TIME_PATTERN}$`, 'i');
const TIME_AFFIX = new RegExp(`(?:,? |t| - | pukul )${TIME_PATTERN}$|^(?=\\d+:)${TIME_PATTERN},? `);
const WEEKDAY =
  /^(senin|selasa|rabu|kamis|jum'?at|sabtu|minggu|sen|sel|rab|kam|jum|sab|min|(mon|tue|wed|thu|fri|sat|sun)[a-z]*),? /;
const INSTANT = /^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d:?\d\d)$/;
const YEAR_FIRST = /^(\d{4})[-/. ](\d{1,2}|[a-z]+)[-/. ](\d{1,2})$/;
const COMPACT_YEAR_FIRST = /^(20\d\d)([01]\d)([0-3]\d)$/;
const DAY_FIRST = /^(\d{1,2})([-/.])(\d{1,2})(?:\2(\d{4}|\d\d))?$/;
const DAY_BEFORE_NAME = /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]?([a-z]+)(?:[-/., ]*(\d{4}|\d\d))?$/;
const DAY_AFTER_NAME = /^([a-z]+)[-/. ]+(\d{1,2})(?:st|nd|rd|th)?(?:[-/, ]+(\d{4}|\d\d))?$/;
/** A spreadsheet's day count for a date from 2009 to 2064 whose cell has lost its format. */
const SERIAL_NUMBER = /^[45]\d{4}(?=$|[.,]\d+$)/;
const SERIAL_EPOCH = '1899-12-30';

export function isTime(text: string): boolean {
  return TIME.test(text);
}

export function isPendingMark(text: string): boolean {
  return /^(pend(ing)?|tertunda|(sedang )?diproses|dalam proses)$/i.test(text);
}

function createPrintedDate(
  yearText: string | undefined,
  monthText = '',
  dayText = '',
  isOrderAssumed = false,
): PrintedDate | null {
  const month =
    Number(monthText) || MONTH_EXPRESSIONS.findIndex((name) => name.test(monthText)) + 1;
  const year = yearText === undefined ? null : Number(yearText.padStart(4, '20'));
  return month === 0 ? null : { year, month, day: Number(dayText), isOrderAssumed };
}

/** Parses a date in Indonesian or English, with or without a weekday, a year and a time. */
export function parsePrintedDate(cell: string): PrintedDate | null {
  if (INSTANT.test(cell)) return parsePrintedDate(getJakartaDate(cell));
  const [serialNumber] = SERIAL_NUMBER.exec(cell) ?? [];
  if (serialNumber) return parsePrintedDate(addDays(SERIAL_EPOCH, Number(serialNumber)));

  const text = cell.toLowerCase().replace(WEEKDAY, '').replace(TIME_AFFIX, '');
  let match = YEAR_FIRST.exec(text) ?? COMPACT_YEAR_FIRST.exec(text);
  if (match) return createPrintedDate(match[1], match[2], match[3]);
  match = DAY_FIRST.exec(text);
  if (match) return createPrintedDate(match[4], match[3], match[1], true);
  match = DAY_BEFORE_NAME.exec(text);
  if (match) return createPrintedDate(match[3], match[2], match[1]);
  match = DAY_AFTER_NAME.exec(text);
  return match && createPrintedDate(match[3], match[1], match[2]);
}

export type DateOrder = 'dayFirst' | 'monthFirst';

/** Returns null for a day that does not exist, or if there is no year. */
export function convertToCalendarDate(printed: PrintedDate, order: DateOrder): CalendarDate | null {
  const isSwapped = printed.isOrderAssumed && order === 'monthFirst';
  const [month, day] = isSwapped ? [printed.day, printed.month] : [printed.month, printed.day];
  if (printed.year === null || printed.year < 2000 || printed.year > 2099) return null;
  const date = new Date(Date.UTC(printed.year, month - 1, day));
  return date.getUTCMonth() === month - 1 ? date.toISOString().slice(0, 10) : null;
}
