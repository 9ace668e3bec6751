import { addMilliseconds } from '@bekal/core/dates/calendar';
import { MAX_PIN_ATTEMPTS, PIN_LOCK_DURATION_MS } from '@bekal/core/pin/limits';
import type { Refusal } from '@bekal/core/refusals/refusal';
import type { DataContext, TransactionContext } from '../../platform/context';
import { areSecretsEqual, computeHmac } from '../../platform/crypto';
import { prepareBatchedQuery, type BatchInput } from '../../platform/database/batched-query';
import { runInSharedTransaction } from '../../platform/database/shared-transaction';
import { runInTransaction } from '../../platform/database/transaction';
import { RefusalError } from '../../platform/refusal-error';
import { notifyUser } from '../notifications/notify';
import { pinNotifications } from './notifications';
import type { PinRow } from './tables';

/** A missing, wrong or locked PIN. It is thrown after the attempt has been committed. */
export class PinRefusalError extends RefusalError {}

export function computePinHmac({ settings }: DataContext, userId: string, pinHash: string): string {
  return computeHmac(settings.pinKey, `${userId}:${pinHash}`);
}

const selectPinForUpdate = prepareBatchedQuery(
  (db, input: BatchInput<{ userId: string }>) =>
    db
      .selectFrom(input)
      .innerJoin('pins', 'pins.userId', 'input.userId')
      .selectAll('pins')
      .forNoKeyUpdate('pins'),
  { columnTypes: { userId: 'uuid' }, keyColumns: ['userId'] },
);

/** This row lock serializes one user's PIN attempts and money requests across all processes. */
export function lockPin({ db }: TransactionContext, userId: string): Promise<PinRow | undefined> {
  return selectPinForUpdate(db, { userId });
}

async function updatePin(
  { db }: TransactionContext,
  userId: string,
  changes: Partial<PinRow>,
): Promise<void> {
  await db.updateTable('pins').set(changes).where('userId', '=', userId).execute();
}

async function recordFailedAttempt(
  context: TransactionContext,
  { userId, ...pin }: PinRow,
): Promise<Refusal> {
  const failedAttemptCount = pin.failedAttemptCount + 1;
  if (failedAttemptCount < MAX_PIN_ATTEMPTS) {
    await updatePin(context, userId, { failedAttemptCount });
    return {
      code: 'pin_incorrect',
      figures: { remainingAttempts: MAX_PIN_ATTEMPTS - failedAttemptCount },
    };
  }
  const lockedUntil = addMilliseconds(context.clock.getNow(), PIN_LOCK_DURATION_MS);
  await updatePin(context, userId, { failedAttemptCount: 0, lockedUntil });
  await notifyUser(context, pinNotifications.locked, {
    userId,
    target: { type: 'security', id: null },
    figures: { lockedUntil },
  });
  return { code: 'pin_locked', figures: { lockedUntil } };
}

async function checkPin(
  context: TransactionContext,
  userId: string,
  pinHash: string,
): Promise<Refusal | null> {
  const pin = await lockPin(context, userId);
  if (!pin) return { code: 'pin_not_set' };
  if (pin.lockedUntil && pin.lockedUntil > context.clock.getNow()) {
    return { code: 'pin_locked', figures: { lockedUntil: pin.lockedUntil } };
  }
  if (!areSecretsEqual(computePinHmac(context, userId, pinHash), pin.pinHmac)) {
    return recordFailedAttempt(context, pin);
  }
  if (pin.failedAttemptCount > 0) await updatePin(context, userId, { failedAttemptCount: 0 });
  return null;
}

interface PinAttempt {
  userId: string;
  pinHash: string;
  /** See `runInSharedTransaction` for what this asks of the work. */
  sharesTransaction?: boolean;
}

/** Checks the PIN and runs `work` in the same transaction. A wrong PIN commits its count. */
export async function runWithPin<Result>(
  context: DataContext,
  { userId, pinHash, sharesTransaction }: PinAttempt,
  work: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  const checkAndRun = async (
    transaction: TransactionContext,
  ): Promise<Result | PinRefusalError> => {
    const refusal = await checkPin(transaction, userId, pinHash);
    return refusal ? new PinRefusalError(refusal.code, refusal.figures) : work(transaction);
  };
  const result = sharesTransaction
    ? await runInSharedTransaction(context, userId, checkAndRun)
    : await runInTransaction(context, checkAndRun);
  if (result instanceof PinRefusalError) throw result;
  return result;
}
