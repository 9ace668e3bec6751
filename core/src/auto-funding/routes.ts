import { z } from 'zod';
import { ACCESS } from '../api/access';
import type { Routes } from '../api/route';
import {
  amountSchema,
  createPageSchema,
  decimalSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  percentSchema,
  rupiahSchema,
} from '../api/schemas';
import { checkFundingMultiple } from '../funding/rules';
import { LOAN_STATUSES } from '../loans/status';
import { applyRule } from '../refusals/schema-issues';
import { BANDS } from '../score/bands';
import { RISK_PREFERENCES } from './limits';
import { checkYieldBand, YIELD_BAND_FIELDS } from './rules';
import { PLAN_STATUSES } from './status';

const planSettingsSchema = z.object({
  amount: amountSchema,
  risk: z.enum(RISK_PREFERENCES),
  minYield: percentSchema,
  maxYield: percentSchema,
});
export type PlanSettings = z.output<typeof planSettingsSchema>;

const PLAN_SETTINGS_CHECKS = [
  applyRule<PlanSettings>(['amount'], ({ amount }) => checkFundingMultiple(amount)),
  applyRule<PlanSettings>(YIELD_BAND_FIELDS, checkYieldBand),
];

const planRequestSchema = planSettingsSchema
  .extend({
    /** Must be true if the investor has never funded a loan. */
    acknowledgesRisk: z.boolean().optional(),
  })
  .check(...PLAN_SETTINGS_CHECKS);
export type PlanRequest = z.output<typeof planRequestSchema>;

const planSchema = planSettingsSchema.extend({
  id: idSchema,
  status: z.enum(PLAN_STATUSES),
  /** Set aside and not in any loan. */
  unplacedAmount: rupiahSchema,
  /** What stopping returned to the balance. */
  returnedAmount: rupiahSchema,
  startedAt: instantSchema,
  stoppedAt: instantSchema.nullable(),
});
export type AutoPlan = z.output<typeof planSchema>;

/** An amount for one loan, with the figures that explain it. */
const allocationDecisionSchema = z.object({
  loanId: idSchema,
  businessName: z.string(),
  grade: z.enum(BANDS),
  investorYield: decimalSchema,
  expectedLoss: decimalSchema,
  /** The number of matching loans among which this one ranked first. */
  candidateCount: z.int(),
  amount: rupiahSchema,
  limitedBy: z.enum(['loan_cap', 'needed_amount', 'unplaced_amount']),
});
export type AllocationDecision = z.output<typeof allocationDecisionSchema>;

const allocationSchema = allocationDecisionSchema.extend({
  id: idSchema,
  loanStatus: z.enum(LOAN_STATUSES),
  createdAt: instantSchema,
});
export type Allocation = z.output<typeof allocationSchema>;

const planPreviewSchema = z.object({
  openCount: z.int(),
  /** The yields of the open loans in the plan's grades. Null if there is no such loan. */
  yieldRange: z.object({ lowest: decimalSchema, highest: decimalSchema }).nullable(),
  matchCount: z.int(),
  placeableAmount: rupiahSchema,
  /** The first few, in ranking order. */
  decisions: z.array(allocationDecisionSchema),
});
export type PlanPreview = z.output<typeof planPreviewSchema>;

export const autoFundingRoutes = {
  getLatestPlan: {
    method: 'GET',
    path: '/auto-funding',
    summary: "Get the caller's running or most recent auto-funding plan",
    access: ACCESS.verifiedInvestor,
    response: z.object({ plan: planSchema.nullable(), isFirstFunding: z.boolean() }),
  },
  listAllocations: {
    method: 'GET',
    path: '/auto-funding/allocations',
    summary: "List the fundings that the caller's plans made, with their reasons",
    access: ACCESS.verifiedInvestor,
    query: pageQuerySchema,
    response: createPageSchema(allocationSchema),
  },
  getExpectedLosses: {
    method: 'GET',
    path: '/auto-funding/expected-losses',
    summary: 'Get the expected loss of each grade, in percent a year',
    access: ACCESS.verifiedInvestor,
    response: z.record(z.enum(BANDS), decimalSchema),
  },
  previewPlan: {
    method: 'GET',
    path: '/auto-funding/preview',
    summary: 'Preview what a plan with these settings would fund now',
    access: ACCESS.verifiedInvestor,
    query: planSettingsSchema
      .extend({ amount: z.coerce.number<number>().pipe(amountSchema) })
      .check(...PLAN_SETTINGS_CHECKS),
    response: planPreviewSchema,
  },
  startPlan: {
    method: 'POST',
    path: '/auto-funding/plans',
    summary: 'Start a plan and set its amount aside',
    access: ACCESS.verifiedInvestor,
    kind: 'money',
    body: planRequestSchema,
    response: planSchema,
  },
  stopPlan: {
    method: 'POST',
    path: '/auto-funding/plans/:id/stop',
    summary: 'Stop a plan and return its unplaced money to the balance',
    access: ACCESS.verifiedInvestor,
    kind: 'money',
    isAllowedAfterPinReset: true,
    params: idParamsSchema,
    response: planSchema,
  },
} as const satisfies Routes;
