import { cardRoutes } from '@bekal/core/cards/routes';
import { paymentLinkRoutes } from '@bekal/core/payment-links/routes';
import { createCard } from '@bekal/dev/scenarios/cards';
import { createPaymentLink } from '@bekal/dev/scenarios/payment-links';
import { createUser } from '@bekal/dev/scenarios/users';
import { expect, test } from 'vitest';
import { startTestEnvironment } from './support/environment';

const environment = await startTestEnvironment();
const owner = await createUser(environment, { role: 'business', balance: 200_000 });
const params = { id: (await createCard(owner, { balance: 100_000 })).id };
const link = await createPaymentLink(environment, owner);
Object.assign(environment.context.settings, { cards: null, bank: null });

test('without card settings, the list says that cards are not available', async () => {
  expect((await owner.callRoute(cardRoutes.listCards)).isAvailable).toBe(false);
});

test('without card settings, no card is issued', async () => {
  await expect(createCard(owner)).rejects.toThrow('cards_not_configured');
});

test('without card settings, a top-up is refused', async () => {
  const { body } = await owner.sendRequest(cardRoutes.topUpCard, { params, body: { amount: 1 } });
  expect(body.code).toBe('cards_not_configured');
});

test('without card settings, money can still be moved back', async () => {
  await owner.callRoute(cardRoutes.withdrawFromCard, { params, body: { amount: 100_000 } });
  expect(await owner.getBalance()).toBe(200_000);
});

test('without bank settings, the totals say that links are not available', async () => {
  expect((await owner.callRoute(paymentLinkRoutes.getPaymentLinkTotals)).isAvailable).toBe(false);
});

test('without bank settings, no link is created', async () => {
  await expect(createPaymentLink(environment, owner)).rejects.toThrow('links_not_configured');
});

test('without bank settings, the pay page says that links are not available', async () => {
  expect(await (await fetch(link.url)).text()).toContain('Payment links are not available yet.');
});
