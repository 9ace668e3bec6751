import { z } from 'zod';
import { ACCESS } from '../api/access';
import type { Routes } from '../api/route';
import {
  createPageSchema,
  dateSchema,
  figuresSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from '../api/schemas';
import { BANDS } from './bands';
import { FINDINGS, type Finding } from './findings';

const scoreFactorSchema = z.object({
  finding: z.enum(Object.keys(FINDINGS) as Finding[]),
  figures: figuresSchema,
  points: z.int(),
  maxPoints: z.int(),
});
export type ScoreFactor = z.output<typeof scoreFactorSchema>;

const creditScoreSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  score: z.int(),
  band: z.enum(BANDS),
  /** One sentence for each entry of `breakdown`, in the request's language. */
  factors: z.array(z.string()),
  breakdown: z.array(scoreFactorSchema),
  hasLittleHistory: z.boolean(),
  source: z.enum(['first_check', 'refresh', 'application']),
  checkedAt: instantSchema,
});
export type CreditScore = z.output<typeof creditScoreSchema>;

const scoreStatusSchema = z.object({
  /** Null until the first check or application. */
  current: creditScoreSchema.nullable(),
  /** Null while a refresh is allowed. */
  nextRefreshDate: dateSchema.nullable(),
  /** True if the statements have changed since `current` was calculated. */
  hasNewStatements: z.boolean(),
});
export type ScoreStatus = z.output<typeof scoreStatusSchema>;

export const scoreRoutes = {
  getScore: {
    method: 'GET',
    path: '/score',
    summary: "Get the business's latest credit score, and when it can be refreshed",
    access: ACCESS.verifiedBusiness,
    response: scoreStatusSchema,
  },
  refreshScore: {
    method: 'POST',
    path: '/score/refresh',
    summary: 'Calculate the score: a first check, then one refresh every 30 days',
    access: ACCESS.verifiedBusiness,
    response: scoreStatusSchema,
  },
  listScores: {
    method: 'GET',
    path: '/score/history',
    summary: "List the business's credit scores, newest first",
    access: ACCESS.verifiedBusiness,
    query: pageQuerySchema,
    response: createPageSchema(creditScoreSchema),
  },
  getApplicationScore: {
    method: 'GET',
    path: '/review/loans/:id/score',
    summary: 'Get the score that an application received, with its factors',
    access: ACCESS.reviewer,
    params: idParamsSchema,
    response: creditScoreSchema,
  },
} as const satisfies Routes;
