import type { DatabaseContext, TransactionContext } from '../../platform/context';
import { RefusalError, requireFound } from '../../platform/refusal-error';
import type { UserRow } from '../users/tables';
import { isSamePerson } from '../users/users';
import type { AdvanceRow, EmploymentRow } from './tables';

export interface LockedAdvance {
  advance: AdvanceRow;
  employment: EmploymentRow;
}

/** Every change to an employment or to one of its advances starts with this lock. */
export async function lockEmployment(
  { db }: TransactionContext,
  employmentId: string,
): Promise<EmploymentRow> {
  return requireFound(
    await db
      .selectFrom('employments')
      .selectAll()
      .where('id', '=', employmentId)
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
}

/** Takes the employment's lock, then reads the advance again, since it may have changed meanwhile. */
export async function lockAdvance(
  context: TransactionContext,
  advanceId: string,
): Promise<LockedAdvance> {
  const query = context.db.selectFrom('advances').selectAll().where('id', '=', advanceId);
  const { employmentId } = requireFound(await query.executeTakeFirst());
  const employment = await lockEmployment(context, employmentId);
  return { employment, advance: await query.executeTakeFirstOrThrow() };
}

/** Refuses with 404 unless `userId` is the employer. */
export function requireEmployer(employment: EmploymentRow, userId: string): EmploymentRow {
  return requireFound(employment.employerId === userId ? employment : null);
}

/** Refuses with 404 unless the invitation went to the confirmed email address of `user`. */
export function requireInvitee(employment: EmploymentRow, user: UserRow): EmploymentRow {
  return requireFound(employment.email === user.email ? employment : null);
}

/** Detects the owner's second account by its national ID number. */
export async function assertNotOwner(
  context: DatabaseContext,
  employment: EmploymentRow,
  employeeUserId: string,
): Promise<void> {
  if (await isSamePerson(context, employment.employerId, employeeUserId))
    throw new RefusalError('self_employment');
}
