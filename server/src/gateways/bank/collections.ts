import type { Instant } from '@bekal/core/dates/calendar';
import type { Rupiah } from '@bekal/core/money/rupiah';
import { z } from 'zod';
import type { Webhook } from '../../platform/http/webhooks';
import { formatSnapAmount, snapAmountSchema } from './amounts';
import { createNoticeWebhook, SUCCESS_REPLY, type NoticeReply } from './notices';
import { formatSnapTimestamp } from './signatures';
import type { SnapConnection, SnapResult } from './snap-client';

export const CHECKOUT_CHANNELS = ['qris', 'e_wallet', 'credit_card', 'debit_card'] as const;
export type CheckoutChannel = (typeof CHECKOUT_CHANNELS)[number];

export interface CheckoutRequest {
  /** At most 20 characters. Every notice about the checkout carries it. */
  reference: string;
  channel: CheckoutChannel;
  amount: Rupiah;
  expiresAt: Instant;
  /** Where the bank's page sends the payer afterwards. */
  returnUrl: string;
}

export interface CheckoutNotice {
  reference: string;
  /** Identical in every copy of the notice for one payment. */
  bankReference: string;
  outcome: 'paid' | 'pending' | 'failed' | 'refunded';
  /** SNAP lets the bank omit it, which means the requested amount. */
  amount: Rupiah | undefined;
}

/** Returns false for an unknown `reference`. */
type CheckoutListener = (notice: CheckoutNotice) => Promise<boolean>;

export interface CollectionGateway {
  /**
   * Returns the content of the QR code for `qris`, and the URL of the bank's own page for the other
   * channels. Returns null if the bank refuses or does not answer.
   */
  createCheckout(request: CheckoutRequest): Promise<string | null>;
  createCheckoutWebhooks(listener: CheckoutListener): Webhook[];
}

const NOTICE_SERVICES = [
  { path: 'qr/qr-mpm-notify', serviceCode: '52' },
  { path: 'debit/notify', serviceCode: '56' },
];
/** Any other `latestTransactionStatus` is `pending`. */
const OUTCOMES_BY_STATUS: Record<string, CheckoutNotice['outcome']> = {
  '00': 'paid',
  '04': 'refunded',
  '05': 'failed',
  '06': 'failed',
};
const UNKNOWN_TRANSACTION_REPLY: NoticeReply = {
  statusCode: 404,
  caseCode: '01',
  message: 'Transaction Not Found',
};

const referenceSchema = z.string().regex(/^[ -~]{1,64}$/);
const noticeSchema = z.object({
  originalPartnerReferenceNo: referenceSchema,
  originalReferenceNo: referenceSchema,
  latestTransactionStatus: z.string().regex(/^\d\d$/),
  amount: snapAmountSchema.optional(),
});

function readSuccessField(
  result: SnapResult,
  fieldName: string,
  schema: z.ZodType<string>,
): string | null {
  if (result.type !== 'response' || result.statusCode !== 200) return null;
  return schema.safeParse(result.body[fieldName]).data ?? null;
}

async function createCheckout(
  { client, settings }: SnapConnection,
  request: CheckoutRequest,
): Promise<string | null> {
  const order = {
    partnerReferenceNo: request.reference,
    merchantId: settings.merchantId,
    amount: formatSnapAmount(request.amount),
  };
  const expiry = formatSnapTimestamp(request.expiresAt);
  if (request.channel === 'qris') {
    const result = await client.callService('qr/qr-mpm-generate', {
      ...order,
      validityPeriod: expiry,
    });
    return readSuccessField(result, 'qrContent', z.string().min(1).max(512));
  }
  const payMethod = request.channel.toUpperCase();
  const result = await client.callService('debit/payment-host-to-host', {
    ...order,
    validUpTo: expiry,
    urlParams: [{ url: request.returnUrl, type: 'PAY_RETURN', isDeeplink: 'N' }],
    payOptionDetails: [{ payMethod, payOption: payMethod }],
  });
  return readSuccessField(result, 'webRedirectUrl', z.url({ protocol: /^https?$/ }));
}

async function answerNotice(
  listener: CheckoutListener,
  notice: z.output<typeof noticeSchema>,
): Promise<NoticeReply> {
  const isKnown = await listener({
    reference: notice.originalPartnerReferenceNo,
    bankReference: notice.originalReferenceNo,
    outcome: OUTCOMES_BY_STATUS[notice.latestTransactionStatus] ?? 'pending',
    amount: notice.amount,
  });
  return isKnown ? SUCCESS_REPLY : UNKNOWN_TRANSACTION_REPLY;
}

export function createCollectionGateway(connection: SnapConnection): CollectionGateway {
  return {
    createCheckout: (request) => createCheckout(connection, request),
    createCheckoutWebhooks: (listener) =>
      NOTICE_SERVICES.map((service) =>
        createNoticeWebhook(connection.settings, connection.clock, {
          ...service,
          schema: noticeSchema,
          handleNotice: (notice) => answerNotice(listener, notice),
        }),
      ),
  };
}
