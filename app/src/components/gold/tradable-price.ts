import type { CurrentGoldPrice } from '@bekal/core/gold/schemas';

/** False while trading is paused: before the first price, and once the latest is stale. */
export function isPriceTradable(
  price: CurrentGoldPrice | null,
): price is CurrentGoldPrice & { isStale: false } {
  return price !== null && !price.isStale;
}
