import type { Account } from '@bekal/core/accounts/routes';
import { openLedgerAccount } from '../../ledger/accounts';
import type { DataContext, TransactionContext } from '../../platform/context';
import { allocateCustomerNo, buildVirtualAccountNo } from './virtual-accounts';

export async function openAccount(
  context: TransactionContext,
  userId: string,
  holderName: string,
): Promise<void> {
  const customerNo = await allocateCustomerNo(context);
  await context.db
    .insertInto('accounts')
    .values({ id: userId, customerNo, holderName, openedAt: context.clock.getNow() })
    .execute();
  await openLedgerAccount(context, { id: userId, kind: 'customer', ownerId: userId });
}

/** `userId` must be a verified customer. */
export async function getAccount(context: DataContext, userId: string): Promise<Account> {
  const { customerNo, ...account } = await context.db
    .selectFrom('accounts')
    .innerJoin('ledgerAccounts', 'ledgerAccounts.id', 'accounts.id')
    .select(['accounts.id', 'customerNo', 'holderName', 'balance'])
    .where('accounts.id', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    ...account,
    virtualAccountNo: buildVirtualAccountNo(context, customerNo),
    bankName: context.settings.bank?.name ?? null,
  };
}
