import {
  checkCardDeletion,
  checkCardUsable,
  checkCardWithdrawal,
  checkTopUp,
} from '@bekal/core/cards/rules';
import type { CardCredentials } from '@bekal/core/cards/schemas';
import { CARD_TRANSITIONS, type CardAction } from '@bekal/core/cards/status';
import type { Rupiah } from '@bekal/core/money/rupiah';
import { findNextStatus } from '@bekal/core/status/transitions';
import { postJournal } from '../../ledger/post-journal';
import type { DataContext, TransactionContext } from '../../platform/context';
import { RefusalError, throwIfRefused } from '../../platform/refusal-error';
import { getBusinessByOwner } from '../users/users';
import { decryptCardSecrets, requireCardSettings } from './issuing';
import type { CardRecord } from './queries';
import { insertCardTransaction } from './transactions';

/** Moves `balanceChange` from the owner's account to a locked card, or back if it is negative. */
async function changeCardBalance(
  context: TransactionContext,
  card: CardRecord,
  balanceChange: Rupiah,
): Promise<CardRecord> {
  const isTopUp = balanceChange > 0;
  await postJournal(context, {
    category: isTopUp ? 'card_top_up' : 'card_withdrawal',
    referenceId: card.id,
    counterparty: card.label,
    entries: [
      { accountId: card.id, amount: balanceChange },
      { accountId: card.ownerId, amount: -balanceChange },
    ],
  });
  await insertCardTransaction(context, {
    cardId: card.id,
    kind: isTopUp ? 'topup' : 'withdrawal',
    amount: Math.abs(balanceChange),
  });
  return { ...card, balance: card.balance + balanceChange };
}

export function topUpCard(
  context: TransactionContext,
  card: CardRecord,
  amount: Rupiah,
): Promise<CardRecord> {
  requireCardSettings(context);
  throwIfRefused(checkTopUp(card, amount));
  return changeCardBalance(context, card, amount);
}

/** Works without the card settings too, so that removing them strands no money. */
export function withdrawFromCard(
  context: TransactionContext,
  card: CardRecord,
  amount: Rupiah,
): Promise<CardRecord> {
  throwIfRefused(checkCardWithdrawal(card, amount));
  return changeCardBalance(context, card, -amount);
}

/** Applies `action` to a locked card. */
export async function transitionCard(
  { db }: TransactionContext,
  card: CardRecord,
  action: CardAction,
): Promise<CardRecord> {
  const status = findNextStatus(CARD_TRANSITIONS, card.status, action);
  if (!status) throw new RefusalError('card_deleted');
  if (action === 'delete') throwIfRefused(checkCardDeletion(card));
  await db.updateTable('cards').set({ status }).where('id', '=', card.id).execute();
  return { ...card, status };
}

export async function revealCard(context: DataContext, card: CardRecord): Promise<CardCredentials> {
  throwIfRefused(checkCardUsable(card));
  const business = await getBusinessByOwner(context, card.ownerId);
  return { ...decryptCardSecrets(context, card), expiry: card.expiry, holderName: business.name };
}
