import { randomUUID } from 'node:crypto';
import { cardRoutes } from '@bekal/core/cards/routes';
import { addMilliseconds, createJakartaInstant, MINUTE_MS } from '@bekal/core/dates/calendar';
import { notificationRoutes } from '@bekal/core/notifications/routes';
import { chargeCard, createCard, refundPurchase } from '@bekal/dev/scenarios/cards';
import { createUser } from '@bekal/dev/scenarios/users';
import { postProcessorMessage } from '@bekal/dev/stand-ins/card-processor';
import { describe, expect, test } from 'vitest';
import {
  createProcessorSignature,
  PURCHASE_PATH,
  REFUND_PATH,
} from '../src/features/cards/processor/protocol';
import { startTestEnvironment } from './support/environment';

const environment = await startTestEnvironment();

async function createFundedCard(balance = 1_000_000) {
  const owner = await createUser(environment, { role: 'business', balance });
  const { id } = await createCard(owner, { balance });
  const callCardRoute = (route, input?) => owner.callRoute(route, { params: { id }, ...input });
  return {
    owner,
    callCardRoute,
    makePurchase: (amount, overrides?) => chargeCard(environment, id, { amount, ...overrides }),
    async guessSecurityCode(overrides?) {
      const { securityCode } = await callCardRoute(cardRoutes.revealCard);
      const wrongCode = securityCode === '000' ? '001' : '000';
      return chargeCard(environment, id, { amount: 10_000, securityCode: wrongCode, ...overrides });
    },
    getCardStatus: async () => (await callCardRoute(cardRoutes.getCard)).status,
    getCardBalance: async () => (await callCardRoute(cardRoutes.getCard)).balance,
  };
}

test('the signature matches the example in docs/card-processor.md', () => {
  const signature = createProcessorSignature(Buffer.alloc(32), {
    timestamp: '2027-01-07T10:00:00+07:00',
    path: REFUND_PATH,
    body: Buffer.from('{"reference":"R-1","purchaseReference":"P-1","amount":50000}'),
  });
  expect(signature).toBe('8efec61ad4826c20af2556690bb03fc283b69b9f368eab47fdda570d5e4df108');
});

test('a request with a wrong signature is refused', async () => {
  const headers = { 'x-timestamp': environment.clock.getNow(), 'x-signature': '0'.repeat(64) };
  const response = await fetch(environment.apiUrl + PURCHASE_PATH, {
    method: 'POST',
    headers,
    body: '{}',
  });
  expect(response.status).toBe(401);
});

test('a request signed six minutes ago is refused', async () => {
  const timestamp = addMilliseconds(environment.clock.getNow(), -6 * MINUTE_MS);
  expect((await postProcessorMessage(environment, PURCHASE_PATH, {}, timestamp)).status).toBe(401);
});

test('a malformed request names its invalid fields', async () => {
  const response = await postProcessorMessage(environment, REFUND_PATH, {
    reference: 'R-1',
    purchaseReference: 'P-1',
    amount: -5,
  });
  expect(await response.json()).toEqual({ error: 'invalid_request', fields: ['amount'] });
});

test('an approved purchase debits the card', async () => {
  const { makePurchase, getCardBalance } = await createFundedCard();
  expect((await makePurchase(150_000)).status).toBe('approved');
  expect(await getCardBalance()).toBe(850_000);
});

test('a charge on a stored card needs no security code', async () => {
  const { makePurchase } = await createFundedCard();
  expect((await makePurchase(150_000, { securityCode: null })).status).toBe('approved');
});

test("a foreign purchase is listed with its price and its country in the request's language", async () => {
  const { makePurchase, callCardRoute } = await createFundedCard();
  await makePurchase(240_000, { country: 'SG', foreignAmount: '19.90', foreignCurrency: 'SGD' });
  const { items } = await callCardRoute(cardRoutes.listCardTransactions, {
    headers: { 'accept-language': 'id' },
  });
  expect(items[0]).toMatchObject({
    kind: 'purchase',
    amount: 240_000,
    countryName: 'Singapura',
    foreignAmount: '19.90',
    foreignCurrency: 'SGD',
  });
});

