import { addDays, countDaysBetween, type CalendarDate } from '@bekal/core/dates/calendar';
import { ExactDecimal } from '@bekal/core/money/decimal';
import { roundToRupiah, type Rupiah } from '@bekal/core/money/rupiah';
import type { CashFlow } from '@bekal/core/statements/schemas';
import {
  calculateTotals,
  formatSen,
  getMonthOfDate,
  groupTransactions,
  roundSenToRupiah,
  sortByDate,
  sumFlows,
  type BankTransaction,
  type Sen,
} from '../transactions';
import { findExcludedTransactions, type ProceedsTransfer } from './exclusions';
import { mergeStatements, type MergedAccount, type StoredStatement } from './merge';

/** One day of a business's own money: loan proceeds and round trips are already taken out. */
export interface CashDay {
  date: CalendarDate;
  cashIn: Rupiah;
  cashOut: Rupiah;
  /** At the end of the day, over all accounts. Null if no statement prints one. */
  balance: Rupiah | null;
}

export interface CashFlowAnalysis {
  cashFlow: CashFlow;
  /** Every day that the statements cover, oldest first. */
  days: CashDay[];
  statementIds: string[];
}

const WINDOW_DAYS = 180;
const AVERAGE_DAYS_PER_MONTH = '30.4375';

/** The analysis covers about six months up to the newest row, from the first of a month. */
export function getWindowStart(lastDate: CalendarDate): CalendarDate {
  return `${getMonthOfDate(addDays(lastDate, -WINDOW_DAYS))}-01`;
}

function trimToWindow(statements: StoredStatement[]): StoredStatement[] {
  const lastDates = statements.map(({ summary }) => summary.lastDate);
  const windowStart = getWindowStart(
    lastDates.reduce((left, right) => (left > right ? left : right)),
  );
  return statements
    .filter(({ summary }) => summary.lastDate >= windowStart)
    .map((statement) => ({
      ...statement,
      transactions: statement.transactions.filter(({ date }) => date >= windowStart),
    }));
}

/** Leaves out a month that no statement touches: it is unknown, not a month without revenue. */
function listCoveredDates(
  statements: StoredStatement[],
  firstDate: CalendarDate,
  lastDate: CalendarDate,
): CalendarDate[] {
  const dayCount = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index)).filter((date) =>
    statements.some(
      ({ summary }) =>
        getMonthOfDate(summary.firstDate) <= getMonthOfDate(date) &&
        getMonthOfDate(date) <= getMonthOfDate(summary.lastDate),
    ),
  );
}

/** An account's balance counts from its first row to the end of the month of its last. */
function sumBalances(accounts: MergedAccount[], dates: CalendarDate[]): Map<CalendarDate, Sen> {
  const totals = new Map<CalendarDate, Sen>();
  for (const { closingBalances } of accounts) {
    const lastMonth = [...closingBalances.keys()].map(getMonthOfDate).sort().at(-1) ?? '';
    let balance: Sen | undefined;
    for (const date of dates.filter((candidate) => getMonthOfDate(candidate) <= lastMonth)) {
      balance = closingBalances.get(date) ?? balance;
      if (balance !== undefined) totals.set(date, (totals.get(date) ?? 0) + balance);
    }
  }
  return totals;
}

function sumCash(transactions: BankTransaction[] = []): { cashIn: Rupiah; cashOut: Rupiah } {
  const { inflow, outflow } = sumFlows(transactions);
  return { cashIn: roundSenToRupiah(inflow), cashOut: roundSenToRupiah(outflow) };
}

function buildDays(
  dates: CalendarDate[],
  balances: Map<CalendarDate, Sen>,
  ownTransactions: BankTransaction[],
  excludedTransactions: BankTransaction[],
): CashDay[] {
  const ownByDate = groupTransactions(ownTransactions, 'day');
  const excludedByDate = groupTransactions(excludedTransactions, 'day');
  let excludedBalance = 0;
  return dates.map((date) => {
    const { inflow, outflow } = sumFlows(excludedByDate.get(date) ?? []);
    excludedBalance += inflow - outflow;
    const balance = balances.get(date);
    return {
      date,
      ...sumCash(ownByDate.get(date)),
      balance: balance === undefined ? null : roundSenToRupiah(balance - excludedBalance),
    };
  });
}

/** Less than a month counts as one month, so that a good week is never extrapolated. */
function calculateMonthlyAverage(total: Sen, dayCount: number): Rupiah {
  const monthCount = ExactDecimal.max(1, ExactDecimal.div(dayCount, AVERAGE_DAYS_PER_MONTH));
  return roundToRupiah(ExactDecimal.div(formatSen(total), monthCount));
}

/** Combines one business's statements, of which there must be at least one. */
export function analyzeStatements(
  statements: StoredStatement[],
  proceedsTransfers: ProceedsTransfer[] = [],
): CashFlowAnalysis {
  const accounts = mergeStatements(trimToWindow(statements));
  const sources = accounts.flatMap((account) => account.sources);
  const transactions = sortByDate(accounts.flatMap((account) => account.transactions));
  const { firstDate, lastDate, rowCount } = calculateTotals(transactions);
  const dates = listCoveredDates(sources, firstDate, lastDate);

  const excluded = findExcludedTransactions(transactions, proceedsTransfers);
  const ownTransactions = transactions.filter((transaction) => !excluded.has(transaction));
  const ownFlows = sumFlows(ownTransactions);
  const transactionsByMonth = groupTransactions(transactions, 'month');
  return {
    statementIds: sources.map(({ id }) => id),
    days: buildDays(dates, sumBalances(accounts, dates), ownTransactions, [...excluded]),
    cashFlow: {
      firstDate,
      lastDate,
      rowCount,
      months: [...new Set(dates.map(getMonthOfDate))].map((month) => ({
        month,
        ...sumCash(transactionsByMonth.get(month)),
      })),
      averageMonthlyIn: calculateMonthlyAverage(ownFlows.inflow, dates.length),
      averageMonthlyOut: calculateMonthlyAverage(ownFlows.outflow, dates.length),
      excludedAmount: sumCash([...excluded]).cashIn,
    },
  };
}
