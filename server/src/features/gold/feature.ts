import { goldRoutes } from '@bekal/core/gold/routes';
import { implementRoute, type Feature } from '../../feature';
import { runInTransaction } from '../../platform/database/transaction';
import { assertOutgoingPaymentsAllowed } from '../pin/money-request';
import { goldLedgerChecks } from './ledger-checks';
import { getGoldLiability, getGoldOverview } from './position';
import { listDailyGoldPrices, listPublishedGoldPrices, publishGoldPrice } from './prices';
import { createGoldQuote, quoteCleanupSweep } from './quotes';
import { getGoldTrade, listGoldTrades, tradeGold } from './trades';

export const goldFeature: Feature = {
  ledgerChecks: goldLedgerChecks,
  sweeps: [quoteCleanupSweep],
  routes: [
    implementRoute(goldRoutes.getGoldOverview, ({ context, user }) =>
      getGoldOverview(context, user.id),
    ),

    implementRoute(goldRoutes.listDailyGoldPrices, async ({ context, query }) => ({
      days: await listDailyGoldPrices(context, query.range),
    })),

    implementRoute(goldRoutes.createGoldQuote, ({ context, user }) =>
      createGoldQuote(context, user.id),
    ),

    implementRoute(goldRoutes.tradeGold, ({ context, user, body }) => {
      if (body.side === 'buy') assertOutgoingPaymentsAllowed(context, user);
      return tradeGold(context, user.id, body);
    }),

    implementRoute(goldRoutes.listGoldTrades, ({ context, user, query }) =>
      listGoldTrades(context, user.id, query),
    ),

    implementRoute(goldRoutes.getGoldTrade, ({ context, user, params }) =>
      getGoldTrade(context, user.id, params.id),
    ),

    implementRoute(goldRoutes.getGoldLiability, ({ context }) => getGoldLiability(context)),

    implementRoute(goldRoutes.listPublishedGoldPrices, ({ context, query }) =>
      listPublishedGoldPrices(context, query),
    ),

    implementRoute(goldRoutes.publishGoldPrice, async ({ context, user, body }) => {
      await runInTransaction(context, (transaction) =>
        publishGoldPrice(transaction, user.id, body),
      );
      return {};
    }),
  ],
};
