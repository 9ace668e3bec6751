import { addDays } from '@bekal/core/dates/calendar';
import type { Rupiah } from '@bekal/core/money/rupiah';
import { PAYMENT_METHODS } from '@bekal/core/payment-links/methods';
import { paymentLinkRoutes, type NewLinkValues } from '@bekal/core/payment-links/routes';
import { getAmountDue } from '@bekal/core/payment-links/rules';
import type { PaymentLinkDetail } from '@bekal/core/payment-links/schemas';
import { buildVirtualAccountNo } from '@bekal/server/features/accounts/virtual-accounts';
import {
  findActiveCheckout,
  type PaymentOption,
} from '@bekal/server/features/payment-links/checkouts';
import { getLink } from '@bekal/server/features/payment-links/queries';
import type { CheckoutChannel } from '@bekal/server/gateways/bank/collections';
import { getToday } from '@bekal/server/platform/clock';
import type { Environment } from '../environment';
import type { NoticeResponse } from '../stand-ins/bank/bank-context';
import type { TestUser } from './users';

/** By default the link is for 500,000, allows every method and is due in a week. */
export function createPaymentLink(
  { clock }: Environment,
  owner: TestUser,
  values: Partial<NewLinkValues> = {},
): Promise<PaymentLinkDetail> {
  return owner.callRoute(paymentLinkRoutes.createPaymentLink, {
    body: {
      amount: 500_000,
      description: 'Beras premium, 2 karung',
      customerName: 'Warung Bu Tini',
      customerEmail: 'tini@pelanggan.test',
      methods: [...PAYMENT_METHODS],
      dueDate: addDays(getToday(clock), 7),
      ...values,
    },
  });
}

/** Chooses `channel` on the pay page, as a customer would. Returns the checkout's reference. */
export async function openCheckout(
  { context }: Environment,
  linkId: string,
  channel: CheckoutChannel,
): Promise<string> {
  const link = await getLink(context, linkId);
  const response = await fetch(link.url, {
    method: 'POST',
    body: new URLSearchParams({ option: channel }),
    redirect: 'manual',
  });
  await response.body?.cancel();
  const checkout = response.status === 303 && (await findActiveCheckout(context, link, channel));
  if (!checkout)
    throw new Error(`the pay page refused channel ${channel} with status ${response.status}`);
  return checkout.reference;
}

/** Pays a link through the stand-in bank. `amount` defaults to what is due. */
export async function payLink(
  environment: Environment,
  linkId: string,
  option: PaymentOption,
  amount?: Rupiah,
): Promise<NoticeResponse> {
  const { bank, context } = environment;
  if (option !== 'bank_transfer') {
    return bank.sendCheckoutNotice(await openCheckout(environment, linkId, option), 'paid', {
      amount,
    });
  }
  const link = await getLink(context, linkId);
  return bank.payVirtualAccount(
    buildVirtualAccountNo(context, link.customerNo) ?? '',
    amount ?? getAmountDue(link),
  );
}
