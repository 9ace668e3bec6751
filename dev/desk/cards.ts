import { idSchema } from '@bekal/core/api/schemas';
import { formatRupiah } from '@bekal/core/money/format';
import { z } from 'zod';
import type { Environment } from '../environment';
import { chargeCard, refundPurchase } from '../scenarios/cards';
import {
  amountFieldSchema,
  defineDeskAction,
  MAX_OPTION_COUNT,
  type DeskSection,
  type FieldOption,
} from './action';

async function listCardOptions({ context }: Environment): Promise<FieldOption[]> {
  const cards = await context.db
    .selectFrom('cards')
    .select(['id', 'label', 'last4', 'status'])
    .orderBy('id', 'desc')
    .limit(MAX_OPTION_COUNT)
    .execute();
  return cards.map(({ id, label, last4, status }) => ({
    value: id,
    label: `${label} · ${last4} · ${status}`,
  }));
}

async function listPurchaseOptions({ context }: Environment): Promise<FieldOption[]> {
  const purchases = await context.db
    .selectFrom('cardTransactions')
    .select(['processorReference', 'merchant', 'amount'])
    .where('kind', '=', 'purchase')
    .where('declineReason', 'is', null)
    .orderBy('id', 'desc')
    .limit(MAX_OPTION_COUNT)
    .execute();
  return purchases.map(({ processorReference, merchant, amount }) => ({
    value: processorReference ?? '',
    label: `${merchant} · ${formatRupiah(amount, 'en')}`,
  }));
}

const purchaseAction = defineDeskAction({
  path: '/cards/purchases',
  title: 'Make a purchase',
  description: 'Leave the security code empty to send the correct one.',
  fields: [
    { name: 'cardId', label: 'Card', listOptions: listCardOptions },
    { name: 'amount', label: 'Amount', defaultValue: '150000' },
    { name: 'merchant', label: 'Merchant', defaultValue: 'Percetakan Cahaya' },
    { name: 'country', label: 'Country code', defaultValue: 'ID' },
    { name: 'securityCode', label: 'Security code' },
  ],
  schema: z.object({
    cardId: idSchema,
    amount: amountFieldSchema,
    merchant: z.string(),
    country: z.string().trim().toUpperCase().default('ID'),
    securityCode: z.string().trim().default(''),
  }),
  runAction: (environment, { cardId, securityCode, ...purchase }) =>
    chargeCard(environment, cardId, securityCode ? { ...purchase, securityCode } : purchase),
});

const refundAction = defineDeskAction({
  path: '/cards/refunds',
  title: 'Refund a purchase',
  fields: [
    { name: 'purchaseReference', label: 'Purchase', listOptions: listPurchaseOptions },
    { name: 'amount', label: 'Amount', defaultValue: '50000' },
  ],
  schema: z.object({ purchaseReference: z.string(), amount: amountFieldSchema }),
  runAction: (environment, { purchaseReference, amount }) =>
    refundPurchase(environment, purchaseReference, amount),
});

export const cardsSection: DeskSection = {
  title: 'Cards',
  actions: [purchaseAction, refundAction],
};
