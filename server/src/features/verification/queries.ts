import type { Page, SearchQuery } from '@bekal/core/api/schemas';
import type { VerificationDetail, VerificationSummary } from '@bekal/core/verification/routes';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import type { DatabaseContext, DataContext } from '../../platform/context';
import { matchSearch } from '../../platform/database/expressions';
import { fetchPage } from '../../platform/database/pagination';
import type { Tables } from '../../platform/database/tables';
import { requireFound } from '../../platform/refusal-error';
import { recordAuditEvent } from '../audit/audit-trail';
import { decryptSubmission } from './submission';

const OTHER_USERS_WITH_ID_NUMBER = sql`
  users other WHERE other.id_number_index = verifications.id_number_index
    AND other.id <> verifications.user_id AND other.verify_status IN ('pending', 'verified')`;

function selectSummaries({
  db,
}: DatabaseContext): SelectQueryBuilder<Tables, 'verifications' | 'users', VerificationSummary> {
  return db
    .selectFrom('verifications')
    .innerJoin('users', 'users.id', 'verifications.userId')
    .select([
      'verifications.id',
      'userId',
      'status',
      'role',
      'verifications.name',
      'businessName',
      'submittedAt',
    ])
    .select(sql<boolean>`EXISTS (SELECT FROM ${OTHER_USERS_WITH_ID_NUMBER})`.as('isIdNumberInUse'))
    .$narrowType<{ role: NotNull }>();
}

export function listPendingVerifications(
  context: DatabaseContext,
  query: SearchQuery,
): Promise<Page<VerificationSummary>> {
  const pendingQuery = selectSummaries(context)
    .where('status', '=', 'pending')
    .where(matchSearch(['verifications.name', 'businessName', 'email', 'phone'], query.search));
  return fetchPage(pendingQuery, query, { columns: ['verifications.id'], direction: 'asc' });
}

export function getVerificationSummary(
  context: DatabaseContext,
  id: string,
): Promise<VerificationSummary> {
  return selectSummaries(context).where('verifications.id', '=', id).executeTakeFirstOrThrow();
}

/** The result holds the ID number, so the view is recorded in the audit trail. */
export async function viewVerification(
  context: DataContext,
  reviewerId: string,
  id: string,
): Promise<VerificationDetail> {
  const idNumberUsers = sql<VerificationDetail['idNumberUsers']>`(
    SELECT coalesce(json_agg(json_build_object('name', other.name, 'role', other.role, 'status', other.verify_status)), '[]')
    FROM ${OTHER_USERS_WITH_ID_NUMBER})`;
  const row = requireFound(
    await selectSummaries(context)
      .select([
        'email',
        'phone',
        'reason',
        'encryptedSubmission',
        idNumberUsers.as('idNumberUsers'),
      ])
      .where('verifications.id', '=', id)
      .executeTakeFirst(),
  );
  await recordAuditEvent(context, {
    action: 'verification_viewed',
    actorId: reviewerId,
    subjectId: row.userId,
    subjectName: row.name,
  });
  const submission = decryptSubmission(context, row.encryptedSubmission);
  return { ...row, ...submission, business: submission.business ?? null };
}
