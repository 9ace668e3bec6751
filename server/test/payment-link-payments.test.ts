import { notificationRoutes } from '@bekal/core/notifications/routes';
import { paymentLinkRoutes } from '@bekal/core/payment-links/routes';
import { openCheckout, payLink } from '@bekal/dev/scenarios/payment-links';
import { createUser } from '@bekal/dev/scenarios/users';
import { expect, test } from 'vitest';
import { getLink as getLinkRecord } from '../src/features/payment-links/queries';
import { formatSnapAmount } from '../src/gateways/bank/amounts';
import { startTestEnvironment } from './support/environment';
import { createOwnerWithLink } from './support/payment-links';

const environment = await startTestEnvironment();
const { bank } = environment;

test.each([
  ['bank_transfer', 'bank_transfer'],
  ['qris', 'e_wallet'],
  ['e_wallet', 'e_wallet'],
  ['credit_card', 'credit_card'],
  ['debit_card', 'debit_card'],
])('a payment by %s settles the link and credits the owner', async (option, method) => {
  const { owner, link, getLink } = await createOwnerWithLink(environment);
  await payLink(environment, link.id, option);
  expect(await getLink()).toMatchObject({
    status: 'paid',
    payments: [{ method, amount: 500_000, flag: null }],
  });
  expect(await owner.getBalance()).toBe(500_000);
});

test('the owner is notified of a payment', async () => {
  const { owner, link } = await createOwnerWithLink(environment);
  await payLink(environment, link.id, 'qris');
  const { items } = await owner.callRoute(notificationRoutes.listInbox);
  expect(items[0]).toMatchObject({
    title: 'Warung Bu Tini paid Rp\u00a0500,000',
    target: { id: link.id },
  });
});

test('the customer gets a receipt', async () => {
  const { link, listCustomerMail } = await createOwnerWithLink(environment);
  await payLink(environment, link.id, 'debit_card');
  expect(await listCustomerMail()).toMatchObject([
    {
      subject: 'Receipt for invoice INV-0001 from Toko Kenari',
      text: expect.stringContaining('Amount paid: Rp\u00a0500,000'),
    },
  ]);
});

test('notices that arrive as paid, pending and expired leave the link paid', async () => {
  const { link, getLink } = await createOwnerWithLink(environment);
  const reference = await openCheckout(environment, link.id, 'credit_card');
  for (const outcome of ['paid', 'pending', 'expired'])
    await bank.sendCheckoutNotice(reference, outcome);
  expect(await getLink()).toMatchObject({ status: 'paid', receivedAmount: 500_000 });
});

test('a paid notice after a failed one is credited', async () => {
  const { owner, link } = await createOwnerWithLink(environment);
  const reference = await openCheckout(environment, link.id, 'credit_card');
  for (const outcome of ['failed', 'paid']) await bank.sendCheckoutNotice(reference, outcome);
  expect(await owner.getBalance()).toBe(500_000);
});

test('choosing a method twice reuses the checkout', async () => {
  const { link } = await createOwnerWithLink(environment);
  expect(await openCheckout(environment, link.id, 'qris')).toBe(
    await openCheckout(environment, link.id, 'qris'),
  );
});

test('a failed checkout is not reused', async () => {
  const { link } = await createOwnerWithLink(environment);
  const reference = await openCheckout(environment, link.id, 'credit_card');
  await bank.sendCheckoutNotice(reference, 'failed');
  expect(await openCheckout(environment, link.id, 'credit_card')).not.toBe(reference);
});

test('a second payment is credited and flagged', async () => {
  const { owner, link, getLink } = await createOwnerWithLink(environment);
  const reference = await openCheckout(environment, link.id, 'qris');
  await payLink(environment, link.id, 'bank_transfer');
  await bank.sendCheckoutNotice(reference, 'paid');
  expect((await getLink()).payments.map(({ flag }) => flag)).toEqual(['duplicate', null]);
  expect(await owner.getBalance()).toBe(1_000_000);
});

