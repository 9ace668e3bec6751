import type { Instant, Interval } from '@bekal/core/dates/calendar';
import type { GoldLiability, GoldOverview } from '@bekal/core/gold/schemas';
import {
  calculateSaleValue,
  EMPTY_GOLD_HOLDING,
  valueGoldHolding,
  type GoldPosition,
} from '@bekal/core/gold/trades';
import type { DecimalString } from '@bekal/core/money/decimal';
import type { Rupiah } from '@bekal/core/money/rupiah';
import { sql } from 'kysely';
import type { DatabaseContext } from '../../platform/context';
import { sumAmounts } from '../../platform/database/expressions';
import { findCurrentGoldPrice } from './prices';

export async function getGoldOverview(
  context: DatabaseContext,
  userId: string,
): Promise<GoldOverview> {
  const price = await findCurrentGoldPrice(context);
  const holding = await context.db
    .selectFrom('goldHoldings')
    .select(['grams', 'cost'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  return { price, holding: valueGoldHolding(holding ?? EMPTY_GOLD_HOLDING, price?.sellPrice ?? 0) };
}

/** Returns the user's grams, valued at the latest sell price. It reads two rows. */
export async function getGoldPosition(
  context: DatabaseContext,
  userId: string,
): Promise<GoldPosition> {
  return (await getGoldOverview(context, userId)).holding;
}

/** Returns, in the order of `instants`, the grams held then at the sell price in effect then. */
export async function listGoldValuesAt(
  { db }: DatabaseContext,
  userId: string,
  instants: readonly Instant[],
): Promise<Rupiah[]> {
  const { rows } = await sql<{ grams: DecimalString | null; sellPrice: Rupiah | null }>`
    SELECT
      (SELECT grams_after FROM gold_trades WHERE user_id = ${userId} AND at <= point.instant
        ORDER BY at DESC, id DESC LIMIT 1) AS grams,
      (SELECT sell_price FROM gold_prices WHERE published_at <= point.instant
        ORDER BY published_at DESC, id DESC LIMIT 1) AS sell_price
    FROM unnest(${instants}::timestamptz[]) WITH ORDINALITY AS point(instant, position)
    ORDER BY point.position`.execute(db);
  return rows.map(({ grams, sellPrice }) => calculateSaleValue(grams ?? '0', sellPrice ?? 0));
}

/** Sums the gain of the sales in `[start, end)`. A loss is negative. */
export async function sumRealizedGoldGain(
  { db }: DatabaseContext,
  userId: string,
  { start, end }: Interval,
): Promise<Rupiah> {
  const { gain } = await db
    .selectFrom('goldTrades')
    .select(sumAmounts('realizedGain').as('gain'))
    .where('userId', '=', userId)
    .where('at', '>=', start)
    .where('at', '<', end)
    .executeTakeFirstOrThrow();
  return gain;
}

export async function getGoldLiability(context: DatabaseContext): Promise<GoldLiability> {
  const price = await findCurrentGoldPrice(context);
  const totals = await context.db
    .selectFrom('goldHoldings')
    .select(({ fn }) => [
      sql<DecimalString>`coalesce(sum(grams), 0.0000)`.as('grams'),
      fn.countAll<number>().as('holderCount'),
    ])
    .where('grams', '>', '0')
    .executeTakeFirstOrThrow();
  return { ...totals, price, value: calculateSaleValue(totals.grams, price?.sellPrice ?? 0) };
}
