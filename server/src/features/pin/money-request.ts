import type { Instant } from '@bekal/core/dates/calendar';
import type { DatabaseContext, DataContext, TransactionContext } from '../../platform/context';
import { prepareBatchedQuery, type BatchInput } from '../../platform/database/batched-query';
import { prepareQuery, type Bind } from '../../platform/database/prepared-query';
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
  sharesTransaction: boolean;
  execute(context: TransactionContext): Promise<unknown>;
}

export function assertOutgoingPaymentsAllowed({ clock }: DatabaseContext, user: SessionUser): void {
  if (user.paymentsBlockedUntil && user.paymentsBlockedUntil > clock.getNow()) {
    throw new RefusalError('payments_blocked', { blockedUntil: user.paymentsBlockedUntil });
  }
}

const selectRequest = prepareQuery((db, bind: Bind<RequestIdentity>) =>
  db
    .selectFrom('moneyRequests')
    .select(['fingerprint', 'outcome'])
    .where('userId', '=', bind('userId'))
    .where('idempotencyKey', '=', bind('idempotencyKey')),
);

const insertRequest = prepareBatchedQuery(
  (db, input: BatchInput<RequestIdentity & { outcome: string; createdAt: Instant }>, columns) =>
    db.insertInto('moneyRequests').columns(columns).expression(db.selectFrom(input).selectAll()),
  {
    columnTypes: {
      userId: 'uuid',
      idempotencyKey: 'uuid',
      fingerprint: 'text',
      outcome: 'json',
      createdAt: 'timestamptz',
    },
    isDeferred: true,
  },
);

async function storeOutcome(
  { db, clock }: TransactionContext,
  identity: RequestIdentity,
  outcome: RequestOutcome,
): Promise<RequestOutcome> {
  await insertRequest(db, {
    outcome: JSON.stringify(outcome),
    createdAt: clock.getNow(),
    ...identity,
  });
  return outcome;
}

/** Needs `lockPin`, which waits for any request that is using the key. */
async function findOutcome(
  { db }: TransactionContext,
  identity: RequestIdentity,
): Promise<RequestOutcome | null> {
  const [stored] = await selectRequest(db, identity);
  if (!stored) return null;
  const isOtherRequest =
    stored.fingerprint && identity.fingerprint && stored.fingerprint !== identity.fingerprint;
  return isOtherRequest ? { refusal: { code: 'idempotency_key_reused' } } : stored.outcome;
}

/**
 * Checks the PIN, then commits `request.execute` at most once per idempotency key: the outcome is
 * stored in the same transaction, under a primary key that rolls a repeat back.
 */
export async function runMoneyRequest(
  context: DataContext,
  request: MoneyRequest,
): Promise<unknown> {
  const { user, pinHash, idempotencyKey, fingerprint, sharesTransaction } = request;
  const attempt = { userId: user.id, pinHash };
  const identity = { userId: user.id, idempotencyKey, fingerprint };

  const outcome = await runWithPin(
    context,
    { sharesTransaction, ...attempt },
    async (transaction) => {
      if (!request.isAllowedAfterPinReset) assertOutgoingPaymentsAllowed(transaction, user);
      return storeOutcome(transaction, identity, { response: await request.execute(transaction) });
    },
  ).catch((error: unknown) => {
    if (error instanceof PinRefusalError) throw error;
    // A second transaction finds the first answer to a repeat, or stores a refusal for replay.
    return runWithPin(context, attempt, async (transaction) => {
      const storedOutcome = await findOutcome(transaction, identity);
      if (storedOutcome) return storedOutcome;
      if (!(error instanceof RefusalError)) throw error;
      return storeOutcome(transaction, identity, { refusal: error.refusal });
    });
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
    const identity = { userId, idempotencyKey, fingerprint: null };
    return (
      (await findOutcome(transaction, identity)) ??
      storeOutcome(transaction, identity, { refusal: { code: 'request_abandoned' } })
    );
  });
}
