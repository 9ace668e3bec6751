import { z } from 'zod';
import { ACCESS } from '../api/access';
import type { Routes } from '../api/route';
import { decimalSchema, instantSchema, rupiahSchema } from '../api/schemas';

const queueSummarySchema = z.object({
  itemCount: z.int(),
  /** When the item that has waited longest entered the queue. Null for an empty queue. */
  oldestQueuedAt: instantSchema.nullable(),
});
export type QueueSummary = z.output<typeof queueSummarySchema>;

/** A set of disbursed loans and their unpaid principal. */
const exposureSchema = z.object({ loanCount: z.int(), principal: rupiahSchema });
export type Exposure = z.output<typeof exposureSchema>;

const loanBookSchema = z.object({
  outstanding: exposureSchema,
  defaulted: exposureSchema,
  arrears: z.array(
    exposureSchema.extend({ minDaysLate: z.int(), maxDaysLate: z.int().nullable() }),
  ),
  /** A percentage. Null while no principal is outstanding. */
  tkb90: decimalSchema.nullable(),
});
export type LoanBook = z.output<typeof loanBookSchema>;

const queueSummariesSchema = z.object({
  verifications: queueSummarySchema,
  applications: queueSummarySchema,
  disbursement: queueSummarySchema,
  overdue: queueSummarySchema,
  transfers: queueSummarySchema,
});
export type QueueSummaries = z.output<typeof queueSummariesSchema>;
/** A queue whose items wait for a reviewer. */
export type WorkQueue = keyof QueueSummaries;

export const reviewOverviewRoutes = {
  getQueueSummaries: {
    method: 'GET',
    path: '/review/queues',
    summary: 'Get the size and the age of each queue that waits for a reviewer',
    access: ACCESS.reviewer,
    response: queueSummariesSchema,
  },
  getLoanBook: {
    method: 'GET',
    path: '/review/loan-book',
    summary: 'Get the outstanding principal, its arrears by days late, and TKB90',
    access: ACCESS.reviewer,
    response: loanBookSchema,
  },
} as const satisfies Routes;
