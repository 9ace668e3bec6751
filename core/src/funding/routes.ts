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
  rupiahSchema,
  searchQuerySchema,
} from '../api/schemas';
import { LOAN_PRODUCTS } from '../loans/limits';
import { LOAN_STATUSES } from '../loans/status';
import { BANDS } from '../score/bands';
import { BUSINESS_TYPES } from '../users/business-types';

/** A loan as investors see it: no document, ID number or employee name. */
const listingSchema = z.object({
  id: idSchema,
  status: z.enum(LOAN_STATUSES),
  businessName: z.string(),
  businessType: z.enum(BUSINESS_TYPES),
  product: z.enum(LOAN_PRODUCTS),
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

const fundingSchema = z.object({
  id: idSchema,
  loanId: idSchema,
  amount: rupiahSchema,
  source: z.enum(['manual', 'auto']),
  createdAt: instantSchema,
});
export type Funding = z.output<typeof fundingSchema>;

export const fundingRoutes = {
  listListings: {
    method: 'GET',
    path: '/marketplace',
    summary: 'List the loans that are open for funding',
    access: ACCESS.verifiedInvestor,
    query: searchQuerySchema,
    response: createPageSchema(listingSchema),
  },
  getListing: {
    method: 'GET',
    path: '/marketplace/:id',
    summary: 'Get a loan that is or was listed',
    access: ACCESS.verifiedInvestor,
    params: idParamsSchema,
    response: listingSchema.extend({ isFirstFunding: z.boolean() }),
  },
  fundLoan: {
    method: 'POST',
    path: '/marketplace/:id/fund',
    summary: 'Fund a listed loan from the balance',
    access: ACCESS.verifiedInvestor,
    kind: 'money',
    params: idParamsSchema,
    body: z.object({
      amount: amountSchema,
      /** Must be true in an investor's first funding. */
      acknowledgesRisk: z.boolean().optional(),
    }),
    response: fundingSchema,
  },
} as const satisfies Routes;
