import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, rupiahSchema } from '../api/schemas';
import { RECURRENCES } from '../dates/recurrence';
import { PAYMENT_METHODS } from './methods';
import { LINK_STATUSES } from './status';

/** Why a credited payment needs the owner's attention. */
const PAYMENT_FLAGS = ['duplicate', 'late', 'after_cancellation', 'different_amount'] as const;
export type PaymentFlag = (typeof PAYMENT_FLAGS)[number];

export const paymentLinkSchema = z.object({
  id: idSchema,
  invoiceNo: z.string(),
  businessName: z.string(),
  amount: rupiahSchema,
  /** The sum of the payments made through the link. "Mark as paid" does not change it. */
  receivedAmount: rupiahSchema,
  description: z.string(),
  customerName: z.string(),
  customerEmail: z.string(),
  methods: z.array(z.enum(PAYMENT_METHODS)),
  dueDate: dateSchema,
  recurrence: z.enum(RECURRENCES),
  endDate: dateSchema.nullable(),
  status: z.enum(LINK_STATUSES),
  url: z.string(),
  isMarkedPaid: z.boolean(),
  paidAt: instantSchema.nullable(),
  emailedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type PaymentLink = z.output<typeof paymentLinkSchema>;

const linkPaymentSchema = z.object({
  id: idSchema,
  method: z.enum(PAYMENT_METHODS),
  amount: rupiahSchema,
  flag: z.enum(PAYMENT_FLAGS).nullable(),
  receivedAt: instantSchema,
});
export type LinkPayment = z.output<typeof linkPaymentSchema>;

export const paymentLinkDetailSchema = paymentLinkSchema.extend({
  /** The most recent payments, newest first. */
  payments: z.array(linkPaymentSchema),
  nextLink: z.object({ id: idSchema, dueDate: dateSchema }).nullable(),
});
export type PaymentLinkDetail = z.output<typeof paymentLinkDetailSchema>;

export const openLinkTotalsSchema = z.object({
  openCount: z.int(),
  outstandingAmount: rupiahSchema,
});
export type OpenLinkTotals = z.output<typeof openLinkTotalsSchema>;
