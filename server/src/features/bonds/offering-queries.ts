import type { Page, PageQuery } from '@bekal/core/api/schemas';
import { getCouponDate } from '@bekal/core/bonds/coupons';
import type {
  BondOffering,
  BondOfferingDetail,
  ReviewedBondOffering,
  ReviewedOfferingQuery,
} from '@bekal/core/bonds/schemas';
import { getOfferingPhase } from '@bekal/core/bonds/status';
import type { SelectQueryBuilder } from 'kysely';
import { getToday } from '../../platform/clock';
import type { DatabaseContext, DataContext, TransactionContext } from '../../platform/context';
import { sumAmounts } from '../../platform/database/expressions';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import type { Tables } from '../../platform/database/tables';
import { requireFound } from '../../platform/refusal-error';
import type { BondOfferingRow } from './tables';

type OfferingQuery<Row> = SelectQueryBuilder<Tables, 'bondOfferings', Row>;
type OrderTotals = Pick<ReviewedBondOffering, 'orderCount' | 'orderedAmount'>;

/** Adds the fields that follow from the calendar. */
export function deriveOfferingFields<Row extends BondOfferingRow>(
  { clock }: DatabaseContext,
  offering: Row,
): Row & BondOffering {
  const { allotmentDate, tenorMonths } = offering;
  return {
    ...offering,
    phase: getOfferingPhase(offering, getToday(clock)),
    maturityDate: allotmentDate && getCouponDate(allotmentDate, tenorMonths),
  };
}

function selectOfferings({ db }: DatabaseContext): OfferingQuery<BondOfferingRow> {
  return db.selectFrom('bondOfferings').selectAll();
}

export async function getOffering(context: DatabaseContext, id: string): Promise<BondOfferingRow> {
  return requireFound(await selectOfferings(context).where('id', '=', id).executeTakeFirst());
}

/** Serializes an offering's orders, withdrawals, allotment and cancellation. */
export async function lockOffering(
  context: TransactionContext,
  id: string,
): Promise<BondOfferingRow> {
  return requireFound(
    await selectOfferings(context).where('id', '=', id).forNoKeyUpdate().executeTakeFirst(),
  );
}

export async function getOfferingsById(
  context: DatabaseContext,
  ids: string[],
): Promise<Map<string, BondOfferingRow>> {
  if (ids.length === 0) return new Map();
  const offerings = await selectOfferings(context).where('id', 'in', ids).execute();
  return new Map(offerings.map((offering) => [offering.id, offering]));
}

export async function listCurrentOfferings(
  context: DatabaseContext,
  query: PageQuery,
): Promise<Page<BondOffering>> {
  const offerings = selectOfferings(context)
    .where('status', '=', 'published')
    .where('closes', '>=', getToday(context.clock));
  const page = await fetchPage(offerings, query, { columns: ['opens', 'id'], direction: 'asc' });
  return mapPage(page, (offering) => deriveOfferingFields(context, offering));
}

/** The maximum is per person: users with the same national ID number share it. */
export async function loadOfferingDetail(
  context: DataContext,
  offering: BondOfferingRow,
  userId: string,
): Promise<BondOfferingDetail> {
  const { orderedAmount } = await context.db
    .selectFrom('users as caller')
    .innerJoin('users as holder', 'holder.idNumberIndex', 'caller.idNumberIndex')
    .innerJoin('bondOrders', 'bondOrders.userId', 'holder.id')
    .select(sumAmounts('amount').as('orderedAmount'))
    .where('caller.id', '=', userId)
    .where('offeringId', '=', offering.id)
    .where('bondOrders.status', '<>', 'cancelled')
    .executeTakeFirstOrThrow();
  return {
    ...deriveOfferingFields(context, offering),
    availableAmount: offering.maxOrder - orderedAmount,
    taxRate: context.settings.couponTaxRate,
  };
}

function selectOfferingsWithTotals(
  context: DatabaseContext,
): OfferingQuery<BondOfferingRow & OrderTotals> {
  return selectOfferings(context).select((builder) => {
    const orders = builder
      .selectFrom('bondOrders')
      .whereRef('offeringId', '=', 'bondOfferings.id')
      .where('bondOrders.cancelCause', 'is distinct from', 'withdrawn');
    return [
      orders
        .select(builder.fn.countAll<number>().as('count'))
        .$asScalar()
        .$notNull()
        .as('orderCount'),
      orders.select(sumAmounts('amount').as('sum')).$asScalar().$notNull().as('orderedAmount'),
    ];
  });
}

export async function getReviewedOffering(
  context: DatabaseContext,
  id: string,
): Promise<ReviewedBondOffering> {
  const offering = await selectOfferingsWithTotals(context).where('id', '=', id).executeTakeFirst();
  return deriveOfferingFields(context, requireFound(offering));
}

/** Published offerings are listed oldest first, so that those waiting for allotment lead. */
export async function listReviewedOfferings(
  context: DatabaseContext,
  query: ReviewedOfferingQuery,
): Promise<Page<ReviewedBondOffering>> {
  const offerings = selectOfferingsWithTotals(context).where('status', '=', query.status);
  const direction = query.status === 'published' ? 'asc' : 'desc';
  const page = await fetchPage(offerings, query, { columns: ['opens', 'id'], direction });
  return mapPage(page, (offering) => deriveOfferingFields(context, offering));
}
