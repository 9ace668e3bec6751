import { randomUUID } from 'node:crypto';
import { cardRoutes } from '@bekal/core/cards/routes';
import { checkCardDeletion, checkCardWithdrawal, checkTopUp } from '@bekal/core/cards/rules';
import type { CardTransaction, VirtualCard } from '@bekal/core/cards/schemas';
import { CARD_TRANSITIONS, type CardAction } from '@bekal/core/cards/status';
import { sumRupiah, type Rupiah } from '@bekal/core/money/rupiah';
import { findNextStatus } from '@bekal/core/status/transitions';
import { getDisplayName } from '@bekal/core/users/display-name';
import {
  createPage,
  debitBalance,
  enforceRule,
  FakeRefusalError,
  fakeRoute,
  requireRecord,
  SAMPLE_ID,
  type FakeRoute,
  type FakeState,
} from './fake-route';

const SAMPLE_PURCHASE: Omit<CardTransaction, 'at'> = {
  id: SAMPLE_ID,
  kind: 'purchase',
  amount: 1_250_000,
  overflowAmount: 0,
  merchant: 'Search ads',
  merchantCategory: '7311',
  country: 'SG',
  countryName: 'Singapore',
  foreignAmount: '100.00',
  foreignCurrency: 'SGD',
  declineReason: null,
};

function buildCard(
  state: FakeState,
  fields: Pick<VirtualCard, 'id' | 'label' | 'purpose' | 'balance'>,
): VirtualCard {
  return {
    ...fields,
    last4: '4821',
    expiry: '01/30',
    isExpired: false,
    status: 'active',
    createdAt: state.getNow(),
  };
}

function changeCardBalance(
  state: FakeState,
  card: VirtualCard,
  balanceChange: Rupiah,
): VirtualCard {
  enforceRule(
    balanceChange > 0 ? checkTopUp(card, balanceChange) : checkCardWithdrawal(card, -balanceChange),
  );
  debitBalance(state, balanceChange);
  card.balance += balanceChange;
  return card;
}

function transitionCard(card: VirtualCard, action: CardAction): VirtualCard {
  const status = findNextStatus(CARD_TRANSITIONS, card.status, action);
  if (!status) throw new FakeRefusalError({ code: 'card_deleted' });
  if (action === 'delete') enforceRule(checkCardDeletion(card));
  card.status = status;
  return card;
}

export function createCardRoutes(state: FakeState): FakeRoute[] {
  const cards = [
    buildCard(state, { id: SAMPLE_ID, label: 'Ads', purpose: 'marketing', balance: 95_000_000 }),
  ];
  const getCard = ({ id }: { id: string }): VirtualCard => requireRecord(cards, id);
  return [
    fakeRoute(cardRoutes.listCards, () => {
      const items = cards.filter(({ status }) => status !== 'deleted');
      const totalBalance = sumRupiah(items.map(({ balance }) => balance));
      return { ...createPage(items), cardCount: items.length, totalBalance, isAvailable: true };
    }),
    fakeRoute(cardRoutes.createCard, ({ body: { requestId: id = randomUUID(), ...input } }) => {
      if (!cards.some((card) => card.id === id))
        cards.push(buildCard(state, { ...input, id, balance: 0 }));
      return getCard({ id });
    }),
    fakeRoute(cardRoutes.getCard, ({ params }) => getCard(params)),
    fakeRoute(cardRoutes.listCardTransactions, ({ params }) =>
      createPage(params.id === SAMPLE_ID ? [{ ...SAMPLE_PURCHASE, at: state.getNow() }] : []),
    ),
    fakeRoute(cardRoutes.topUpCard, ({ params, body }) =>
      changeCardBalance(state, getCard(params), body.amount),
    ),
    fakeRoute(cardRoutes.withdrawFromCard, ({ params, body }) =>
      changeCardBalance(state, getCard(params), -body.amount),
    ),
    fakeRoute(cardRoutes.revealCard, ({ params }) => ({
      number: `999001000000${getCard(params).last4}`,
      expiry: getCard(params).expiry,
      securityCode: '739',
      holderName: getDisplayName(state.profile),
    })),
    fakeRoute(cardRoutes.freezeCard, ({ params }) => transitionCard(getCard(params), 'freeze')),
    fakeRoute(cardRoutes.unfreezeCard, ({ params }) => transitionCard(getCard(params), 'unfreeze')),
    fakeRoute(cardRoutes.deleteCard, ({ params }) => transitionCard(getCard(params), 'delete')),
  ];
}
