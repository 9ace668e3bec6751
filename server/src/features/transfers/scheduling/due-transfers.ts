import type { ServerContext } from '../../../feature';
import type { TransactionContext } from '../../../platform/context';
import { runInTransaction } from '../../../platform/database/transaction';
import type { Sweep } from '../../../platform/jobs/sweep';
import { isRefusalError } from '../../../platform/refusal-error';
import { postDebit } from '../journals';
import { notifyFailure } from '../notifications';
import { transitionTransfer } from '../records';
import type { TransferRow } from '../tables';
import { continueSeries } from './series';

/** Bounds how long one transaction holds the account's balance. */
const TRANSFERS_PER_TRANSACTION = 50;

async function startTransfer(context: TransactionContext, transfer: TransferRow): Promise<void> {
  try {
    await transitionTransfer(context, transfer, 'start', await postDebit(context, transfer));
  } catch (error) {
    if (!isRefusalError(error, 'insufficient_balance')) throw error;
    const failureReason = 'insufficient_balance';
    await transitionTransfer(context, transfer, 'decline', {
      failureReason,
      effectiveAt: context.clock.getNow(),
    });
    await notifyFailure(context, transfer, failureReason);
  }
}

/** Returns true if more transfers may be due. */
async function startDueBatch(context: TransactionContext, accountId: string): Promise<boolean> {
  const { db, clock } = context;
  // This lock keeps one account's transfers in order when two workers sweep at once.
  await db
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', accountId)
    .forNoKeyUpdate()
    .execute();

  for (let index = 0; index < TRANSFERS_PER_TRANSACTION; index += 1) {
    // Rows are read one at a time: after downtime, a repeat can be due before the next listed row.
    const transfer = await db
      .selectFrom('transfers')
      .selectAll()
      .where('accountId', '=', accountId)
      .where('status', '=', 'scheduled')
      .where('effectiveAt', '<=', clock.getNow())
      .orderBy('effectiveAt')
      .orderBy('id')
      .limit(1)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!transfer) return false;
    await startTransfer(context, transfer);
    await continueSeries(context, transfer);
  }
  return true;
}

/** Takes the money of due transfers. Its items are accounts; the payout sweep then calls the bank. */
export const dueTransferSweep: Sweep<ServerContext> = {
  name: 'start_due_transfers',
  concurrency: 6,
  async findDueItems({ db, clock, gateways }, limit) {
    if (!gateways.bank) return [];
    return db
      .selectFrom('transfers')
      .select('accountId as id')
      .distinct()
      .where('status', '=', 'scheduled')
      .where('effectiveAt', '<=', clock.getNow())
      .limit(limit)
      .execute();
  },
  async processItem(context, accountId) {
    let hasMore = true;
    while (hasMore) {
      hasMore = await runInTransaction(context, (transaction) =>
        startDueBatch(transaction, accountId),
      );
    }
  },
};
