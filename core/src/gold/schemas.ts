import { z } from 'zod';
import {
  amountSchema,
  dateSchema,
  decimalSchema,
  idSchema,
  instantSchema,
  rupiahSchema,
} from '../api/schemas';
import type { Refusal } from '../refusals/refusal';
import { applyRule } from '../refusals/schema-issues';
import { MAX_GOLD_PRICE, MIN_GOLD_PRICE } from './limits';
import { checkGoldSpread } from './prices';
import { GOLD_SIDES, type GoldOrder } from './trades';

function checkOrderFields({ side, idr, sellAll }: GoldOrder): Refusal | null {
  if (!sellAll) return idr === undefined ? { code: 'field_required', field: 'idr' } : null;
  return side === 'sell' && idr === undefined ? null : { code: 'field_invalid', field: 'sellAll' };
}

export const goldOrderSchema = z
  .object({
    side: z.enum(GOLD_SIDES),
    idr: amountSchema.optional(),
    /** Sells every gram held. It takes the place of `idr`. */
    sellAll: z.boolean().optional(),
  })
  .check(applyRule(['side', 'idr', 'sellAll'], checkOrderFields));

const priceInputSchema = z.int().min(MIN_GOLD_PRICE).max(MAX_GOLD_PRICE);

export const goldPriceInputSchema = z
  .object({
    buyPrice: priceInputSchema,
    sellPrice: priceInputSchema,
    /** Must be true if either price moves by more than 10%. */
    confirmsJump: z.boolean().optional(),
  })
  .check(applyRule(['buyPrice', 'sellPrice'], checkGoldSpread));
export type GoldPriceInput = z.output<typeof goldPriceInputSchema>;

const pricesSchema = z.object({ buyPrice: rupiahSchema, sellPrice: rupiahSchema });

const currentPriceSchema = pricesSchema.extend({
  publishedAt: instantSchema,
  /** Trading is paused while this is true. */
  isStale: z.boolean(),
});
export type CurrentGoldPrice = z.output<typeof currentPriceSchema>;

export const dailyGoldPriceSchema = pricesSchema.extend({ date: dateSchema });
export type DailyGoldPrice = z.output<typeof dailyGoldPriceSchema>;

export const publishedGoldPriceSchema = pricesSchema.extend({
  id: idSchema,
  publishedAt: instantSchema,
  publisherEmail: z.string().nullable(),
});
export type PublishedGoldPrice = z.output<typeof publishedGoldPriceSchema>;

export const goldQuoteSchema = pricesSchema.extend({ id: idSchema, expiresAt: instantSchema });
export type GoldQuote = z.output<typeof goldQuoteSchema>;

export const goldOverviewSchema = z.object({
  /** Null until the first price is published. */
  price: currentPriceSchema.nullable(),
  holding: z.object({
    grams: decimalSchema,
    cost: rupiahSchema,
    value: rupiahSchema,
    gain: rupiahSchema,
  }),
});
export type GoldOverview = z.output<typeof goldOverviewSchema>;

export const goldTradeSchema = z.object({
  id: idSchema,
  side: z.enum(GOLD_SIDES),
  /** The money that moved: the value of `grams`. */
  idr: rupiahSchema,
  grams: decimalSchema,
  pricePerGram: rupiahSchema,
  gramsAfter: decimalSchema,
  /** 0 for a purchase. */
  realizedGain: rupiahSchema,
  at: instantSchema,
});
export type GoldTrade = z.output<typeof goldTradeSchema>;

/** The gold that the operator owes to customers, valued at the latest sell price. */
export const goldLiabilitySchema = z.object({
  price: currentPriceSchema.nullable(),
  grams: decimalSchema,
  value: rupiahSchema,
  holderCount: z.int(),
});
export type GoldLiability = z.output<typeof goldLiabilitySchema>;
