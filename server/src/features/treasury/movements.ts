import type { Rupiah } from '@bekal/core/money/rupiah';
import type { TreasuryAccount } from '@bekal/core/treasury/accounts';
import { OPERATOR_ACCOUNTS } from '../../ledger/accounts';
import { postJournal } from '../../ledger/post-journal';
import type { DatabaseContext } from '../../platform/context';
import { runInTransaction } from '../../platform/database/transaction';
import { generateId } from '../../platform/ids';
import { UsageError } from '../../platform/program';
import { recordAuditEvent } from '../audit/audit-trail';

export interface OperatorMovement {
  account: TreasuryAccount;
  /** Positive for money that the operator's bank account received, negative for money it paid. */
  amount: Rupiah;
  /** Each reference is recorded once per account, ignoring case. */
  bankReference: string;
  note: string;
}

/** Records money that moved through the operator's bank account outside the app. */
export function recordOperatorMovement(
  context: DatabaseContext,
  { account, amount, note, ...movement }: OperatorMovement,
): Promise<void> {
  const id = generateId();
  const bankReference = movement.bankReference.toUpperCase();
  return runInTransaction(context, async (transaction) => {
    const insertedMovement = await transaction.db
      .insertInto('operatorMovements')
      .values({ id, account, amount, bankReference })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!insertedMovement)
      throw new UsageError(`Reference ${bankReference} is already recorded for ${account}.`);

    await postJournal(transaction, {
      category: 'operator_adjustment',
      referenceId: id,
      note,
      entries: [
        { accountId: OPERATOR_ACCOUNTS[account], amount },
        { accountId: OPERATOR_ACCOUNTS.bank, amount: -amount },
      ],
    });
    await recordAuditEvent(transaction, {
      action: 'operator_movement_recorded',
      actorId: null,
      subjectId: id,
      subjectName: note,
      details: { account, amount, bankReference },
    });
  });
}
