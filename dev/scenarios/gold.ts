import { HOUR_MS } from '@bekal/core/dates/calendar';
import type { GoldPrices } from '@bekal/core/gold/prices';
import { goldRoutes } from '@bekal/core/gold/routes';
import type { GoldTrade } from '@bekal/core/gold/schemas';
import type { GoldOrder } from '@bekal/core/gold/trades';
import { findCurrentGoldPrice } from '@bekal/server/features/gold/prices';
import type { Environment } from '../environment';
import { getDefaultReviewer, type TestUser } from './users';

export const DEFAULT_GOLD_PRICES: GoldPrices = { buyPrice: 1_200_000, sellPrice: 1_164_000 };
const REPUBLISH_AGE_MS = 12 * HOUR_MS;

/** Publishes `prices` as the default reviewer, confirming any jump. */
export async function setGoldPrices(
  environment: Environment,
  { buyPrice, sellPrice } = DEFAULT_GOLD_PRICES,
): Promise<void> {
  const reviewer = await getDefaultReviewer(environment);
  await reviewer.callRoute(goldRoutes.publishGoldPrice, {
    body: { buyPrice, sellPrice, confirmsJump: true },
  });
}

/** Publishes the current prices again before they go stale, or the default ones if there are none. */
export async function refreshGoldPrices(environment: Environment): Promise<void> {
  const price = await findCurrentGoldPrice(environment.context);
  if (!price) return setGoldPrices(environment);
  const ageMs = Date.parse(environment.clock.getNow()) - Date.parse(price.publishedAt);
  if (ageMs > REPUBLISH_AGE_MS) await setGoldPrices(environment, price);
}

export async function tradeGold(user: TestUser, order: GoldOrder): Promise<GoldTrade> {
  const quote = await user.callRoute(goldRoutes.createGoldQuote);
  return user.callRoute(goldRoutes.tradeGold, { body: { ...order, quoteId: quote.id } });
}
