import {
  calculateMonthlyCoupon,
  listUnpaidCoupons,
  type ScheduledCoupon,
} from '@bekal/core/bonds/coupons';
import type { BondOverview, BondPosition } from '@bekal/core/bonds/schemas';
import type { CalendarDate, Instant, Interval } from '@bekal/core/dates/calendar';
import { sumRupiah, type Rupiah } from '@bekal/core/money/rupiah';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { DatabaseContext, DataContext } from '../../platform/context';
import { sumAmounts } from '../../platform/database/expressions';
import type { Tables } from '../../platform/database/tables';
import type { BondOfferingRow, BondOrderRow } from './tables';

interface UpcomingBondPayment extends ScheduledCoupon {
  orderId: string;
  series: string;
  /** The order's amount at maturity, and 0 before. It is not part of `gross` or `net`. */
  principal: Rupiah;
}

type BondHolding = BondOrderRow &
  Pick<BondOfferingRow, 'series' | 'coupon' | 'tenorMonths' | 'allotmentDate'>;

function selectPosition({
  db,
}: DatabaseContext): SelectQueryBuilder<Tables, 'bondOrders', BondPosition> {
  return db
    .selectFrom('bondOrders')
    .select([
      sumAmounts('amount', sql`status = 'allotted'`).as('heldPrincipal'),
      sumAmounts('amount', sql`status = 'placed'`).as('reservedAmount'),
    ])
    .where('endedAt', 'is', null);
}

/** Bonds are valued at their principal. It reads only the user's running orders. */
export function getBondPosition(context: DatabaseContext, userId: string): Promise<BondPosition> {
  return selectPosition(context).where('userId', '=', userId).executeTakeFirstOrThrow();
}

/** Returns the position of all customers together. */
export function getBondLiability(context: DatabaseContext): Promise<BondPosition> {
  return selectPosition(context).executeTakeFirstOrThrow();
}

function listHoldings({ db }: DatabaseContext, userId: string): Promise<BondHolding[]> {
  return db
    .selectFrom('bondOrders')
    .innerJoin('bondOfferings', 'bondOfferings.id', 'bondOrders.offeringId')
    .selectAll('bondOrders')
    .select(['series', 'coupon', 'tenorMonths', 'allotmentDate'])
    .where('userId', '=', userId)
    .where('endedAt', 'is', null)
    .where('bondOrders.status', '=', 'allotted')
    .execute();
}

export async function getBondOverview(context: DataContext, userId: string): Promise<BondOverview> {
  const holdings = await listHoldings(context, userId);
  const netCoupons = holdings.map(
    ({ amount, coupon }) =>
      calculateMonthlyCoupon(amount, coupon, context.settings.couponTaxRate).net,
  );
  return { ...(await getBondPosition(context, userId)), monthlyIncome: sumRupiah(netCoupons) };
}

/** Returns, in the order of `instants`, the principal held plus the amount set aside then. */
export async function listBondValuesAt(
  { db }: DatabaseContext,
  userId: string,
  instants: readonly Instant[],
): Promise<Rupiah[]> {
  const { rows } = await sql<{ value: Rupiah }>`
    WITH recent_orders AS MATERIALIZED (
      SELECT amount, placed_at, ended_at FROM bond_orders
      WHERE user_id = ${userId} AND (ended_at IS NULL OR ended_at > ${instants.toSorted()[0] ?? null})
    )
    SELECT (
      SELECT ${sumAmounts('amount')} FROM recent_orders
      WHERE placed_at <= point.instant AND (ended_at IS NULL OR ended_at > point.instant)
    ) AS value
    FROM unnest(${instants}::timestamptz[]) WITH ORDINALITY AS point(instant, position)
    ORDER BY point.position`.execute(db);
  return rows.map((row) => row.value);
}

/** Sums the coupons paid in `[start, end)`. */
export function sumBondCoupons(
  { db }: DatabaseContext,
  userId: string,
  { start, end }: Interval,
): Promise<{ gross: Rupiah; tax: Rupiah }> {
  return db
    .selectFrom('bondCoupons')
    .select([sumAmounts('gross').as('gross'), sumAmounts('tax').as('tax')])
    .where('userId', '=', userId)
    .where('paidAt', '>=', start)
    .where('paidAt', '<', end)
    .executeTakeFirstOrThrow();
}

/** Lists the unpaid coupons and maturities due through `lastDate`, soonest first. */
export async function listUpcomingBondPayments(
  context: DataContext,
  userId: string,
  lastDate: CalendarDate,
): Promise<UpcomingBondPayment[]> {
  const holdings = await listHoldings(context, userId);
  const payments = holdings.flatMap((holding) =>
    listUnpaidCoupons(holding, context.settings.couponTaxRate).map((coupon) => ({
      ...coupon,
      orderId: holding.id,
      series: holding.series,
      principal: coupon.no === holding.tenorMonths ? holding.amount : 0,
    })),
  );
  return payments
    .filter((payment) => payment.dueDate <= lastDate)
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate));
}
