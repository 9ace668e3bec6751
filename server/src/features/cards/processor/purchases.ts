import type { DeclineReason } from '@bekal/core/cards/schemas';
import { OPERATOR_ACCOUNTS } from '../../../ledger/accounts';
import { postJournal } from '../../../ledger/post-journal';
import type { TransactionContext } from '../../../platform/context';
import { areSecretsEqual, computeBlindIndex } from '../../../platform/crypto';
import { decryptCardSecrets } from '../issuing';
import { notifyCardOwner } from '../notifications';
import { lockOwnCard, type CardRecord } from '../queries';
import type { CardTransactionRow } from '../tables';
import { findProcessorTransaction, insertCardTransaction } from '../transactions';
import type { ProcessorDecision, PurchaseRequest } from './protocol';
import { recordWrongGuess, resetWrongGuesses } from './wrong-guesses';

async function lockCardByNumber(
  context: TransactionContext,
  cardNumber: string,
): Promise<CardRecord | null> {
  const card = await context.db
    .selectFrom('cards')
    .select(['id', 'ownerId'])
    .where('numberIndex', '=', computeBlindIndex(context.settings.encryptionKey, cardNumber))
    .executeTakeFirst();
  return card ? lockOwnCard(context, card.ownerId, card.id) : null;
}

function findDeclineReason(
  context: TransactionContext,
  card: CardRecord,
  { expiry, securityCode, amount }: PurchaseRequest,
): DeclineReason | null {
  if (card.status === 'deleted') return 'card_deleted';
  if (card.status === 'frozen') return 'card_frozen';
  if (card.isExpired) return 'card_expired';
  if (expiry !== card.expiry) return 'expiry_incorrect';
  const expectedCode = decryptCardSecrets(context, card).securityCode;
  if (securityCode !== null && !areSecretsEqual(securityCode, expectedCode))
    return 'security_code_incorrect';
  return amount > card.balance ? 'insufficient_balance' : null;
}

function getDecision({ id, declineReason }: CardTransactionRow): ProcessorDecision {
  return declineReason
    ? { status: 'declined', reason: declineReason }
    : { status: 'approved', transactionId: id };
}

/** Approves or declines a purchase once. A repeated `reference` gets the first decision. */
export async function authorizePurchase(
  context: TransactionContext,
  request: PurchaseRequest,
): Promise<ProcessorDecision> {
  const { reference, cardNumber, expiry, securityCode, ...details } = request;
  const card = await lockCardByNumber(context, cardNumber);
  if (!card) return { status: 'declined', reason: 'card_not_found' };

  const existingPurchase = await findProcessorTransaction(context, 'purchase', reference);
  if (existingPurchase) {
    const isSameRequest =
      existingPurchase.cardId === card.id && existingPurchase.amount === request.amount;
    return isSameRequest
      ? getDecision(existingPurchase)
      : { status: 'declined', reason: 'reference_reused' };
  }

  const declineReason = findDeclineReason(context, card, request);
  const purchase = await insertCardTransaction(context, {
    ...details,
    cardId: card.id,
    kind: 'purchase',
    processorReference: reference,
    declineReason,
  });
  if (!declineReason) {
    await postJournal(context, {
      category: 'card_purchase',
      referenceId: card.id,
      counterparty: purchase.merchant,
      entries: [
        { accountId: card.id, amount: -purchase.amount },
        { accountId: OPERATOR_ACCOUNTS.card_settlement, amount: purchase.amount },
      ],
    });
    // A subscription has no security code, and must not earn anyone more guesses at it.
    if (securityCode !== null) await resetWrongGuesses(context, card);
  }
  await notifyCardOwner(context, card, purchase);
  if (declineReason === 'expiry_incorrect' || declineReason === 'security_code_incorrect')
    await recordWrongGuess(context, card);
  return getDecision(purchase);
}
