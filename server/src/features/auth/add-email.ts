import type { ServerContext } from '../../feature';
import { isUniqueViolation } from '../../platform/database/errors';
import { RefusalError } from '../../platform/refusal-error';
import { consumeOneTimeCode, type CodeScope } from './one-time-codes';

export function createAddEmailScope(userId: string, email: string): CodeScope {
  return { purpose: 'add_email', userId, contact: { type: 'email', address: email } };
}

/** That `email` is in use is revealed only after the code has proved that the caller controls it. */
export async function addEmail(
  context: ServerContext,
  userId: string,
  email: string,
  code: string,
): Promise<void> {
  if (!(await consumeOneTimeCode(context, createAddEmailScope(userId, email), code))) {
    throw new RefusalError('code_invalid', {}, 'code');
  }
  const { numUpdatedRows } = await context.db
    .updateTable('users')
    .set({ email })
    .where('id', '=', userId)
    .where('email', 'is', null)
    .executeTakeFirst()
    .catch((error: unknown) => {
      throw isUniqueViolation(error, 'users_email_key') ? new RefusalError('email_in_use') : error;
    });
  if (numUpdatedRows === 0n) throw new RefusalError('email_already_set');
}
