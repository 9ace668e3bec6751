import type { Page, PageQuery } from '@bekal/core/api/schemas';
import { quoteAdvance } from '@bekal/core/employment/rules';
import type { Advance, AdvanceDetail } from '@bekal/core/employment/schemas';
import { getAdvanceStatus } from '@bekal/core/employment/status';
import type { LoanAction, LoanStatus } from '@bekal/core/loans/status';
import type { SelectQueryBuilder } from 'kysely';
import type { DatabaseContext } from '../../platform/context';
import { fetchPage, mapPage, type PageOrder } from '../../platform/database/pagination';
import type { Tables } from '../../platform/database/tables';
import { requireFound } from '../../platform/refusal-error';
import { getAllowance } from './allowance';
import type { AdvanceRow } from './tables';

type JoinedAdvance = AdvanceRow &
  Pick<AdvanceDetail, 'businessName' | 'dueDate' | 'approvedAt' | 'cancelCause'> & {
    loanStatus: LoanStatus | null;
  };
type AdvanceQuery = SelectQueryBuilder<Tables, 'advances', JoinedAdvance>;

/** Later events concern repayment, which is hidden from the employee. */
const VISIBLE_LOAN_ACTIONS: LoanAction[] = ['list', 'fill', 'disburse'];

function selectAdvances({ db }: DatabaseContext): AdvanceQuery {
  return db
    .selectFrom('advances')
    .innerJoin('businesses', 'businesses.ownerId', 'advances.employerId')
    .leftJoin('loans', 'loans.id', 'advances.id')
    .leftJoin('installments', 'installments.loanId', 'advances.id')
    .selectAll('advances')
    .select([
      'businesses.name as businessName',
      'loans.status as loanStatus',
      'loans.submittedAt as approvedAt',
      'loans.cancelCause',
      'installments.dueDate',
    ]);
}

function deriveAdvanceFields(row: JoinedAdvance): Advance {
  return {
    ...row,
    ...quoteAdvance(row.amount, row.terms),
    status: getAdvanceStatus(row.status, row.loanStatus),
  };
}

async function fetchAdvancePage(
  query: AdvanceQuery,
  page: PageQuery,
  direction: PageOrder['direction'],
): Promise<Page<Advance>> {
  const rows = await fetchPage(query, page, { columns: ['advances.id'], direction });
  return mapPage(rows, deriveAdvanceFields);
}

export function listOwnAdvances(
  context: DatabaseContext,
  employeeUserId: string,
  page: PageQuery,
): Promise<Page<Advance>> {
  const query = selectAdvances(context).where('advances.employeeUserId', '=', employeeUserId);
  return fetchAdvancePage(query, page, 'desc');
}

export function listEmploymentAdvances(
  context: DatabaseContext,
  employmentId: string,
  page: PageQuery,
): Promise<Page<Advance>> {
  const query = selectAdvances(context).where('advances.employmentId', '=', employmentId);
  return fetchAdvancePage(query, page, 'desc');
}

export function listWaitingRequests(
  context: DatabaseContext,
  employerId: string,
  page: PageQuery,
): Promise<Page<Advance>> {
  const query = selectAdvances(context)
    .where('advances.employerId', '=', employerId)
    .where('advances.status', '=', 'requested');
  return fetchAdvancePage(query, page, 'asc');
}

async function loadEmployerView(
  context: DatabaseContext,
  { id, employmentId, loanStatus }: JoinedAdvance,
): Promise<AdvanceDetail['employerView']> {
  const employment = await context.db
    .selectFrom('employments')
    .selectAll()
    .where('id', '=', employmentId)
    .executeTakeFirstOrThrow();
  return { loanStatus, allowance: await getAllowance(context, employment, id) };
}

/** Refuses with 404 unless `userId` is the advance's employee or employer. */
export async function getAdvanceDetail(
  context: DatabaseContext,
  userId: string,
  advanceId: string,
): Promise<AdvanceDetail> {
  const row = requireFound(
    await selectAdvances(context)
      .where('advances.id', '=', advanceId)
      .where((where) =>
        where.or({ 'advances.employerId': userId, 'advances.employeeUserId': userId }),
      )
      .executeTakeFirst(),
  );
  return {
    ...row,
    ...deriveAdvanceFields(row),
    // Only the end of the employment cancels a request that has no loan.
    cancelCause: row.status === 'cancelled' ? 'employment_ended' : row.cancelCause,
    employerView: row.employerId === userId ? await loadEmployerView(context, row) : null,
    events: await context.db
      .selectFrom('loanEvents')
      .select(['action', 'status', 'at'])
      .where('loanId', '=', advanceId)
      .where('action', 'in', VISIBLE_LOAN_ACTIONS)
      .orderBy('id')
      .execute(),
  };
}
