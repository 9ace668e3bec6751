import { countDaysBetween, type CalendarDate } from '@bekal/core/dates/calendar';
import {
  convertToCalendarDate,
  isPendingMark,
  parsePrintedDate,
  type DateOrder,
  type PrintedDate,
} from './dates';
import { createCellError, UnreadableStatementError } from './grid';
import { parsePeriod, type Period } from './periods';
import type { TableRow } from './table';

/** Banks book some rows a few days before or after the day that they print on them. */
export const BOOKING_DELAY_DAYS = 7;
const LEAP_YEAR = 2000;

/** Chooses the year that puts `printed` in the period. If several do, the rows must run forward. */
function inferYear(
  printed: PrintedDate,
  order: DateOrder,
  { start, end }: Period,
  previousDate = start,
): CalendarDate | undefined {
  const candidates: CalendarDate[] = [];
  for (let year = parseInt(start) - 1; year <= parseInt(end) + 1; year += 1) {
    const date = convertToCalendarDate({ ...printed, year }, order);
    if (date) candidates.push(date);
  }
  const datesInPeriod = candidates.filter((date) => start <= date && date <= end);
  if (datesInPeriod.length > 1) return datesInPeriod.find((date) => date >= previousDate);
  return (
    datesInPeriod[0] ??
    candidates.find(
      (date) =>
        Math.max(countDaysBetween(date, start), countDaysBetween(end, date)) <= BOOKING_DELAY_DAYS,
    )
  );
}

function readDate(
  row: TableRow,
  order: DateOrder,
  period: Period | null,
  previousDate: CalendarDate | undefined,
): CalendarDate {
  const printed = parsePrintedDate(row.date);
  const date =
    printed && convertToCalendarDate({ ...printed, year: printed.year ?? LEAP_YEAR }, order);
  if (!date) throw createCellError('statement_date_unreadable', row.line, row.date);
  if (printed.year !== null) return date;
  const inferredDate = period && inferYear(printed, order, period, previousDate);
  if (!inferredDate) throw createCellError('statement_year_missing', row.line, row.date);
  return inferredDate;
}

interface DateReading {
  /** By row. Null for a row that prints no date. */
  dates: (CalendarDate | null)[];
  /** The end of the stated period, or else the latest date. */
  lastDate: CalendarDate;
  isWithinPeriod: boolean;
  /** The sum of the gaps between consecutive rows. */
  distanceDays: number;
}

function readDates(rows: TableRow[], lastPeriodText: string | null, order: DateOrder): DateReading {
  const periodTexts = new Set(rows.map((row) => row.periodText));
  const periods = new Map(
    [...periodTexts].map((text) => [text, parsePeriod(text ?? lastPeriodText ?? '', order)]),
  );
  const reading: DateReading = { dates: [], lastDate: '', isWithinPeriod: true, distanceDays: 0 };
  let previousDate: CalendarDate | undefined;
  for (const row of rows) {
    const period = periods.get(row.periodText) ?? null;
    const date =
      row.date === '' || isPendingMark(row.date)
        ? null
        : readDate(row, order, period, previousDate);
    reading.dates.push(date);
    if (period && period.end > reading.lastDate) reading.lastDate = period.end;
    if (!date) continue;
    if (date > reading.lastDate) reading.lastDate = date;
    reading.isWithinPeriod &&= period !== null && period.start <= date && date <= period.end;
    reading.distanceDays += Math.abs(countDaysBetween(previousDate ?? date, date));
    previousDate = date;
  }
  return reading;
}

function attemptReading(
  ...parameters: Parameters<typeof readDates>
): DateReading | UnreadableStatementError {
  try {
    return readDates(...parameters);
  } catch (error) {
    if (error instanceof UnreadableStatementError) return error;
    throw error;
  }
}

/**
 * Decides between day first and month first for the whole file. If both give real dates, the stated
 * period decides. Failing that, Indonesia's day first is taken, unless it spreads the rows further apart.
 */
function chooseReading(rows: TableRow[], lastPeriodText: string | null): DateReading {
  const numericRow = rows.find((row) => parsePrintedDate(row.date)?.isOrderAssumed);
  if (!numericRow) return readDates(rows, lastPeriodText, 'dayFirst');

  const dayFirst = attemptReading(rows, lastPeriodText, 'dayFirst');
  const monthFirst = attemptReading(rows, lastPeriodText, 'monthFirst');
  if (dayFirst instanceof UnreadableStatementError) {
    if (!(monthFirst instanceof UnreadableStatementError)) return monthFirst;
    // The order that held for longer is the file's own, so its error names the faulty row.
    const getLine = ({ problem }: UnreadableStatementError): number =>
      Number(problem.figures?.line);
    throw getLine(monthFirst) > getLine(dayFirst) ? monthFirst : dayFirst;
  }
  if (monthFirst instanceof UnreadableStatementError) return dayFirst;
  if (dayFirst.isWithinPeriod !== monthFirst.isWithinPeriod)
    return dayFirst.isWithinPeriod ? dayFirst : monthFirst;
  if (dayFirst.distanceDays <= monthFirst.distanceDays) return dayFirst;
  throw createCellError('statement_date_ambiguous', numericRow.line, numericRow.date);
}

/**
 * Returns `rows` with each `date` as a `CalendarDate`. A pending row gets the last day of the period.
 * A blank date repeats the one above it, but only in a file that never prints a date twice in a row.
 */
export function resolveDates(
  rows: TableRow[],
  lastPeriodText: string | null,
): (TableRow & { isPending: boolean })[] {
  const { dates, lastDate } = chooseReading(rows, lastPeriodText);
  const printsDateOncePerDay = dates.every(
    (date, index) => date === null || date !== dates[index - 1],
  );
  let previousDate = '';
  return rows.map((row, index) => {
    const isUndatedPending = isPendingMark(row.date);
    const inheritedDate = printsDateOncePerDay && row.description !== '' ? previousDate : '';
    const date = dates[index] ?? (isUndatedPending ? lastDate : inheritedDate);
    if (!date) throw new UnreadableStatementError('statement_date_missing', { line: row.line });
    previousDate = date;
    return { ...row, date, isPending: isUndatedPending || isPendingMark(row.status) };
  });
}
