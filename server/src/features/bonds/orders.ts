import { checkBondOrderAmount, checkWindowOpen } from '@bekal/core/bonds/rules';
import type { BondOrder } from '@bekal/core/bonds/schemas';
import { openLedgerAccount } from '../../ledger/accounts';
import { postJournal } from '../../ledger/post-journal';
import type { TransactionContext } from '../../platform/context';
import { generateId } from '../../platform/ids';
import { throwIfRefused } from '../../platform/refusal-error';
import { deriveOfferingFields, loadOfferingDetail, lockOffering } from './offering-queries';
import { deriveOrderFields, getOwnOrder, lockOrder } from './order-queries';
import { settleOrder } from './settlement';

/** Sets `amount` aside in the order's own ledger account. */
export async function placeOrder(
  context: TransactionContext,
  userId: string,
  { offeringId, amount }: Pick<BondOrder, 'offeringId' | 'amount'>,
): Promise<BondOrder> {
  const offering = await lockOffering(context, offeringId);
  const detail = await loadOfferingDetail(context, offering, userId);
  throwIfRefused(checkWindowOpen(detail) ?? checkBondOrderAmount(amount, detail));

  const id = generateId();
  await openLedgerAccount(context, { id, kind: 'reserve', ownerId: userId });
  await postJournal(context, {
    category: 'bond_reserve',
    referenceId: id,
    counterparty: offering.series,
    entries: [
      { accountId: userId, amount: -amount },
      { accountId: id, amount },
    ],
  });
  const order = await context.db
    .insertInto('bondOrders')
    .values({ id, userId, offeringId, amount, status: 'placed', placedAt: context.clock.getNow() })
    .returningAll()
    .executeTakeFirstOrThrow();
  return deriveOrderFields(context, order, offering);
}

export async function withdrawOrder(
  context: TransactionContext,
  userId: string,
  orderId: string,
): Promise<BondOrder> {
  const { offeringId } = await getOwnOrder(context, userId, orderId);
  const offering = await lockOffering(context, offeringId);
  throwIfRefused(checkWindowOpen(deriveOfferingFields(context, offering)));
  const order = await settleOrder(context, await lockOrder(context, orderId), {
    action: 'cancel',
    series: offering.series,
    cancelCause: 'withdrawn',
  });
  return deriveOrderFields(context, order, offering);
}
