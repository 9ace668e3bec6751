import { z } from 'zod';
import { dateSchema, decimalSchema, idSchema, instantSchema, rupiahSchema } from '../api/schemas';
import { LOAN_PRODUCTS } from '../loans/limits';
import { LOAN_STATUSES, type LoanAction } from '../loans/status';
import { BANDS } from '../score/bands';
import { cashFlowSummarySchema } from '../statements/schemas';
import { BUSINESS_TYPES } from '../users/business-types';

/** A loan as investors see it: no document, ID number, employee name or reviewer's reason. */
export const listingSchema = z.object({
  id: idSchema,
  status: z.enum(LOAN_STATUSES),
  businessName: z.string(),
  businessType: z.enum(BUSINESS_TYPES),
  product: z.enum(LOAN_PRODUCTS),
  /** Null for a salary advance. */
  purpose: z.string().nullable(),
  grade: z.enum(BANDS),
  annualRate: decimalSchema,
  investorYield: decimalSchema,
  tenor: z.int(),
  amount: rupiahSchema,
  fundedAmount: rupiahSchema,
  expiresAt: instantSchema.nullable(),
});
export type Listing = z.output<typeof listingSchema>;

/** Covers the business's other loans. */
const repaymentRecordSchema = z.object({
  paidLoanCount: z.int(),
  outstandingLoanCount: z.int(),
  defaultCount: z.int(),
  onTimeInstallmentCount: z.int(),
  /** Paid after the due date, or overdue now. */
  lateInstallmentCount: z.int(),
});
export type RepaymentRecord = z.output<typeof repaymentRecordSchema>;

export const factSheetSchema = listingSchema.extend({
  isOpen: z.boolean(),
  isOwnBusiness: z.boolean(),
  isFirstFunding: z.boolean(),
  /** What the caller has put into this loan. */
  stake: rupiahSchema,
  investorCount: z.int(),
  joinedAt: instantSchema,
  installmentAmounts: z.array(rupiahSchema),
  taxRate: decimalSchema,
  /** Null once the listing has closed: the business's later affairs are not public. */
  repaymentRecord: repaymentRecordSchema.nullable(),
  /** Null if no statement was readable, and once the listing has closed. */
  cashFlow: cashFlowSummarySchema.nullable(),
});
export type FactSheet = z.output<typeof factSheetSchema>;

export const fundingSchema = z.object({
  id: idSchema,
  loanId: idSchema,
  amount: rupiahSchema,
  source: z.enum(['manual', 'auto']),
  createdAt: instantSchema,
});
export type Funding = z.output<typeof fundingSchema>;

/** `interest` is before tax. */
export const payoutShareSchema = z.object({
  principal: rupiahSchema,
  interest: rupiahSchema,
  tax: rupiahSchema,
});

/** All of one investor's fundings in one loan. `id` is the loan's id. */
export const positionSchema = listingSchema.extend({
  stake: rupiahSchema,
  /** The part of `stake` that auto-funding placed. */
  autoStake: rupiahSchema,
  outstandingPrincipal: rupiahSchema,
  /** The sum of the payouts, after tax. */
  returnsPaid: rupiahSchema,
  paidInstallmentCount: z.int(),
  nextDueDate: dateSchema.nullable(),
  daysLate: z.int(),
  fundedAt: instantSchema,
});
export type Position = z.output<typeof positionSchema>;

/** The loan events that investors see. */
export const NEWS_ACTIONS = [
  'list',
  'fill',
  'disburse',
  'mark_late',
  'cure',
  'mark_defaulted',
  'settle',
  'cancel',
] as const satisfies LoanAction[];
export type NewsAction = (typeof NEWS_ACTIONS)[number];

const expectedPayoutSchema = payoutShareSchema.extend({ no: z.int(), dueDate: dateSchema });
export type ExpectedPayout = z.output<typeof expectedPayoutSchema>;

export const positionDetailSchema = positionSchema.extend({
  /** Newest first. */
  payouts: z.array(payoutShareSchema.extend({ repaymentId: idSchema, paidAt: instantSchema })),
  /** One per unpaid installment. Empty until disbursement fixes the dates. */
  expectedPayouts: z.array(expectedPayoutSchema),
  /** Newest first. */
  news: z.array(z.object({ action: z.enum(NEWS_ACTIONS), at: instantSchema })),
});
export type PositionDetail = z.output<typeof positionDetailSchema>;
