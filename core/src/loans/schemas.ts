import { z } from 'zod';
import { dateSchema, decimalSchema, idSchema, instantSchema, rupiahSchema } from '../api/schemas';
import { documentSchema } from '../documents/routes';
import { BANDS } from '../score/bands';
import { INSTALLMENT_STATUSES } from './arrears';
import { termsSchema } from './inputs';
import { LOAN_PRODUCTS } from './limits';
import { CANCEL_CAUSES, LOAN_ACTIONS, LOAN_STATUSES } from './status';

export const simulationSchema = termsSchema.extend({
  amount: rupiahSchema,
  tenor: z.int(),
  interest: decimalSchema,
  total: decimalSchema,
  monthlyInstallment: decimalSchema,
  originationFee: decimalSchema,
  netReceived: decimalSchema,
  schedule: z.array(z.object({ no: z.int(), amount: rupiahSchema })),
  yearlyCost: decimalSchema.nullable(),
  investorYield: decimalSchema,
});

const installmentSchema = z.object({
  no: z.int(),
  dueDate: dateSchema,
  amount: rupiahSchema,
  status: z.enum(INSTALLMENT_STATUSES),
  paidAt: instantSchema.nullable(),
  repaymentId: idSchema.nullable(),
});
export type Installment = z.output<typeof installmentSchema>;

export const loanPaymentSchema = z.object({
  id: idSchema,
  loanId: idSchema,
  amount: rupiahSchema,
  principal: rupiahSchema,
  interest: rupiahSchema,
  firstInstallmentNo: z.int(),
  lastInstallmentNo: z.int(),
  isAutomatic: z.boolean(),
  /** What was left to repay after this payment. */
  remainingAmount: rupiahSchema,
  paidAt: instantSchema,
});
export type LoanPayment = z.output<typeof loanPaymentSchema>;

export const loanEventSchema = z.object({
  action: z.enum(LOAN_ACTIONS),
  status: z.enum(LOAN_STATUSES),
  at: instantSchema,
});
export type LoanEvent = z.output<typeof loanEventSchema>;

/** Until approval, the terms are the requested ones. `simulateLoan` accepts this shape. */
export const loanSummarySchema = termsSchema.extend({
  id: idSchema,
  product: z.enum(LOAN_PRODUCTS),
  status: z.enum(LOAN_STATUSES),
  amount: rupiahSchema,
  tenor: z.int(),
  /** Null for a salary advance. */
  purpose: z.string().nullable(),
  /** The employee, for a salary advance. */
  beneficiaryName: z.string().nullable(),
  grade: z.enum(BANDS),
  isFastTrack: z.boolean(),
  fundedAmount: rupiahSchema,
  totalAmount: rupiahSchema,
  repaidAmount: rupiahSchema,
  paidInstallmentCount: z.int(),
  nextDueDate: dateSchema.nullable(),
  daysLate: z.int(),
  /** When the current status times out and the loan is cancelled. */
  expiresAt: instantSchema.nullable(),
  submittedAt: instantSchema,
  statusChangedAt: instantSchema,
});
export type LoanSummary = z.output<typeof loanSummarySchema>;

export const loanDetailSchema = loanSummarySchema.extend({
  /** A reviewer's words for a rejection, a cancellation, a late mark or a default. */
  reason: z.string().nullable(),
  cancelCause: z.enum(CANCEL_CAUSES).nullable(),
  requestedTerms: termsSchema,
  invoiceNo: z.string().nullable(),
  clientName: z.string().nullable(),
  invoiceValue: rupiahSchema.nullable(),
  invoiceDue: dateSchema.nullable(),
  isAutoPayEnabled: z.boolean(),
  isMarkedLate: z.boolean(),
  defaultedAt: instantSchema.nullable(),
  /** A document id, from the moment the loan is listed. */
  agreementId: idSchema.nullable(),
  documents: z.array(documentSchema),
  installments: z.array(installmentSchema),
  repayments: z.array(loanPaymentSchema),
  events: z.array(loanEventSchema),
});
export type LoanDetail = z.output<typeof loanDetailSchema>;

export const upcomingInstallmentSchema = installmentSchema
  .pick({ no: true, dueDate: true, amount: true, status: true })
  .extend({
    loanId: idSchema,
    product: z.enum(LOAN_PRODUCTS),
    tenor: z.int(),
    isAutoPayEnabled: z.boolean(),
  });
export type UpcomingInstallment = z.output<typeof upcomingInstallmentSchema>;

export const borrowerSummarySchema = z.object({
  /** Loans of every product that are disbursed and not yet paid. */
  activeLoanCount: z.int(),
  /** Applications that are neither disbursed nor ended. */
  pendingLoanCount: z.int(),
  /** Active and pending loans together. */
  openLoanCounts: z.record(z.enum(LOAN_PRODUCTS), z.int()),
  /** What is left to repay of the active loans. */
  remainingAmount: rupiahSchema,
  /** The oldest unpaid installment of any loan. */
  nextInstallment: upcomingInstallmentSchema.nullable(),
  /** The business's latest credit score. */
  score: z.object({ score: z.int(), band: z.enum(BANDS) }).nullable(),
  /** The unanswered offer that expires first. */
  offer: z
    .object({
      loanId: idSchema,
      product: z.enum(LOAN_PRODUCTS),
      amount: rupiahSchema,
      expiresAt: instantSchema,
    })
    .nullable(),
});
export type BorrowerSummary = z.output<typeof borrowerSummarySchema>;
