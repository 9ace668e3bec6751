import { authRoutes } from '@bekal/core/auth/routes';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@bekal/core/dates/calendar';
import { createApiClient } from '@bekal/dev/api-client';
import { allotBondOffering, placeBondOrder, publishBondOffering } from '@bekal/dev/scenarios/bonds';
import { sendTransfer } from '@bekal/dev/scenarios/transfers';
import { createUser } from '@bekal/dev/scenarios/users';
import { findLatestCode } from '@bekal/dev/stand-ins/inbox';
import { once } from 'node:events';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { enqueueJobs } from '../src/platform/jobs/job';
import { createWorker, SWEEP_TASK_NAME } from '../src/platform/jobs/worker';
import { createLogger } from '../src/platform/logger';
import { startTestEnvironment } from './support/environment';

/** More than a runner has slots. */
const JOB_COUNT = 12;
const POLL_OPTIONS = { timeout: 20_000 };

const environment = await startTestEnvironment({ logger: createLogger('silent') });
const { clock, context, inbox, worker } = environment;

test("the worker goes on after its connection drops while it records a job's result", async () => {
  const transaction = await context.db.startTransaction().execute();
  // The first job locks its own row, so the statement that completes it waits.
  const processItem = vi
    .fn(async () => undefined)
    .mockImplementationOnce(() =>
      sql`SELECT FROM graphile_worker._private_jobs FOR UPDATE`.execute(transaction),
    );
  const sampleWorker = createWorker(context, [
    { name: 'sample', findDueItems: async () => [], processItem },
  ]);
  onTestFinished(() => sampleWorker.stop());
  await sampleWorker.start();
  await enqueueJobs(context, 'sample', ['first']);

  const terminateWaitingBackends = sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await vi.waitUntil(
    async () => (await terminateWaitingBackends.execute(context.db)).rows.length,
    POLL_OPTIONS,
  );
  await transaction.rollback().execute();

  await enqueueJobs(context, 'sample', ['second']);
  await expect.poll(() => processItem, POLL_OPTIONS).toHaveBeenCalledTimes(2);
});

describe('while no payout gets an answer from the bank', () => {
  const outage = new AbortController();
  let bondHolder;

  beforeAll(async () => {
    bondHolder = await createUser(environment, { role: 'investor', balance: 1_000_000 });
    const offering = await publishBondOffering(environment, { coupon: '6' });
    await placeBondOrder(bondHolder, offering, 1_000_000);
    await allotBondOffering(environment, offering);

    const timeout = once(outage.signal, 'abort').then(() => ({ type: 'unknown' }));
    const sendPayout = vi.spyOn(context.gateways.bank, 'sendPayout').mockReturnValue(timeout);
    const sender = await createUser(environment, { role: 'business', balance: 50_000_000 });
    for (let index = 0; index < JOB_COUNT; index += 1) {
      await sendTransfer(sender);
      await sendTransfer(sender, { scheduledAt: addMilliseconds(clock.getNow(), HOUR_MS) });
    }
    await worker.start();
    await vi.waitUntil(() => sendPayout.mock.calls.length >= 8, POLL_OPTIONS);
  });

  afterAll(() => outage.abort());

  test('a sign-in code is delivered', async () => {
    const body = { email: 'waiting@example.test' };
    await createApiClient(environment.apiUrl).callRoute(authRoutes.requestSignInCode, { body });
    await expect.poll(() => findLatestCode(inbox, body.email), POLL_OPTIONS).toMatch(/^\d{6}$/);
  });

  test('a coupon that falls due is paid', async () => {
    await clock.advanceTo(addMilliseconds(clock.getNow(), 32 * DAY_MS));
    await enqueueJobs(context, SWEEP_TASK_NAME, [clock.getNow()]);
    await expect.poll(() => bondHolder.getBalance(), POLL_OPTIONS).toBe(4500);
  });
});
