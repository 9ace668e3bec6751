import { z } from 'zod';
import { ACCESS } from '../api/access';
import type { Routes } from '../api/route';
import {
  createPageSchema,
  idParamsSchema,
  instantSchema,
  rupiahSchema,
  searchQuerySchema,
} from '../api/schemas';
import { bankReferenceSchema } from './inputs';
import { transferSchema } from './schemas';
import { BANK_STATES, BLOCKED_BANK_STATES } from './status';

const reviewedTransferSchema = transferSchema.omit({ balanceAfter: true }).extend({
  senderName: z.string(),
  /** The number of payment requests that the bank may have received. */
  sendCount: z.int(),
  bankState: z.enum(BANK_STATES).nullable(),
  bankStateAt: instantSchema.nullable(),
});
export type ReviewedTransfer = z.output<typeof reviewedTransferSchema>;

const blockedTransfersSchema = z.object({
  bankState: z.enum(BLOCKED_BANK_STATES),
  count: z.int(),
  total: rupiahSchema,
});
export type BlockedTransfers = z.output<typeof blockedTransfersSchema>;

const reviewAction = {
  method: 'POST',
  access: ACCESS.reviewer,
  params: idParamsSchema,
  response: reviewedTransferSchema,
} as const;

export const transferReviewRoutes = {
  listTransferQueue: {
    method: 'GET',
    path: '/review/transfers',
    summary: 'List transfers unresolved for an hour, or find any by a reference or account number',
    access: ACCESS.reviewer,
    query: searchQuerySchema,
    response: createPageSchema(reviewedTransferSchema).extend({
      blocked: z.array(blockedTransfersSchema),
    }),
  },
  getReviewedTransfer: {
    ...reviewAction,
    method: 'GET',
    path: '/review/transfers/:id',
    summary: "Get a transfer with its sender and the bank's latest answer",
  },
  recheckTransfer: {
    ...reviewAction,
    path: '/review/transfers/:id/recheck',
    summary: 'Run the next attempt of a processing transfer now',
  },
  settleTransfer: {
    ...reviewAction,
    path: '/review/transfers/:id/settle',
    summary: "Record, with the bank's reference, that the bank paid a processing transfer",
    kind: 'money',
    body: bankReferenceSchema,
  },
  refundTransfer: {
    ...reviewAction,
    path: '/review/transfers/:id/refund',
    summary: "Refund, with the bank's reference, a processing transfer that the bank never paid",
    kind: 'money',
    body: bankReferenceSchema,
  },
  returnTransfer: {
    ...reviewAction,
    path: '/review/transfers/:id/return',
    summary: "Refund, with the bank's reference, a done transfer that the bank sent back",
    kind: 'money',
    body: bankReferenceSchema,
  },
} as const satisfies Routes;
