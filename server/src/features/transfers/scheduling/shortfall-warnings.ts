import { addMilliseconds, DAY_MS } from '@bekal/core/dates/calendar';
import { sumRupiah } from '@bekal/core/money/rupiah';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { getBalance } from '../../../ledger/accounts';
import type { Clock } from '../../../platform/clock';
import type { DataContext, TransactionContext } from '../../../platform/context';
import { runInTransaction } from '../../../platform/database/transaction';
import type { Sweep } from '../../../platform/jobs/sweep';
import { notifyUser } from '../../notifications/notify';
import { transferNotifications } from '../notifications';

function matchDueWithinDay(clock: Clock): RawBuilder<SqlBool> {
  return sql<SqlBool>`status = 'scheduled' AND effective_at <= ${addMilliseconds(clock.getNow(), DAY_MS)}`;
}

async function warnOfShortfall(context: TransactionContext, accountId: string): Promise<void> {
  const { db, clock } = context;
  const transfers = await db
    .selectFrom('transfers')
    .select(['id', 'amount', 'isShortfallNotified'])
    .where('accountId', '=', accountId)
    .where(matchDueWithinDay(clock))
    .orderBy('effectiveAt')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const total = sumRupiah(transfers.map((transfer) => transfer.amount));
  const missingAmount = total - (await getBalance(context, accountId));
  if (missingAmount <= 0 || transfers.every((transfer) => transfer.isShortfallNotified)) return;

  await db
    .updateTable('transfers')
    .set({ isShortfallNotified: true })
    .where(sql<SqlBool>`id = ANY(${transfers.map((transfer) => transfer.id)})`)
    .execute();
  await notifyUser(context, transferNotifications.shortfall, {
    userId: accountId,
    target: { type: 'transfer', id: null },
    figures: { total, missingAmount },
  });
}

/** Warns an account once when its balance does not cover the transfers of the next 24 hours. */
export const shortfallWarningSweep: Sweep<DataContext> = {
  name: 'warn_of_transfer_shortfalls',
  findDueItems: ({ db, clock }, limit) =>
    db
      .selectFrom('transfers')
      .innerJoin('ledgerAccounts', 'ledgerAccounts.id', 'transfers.accountId')
      .select('ledgerAccounts.id')
      .where(matchDueWithinDay(clock))
      .groupBy('ledgerAccounts.id')
      .having(sql<SqlBool>`sum(amount) > balance AND NOT bool_and(is_shortfall_notified)`)
      .limit(limit)
      .execute(),
  processItem: (context, accountId) =>
    runInTransaction(context, (transaction) => warnOfShortfall(transaction, accountId)),
};
