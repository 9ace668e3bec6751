import { addMilliseconds, DAY_MS } from '@bekal/core/dates/calendar';
import { ADVANCE_REQUEST_TIMEOUT_DAYS } from '@bekal/core/employment/limits';
import type { AdvanceInput } from '@bekal/core/employment/routes';
import { checkAdvanceAmount, quoteAdvance } from '@bekal/core/employment/rules';
import { SALARY_ADVANCE_TENOR } from '@bekal/core/loans/limits';
import { PENDING_LOAN_STATUSES } from '@bekal/core/loans/status';
import type { DataContext, TransactionContext } from '../../platform/context';
import { runInTransaction } from '../../platform/database/transaction';
import { generateId } from '../../platform/ids';
import type { Sweep } from '../../platform/jobs/sweep';
import { RefusalError, throwIfRefused } from '../../platform/refusal-error';
import { cancelLoan, cancelPendingLoans } from '../loans/application/cancellation';
import { createLoan } from '../loans/application/submission';
import { lockLoan } from '../loans/queries';
import { getUser } from '../users/users';
import { assertNotOwner, lockAdvance, requireEmployer } from './access';
import { getAllowance, listPendingAdvanceIds } from './allowance';
import { employerNotifications } from './notifications';
import type { EmploymentRow } from './tables';
import { notifyOfAdvance, transitionAdvance } from './transitions';

function lockActiveEmployment(
  { db }: TransactionContext,
  employeeUserId: string,
): Promise<EmploymentRow> {
  return db
    .selectFrom('employments')
    .selectAll()
    .where('employeeUserId', '=', employeeUserId)
    .where('status', '=', 'active')
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new RefusalError('employment_required'));
}

/** Returns the advance's id. Its terms are fixed from this moment. */
export async function requestAdvance(
  context: TransactionContext,
  employeeUserId: string,
  { amount, note }: AdvanceInput,
): Promise<string> {
  const employment = await lockActiveEmployment(context, employeeUserId);
  const employee = await getUser(context, employeeUserId);
  await assertNotOwner(context, employment, employeeUserId);
  const { availableAmount } = await getAllowance(context, employment);
  throwIfRefused(checkAdvanceAmount(amount, availableAmount));

  const { employerId } = employment;
  const requestedAt = context.clock.getNow();
  const advance = await context.db
    .insertInto('advances')
    .values({
      id: generateId(),
      employmentId: employment.id,
      employerId,
      employeeUserId,
      employeeName: employee.name ?? employment.email,
      amount,
      terms: JSON.stringify(quoteAdvance(amount).terms),
      note: note || null,
      status: 'requested',
      requestedAt,
      expiresAt: addMilliseconds(requestedAt, ADVANCE_REQUEST_TIMEOUT_DAYS * DAY_MS),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await notifyOfAdvance(context, employerNotifications.advanceRequested, employerId, advance);
  return advance.id;
}

/** The limit is checked again, since the salary may have changed after the request. */
export async function approveAdvance(
  context: TransactionContext,
  employerId: string,
  advanceId: string,
): Promise<void> {
  const { advance, employment } = await lockAdvance(context, advanceId);
  requireEmployer(employment, employerId);
  await transitionAdvance(context, advance, 'approve');
  const { availableAmount } = await getAllowance(context, employment, advance.id);
  throwIfRefused(checkAdvanceAmount(advance.amount, availableAmount));
  await createLoan(context, {
    id: advance.id,
    borrowerId: employerId,
    product: 'salary',
    amount: advance.amount,
    tenor: SALARY_ADVANCE_TENOR,
    terms: advance.terms,
    beneficiaryId: advance.employeeUserId,
    beneficiaryName: advance.employeeName,
  });
}

export async function declineAdvance(
  context: TransactionContext,
  employerId: string,
  advanceId: string,
  reason: string,
): Promise<void> {
  const { advance, employment } = await lockAdvance(context, advanceId);
  requireEmployer(employment, employerId);
  await transitionAdvance(context, advance, 'decline', reason);
}

export async function withdrawAdvance(
  context: TransactionContext,
  employeeUserId: string,
  advanceId: string,
): Promise<void> {
  const { advance } = await lockAdvance(context, advanceId);
  if (advance.employeeUserId !== employeeUserId) throw new RefusalError('not_found');
  if (advance.status === 'approved') {
    const loan = await lockLoan(context, advanceId);
    if (!PENDING_LOAN_STATUSES.includes(loan.status))
      throw new RefusalError('advance_status_conflict');
    await cancelLoan(context, loan, { cause: 'withdrawn' });
  }
  await transitionAdvance(context, advance, 'withdraw');
}

/** Cancels every undisbursed advance of a locked employment. Disbursed loans stay due. */
export async function cancelPendingAdvances(
  context: TransactionContext,
  employment: EmploymentRow,
): Promise<void> {
  const loanIds: string[] = [];
  for (const advanceId of await listPendingAdvanceIds(context, employment)) {
    const { advance } = await lockAdvance(context, advanceId);
    if (advance.status === 'requested') await transitionAdvance(context, advance, 'cancel');
    else loanIds.push(advanceId);
  }
  await cancelPendingLoans(context, loanIds, 'employment_ended');
}

export const advanceLapseSweep: Sweep<DataContext> = {
  name: 'lapse_advance_request',
  findDueItems: ({ db, clock }, limit) =>
    db
      .selectFrom('advances')
      .select('id')
      .where('expiresAt', '<=', clock.getNow())
      .orderBy('expiresAt')
      .limit(limit)
      .execute(),
  processItem: (context, id) =>
    runInTransaction(context, async (transaction) => {
      const { advance } = await lockAdvance(transaction, id);
      if (advance.status === 'requested') await transitionAdvance(transaction, advance, 'lapse');
    }),
};