test('a smaller payment is flagged and leaves the link open', async () => {
  const { link, getLink } = await createOwnerWithLink(environment);
  await payLink(environment, link.id, 'bank_transfer', 200_000);
  expect(await getLink()).toMatchObject({
    status: 'open',
    receivedAmount: 200_000,
    payments: [{ flag: 'different_amount' }],
  });
});

test('after a smaller payment, a checkout asks for the remainder', async () => {
  const { link, getLink } = await createOwnerWithLink(environment);
  await openCheckout(environment, link.id, 'qris');
  await payLink(environment, link.id, 'bank_transfer', 200_000);
  await payLink(environment, link.id, 'qris');
  expect(await getLink()).toMatchObject({ status: 'paid', receivedAmount: 500_000 });
});

test('a larger payment is credited as received and flagged', async () => {
  const { owner, link, getLink } = await createOwnerWithLink(environment);
  await payLink(environment, link.id, 'bank_transfer', 550_000);
  expect(await getLink()).toMatchObject({
    status: 'paid',
    payments: [{ flag: 'different_amount' }],
  });
  expect(await owner.getBalance()).toBe(550_000);
});

test("the bank's inquiry about a cancelled link's virtual account is refused", async () => {
  const { link, sendLinkRequest } = await createOwnerWithLink(environment);
  await sendLinkRequest(paymentLinkRoutes.cancelPaymentLink);
  expect((await payLink(environment, link.id, 'bank_transfer', 500_000)).responseCode).toBe(
    '4042412',
  );
});

test('a transfer that reaches a cancelled link is credited and flagged', async () => {
  const { owner, link, sendLinkRequest, getLink } = await createOwnerWithLink(environment);
  await sendLinkRequest(paymentLinkRoutes.cancelPaymentLink);
  const { customerNo } = await getLinkRecord(environment.context, link.id);
  await bank.sendNotice('transfer-va/payment', {
    partnerServiceId: '  880812',
    customerNo,
    virtualAccountNo: `  880812${customerNo}`,
    paymentRequestId: 'transfer-1',
    paidAmount: formatSnapAmount(500_000),
  });
  expect(await getLink()).toMatchObject({
    status: 'cancelled',
    payments: [{ flag: 'after_cancellation' }],
  });
  expect(await owner.getBalance()).toBe(500_000);
});

test('reviewers are alerted once to each payment that the bank refunds', async () => {
  const reviewer = await createUser(environment, { role: 'reviewer' });
  for (const amount of [200_000, 300_000]) {
    const { link } = await createOwnerWithLink(environment, { amount });
    const reference = await openCheckout(environment, link.id, 'credit_card');
    for (const outcome of ['paid', 'refunded', 'refunded'])
      await bank.sendCheckoutNotice(reference, outcome);
  }
  const { items } = await reviewer.callRoute(notificationRoutes.listInbox);
  expect(items.map(({ body }) => body)).toEqual([
    expect.stringContaining('returned Rp\u00a0300,000 to the payer of INV-0001'),
    expect.stringContaining('returned Rp\u00a0200,000 to the payer of INV-0001'),
  ]);
});

test('an unsigned paid notice credits nothing', async () => {
  const { owner, link } = await createOwnerWithLink(environment);
  const originalPartnerReferenceNo = await openCheckout(environment, link.id, 'credit_card');
  const body = JSON.stringify({
    originalPartnerReferenceNo,
    originalReferenceNo: '1',
    latestTransactionStatus: '00',
  });
  const response = await fetch(`${environment.apiUrl}/bank/v1.0/debit/notify`, {
    method: 'POST',
    body,
  });
  expect([response.status, await owner.getBalance()]).toEqual([401, 0]);
});

test('a notice for an unknown reference is reported to the bank', async () => {
  const notice = {
    originalPartnerReferenceNo: 'unknown',
    originalReferenceNo: '1',
    latestTransactionStatus: '00',
  };
  expect((await bank.sendNotice('qr/qr-mpm-notify', notice)).responseCode).toBe('4045201');
});
