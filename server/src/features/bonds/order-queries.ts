import type { Page } from '@bekal/core/api/schemas';
import { calculateMonthlyCoupon, listUnpaidCoupons } from '@bekal/core/bonds/coupons';
import type { BondOrder, BondOrderDetail, BondOrderQuery } from '@bekal/core/bonds/schemas';
import type { DatabaseContext, DataContext, TransactionContext } from '../../platform/context';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { requireFound } from '../../platform/refusal-error';
import { deriveOfferingFields, getOffering, getOfferingsById } from './offering-queries';
import type { BondOfferingRow, BondOrderRow } from './tables';

export function deriveOrderFields(
  context: DataContext,
  order: BondOrderRow,
  offering: BondOfferingRow,
): BondOrder {
  const { couponTaxRate } = context.settings;
  return {
    ...order,
    offering: deriveOfferingFields(context, offering),
    monthlyCoupon: calculateMonthlyCoupon(order.amount, offering.coupon, couponTaxRate),
  };
}

export async function getOwnOrder(
  { db }: DatabaseContext,
  userId: string,
  orderId: string,
): Promise<BondOrderRow> {
  return requireFound(
    await db
      .selectFrom('bondOrders')
      .selectAll()
      .where('id', '=', orderId)
      .where('userId', '=', userId)
      .executeTakeFirst(),
  );
}

export function lockOrder({ db }: TransactionContext, orderId: string): Promise<BondOrderRow> {
  return db
    .selectFrom('bondOrders')
    .selectAll()
    .where('id', '=', orderId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export async function listOrders(
  context: DataContext,
  userId: string,
  query: BondOrderQuery,
): Promise<Page<BondOrder>> {
  let orders = context.db.selectFrom('bondOrders').selectAll().where('userId', '=', userId);
  if (query.group)
    orders = orders.where('endedAt', query.group === 'active' ? 'is' : 'is not', null);
  const page = await fetchPage(orders, query, { columns: ['id'], direction: 'desc' });
  const offeringIds = page.items.map((order) => order.offeringId);
  const offeringsById = await getOfferingsById(context, offeringIds);
  return mapPage(page, (order) =>
    deriveOrderFields(context, order, requireFound(offeringsById.get(order.offeringId))),
  );
}

export async function getOrderDetail(
  context: DataContext,
  userId: string,
  orderId: string,
): Promise<BondOrderDetail> {
  const order = await getOwnOrder(context, userId, orderId);
  const offering = await getOffering(context, order.offeringId);
  // The bound on `no` keeps a coupon that is paid between the two reads from being listed twice.
  const paidCoupons = await context.db
    .selectFrom('bondCoupons')
    .selectAll()
    .where('orderId', '=', orderId)
    .where('no', '<=', order.paidCouponCount)
    .orderBy('no')
    .execute();
  const unpaidCoupons =
    order.status === 'allotted'
      ? listUnpaidCoupons({ ...offering, ...order }, context.settings.couponTaxRate)
      : [];
  return {
    ...deriveOrderFields(context, order, offering),
    coupons: [...paidCoupons, ...unpaidCoupons.map((coupon) => ({ ...coupon, paidAt: null }))],
  };
}
