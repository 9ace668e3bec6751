import { findNextStatus } from '@bekal/core/status/transitions';
import type { VerificationInput, VerificationSummary } from '@bekal/core/verification/routes';
import { VERIFY_TRANSITIONS } from '@bekal/core/verification/status';
import type { TransactionContext } from '../../platform/context';
import { encryptData } from '../../platform/crypto';
import { generateId } from '../../platform/ids';
import { RefusalError, requireFound } from '../../platform/refusal-error';
import { openAccount } from '../accounts/accounts';
import { recordAuditEvent } from '../audit/audit-trail';
import { notifyUser } from '../notifications/notify';
import { verificationNotifications } from './notifications';
import { getVerificationSummary } from './queries';
import { decryptSubmission } from './submission';

interface Decision {
  verificationId: string;
  reviewerId: string;
  action: 'approve' | 'reject';
  reason?: string;
}

async function activateCustomer(
  context: TransactionContext,
  userId: string,
  { name, business }: VerificationInput,
): Promise<void> {
  await openAccount(context, userId, business?.name ?? name);
  if (!business) return;
  await context.db
    .insertInto('businesses')
    .values({
      id: generateId(),
      ownerId: userId,
      name: business.name,
      type: business.type,
      encryptedTaxNo: encryptData(context.settings.encryptionKey, business.taxNo),
      taxNoLast4: business.taxNo.slice(-4),
    })
    .execute();
}

export async function decideVerification(
  context: TransactionContext,
  { verificationId, reviewerId, action, reason }: Decision,
): Promise<VerificationSummary> {
  const { db } = context;
  const verification = requireFound(
    await db
      .selectFrom('verifications')
      .selectAll()
      .where('id', '=', verificationId)
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
  const status = findNextStatus(VERIFY_TRANSITIONS, verification.status, action);
  if (!status) throw new RefusalError('verification_already_decided');

  const { userId } = verification;
  await db
    .updateTable('verifications')
    .set({ status, reason })
    .where('id', '=', verificationId)
    .execute();
  await db
    .updateTable('users')
    .set({ verifyStatus: status, verifyReason: reason })
    .where('id', '=', userId)
    .execute();
  if (action === 'approve')
    await activateCustomer(
      context,
      userId,
      decryptSubmission(context, verification.encryptedSubmission),
    );

  const figures = reason ? { reason } : undefined;
  await recordAuditEvent(context, {
    action: action === 'approve' ? 'verification_approved' : 'verification_rejected',
    actorId: reviewerId,
    subjectId: userId,
    subjectName: verification.name,
    details: figures,
  });
  await notifyUser(context, verificationNotifications[action], {
    userId,
    target: { type: 'verification', id: null },
    figures,
  });
  return getVerificationSummary(context, verificationId);
}
