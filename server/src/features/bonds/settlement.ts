import { getCouponDate } from '@bekal/core/bonds/coupons';
import { BOND_ORDER_TRANSITIONS, type BondAction } from '@bekal/core/bonds/status';
import { findNextStatus } from '@bekal/core/status/transitions';
import { OPERATOR_ACCOUNTS } from '../../ledger/accounts';
import { postJournal } from '../../ledger/post-journal';
import type { DataContext, TransactionContext } from '../../platform/context';
import { runInTransaction } from '../../platform/database/transaction';
import type { Sweep } from '../../platform/jobs/sweep';
import { RefusalError } from '../../platform/refusal-error';
import { notifyHolder } from './notifications';
import { getOffering } from './offering-queries';
import { lockOrder } from './order-queries';
import type { BondOrderRow } from './tables';

interface Settlement extends Partial<Pick<BondOrderRow, 'cancelCause' | 'nextCouponDate'>> {
  action: BondAction;
  series: string;
}

/** Empties a locked order's reserve: to the operator on allotment, to the user on cancellation. */
export async function settleOrder(
  context: TransactionContext,
  order: BondOrderRow,
  { action, series, ...changes }: Settlement,
): Promise<BondOrderRow> {
  const status = findNextStatus(BOND_ORDER_TRANSITIONS, order.status, action);
  if (!status) throw new RefusalError('bond_order_settled');
  const isRefund = action === 'cancel';
  await postJournal(context, {
    category: isRefund ? 'bond_release' : 'bond_purchase',
    referenceId: order.id,
    counterparty: series,
    entries: [
      { accountId: order.id, amount: -order.amount },
      { accountId: isRefund ? order.userId : OPERATOR_ACCOUNTS.bonds, amount: order.amount },
    ],
  });
  return context.db
    .updateTable('bondOrders')
    .set({ ...changes, status, endedAt: isRefund ? context.clock.getNow() : null })
    .where('id', '=', order.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function applyOfferingOutcome(context: TransactionContext, orderId: string): Promise<void> {
  const order = await lockOrder(context, orderId);
  if (order.status !== 'placed') return;
  const { series, allotmentDate, cancelCause, reason } = await getOffering(
    context,
    order.offeringId,
  );
  if (allotmentDate) {
    const nextCouponDate = getCouponDate(allotmentDate, 1);
    await settleOrder(context, order, { action: 'allot', series, nextCouponDate });
    await notifyHolder(context, order, 'allotted', { series, nextCouponDate });
  } else if (cancelCause) {
    await settleOrder(context, order, { action: 'cancel', series, cancelCause });
    if (reason) await notifyHolder(context, order, 'offeringCancelled', { series, reason });
    else await notifyHolder(context, order, 'allotmentExpired', { series });
  }
}

/** An offering can have thousands of orders, so each follows its outcome in its own transaction. */
export const orderSettlementSweep: Sweep<DataContext> = {
  name: 'settle_bond_order',
  findDueItems: ({ db }, limit) =>
    db
      .selectFrom('bondOrders')
      .innerJoin('bondOfferings', 'bondOfferings.id', 'bondOrders.offeringId')
      .select('bondOrders.id')
      .where('bondOrders.status', '=', 'placed')
      .where('bondOfferings.status', '<>', 'published')
      .limit(limit)
      .execute(),
  processItem: (context, id) =>
    runInTransaction(context, (transaction) => applyOfferingOutcome(transaction, id)),
};
