import { z } from 'zod';
import {
  dateSchema,
  decimalSchema,
  figuresSchema,
  idSchema,
  monthSchema,
  rupiahSchema,
} from '../api/schemas';
import { statementProblems } from './refusals';

export type StatementProblemCode = keyof typeof statementProblems;

const statementProblemSchema = z.object({
  code: z.enum(Object.keys(statementProblems) as StatementProblemCode[]),
  figures: figuresSchema.optional(),
});
export type StatementProblem = z.output<typeof statementProblemSchema>;

/** The first row whose amount does not lead to the balance that the file prints. */
const balanceBreakSchema = z.object({
  date: dateSchema,
  line: z.int(),
  printedAmount: decimalSchema,
  /** The amount that the balances around the row imply. */
  impliedAmount: decimalSchema,
});
export type BalanceBreak = z.output<typeof balanceBreakSchema>;

/** Banks print sen, so these amounts are decimals. */
const statementSummarySchema = z.object({
  holder: z.string().nullable(),
  accountNo: z.string().nullable(),
  rowCount: z.int(),
  firstDate: dateSchema,
  lastDate: dateSchema,
  totalIn: decimalSchema,
  totalOut: decimalSchema,
  /** Null if the file prints no balance. */
  closingBalance: decimalSchema.nullable(),
  balanceBreak: balanceBreakSchema.nullable(),
});
export type StatementSummary = z.output<typeof statementSummarySchema>;

/** It has a `summary` if it was read, a `problem` if it could not be, and neither before any attempt. */
export const statementSchema = z.object({
  /** The id of its document. */
  id: idSchema,
  fileName: z.string(),
  summary: statementSummarySchema.nullable(),
  problem: statementProblemSchema.nullable(),
  isAttached: z.boolean(),
});
export type Statement = z.output<typeof statementSchema>;

export const statementRowSchema = z.object({
  id: z.string(),
  line: z.int(),
  date: dateSchema,
  description: z.string(),
  amount: decimalSchema,
  balance: decimalSchema.nullable(),
});
export type StatementRow = z.output<typeof statementRowSchema>;

export const cashFlowSummarySchema = z.object({
  months: z.array(z.object({ month: monthSchema, cashIn: rupiahSchema, cashOut: rupiahSchema })),
  averageMonthlyIn: rupiahSchema,
  averageMonthlyOut: rupiahSchema,
});
export type CashFlowSummary = z.output<typeof cashFlowSummarySchema>;

/** `months` is as the banks print it. The averages leave out `excludedAmount` and its way out. */
const cashFlowSchema = cashFlowSummarySchema.extend({
  firstDate: dateSchema,
  lastDate: dateSchema,
  rowCount: z.int(),
  /** Money in that is not revenue: loan proceeds, and money that went straight out again. */
  excludedAmount: rupiahSchema,
});
export type CashFlow = z.output<typeof cashFlowSchema>;

export const cashFlowReviewSchema = z.object({
  /** Null while no statement could be read. */
  cashFlow: cashFlowSchema.nullable(),
  missingMonths: z.array(monthSchema),
  statements: z.array(statementSchema.extend({ hasOtherHolder: z.boolean() })),
});
export type CashFlowReview = z.output<typeof cashFlowReviewSchema>;
