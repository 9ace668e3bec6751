import { getRemainingCapacity } from '@bekal/core/cards/rules';
import type { Rupiah } from '@bekal/core/money/rupiah';
import { OPERATOR_ACCOUNTS } from '../../../ledger/accounts';
import { postJournal } from '../../../ledger/post-journal';
import type { TransactionContext } from '../../../platform/context';
import { sumAmounts } from '../../../platform/database/expressions';
import { notifyCardOwner } from '../notifications';
import { lockOwnCard, type CardRecord } from '../queries';
import type { CardTransactionRow } from '../tables';
import { findProcessorTransaction, insertCardTransaction } from '../transactions';
import type { ProcessorDecision, RefundRequest } from './protocol';

async function lockPurchaseCard(
  context: TransactionContext,
  { cardId }: CardTransactionRow,
): Promise<CardRecord> {
  const { ownerId } = await context.db
    .selectFrom('cards')
    .select('ownerId')
    .where('id', '=', cardId)
    .executeTakeFirstOrThrow();
  return lockOwnCard(context, ownerId, cardId);
}

async function getRefundableAmount(
  { db }: TransactionContext,
  purchase: CardTransactionRow,
): Promise<Rupiah> {
  const { refundedAmount } = await db
    .selectFrom('cardTransactions')
    .select(sumAmounts('amount').as('refundedAmount'))
    .where('purchaseId', '=', purchase.id)
    .executeTakeFirstOrThrow();
  return purchase.amount - refundedAmount;
}

/** What the card cannot hold, by its cap or because it is deleted, goes to the owner's account. */
async function creditRefund(
  context: TransactionContext,
  card: CardRecord,
  purchase: CardTransactionRow,
  { reference, amount }: RefundRequest,
): Promise<CardTransactionRow> {
  const overflowAmount = Math.max(0, amount - getRemainingCapacity(card));
  await postJournal(context, {
    category: 'card_refund',
    referenceId: card.id,
    counterparty: purchase.merchant,
    entries: [
      { accountId: card.id, amount: amount - overflowAmount },
      { accountId: card.ownerId, amount: overflowAmount },
      { accountId: OPERATOR_ACCOUNTS.card_settlement, amount: -amount },
    ],
  });
  return insertCardTransaction(context, {
    cardId: card.id,
    kind: 'refund',
    amount,
    overflowAmount,
    merchant: purchase.merchant,
    country: purchase.country,
    processorReference: reference,
    purchaseId: purchase.id,
  });
}

/** Credits a refund once. All refunds of a purchase together cannot exceed it. */
export async function acceptRefund(
  context: TransactionContext,
  request: RefundRequest,
): Promise<ProcessorDecision> {
  const purchase = await findProcessorTransaction(context, 'purchase', request.purchaseReference);
  if (!purchase || purchase.declineReason)
    return { status: 'declined', reason: 'purchase_not_found' };
  const card = await lockPurchaseCard(context, purchase);

  const existingRefund = await findProcessorTransaction(context, 'refund', request.reference);
  if (existingRefund) {
    return existingRefund.purchaseId === purchase.id && existingRefund.amount === request.amount
      ? { status: 'approved', transactionId: existingRefund.id }
      : { status: 'declined', reason: 'reference_reused' };
  }
  if (request.amount > (await getRefundableAmount(context, purchase)))
    return { status: 'declined', reason: 'refund_exceeds_purchase' };

  const refund = await creditRefund(context, card, purchase, request);
  await notifyCardOwner(context, card, refund);
  return { status: 'approved', transactionId: refund.id };
}
