import { randomBytes } from 'node:crypto';
import { isSameRequest } from '@bekal/core/api/request-id';
import type { CalendarDate } from '@bekal/core/dates/calendar';
import { getOccurrenceDate } from '@bekal/core/dates/recurrence';
import { PAYMENT_METHODS } from '@bekal/core/payment-links/methods';
import type { NewLinkInput } from '@bekal/core/payment-links/routes';
import { checkLinkDueDate } from '@bekal/core/payment-links/rules';
import { sql } from 'kysely';
import { getToday } from '../../platform/clock';
import type { TransactionContext } from '../../platform/context';
import { generateId } from '../../platform/ids';
import { RefusalError, throwIfRefused } from '../../platform/refusal-error';
import { allocateCustomerNo } from '../accounts/virtual-accounts';
import { lockBusiness } from '../users/users';
import { enqueueInvoiceMail } from './customer-mail';
import { linkNotifications, notifyLinkOwner } from './notifications';
import { getLink, type LinkRecord } from './queries';
import type { PaymentLinkRow } from './tables';

type Occurrence = Pick<
  PaymentLinkRow,
  keyof NewLinkInput | 'ownerId' | 'seriesId' | 'occurrenceIndex' | 'firstDueDate'
>;

const TOKEN_BYTES = 16;
const INPUT_FIELDS = [
  'amount',
  'description',
  'customerName',
  'customerEmail',
  'methods',
  'dueDate',
  'recurrence',
  'endDate',
] as const;

function findSuccessorDueDate({
  firstDueDate,
  recurrence,
  occurrenceIndex,
  endDate,
}: Occurrence): CalendarDate | null {
  if (recurrence === 'none' || !endDate) return null;
  const dueDate = getOccurrenceDate(firstDueDate, recurrence, occurrenceIndex + 1);
  return dueDate <= endDate ? dueDate : null;
}

/** The caller holds the business's lock, which serializes the invoice numbers. */
async function insertLink(
  context: TransactionContext,
  occurrence: Occurrence,
): Promise<LinkRecord> {
  const id = generateId();
  await context.db
    .insertInto('paymentLinks')
    .values({
      ...occurrence,
      id,
      invoiceSequence: sql`(SELECT coalesce(max(invoice_sequence), 0) + 1 FROM payment_links WHERE owner_id = ${occurrence.ownerId})`,
      // Hex, because chat apps cut a trailing dash or underscore off a link.
      token: randomBytes(TOKEN_BYTES).toString('hex'),
      customerNo: await allocateCustomerNo(context),
      pendingSuccessorDueDate: findSuccessorDueDate(occurrence),
      status: 'open',
      createdAt: context.clock.getNow(),
    })
    .execute();
  return getLink(context, id);
}

export async function createLink(
  context: TransactionContext,
  ownerId: string,
  { requestId = generateId(), ...input }: NewLinkInput,
): Promise<LinkRecord> {
  if (!context.settings.bank) throw new RefusalError('links_not_configured');
  const details = {
    ...input,
    methods: PAYMENT_METHODS.filter((method) => input.methods.includes(method)),
    endDate: input.recurrence === 'none' ? null : (input.endDate ?? null),
  };
  await lockBusiness(context, ownerId);
  const existingLink = await context.db
    .selectFrom('paymentLinks')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('requestId', '=', requestId)
    .executeTakeFirst();
  if (existingLink) {
    const link = await getLink(context, existingLink.id);
    if (!isSameRequest(link, details, INPUT_FIELDS))
      throw new RefusalError('link_already_created', {
        invoiceNo: link.invoiceNo,
        amount: link.amount,
      });
    return link;
  }

  throwIfRefused(checkLinkDueDate(input.dueDate, getToday(context.clock)));
  return insertLink(context, {
    ...details,
    ownerId,
    requestId,
    seriesId: generateId(),
    occurrenceIndex: 0,
    firstDueDate: input.dueDate,
  });
}

/** Creates the next link of a locked link's series, unless it exists or the series has ended. */
export async function createSuccessor(
  context: TransactionContext,
  link: LinkRecord,
): Promise<void> {
  if (!link.pendingSuccessorDueDate) return;
  await context.db
    .updateTable('paymentLinks')
    .set({ pendingSuccessorDueDate: null })
    .where('id', '=', link.id)
    .execute();
  const successor = await insertLink(context, {
    ownerId: link.ownerId,
    requestId: null,
    amount: link.amount,
    description: link.description,
    customerName: link.customerName,
    customerEmail: link.customerEmail,
    methods: link.methods,
    recurrence: link.recurrence,
    firstDueDate: link.firstDueDate,
    endDate: link.endDate,
    seriesId: link.seriesId,
    occurrenceIndex: link.occurrenceIndex + 1,
    dueDate: link.pendingSuccessorDueDate,
  });
  // After long downtime a successor can be overdue at once, and nobody could pay it.
  if (successor.status !== 'open') return;
  await enqueueInvoiceMail(context, successor);
  await notifyLinkOwner(context, linkNotifications.successorCreated, successor);
}
