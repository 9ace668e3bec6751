import { randomUUID } from 'node:crypto';
import { MAX_CODE_ATTEMPTS } from '@bekal/core/auth/limits';
import { authRoutes } from '@bekal/core/auth/routes';
import { cardRoutes } from '@bekal/core/cards/routes';
import { addMilliseconds, MINUTE_MS } from '@bekal/core/dates/calendar';
import { loanRoutes } from '@bekal/core/loans/routes';
import { MAX_PIN_ATTEMPTS } from '@bekal/core/pin/limits';
import { createApiClient } from '@bekal/dev/api-client';
import { startTemporaryEnvironment } from '@bekal/dev/environment';
import { createCard } from '@bekal/dev/scenarios/cards';
import { createLoanAtStage } from '@bekal/dev/scenarios/loans';
import { createUser } from '@bekal/dev/scenarios/users';
import { findLatestCode } from '@bekal/dev/stand-ins/inbox';
import { LEDGER_CHECKS } from '@bekal/server/feature-list';
import { findLedgerViolations } from '@bekal/server/ledger/checks';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { injectFaults, startCluster } from './cluster';
import { createLoadClient, generateLoad, SLOW_PAYEE } from './load';

const KILLS_PER_ROLE = 25;
const CLIENT_COUNT = 6;
const FAULT_TIMEOUT_MS = 600_000;
const POLL_OPTIONS = { timeout: 60_000, interval: 200 };

const environment = await startTemporaryEnvironment();
const { bank, clock, context, inbox } = environment;
const cluster = await startCluster(environment);

afterAll(async () => {
  await cluster.stop();
  await environment.close();
});

describe('across two API processes', () => {
  /** Sends `requestCount` copies at once, half to each process. Returns `ok` or the refusal code of each. */
  async function sendToBoth(requestCount, route, input, user?) {
    const tokens = await user?.createTokens();
    const credentials = user && { pinHash: user.pinHash, getToken: () => tokens.token };
    const responses = await Promise.all(
      Array.from({ length: requestCount }, (_item, index) =>
        createApiClient(cluster.processes.api[index % 2].apiUrl, credentials).sendRequest(
          route,
          input,
        ),
      ),
    );
    return responses.map(({ status, body }) => (status === 200 ? 'ok' : body.code)).sort();
  }

  async function prepareTopUp() {
    const owner = await createUser(environment, { role: 'business', balance: 1_000_000 });
    return {
      owner,
      topUp: { params: { id: (await createCard(owner)).id }, body: { amount: 100_000 } },
    };
  }

  async function requestCode(email) {
    await sendToBoth(1, authRoutes.requestSignInCode, { body: { email } });
    return { email, code: await vi.waitUntil(() => findLatestCode(inbox, email), POLL_OPTIONS) };
  }

  test('one idempotency key moves money once', async () => {
    const { owner, topUp } = await prepareTopUp();
    await sendToBoth(10, cardRoutes.topUpCard, { ...topUp, idempotencyKey: randomUUID() }, owner);
    expect(await owner.getBalance()).toBe(900_000);
  });

  test('wrong PINs share one count, and the lock holds on both', async () => {
    const { owner, topUp } = await prepareTopUp();
    const outcomes = await sendToBoth(
      10,
      cardRoutes.topUpCard,
      { ...topUp, pinHash: '0'.repeat(64) },
      owner,
    );
    expect(outcomes.filter((code) => code !== 'pin_locked')).toHaveLength(MAX_PIN_ATTEMPTS - 1);
    expect(await sendToBoth(2, cardRoutes.topUpCard, topUp, owner)).toEqual([
      'pin_locked',
      'pin_locked',
    ]);
  });

  test('one recipient gets five codes', async () => {
    const outcomes = await sendToBoth(12, authRoutes.requestSignInCode, {
      body: { email: 'limit@example.test' },
    });
    expect(outcomes).toEqual([...Array(5).fill('ok'), ...Array(7).fill('rate_limited')]);
  });

  test('wrong codes share one count', async () => {
    const body = await requestCode('attempts@example.test');
    const code = body.code === '000000' ? '000001' : '000000';
    await sendToBoth(MAX_CODE_ATTEMPTS, authRoutes.verifySignInCode, { body: { ...body, code } });
    expect(await sendToBoth(2, authRoutes.verifySignInCode, { body })).not.toContain('ok');
  });

  test('a code works once', async () => {
    const body = await requestCode('once@example.test');
    const outcomes = await sendToBoth(4, authRoutes.verifySignInCode, { body });
    expect(outcomes.filter((outcome) => outcome === 'ok')).toHaveLength(1);
  });
});

