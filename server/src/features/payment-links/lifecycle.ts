import { LINK_TRANSITIONS, type LinkAction } from '@bekal/core/payment-links/status';
import { findNextStatus } from '@bekal/core/status/transitions';
import { getToday } from '../../platform/clock';
import type { DataContext, TransactionContext } from '../../platform/context';
import { runInTransaction } from '../../platform/database/transaction';
import type { Sweep } from '../../platform/jobs/sweep';
import { RefusalError } from '../../platform/refusal-error';
import { lockBusiness } from '../users/users';
import { createSuccessor } from './creation';
import { linkNotifications, notifyLinkOwner } from './notifications';
import { getLink, type LinkRecord } from './queries';
import type { PaymentLinkRow } from './tables';

/** Locks the link's business, since a change can reach other links of the series and take an invoice number. */
export async function lockLink(context: TransactionContext, linkId: string): Promise<LinkRecord> {
  await lockBusiness(context, (await getLink(context, linkId)).ownerId);
  return getLink(context, linkId);
}

async function transitionLink(
  context: TransactionContext,
  link: Pick<PaymentLinkRow, 'id' | 'status'>,
  action: LinkAction,
  changes: Partial<PaymentLinkRow> = {},
): Promise<LinkRecord> {
  const status = findNextStatus(LINK_TRANSITIONS, link.status, action);
  if (!status) throw new RefusalError('link_not_open');
  await context.db
    .updateTable('paymentLinks')
    .set({ ...changes, status })
    .where('id', '=', link.id)
    .execute();
  return getLink(context, link.id);
}

/** Moves a locked link to `paid` and continues its series. It credits nothing. */
export async function settleLink(
  context: TransactionContext,
  link: LinkRecord,
  { isMarkedPaid }: Pick<LinkRecord, 'isMarkedPaid'>,
): Promise<LinkRecord> {
  const paidLink = await transitionLink(context, link, 'settle', {
    isMarkedPaid,
    paidAt: context.clock.getNow(),
  });
  await createSuccessor(context, paidLink);
  return paidLink;
}

/** Cancels a locked link and every later open link of its series. */
export async function cancelLink(
  context: TransactionContext,
  link: LinkRecord,
): Promise<LinkRecord> {
  const changes = { pendingSuccessorDueDate: null };
  const cancelledLink = await transitionLink(context, link, 'cancel', changes);
  const laterLinks = await context.db
    .selectFrom('paymentLinks')
    .select(['id', 'status'])
    .where('seriesId', '=', link.seriesId)
    .where('occurrenceIndex', '>', link.occurrenceIndex)
    .where('status', '=', 'open')
    .execute();
  for (const laterLink of laterLinks) await transitionLink(context, laterLink, 'cancel', changes);
  return cancelledLink;
}

async function processDueLink(context: TransactionContext, linkId: string): Promise<void> {
  const link = await lockLink(context, linkId);
  if (link.dueDate <= getToday(context.clock)) await createSuccessor(context, link);

  const storedLink = await context.db
    .selectFrom('paymentLinks')
    .select(['id', 'status'])
    .where('id', '=', linkId)
    .executeTakeFirstOrThrow();
  if (storedLink.status === 'open' && link.status === 'expired') {
    await transitionLink(context, storedLink, 'expire');
    await notifyLinkOwner(context, linkNotifications.expired, link);
  }
}

/** Creates a link's successor on its due date, and expires the link on the day after. */
export const dueLinkSweep: Sweep<DataContext> = {
  name: 'process_due_payment_link',
  findDueItems: ({ db, clock }, limit) =>
    db
      .selectFrom('paymentLinks')
      .select('id')
      .where('status', '=', 'open')
      .where('dueDate', '<=', getToday(clock))
      .where((where) =>
        where.or([
          where('dueDate', '<', getToday(clock)),
          where('pendingSuccessorDueDate', 'is not', null),
        ]),
      )
      .orderBy('dueDate')
      .limit(limit)
      .execute(),
  processItem: (context, id) =>
    runInTransaction(context, (transaction) => processDueLink(transaction, id)),
};
