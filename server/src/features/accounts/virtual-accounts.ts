import { sql } from 'kysely';
import type {
  VirtualAccountHolder,
  VirtualAccountPayment,
} from '../../gateways/bank/virtual-accounts';
import type { DatabaseContext, DataContext, TransactionContext } from '../../platform/context';
import { appendCheckDigit } from '../../platform/ids';

/** The record that a virtual account number pays into. */
export interface PaymentDestination extends VirtualAccountHolder {
  /** Called once per payment, in the transaction that records it. */
  creditPayment(
    context: TransactionContext,
    payment: VirtualAccountPayment & { id: string },
  ): Promise<void>;
}

export type DestinationFinder = (
  context: DataContext,
  customerNo: string,
) => Promise<PaymentDestination | null>;

/** Returns an unused customer number: a virtual account number without the operator's prefix. */
export async function allocateCustomerNo({ db }: DatabaseContext): Promise<string> {
  const { digits } = await db
    .selectNoFrom(sql<string>`nextval('customer_numbers')::text`.as('digits'))
    .executeTakeFirstOrThrow();
  return appendCheckDigit(digits);
}

/** Returns null while the operator has no bank configured. */
export function buildVirtualAccountNo(
  { settings }: DataContext,
  customerNo: string,
): string | null {
  return settings.bank && settings.bank.virtualAccountPrefix + customerNo;
}
