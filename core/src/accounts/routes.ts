import { z } from 'zod';
import { ACCESS } from '../api/access';
import type { Routes } from '../api/route';
import {
  createPageSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  rupiahSchema,
} from '../api/schemas';
import { targetSchema } from '../api/targets';
import { ENTRY_CATEGORIES } from './categories';

const accountSchema = z.object({
  id: idSchema,
  balance: rupiahSchema,
  /** The name that a payer's bank shows: the business's, or else the user's. */
  holderName: z.string(),
  /** Both are null while the operator has no bank configured. */
  virtualAccountNo: z.string().nullable(),
  bankName: z.string().nullable(),
});
export type Account = z.output<typeof accountSchema>;

export const activityEntrySchema = z.object({
  id: z.string(),
  category: z.enum(ENTRY_CATEGORIES),
  /** The other party, as a person or bank wrote it. Null when the category says everything. */
  counterparty: z.string().nullable(),
  note: z.string().nullable(),
  /** Positive for money in. */
  amount: rupiahSchema,
  balanceAfter: rupiahSchema,
  target: targetSchema,
  at: instantSchema,
});
export type ActivityEntry = z.output<typeof activityEntrySchema>;

const activityQuerySchema = pageQuerySchema.extend({ direction: z.enum(['in', 'out']).optional() });
export type ActivityQuery = z.output<typeof activityQuerySchema>;

export const accountRoutes = {
  getAccount: {
    method: 'GET',
    path: '/account',
    summary: 'Get the balance and the virtual account number',
    access: ACCESS.verifiedCustomer,
    response: accountSchema,
  },
  listActivity: {
    method: 'GET',
    path: '/account/activity',
    summary: 'List the entries of the account, newest first',
    access: ACCESS.verifiedCustomer,
    query: activityQuerySchema,
    response: createPageSchema(activityEntrySchema),
  },
} as const satisfies Routes;
