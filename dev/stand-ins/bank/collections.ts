import type { Rupiah } from '@bekal/core/money/rupiah';
import { formatSnapAmount, snapAmountSchema } from '@bekal/server/gateways/bank/amounts';
import formbody from '@fastify/formbody';
import { z } from 'zod';
import type { BankContext, NoticeResponse } from './bank-context';
import { renderCheckoutPage } from './checkout-page';
import { BANK_VARIABLES } from './credentials';
import { createSuccessReply } from './snap-server';

export const CHECKOUT_OUTCOMES = ['paid', 'pending', 'expired', 'failed', 'refunded'] as const;
type CheckoutOutcome = (typeof CHECKOUT_OUTCOMES)[number];

const STATUS_CODES: Record<CheckoutOutcome, string> = {
  paid: '00',
  pending: '03',
  refunded: '04',
  expired: '05',
  failed: '06',
};

interface NoticeOverrides {
  /** Defaults to the checkout's amount. */
  amount?: Rupiah;
  /** Defaults to one value per checkout, so a repeated call resends the same payment's notice. */
  bankReference?: string;
}

export interface CollectionService {
  /** Plays the payer of a QRIS code or a checkout. Any outcome can be sent at any time and repeatedly. */
  sendCheckoutNotice(
    reference: string,
    outcome: CheckoutOutcome,
    overrides?: NoticeOverrides,
  ): Promise<NoticeResponse>;
}

interface Order {
  amount: Rupiah;
  payMethod: string;
  returnUrl: string | null;
}

const timestampSchema = z.iso.datetime({ offset: true });
const orderSchema = z.object({
  partnerReferenceNo: z.string().min(1).max(20),
  merchantId: z.literal(BANK_VARIABLES.BANK_MERCHANT_ID),
  amount: snapAmountSchema,
});
const qrisOrderSchema = orderSchema.extend({ validityPeriod: timestampSchema });
const checkoutOrderSchema = orderSchema.extend({
  validUpTo: timestampSchema,
  urlParams: z.tuple([z.object({ url: z.url(), type: z.literal('PAY_RETURN') })]),
  payOptionDetails: z.tuple([
    z.object({ payMethod: z.enum(['CREDIT_CARD', 'DEBIT_CARD', 'E_WALLET']) }),
  ]),
});

async function saveOrder({ pool }: BankContext, reference: string, order: Order): Promise<void> {
  await pool.query('INSERT INTO dev.bank_orders VALUES ($1, $2)', [reference, order]);
}

async function getOrder({ pool }: BankContext, reference: string): Promise<Order> {
  const { rows } = await pool.query<{ details: Order }>(
    'SELECT details FROM dev.bank_orders WHERE reference = $1',
    [reference],
  );
  if (!rows[0]) throw new Error(`the bank has no order with reference ${reference}`);
  return rows[0].details;
}

async function sendCheckoutNotice(
  bank: BankContext,
  reference: string,
  outcome: CheckoutOutcome,
  overrides: NoticeOverrides = {},
): Promise<NoticeResponse> {
  const order = await getOrder(bank, reference);
  const { amount = order.amount, bankReference = `collection-${reference}` } = overrides;
  if (outcome === 'paid') await bank.operatorAccount.recordMovement(bankReference, amount);
  if (outcome === 'refunded')
    await bank.operatorAccount.recordMovement(`refund:${bankReference}`, -amount);
  return bank.sendNotice(order.payMethod === 'QRIS' ? 'qr/qr-mpm-notify' : 'debit/notify', {
    originalPartnerReferenceNo: reference,
    originalReferenceNo: bankReference,
    latestTransactionStatus: STATUS_CODES[outcome],
    amount: formatSnapAmount(amount),
  });
}

function registerOrderServices(bank: BankContext): void {
  bank.snap.registerService({
    path: 'qr/qr-mpm-generate',
    serviceCode: '47',
    schema: qrisOrderSchema,
    async handleCall({ partnerReferenceNo, amount }) {
      await saveOrder(bank, partnerReferenceNo, { amount, payMethod: 'QRIS', returnUrl: null });
      // Not a valid EMV payload, so that no real wallet can pay it.
      return createSuccessReply({
        qrContent: `STAND-IN-QRIS:${BANK_VARIABLES.BANK_MERCHANT_ID}:${partnerReferenceNo}:${amount}`,
      });
    },
  });
  bank.snap.registerService({
    path: 'debit/payment-host-to-host',
    serviceCode: '54',
    schema: checkoutOrderSchema,
    async handleCall({ partnerReferenceNo, amount, urlParams, payOptionDetails }) {
      await saveOrder(bank, partnerReferenceNo, {
        amount,
        payMethod: payOptionDetails[0].payMethod,
        returnUrl: urlParams[0].url,
      });
      const webRedirectUrl = `${bank.snap.http.listeningOrigin}/checkout/${partnerReferenceNo}`;
      return createSuccessReply({ partnerReferenceNo, webRedirectUrl });
    },
  });
}

async function registerCheckoutPage(bank: BankContext): Promise<void> {
  type CheckoutRoute = { Params: { reference: string }; Body: { outcome: CheckoutOutcome } };
  await bank.snap.http.register(async (scope) => {
    await scope.register(formbody);
    scope.get<CheckoutRoute>('/checkout/:reference', async ({ params }, reply) => {
      const { amount, payMethod } = await getOrder(bank, params.reference);
      return reply.type('text/html; charset=utf-8').send(renderCheckoutPage(amount, payMethod));
    });
    scope.post<CheckoutRoute>('/checkout/:reference', async ({ params, body }, reply) => {
      await sendCheckoutNotice(bank, params.reference, body.outcome);
      const { returnUrl } = await getOrder(bank, params.reference);
      return reply.redirect(returnUrl ?? params.reference, 303);
    });
  });
}

export async function startCollectionService(bank: BankContext): Promise<CollectionService> {
  await bank.pool.query(
    'CREATE TABLE IF NOT EXISTS dev.bank_orders (reference text PRIMARY KEY, details jsonb NOT NULL)',
  );
  registerOrderServices(bank);
  await registerCheckoutPage(bank);
  return {
    sendCheckoutNotice: (reference, outcome, overrides) =>
      sendCheckoutNotice(bank, reference, outcome, overrides),
  };
}
