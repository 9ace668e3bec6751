import { randomUUID } from 'node:crypto';
import { addDays, addMilliseconds, getJakartaDate } from '@bekal/core/dates/calendar';
import { GOLD_QUOTE_LIFETIME_MS } from '@bekal/core/gold/limits';
import { checkGoldPriceJump, checkQuoteExpiry } from '@bekal/core/gold/prices';
import { goldRoutes } from '@bekal/core/gold/routes';
import type { CurrentGoldPrice, GoldQuote, GoldTrade } from '@bekal/core/gold/schemas';
import {
  applyGoldTrade,
  checkGoldOrder,
  priceGoldOrder,
  valueGoldHolding,
  type GoldHolding,
  type GoldOrder,
} from '@bekal/core/gold/trades';
import {
  createPage,
  debitBalance,
  enforceRule,
  fakeRoute,
  requireRecord,
  SAMPLE_ID,
  type FakeRoute,
  type FakeState,
} from './fake-route';

interface GoldRecords {
  price: CurrentGoldPrice;
  holding: GoldHolding;
  quotes: GoldQuote[];
  trades: GoldTrade[];
}

function createRecords(state: FakeState): GoldRecords {
  const now = state.getNow();
  return {
    price: { buyPrice: 1_200_000, sellPrice: 1_164_000, publishedAt: now, isStale: false },
    holding: { grams: '0.5000', cost: 600_000 },
    quotes: [],
    trades: [
      {
        id: SAMPLE_ID,
        side: 'buy',
        idr: 600_000,
        grams: '0.5000',
        pricePerGram: 1_200_000,
        gramsAfter: '0.5000',
        realizedGain: 0,
        at: now,
      },
    ],
  };
}

function executeTrade(
  state: FakeState,
  records: GoldRecords,
  order: GoldOrder & { quoteId: string },
): GoldTrade {
  const quote = requireRecord(records.quotes, order.quoteId);
  const at = state.getNow();
  enforceRule(
    checkQuoteExpiry(quote.expiresAt, at) ?? checkGoldOrder(order, quote, records.holding),
  );
  const pricedOrder = priceGoldOrder(order, quote, records.holding);
  if (order.side === 'buy') debitBalance(state, pricedOrder.idr);
  else state.balance += pricedOrder.idr;
  const { holding, realizedGain } = applyGoldTrade(records.holding, pricedOrder);
  const trade = { ...pricedOrder, id: randomUUID(), gramsAfter: holding.grams, realizedGain, at };
  records.holding = holding;
  records.trades.unshift(trade);
  return trade;
}

export function createGoldRoutes(state: FakeState): FakeRoute[] {
  const records = createRecords(state);
  const { price, quotes, trades } = records;
  return [
    fakeRoute(goldRoutes.getGoldOverview, () => ({
      price,
      holding: valueGoldHolding(records.holding, price.sellPrice),
    })),
    fakeRoute(goldRoutes.listDailyGoldPrices, () => ({
      days: [-1, 0].map((offset) => ({
        ...price,
        date: addDays(getJakartaDate(state.getNow()), offset),
      })),
    })),
    fakeRoute(goldRoutes.createGoldQuote, () => {
      const expiresAt = addMilliseconds(state.getNow(), GOLD_QUOTE_LIFETIME_MS);
      const quote = {
        id: randomUUID(),
        buyPrice: price.buyPrice,
        sellPrice: price.sellPrice,
        expiresAt,
      };
      quotes.push(quote);
      return quote;
    }),
    fakeRoute(goldRoutes.tradeGold, ({ body }) => executeTrade(state, records, body)),
    fakeRoute(goldRoutes.listGoldTrades, () => createPage(trades)),
    fakeRoute(goldRoutes.getGoldTrade, ({ params }) => requireRecord(trades, params.id)),
    fakeRoute(goldRoutes.getGoldLiability, () => ({
      ...valueGoldHolding(records.holding, price.sellPrice),
      price,
      holderCount: 1,
    })),
    fakeRoute(goldRoutes.listPublishedGoldPrices, () =>
      createPage([{ ...price, id: SAMPLE_ID, publisherEmail: 'reviewer@bekal.test' }]),
    ),
    fakeRoute(goldRoutes.publishGoldPrice, ({ body: { confirmsJump, ...prices } }) => {
      if (!confirmsJump) enforceRule(checkGoldPriceJump(price, prices));
      Object.assign(price, prices, { publishedAt: state.getNow() });
      return {};
    }),
  ];
}
