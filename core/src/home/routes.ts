import { z } from 'zod';
import { activityEntrySchema } from '../accounts/routes';
import { ACCESS } from '../api/access';
import type { Routes } from '../api/route';
import { dateSchema, idSchema, rupiahSchema } from '../api/schemas';
import { upcomingInstallmentSchema } from '../loans/schemas';

const attentionItemSchema = z.discriminatedUnion('type', [
  upcomingInstallmentSchema.extend({ type: z.literal('installment') }),
  z.object({ type: z.literal('offer'), loanId: idSchema, amount: rupiahSchema }),
  z.object({ type: z.literal('advance_requests'), count: z.int() }),
  z.object({ type: z.literal('invitation'), businessName: z.string() }),
  z.object({ type: z.literal('shortfall'), date: dateSchema, missingAmount: rupiahSchema }),
  z.object({ type: z.literal('pending_advance'), id: idSchema, amount: rupiahSchema }),
  z.object({ type: z.literal('late_fundings'), amount: rupiahSchema }),
]);
export type AttentionItem = z.output<typeof attentionItemSchema>;

const homeSchema = z.object({
  balance: rupiahSchema,
  cardBalance: rupiahSchema,
  activeLoanCount: z.int(),
  remainingLoanAmount: rupiahSchema,
  portfolioValue: rupiahSchema,
  /** Installments and scheduled transfers of the next 30 days. */
  upcomingPaymentAmount: rupiahSchema,
  /** Null unless the user is someone's employee. */
  availableAdvanceAmount: rupiahSchema.nullable(),
  hasInvitation: z.boolean(),
  attentionItem: attentionItemSchema.nullable(),
  unreadCount: z.int(),
  recentActivity: z.array(activityEntrySchema),
});
export type Home = z.output<typeof homeSchema>;

export const homeRoutes = {
  getHome: {
    method: 'GET',
    path: '/home',
    summary: 'Get everything that the Home screen shows',
    access: ACCESS.verifiedCustomer,
    response: homeSchema,
  },
} as const satisfies Routes;
