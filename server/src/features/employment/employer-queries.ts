import type { Page } from '@bekal/core/api/schemas';
import type { EmployeeListQuery } from '@bekal/core/employment/routes';
import type { Employee, EmployeeDetail, EmployerSummary } from '@bekal/core/employment/schemas';
import { EMPLOYMENT_STATUSES } from '@bekal/core/employment/status';
import { OUTSTANDING_LOAN_STATUSES } from '@bekal/core/loans/status';
import type { SelectQueryBuilder } from 'kysely';
import type { DatabaseContext } from '../../platform/context';
import { matchSearch, sumAmounts } from '../../platform/database/expressions';
import { fetchPage } from '../../platform/database/pagination';
import type { Tables } from '../../platform/database/tables';
import { requireFound } from '../../platform/refusal-error';
import { getAllowance } from './allowance';
import type { EmploymentRow } from './tables';

function selectEmployees(
  { db }: DatabaseContext,
  employerId: string,
): SelectQueryBuilder<Tables, 'employments', EmploymentRow & Pick<Employee, 'name'>> {
  return db
    .selectFrom('employments')
    .leftJoin('users', 'users.id', 'employments.employeeUserId')
    .selectAll('employments')
    .select('users.name')
    .where('employments.employerId', '=', employerId);
}

export function listEmployees(
  context: DatabaseContext,
  employerId: string,
  query: EmployeeListQuery,
): Promise<Page<Employee>> {
  const employees = selectEmployees(context, employerId)
    .where('employments.status', 'in', query.status ? [query.status] : EMPLOYMENT_STATUSES)
    .where(matchSearch(['users.name', 'employments.email'], query.search));
  return fetchPage(employees, query, { columns: ['employments.id'], direction: 'desc' });
}

export async function getEmployee(
  context: DatabaseContext,
  employerId: string,
  employmentId: string,
): Promise<EmployeeDetail> {
  const employee = requireFound(
    await selectEmployees(context, employerId)
      .where('employments.id', '=', employmentId)
      .executeTakeFirst(),
  );
  return { ...employee, ...(await getAllowance(context, employee)) };
}

export async function getEmployerSummary(
  { db }: DatabaseContext,
  employerId: string,
): Promise<EmployerSummary> {
  const rowCount = db.fn.countAll<number>();
  const employees = await db
    .selectFrom('employments')
    .select([
      rowCount.filterWhere('status', '=', 'active').as('activeCount'),
      rowCount.filterWhere('status', '=', 'invited').as('invitedCount'),
    ])
    .where('employerId', '=', employerId)
    .where('status', '<>', 'ended')
    .executeTakeFirstOrThrow();
  const requests = await db
    .selectFrom('advances')
    .select(rowCount.as('waitingRequestCount'))
    .where('employerId', '=', employerId)
    .where('status', '=', 'requested')
    .executeTakeFirstOrThrow();
  // An advance has one installment, so an outstanding one is unpaid in full.
  const loans = await db
    .selectFrom('loans')
    .select(sumAmounts('totalAmount').as('outstandingAmount'))
    .where('product', '=', 'salary')
    .where('borrowerId', '=', employerId)
    .where('status', 'in', OUTSTANDING_LOAN_STATUSES)
    .executeTakeFirstOrThrow();
  return { ...employees, ...requests, ...loans };
}
