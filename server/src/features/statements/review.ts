import type { Page, PageQuery } from '@bekal/core/api/schemas';
import {
  getJakartaMonth,
  shiftMonth,
  type CalendarMonth,
  type Instant,
} from '@bekal/core/dates/calendar';
import { EXPECTED_MONTH_COUNT } from '@bekal/core/statements/limits';
import type {
  CashFlow,
  CashFlowReview,
  Statement,
  StatementRow,
} from '@bekal/core/statements/schemas';
import type { DataContext } from '../../platform/context';
import { decryptJson } from '../../platform/encrypted-json';
import { RefusalError, requireFound } from '../../platform/refusal-error';
import { recordAuditEvent } from '../audit/audit-trail';
import { getUser } from '../users/users';
import { isSameHolder } from './analysis/holder';
import { findCashFlowAnalysis } from './cash-flow';
import { findStatements } from './queries';
import { formatSen, type BankTransaction } from './transactions';

/** Expects the six months up to the application; its own month is one of them only if it is covered. */
function listMissingMonths(cashFlow: CashFlow | null, submittedAt: Instant): CalendarMonth[] {
  if (!cashFlow) return [];
  const lastCoveredMonth = getJakartaMonth(cashFlow.lastDate);
  const previousMonth = shiftMonth(getJakartaMonth(submittedAt), -1);
  const lastMonth = lastCoveredMonth > previousMonth ? lastCoveredMonth : previousMonth;
  return Array.from({ length: EXPECTED_MONTH_COUNT }, (_, index) => shiftMonth(lastMonth, -index))
    .filter((month) => !cashFlow.months.some((covered) => covered.month === month))
    .reverse();
}

/** Lists the application's own statements, and every other one that the cash flow draws on. */
export async function getCashFlowReview(
  context: DataContext,
  loanId: string,
): Promise<CashFlowReview> {
  const loan = requireFound(
    await context.db
      .selectFrom('loans')
      .innerJoin('businesses', 'businesses.id', 'loans.businessId')
      .innerJoin('users', 'users.id', 'loans.borrowerId')
      .select([
        'businessId',
        'submittedAt',
        'businesses.name as businessName',
        'users.name as ownerName',
      ])
      .where('loans.id', '=', loanId)
      .executeTakeFirst(),
  );
  const attachments = await context.db
    .selectFrom('loanDocuments')
    .select('documentId')
    .where('loanId', '=', loanId)
    .execute();
  const analysis = await findCashFlowAnalysis(context, loan.businessId);
  const statements = await findStatements(context, [
    ...attachments.map(({ documentId }) => documentId),
    ...(analysis?.statementIds ?? []),
  ]);

  const isOtherHolder = (holder: string): boolean =>
    !isSameHolder(holder, loan.businessName) && !isSameHolder(holder, loan.ownerName ?? '');
  const cashFlow = analysis?.cashFlow ?? null;
  return {
    cashFlow,
    missingMonths: listMissingMonths(cashFlow, loan.submittedAt),
    statements: statements.map((statement) => ({
      ...statement,
      hasOtherHolder: statement.summary?.holder ? isOtherHolder(statement.summary.holder) : false,
    })),
  };
}

async function loadTransactions(context: DataContext, id: string): Promise<BankTransaction[]> {
  const row = await context.db
    .selectFrom('statements')
    .select('encryptedTransactions')
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.encryptedTransactions ? decryptJson(context, row.encryptedTransactions) : [];
}

/** A statement's rows never change, so the cursor is an index. The first page is audited. */
export async function listStatementRows(
  context: DataContext,
  reviewerId: string,
  documentId: string,
  { cursor = '0', limit }: PageQuery,
): Promise<Page<StatementRow> & { statement: Statement }> {
  if (!/^\d+$/.test(cursor)) throw new RefusalError('field_invalid', {}, 'cursor');
  const statement = requireFound((await findStatements(context, [documentId]))[0]);
  const startIndex = Number(cursor);
  if (startIndex === 0) {
    await recordAuditEvent(context, {
      action: 'document_viewed',
      actorId: reviewerId,
      subjectId: statement.ownerId,
      subjectName: (await getUser(context, statement.ownerId)).name ?? statement.fileName,
      details: { kind: 'statement', fileName: statement.fileName },
    });
  }

  const transactions = await loadTransactions(context, documentId);
  const endIndex = startIndex + limit;
  return {
    statement,
    nextCursor: endIndex < transactions.length ? String(endIndex) : null,
    items: transactions.slice(startIndex, endIndex).map((transaction, index) => ({
      ...transaction,
      id: String(startIndex + index),
      amount: formatSen(transaction.amount),
      balance: transaction.balance === null ? null : formatSen(transaction.balance),
    })),
  };
}
