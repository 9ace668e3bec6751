import { z } from 'zod';
import { ACCESS } from '../api/access';
import { requestIdSchema } from '../api/request-id';
import type { Routes } from '../api/route';
import {
  amountSchema,
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  pageQuerySchema,
} from '../api/schemas';
import { MAX_CARD_LABEL_LENGTH } from './limits';
import {
  CARD_PURPOSES,
  cardCredentialsSchema,
  cardTotalsSchema,
  cardTransactionSchema,
  virtualCardSchema,
} from './schemas';

const newCardSchema = z.object({
  requestId: requestIdSchema,
  label: createTextSchema(MAX_CARD_LABEL_LENGTH),
  purpose: z.enum(CARD_PURPOSES),
});
export type NewCardInput = z.output<typeof newCardSchema>;

const cardAmountSchema = z.object({ amount: amountSchema });
const ownCardRoute = { access: ACCESS.verifiedBusiness, params: idParamsSchema } as const;

export const cardRoutes = {
  listCards: {
    method: 'GET',
    path: '/cards',
    summary: 'List the cards that are not deleted, oldest first, with their total',
    access: ACCESS.verifiedBusiness,
    query: pageQuerySchema,
    response: createPageSchema(virtualCardSchema).extend({
      ...cardTotalsSchema.shape,
      /** False while the operator has no card processor configured. */
      isAvailable: z.boolean(),
    }),
  },
  createCard: {
    method: 'POST',
    path: '/cards',
    summary: 'Issue an active card with a balance of zero',
    access: ACCESS.verifiedBusiness,
    body: newCardSchema,
    response: virtualCardSchema,
  },
  getCard: {
    ...ownCardRoute,
    method: 'GET',
    path: '/cards/:id',
    summary: 'Get a card, including a deleted one',
    response: virtualCardSchema,
  },
  listCardTransactions: {
    ...ownCardRoute,
    method: 'GET',
    path: '/cards/:id/transactions',
    summary: "List a card's transactions and declined purchases, newest first",
    query: pageQuerySchema,
    response: createPageSchema(cardTransactionSchema),
  },
  topUpCard: {
    ...ownCardRoute,
    method: 'POST',
    path: '/cards/:id/top-up',
    summary: 'Move money from the balance to a card, up to its cap',
    kind: 'money',
    body: cardAmountSchema,
    response: virtualCardSchema,
  },
  withdrawFromCard: {
    ...ownCardRoute,
    method: 'POST',
    path: '/cards/:id/withdraw',
    summary: 'Move money from a card back to the balance',
    kind: 'money',
    isAllowedAfterPinReset: true,
    body: cardAmountSchema,
    response: virtualCardSchema,
  },
  revealCard: {
    ...ownCardRoute,
    method: 'POST',
    path: '/cards/:id/reveal',
    summary: 'Get the full number and the security code',
    kind: 'pin',
    response: cardCredentialsSchema,
  },
  freezeCard: {
    ...ownCardRoute,
    method: 'POST',
    path: '/cards/:id/freeze',
    summary: 'Decline every purchase on a card',
    response: virtualCardSchema,
  },
  unfreezeCard: {
    ...ownCardRoute,
    method: 'POST',
    path: '/cards/:id/unfreeze',
    summary: 'Accept purchases on a card again',
    response: virtualCardSchema,
  },
  deleteCard: {
    ...ownCardRoute,
    method: 'DELETE',
    path: '/cards/:id',
    summary: 'Delete a card whose balance is zero',
    response: virtualCardSchema,
  },
} as const satisfies Routes;
