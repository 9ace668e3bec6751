import { addMilliseconds, DAY_MS } from '@bekal/core/dates/calendar';
import { GOLD_QUOTE_LIFETIME_MS } from '@bekal/core/gold/limits';
import { checkQuoteExpiry } from '@bekal/core/gold/prices';
import type { GoldQuote } from '@bekal/core/gold/schemas';
import type { DatabaseContext, TransactionContext } from '../../platform/context';
import { generateId } from '../../platform/ids';
import { createCleanupSweep } from '../../platform/jobs/cleanup';
import { RefusalError, requireFound, throwIfRefused } from '../../platform/refusal-error';
import { findCurrentGoldPrice } from './prices';

/** An expired quote is kept this long, so that a late trade is told that it expired. */
const EXPIRED_QUOTE_RETENTION_MS = DAY_MS;

export async function createGoldQuote(
  context: DatabaseContext,
  userId: string,
): Promise<GoldQuote> {
  const price = await findCurrentGoldPrice(context);
  if (!price || price.isStale) throw new RefusalError('gold_trading_paused');
  return context.db
    .insertInto('goldQuotes')
    .values({
      id: generateId(),
      userId,
      buyPrice: price.buyPrice,
      sellPrice: price.sellPrice,
      expiresAt: addMilliseconds(context.clock.getNow(), GOLD_QUOTE_LIFETIME_MS),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Marks the quote as used. A trade that is refused afterwards rolls that back. */
export async function consumeGoldQuote(
  { db, clock }: TransactionContext,
  userId: string,
  quoteId: string,
): Promise<GoldQuote> {
  const quote = requireFound(
    await db
      .selectFrom('goldQuotes')
      .selectAll()
      .where('id', '=', quoteId)
      .where('userId', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
  if (quote.isUsed) throw new RefusalError('gold_quote_used');
  throwIfRefused(checkQuoteExpiry(quote.expiresAt, clock.getNow()));
  await db.updateTable('goldQuotes').set({ isUsed: true }).where('id', '=', quoteId).execute();
  return quote;
}

export const quoteCleanupSweep = createCleanupSweep({
  name: 'delete_expired_gold_quotes',
  table: 'goldQuotes',
  keyColumn: 'id',
  timeColumn: 'expiresAt',
  retentionMs: EXPIRED_QUOTE_RETENTION_MS,
});
