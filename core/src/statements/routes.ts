import { z } from 'zod';
import { ACCESS } from '../api/access';
import type { Routes } from '../api/route';
import { createPageSchema, emptySchema, idParamsSchema, pageQuerySchema } from '../api/schemas';
import { cashFlowReviewSchema, statementRowSchema, statementSchema } from './schemas';

export const statementPasswordSchema = z.object({ password: z.string().min(1).max(128) });

export const statementRoutes = {
  readStatement: {
    method: 'POST',
    path: '/statements/:id/read',
    summary: 'Read an uploaded statement; a password is used once and never stored',
    access: ACCESS.verifiedBusiness,
    params: idParamsSchema,
    body: statementPasswordSchema.partial(),
    response: statementSchema,
  },
  listStatements: {
    method: 'GET',
    path: '/statements',
    summary: "List the business's bank statements, newest first",
    access: ACCESS.verifiedBusiness,
    query: pageQuerySchema,
    response: createPageSchema(statementSchema),
  },
  getStatement: {
    method: 'GET',
    path: '/statements/:id',
    summary: 'Get what was read from an uploaded statement, or why nothing was',
    access: ACCESS.verifiedBusiness,
    params: idParamsSchema,
    response: statementSchema,
  },
  removeStatement: {
    method: 'DELETE',
    path: '/statements/:id',
    summary: 'Delete a statement that no application uses, with its file',
    access: ACCESS.verifiedBusiness,
    params: idParamsSchema,
    response: emptySchema,
  },
  getCashFlowReview: {
    method: 'GET',
    path: '/review/loans/:id/cash-flow',
    summary: "Get an applicant's cash flow from its statements, with each file's result",
    access: ACCESS.reviewer,
    params: idParamsSchema,
    response: cashFlowReviewSchema,
  },
  listStatementRows: {
    method: 'GET',
    path: '/review/statements/:id/rows',
    summary: 'List the rows of a statement, oldest first; the view is audited',
    access: ACCESS.reviewer,
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(statementRowSchema).extend({ statement: statementSchema }),
  },
} as const satisfies Routes;
