import { addMilliseconds } from '@bekal/core/dates/calendar';
import { MAX_PIN_ATTEMPTS, PIN_LOCK_DURATION_MS } from '@bekal/core/pin/limits';
import type { Refusal } from '@bekal/core/refusals/refusal';
import type { DataContext, TransactionContext } from '../../platform/context';
import { areSecretsEqual, computeHmac } from '../../platform/crypto';
import { prepareQuery, type Bind } from '../../platform/database/prepared-query';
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

const selectPinForUpdate = prepareQuery((db, bind: Bind<{ userId: string }>) =>
  db.selectFrom('pins').selectAll().where('userId', '=', bind('userId')).forNoKeyUpdate(),
);

/** This row lock serializes one user's PIN attempts and money requests across all processes. */
export async function lockPin(
  { db }: TransactionContext,
  userId: string,
): Promise<PinRow | undefined> {
  const [pin] = await selectPinForUpdate(db, { userId });
  return pin;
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

/** Checks the PIN and runs `work` in the same transaction. A wrong PIN commits its count. */
export async function runWithPin<Result>(
  context: DataContext,
  userId: string,
  pinHash: string,
  work: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  const result = await runInTransaction(context, async (transaction) => {
    const refusal = await checkPin(transaction, userId, pinHash);
    return refusal ? new PinRefusalError(refusal.code, refusal.figures) : work(transaction);
  });
  if (result instanceof PinRefusalError) throw result;
  return result;
}
