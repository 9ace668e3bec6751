import { addMilliseconds, MINUTE_MS, type Instant } from '@bekal/core/dates/calendar';
import type { ServerContext } from '../../../feature';
import { requireBank } from '../../../gateways/gateways';
import type { DatabaseContext } from '../../../platform/context';
import { prepareQuery, type Bind } from '../../../platform/database/prepared-query';
import { runInTransaction } from '../../../platform/database/transaction';
import type { Sweep } from '../../../platform/jobs/sweep';
import type { TransferRow } from '../tables';
import { recordAttemptResult, type AttemptResult } from './outcome';

/** Exceeds the longest bank call: two token requests and two service requests of 30 seconds each. */
const LEASE_MS = 3 * MINUTE_MS;
const MAX_SEND_COUNT = 3;

interface Lease {
  id: string;
  leasedUntil: Instant;
}

/** A first attempt is due whatever the time, since the API's clock may be ahead of the worker's. */
const leaseDueTransfer = prepareQuery((db, bind: Bind<Lease & { now: Instant }>) =>
  db
    .updateTable('transfers')
    .set({ leasedUntil: bind('leasedUntil'), nextAttemptAt: bind('leasedUntil') })
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('id', '=', bind('id'))
    .where('status', '=', 'processing')
    .where((builder) => builder('attemptCount', '=', 0).or('nextAttemptAt', '<=', bind('now')))
    .returningAll(),
);

const incrementSendCount = prepareQuery((db, bind: Bind<Lease & { attemptCount: number }>) =>
  db
    .updateTable('transfers')
    .set({ leasedUntil: bind('leasedUntil'), nextAttemptAt: bind('leasedUntil') })
    .set((builder) => ({ sendCount: builder('sendCount', '+', 1) }))
    .where('id', '=', bind('id'))
    .where('status', '=', 'processing')
    .where('attemptCount', '=', bind('attemptCount'))
    .returning('id'),
);

async function claimTransfer(
  { db, clock }: DatabaseContext,
  id: string,
): Promise<TransferRow | undefined> {
  const now = clock.getNow();
  const [claim] = await leaseDueTransfer(db, {
    id,
    now,
    leasedUntil: addMilliseconds(now, LEASE_MS),
  });
  return claim;
}

/**
 * Commits the send before it is made, so that after a crash the next attempt asks for the status
 * first. Returns false if the transfer was resolved or claimed again since `claim`.
 */
async function recordSend({ db, clock }: DatabaseContext, claim: TransferRow): Promise<boolean> {
  const leasedUntil = addMilliseconds(clock.getNow(), LEASE_MS);
  const updatedRows = await incrementSendCount(db, { ...claim, leasedUntil });
  return updatedRows.length > 0;
}

/** Sends only if the bank cannot have the payment: it was never sent, or the bank does not know it. */
async function callBank(context: ServerContext, claim: TransferRow): Promise<AttemptResult | null> {
  const bank = requireBank(context.gateways);
  if (claim.sendCount > 0) {
    const outcome = await bank.getPayoutStatus(claim);
    const canResend = outcome.type === 'not_found' && claim.sendCount < MAX_SEND_COUNT;
    if (!canResend) return { call: 'status', outcome };
  }
  if (!(await recordSend(context, claim))) return null;
  return { call: 'send', outcome: await bank.sendPayout(claim) };
}

async function attemptPayout(context: ServerContext, id: string): Promise<void> {
  const claim = await claimTransfer(context, id);
  if (!claim) return;
  const result = await callBank(context, claim);
  if (!result) return;
  await runInTransaction(context, (transaction) => recordAttemptResult(transaction, claim, result));
}

/** Skips the back-off, but not another worker's lease. */
export async function attemptPayoutNow(context: ServerContext, id: string): Promise<void> {
  await context.db
    .updateTable('transfers')
    .set({ nextAttemptAt: context.clock.getNow() })
    .where('id', '=', id)
    .where('status', '=', 'processing')
    .where('leasedUntil', 'is', null)
    .execute();
  await attemptPayout(context, id);
}

export const payoutSweep: Sweep<ServerContext> = {
  name: 'attempt_payout',
  gateway: 'bank',
  concurrency: 12,
  findDueItems: ({ db, clock }, limit) =>
    db
      .selectFrom('transfers')
      .select('id')
      .where('status', '=', 'processing')
      .where('nextAttemptAt', '<=', clock.getNow())
      .orderBy('nextAttemptAt')
      .limit(limit)
      .execute(),
  processItem: attemptPayout,
};
