import type { DatabaseContext, DataContext, TransactionContext } from '../../platform/context';
import { runInTransaction } from '../../platform/database/transaction';
import type { SessionUser } from '../../platform/http/session-user';
import { RefusalError } from '../../platform/refusal-error';
import { lockPin, PinRefusalError, runWithPin } from './pin-check';
import type { RequestOutcome } from './tables';

interface RequestIdentity {
  userId: string;
  idempotencyKey: string;
  fingerprint: string | null;
}

interface MoneyRequest {
  user: SessionUser;
  pinHash: string;
  idempotencyKey: string;
  fingerprint: string;
  isAllowedAfterPinReset: boolean;
  execute(context: TransactionContext): Promise<unknown>;
}

export function assertOutgoingPaymentsAllowed({ clock }: DatabaseContext, user: SessionUser): void {
  if (user.paymentsBlockedUntil && user.paymentsBlockedUntil > clock.getNow()) {
    throw new RefusalError('payments_blocked', { blockedUntil: user.paymentsBlockedUntil });
  }
}

/** Returns the stored outcome of the key, or stores the result of `createOutcome`. Needs `lockPin`. */
async function findOrStoreOutcome(
  { db, clock }: TransactionContext,
  identity: RequestIdentity,
  createOutcome: () => Promise<RequestOutcome> | RequestOutcome,
): Promise<RequestOutcome> {
  const stored = await db
    .selectFrom('moneyRequests')
    .select(['fingerprint', 'outcome'])
    .where('userId', '=', identity.userId)
    .where('idempotencyKey', '=', identity.idempotencyKey)
    .executeTakeFirst();
  if (stored) {
    const isOtherRequest =
      stored.fingerprint && identity.fingerprint && stored.fingerprint !== identity.fingerprint;
    return isOtherRequest ? { refusal: { code: 'idempotency_key_reused' } } : stored.outcome;
  }
  const outcome = await createOutcome();
  await db
    .insertInto('moneyRequests')
    .values({ ...identity, outcome: JSON.stringify(outcome), createdAt: clock.getNow() })
    .execute();
  return outcome;
}

/** Checks the PIN, then runs `request.execute` at most once per idempotency key. */
export async function runMoneyRequest(
  context: DataContext,
  request: MoneyRequest,
): Promise<unknown> {
  const { user, pinHash, idempotencyKey, fingerprint } = request;
  const identity = { userId: user.id, idempotencyKey, fingerprint };

  const outcome = await runWithPin(context, user.id, pinHash, (transaction) =>
    findOrStoreOutcome(transaction, identity, async () => {
      if (!request.isAllowedAfterPinReset) assertOutgoingPaymentsAllowed(transaction, user);
      return { response: await request.execute(transaction) };
    }),
  ).catch((error: unknown) => {
    if (!(error instanceof RefusalError) || error instanceof PinRefusalError) throw error;
    // The refusal rolled the first transaction back, so a second one stores it for replay.
    return runWithPin(context, user.id, pinHash, (transaction) =>
      findOrStoreOutcome(transaction, identity, () => ({ refusal: error.refusal })),
    );
  });

  if ('response' in outcome) return outcome.response;
  throw new RefusalError(outcome.refusal.code, outcome.refusal.figures, outcome.refusal.field);
}

/**
 * Tells a client what became of a request whose response it never received. An unused key is
 * retired, so the result is final even if the original request is still in transit.
 */
export function resolveMoneyRequest(
  context: DataContext,
  userId: string,
  idempotencyKey: string,
): Promise<RequestOutcome> {
  return runInTransaction(context, async (transaction) => {
    if (!(await lockPin(transaction, userId))) return { refusal: { code: 'pin_not_set' } };
    return findOrStoreOutcome(transaction, { userId, idempotencyKey, fingerprint: null }, () => ({
      refusal: { code: 'request_abandoned' },
    }));
  });
}
