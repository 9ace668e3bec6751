import type { Rupiah } from '@bekal/core/money/rupiah';
import { z } from 'zod';

export function formatSnapAmount(amount: Rupiah): { value: string; currency: 'IDR' } {
  return { value: `${amount}.00`, currency: 'IDR' };
}

/** Parses a positive SNAP amount into whole rupiah. */
export const snapAmountSchema = z
  .object({ value: z.string().regex(/^\d{1,15}\.00$/), currency: z.literal('IDR') })
  .transform(({ value }): Rupiah => Number.parseInt(value, 10))
  .refine((amount) => amount > 0);
