import type { EntryCategory } from '@bekal/core/accounts/categories';
import {
  addDays,
  addMonths,
  createJakartaInstant,
  DAY_MS,
  getJakartaDate,
  SECOND_MS,
} from '@bekal/core/dates/calendar';
import { sql } from 'kysely';
import { getToday } from '../../platform/clock';
import type { DatabaseContext } from '../../platform/context';
import { sumAmounts } from '../../platform/database/expressions';
import type { CashDay } from '../statements/analysis/analyze';
import { SCORED_DAY_COUNT } from './cash-metrics';
import type { RepaymentRecord } from './scorecard';

/** Loans, investments and moves between the owner's own accounts are in neither list. */
const INCOME_CATEGORIES: EntryCategory[] = ['deposit', 'payment_link'];
const SPENDING_CATEGORIES: EntryCategory[] = ['transfer', 'transfer_refund'];
const REPAYMENT_HISTORY_MONTHS = 24;

/** Returns the Bekal account's recent days. Their balance is the running net of trade, from zero. */
export async function loadAccountDays(
  { db, clock }: DatabaseContext,
  ownerId: string,
): Promise<CashDay[]> {
  const firstDate = addDays(getToday(clock), -SCORED_DAY_COUNT);
  const start = createJakartaInstant(firstDate);
  const totals = await db
    .selectFrom('ledgerEntries')
    .select([
      sql<number>`floor(extract(epoch FROM posted_at - ${start}::timestamptz) / ${sql.lit(DAY_MS / SECOND_MS)})::integer`.as(
        'dayIndex',
      ),
      sumAmounts('amount', sql`category = ANY(${INCOME_CATEGORIES})`).as('cashIn'),
      sumAmounts('amount').as('netAmount'),
    ])
    .where('accountId', '=', ownerId)
    .where('postedAt', '>=', start)
    .where('category', 'in', [...INCOME_CATEGORIES, ...SPENDING_CATEGORIES])
    .groupBy('dayIndex')
    .execute();

  const totalsByDayIndex = new Map(totals.map((total) => [total.dayIndex, total]));
  let balance = 0;
  return Array.from({ length: SCORED_DAY_COUNT + 1 }, (_, dayIndex) => {
    const { cashIn = 0, netAmount = 0 } = totalsByDayIndex.get(dayIndex) ?? {};
    balance += netAmount;
    return { date: addDays(firstDate, dayIndex), cashIn, cashOut: cashIn - netAmount, balance };
  });
}

/** An installment counts from its due date, so borrowing and repaying at once earns nothing. */
export async function loadRepaymentRecord(
  { db, clock }: DatabaseContext,
  ownerId: string,
): Promise<RepaymentRecord> {
  const today = getToday(clock);
  const oldestDate = addMonths(today, -REPAYMENT_HISTORY_MONTHS);
  const installments = await db
    .selectFrom('installments')
    .innerJoin('loans', 'loans.id', 'installments.loanId')
    .select(['dueDate', 'paidAt'])
    .where('borrowerId', '=', ownerId)
    .where('dueDate', '>=', oldestDate)
    .where('dueDate', '<=', today)
    .execute();
  const delinquentLoans = await db
    .selectFrom('loans')
    .select(['status', 'defaultedAt'])
    .where('borrowerId', '=', ownerId)
    .where((where) => where('status', '=', 'late').or('defaultedAt', 'is not', null))
    .orderBy('defaultedAt', 'desc')
    .execute();

  const defaults = delinquentLoans.flatMap(({ status, defaultedAt }) =>
    defaultedAt ? { date: getJakartaDate(defaultedAt), isPaid: status === 'paid' } : [],
  );
  return {
    installments: installments
      .filter(({ dueDate, paidAt }) => paidAt !== null || dueDate < today)
      .map(({ dueDate, paidAt }) => ({
        dueDate,
        isPaidOnTime: paidAt !== null && getJakartaDate(paidAt) <= dueDate,
      })),
    hasLateLoan: delinquentLoans.some(({ status }) => status === 'late'),
    worstDefault:
      defaults.find(({ isPaid }) => !isPaid) ??
      defaults.find(({ date }) => date >= oldestDate) ??
      null,
  };
}
