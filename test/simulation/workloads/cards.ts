import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { cardRoutes } from '@bekal/core/cards/routes';
import { chargeCard, createCard, refundPurchase } from '@bekal/dev/scenarios/cards';
import { AllowedRefusal, assertAgreement, callApi, sendWithDuplicates } from '../requests';

const MAX_REFUNDABLE_PURCHASES = 30;
const REPLACEMENT_PROBABILITY = 0.3;
const GUESSING_PROBABILITY = 0.3;

async function issueCard({ cards }, owner) {
  const { id } = await createCard(owner);
  cards.add({ id, owner });
}

async function topUpCard(step, { id, owner }) {
  const amount = step.random.drawAmount(10_000, 5_000_000);
  await callApi(step, owner, cardRoutes.topUpCard, {
    params: { id },
    body: { amount },
    debit: amount,
  });
  step.model.moveMoney(owner.id, id, amount);
}

async function withdrawFromCard(step, { id, owner }, amount) {
  await callApi(step, owner, cardRoutes.withdrawFromCard, {
    params: { id },
    body: { amount },
    allowedCodes: ['card_balance_too_low'],
  });
  step.model.moveMoney(id, owner.id, amount);
}

async function makePurchase(step, card) {
  const { environment, model, purchases } = step;
  const request = { reference: randomUUID(), amount: step.random.drawAmount(5000, 10_000_000) };
  const decision = await sendWithDuplicates(step, () => chargeCard(environment, card.id, request));
  if (decision.status === 'declined') {
    assertAgreement('decline reason', decision.reason, 'insufficient_balance');
    model.recordShortfall(card.id, request.amount);
    throw new AllowedRefusal(decision.reason);
  }
  model.moveMoney(card.id, 'card_settlement', request.amount);
  purchases.push({ ...request, card, requestedRefundAmount: 0, refundedAmount: 0 });
  if (purchases.length > MAX_REFUNDABLE_PURCHASES) purchases.shift();
}

async function refundPart(step, purchase) {
  const { card, reference } = purchase;
  const amount = step.random.drawInteger(1, purchase.amount);
  const refundReference = randomUUID();
  purchase.requestedRefundAmount += amount;
  const decision = await sendWithDuplicates(step, () =>
    refundPurchase(step.environment, reference, amount, refundReference),
  );
  if (decision.status === 'declined') {
    assert(purchase.requestedRefundAmount > purchase.amount, `refund of ${reference} was declined`);
    throw new AllowedRefusal(decision.reason);
  }
  purchase.refundedAmount += amount;
  assert(purchase.refundedAmount <= purchase.amount, `refunds exceed purchase ${reference}`);
  step.model.moveMoney('card_settlement', step.cards.has(card) ? card.id : card.owner.id, amount);
}

/** Empties and deletes the oldest card, so that later refunds go to its owner's account. */
async function replaceOldestCard(simulation) {
  if (!simulation.random.drawBoolean(REPLACEMENT_PROBABILITY)) return;
  const [card] = simulation.cards;
  const balance = simulation.model.getBalance(card.id);
  if (balance > 0) await withdrawFromCard(simulation, card, balance);
  await card.owner.callRoute(cardRoutes.deleteCard, { params: { id: card.id } });
  simulation.cards.delete(card);
  await issueCard(simulation, card.owner);
  simulation.countEvent('card replaced');
}

/** Three wrong expiry dates must freeze the oldest card until its owner unfreezes it. */
async function guessOldestCard(simulation) {
  if (!simulation.random.drawBoolean(GUESSING_PROBABILITY)) return;
  const [{ id, owner }] = simulation.cards;
  const assertDeclined = async (reason, overrides = {}) => {
    const request = { reference: randomUUID(), amount: 5000, ...overrides };
    const decision = await sendWithDuplicates(simulation, () =>
      chargeCard(simulation.environment, id, request),
    );
    assertAgreement(`decline reason of card ${id}`, decision.reason, reason);
  };
  await Promise.all(
    ['01/99', '02/99', '03/99'].map((expiry) => assertDeclined('expiry_incorrect', { expiry })),
  );
  await assertDeclined('card_frozen');
  await owner.callRoute(cardRoutes.unfreezeCard, { params: { id } });
  simulation.countEvent('card frozen by wrong guesses');
}

async function compareCardBalances({ cards, model }) {
  await Promise.all(
    [...cards].map(async ({ id, owner }) => {
      const { balance } = await owner.callRoute(cardRoutes.getCard, { params: { id } });
      assertAgreement(`balance of card ${id}`, balance, model.getBalance(id));
    }),
  );
}

const listCards = ({ cards }) => [...cards];

export const cardWorkload = {
  async setUp(simulation) {
    simulation.cards = new Set();
    simulation.purchases = [];
    for (const owner of simulation.businesses) await issueCard(simulation, owner);
  },
  async startRound(simulation) {
    await guessOldestCard(simulation);
    await replaceOldestCard(simulation);
  },
  reconcileRound: compareCardBalances,
  actions: {
    'top up a card': { weight: 7, listTargets: listCards, runStep: topUpCard },
    'withdraw from a card': {
      weight: 3,
      listTargets: listCards,
      runStep: (step, card) => withdrawFromCard(step, card, step.random.drawAmount(1, 5_000_000)),
    },
    'pay by card': { weight: 7, listTargets: listCards, runStep: makePurchase },
    'refund a card purchase': {
      weight: 3,
      listTargets: ({ purchases }) => purchases,
      runStep: refundPart,
    },
  },
};
