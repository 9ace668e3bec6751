import { z } from 'zod';
import { ACCESS } from '../api/access';
import type { Routes } from '../api/route';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../api/schemas';
import { applicationInputSchema, simulationInputSchema } from './inputs';
import { MAX_TENOR } from './limits';
import {
  borrowerSummarySchema,
  loanDetailSchema,
  loanPaymentSchema,
  loanSummarySchema,
  simulationSchema,
  upcomingInstallmentSchema,
} from './schemas';

const loanListQuerySchema = pageQuerySchema.extend({
  group: z.enum(['pending', 'outstanding', 'closed']).optional(),
});
export type LoanListQuery = z.output<typeof loanListQuerySchema>;

/** The oldest unpaid installment as the caller saw it, so that a stale screen pays nothing extra. */
const repaymentInputSchema = z.object({ installmentNo: z.int().min(1).max(MAX_TENOR) });

export const loanRoutes = {
  simulateLoan: {
    method: 'POST',
    path: '/loans/simulate',
    summary: 'Calculate installments, fees and the true yearly cost',
    access: ACCESS.verifiedCustomer,
    body: simulationInputSchema,
    response: simulationSchema,
  },
  applyForLoan: {
    method: 'POST',
    path: '/loans',
    summary: 'Submit a cash or invoice application',
    access: ACCESS.verifiedBusiness,
    body: applicationInputSchema,
    response: loanDetailSchema,
  },
  listLoans: {
    method: 'GET',
    path: '/loans',
    summary: "List the business's loans, newest first",
    access: ACCESS.verifiedBusiness,
    query: loanListQuerySchema,
    response: createPageSchema(loanSummarySchema),
  },
  getBorrowerSummary: {
    method: 'GET',
    path: '/loans/summary',
    summary: "Get the totals of the business's open loans, its next installment and any offer",
    access: ACCESS.verifiedBusiness,
    response: borrowerSummarySchema,
  },
  listUpcomingInstallments: {
    method: 'GET',
    path: '/loans/installments',
    summary: 'List up to 64 unpaid installments of all loans, soonest first',
    access: ACCESS.verifiedBusiness,
    response: z.object({ items: z.array(upcomingInstallmentSchema) }),
  },
  getLoan: {
    method: 'GET',
    path: '/loans/:id',
    summary: 'Get a loan with its schedule, repayments and history',
    access: ACCESS.verifiedBusiness,
    params: idParamsSchema,
    response: loanDetailSchema,
  },
  downloadDraftAgreement: {
    method: 'GET',
    path: '/loans/:id/draft-agreement',
    summary: 'Download the agreement that accepting the offer would conclude, as a PDF',
    access: ACCESS.verifiedBusiness,
    kind: 'download',
    params: idParamsSchema,
  },
  acceptLoanOffer: {
    method: 'POST',
    path: '/loans/:id/accept',
    summary: "Accept the reviewer's terms, which lists the loan",
    access: ACCESS.verifiedBusiness,
    kind: 'money',
    isAllowedAfterPinReset: true,
    params: idParamsSchema,
    response: loanDetailSchema,
  },
  withdrawLoan: {
    method: 'POST',
    path: '/loans/:id/withdraw',
    summary: 'Decline the offer, or withdraw before disbursement; investors are refunded',
    access: ACCESS.verifiedBusiness,
    params: idParamsSchema,
    response: loanDetailSchema,
  },
  repayInstallment: {
    method: 'POST',
    path: '/loans/:id/repay',
    summary: 'Pay the oldest unpaid installment from the balance',
    access: ACCESS.verifiedBusiness,
    kind: 'money',
    isAllowedAfterPinReset: true,
    params: idParamsSchema,
    body: repaymentInputSchema,
    response: loanPaymentSchema,
  },
  payOffLoan: {
    method: 'POST',
    path: '/loans/:id/pay-off',
    summary: 'Pay every remaining installment, with no fee',
    access: ACCESS.verifiedBusiness,
    kind: 'money',
    isAllowedAfterPinReset: true,
    params: idParamsSchema,
    body: repaymentInputSchema,
    response: loanPaymentSchema,
  },
  downloadLoanReceipt: {
    method: 'GET',
    path: '/loans/:id/receipts/:installmentNo',
    summary: 'Download the receipt of the payment that covered an installment, as a PDF',
    access: ACCESS.verifiedBusiness,
    kind: 'download',
    params: idParamsSchema.extend({
      installmentNo: z.coerce.number<number>().int().min(1).max(MAX_TENOR),
    }),
  },
  enableAutoPay: {
    method: 'PUT',
    path: '/loans/:id/auto-pay',
    summary: 'Pay each installment on its due date, retrying daily',
    access: ACCESS.verifiedBusiness,
    kind: 'money',
    isAllowedAfterPinReset: true,
    params: idParamsSchema,
    response: loanDetailSchema,
  },
  disableAutoPay: {
    method: 'DELETE',
    path: '/loans/:id/auto-pay',
    summary: 'Switch auto-pay off',
    access: ACCESS.verifiedBusiness,
    params: idParamsSchema,
    response: loanDetailSchema,
  },
} as const satisfies Routes;
