import { listUnpaidCoupons, type ScheduledCoupon } from '@bekal/core/bonds/coupons';
import { OPERATOR_ACCOUNTS } from '../../ledger/accounts';
import { postJournal } from '../../ledger/post-journal';
import { getToday } from '../../platform/clock';
import type { DataContext, TransactionContext } from '../../platform/context';
import { runInTransaction } from '../../platform/database/transaction';
import type { Sweep } from '../../platform/jobs/sweep';
import { notifyHolder } from './notifications';
import { getOffering } from './offering-queries';
import { lockOrder } from './order-queries';
import type { BondOrderRow } from './tables';

async function payCoupon(
  context: TransactionContext,
  order: BondOrderRow,
  series: string,
  coupon: ScheduledCoupon,
): Promise<void> {
  await postJournal(context, {
    category: 'bond_coupon',
    referenceId: order.id,
    counterparty: series,
    entries: [
      { accountId: order.userId, amount: coupon.net },
      { accountId: OPERATOR_ACCOUNTS.tax, amount: coupon.tax },
      { accountId: OPERATOR_ACCOUNTS.bonds, amount: -coupon.gross },
    ],
  });
  await context.db
    .insertInto('bondCoupons')
    .values({ ...coupon, orderId: order.id, userId: order.userId, paidAt: context.clock.getNow() })
    .execute();
  await notifyHolder(context, order, 'couponPaid', { ...coupon, series });
}

async function repayPrincipal(
  context: TransactionContext,
  order: BondOrderRow,
  series: string,
): Promise<void> {
  await postJournal(context, {
    category: 'bond_maturity',
    referenceId: order.id,
    counterparty: series,
    entries: [
      { accountId: order.userId, amount: order.amount },
      { accountId: OPERATOR_ACCOUNTS.bonds, amount: -order.amount },
    ],
  });
  await notifyHolder(context, order, 'matured', { series });
}

/** Pays every coupon that is due, and the principal with the last one. */
async function payDueCoupons(context: TransactionContext, orderId: string): Promise<void> {
  const { db, clock, settings } = context;
  const order = await lockOrder(context, orderId);
  const today = getToday(clock);
  if (!order.nextCouponDate || order.nextCouponDate > today) return;

  const offering = await getOffering(context, order.offeringId);
  const unpaidCoupons = listUnpaidCoupons({ ...offering, ...order }, settings.couponTaxRate);
  const dueCoupons = unpaidCoupons.filter((coupon) => coupon.dueDate <= today);
  const nextCoupon = unpaidCoupons[dueCoupons.length];
  for (const coupon of dueCoupons) await payCoupon(context, order, offering.series, coupon);
  if (!nextCoupon) await repayPrincipal(context, order, offering.series);
  await db
    .updateTable('bondOrders')
    .set({
      paidCouponCount: order.paidCouponCount + dueCoupons.length,
      nextCouponDate: nextCoupon?.dueDate ?? null,
      endedAt: nextCoupon ? null : clock.getNow(),
    })
    .where('id', '=', orderId)
    .execute();
}

export const couponPaymentSweep: Sweep<DataContext> = {
  name: 'pay_bond_coupons',
  concurrency: 4,
  findDueItems: ({ db, clock }, limit) =>
    db
      .selectFrom('bondOrders')
      .select('id')
      .where('nextCouponDate', '<=', getToday(clock))
      .orderBy('nextCouponDate')
      .limit(limit)
      .execute(),
  processItem: (context, id) =>
    runInTransaction(context, (transaction) => payDueCoupons(transaction, id)),
};
