import { idSchema } from '@bekal/core/api/schemas';
import { formatRupiah } from '@bekal/core/money/format';
import { PAYMENT_OPTIONS } from '@bekal/server/features/payment-links/checkouts';
import { z } from 'zod';
import type { Environment } from '../environment';
import { payLink } from '../scenarios/payment-links';
import { CHECKOUT_OUTCOMES } from '../stand-ins/bank/collections';
import {
  createOptions,
  defineDeskAction,
  MAX_OPTION_COUNT,
  type DeskSection,
  type FieldOption,
} from './action';

async function listLinkOptions({ context }: Environment): Promise<FieldOption[]> {
  const links = await context.db
    .selectFrom('paymentLinks')
    .select(['id', 'customerName', 'amount'])
    .where('status', '=', 'open')
    .orderBy('id', 'desc')
    .limit(MAX_OPTION_COUNT)
    .execute();
  return links.map(({ id, customerName, amount }) => ({
    value: id,
    label: `${customerName} · ${formatRupiah(amount, 'en')}`,
  }));
}

async function listCheckoutOptions({ context }: Environment): Promise<FieldOption[]> {
  const checkouts = await context.db
    .selectFrom('linkCheckouts')
    .innerJoin('paymentLinks', 'paymentLinks.id', 'linkCheckouts.linkId')
    .select(['reference', 'channel', 'customerName', 'status'])
    .orderBy('expiresAt', 'desc')
    .limit(MAX_OPTION_COUNT)
    .execute();
  return checkouts.map(({ reference, channel, customerName, status }) => ({
    value: reference,
    label: `${customerName} · ${channel.replace('_', ' ')} · link ${status}`,
  }));
}

const paymentAction = defineDeskAction({
  path: '/payment-links/pay',
  title: 'Pay a link',
  description: 'Leave the amount empty to pay what is due.',
  fields: [
    { name: 'linkId', label: 'Open link', listOptions: listLinkOptions },
    { name: 'option', label: 'Method', listOptions: () => createOptions(PAYMENT_OPTIONS) },
    { name: 'amount', label: 'Amount' },
  ],
  schema: z.object({
    linkId: idSchema,
    option: z.enum(PAYMENT_OPTIONS),
    amount: z.coerce.number().int().min(0).optional(),
  }),
  runAction: (environment, { linkId, option, amount }) =>
    payLink(environment, linkId, option, amount || undefined),
});

const noticeAction = defineDeskAction({
  path: '/payment-links/notices',
  title: 'Pay a QRIS code or send a notice',
  description:
    'Acts on a code or checkout that was opened on a pay page. Notices can be repeated in any order.',
  fields: [
    { name: 'reference', label: 'Code or checkout', listOptions: listCheckoutOptions },
    { name: 'outcome', label: 'Outcome', listOptions: () => createOptions(CHECKOUT_OUTCOMES) },
  ],
  schema: z.object({ reference: z.string(), outcome: z.enum(CHECKOUT_OUTCOMES) }),
  runAction: ({ bank }, { reference, outcome }) => bank.sendCheckoutNotice(reference, outcome),
});

export const paymentLinksSection: DeskSection = {
  title: 'Payment links',
  actions: [paymentAction, noticeAction],
};
