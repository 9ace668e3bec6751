import type { Feature } from '../../feature';
import type {
  VirtualAccountHolder,
  VirtualAccountPayment,
} from '../../gateways/bank/virtual-accounts';
import type { DataContext } from '../../platform/context';
import { runInTransaction } from '../../platform/database/transaction';
import { generateId } from '../../platform/ids';
import { findAccountDestination } from '../accounts/deposits';
import type { DestinationFinder, PaymentDestination } from '../accounts/virtual-accounts';

/** One finder for each kind of record that has a virtual account number. */
const DESTINATION_FINDERS: DestinationFinder[] = [findAccountDestination];

async function findDestination(
  context: DataContext,
  customerNo: string,
): Promise<PaymentDestination | null> {
  for (const findCandidate of DESTINATION_FINDERS) {
    const destination = await findCandidate(context, customerNo);
    if (destination) return destination;
  }
  return null;
}

/** Credits `payment` once, however many copies of its notice arrive. */
async function recordPayment(
  context: DataContext,
  payment: VirtualAccountPayment,
): Promise<VirtualAccountHolder | null> {
  const destination = await findDestination(context, payment.customerNo);
  if (!destination) return null;
  await runInTransaction(context, async (transaction) => {
    const recorded = await transaction.db
      .insertInto('incomingPayments')
      .values({ ...payment, id: generateId(), receivedAt: context.clock.getNow() })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (recorded) await destination.creditPayment(transaction, recorded);
  });
  return destination;
}

export const incomingPaymentsFeature: Feature = {
  createWebhooks: (context) =>
    context.gateways.bank?.createVirtualAccountWebhooks({
      findHolder: (customerNo) => findDestination(context, customerNo),
      recordPayment: (payment) => recordPayment(context, payment),
    }) ?? [],
};
