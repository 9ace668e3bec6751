import type { Rupiah } from '@bekal/core/money/rupiah';
import type { DatabaseContext, Transactional } from '../platform/context';
import { sumAmounts } from '../platform/database/expressions';
import type { LedgerAccountKind } from './tables';

/**
 * Ids of the operator's accounts. They are append-only and have no row to lock. Money that enters
 * from outside debits one of them, so `bank` holds the negative of the cash at the bank.
 */
export const OPERATOR_ACCOUNTS = {
  bank: '00000000-0000-8000-8000-000000000001',
  /** Transfers taken from a customer and not yet confirmed by the bank. */
  transfer_clearing: '00000000-0000-8000-8000-000000000002',
  card_settlement: '00000000-0000-8000-8000-000000000003',
  gold: '00000000-0000-8000-8000-000000000004',
  bonds: '00000000-0000-8000-8000-000000000005',
  fees: '00000000-0000-8000-8000-000000000006',
  insurance: '00000000-0000-8000-8000-000000000007',
  tax: '00000000-0000-8000-8000-000000000008',
} as const;
export type OperatorAccountName = keyof typeof OPERATOR_ACCOUNTS;

export const OPERATOR_ACCOUNT_IDS: readonly string[] = Object.values(OPERATOR_ACCOUNTS);

interface NewLedgerAccount {
  /** The id of the record that holds the money: the user, card, loan, plan or order. */
  id: string;
  kind: LedgerAccountKind;
  /** The user whose money it is. Null for a loan, which holds several investors' money. */
  ownerId: string | null;
}

export async function openLedgerAccount(
  { db }: Transactional<DatabaseContext>,
  account: NewLedgerAccount,
): Promise<void> {
  await db.insertInto('ledgerAccounts').values(account).execute();
}

export async function getBalance({ db }: DatabaseContext, accountId: string): Promise<Rupiah> {
  const account = await db
    .selectFrom('ledgerAccounts')
    .select('balance')
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  return account.balance;
}

/** Sums every entry of the account, so keep it out of request handlers. */
export async function sumOperatorBalance(
  { db }: DatabaseContext,
  name: OperatorAccountName,
): Promise<Rupiah> {
  const { balance } = await db
    .selectFrom('ledgerEntries')
    .select(sumAmounts('amount').as('balance'))
    .where('accountId', '=', OPERATOR_ACCOUNTS[name])
    .executeTakeFirstOrThrow();
  return balance;
}
