import type { EntryCategory } from '@bekal/core/accounts/categories';
import { OPERATOR_ACCOUNTS } from '../../ledger/accounts';
import { postJournal, type PostedJournal } from '../../ledger/post-journal';
import type { TransactionContext } from '../../platform/context';
import type { TransferRow } from './tables';

type Payment = Pick<TransferRow, 'id' | 'accountId' | 'accountName' | 'amount' | 'note'>;

const { bank: BANK, transfer_clearing: CLEARING } = OPERATOR_ACCOUNTS;

function postMovement(
  context: TransactionContext,
  payment: Payment,
  movement: { category: EntryCategory; from: string; to: string },
): Promise<PostedJournal> {
  return postJournal(context, {
    category: movement.category,
    referenceId: payment.id,
    counterparty: payment.accountName,
    note: payment.note,
    entries: [
      { accountId: movement.from, amount: -payment.amount },
      { accountId: movement.to, amount: payment.amount },
    ],
  });
}

/** Moves the amount into clearing. Returns the columns that make the transfer due for payout. */
export async function postDebit(
  context: TransactionContext,
  payment: Payment,
): Promise<Pick<TransferRow, 'balanceAfter' | 'effectiveAt' | 'nextAttemptAt'>> {
  const { balanceAfter } = await postMovement(context, payment, {
    category: 'transfer',
    from: payment.accountId,
    to: CLEARING,
  });
  const now = context.clock.getNow();
  return { balanceAfter, effectiveAt: now, nextAttemptAt: now };
}

export async function postSettlement(context: TransactionContext, payment: Payment): Promise<void> {
  await postMovement(context, payment, {
    category: 'transfer_settlement',
    from: CLEARING,
    to: BANK,
  });
}

/** A settled transfer has left clearing, so its refund comes from the bank account. */
export async function postRefund(
  context: TransactionContext,
  transfer: TransferRow,
): Promise<void> {
  await postMovement(context, transfer, {
    category: 'transfer_refund',
    from: transfer.settledAt ? BANK : CLEARING,
    to: transfer.accountId,
  });
}
