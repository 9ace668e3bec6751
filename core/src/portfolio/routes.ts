import { z } from 'zod';
import { ACCESS } from '../api/access';
import type { Routes } from '../api/route';
import { instantSchema, monthSchema, rupiahSchema } from '../api/schemas';
import { payoutShareSchema } from '../funding/schemas';

export const RETURNS_MONTH_COUNT = 12;

/** `plan` is the unplaced money of an auto-funding plan. */
export const ASSET_CLASSES = ['loans', 'plan', 'gold', 'bonds'] as const;
export type AssetClass = (typeof ASSET_CLASSES)[number];

export const PRINCIPAL_STATES = ['current', 'undisbursed', 'late', 'defaulted'] as const;
export type PrincipalState = (typeof PRINCIPAL_STATES)[number];

const portfolioSchema = z.object({
  /** The sum of `holdings`. Defaulted principal is left out. */
  totalValue: rupiahSchema,
  holdings: z.record(z.enum(ASSET_CLASSES), rupiahSchema),
  /** Outstanding principal, by the state of the loan. */
  loanPrincipal: z.record(z.enum(PRINCIPAL_STATES), rupiahSchema),
  /** The total value at weekly intervals, ending now. */
  history: z.array(z.object({ at: instantSchema, value: rupiahSchema })),
  /** Received in the last `RETURNS_MONTH_COUNT` months. */
  returns: z.object({
    loans: payoutShareSchema,
    coupons: z.object({ gross: rupiahSchema, tax: rupiahSchema }),
    /** Realized by sales. A loss is negative. */
    goldGain: rupiahSchema,
    /** Interest, coupons and `goldGain`, after tax. */
    netEarnings: rupiahSchema,
  }),
  /** Principal and earnings after tax, from this month on. Late and defaulted loans are left out. */
  upcoming: z.array(z.object({ month: monthSchema, loans: rupiahSchema, bonds: rupiahSchema })),
});
export type Portfolio = z.output<typeof portfolioSchema>;
export type LoanPrincipal = Portfolio['loanPrincipal'];

export const portfolioRoutes = {
  getPortfolio: {
    method: 'GET',
    path: '/portfolio',
    summary: "Get the value, history, returns and coming payments of the caller's investments",
    access: ACCESS.verifiedInvestor,
    response: portfolioSchema,
  },
} as const satisfies Routes;
