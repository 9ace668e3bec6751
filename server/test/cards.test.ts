import { randomUUID } from 'node:crypto';
import { MAX_CARD_COUNT } from '@bekal/core/cards/limits';
import { cardRoutes } from '@bekal/core/cards/routes';
import { addMilliseconds, DAY_MS } from '@bekal/core/dates/calendar';
import { createCard } from '@bekal/dev/scenarios/cards';
import { createUser } from '@bekal/dev/scenarios/users';
import { expect, test } from 'vitest';
import { appendCheckDigit } from '../src/platform/ids';
import { getOutcomes, startTestEnvironment } from './support/environment';

const environment = await startTestEnvironment();
const { db } = environment.context;

async function createCardholder({ accountBalance = 0, cardBalance = 0 } = {}) {
  const owner = await createUser(environment, {
    role: 'business',
    balance: accountBalance + cardBalance,
  });
  const card = await createCard(owner, { balance: cardBalance });
  const params = { id: card.id };
  const sendCardRequest = (route, body?) => owner.sendRequest(route, { params, body });
  const getCard = () => owner.callRoute(cardRoutes.getCard, { params });
  return { owner, card, params, sendCardRequest, getCard };
}

function blockPayments(owner) {
  const paymentsBlockedUntil = addMilliseconds(environment.clock.getNow(), DAY_MS);
  return db.updateTable('users').set({ paymentsBlockedUntil }).where('id', '=', owner.id).execute();
}

test('a new card is active, empty and valid for three years, and its response holds no secret', async () => {
  const { card } = await createCardholder();
  expect(card).toEqual({
    id: expect.any(String),
    label: 'Ads',
    purpose: 'marketing',
    last4: expect.stringMatching(/^\d{4}$/),
    expiry: '01/30',
    isExpired: false,
    balance: 0,
    status: 'active',
    createdAt: expect.any(String),
  });
});

test('concurrent requests with one requestId create one card', async () => {
  const owner = await createUser(environment, { role: 'business' });
  const requestId = randomUUID();
  await Promise.all([1, 2].map(() => createCard(owner, { requestId })));
  expect((await owner.callRoute(cardRoutes.listCards)).cardCount).toBe(1);
});

test('a requestId resent with another label is refused', async () => {
  const owner = await createUser(environment, { role: 'business' });
  const requestId = randomUUID();
  await createCard(owner, { requestId, label: 'Ads' });
  await expect(createCard(owner, { requestId, label: 'Fuel' })).rejects.toThrow(
    'card_already_created',
  );
});

test('a card above the count limit is refused', async () => {
  const owner = await createUser(environment, { role: 'business' });
  await Promise.all(Array.from({ length: MAX_CARD_COUNT }, () => createCard(owner)));
  await expect(createCard(owner)).rejects.toThrow('card_count_exceeded');
});

test('the list totals the balances of the cards', async () => {
  const { owner } = await createCardholder({ accountBalance: 300_000, cardBalance: 400_000 });
  await createCard(owner, { balance: 100_000 });
  expect(await owner.callRoute(cardRoutes.listCards)).toMatchObject({
    cardCount: 2,
    totalBalance: 500_000,
  });
});

test('a top-up moves money from the account to the card', async () => {
  const { owner, sendCardRequest } = await createCardholder({ accountBalance: 1_000_000 });
  const { body } = await sendCardRequest(cardRoutes.topUpCard, { amount: 400_000 });
  expect([body.balance, await owner.getBalance()]).toEqual([400_000, 600_000]);
});

test('a top-up above the account balance is refused', async () => {
  const { sendCardRequest } = await createCardholder({ accountBalance: 100_000 });
  const { body } = await sendCardRequest(cardRoutes.topUpCard, { amount: 100_001 });
  expect(body).toMatchObject({ code: 'insufficient_balance', missingAmount: 1 });
});

test.each([
  [5_000_000, 'ok'],
  [5_000_001, 'card_cap_exceeded'],
])('a top-up of %i on a card holding 95,000,000 is %s', async (amount, outcome) => {
  const { sendCardRequest } = await createCardholder({
    accountBalance: 5_000_000,
    cardBalance: 95_000_000,
  });
  expect(getOutcomes([await sendCardRequest(cardRoutes.topUpCard, { amount })])).toEqual([outcome]);
});

