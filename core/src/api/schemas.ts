import { z } from 'zod';
import { refuseWith } from '../refusals/schema-issues';

const MAX_INPUT_AMOUNT = 1_000_000_000_000;
const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;
const SUPPORTED_YEARS = /^20\d\d-/;

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const emptySchema = z.object({});

/** Any whole number of rupiah, for responses. */
export const rupiahSchema = z.int();
/** A positive amount, for requests. A feature adds its own limits with `refuseWith` codes. */
export const amountSchema = z.int().min(1).max(MAX_INPUT_AMOUNT);
export const feeSchema = z.int().min(0).max(MAX_INPUT_AMOUNT);

/** An exact decimal, for responses. */
export const decimalSchema = z.string();
/** A percentage with at most two decimals, for requests. */
export const percentSchema = z
  .string()
  .regex(/^\d{1,3}(\.\d{1,2})?$/, { ...refuseWith('percent_invalid'), abort: true });

export const dateSchema = z.iso.date({ abort: true }).regex(SUPPORTED_YEARS);
export const monthSchema = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/);
export const monthParamsSchema = z.object({ month: monthSchema });
/** A point in time, for responses. */
export const instantSchema = z.iso.datetime();
/** A point in time with any offset, for requests. It is normalized to an `Instant`. */
export const instantInputSchema = z.iso
  .datetime({ offset: true, abort: true })
  .regex(SUPPORTED_YEARS)
  .overwrite((text) => new Date(text).toISOString());

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.email, refuseWith('email_invalid'));

/** Trimmed text that may be empty. NUL and lone surrogates are refused: PostgreSQL rejects them. */
export function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      (text) => !text.includes('\0') && !/[\ud800-\udfff]/u.test(text),
      refuseWith('field_invalid'),
    );
}

export function createTextSchema(maxLength: number): z.ZodString {
  return createOptionalTextSchema(maxLength).min(1);
}

/** An ID, tax or account number. It stays text; spaces, dots and dashes are dropped. */
export const digitStringSchema = z
  .string()
  .max(64)
  .overwrite((text) => text.replace(/[\s.\-\u2010-\u2015]/g, ''));

export const figuresSchema = z.record(z.string(), z.union([z.string(), z.number()]));

export const reasonSchema = z.object({ reason: createTextSchema(500) });

export const pageQuerySchema = z.object({
  cursor: z.string().max(400).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export const searchQuerySchema = pageQuerySchema.extend({
  search: createOptionalTextSchema(100).optional(),
});
export type SearchQuery = z.output<typeof searchQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
