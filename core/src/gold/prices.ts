import type { Instant } from '../dates/calendar';
import { ExactDecimal, type Decimal, type DecimalString } from '../money/decimal';
import type { Rupiah } from '../money/rupiah';
import type { Refusal } from '../refusals/refusal';
import { MAX_GOLD_PRICE_AGE_MS, MAX_UNCONFIRMED_PRICE_CHANGE_PERCENT } from './limits';

/** Rupiah per gram: customers pay `buyPrice` and receive `sellPrice`. */
export interface GoldPrices {
  buyPrice: Rupiah;
  sellPrice: Rupiah;
}

function calculateExactChangePercent(startAmount: Rupiah, endAmount: Rupiah): Decimal {
  return new ExactDecimal(endAmount - startAmount).times(100).dividedBy(startAmount);
}

/** Negative for a fall. `startAmount` must be positive. */
export function calculateChangePercent(startAmount: Rupiah, endAmount: Rupiah): DecimalString {
  return calculateExactChangePercent(startAmount, endAmount).toDecimalPlaces(2).toFixed(2);
}

/** The share of the buy price that is lost by selling at once. */
export function calculateSpreadPercent({ buyPrice, sellPrice }: GoldPrices): DecimalString {
  return calculateExactChangePercent(buyPrice, sellPrice).abs().toFixed(2);
}

export function isGoldPriceStale(publishedAt: Instant, now: Instant): boolean {
  return Date.parse(now) - Date.parse(publishedAt) > MAX_GOLD_PRICE_AGE_MS;
}

export function checkGoldSpread({ buyPrice, sellPrice }: GoldPrices): Refusal | null {
  return sellPrice > buyPrice
    ? { code: 'gold_sell_price_above_buy_price', field: 'sellPrice' }
    : null;
}

export function checkGoldPriceJump(current: GoldPrices | null, next: GoldPrices): Refusal | null {
  if (!current) return null;
  const largestChange = ExactDecimal.max(
    calculateExactChangePercent(current.buyPrice, next.buyPrice).abs(),
    calculateExactChangePercent(current.sellPrice, next.sellPrice).abs(),
  );
  return largestChange.greaterThan(MAX_UNCONFIRMED_PRICE_CHANGE_PERCENT)
    ? { code: 'gold_price_jump_unconfirmed', figures: { changePercent: largestChange.toFixed(2) } }
    : null;
}

export function checkQuoteExpiry(expiresAt: Instant, now: Instant): Refusal | null {
  return now > expiresAt ? { code: 'gold_quote_expired' } : null;
}
