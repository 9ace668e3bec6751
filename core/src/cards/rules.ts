import type { Rupiah } from '../money/rupiah';
import type { Refusal } from '../refusals/refusal';
import { MAX_CARD_BALANCE } from './limits';
import type { VirtualCard } from './schemas';

type CardState = Pick<VirtualCard, 'status' | 'isExpired' | 'balance'>;

/** Returns the largest amount that `card` can take without passing its cap. */
export function getRemainingCapacity(card: CardState): Rupiah {
  return card.status === 'deleted' ? 0 : MAX_CARD_BALANCE - card.balance;
}

export function checkCardUsable(card: CardState): Refusal | null {
  if (card.status === 'deleted') return { code: 'card_deleted' };
  return card.isExpired ? { code: 'card_expired' } : null;
}

export function checkTopUp(card: CardState, amount: Rupiah): Refusal | null {
  const usabilityRefusal = checkCardUsable(card);
  if (usabilityRefusal) return { ...usabilityRefusal, field: 'amount' };
  const remainingCapacity = getRemainingCapacity(card);
  return amount > remainingCapacity
    ? { code: 'card_cap_exceeded', figures: { remainingCapacity }, field: 'amount' }
    : null;
}

export function checkCardWithdrawal(card: CardState, amount: Rupiah): Refusal | null {
  return amount > card.balance
    ? { code: 'card_balance_too_low', figures: { cardBalance: card.balance }, field: 'amount' }
    : null;
}

export function checkCardDeletion(card: CardState): Refusal | null {
  return card.balance > 0
    ? { code: 'card_not_empty', figures: { cardBalance: card.balance } }
    : null;
}
