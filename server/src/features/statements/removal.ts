import type { TransactionContext } from '../../platform/context';
import { RefusalError } from '../../platform/refusal-error';
import { getBusinessByOwner, lockBusiness } from '../users/users';
import { rebuildCashFlow } from './cash-flow';
import { getOwnedStatement } from './queries';

/** Deletes the file and its rows, so that a wrong upload stops counting. */
export async function removeStatement(
  context: TransactionContext,
  ownerId: string,
  documentId: string,
): Promise<void> {
  await lockBusiness(context, ownerId);
  const statement = await getOwnedStatement(context, ownerId, documentId);
  if (statement.isAttached) throw new RefusalError('statement_attached');
  await context.db.deleteFrom('documents').where('id', '=', documentId).execute();
  if (statement.summary) await rebuildCashFlow(context, await getBusinessByOwner(context, ownerId));
}