test('of two concurrent top-ups that together pass the cap, one succeeds', async () => {
  const { sendCardRequest, getCard } = await createCardholder({
    accountBalance: 10_000_000,
    cardBalance: 95_000_000,
  });
  const responses = await Promise.all(
    [1, 2].map(() => sendCardRequest(cardRoutes.topUpCard, { amount: 3_000_000 })),
  );
  expect(getOutcomes(responses)).toEqual(['card_cap_exceeded', 'ok']);
  expect((await getCard()).balance).toBe(98_000_000);
});

test('money can be moved back from a frozen card', async () => {
  const { owner, sendCardRequest } = await createCardholder({ cardBalance: 400_000 });
  await sendCardRequest(cardRoutes.freezeCard);
  await sendCardRequest(cardRoutes.withdrawFromCard, { amount: 150_000 });
  expect(await owner.getBalance()).toBe(150_000);
});

test('a withdrawal above the card balance is refused', async () => {
  const { sendCardRequest } = await createCardholder({ cardBalance: 400_000 });
  const { body } = await sendCardRequest(cardRoutes.withdrawFromCard, { amount: 400_001 });
  expect(body.code).toBe('card_balance_too_low');
});

test('a card that holds money cannot be deleted', async () => {
  const { sendCardRequest } = await createCardholder({ cardBalance: 1 });
  expect((await sendCardRequest(cardRoutes.deleteCard)).body.code).toBe('card_not_empty');
});

test('a deleted card leaves the list', async () => {
  const { owner, sendCardRequest } = await createCardholder();
  await sendCardRequest(cardRoutes.deleteCard);
  expect((await owner.callRoute(cardRoutes.listCards)).items).toEqual([]);
});

test.each(['topUpCard', 'unfreezeCard', 'revealCard'])(
  '%s refuses a deleted card',
  async (routeName) => {
    const { sendCardRequest } = await createCardholder({ accountBalance: 10_000 });
    await sendCardRequest(cardRoutes.deleteCard);
    expect((await sendCardRequest(cardRoutes[routeName], { amount: 10_000 })).body.code).toBe(
      'card_deleted',
    );
  },
);

test('when a deletion races a top-up, exactly one succeeds', async () => {
  const { sendCardRequest } = await createCardholder({ accountBalance: 10_000 });
  const responses = await Promise.all([
    sendCardRequest(cardRoutes.topUpCard, { amount: 10_000 }),
    sendCardRequest(cardRoutes.deleteCard),
  ]);
  expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
});

test("the revealed number has the operator's BIN, the last four digits and a check digit", async () => {
  const { card, sendCardRequest } = await createCardholder();
  const { number } = (await sendCardRequest(cardRoutes.revealCard)).body;
  expect(number).toMatch(new RegExp(`^999001\\d{6}${card.last4}$`));
  expect(number).toBe(appendCheckDigit(number.slice(0, -1)));
});

test('a wrong PIN reveals nothing', async () => {
  const { owner, params } = await createCardholder();
  const { body } = await owner.sendRequest(cardRoutes.revealCard, {
    params,
    pinHash: '0'.repeat(64),
  });
  expect(body.code).toBe('pin_incorrect');
});

test('a revealed number is not stored in plain text', async () => {
  const { card, sendCardRequest } = await createCardholder();
  const { number } = (await sendCardRequest(cardRoutes.revealCard)).body;
  const cardRow = await db
    .selectFrom('cards')
    .selectAll()
    .where('id', '=', card.id)
    .executeTakeFirst();
  const storedRequests = await db.selectFrom('moneyRequests').selectAll().execute();
  expect(Object.values(cardRow).join() + JSON.stringify(storedRequests)).not.toContain(number);
});

test.each([
  ['revealCard', 'payments_blocked'],
  ['topUpCard', 'payments_blocked'],
  ['withdrawFromCard', 'ok'],
  ['freezeCard', 'ok'],
])('after a PIN reset, %s is %s', async (routeName, outcome) => {
  const { owner, sendCardRequest } = await createCardholder({
    accountBalance: 10_000,
    cardBalance: 10_000,
  });
  await blockPayments(owner);
  expect(getOutcomes([await sendCardRequest(cardRoutes[routeName], { amount: 10_000 })])).toEqual([
    outcome,
  ]);
});

test("every route answers 404 for another owner's card", async () => {
  const { params } = await createCardholder({ cardBalance: 10_000 });
  const otherOwner = await createUser(environment, { role: 'business', balance: 10_000 });
  const routes = Object.values(cardRoutes).filter((route) => route.params);
  const responses = await Promise.all(
    routes.map((route) =>
      otherOwner.sendRequest(route, { params, body: route.body && { amount: 1 } }),
    ),
  );
  expect(getOutcomes(responses)).toEqual(routes.map(() => 'not_found'));
});
