import { ExactDecimal, type DecimalString } from '../money/decimal';
import { roundToRupiah, type Rupiah } from '../money/rupiah';
import type { Refusal } from '../refusals/refusal';
import { GRAM_DECIMAL_PLACES, MIN_GOLD_TRADE } from './limits';
import type { GoldPrices } from './prices';

export const GOLD_SIDES = ['buy', 'sell'] as const;
export type GoldSide = (typeof GOLD_SIDES)[number];

export interface GoldOrder {
  side: GoldSide;
  /** Absent only with `sellAll`. */
  idr?: Rupiah;
  sellAll?: boolean;
}

export interface GoldHolding {
  grams: DecimalString;
  /** What was paid for the grams still held, at their average price. */
  cost: Rupiah;
}

export interface GoldPosition extends GoldHolding {
  /** What selling every gram would pay. */
  value: Rupiah;
  /** Unrealized: `value` less `cost`. */
  gain: Rupiah;
}

export interface PricedGoldOrder {
  side: GoldSide;
  grams: DecimalString;
  pricePerGram: Rupiah;
  /** The money that moves. It is never more than the amount ordered. */
  idr: Rupiah;
}

export const EMPTY_GOLD_HOLDING: GoldHolding = { grams: '0.0000', cost: 0 };
const SMALLEST_WEIGHT_GRAMS = '0.0001';

export function getPricePerGram(side: GoldSide, prices: GoldPrices): Rupiah {
  return side === 'buy' ? prices.buyPrice : prices.sellPrice;
}

/** Rounds down, so that splitting a sale never pays more. */
export function calculateSaleValue(grams: DecimalString, sellPrice: Rupiah): Rupiah {
  return new ExactDecimal(grams).times(sellPrice).floor().toNumber();
}

/** Rounds up, so that splitting a purchase never costs less. */
function calculatePurchaseCost(grams: DecimalString, buyPrice: Rupiah): Rupiah {
  return new ExactDecimal(grams).times(buyPrice).ceil().toNumber();
}

function convertToGrams(idr: Rupiah, pricePerGram: Rupiah): DecimalString {
  return new ExactDecimal(idr)
    .dividedBy(pricePerGram)
    .toFixed(GRAM_DECIMAL_PLACES, ExactDecimal.ROUND_DOWN);
}

export function isHoldingEmpty({ grams }: GoldHolding): boolean {
  return new ExactDecimal(grams).isZero();
}

export function valueGoldHolding({ grams, cost }: GoldHolding, sellPrice: Rupiah): GoldPosition {
  const value = calculateSaleValue(grams, sellPrice);
  return { grams, cost, value, gain: value - cost };
}

export function priceGoldOrder(
  { side, idr = 0, sellAll }: GoldOrder,
  prices: GoldPrices,
  holding: GoldHolding,
): PricedGoldOrder {
  const pricePerGram = getPricePerGram(side, prices);
  const grams = sellAll ? holding.grams : convertToGrams(idr, pricePerGram);
  const calculateValue = side === 'buy' ? calculatePurchaseCost : calculateSaleValue;
  return { side, grams, pricePerGram, idr: calculateValue(grams, pricePerGram) };
}

export function checkGoldOrder(
  order: GoldOrder,
  prices: GoldPrices,
  holding: GoldHolding,
): Refusal | null {
  const { side, idr = 0, sellAll } = order;
  if (side === 'sell' && isHoldingEmpty(holding)) return { code: 'gold_not_held', field: 'idr' };
  if (sellAll) return null;

  const { grams, pricePerGram } = priceGoldOrder(order, prices, holding);
  const minimum = Math.max(
    MIN_GOLD_TRADE,
    calculatePurchaseCost(SMALLEST_WEIGHT_GRAMS, pricePerGram),
  );
  if (idr < minimum) return { code: 'gold_below_minimum', figures: { minimum }, field: 'idr' };
  if (side === 'buy' || new ExactDecimal(grams).lessThanOrEqualTo(holding.grams)) return null;
  const heldValue = calculateSaleValue(holding.grams, pricePerGram);
  return {
    code: 'gold_exceeds_holding',
    figures: { heldGrams: holding.grams, heldValue },
    field: 'idr',
  };
}

/** Returns the holding after `trade`. A sale removes its share of the cost and realizes the rest. */
export function applyGoldTrade(
  holding: GoldHolding,
  trade: PricedGoldOrder,
): { holding: GoldHolding; realizedGain: Rupiah } {
  const heldGrams = new ExactDecimal(holding.grams);
  if (trade.side === 'buy') {
    const grams = heldGrams.plus(trade.grams).toFixed(GRAM_DECIMAL_PLACES);
    return { holding: { grams, cost: holding.cost + trade.idr }, realizedGain: 0 };
  }
  const grams = heldGrams.minus(trade.grams).toFixed(GRAM_DECIMAL_PLACES);
  const soldCost = roundToRupiah(
    new ExactDecimal(holding.cost).times(trade.grams).dividedBy(heldGrams),
  );
  return { holding: { grams, cost: holding.cost - soldCost }, realizedGain: trade.idr - soldCost };
}
