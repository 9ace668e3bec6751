import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@bekal/core/accounts/routes';
import { cardRoutes } from '@bekal/core/cards/routes';
import { chargeCard, createCard } from '@bekal/dev/scenarios/cards';
import { createPaymentLink, openCheckout } from '@bekal/dev/scenarios/payment-links';
import { createUser } from '@bekal/dev/scenarios/users';
import { postProcessorMessage } from '@bekal/dev/stand-ins/card-processor';
import { describe, expect, test } from 'vitest';
import { FEATURES } from '../src/feature-list';
import {
  PURCHASE_PATH,
  purchaseSchema,
  REFUND_PATH,
  refundSchema,
} from '../src/features/cards/processor/protocol';
import { startTestEnvironment } from './support/environment';
import { listInputVariants, MALFORMED_BODIES } from './support/input-variants';

const environment = await startTestEnvironment();
const { apiUrl, bank, context } = environment;
const owner = await createUser(environment, { role: 'business', balance: 5_000_000 });
const link = await createPaymentLink(environment, owner);

function isClientError(status) {
  return status >= 400 && status < 500;
}

async function fetchStatus(url, options?) {
  const response = await fetch(url, { ...options, redirect: 'manual' });
  await response.arrayBuffer();
  return response.status;
}

describe('every webhook', () => {
  const paths = FEATURES.flatMap((feature) => feature.createWebhooks?.(context) ?? []).map(
    ({ path }) => path,
  );
  const forgedHeaders = { 'x-timestamp': 'yesterday', 'x-signature': '%%%' };

  test.each(paths)('%s refuses a missing or forged signature', async (path) => {
    for (const headers of [{}, forgedHeaders])
      expect(await fetchStatus(apiUrl + path, { method: 'POST', headers, body: '{}' })).toBe(401);
  });

  test.each(paths)('%s refuses a malformed or oversized body', async (path) => {
    for (const body of [undefined, ...Object.values(MALFORMED_BODIES)])
      expect(await fetchStatus(apiUrl + path, { method: 'POST', body })).toSatisfy(isClientError);
  });
});

describe('a signed message of the card processor', async () => {
  const { id } = await createCard(owner, { balance: 1_000_000 });
  const { number, expiry, securityCode } = await owner.callRoute(cardRoutes.revealCard, {
    params: { id },
  });
  const purchase = { cardNumber: number, expiry, securityCode, merchant: 'Toko', country: 'ID' };
  const refund = {
    purchaseReference: (await chargeCard(environment, id, { amount: 90_000 })).reference,
  };

  test.each([
    [PURCHASE_PATH, purchaseSchema, purchase],
    [REFUND_PATH, refundSchema, refund],
  ])('to %s is refused if a field is invalid', async (path, schema, fields) => {
    const message = { ...fields, reference: 'unique', amount: 1000 };
    for (const { label, value, isInvalid } of listInputVariants(schema, message, {
      isJson: true,
    })) {
      const reference = value.reference === 'unique' ? randomUUID() : value.reference;
      const { status } = await postProcessorMessage(environment, path, { ...value, reference });
      expect(isInvalid ? [400] : [200, 400], label).toContain(status);
    }
  });
});

describe('a signed notice of the bank', async () => {
  const { virtualAccountNo } = await owner.callRoute(accountRoutes.getAccount);
  const partnerServiceId = context.settings.bank.virtualAccountPrefix;
  const account = {
    partnerServiceId,
    virtualAccountNo,
    customerNo: virtualAccountNo.slice(partnerServiceId.length),
  };
  const amount = { value: '10000.00', currency: 'IDR' };
  const payment = { ...account, paymentRequestId: 'P1', paidAmount: amount };
  const checkout = {
    originalPartnerReferenceNo: await openCheckout(environment, link.id, 'qris'),
    originalReferenceNo: 'C1',
    latestTransactionStatus: '00',
    amount,
  };
  const invalidValues = [
    null,
    1e308,
    '',
    'a\0b',
    '9'.repeat(10_000),
    { ...amount, currency: 'USD' },
    ...['0.00', '-1.00', '1.50', '1e9', `${'9'.repeat(20)}.00`].map((value) => ({
      ...amount,
      value,
    })),
  ];

  test.each([
    ['transfer-va/inquiry', 'customerNo', { ...account, inquiryRequestId: 'I1' }],
    ...['customerNo', 'paymentRequestId', 'paidAmount'].map((name) => [
      'transfer-va/payment',
      name,
      payment,
    ]),
    ...Object.keys(checkout).map((name) => ['qr/qr-mpm-notify', name, checkout]),
    ...Object.keys(checkout).map((name) => ['debit/notify', name, checkout]),
  ])('to %s is refused if %s is invalid', async (path, name, notice) => {
    for (const value of invalidValues)
      expect((await bank.sendNotice(path, { ...notice, [name]: value })).responseCode).toMatch(
        /^400/,
      );
  });
});

describe('the pay page', () => {
  test.each(['', '/state', '/invoice'])(
    'refuses a malformed token at /pay/:token%s',
    async (suffix) => {
      for (const token of ['%00', '%', '%ff', "'--", 'f'.repeat(5000)])
        expect(await fetchStatus(`${apiUrl}/pay/${token}${suffix}`)).toSatisfy(isClientError);
    },
  );

  test.each([
    'lang=%00&step=%00',
    'lang=en&lang=id&step=qris&step=qris',
    '__proto__=1&step=constructor',
  ])('ignores the query %s', async (query) => {
    expect(await fetchStatus(`${link.url}?${query}`)).toBe(200);
  });

  test.each(['application/x-www-form-urlencoded', 'application/json', 'multipart/form-data'])(
    'refuses a malformed form of type %s',
    async (contentType) => {
      const headers = { 'content-type': contentType };
      for (const body of [
        '',
        'option=%00',
        'option=qris&option=qris',
        ...Object.values(MALFORMED_BODIES),
      ])
        expect(await fetchStatus(link.url, { method: 'POST', headers, body })).toSatisfy(
          isClientError,
        );
    },
  );
});
