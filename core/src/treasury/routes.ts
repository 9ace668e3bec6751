import { z } from 'zod';
import { ACCESS } from '../api/access';
import type { Routes } from '../api/route';
import {
  createPageSchema,
  emptySchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  rupiahSchema,
} from '../api/schemas';
import { TREASURY_ACCOUNTS } from './accounts';

const bankCheckSchema = z.object({
  id: idSchema,
  checkedAt: instantSchema,
  ledgerBalance: rupiahSchema,
  inTransit: rupiahSchema,
  /** Both are null if the bank did not answer. A `difference` of 0 means that they agree. */
  bankBalance: rupiahSchema.nullable(),
  difference: rupiahSchema.nullable(),
  accountBalances: z.array(z.object({ account: z.enum(TREASURY_ACCOUNTS), balance: rupiahSchema })),
});
export type BankCheck = z.output<typeof bankCheckSchema>;

export const treasuryRoutes = {
  listBankChecks: {
    method: 'GET',
    path: '/review/bank-checks',
    summary: "List the checks of the bank's balance against the ledger, newest first",
    access: ACCESS.reviewer,
    query: pageQuerySchema,
    response: createPageSchema(bankCheckSchema),
  },
  requestBankCheck: {
    method: 'POST',
    path: '/review/bank-checks',
    summary: 'Queue a check in addition to the daily one',
    access: ACCESS.reviewer,
    response: emptySchema,
  },
} as const satisfies Routes;
