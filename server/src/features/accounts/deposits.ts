import type { Rupiah } from '@bekal/core/money/rupiah';
import { OPERATOR_ACCOUNTS } from '../../ledger/accounts';
import { postJournal } from '../../ledger/post-journal';
import type { DataContext, TransactionContext } from '../../platform/context';
import { notifyUser, type NotificationTemplate } from '../notifications/notify';
import type { PaymentDestination } from './virtual-accounts';

const DEPOSIT_NOTIFICATION: NotificationTemplate = {
  topic: 'transfers',
  title: { en: '{{amount, rupiah}} received', id: '{{amount, rupiah}} diterima' },
  body: {
    en: 'A bank transfer was added to your balance.',
    id: 'Transfer bank telah masuk ke saldo Anda.',
  },
};

async function creditDeposit(
  context: TransactionContext,
  userId: string,
  { id, amount }: { id: string; amount: Rupiah },
): Promise<void> {
  await postJournal(context, {
    category: 'deposit',
    referenceId: id,
    entries: [
      { accountId: userId, amount },
      { accountId: OPERATOR_ACCOUNTS.bank, amount: -amount },
    ],
  });
  await notifyUser(context, DEPOSIT_NOTIFICATION, {
    userId,
    target: { type: 'account', id: null },
    figures: { amount },
  });
}

export async function findAccountDestination(
  { db }: DataContext,
  customerNo: string,
): Promise<PaymentDestination | null> {
  const account = await db
    .selectFrom('accounts')
    .select(['id', 'holderName'])
    .where('customerNo', '=', customerNo)
    .executeTakeFirst();
  if (!account) return null;
  return {
    name: account.holderName,
    creditPayment: (context, payment) => creditDeposit(context, account.id, payment),
  };
}
