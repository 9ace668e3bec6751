import { z } from 'zod';
import { ACCESS } from '../api/access';
import type { Routes } from '../api/route';
import {
  amountSchema,
  createPageSchema,
  decimalSchema,
  idParamsSchema,
  pageQuerySchema,
  searchQuerySchema,
} from '../api/schemas';
import { LOAN_PRODUCTS, MAX_TENOR, MIN_TENOR } from '../loans/limits';
import { BANDS } from '../score/bands';
import {
  factSheetSchema,
  fundingSchema,
  listingSchema,
  positionDetailSchema,
  positionSchema,
} from './schemas';

export const LISTING_SORTS = ['closing', 'yield', 'grade', 'tenor', 'newest'] as const;
export type ListingSort = (typeof LISTING_SORTS)[number];

const listingQuerySchema = searchQuerySchema.extend({
  /** Keeps the grades from A to this one. */
  lowestGrade: z.enum(BANDS).optional(),
  maxTenor: z.coerce.number<number>().int().min(MIN_TENOR).max(MAX_TENOR).optional(),
  product: z.enum(LOAN_PRODUCTS).optional(),
  sort: z.enum(LISTING_SORTS).default('closing'),
});
export type ListingQuery = z.output<typeof listingQuerySchema>;

export const POSITION_GROUPS = ['active', 'overdue', 'closed'] as const;
export type PositionGroup = (typeof POSITION_GROUPS)[number];

const positionQuerySchema = pageQuerySchema.extend({ group: z.enum(POSITION_GROUPS).optional() });
export type PositionQuery = z.output<typeof positionQuerySchema>;

export const fundingRoutes = {
  getTkb90: {
    method: 'GET',
    path: '/marketplace/tkb90',
    summary: 'Get the TKB90 of the loan book',
    access: ACCESS.verifiedInvestor,
    response: z.object({ tkb90: decimalSchema.nullable() }),
  },
  listListings: {
    method: 'GET',
    path: '/marketplace',
    summary: "List the loans that are open for funding, without the caller's own",
    access: ACCESS.verifiedInvestor,
    query: listingQuerySchema,
    response: createPageSchema(listingSchema).extend({ matchCount: z.int() }),
  },
  getListing: {
    method: 'GET',
    path: '/marketplace/:id',
    summary: 'Get the fact sheet of a loan that is or was listed',
    access: ACCESS.verifiedInvestor,
    params: idParamsSchema,
    response: factSheetSchema,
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
  listPositions: {
    method: 'GET',
    path: '/fundings',
    summary: 'List the loans that the caller has funded',
    access: ACCESS.verifiedInvestor,
    query: positionQuerySchema,
    response: createPageSchema(positionSchema),
  },
  getPosition: {
    method: 'GET',
    path: '/fundings/:id',
    summary: "Get the caller's stake, payouts and news in the loan with this id",
    access: ACCESS.verifiedInvestor,
    params: idParamsSchema,
    response: positionDetailSchema,
  },
} as const satisfies Routes;
