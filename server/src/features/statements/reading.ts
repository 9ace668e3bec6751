import { addDays, HOUR_MS, type CalendarDate } from '@bekal/core/dates/calendar';
import { MAX_COMBINED_ROWS } from '@bekal/core/statements/limits';
import type { Statement } from '@bekal/core/statements/schemas';
import { getToday } from '../../platform/clock';
import type { DatabaseContext, DataContext, TransactionContext } from '../../platform/context';
import { sumAmounts } from '../../platform/database/expressions';
import { runInTransaction } from '../../platform/database/transaction';
import { encryptJson } from '../../platform/encrypted-json';
import { enforceRateLimit, type RateLimit } from '../../platform/rate-limit';
import { readDocument } from '../documents/storage';
import { getBusinessByOwner, lockBusiness } from '../users/users';
import { getWindowStart } from './analysis/analyze';
import { rebuildCashFlow } from './cash-flow';
import { findStatements, getOwnedStatement, type StatementResult } from './queries';
import type { ReadResult } from './reader/read-file';
import { readInSubprocess } from './reader/reader-pool';
import { calculateTotals, sortByDate, type ParsedStatement } from './transactions';

const READ_LIMIT: RateLimit = { name: 'read_statement', maxRequests: 90, windowMs: HOUR_MS };
/** Banks date a weekend's transactions on the next working day. */
const MAX_DAYS_AHEAD = 4;

/** A pending row is dated at the end of the stated period, which may not have come yet. */
function applyToday({ summary, transactions }: ParsedStatement, today: CalendarDate): ReadResult {
  const dated = sortByDate(
    transactions.map((row) => (row.isPending && row.date > today ? { ...row, date: today } : row)),
  );
  const latestDate = addDays(today, MAX_DAYS_AHEAD);
  const futureRow = dated.find(({ date }) => date > latestDate);
  if (!futureRow)
    return { summary: { ...summary, ...calculateTotals(dated) }, transactions: dated };
  const { line, date } = futureRow;
  return { problem: { code: 'statement_date_in_future', figures: { line, date } } };
}

async function applyRowLimit(
  { db }: DatabaseContext,
  businessId: string,
  result: ReadResult,
): Promise<ReadResult> {
  if ('problem' in result) return result;
  const { storedRowCount } = await db
    .selectFrom('statements')
    .select(sumAmounts('rowCount').as('storedRowCount'))
    .where('businessId', '=', businessId)
    .where('lastDate', '>=', getWindowStart(result.summary.lastDate))
    .executeTakeFirstOrThrow();
  const isWithinLimit = storedRowCount + result.summary.rowCount <= MAX_COMBINED_ROWS;
  return isWithinLimit ? result : { problem: { code: 'statement_combined_rows_exceeded' } };
}

async function storeResult(
  context: TransactionContext,
  ownerId: string,
  documentId: string,
  readResult: ReadResult,
): Promise<Statement> {
  await lockBusiness(context, ownerId);
  const statement = await getOwnedStatement(context, ownerId, documentId);
  if (statement.summary) return statement;

  const business = await getBusinessByOwner(context, ownerId);
  const { transactions, ...result } = {
    summary: null,
    problem: null,
    transactions: null,
    ...(await applyRowLimit(context, business.id, readResult)),
  };
  const columns = {
    lastDate: result.summary?.lastDate ?? null,
    rowCount: result.summary?.rowCount ?? 0,
    encryptedResult: encryptJson(context, result satisfies StatementResult),
    encryptedTransactions: transactions && encryptJson(context, transactions),
  };
  await context.db
    .insertInto('statements')
    .values({ ...columns, id: documentId, businessId: business.id })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
  if (transactions) await rebuildCashFlow(context, business);
  return { ...statement, ...result };
}

/** Stores a file's rows, or the cause for which it has none. Only an unreadable file is read again. */
export async function readStatement(
  context: DataContext,
  ownerId: string,
  documentId: string,
  password?: string,
): Promise<Statement> {
  const statement = await getOwnedStatement(context, ownerId, documentId);
  if (statement.summary) return statement;

  await enforceRateLimit(context, READ_LIMIT, ownerId);
  const { content, mimeType } = await readDocument(context, documentId);
  const fileResult = await readInSubprocess({ content, mimeType, password });
  const result =
    'problem' in fileResult ? fileResult : applyToday(fileResult, getToday(context.clock));
  return runInTransaction(context, (transaction) =>
    storeResult(transaction, ownerId, documentId, result),
  );
}

/**
 * Reads those of `documentIds` that were uploaded and never read, so that an application's score
 * counts them. Call it outside a transaction. A failure leaves the file marked as not read for the
 * reviewer, and never blocks the application.
 */
export async function readUnreadStatements(
  context: DataContext,
  ownerId: string,
  documentIds: string[],
): Promise<void> {
  for (const statement of await findStatements(context, documentIds)) {
    if (statement.ownerId !== ownerId || statement.summary || statement.problem) continue;
    await readStatement(context, ownerId, statement.id).catch((error: unknown) => {
      context.logger.warn({ err: error, documentId: statement.id }, 'statement left unread');
    });
  }
}
