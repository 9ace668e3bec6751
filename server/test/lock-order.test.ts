import { employmentRoutes } from '@bekal/core/employment/routes';
import { createAdvanceAtStage } from '@bekal/dev/scenarios/employment';
import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';
import { startPlan } from './support/auto-funding';
import { createEmployment } from './support/employment';
import { startTestEnvironment } from './support/environment';
import { createInvestor, listLoan, requestFunding } from './support/investing';

const environment = await startTestEnvironment();

async function isAnyoneBlocked() {
  const { rows } = await sql`
    SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`.execute(
    environment.context.db,
  );
  return rows.length > 0;
}

/** Returns a function that locks the matching rows, and throws if another transaction holds one. */
function createLock(table, column, value) {
  return (db) =>
    db
      .selectFrom(table)
      .select('id')
      .where(column, '=', value)
      .forNoKeyUpdate()
      .noWait()
      .executeTakeFirstOrThrow();
}

/** A request that held the second lock while waiting for the first could deadlock. */
async function assertLockOrder(sendRequest, takeFirstLock, takeSecondLock) {
  let response;
  await environment.context.db.transaction().execute(async (transaction) => {
    await takeFirstLock(transaction);
    response = sendRequest();
    await vi.waitUntil(isAnyoneBlocked, { timeout: 20_000 });
    await takeSecondLock(transaction);
  });
  expect((await response).status).toBe(200);
}

describe('ending an employment with two listed advances', () => {
  /** Each of `investors` funds part of one advance, in order. */
  async function createAdvances(investors) {
    const employment = await createEmployment(environment);
    const loanIds = [];
    for (const investor of investors) {
      const id = await createAdvanceAtStage(environment, 'listed', employment, { amount: 500_000 });
      expect((await requestFunding(investor, { params: { id } }, 100_000)).status).toBe(200);
      loanIds.push(id);
    }
    const params = { id: employment.id };
    return {
      loanIds,
      endEmployment: () => employment.owner.sendRequest(employmentRoutes.endEmployment, { params }),
    };
  }

  const createInvestors = async () => [
    await createInvestor(environment),
    await createInvestor(environment),
  ];

  test("locks both loans before an investor's account, as a funding does", async () => {
    const investors = await createInvestors();
    const { loanIds, endEmployment } = await createAdvances(investors);
    await assertLockOrder(
      endEmployment,
      createLock('loans', 'id', loanIds[0]),
      createLock('ledgerAccounts', 'id', investors[1].id),
    );
  });

  test.each(['older', 'newer'])(
    'locks accounts in id order, as a repayment does, when the first funded the %s advance',
    async (advance) => {
      const investors = await createInvestors();
      const { endEmployment } = await createAdvances(
        advance === 'older' ? investors : investors.toReversed(),
      );
      await assertLockOrder(
        endEmployment,
        createLock('ledgerAccounts', 'id', investors[0].id),
        createLock('ledgerAccounts', 'id', investors[1].id),
      );
      for (const investor of investors) expect(await investor.getBalance()).toBe(50_000_000);
    },
  );
});

test("stopping a plan locks its fundings in their loans' order", async () => {
  const olderLoan = await listLoan(environment, { grade: 'C' });
  const newerLoan = await listLoan(environment, { grade: 'A' });
  const plan = await startPlan(environment);
  await environment.worker.drainJobs();
  await assertLockOrder(
    plan.requestStop,
    createLock('fundings', 'loanId', olderLoan.id),
    createLock('fundings', 'loanId', newerLoan.id),
  );
});
