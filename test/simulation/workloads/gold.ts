import { goldRoutes } from '@bekal/core/gold/routes';
import { setGoldPrices } from '@bekal/dev/scenarios/gold';
import { calculateGoldUnits, calculateGoldValue } from '../model/arithmetic';
import { assertAgreement, callApi } from '../requests';

function parseUnitCount(grams: string) {
  return Number(grams.replace('.', ''));
}

async function publishPrices(simulation) {
  const buyPrice = simulation.random.drawInteger(1_000_000, 1_500_000);
  const sellPrice = buyPrice - simulation.random.drawInteger(0, 50_000);
  simulation.goldPrices = { buyPrice, sellPrice };
  await setGoldPrices(simulation.environment, simulation.goldPrices);
}

async function placeOrder(step, investor, order, { allowedCodes = [], debit }) {
  const quote = await investor.callRoute(goldRoutes.createGoldQuote);
  return callApi(step, investor, goldRoutes.tradeGold, {
    body: { ...order, quoteId: quote.id },
    allowedCodes,
    debit,
  });
}

async function buyGold(step, investor) {
  const { buyPrice } = step.goldPrices;
  const idr = step.random.drawAmount(1000, 10_000_000);
  const unitCount = calculateGoldUnits(idr, buyPrice);
  const cost = calculateGoldValue(unitCount, buyPrice, 'buy');
  await placeOrder(step, investor, { side: 'buy', idr }, { debit: cost });
  investor.goldUnitCount += unitCount;
  step.model.moveMoney(investor.id, 'gold', cost);
}

async function sellGold(step, investor) {
  const { sellPrice } = step.goldPrices;
  const sellAll = step.random.drawBoolean(0.1);
  const idr = sellAll ? undefined : step.random.drawAmount(1000, 10_000_000);
  const allowedCodes = ['gold_not_held', 'gold_exceeds_holding'];
  const trade = await placeOrder(step, investor, { side: 'sell', idr, sellAll }, { allowedCodes });
  // What "all" is depends on concurrent trades. The holding is compared after the round.
  if (sellAll) assertAgreement('grams after selling all', trade.gramsAfter, '0.0000');
  const unitCount = sellAll ? parseUnitCount(trade.grams) : calculateGoldUnits(idr, sellPrice);
  investor.goldUnitCount -= unitCount;
  step.model.moveMoney('gold', investor.id, calculateGoldValue(unitCount, sellPrice, 'sell'));
}

async function compareHoldings({ investors }) {
  await Promise.all(
    investors.map(async ({ callRoute, email, goldUnitCount }) => {
      const { holding } = await callRoute(goldRoutes.getGoldOverview);
      assertAgreement(`gold of ${email}`, parseUnitCount(holding.grams), goldUnitCount);
    }),
  );
}

export const goldWorkload = {
  setUp({ investors }) {
    for (const investor of investors) investor.goldUnitCount = 0;
  },
  startRound: publishPrices,
  reconcileRound: compareHoldings,
  actions: {
    'buy gold': { weight: 4, listTargets: ({ investors }) => investors, runStep: buyGold },
    'sell gold': {
      weight: 3,
      listTargets: ({ investors }) => investors.filter((investor) => investor.goldUnitCount > 0),
      runStep: sellGold,
    },
  },
};
