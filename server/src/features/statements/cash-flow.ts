import {
  addDays,
  countDaysBetween,
  createJakartaInstant,
  getJakartaDate,
  type CalendarDate,
} from '@bekal/core/dates/calendar';
import { EXPECTED_MONTH_COUNT } from '@bekal/core/statements/limits';
import type { CashFlowSummary, StatementSummary } from '@bekal/core/statements/schemas';
import type { NotNull } from 'kysely';
import type { DatabaseContext, DataContext, TransactionContext } from '../../platform/context';
import { decryptJson, encryptJson } from '../../platform/encrypted-json';
import { generateId } from '../../platform/ids';
import type { BusinessRow } from '../users/tables';
import { analyzeStatements, getWindowStart, type CashFlowAnalysis } from './analysis/analyze';
import { LOAN_SPENDING_DAYS, type ProceedsTransfer } from './analysis/exclusions';
import type { StoredStatement } from './analysis/merge';
import type { BankTransaction } from './transactions';

/** Null while the business has no readable statement. `revision` changes whenever its statements do. */
export async function findCashFlowAnalysis(
  context: DataContext,
  businessId: string,
): Promise<(CashFlowAnalysis & { revision: string }) | null> {
  const row = await context.db
    .selectFrom('cashFlows')
    .selectAll()
    .where('businessId', '=', businessId)
    .executeTakeFirst();
  if (!row) return null;
  return {
    ...decryptJson<CashFlowAnalysis>(context, row.encryptedAnalysis),
    revision: row.revision,
  };
}

/** Reads one row. It has at most six months, oldest first: a seventh is always incomplete. */
export async function getCashFlowSummary(
  context: DataContext,
  businessId: string,
): Promise<CashFlowSummary | null> {
  const analysis = await findCashFlowAnalysis(context, businessId);
  if (!analysis) return null;
  const { months, averageMonthlyIn, averageMonthlyOut } = analysis.cashFlow;
  return { months: months.slice(0, EXPECTED_MONTH_COUNT), averageMonthlyIn, averageMonthlyOut };
}

async function loadStatements(
  context: DataContext,
  businessId: string,
  windowStart: CalendarDate,
): Promise<StoredStatement[]> {
  const rows = await context.db
    .selectFrom('statements')
    .select(['id', 'encryptedResult', 'encryptedTransactions'])
    .where('businessId', '=', businessId)
    .where('lastDate', '>=', windowStart)
    .$narrowType<{ encryptedTransactions: NotNull }>()
    .execute();
  return rows.map((row) => ({
    id: row.id,
    summary: decryptJson<{ summary: StatementSummary }>(context, row.encryptedResult).summary,
    transactions: decryptJson<BankTransaction[]>(context, row.encryptedTransactions),
  }));
}

/** Transfers in the month after a disbursement are taken to spend its proceeds first. */
async function listProceedsTransfers(
  { db }: DatabaseContext,
  ownerId: string,
  windowStart: CalendarDate,
): Promise<ProceedsTransfer[]> {
  const entries = await db
    .selectFrom('ledgerEntries')
    .select(['category', 'amount', 'postedAt'])
    .where('accountId', '=', ownerId)
    .where('postedAt', '>=', createJakartaInstant(addDays(windowStart, -LOAN_SPENDING_DAYS)))
    .where('category', 'in', ['loan_proceeds', 'salary_advance', 'transfer'])
    .orderBy('postedAt')
    .orderBy('id')
    .execute();

  const transfers: ProceedsTransfer[] = [];
  let unspentAmount = 0;
  let disbursementDate = windowStart;
  for (const { category, amount, postedAt } of entries) {
    const date = getJakartaDate(postedAt);
    if (countDaysBetween(disbursementDate, date) > LOAN_SPENDING_DAYS) unspentAmount = 0;
    if (category !== 'transfer') {
      unspentAmount += amount;
      disbursementDate = date;
    } else if (unspentAmount > 0) {
      transfers.push({ date, amount: -amount });
      unspentAmount = Math.max(0, unspentAmount + amount);
    }
  }
  return transfers;
}

async function analyzeBusiness(
  context: DataContext,
  business: BusinessRow,
): Promise<CashFlowAnalysis | null> {
  const { lastDate } = await context.db
    .selectFrom('statements')
    .select(({ fn }) => fn.max('lastDate').as('lastDate'))
    .where('businessId', '=', business.id)
    .executeTakeFirstOrThrow();
  if (!lastDate) return null;
  const windowStart = getWindowStart(lastDate);
  return analyzeStatements(
    await loadStatements(context, business.id, windowStart),
    await listProceedsTransfers(context, business.ownerId, windowStart),
  );
}

/** Derives the stored analysis and the monthly revenue again. The caller holds the business's lock. */
export async function rebuildCashFlow(
  context: TransactionContext,
  business: BusinessRow,
): Promise<void> {
  const { db } = context;
  const analysis = await analyzeBusiness(context, business);
  await db
    .updateTable('businesses')
    .set({ monthlyRevenue: analysis?.cashFlow.averageMonthlyIn ?? null })
    .where('id', '=', business.id)
    .execute();
  await db.deleteFrom('cashFlows').where('businessId', '=', business.id).execute();
  if (!analysis) return;
  await db
    .insertInto('cashFlows')
    .values({
      businessId: business.id,
      revision: generateId(),
      encryptedAnalysis: encryptJson(context, analysis),
    })
    .execute();
}
