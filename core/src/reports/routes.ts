import { z } from 'zod';
import { activityEntrySchema } from '../accounts/routes';
import { ACCESS } from '../api/access';
import type { Routes } from '../api/route';
import {
  createPageSchema,
  dateSchema,
  monthParamsSchema,
  pageQuerySchema,
  rupiahSchema,
} from '../api/schemas';
import { targetSchema } from '../api/targets';
import { REPORT_CATEGORIES } from './categories';

// A trend can begin before the first month that `monthSchema` accepts.
const monthTotalsSchema = z.object({
  month: z.string(),
  cashIn: rupiahSchema,
  cashOut: rupiahSchema,
});
export type MonthTotals = z.output<typeof monthTotalsSchema>;

const categoryTotalSchema = z.object({ category: z.enum(REPORT_CATEGORIES), amount: rupiahSchema });
export type CategoryTotal = z.output<typeof categoryTotalSchema>;

const reportSchema = monthTotalsSchema.extend({
  /** Both balances cover the account, the cards and money set aside. */
  openingBalance: rupiahSchema,
  closingBalance: rupiahSchema,
  cashInCategories: z.array(categoryTotalSchema),
  cashOutCategories: z.array(categoryTotalSchema),
  loanCosts: z.object({
    interest: rupiahSchema,
    origination: rupiahSchema,
    adminFee: rupiahSchema,
    insurance: rupiahSchema,
  }),
  returns: z.object({
    loanInterest: rupiahSchema,
    bondCoupons: rupiahSchema,
    goldGain: rupiahSchema,
    tax: rupiahSchema,
  }),
});
export type Report = z.output<typeof reportSchema>;

const reportEntryQuerySchema = pageQuerySchema.extend({ category: z.enum(REPORT_CATEGORIES) });
export type ReportEntryQuery = z.output<typeof reportEntryQuerySchema>;

const outlookSchema = z.object({
  balance: rupiahSchema,
  endDate: dateSchema,
  payments: z.array(
    z.object({
      /** Today for an overdue installment. */
      date: dateSchema,
      amount: rupiahSchema,
      balanceAfter: rupiahSchema,
      /** The payee of a transfer. Null for an installment. */
      payeeName: z.string().nullable(),
      target: targetSchema,
    }),
  ),
  shortfall: z.object({ date: dateSchema, missingAmount: rupiahSchema }).nullable(),
  openLinks: z.object({ count: z.int(), amount: rupiahSchema }),
});
export type Outlook = z.output<typeof outlookSchema>;

const monthRoute = {
  method: 'GET',
  access: ACCESS.verifiedCustomer,
  params: monthParamsSchema,
} as const;

export const reportRoutes = {
  getReport: {
    ...monthRoute,
    path: '/reports/:month',
    summary: "Get a month's cash in and out by category, loan costs and investment returns",
    response: reportSchema,
  },
  getReportTrend: {
    ...monthRoute,
    path: '/reports/:month/trend',
    summary: 'Get cash in and out for the six months that end with this one',
    response: z.object({ months: z.array(monthTotalsSchema) }),
  },
  listReportEntries: {
    ...monthRoute,
    path: '/reports/:month/entries',
    summary: "List the transactions behind one of a month's categories",
    query: reportEntryQuerySchema,
    response: createPageSchema(activityEntrySchema),
  },
  exportReport: {
    ...monthRoute,
    path: '/reports/:month/csv',
    summary: "Stream a month's transactions as CSV",
    kind: 'download',
  },
  getOutlook: {
    method: 'GET',
    path: '/outlook',
    summary: 'Set the balance against the installments and transfers of the next 30 days',
    access: ACCESS.verifiedCustomer,
    response: outlookSchema,
  },
} as const satisfies Routes;
