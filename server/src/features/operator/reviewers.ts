import type { DatabaseContext } from '../../platform/context';
import { runInTransaction } from '../../platform/database/transaction';
import { UsageError } from '../../platform/program';
import { recordAuditEvent } from '../audit/audit-trail';
import { upsertUser } from '../users/users';

/** Returns the reviewer's user id. */
export function addReviewer(context: DatabaseContext, email: string): Promise<string> {
  return runInTransaction(context, async (transaction) => {
    const user = await upsertUser(transaction, { type: 'email', address: email }, 'id');
    if (user.role) throw new UsageError(`${email} already has the role ${user.role}.`);
    await transaction.db
      .updateTable('users')
      .set({ role: 'reviewer', verifyStatus: 'verified' })
      .where('id', '=', user.id)
      .execute();
    await recordAuditEvent(transaction, {
      action: 'reviewer_added',
      actorId: null,
      subjectId: user.id,
      subjectName: email,
    });
    return user.id;
  });
}

/** Revokes the role, the sessions and the PIN. The user row stays, since the audit trail refers to it. */
export function removeReviewer(context: DatabaseContext, email: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    const user = await db
      .updateTable('users')
      .set({ role: null, verifyStatus: 'none' })
      .where('email', '=', email)
      .where('role', '=', 'reviewer')
      .returning('id')
      .executeTakeFirst();
    if (!user) throw new UsageError(`${email} is not a reviewer.`);
    await db.deleteFrom('sessions').where('userId', '=', user.id).execute();
    await db.deleteFrom('pins').where('userId', '=', user.id).execute();
    await recordAuditEvent(transaction, {
      action: 'reviewer_removed',
      actorId: null,
      subjectId: user.id,
      subjectName: email,
    });
  });
}
