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
import { findLinkDestination, findOpenLinkDestination } from '../payment-links/bank-transfers';
import { depositLedgerChecks } from './ledger-checks';

/** One finder for each kind of record that has a virtual account number. */
const DESTINATION_FINDERS: DestinationFinder[] = [findAccountDestination, findLinkDestination];
/** An inquiry precedes the transfer, so it finds only the records that still expect money. */
const INQUIRY_FINDERS: DestinationFinder[] = [findAccountDestination, findOpenLinkDestination];

async function findDestination(
  context: DataContext,
  finders: DestinationFinder[],
  customerNo: string,
): Promise<PaymentDestination | null> {
  for (const findCandidate of finders) {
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
  const destination = await findDestination(context, DESTINATION_FINDERS, payment.customerNo);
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
  ledgerChecks: depositLedgerChecks,
  createWebhooks: (context) =>
    context.gateways.bank?.createVirtualAccountWebhooks({
      findHolder: (customerNo) => findDestination(context, INQUIRY_FINDERS, customerNo),
      recordPayment: (payment) => recordPayment(context, payment),
    }) ?? [],
};
