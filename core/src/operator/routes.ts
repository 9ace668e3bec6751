import { z } from 'zod';
import { ACCESS } from '../api/access';
import type { Routes } from '../api/route';

const operatorSchema = z.object({
  name: z.string(),
  /** References issued by the regulator, OJK. */
  registrations: z.array(z.string()),
  complaintsEmail: z.string(),
  complaintsPhone: z.string(),
});
export type Operator = z.output<typeof operatorSchema>;

export const operatorRoutes = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the server and its database respond',
    access: ACCESS.public,
    response: z.object({ status: z.literal('ok') }),
  },
  getOperator: {
    method: 'GET',
    path: '/operator',
    summary: "Get the operator's name, registration references and complaints contact",
    access: ACCESS.public,
    response: operatorSchema,
  },
} as const satisfies Routes;