test('the owner is notified of a purchase', async () => {
  const { owner, makePurchase } = await createFundedCard();
  await makePurchase(150_000, { merchant: 'Kurir Kilat' });
  const { items } = await owner.callRoute(notificationRoutes.listInbox);
  expect(items[0].title).toBe('Rp\u00a0150,000 paid to Kurir Kilat');
});

test('a purchase on a frozen card is declined and listed with its reason', async () => {
  const { makePurchase, callCardRoute } = await createFundedCard();
  await callCardRoute(cardRoutes.freezeCard);
  expect((await makePurchase(150_000)).reason).toBe('card_frozen');
  expect((await callCardRoute(cardRoutes.listCardTransactions)).items[0].declineReason).toBe(
    'card_frozen',
  );
});

test('an unfrozen card takes purchases again', async () => {
  const { makePurchase, callCardRoute } = await createFundedCard();
  await callCardRoute(cardRoutes.freezeCard);
  await callCardRoute(cardRoutes.unfreezeCard);
  expect((await makePurchase(150_000)).status).toBe('approved');
});

test('a purchase on a deleted card is declined', async () => {
  const { makePurchase, callCardRoute } = await createFundedCard(0);
  await callCardRoute(cardRoutes.deleteCard);
  expect((await makePurchase(150_000)).reason).toBe('card_deleted');
});

test('a wrong security code is declined', async () => {
  const { guessSecurityCode } = await createFundedCard();
  expect((await guessSecurityCode()).reason).toBe('security_code_incorrect');
});

test.each([
  ['insufficient_balance', { amount: 1_000_001 }],
  ['expiry_incorrect', { expiry: '12/99' }],
  ['card_not_found', { cardNumber: '0'.repeat(16) }],
])('a purchase declined with %s debits nothing', async (reason, overrides) => {
  const { makePurchase, getCardBalance } = await createFundedCard();
  expect((await makePurchase(150_000, overrides)).reason).toBe(reason);
  expect(await getCardBalance()).toBe(1_000_000);
});

describe('wrong guesses', () => {
  async function createGuessedCard(guessCount) {
    const card = await createFundedCard();
    for (let index = 0; index < guessCount; index += 1) await card.guessSecurityCode();
    return card;
  }

  test('two leave the card active', async () => {
    const { getCardStatus } = await createGuessedCard(2);
    expect(await getCardStatus()).toBe('active');
  });

  test('after three, the right details are declined too', async () => {
    const { makePurchase } = await createGuessedCard(3);
    expect((await makePurchase(10_000)).reason).toBe('card_frozen');
  });

  test('a wrong expiry date counts with wrong security codes', async () => {
    const { makePurchase, getCardStatus } = await createGuessedCard(2);
    await makePurchase(10_000, { expiry: '12/99', securityCode: null });
    expect(await getCardStatus()).toBe('frozen');
  });

  test('of eight sent together, three are checked', async () => {
    const { guessSecurityCode } = await createFundedCard();
    const decisions = await Promise.all(Array.from({ length: 8 }, () => guessSecurityCode()));
    expect(decisions.filter(({ reason }) => reason !== 'card_frozen')).toHaveLength(3);
  });

  test('copies of one request count once', async () => {
    const { guessSecurityCode, getCardStatus } = await createFundedCard();
    const reference = randomUUID();
    await Promise.all([1, 2, 3].map(() => guessSecurityCode({ reference })));
    expect(await getCardStatus()).toBe('active');
  });

  test('a purchase with the right security code restarts the count', async () => {
    const { makePurchase, guessSecurityCode, getCardStatus } = await createGuessedCard(2);
    await makePurchase(10_000);
    await guessSecurityCode();
    expect(await getCardStatus()).toBe('active');
  });

  test('a charge on a stored card does not restart the count', async () => {
    const { makePurchase, guessSecurityCode, getCardStatus } = await createGuessedCard(2);
    await makePurchase(10_000, { securityCode: null });
    await guessSecurityCode();
    expect(await getCardStatus()).toBe('frozen');
  });

  test('an unfrozen card starts a new count', async () => {
    const { callCardRoute, guessSecurityCode, makePurchase } = await createGuessedCard(3);
    await callCardRoute(cardRoutes.unfreezeCard);
    await guessSecurityCode();
    expect((await makePurchase(10_000)).status).toBe('approved');
  });

  test('the owner is notified of the freeze, under a topic that cannot be muted', async () => {
    const { owner } = await createGuessedCard(3);
    const { items } = await owner.callRoute(notificationRoutes.listInbox);
    expect(items[0]).toMatchObject({ title: 'We froze your Ads card', topic: 'account' });
  });
});

