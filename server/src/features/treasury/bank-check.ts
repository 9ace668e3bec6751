import type { Page, PageQuery } from '@bekal/core/api/schemas';
import { addMilliseconds, HOUR_MS } from '@bekal/core/dates/calendar';
import { calculateUnexplainedDifference } from '@bekal/core/treasury/reconciliation';
import type { BankCheck } from '@bekal/core/treasury/routes';
import type { ServerContext } from '../../feature';
import { requireBank } from '../../gateways/gateways';
import { getToday } from '../../platform/clock';
import type { DatabaseContext } from '../../platform/context';
import { fetchPage } from '../../platform/database/pagination';
import { runInTransaction } from '../../platform/database/transaction';
import { generateId } from '../../platform/ids';
import type { Sweep } from '../../platform/jobs/sweep';
import { alertReviewers } from './alerts';
import { sumCashPosition, sumTreasuryBalances } from './balances';

const RETRY_INTERVAL_MS = HOUR_MS;

/** Compares the bank's balance with the ledger, replacing any earlier result of today. */
async function runBankCheck(context: ServerContext): Promise<void> {
  const before = await sumCashPosition(context);
  const bankBalance = await requireBank(context.gateways).getOperatorBalance();
  const after = await sumCashPosition(context);
  const difference =
    bankBalance === null ? null : calculateUnexplainedDifference(bankBalance, before, after);
  const result = {
    checkedAt: context.clock.getNow(),
    ledgerBalance: after.totalReceived - after.totalPaid,
    inTransit: after.inTransit,
    bankBalance,
    difference,
    accountBalances: JSON.stringify(await sumTreasuryBalances(context)),
  };

  await runInTransaction(context, async (transaction) => {
    await transaction.db
      .insertInto('bankChecks')
      .values({ ...result, id: generateId(), date: getToday(context.clock) })
      .onConflict((conflict) => conflict.column('date').doUpdateSet(result))
      .execute();
    if (difference) await alertReviewers(transaction, 'balance_mismatch', { difference });
  });
}

/** Runs once a day, and again every hour until the bank answers and agrees with the ledger. */
export const bankCheckSweep: Sweep<ServerContext> = {
  name: 'check_bank_balance',
  gateway: 'bank',
  async findDueItems({ db, clock, gateways }) {
    if (!gateways.bank) return [];
    const today = getToday(clock);
    const check = await db
      .selectFrom('bankChecks')
      .select(['difference', 'checkedAt'])
      .where('date', '=', today)
      .executeTakeFirst();
    const isDue =
      !check ||
      (check.difference !== 0 &&
        addMilliseconds(check.checkedAt, RETRY_INTERVAL_MS) <= clock.getNow());
    return isDue ? [{ id: today }] : [];
  },
  processItem: runBankCheck,
};

export function listBankChecks({ db }: DatabaseContext, page: PageQuery): Promise<Page<BankCheck>> {
  return fetchPage(db.selectFrom('bankChecks').selectAll(), page, {
    columns: ['date'],
    direction: 'desc',
  });
}
