import type { GoldPrices } from '@bekal/core/gold/prices';
import type { GoldOrder } from '@bekal/core/gold/trades';
import { DEFAULT_GOLD_PRICES, setGoldPrices, tradeGold } from '../scenarios/gold';
import { HISTORY_DAY_COUNT, type Timeline } from './timeline';

/** Older prices are published every second day, which keeps seeding quick. */
const DAILY_PRICE_DAY_COUNT = 30;
const PRICE_STEP = 500;

/** Each `daysAgo` is a day with a price. */
const TRADES: { daysAgo: number; userName: 'investor' | 'owner'; order: GoldOrder }[] = [
  { daysAgo: 176, userName: 'investor', order: { side: 'buy', idr: 7_500_000 } },
  { daysAgo: 148, userName: 'investor', order: { side: 'buy', idr: 3_000_000 } },
  { daysAgo: 140, userName: 'owner', order: { side: 'buy', idr: 1_500_000 } },
  { daysAgo: 112, userName: 'investor', order: { side: 'buy', idr: 2_500_000 } },
  { daysAgo: 84, userName: 'owner', order: { side: 'buy', idr: 1_000_000 } },
  { daysAgo: 70, userName: 'investor', order: { side: 'buy', idr: 2_000_000 } },
  { daysAgo: 26, userName: 'investor', order: { side: 'sell', idr: 1_500_000 } },
  { daysAgo: 19, userName: 'owner', order: { side: 'buy', idr: 500_000 } },
  { daysAgo: 6, userName: 'investor', order: { side: 'buy', idr: 1_000_000 } },
];

/** A rise of about 11% over six months, with swings of three periods. Every term is 0 today. */
function calculateSamplePrices(daysAgo: number): GoldPrices {
  const factor =
    1 -
    0.0006 * daysAgo -
    0.014 * Math.sin(daysAgo / 13) -
    0.006 * Math.sin(daysAgo / 3.1) -
    0.0025 * Math.sin(daysAgo * 1.9);
  const scalePrice = (price: number): number =>
    Math.round((price * factor) / PRICE_STEP) * PRICE_STEP;
  return {
    buyPrice: scalePrice(DEFAULT_GOLD_PRICES.buyPrice),
    sellPrice: scalePrice(DEFAULT_GOLD_PRICES.sellPrice),
  };
}

export function scheduleGoldSamples({ environment, users, scheduleStep }: Timeline): void {
  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo >= 0; daysAgo -= 1) {
    if (daysAgo <= DAILY_PRICE_DAY_COUNT || daysAgo % 2 === 0)
      scheduleStep(daysAgo, () => setGoldPrices(environment, calculateSamplePrices(daysAgo)));
  }
  for (const { daysAgo, userName, order } of TRADES) {
    scheduleStep(daysAgo, () => tradeGold(users[userName], order));
  }
}
