import type { CalendarDate, CalendarMonth } from '@bekal/core/dates/calendar';
import { ExactDecimal, type DecimalString } from '@bekal/core/money/decimal';
import { roundToRupiah, type Rupiah } from '@bekal/core/money/rupiah';
import type { StatementSummary } from '@bekal/core/statements/schemas';

/** A whole number of hundredths of a rupiah. Banks print interest and tax to the sen. */
export type Sen = number;

export const SEN_PER_RUPIAH = 100;

export interface BankTransaction {
  /** The line of a CSV file, the row of a sheet, or the row's position in a PDF's table. */
  line: number;
  date: CalendarDate;
  description: string;
  /** Negative for money out. */
  amount: Sen;
  /** The balance after this transaction. Null if the file gives none. */
  balance: Sen | null;
  isPending: boolean;
}

export interface ParsedStatement {
  summary: StatementSummary;
  /** Oldest first. */
  transactions: BankTransaction[];
}

export type TransactionTotals = Pick<
  StatementSummary,
  'rowCount' | 'firstDate' | 'lastDate' | 'totalIn' | 'totalOut'
>;

export function formatSen(amount: Sen): DecimalString {
  return new ExactDecimal(amount).dividedBy(SEN_PER_RUPIAH).toFixed(2);
}

export function roundSenToRupiah(amount: Sen): Rupiah {
  return roundToRupiah(formatSen(amount));
}

export function sumFlows(transactions: BankTransaction[]): { inflow: Sen; outflow: Sen } {
  const flows = { inflow: 0, outflow: 0 };
  for (const { amount } of transactions) {
    flows[amount > 0 ? 'inflow' : 'outflow'] += Math.abs(amount);
  }
  return flows;
}

/** `transactions` must be sorted by date and not empty. */
export function calculateTotals(transactions: BankTransaction[]): TransactionTotals {
  const [first] = transactions;
  const last = transactions.at(-1);
  if (!first || !last) throw new RangeError('transactions must not be empty');
  const { inflow, outflow } = sumFlows(transactions);
  return {
    rowCount: transactions.length,
    firstDate: first.date,
    lastDate: last.date,
    totalIn: formatSen(inflow),
    totalOut: formatSen(outflow),
  };
}

/** Stable: transactions of one day keep their order. */
export function sortByDate<Item extends { date: CalendarDate }>(items: Item[]): Item[] {
  return items.toSorted(
    (left, right) => Number(left.date > right.date) - Number(left.date < right.date),
  );
}

/** Equal to `getJakartaMonth` for a date, without its cost per row. */
export function getMonthOfDate(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function groupTransactions(
  transactions: BankTransaction[],
  unit: 'day' | 'month',
): Map<CalendarDate | CalendarMonth, BankTransaction[]> {
  const groups = new Map<string, BankTransaction[]>();
  for (const transaction of transactions) {
    const key = unit === 'day' ? transaction.date : getMonthOfDate(transaction.date);
    const group = groups.get(key) ?? [];
    group.push(transaction);
    groups.set(key, group);
  }
  return groups;
}
