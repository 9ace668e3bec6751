import { z } from 'zod';
import { ACCESS } from '../api/access';
import type { Routes } from '../api/route';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  rupiahSchema,
  searchQuerySchema,
} from '../api/schemas';
import {
  bankAccountSchema,
  dateRangeSchema,
  transferInputSchema,
  transferTermsSchema,
} from './inputs';
import { transferReviewRoutes } from './review-routes';
import { payeeSchema, transferSchema } from './schemas';
import { TRANSFER_STATUSES } from './status';

const transferListQuerySchema = searchQuerySchema.extend({
  /** `past` is every status but `scheduled`. */
  status: z.enum([...TRANSFER_STATUSES, 'past']).optional(),
  payeeId: idSchema.optional(),
  ...dateRangeSchema.partial().shape,
});
export type TransferListQuery = z.output<typeof transferListQuerySchema>;

const scheduleSummarySchema = z.object({ count: z.int(), total: rupiahSchema });
export type ScheduleSummary = z.output<typeof scheduleSummarySchema>;

const cancellationSchema = z.object({ scope: z.enum(['occurrence', 'series']).default('series') });
export type CancellationScope = z.output<typeof cancellationSchema>['scope'];

const access = ACCESS.verifiedCustomer;
const ownPayee = { path: '/payees/:id', access, params: idParamsSchema, response: payeeSchema };
const ownTransfer = { access, params: idParamsSchema, response: transferSchema };

export const transferRoutes = {
  lookUpPayee: {
    method: 'POST',
    path: '/transfers/lookup',
    summary: "Ask the bank for an account's name, which a transfer to it requires",
    access,
    body: bankAccountSchema,
    response: payeeSchema,
  },
  listPayees: {
    method: 'GET',
    path: '/payees',
    summary: 'List saved payees, then recent ones',
    access,
    query: searchQuerySchema,
    response: createPageSchema(payeeSchema),
  },
  getPayee: { ...ownPayee, method: 'GET', summary: 'Get a payee' },
  updatePayee: {
    ...ownPayee,
    method: 'PATCH',
    summary: 'Save a payee, or stop saving it',
    body: z.object({ isSaved: z.boolean() }),
  },
  removePayee: {
    ...ownPayee,
    method: 'DELETE',
    summary: 'Remove a payee from the list; its transfers are unaffected',
  },
  createTransfer: {
    method: 'POST',
    path: '/transfers',
    summary: 'Send money now, or schedule it once or repeatedly',
    access,
    kind: 'money',
    body: transferInputSchema,
    response: transferSchema,
  },
  listTransfers: {
    method: 'GET',
    path: '/transfers',
    summary: 'List transfers, latest first',
    access,
    query: transferListQuerySchema,
    response: createPageSchema(transferSchema),
  },
  listScheduledTransfers: {
    method: 'GET',
    path: '/transfers/scheduled',
    summary:
      'List scheduled transfers, soonest first, with the count and total of the next 30 days',
    access,
    query: pageQuerySchema,
    response: createPageSchema(transferSchema).extend({ outlook: scheduleSummarySchema }),
  },
  getTransfer: { ...ownTransfer, method: 'GET', path: '/transfers/:id', summary: 'Get a transfer' },
  editTransfer: {
    ...ownTransfer,
    method: 'PUT',
    path: '/transfers/:id',
    summary: 'Replace the terms of a scheduled transfer and its repeats; `scheduledAt` is required',
    kind: 'money',
    body: transferTermsSchema,
  },
  cancelTransfer: {
    ...ownTransfer,
    method: 'POST',
    path: '/transfers/:id/cancel',
    summary: 'Cancel a scheduled transfer with its repeats, or only this occurrence',
    body: cancellationSchema,
  },
  downloadTransferReceipt: {
    method: 'GET',
    path: '/transfers/:id/receipt',
    summary: 'Download the receipt as a PDF',
    access,
    kind: 'download',
    params: idParamsSchema,
  },
  ...transferReviewRoutes,
} as const satisfies Routes;
