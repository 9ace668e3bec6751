import { z } from 'zod';
import {
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  digitStringSchema,
  instantInputSchema,
} from '../api/schemas';
import { RECURRENCES } from '../dates/recurrence';
import { applyRule, refuseWith } from '../refusals/schema-issues';
import { isBankCode } from './banks';
import { MAX_NOTE_LENGTH, MAX_TRANSFER_AMOUNT, MIN_TRANSFER_AMOUNT } from './limits';
import { checkSeries } from './rules';

export const bankAccountSchema = z.object({
  bankCode: z.string().refine(isBankCode, refuseWith('bank_unknown')),
  accountNo: digitStringSchema.regex(/^\d{5,20}$/, refuseWith('account_number_invalid')),
});
export type BankAccount = z.output<typeof bankAccountSchema>;

/** Everything about a transfer but its payee. Without `scheduledAt` it is sent now. */
export const transferTermsSchema = z
  .object({
    amount: z
      .int()
      .min(MIN_TRANSFER_AMOUNT, refuseWith('transfer_below_minimum'))
      .max(MAX_TRANSFER_AMOUNT, refuseWith('transfer_above_limit')),
    note: createOptionalTextSchema(MAX_NOTE_LENGTH).default(''),
    scheduledAt: instantInputSchema.optional(),
    recurrence: z.enum(RECURRENCES).default('none'),
    endDate: dateSchema.optional(),
  })
  .check(applyRule(['scheduledAt', 'recurrence', 'endDate'], (terms) => checkSeries(terms)));
export type TransferTermsInput = z.input<typeof transferTermsSchema>;
export type TransferTerms = z.output<typeof transferTermsSchema>;

export const transferInputSchema = transferTermsSchema.safeExtend({
  ...bankAccountSchema.shape,
  /** The name that the user saw. It must equal the one that the server's own lookup stored. */
  accountName: createTextSchema(200),
});
export type TransferInput = z.output<typeof transferInputSchema>;

export const bankReferenceSchema = z.object({ bankReference: createTextSchema(64) });

/** Both dates are inclusive. */
export const dateRangeSchema = z.object({ fromDate: dateSchema, toDate: dateSchema });
export type DateRange = z.output<typeof dateRangeSchema>;
