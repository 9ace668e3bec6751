import type { Rupiah } from '@bekal/core/money/rupiah';
import { z } from 'zod';
import type { Clock } from '../../platform/clock';
import type { Webhook } from '../../platform/http/webhooks';
import type { BankSettings } from '../../platform/settings';
import { formatSnapAmount, snapAmountSchema } from './amounts';
import { createNoticeWebhook, SUCCESS_REPLY, type NoticeReply } from './notices';

export interface VirtualAccountHolder {
  name: string;
  /** The amount that the payer's bank should suggest, if there is one. */
  amountDue?: Rupiah;
}

export interface VirtualAccountPayment {
  /** The virtual account number without the operator's prefix. */
  customerNo: string;
  /** Identical in every copy of the notice for one payment. */
  bankReference: string;
  amount: Rupiah;
}

/** Both methods return null for an unknown `customerNo`. */
export interface VirtualAccountListener {
  findHolder(customerNo: string): Promise<VirtualAccountHolder | null>;
  recordPayment(payment: VirtualAccountPayment): Promise<VirtualAccountHolder | null>;
}

export interface VirtualAccountGateway {
  createVirtualAccountWebhooks(listener: VirtualAccountListener): Webhook[];
}

const accountFieldsSchema = z.object({
  partnerServiceId: z.string(),
  customerNo: z.string().regex(/^\d{1,20}$/),
  virtualAccountNo: z.string(),
});
const inquirySchema = accountFieldsSchema.extend({ inquiryRequestId: z.string() });
const paymentSchema = accountFieldsSchema.extend({
  paymentRequestId: z.string().regex(/^[ -~]{1,128}$/),
  paidAmount: snapAmountSchema,
});

const UNKNOWN_ACCOUNT_REPLY: NoticeReply = {
  statusCode: 404,
  caseCode: '12',
  message: 'Invalid Bill/Virtual Account',
};

/** A bank may sign every partner's notices with one key, so a signature does not prove whose it is. */
function isOwnAccount(
  settings: BankSettings,
  { partnerServiceId }: z.output<typeof accountFieldsSchema>,
): boolean {
  // SNAP pads `partnerServiceId` on the left to eight characters.
  return Number(partnerServiceId) === Number(settings.virtualAccountPrefix);
}

async function answerInquiry(
  listener: VirtualAccountListener,
  inquiry: z.output<typeof inquirySchema>,
): Promise<NoticeReply> {
  const holder = await listener.findHolder(inquiry.customerNo);
  if (!holder) return UNKNOWN_ACCOUNT_REPLY;
  const virtualAccountData = {
    ...inquiry,
    inquiryStatus: '00',
    virtualAccountName: holder.name,
    totalAmount: formatSnapAmount(holder.amountDue ?? 0),
  };
  return { ...SUCCESS_REPLY, fields: { virtualAccountData } };
}

async function answerPayment(
  listener: VirtualAccountListener,
  notice: z.output<typeof paymentSchema>,
): Promise<NoticeReply> {
  const holder = await listener.recordPayment({
    customerNo: notice.customerNo,
    bankReference: notice.paymentRequestId,
    amount: notice.paidAmount,
  });
  if (!holder) return UNKNOWN_ACCOUNT_REPLY;
  const virtualAccountData = {
    ...notice,
    paymentFlagStatus: '00',
    virtualAccountName: holder.name,
    paidAmount: formatSnapAmount(notice.paidAmount),
  };
  return { ...SUCCESS_REPLY, fields: { virtualAccountData } };
}

export function createVirtualAccountGateway(
  settings: BankSettings,
  clock: Clock,
): VirtualAccountGateway {
  return {
    createVirtualAccountWebhooks: (listener) => [
      createNoticeWebhook(settings, clock, {
        path: 'transfer-va/inquiry',
        serviceCode: '24',
        schema: inquirySchema,
        handleNotice: async (inquiry) =>
          isOwnAccount(settings, inquiry)
            ? answerInquiry(listener, inquiry)
            : UNKNOWN_ACCOUNT_REPLY,
      }),
      createNoticeWebhook(settings, clock, {
        path: 'transfer-va/payment',
        serviceCode: '25',
        schema: paymentSchema,
        handleNotice: async (notice) =>
          isOwnAccount(settings, notice) ? answerPayment(listener, notice) : UNKNOWN_ACCOUNT_REPLY,
      }),
    ],
  };
}
