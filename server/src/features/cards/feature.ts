import { cardRoutes } from '@bekal/core/cards/routes';
import type { CardAction } from '@bekal/core/cards/status';
import { implementRoute, type Feature } from '../../feature';
import type { DataContext } from '../../platform/context';
import { runInTransaction } from '../../platform/database/transaction';
import { assertOutgoingPaymentsAllowed } from '../pin/money-request';
import { issueCard } from './issuing';
import { cardLedgerChecks } from './ledger-checks';
import { revealCard, topUpCard, transitionCard, withdrawFromCard } from './management';
import { createProcessorWebhooks } from './processor/webhooks';
import { getCardTotals, getOwnCard, listCards, lockOwnCard, type CardRecord } from './queries';
import { listCardTransactions } from './transactions';

function transitionOwnCard(
  context: DataContext,
  ownerId: string,
  cardId: string,
  action: CardAction,
): Promise<CardRecord> {
  return runInTransaction(context, async (transaction) =>
    transitionCard(transaction, await lockOwnCard(transaction, ownerId, cardId), action),
  );
}

export const cardsFeature: Feature = {
  ledgerChecks: cardLedgerChecks,
  createWebhooks: createProcessorWebhooks,
  routes: [
    implementRoute(cardRoutes.listCards, async ({ context, user, query }) => ({
      ...(await listCards(context, user.id, query)),
      ...(await getCardTotals(context, user.id)),
      isAvailable: context.settings.cards !== null,
    })),

    implementRoute(cardRoutes.createCard, ({ context, user, body }) =>
      runInTransaction(context, (transaction) => issueCard(transaction, user.id, body)),
    ),

    implementRoute(cardRoutes.getCard, ({ context, user, params }) =>
      getOwnCard(context, user.id, params.id),
    ),

    implementRoute(
      cardRoutes.listCardTransactions,
      async ({ context, user, params, query, language }) => {
        const card = await getOwnCard(context, user.id, params.id);
        return listCardTransactions(context, card.id, query, language);
      },
    ),

    implementRoute(cardRoutes.topUpCard, async ({ context, user, params, body }) =>
      topUpCard(context, await lockOwnCard(context, user.id, params.id), body.amount),
    ),

    implementRoute(cardRoutes.withdrawFromCard, async ({ context, user, params, body }) =>
      withdrawFromCard(context, await lockOwnCard(context, user.id, params.id), body.amount),
    ),

    implementRoute(cardRoutes.revealCard, async ({ context, user, params }) => {
      // The credentials are enough to spend the card's balance, so they count as a payment.
      assertOutgoingPaymentsAllowed(context, user);
      return revealCard(context, await getOwnCard(context, user.id, params.id));
    }),

    implementRoute(cardRoutes.freezeCard, ({ context, user, params }) =>
      transitionOwnCard(context, user.id, params.id, 'freeze'),
    ),

    implementRoute(cardRoutes.unfreezeCard, ({ context, user, params }) =>
      transitionOwnCard(context, user.id, params.id, 'unfreeze'),
    ),

    implementRoute(cardRoutes.deleteCard, ({ context, user, params }) =>
      transitionOwnCard(context, user.id, params.id, 'delete'),
    ),
  ],
};
