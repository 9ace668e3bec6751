import type { CalendarDate } from '@bekal/core/dates/calendar';
import { sql } from 'kysely';
import type { Feature } from '../../feature';
import { findLedgerViolations, type LedgerCheck } from '../../ledger/checks';
import { getToday } from '../../platform/clock';
import type { DataContext } from '../../platform/context';
import { runInTransaction } from '../../platform/database/transaction';
import { alertReviewers } from '../treasury/alerts';

const CHECK_LOCK_ID = 20_270_002;

async function findUncheckedDates({ db, clock }: DataContext): Promise<{ id: CalendarDate }[]> {
  const today = getToday(clock);
  const run = await db
    .selectFrom('ledgerCheckRuns')
    .select('date')
    .where('date', '=', today)
    .executeTakeFirst();
  return run ? [] : [{ id: today }];
}

/** The run's row commits with its result, so a killed worker leaves the date to the next sweep. */
function runNightlyCheck(
  context: DataContext,
  checks: LedgerCheck[],
  date: CalendarDate,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    const { isLocked } = await db
      .selectNoFrom(sql<boolean>`pg_try_advisory_xact_lock(${CHECK_LOCK_ID})`.as('isLocked'))
      .executeTakeFirstOrThrow();
    if (!isLocked || (await findUncheckedDates(transaction)).length === 0) return;

    const violations = await findLedgerViolations(transaction, checks);
    const figures = { violationCount: violations.length };
    await db
      .insertInto('ledgerCheckRuns')
      .values({ ...figures, date })
      .execute();
    if (violations.length === 0) return;

    context.logger.error({ violations }, 'ledger check failed');
    await alertReviewers(transaction, 'ledger_check_failed', figures);
  });
}

/** Runs `checks` with the first sweep after midnight in Jakarta, and alerts reviewers to a failure. */
export function createLedgerCheckFeature(checks: LedgerCheck[]): Feature {
  return {
    sweeps: [
      {
        name: 'check_ledger',
        findDueItems: findUncheckedDates,
        processItem: (context, date) => runNightlyCheck(context, checks, date),
      },
    ],
  };
}
