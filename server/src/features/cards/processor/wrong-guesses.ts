import { MAX_WRONG_GUESSES } from '@bekal/core/cards/limits';
import type { TransactionContext } from '../../../platform/context';
import { notifyUser } from '../../notifications/notify';
import { transitionCard } from '../management';
import { AUTOMATIC_FREEZE_NOTIFICATION } from '../notifications';
import type { CardRecord } from '../queries';

async function setWrongGuessCount(
  { db }: TransactionContext,
  card: CardRecord,
  wrongGuessCount: number,
): Promise<void> {
  await db.updateTable('cards').set({ wrongGuessCount }).where('id', '=', card.id).execute();
}

export async function resetWrongGuesses(
  context: TransactionContext,
  card: CardRecord,
): Promise<void> {
  if (card.wrongGuessCount > 0) await setWrongGuessCount(context, card, 0);
}

/** Counts a wrong expiry date or security code against a locked card, and freezes it at the limit. */
export async function recordWrongGuess(
  context: TransactionContext,
  card: CardRecord,
): Promise<void> {
  const wrongGuessCount = card.wrongGuessCount + 1;
  if (wrongGuessCount < MAX_WRONG_GUESSES)
    return setWrongGuessCount(context, card, wrongGuessCount);

  await transitionCard(context, card, 'freeze');
  await resetWrongGuesses(context, card);
  await notifyUser(context, AUTOMATIC_FREEZE_NOTIFICATION, {
    userId: card.ownerId,
    target: { type: 'card', id: card.id },
    figures: { label: card.label, last4: card.last4, wrongGuessCount },
  });
}
