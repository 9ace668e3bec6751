import { randomUUID } from 'node:crypto';
import { cardRoutes, type NewCardInput } from '@bekal/core/cards/routes';
import type { VirtualCard } from '@bekal/core/cards/schemas';
import type { Rupiah } from '@bekal/core/money/rupiah';
import { decryptCardSecrets } from '@bekal/server/features/cards/issuing';
import {
  PURCHASE_PATH,
  REFUND_PATH,
  type ProcessorDecision,
  type PurchaseRequest,
  type RefundRequest,
} from '@bekal/server/features/cards/processor/protocol';
import { getOwnCard } from '@bekal/server/features/cards/queries';
import type { Environment } from '../environment';
import { postProcessorMessage } from '../stand-ins/card-processor';
import type { TestUser } from './users';

type ReferencedDecision = ProcessorDecision & { reference: string };

/** Issues a card and tops it up with `balance` from the owner's account. */
export async function createCard(
  owner: TestUser,
  { balance = 0, ...input }: Partial<NewCardInput> & { balance?: Rupiah } = {},
): Promise<VirtualCard> {
  const card = await owner.callRoute(cardRoutes.createCard, {
    body: { label: 'Ads', purpose: 'marketing', ...input },
  });
  if (balance === 0) return card;
  return owner.callRoute(cardRoutes.topUpCard, {
    params: { id: card.id },
    body: { amount: balance },
  });
}

async function requestDecision(
  environment: Environment,
  path: string,
  message: PurchaseRequest | RefundRequest,
): Promise<ReferencedDecision> {
  const response = await postProcessorMessage(environment, path, message);
  if (!response.ok)
    throw new Error(`POST ${path} failed with status ${response.status}: ${await response.text()}`);
  return { ...((await response.json()) as ProcessorDecision), reference: message.reference };
}

/** Plays a merchant that charges the card with its correct credentials, unless `purchase` overrides them. */
export async function chargeCard(
  environment: Environment,
  cardId: string,
  purchase: Partial<PurchaseRequest> & { amount: Rupiah },
): Promise<ReferencedDecision> {
  const { context } = environment;
  const { ownerId } = await context.db
    .selectFrom('cards')
    .select('ownerId')
    .where('id', '=', cardId)
    .executeTakeFirstOrThrow();
  const card = await getOwnCard(context, ownerId, cardId);
  const { number, securityCode } = decryptCardSecrets(context, card);
  return requestDecision(environment, PURCHASE_PATH, {
    reference: randomUUID(),
    cardNumber: number,
    expiry: card.expiry,
    securityCode,
    merchant: 'Percetakan Cahaya',
    country: 'ID',
    ...purchase,
  });
}

export function refundPurchase(
  environment: Environment,
  purchaseReference: string,
  amount: Rupiah,
  reference: string = randomUUID(),
): Promise<ReferencedDecision> {
  return requestDecision(environment, REFUND_PATH, { reference, purchaseReference, amount });
}
