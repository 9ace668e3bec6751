import { calculateAllowance } from '@bekal/core/employment/rules';
import type { AdvanceAllowance } from '@bekal/core/employment/schemas';
import {
  OUTSTANDING_LOAN_STATUSES,
  PENDING_LOAN_STATUSES,
  type LoanStatus,
} from '@bekal/core/loans/status';
import { sumRupiah, type Rupiah } from '@bekal/core/money/rupiah';
import type { DatabaseContext } from '../../platform/context';
import type { EmploymentRow } from './tables';

/**
 * Lists the unanswered requests and the loans in `loanStatuses`, newest first. It matches by
 * employer and employee, so ending an employment and inviting again does not reset the limit.
 */
function listOpenAdvances(
  { db }: DatabaseContext,
  { employerId, employeeUserId }: EmploymentRow,
  loanStatuses: readonly LoanStatus[],
): Promise<{ id: string; amount: Rupiah }[]> {
  const loans = db
    .selectFrom('loans')
    .select(['id', 'amount'])
    .where('product', '=', 'salary')
    .where('borrowerId', '=', employerId)
    .where('beneficiaryId', '=', employeeUserId)
    .where('status', 'in', loanStatuses);
  return db
    .selectFrom('advances')
    .select(['id', 'amount'])
    .where('employerId', '=', employerId)
    .where('employeeUserId', '=', employeeUserId)
    .where('status', '=', 'requested')
    .unionAll(loans)
    .orderBy('id', 'desc')
    .execute();
}

/** Returns the ids of the advances that are not yet disbursed, newest first. */
export async function listPendingAdvanceIds(
  context: DatabaseContext,
  employment: EmploymentRow,
): Promise<string[]> {
  const advances = await listOpenAdvances(context, employment, PENDING_LOAN_STATUSES);
  return advances.map((advance) => advance.id);
}

export async function getAllowance(
  context: DatabaseContext,
  employment: EmploymentRow,
  excludedAdvanceId?: string,
): Promise<AdvanceAllowance> {
  const advances = await listOpenAdvances(context, employment, [
    ...PENDING_LOAN_STATUSES,
    ...OUTSTANDING_LOAN_STATUSES,
  ]);
  const amounts = advances.filter(({ id }) => id !== excludedAdvanceId).map(({ amount }) => amount);
  return calculateAllowance(employment.monthlySalary, sumRupiah(amounts));
}
