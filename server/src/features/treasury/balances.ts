import { TREASURY_ACCOUNTS } from '@bekal/core/treasury/accounts';
import type { CashPosition } from '@bekal/core/treasury/reconciliation';
import type { BankCheck } from '@bekal/core/treasury/routes';
import { sql } from 'kysely';
import { OPERATOR_ACCOUNTS, sumOperatorBalance } from '../../ledger/accounts';
import type { DatabaseContext } from '../../platform/context';
import { sumAmounts } from '../../platform/database/expressions';

const { bank: BANK, transfer_clearing: CLEARING } = OPERATOR_ACCOUNTS;

/** Sums every entry of two accounts in one snapshot, so keep it out of request handlers. */
export async function sumCashPosition({ db }: DatabaseContext): Promise<CashPosition> {
  const { totalDebits, ...position } = await db
    .selectFrom('ledgerEntries')
    .select([
      sumAmounts('amount', sql`account_id = ${BANK} AND amount < 0`).as('totalDebits'),
      sumAmounts('amount', sql`account_id = ${BANK} AND amount > 0`).as('totalPaid'),
      sumAmounts('amount', sql`account_id = ${CLEARING}`).as('inTransit'),
    ])
    .where('accountId', 'in', [BANK, CLEARING])
    .executeTakeFirstOrThrow();
  return { ...position, totalReceived: Math.abs(totalDebits) };
}

export function sumTreasuryBalances(
  context: DatabaseContext,
): Promise<BankCheck['accountBalances']> {
  return Promise.all(
    TREASURY_ACCOUNTS.map(async (account) => ({
      account,
      balance: await sumOperatorBalance(context, account),
    })),
  );
}
