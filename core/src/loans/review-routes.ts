import { z } from 'zod';
import { ACCESS } from '../api/access';
import type { Routes } from '../api/route';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  reasonSchema,
  rupiahSchema,
  searchQuerySchema,
} from '../api/schemas';
import { businessSchema } from '../users/routes';
import { termsSchema } from './inputs';
import { loanDetailSchema, loanSummarySchema } from './schemas';
import {
  CLOSED_LOAN_STATUSES,
  CURRENT_LOAN_STATUSES,
  OVERDUE_LOAN_STATUSES,
  UNDECIDED_LOAN_STATUSES,
  type LoanStatus,
} from './status';

export const LOAN_QUEUES = [
  'applications',
  'disbursement',
  'overdue',
  'funding',
  'running',
  'closed',
] as const;
export type LoanQueue = (typeof LOAN_QUEUES)[number];

export const LOAN_QUEUE_STATUSES: Record<LoanQueue, readonly LoanStatus[]> = {
  applications: UNDECIDED_LOAN_STATUSES,
  disbursement: ['funded'],
  overdue: OVERDUE_LOAN_STATUSES,
  funding: ['approved', 'listed'],
  running: CURRENT_LOAN_STATUSES,
  closed: CLOSED_LOAN_STATUSES,
};

const loanQueueQuerySchema = searchQuerySchema.extend({ queue: z.enum(LOAN_QUEUES) });
export type LoanQueueQuery = z.output<typeof loanQueueQuerySchema>;

const queuedLoanSchema = loanSummarySchema.extend({ businessName: z.string() });
export type QueuedLoan = z.output<typeof queuedLoanSchema>;

const reviewedLoanSchema = loanDetailSchema.extend({
  business: businessSchema,
  ownerName: z.string().nullable(),
  score: z.int(),
  approvedBy: idSchema.nullable(),
  otherOpenLoans: z.array(loanSummarySchema.extend({ repaidPrincipal: rupiahSchema })),
});
export type ReviewedLoan = z.output<typeof reviewedLoanSchema>;

const reviewAction = {
  method: 'POST',
  access: ACCESS.reviewer,
  params: idParamsSchema,
  response: reviewedLoanSchema,
} as const;

export const loanReviewRoutes = {
  listLoanQueue: {
    method: 'GET',
    path: '/review/loans',
    summary: 'List one queue of loans; before disbursement, fast track first and then oldest first',
    access: ACCESS.reviewer,
    query: loanQueueQuerySchema,
    response: createPageSchema(queuedLoanSchema),
  },
  getReviewedLoan: {
    ...reviewAction,
    method: 'GET',
    path: '/review/loans/:id',
    summary: 'Get a loan with its business, score and other open loans',
  },
  startLoanReview: {
    ...reviewAction,
    path: '/review/loans/:id/start',
    summary: 'Take an application, which moves it to review',
  },
  approveLoan: {
    ...reviewAction,
    path: '/review/loans/:id/approve',
    summary: 'Approve with a rate and fees',
    body: termsSchema,
  },
  rejectLoan: {
    ...reviewAction,
    path: '/review/loans/:id/reject',
    summary: 'Reject with a reason that the borrower sees',
    body: reasonSchema,
  },
  stopLoan: {
    ...reviewAction,
    path: '/review/loans/:id/cancel',
    summary: 'Cancel before disbursement; investors are refunded',
    body: reasonSchema,
  },
  disburseLoan: {
    ...reviewAction,
    path: '/review/loans/:id/disburse',
    summary: 'Credit the net amount and create the schedule',
    kind: 'money',
  },
  markLoanLate: {
    ...reviewAction,
    path: '/review/loans/:id/mark-late',
    summary: 'Mark a running loan late ahead of the calendar',
    body: reasonSchema,
  },
  liftLateMark: {
    ...reviewAction,
    path: '/review/loans/:id/lift-late-mark',
    summary: "Lift a reviewer's late mark",
  },
  markLoanDefaulted: {
    ...reviewAction,
    path: '/review/loans/:id/mark-defaulted',
    summary: 'Mark a late loan defaulted ahead of the calendar',
    body: reasonSchema,
  },
} as const satisfies Routes;
