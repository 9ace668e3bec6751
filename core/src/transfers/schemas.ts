import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, rupiahSchema } from '../api/schemas';
import { RECURRENCES } from '../dates/recurrence';
import { FAILURE_REASONS } from './failures';
import { TRANSFER_STATUSES } from './status';

const beneficiarySchema = z.object({
  bankCode: z.string(),
  accountNo: z.string(),
  accountName: z.string(),
});
export type Beneficiary = z.output<typeof beneficiarySchema>;

export const payeeSchema = beneficiarySchema.extend({
  id: idSchema,
  isSaved: z.boolean(),
  /** When the bank last confirmed `accountName`. */
  confirmedAt: instantSchema,
});
export type Payee = z.output<typeof payeeSchema>;

export const transferSchema = beneficiarySchema.extend({
  id: idSchema,
  accountId: idSchema,
  payeeId: idSchema,
  /** Names the payment at the bank, across every retry. */
  reference: z.string(),
  amount: rupiahSchema,
  fee: rupiahSchema,
  note: z.string(),
  status: z.enum(TRANSFER_STATUSES),
  scheduledAt: instantSchema.nullable(),
  recurrence: z.enum(RECURRENCES),
  endDate: dateSchema.nullable(),
  /** When it is due while it is scheduled; afterwards, when it ran or was cancelled. */
  effectiveAt: instantSchema,
  settledAt: instantSchema.nullable(),
  /** Null for a failure that took no money. */
  refundedAt: instantSchema.nullable(),
  failureReason: z.enum(FAILURE_REASONS).nullable(),
  bankReference: z.string().nullable(),
  /** The balance right after the debit. Null until then. */
  balanceAfter: rupiahSchema.nullable(),
});
export type Transfer = z.output<typeof transferSchema>;