describe('after 50 kills and dropped database connections under load', () => {
  const clients = [];
  let listing;
  let droppedCounts;

  const sumAmounts = (records) => records.reduce((sum, { amount }) => sum + amount, 0);
  const listAcknowledged = (kind) => clients.flatMap(({ acknowledged }) => acknowledged[kind]);
  const listIds = (records) => records.map(({ id }) => id).sort();
  const listTransferRows = () => context.db.selectFrom('transfers').selectAll().execute();

  async function runLoadWithFaults() {
    const controller = new AbortController();
    const faults = Promise.all(
      ['api', 'worker'].map((role) => injectFaults(cluster, role, KILLS_PER_ROLE)),
    );
    [droppedCounts] = await Promise.all([
      faults.finally(() => controller.abort()),
      ...clients.map((client) => generateLoad(cluster, client, controller.signal)),
    ]);
  }

  /** Lets the live workers finish, then passes the killed workers' leases and sweeps again. */
  async function finishTransfers() {
    const runWorkers = () =>
      Promise.all(cluster.processes.worker.map((worker) => worker.runDueWork()));
    await runWorkers();
    await clock.advanceTo(addMilliseconds(clock.getNow(), 5 * MINUTE_MS));
    await runWorkers();
    await vi.waitUntil(
      async () => (await listTransferRows()).every(({ status }) => status === 'done'),
      POLL_OPTIONS,
    );
  }

  beforeAll(async () => {
    const owner = await createUser(environment, { role: 'business' });
    listing = await createLoanAtStage(environment, 'listed', { owner }, { amount: 1_000_000_000 });
    for (let index = 0; index < CLIENT_COUNT; index += 1)
      clients.push(await createLoadClient(environment, listing.id));

    bank.payoutFaults.byAccountNo.set(SLOW_PAYEE.accountNo, 'answer_slowly');
    await runLoadWithFaults();
    bank.payoutFaults.byAccountNo.clear();
    await finishTransfers();
  }, FAULT_TIMEOUT_MS);

  test('the faults interrupted connections, requests and payouts', async () => {
    expect(Math.min(...droppedCounts)).toBeGreaterThan(0);
    expect(clients.some(({ retryCount }) => retryCount > 0)).toBe(true);
    expect((await listTransferRows()).some(({ attemptCount }) => attemptCount > 1)).toBe(true);
  });

  test('the transfers are exactly the acknowledged ones', async () => {
    expect(listIds(await listTransferRows())).toEqual(listIds(listAcknowledged('transfers')));
  });

  test('the bank was asked to pay each transfer once', async () => {
    const payouts = await bank.listPayouts();
    expect(
      payouts
        .map(({ reference, amount, requestCount }) => [reference, amount, requestCount])
        .sort(),
    ).toEqual(
      listAcknowledged('transfers')
        .map(({ reference, amount }) => [reference, amount, 1])
        .sort(),
    );
  });

  test('the fundings are exactly the acknowledged ones', async () => {
    const fundings = await context.db
      .selectFrom('fundings')
      .select('id')
      .where('loanId', '=', listing.id)
      .execute();
    expect(listIds(fundings)).toEqual(listIds(listAcknowledged('fundings')));
  });

  test('each card holds its acknowledged top-ups', async () => {
    for (const { owner, cardId, acknowledged } of clients) {
      const card = await owner.callRoute(cardRoutes.getCard, { params: { id: cardId } });
      expect(card.balance).toBe(sumAmounts(acknowledged.topUps));
    }
  });

  test('each loan has its acknowledged repayments', async () => {
    for (const { owner, loanId, acknowledged } of clients) {
      const loan = await owner.callRoute(loanRoutes.getLoan, { params: { id: loanId } });
      expect(listIds(loan.repayments)).toEqual(listIds(acknowledged.repayments));
    }
  });

  test('each balance fell by its acknowledged requests', async () => {
    for (const { owner, openingBalance, acknowledged } of clients)
      expect(await owner.getBalance()).toBe(
        openingBalance - sumAmounts(Object.values(acknowledged).flat()),
      );
  });

  test('every ledger check passes', async () => {
    expect(await findLedgerViolations(context, LEDGER_CHECKS)).toEqual([]);
  });
});
