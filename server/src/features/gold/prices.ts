import type { Page, PageQuery } from '@bekal/core/api/schemas';
import { addDays, createJakartaInstant } from '@bekal/core/dates/calendar';
import type { GoldPriceRange } from '@bekal/core/gold/limits';
import { checkGoldPriceJump, isGoldPriceStale } from '@bekal/core/gold/prices';
import type {
  CurrentGoldPrice,
  DailyGoldPrice,
  GoldPriceInput,
  PublishedGoldPrice,
} from '@bekal/core/gold/schemas';
import { sql } from 'kysely';
import { getToday } from '../../platform/clock';
import type { DatabaseContext, TransactionContext } from '../../platform/context';
import { fetchPage } from '../../platform/database/pagination';
import { generateId } from '../../platform/ids';
import { throwIfRefused } from '../../platform/refusal-error';
import { recordAuditEvent } from '../audit/audit-trail';

const RANGE_DAY_COUNTS: Record<GoldPriceRange, number> = {
  week: 7,
  month: 30,
  half_year: 182,
  year: 365,
};

/** Returns the latest price however old it is, or null if none was ever published. */
export async function findCurrentGoldPrice({
  db,
  clock,
}: DatabaseContext): Promise<CurrentGoldPrice | null> {
  const price = await db
    .selectFrom('goldPrices')
    .select(['buyPrice', 'sellPrice', 'publishedAt'])
    .orderBy('publishedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return price ? { ...price, isStale: isGoldPriceStale(price.publishedAt, clock.getNow()) } : null;
}

/** Returns the price in effect at the end of each day. Days before the first price are left out. */
export async function listDailyGoldPrices(
  { db, clock }: DatabaseContext,
  range: GoldPriceRange,
): Promise<DailyGoldPrice[]> {
  const dayCount = RANGE_DAY_COUNTS[range];
  const firstDate = addDays(getToday(clock), -dayCount);
  const dates = Array.from({ length: dayCount + 1 }, (_value, index) => addDays(firstDate, index));
  const dayEnds = dates.map((date) => createJakartaInstant(addDays(date, 1)));
  const { rows } = await sql<DailyGoldPrice>`
    SELECT day.date, price.buy_price, price.sell_price
    FROM unnest(${dates}::date[], ${dayEnds}::timestamptz[]) AS day(date, ends_at)
    CROSS JOIN LATERAL (
      SELECT buy_price, sell_price FROM gold_prices WHERE published_at < day.ends_at
      ORDER BY published_at DESC, id DESC LIMIT 1
    ) price
    ORDER BY day.date`.execute(db);
  return rows;
}

export function listPublishedGoldPrices(
  { db }: DatabaseContext,
  query: PageQuery,
): Promise<Page<PublishedGoldPrice>> {
  const prices = db
    .selectFrom('goldPrices')
    .innerJoin('users', 'users.id', 'goldPrices.publishedBy')
    .select(['goldPrices.id', 'buyPrice', 'sellPrice', 'publishedAt', 'email as publisherEmail']);
  return fetchPage(prices, query, { columns: ['publishedAt', 'goldPrices.id'], direction: 'desc' });
}

export async function publishGoldPrice(
  context: TransactionContext,
  reviewerId: string,
  { confirmsJump, ...prices }: GoldPriceInput,
): Promise<void> {
  if (!confirmsJump)
    throwIfRefused(checkGoldPriceJump(await findCurrentGoldPrice(context), prices));
  const id = generateId();
  await context.db
    .insertInto('goldPrices')
    .values({ ...prices, id, publishedBy: reviewerId, publishedAt: context.clock.getNow() })
    .execute();
  await recordAuditEvent(context, {
    action: 'gold_price_published',
    actorId: reviewerId,
    subjectId: id,
    subjectName: '',
    details: prices,
  });
}
