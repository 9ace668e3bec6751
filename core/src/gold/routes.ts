import { z } from 'zod';
import { ACCESS } from '../api/access';
import type { Routes } from '../api/route';
import {
  createPageSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../api/schemas';
import { GOLD_PRICE_RANGES } from './limits';
import {
  dailyGoldPriceSchema,
  goldLiabilitySchema,
  goldOrderSchema,
  goldOverviewSchema,
  goldPriceInputSchema,
  goldQuoteSchema,
  goldTradeSchema,
  publishedGoldPriceSchema,
} from './schemas';

export const goldRoutes = {
  getGoldOverview: {
    method: 'GET',
    path: '/gold',
    summary: "Get the latest prices and the user's holding",
    access: ACCESS.verifiedInvestor,
    response: goldOverviewSchema,
  },
  listDailyGoldPrices: {
    method: 'GET',
    path: '/gold/prices',
    summary: 'List the closing prices of each day in a range, oldest first',
    access: ACCESS.verifiedInvestor,
    query: z.object({ range: z.enum(GOLD_PRICE_RANGES).default('month') }),
    response: z.object({ days: z.array(dailyGoldPriceSchema) }),
  },
  createGoldQuote: {
    method: 'POST',
    path: '/gold/quotes',
    summary: 'Hold the latest prices for 60 seconds, for one trade',
    access: ACCESS.verifiedInvestor,
    response: goldQuoteSchema,
  },
  tradeGold: {
    method: 'POST',
    path: '/gold/trades',
    summary: 'Buy or sell gold at the prices of a quote',
    access: ACCESS.verifiedInvestor,
    kind: 'money',
    // A sale is not an outgoing payment. The handler blocks purchases after a PIN reset.
    isAllowedAfterPinReset: true,
    body: goldOrderSchema.safeExtend({ quoteId: idSchema }),
    response: goldTradeSchema,
  },
  listGoldTrades: {
    method: 'GET',
    path: '/gold/trades',
    summary: "List the user's trades, newest first",
    access: ACCESS.verifiedInvestor,
    query: pageQuerySchema,
    response: createPageSchema(goldTradeSchema),
  },
  getGoldTrade: {
    method: 'GET',
    path: '/gold/trades/:id',
    summary: 'Get one trade',
    access: ACCESS.verifiedInvestor,
    params: idParamsSchema,
    response: goldTradeSchema,
  },
  getGoldLiability: {
    method: 'GET',
    path: '/review/gold',
    summary: 'Get the latest prices and the gold owed to customers',
    access: ACCESS.reviewer,
    response: goldLiabilitySchema,
  },
  listPublishedGoldPrices: {
    method: 'GET',
    path: '/review/gold/prices',
    summary: 'List the published prices, newest first',
    access: ACCESS.reviewer,
    query: pageQuerySchema,
    response: createPageSchema(publishedGoldPriceSchema),
  },
  publishGoldPrice: {
    method: 'POST',
    path: '/review/gold/prices',
    summary: 'Publish the buy and sell prices per gram',
    access: ACCESS.reviewer,
    body: goldPriceInputSchema,
    response: emptySchema,
  },
} as const satisfies Routes;
