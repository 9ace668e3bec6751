import { HOUR_MS, SECOND_MS } from '../dates/calendar';

export const MIN_GOLD_TRADE = 1000;
export const GRAM_DECIMAL_PLACES = 4;
export const GOLD_QUOTE_LIFETIME_MS = 60 * SECOND_MS;
/** Trading pauses once the latest price is older than this. */
export const MAX_GOLD_PRICE_AGE_MS = 24 * HOUR_MS;
/** A larger move of either price needs the reviewer's confirmation. */
export const MAX_UNCONFIRMED_PRICE_CHANGE_PERCENT = 10;
/** At this price 0.0001 g is worth 1 rupiah, so no sale pays nothing. */
export const MIN_GOLD_PRICE = 10_000;
export const MAX_GOLD_PRICE = 100_000_000;

export const GOLD_PRICE_RANGES = ['week', 'month', 'half_year', 'year'] as const;
export type GoldPriceRange = (typeof GOLD_PRICE_RANGES)[number];
