import type { EmploymentOverview } from '@bekal/core/employment/schemas';
import type { DatabaseContext } from '../../platform/context';
import { getAdvanceDetail } from './advance-queries';
import { getAllowance, listPendingAdvanceIds } from './allowance';

const MAX_LISTED_INVITATIONS = 10;

/** The open invitations, the active employment and the newest pending advance of any user. */
export async function getEmploymentOverview(
  context: DatabaseContext,
  userId: string,
): Promise<EmploymentOverview> {
  const employments = context.db
    .selectFrom('employments')
    .innerJoin('businesses', 'businesses.ownerId', 'employments.employerId')
    .selectAll('employments')
    .select('businesses.name as businessName');
  const invitations = await employments
    .innerJoin('users', 'users.email', 'employments.email')
    .where('users.id', '=', userId)
    .where('employments.status', '=', 'invited')
    .orderBy('employments.id', 'desc')
    .limit(MAX_LISTED_INVITATIONS)
    .execute();
  const employment = await employments
    .where('employments.employeeUserId', '=', userId)
    .where('employments.status', '=', 'active')
    .executeTakeFirst();
  if (!employment) return { invitations, employment: null, pendingAdvance: null };

  const [advanceId] = await listPendingAdvanceIds(context, employment);
  return {
    invitations,
    employment: { ...employment, ...(await getAllowance(context, employment)) },
    pendingAdvance: advanceId ? await getAdvanceDetail(context, userId, advanceId) : null,
  };
}
