import { z } from 'zod';
import { ACCESS } from '../api/access';
import { requestIdSchema } from '../api/request-id';
import type { Routes } from '../api/route';
import {
  amountSchema,
  createPageSchema,
  createTextSchema,
  dateSchema,
  emailSchema,
  idParamsSchema,
  pageQuerySchema,
  rupiahSchema,
} from '../api/schemas';
import { RECURRENCES } from '../dates/recurrence';
import { documentSchema } from '../documents/routes';
import { applyRule, refuseWith } from '../refusals/schema-issues';
import { MAX_LINK_DESCRIPTION_LENGTH, MIN_LINK_AMOUNT } from './limits';
import { PAYMENT_METHODS } from './methods';
import { checkLinkEndDate } from './rules';
import { openLinkTotalsSchema, paymentLinkDetailSchema, paymentLinkSchema } from './schemas';
import { LINK_STATUSES } from './status';

const newLinkSchema = z
  .object({
    requestId: requestIdSchema,
    amount: amountSchema.min(MIN_LINK_AMOUNT, refuseWith('link_amount_too_small')),
    description: createTextSchema(MAX_LINK_DESCRIPTION_LENGTH),
    customerName: createTextSchema(100),
    customerEmail: emailSchema,
    methods: z.array(z.enum(PAYMENT_METHODS)).min(1, refuseWith('link_method_required')),
    dueDate: dateSchema,
    recurrence: z.enum(RECURRENCES).default('none'),
    /** Required for a series, and ignored otherwise. No link of the series is due after it. */
    endDate: dateSchema.nullish(),
  })
  .check(applyRule(['dueDate', 'recurrence', 'endDate'], checkLinkEndDate));
export type NewLinkValues = z.input<typeof newLinkSchema>;
export type NewLinkInput = z.output<typeof newLinkSchema>;

const linkListQuerySchema = pageQuerySchema.extend({ status: z.enum(LINK_STATUSES).optional() });
export type LinkListQuery = z.output<typeof linkListQuerySchema>;

const ownLinkRoute = { access: ACCESS.verifiedBusiness, params: idParamsSchema } as const;

export const paymentLinkRoutes = {
  createPaymentLink: {
    method: 'POST',
    path: '/payment-links',
    summary: 'Create a payment link with a numbered invoice, or the first link of a series',
    access: ACCESS.verifiedBusiness,
    body: newLinkSchema,
    response: paymentLinkDetailSchema,
  },
  listPaymentLinks: {
    method: 'GET',
    path: '/payment-links',
    summary: 'List payment links, newest first',
    access: ACCESS.verifiedBusiness,
    query: linkListQuerySchema,
    response: createPageSchema(paymentLinkSchema),
  },
  getPaymentLinkTotals: {
    method: 'GET',
    path: '/payment-links/totals',
    summary: 'Get the amount outstanding on open links and the amount collected in 30 days',
    access: ACCESS.verifiedBusiness,
    response: openLinkTotalsSchema.extend({
      collectedAmount: rupiahSchema,
      /** False while the operator has no bank configured. */
      isAvailable: z.boolean(),
    }),
  },
  getPaymentLink: {
    ...ownLinkRoute,
    method: 'GET',
    path: '/payment-links/:id',
    summary: 'Get a link with its payments and the next link of its series',
    response: paymentLinkDetailSchema,
  },
  markPaymentLinkPaid: {
    ...ownLinkRoute,
    method: 'POST',
    path: '/payment-links/:id/mark-paid',
    summary: 'Record a payment made elsewhere; it credits nothing',
    response: paymentLinkDetailSchema,
  },
  cancelPaymentLink: {
    ...ownLinkRoute,
    method: 'POST',
    path: '/payment-links/:id/cancel',
    summary: 'Cancel an open link and end its series',
    response: paymentLinkDetailSchema,
  },
  emailPaymentLink: {
    ...ownLinkRoute,
    method: 'POST',
    path: '/payment-links/:id/email',
    summary: 'Email an open link and its invoice to the customer',
    response: paymentLinkDetailSchema,
  },
  downloadInvoice: {
    ...ownLinkRoute,
    method: 'GET',
    path: '/payment-links/:id/invoice',
    summary: 'Download the invoice as a PDF',
    kind: 'download',
  },
  storeInvoiceDocument: {
    ...ownLinkRoute,
    method: 'POST',
    path: '/payment-links/:id/invoice-document',
    summary: "Store an open link's invoice as a document for an invoice-financing application",
    response: documentSchema,
  },
} as const satisfies Routes;
