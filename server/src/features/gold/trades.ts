import type { Page, PageQuery } from '@bekal/core/api/schemas';
import type { GoldTrade } from '@bekal/core/gold/schemas';
import {
  applyGoldTrade,
  checkGoldOrder,
  priceGoldOrder,
  type GoldHolding,
  type GoldOrder,
} from '@bekal/core/gold/trades';
import { OPERATOR_ACCOUNTS } from '../../ledger/accounts';
import { postJournal } from '../../ledger/post-journal';
import type { DatabaseContext, TransactionContext } from '../../platform/context';
import { fetchPage } from '../../platform/database/pagination';
import { generateId } from '../../platform/ids';
import { requireFound, throwIfRefused } from '../../platform/refusal-error';
import { consumeGoldQuote } from './quotes';

/** Creates an empty holding before the first trade. The upsert takes the row lock. */
function lockHolding({ db }: TransactionContext, userId: string): Promise<GoldHolding> {
  return db
    .insertInto('goldHoldings')
    .values({ userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ userId }))
    .returning(['grams', 'cost'])
    .executeTakeFirstOrThrow();
}

export async function tradeGold(
  context: TransactionContext,
  userId: string,
  order: GoldOrder & { quoteId: string },
): Promise<GoldTrade> {
  const { db, clock } = context;
  const quote = await consumeGoldQuote(context, userId, order.quoteId);
  const holdingBefore = await lockHolding(context, userId);
  throwIfRefused(checkGoldOrder(order, quote, holdingBefore));
  const trade = priceGoldOrder(order, quote, holdingBefore);
  const { holding, realizedGain } = applyGoldTrade(holdingBefore, trade);

  const id = generateId();
  const balanceChange = trade.side === 'buy' ? -trade.idr : trade.idr;
  await postJournal(context, {
    category: trade.side === 'buy' ? 'gold_purchase' : 'gold_sale',
    referenceId: id,
    entries: [
      { accountId: userId, amount: balanceChange },
      { accountId: OPERATOR_ACCOUNTS.gold, amount: -balanceChange },
    ],
  });
  await db.updateTable('goldHoldings').set(holding).where('userId', '=', userId).execute();
  return db
    .insertInto('goldTrades')
    .values({ ...trade, id, userId, realizedGain, gramsAfter: holding.grams, at: clock.getNow() })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function listGoldTrades(
  { db }: DatabaseContext,
  userId: string,
  query: PageQuery,
): Promise<Page<GoldTrade>> {
  const trades = db.selectFrom('goldTrades').selectAll().where('userId', '=', userId);
  return fetchPage(trades, query, { columns: ['at', 'id'], direction: 'desc' });
}

export async function getGoldTrade(
  { db }: DatabaseContext,
  userId: string,
  tradeId: string,
): Promise<GoldTrade> {
  return requireFound(
    await db
      .selectFrom('goldTrades')
      .selectAll()
      .where('id', '=', tradeId)
      .where('userId', '=', userId)
      .executeTakeFirst(),
  );
}
