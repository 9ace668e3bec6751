import type { CodeSent } from '@bekal/core/auth/routes';
import { addMilliseconds } from '@bekal/core/dates/calendar';
import { PIN_RESET_BLOCK_DURATION_MS } from '@bekal/core/pin/limits';
import type { ServerContext } from '../../feature';
import type { DataContext, TransactionContext } from '../../platform/context';
import { computeBlindIndex } from '../../platform/crypto';
import { runInTransaction } from '../../platform/database/transaction';
import type { SessionUser } from '../../platform/http/session-user';
import { RefusalError } from '../../platform/refusal-error';
import {
  consumeOneTimeCode,
  sendOneTimeCode,
  type CodeRequester,
  type CodeScope,
} from '../auth/one-time-codes';
import { revokeOtherSessions } from '../auth/sessions';
import { notifyUser } from '../notifications/notify';
import type { UserRow } from '../users/tables';
import { getUser, type Contact } from '../users/users';
import { pinNotifications } from './notifications';
import { computePinHmac } from './pin-check';

interface PinReset {
  code: string;
  idNumber: string;
  newPinHash: string;
}

const SECURITY_TARGET = { type: 'security', id: null } as const;

export async function createPin(
  context: DataContext,
  userId: string,
  pinHash: string,
): Promise<void> {
  const { numInsertedOrUpdatedRows } = await context.db
    .insertInto('pins')
    .values({ userId, pinHmac: computePinHmac(context, userId, pinHash) })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  if (numInsertedOrUpdatedRows === 0n) throw new RefusalError('pin_already_set');
}

async function replacePin(
  context: TransactionContext,
  userId: string,
  pinHash: string,
): Promise<void> {
  const { numUpdatedRows } = await context.db
    .updateTable('pins')
    .set({
      pinHmac: computePinHmac(context, userId, pinHash),
      failedAttemptCount: 0,
      lockedUntil: null,
    })
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) throw new RefusalError('pin_not_set');
}

export async function changePin(
  context: TransactionContext,
  userId: string,
  newPinHash: string,
): Promise<void> {
  await replacePin(context, userId, newPinHash);
  await notifyUser(context, pinNotifications.changed, { userId, target: SECURITY_TARGET });
}

/** The code goes to the sign-up contact: an email added later may have come from a stolen session. */
function createResetScope({ id, phone, email }: UserRow): CodeScope {
  const contact: Contact = phone
    ? { type: 'phone', address: phone }
    : { type: 'email', address: email ?? '' };
  return { purpose: 'reset_pin', userId: id, contact };
}

export async function sendPinResetCode(
  context: ServerContext,
  userId: string,
  requester: CodeRequester,
): Promise<CodeSent> {
  return sendOneTimeCode(context, createResetScope(await getUser(context, userId)), requester);
}

export async function resetPin(
  context: ServerContext,
  sessionUser: SessionUser,
  reset: PinReset,
): Promise<void> {
  const user = await getUser(context, sessionUser.id);
  const isIdNumberCorrect =
    user.idNumberIndex === computeBlindIndex(context.settings.encryptionKey, reset.idNumber);
  // A wrong ID number counts as a wrong code, which bounds guesses at either.
  if (
    !(await consumeOneTimeCode(
      context,
      createResetScope(user),
      isIdNumberCorrect ? reset.code : '',
    ))
  ) {
    throw new RefusalError('pin_reset_mismatch', {}, 'code');
  }

  const blockedUntil = addMilliseconds(context.clock.getNow(), PIN_RESET_BLOCK_DURATION_MS);
  await runInTransaction(context, async (transaction) => {
    await replacePin(transaction, user.id, reset.newPinHash);
    await transaction.db
      .updateTable('users')
      .set({ paymentsBlockedUntil: blockedUntil })
      .where('id', '=', user.id)
      .execute();
    await revokeOtherSessions(transaction, sessionUser);
    await notifyUser(transaction, pinNotifications.reset, {
      userId: user.id,
      target: SECURITY_TARGET,
      figures: { blockedUntil },
    });
  });
}
