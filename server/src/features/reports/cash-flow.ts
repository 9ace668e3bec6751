import type { ActivityEntry } from '@bekal/core/accounts/routes';
import type { Page } from '@bekal/core/api/schemas';
import { getMonthInterval, shiftMonth, type CalendarMonth } from '@bekal/core/dates/calendar';
import { sumRupiah, type Rupiah } from '@bekal/core/money/rupiah';
import {
  CASH_IN_CATEGORIES,
  CASH_OUT_CATEGORIES,
  type ReportCategory,
} from '@bekal/core/reports/categories';
import type {
  CategoryTotal,
  MonthTotals,
  Report,
  ReportEntryQuery,
} from '@bekal/core/reports/routes';
import { sql } from 'kysely';
import type { DatabaseContext } from '../../platform/context';
import { sumAmounts } from '../../platform/database/expressions';
import { listEntries } from '../accounts/activity';
import { classifyEntry, isInReport, selectOwnAccounts } from './classification';

type CashFlow = MonthTotals & Pick<Report, 'cashInCategories' | 'cashOutCategories'>;

const TREND_MONTH_COUNT = 6;

export async function getCashFlow(
  { db }: DatabaseContext,
  userId: string,
  month: CalendarMonth,
): Promise<CashFlow> {
  const rows = await db
    .selectFrom('ledgerEntries as entry')
    .select([classifyEntry(month).as('reportCategory'), sumAmounts('amount').as('netAmount')])
    .where(isInReport(userId, month))
    .groupBy('reportCategory')
    .execute();

  function listTotals(categories: readonly ReportCategory[], sign: 1 | -1): CategoryTotal[] {
    return categories
      .map((category) => ({
        category,
        amount: sign * (rows.find((row) => row.reportCategory === category)?.netAmount ?? 0),
      }))
      .filter((total) => total.amount !== 0)
      .sort((first, second) => second.amount - first.amount);
  }

  const cashInCategories = listTotals(CASH_IN_CATEGORIES, 1);
  const cashOutCategories = listTotals(CASH_OUT_CATEGORIES, -1);
  return {
    month,
    cashInCategories,
    cashOutCategories,
    cashIn: sumRupiah(cashInCategories.map((total) => total.amount)),
    cashOut: sumRupiah(cashOutCategories.map((total) => total.amount)),
  };
}

export function getCashFlowTrend(
  context: DatabaseContext,
  userId: string,
  lastMonth: CalendarMonth,
): Promise<MonthTotals[]> {
  const months = Array.from({ length: TREND_MONTH_COUNT }, (_month, index) =>
    shiftMonth(lastMonth, index + 1 - TREND_MONTH_COUNT),
  );
  return Promise.all(months.map((month) => getCashFlow(context, userId, month)));
}

/** The total of the user's account, cards and money set aside at one `boundary` of `month`. */
export async function getTotalBalance(
  { db }: DatabaseContext,
  userId: string,
  month: CalendarMonth,
  boundary: 'start' | 'end',
): Promise<Rupiah> {
  const { rows } = await sql<{ balance: Rupiah | null }>`
    SELECT (
      SELECT balance_after FROM ledger_entries
      WHERE account_id = account.id AND posted_at < ${getMonthInterval(month)[boundary]}
      ORDER BY posted_at DESC, id DESC LIMIT 1
    ) AS balance
    FROM (${selectOwnAccounts(userId, month)}) account`.execute(db);
  return sumRupiah(rows.map((row) => row.balance ?? 0));
}

export function listCategoryEntries(
  context: DatabaseContext,
  userId: string,
  month: CalendarMonth,
  query: ReportEntryQuery,
): Promise<Page<ActivityEntry>> {
  return listEntries(
    context,
    sql`${isInReport(userId, month)} AND ${classifyEntry(month)} = ${query.category}`,
    query,
  );
}
