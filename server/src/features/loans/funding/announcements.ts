import { getNetPayout } from '@bekal/core/funding/payout-shares';
import { sql } from 'kysely';
import type { DatabaseContext, DataContext, TransactionContext } from '../../../platform/context';
import { runInTransaction } from '../../../platform/database/transaction';
import type { Sweep } from '../../../platform/jobs/sweep';
import { notifyUsers } from '../../notifications/notify';
import { getBusinessByOwner } from '../../users/users';
import { getLoan, listStakes } from '../queries';
import { investorNotifications, payoutNotification } from './investor-notifications';

async function getBusinessName(context: DatabaseContext, loanId: string): Promise<string> {
  const loan = await getLoan(context, loanId);
  return (await getBusinessByOwner(context, loan.borrowerId)).name;
}

async function announceLoanEvent(context: TransactionContext, eventId: number): Promise<void> {
  const event = await context.db
    .updateTable('loanEvents')
    .set({ isAnnouncementPending: false })
    .where('id', '=', eventId)
    .where('isAnnouncementPending', '=', true)
    .returning(['loanId', 'action'])
    .executeTakeFirst();
  const template = event && investorNotifications[event.action];
  if (!template) return;

  const businessName = await getBusinessName(context, event.loanId);
  const target = { type: 'funding', id: event.loanId } as const;
  const stakes = await listStakes(context, event.loanId);
  await notifyUsers(
    context,
    template,
    stakes.map(({ investorId, amount }) => ({
      userId: investorId,
      target,
      figures: { businessName, amount },
    })),
  );
}

async function announcePayouts(context: TransactionContext, repaymentId: string): Promise<void> {
  const repayment = await context.db
    .updateTable('repayments')
    .set({ isAnnouncementPending: false })
    .where('id', '=', repaymentId)
    .where('isAnnouncementPending', '=', true)
    .returning('loanId')
    .executeTakeFirst();
  if (!repayment) return;

  const businessName = await getBusinessName(context, repayment.loanId);
  const target = { type: 'funding', id: repayment.loanId } as const;
  const payouts = await context.db
    .selectFrom('payouts')
    .select(['investorId', 'principal', 'interest', 'tax'])
    .where('repaymentId', '=', repaymentId)
    .execute();
  const recipients = payouts.map(({ investorId, ...share }) => ({
    userId: investorId,
    target,
    figures: { ...share, businessName, netAmount: getNetPayout(share) },
  }));
  await notifyUsers(context, payoutNotification, recipients);
}

/** Tells a loan's investors about a status change, outside the request that caused it. */
export const loanEventAnnouncementSweep: Sweep<DataContext> = {
  name: 'announce_loan_event',
  findDueItems: ({ db }, limit) =>
    db
      .selectFrom('loanEvents')
      .select(sql<string>`id::text`.as('id'))
      .where('isAnnouncementPending', '=', sql.lit(true))
      .orderBy('loanEvents.id')
      .limit(limit)
      .execute(),
  processItem: (context, id) =>
    runInTransaction(context, (transaction) => announceLoanEvent(transaction, Number(id))),
};

export const payoutAnnouncementSweep: Sweep<DataContext> = {
  name: 'announce_payouts',
  findDueItems: ({ db }, limit) =>
    db
      .selectFrom('repayments')
      .select('id')
      .where('isAnnouncementPending', '=', sql.lit(true))
      .orderBy('id')
      .limit(limit)
      .execute(),
  processItem: (context, id) =>
    runInTransaction(context, (transaction) => announcePayouts(transaction, id)),
};
