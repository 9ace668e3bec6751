import { randomBytes } from 'node:crypto';
import {
  addDays,
  addMilliseconds,
  createJakartaInstant,
  HOUR_MS,
  MINUTE_MS,
  type Instant,
} from '@bekal/core/dates/calendar';
import { MAX_QRIS_AMOUNT } from '@bekal/core/payment-links/limits';
import type { PaymentMethod } from '@bekal/core/payment-links/methods';
import { checkLinkOpen, getAmountDue } from '@bekal/core/payment-links/rules';
import type { NotNull } from 'kysely';
import type { ServerContext } from '../../feature';
import {
  CHECKOUT_CHANNELS,
  type CheckoutChannel,
  type CheckoutNotice,
} from '../../gateways/bank/collections';
import { requireBank } from '../../gateways/gateways';
import type { DataContext, TransactionContext } from '../../platform/context';
import { runInTransaction } from '../../platform/database/transaction';
import { enforceRateLimit, type RateLimit } from '../../platform/rate-limit';
import { RefusalError, throwIfRefused } from '../../platform/refusal-error';
import { alertReviewers } from '../treasury/alerts';
import { recordLinkPayment, type ReceivedPayment } from './payments';
import { getLink, type LinkRecord } from './queries';
import type { CheckoutRow } from './tables';

/** What a customer can choose on the pay page. */
export const PAYMENT_OPTIONS = ['bank_transfer', ...CHECKOUT_CHANNELS] as const;
export type PaymentOption = (typeof PAYMENT_OPTIONS)[number];

type ActiveCheckout = CheckoutRow & { payload: string };

const CHECKOUT_LIFETIME_MS = 30 * MINUTE_MS;
const REFERENCE_BYTES = 10;
const CHECKOUT_LIMIT: RateLimit = { name: 'link_checkout', maxRequests: 20, windowMs: HOUR_MS };

function getChannelMethod(channel: CheckoutChannel): PaymentMethod {
  return channel === 'qris' ? 'e_wallet' : channel;
}

export function listAllowedChannels(link: LinkRecord): CheckoutChannel[] {
  return CHECKOUT_CHANNELS.filter(
    (channel) =>
      link.methods.includes(getChannelMethod(channel)) &&
      (channel !== 'qris' || getAmountDue(link) <= MAX_QRIS_AMOUNT),
  );
}

/** A checkout ends with the link's due date at the latest. */
function getCheckoutExpiry({ clock }: DataContext, link: LinkRecord): Instant {
  const linkExpiry = createJakartaInstant(addDays(link.dueDate, 1));
  const lifetimeEnd = addMilliseconds(clock.getNow(), CHECKOUT_LIFETIME_MS);
  return linkExpiry < lifetimeEnd ? linkExpiry : lifetimeEnd;
}

async function updateCheckout(
  { db }: DataContext,
  reference: string,
  changes: Partial<CheckoutRow>,
): Promise<void> {
  await db.updateTable('linkCheckouts').set(changes).where('reference', '=', reference).execute();
}

export function findActiveCheckout(
  { db, clock }: DataContext,
  link: LinkRecord,
  channel: CheckoutChannel,
): Promise<ActiveCheckout | undefined> {
  return db
    .selectFrom('linkCheckouts')
    .selectAll()
    .where('linkId', '=', link.id)
    .where('expiresAt', '>', clock.getNow())
    .where('channel', '=', channel)
    .where('amount', '=', getAmountDue(link))
    .where('payload', 'is not', null)
    .$narrowType<{ payload: NotNull }>()
    .orderBy('expiresAt', 'desc')
    .executeTakeFirst();
}

/** Returns the checkout's payload. An active checkout is reused, so a second tap cannot charge twice. */
export async function startCheckout(
  context: ServerContext,
  link: LinkRecord,
  channel: CheckoutChannel,
  returnUrl: string,
): Promise<string> {
  throwIfRefused(checkLinkOpen(link));
  if (!listAllowedChannels(link).includes(channel))
    throw new RefusalError('link_method_not_allowed');
  const bank = requireBank(context.gateways);
  const activeCheckout = await findActiveCheckout(context, link, channel);
  if (activeCheckout) return activeCheckout.payload;

  await enforceRateLimit(context, CHECKOUT_LIMIT, link.id);
  const checkout = {
    reference: randomBytes(REFERENCE_BYTES).toString('hex'),
    channel,
    amount: getAmountDue(link),
    expiresAt: getCheckoutExpiry(context, link),
  };
  // Stored before the call, so that the bank can never send a notice for an unknown reference.
  await context.db
    .insertInto('linkCheckouts')
    .values({ ...checkout, linkId: link.id })
    .execute();
  const payload = await bank.createCheckout({ ...checkout, returnUrl });
  if (!payload) throw new RefusalError('bank_unreachable');
  await updateCheckout(context, checkout.reference, { payload });
  return payload;
}

/** The owner may have spent the credit, so a reviewer decides how the refund is recovered. */
async function reportRefund(
  context: TransactionContext,
  linkId: string,
  { bankReference, amount }: ReceivedPayment,
): Promise<void> {
  const { invoiceNo, businessName } = await getLink(context, linkId);
  const figures = { invoiceNo, businessName, bankReference, amount };
  await alertReviewers(context, 'link_payment_refunded', figures, bankReference);
}

/** Only a `paid` notice changes the link, so the order of notices does not matter. */
export async function handleCheckoutNotice(
  context: DataContext,
  { reference, bankReference, outcome, amount }: CheckoutNotice,
): Promise<boolean> {
  const checkout = await context.db
    .selectFrom('linkCheckouts')
    .selectAll()
    .where('reference', '=', reference)
    .executeTakeFirst();
  if (!checkout) return false;
  const payment = {
    method: getChannelMethod(checkout.channel),
    bankReference,
    amount: amount ?? checkout.amount,
  };
  await runInTransaction(context, async (transaction) => {
    if (outcome === 'paid') await recordLinkPayment(transaction, checkout.linkId, payment);
    if (outcome === 'refunded') await reportRefund(transaction, checkout.linkId, payment);
  });
  if (outcome !== 'pending')
    await updateCheckout(context, reference, { expiresAt: context.clock.getNow() });
  return true;
}
