import type { Rupiah } from '@bekal/core/money/rupiah';
import type { PaymentMethod } from '@bekal/core/payment-links/methods';
import { findPaymentFlag, getAmountDue } from '@bekal/core/payment-links/rules';
import { OPERATOR_ACCOUNTS } from '../../ledger/accounts';
import { postJournal } from '../../ledger/post-journal';
import type { TransactionContext } from '../../platform/context';
import { generateId } from '../../platform/ids';
import { enqueueReceiptMail } from './customer-mail';
import { lockLink, settleLink } from './lifecycle';
import { flaggedPaymentNotifications, linkNotifications, notifyLinkOwner } from './notifications';
import type { LinkRecord } from './queries';

export interface ReceivedPayment {
  method: PaymentMethod;
  bankReference: string;
  amount: Rupiah;
}

async function creditOwner(
  context: TransactionContext,
  link: LinkRecord,
  amount: Rupiah,
): Promise<void> {
  await postJournal(context, {
    category: 'payment_link',
    referenceId: link.id,
    counterparty: link.customerName,
    note: link.invoiceNo,
    entries: [
      { accountId: link.ownerId, amount },
      { accountId: OPERATOR_ACCOUNTS.bank, amount: -amount },
    ],
  });
  await context.db
    .updateTable('paymentLinks')
    .set({ receivedAmount: link.receivedAmount + amount })
    .where('id', '=', link.id)
    .execute();
}

/**
 * Credits a payment that the bank has confirmed, once per `bankReference` and whatever the link's
 * status. The link becomes `paid` when its payments cover its amount, unless it is cancelled.
 */
export async function recordLinkPayment(
  context: TransactionContext,
  linkId: string,
  { method, bankReference, amount }: ReceivedPayment,
): Promise<void> {
  const link = await lockLink(context, linkId);
  const flag = findPaymentFlag(link, amount);
  const payment = await context.db
    .insertInto('linkPayments')
    .values({
      id: generateId(),
      linkId,
      ownerId: link.ownerId,
      method,
      bankReference,
      amount,
      flag,
      receivedAt: context.clock.getNow(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!payment) return;

  await creditOwner(context, link, amount);
  await notifyLinkOwner(
    context,
    flag ? flaggedPaymentNotifications[flag] : linkNotifications.paid,
    link,
    amount,
  );
  await enqueueReceiptMail(context, link, payment);
  const amountDue = getAmountDue(link);
  if (amountDue > 0 && amount >= amountDue)
    await settleLink(context, link, { isMarkedPaid: false });
}