test('two concurrent copies of a purchase get one decision and debit once', async () => {
  const { makePurchase, getCardBalance } = await createFundedCard();
  const reference = randomUUID();
  const [first, second] = await Promise.all([1, 2].map(() => makePurchase(150_000, { reference })));
  expect(second).toEqual(first);
  expect(await getCardBalance()).toBe(850_000);
});

test('a reference reused for another amount is declined', async () => {
  const { makePurchase } = await createFundedCard();
  const { reference } = await makePurchase(150_000);
  expect((await makePurchase(160_000, { reference })).reason).toBe('reference_reused');
});

test('of two concurrent purchases that together exceed the balance, one is approved', async () => {
  const { makePurchase } = await createFundedCard();
  const decisions = await Promise.all([1, 2].map(() => makePurchase(700_000)));
  expect(decisions.map(({ status }) => status).sort()).toEqual(['approved', 'declined']);
});

test('two concurrent copies of a refund credit once', async () => {
  const { makePurchase, getCardBalance } = await createFundedCard();
  const { reference } = await makePurchase(300_000);
  const refundReference = randomUUID();
  await Promise.all(
    [1, 2].map(() => refundPurchase(environment, reference, 100_000, refundReference)),
  );
  expect(await getCardBalance()).toBe(800_000);
});

test('refunds cannot together exceed their purchase', async () => {
  const { makePurchase } = await createFundedCard();
  const { reference } = await makePurchase(300_000);
  await refundPurchase(environment, reference, 200_000);
  expect((await refundPurchase(environment, reference, 100_001)).reason).toBe(
    'refund_exceeds_purchase',
  );
});

test('a declined purchase cannot be refunded', async () => {
  const { makePurchase } = await createFundedCard(0);
  const { reference } = await makePurchase(300_000);
  expect((await refundPurchase(environment, reference, 300_000)).reason).toBe('purchase_not_found');
});

test('the part of a refund above the cap goes to the account', async () => {
  const { owner, makePurchase, callCardRoute, getCardBalance } =
    await createFundedCard(100_000_000);
  const { reference } = await makePurchase(300_000);
  await owner.depositMoney(200_000);
  await callCardRoute(cardRoutes.topUpCard, { body: { amount: 200_000 } });
  await refundPurchase(environment, reference, 300_000);
  expect([await getCardBalance(), await owner.getBalance()]).toEqual([100_000_000, 200_000]);
});

test('a refund to a deleted card goes to the account', async () => {
  const { owner, makePurchase, callCardRoute } = await createFundedCard(300_000);
  const { reference } = await makePurchase(300_000);
  await callCardRoute(cardRoutes.deleteCard);
  await refundPurchase(environment, reference, 300_000);
  expect(await owner.getBalance()).toBe(300_000);
});

test('a card works through the last day of its expiry month in Jakarta', async () => {
  const { makePurchase } = await createFundedCard();
  await environment.clock.advanceTo(createJakartaInstant('2030-01-31', '23:58'));
  expect((await makePurchase(10_000)).status).toBe('approved');
  await environment.clock.advanceTo(createJakartaInstant('2030-02-01'));
  expect((await makePurchase(10_000)).reason).toBe('card_expired');
});
