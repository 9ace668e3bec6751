import { randomUUID } from 'node:crypto';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@bekal/core/dates/calendar';
import { fundingRoutes } from '@bekal/core/funding/routes';
import { pinRoutes } from '@bekal/core/pin/routes';
import { createLoanAtStage } from '@bekal/dev/scenarios/loans';
import { createUser } from '@bekal/dev/scenarios/users';
import { findLatestCode } from '@bekal/dev/stand-ins/inbox';
import { describe, expect, test } from 'vitest';
import { getOutcomes, startTestEnvironment } from './support/environment';

const WRONG_PIN_HASH = 'a'.repeat(64);
const ID_NUMBER = '9101010101900001';

const environment = await startTestEnvironment();
const owner = await createUser(environment, { role: 'business' });
const loan = await createLoanAtStage(environment, 'listed', { owner }, { amount: 100_000_000 });

function createInvestor() {
  return createUser(environment, { role: 'investor', balance: 1_000_000, idNumber: ID_NUMBER });
}

function sendFunding(investor, { amount = 200_000, ...options } = {}) {
  return investor.sendRequest(fundingRoutes.fundLoan, {
    params: { id: loan.id },
    body: { amount, acknowledgesRisk: true },
    ...options,
  });
}

function advanceBy(durationMs) {
  return environment.clock.advanceTo(addMilliseconds(environment.clock.getNow(), durationMs));
}

async function resetPin(investor, idNumber) {
  await investor.callRoute(pinRoutes.requestPinResetCode);
  await environment.worker.drainJobs();
  const code = findLatestCode(environment.inbox, investor.email);
  return investor.sendRequest(pinRoutes.resetPin, {
    body: { code, idNumber, newPinHash: investor.pinHash },
  });
}

describe('idempotency', () => {
  test('three parallel requests with one key move the money once', async () => {
    const investor = await createInvestor();
    const idempotencyKey = randomUUID();
    const responses = await Promise.all(
      [1, 2, 3].map(() => sendFunding(investor, { idempotencyKey })),
    );
    expect(new Set(responses.map((response) => response.body.id)).size).toBe(1);
    expect(await investor.getBalance()).toBe(800_000);
  });

  test('a key is refused with a different body', async () => {
    const investor = await createInvestor();
    const idempotencyKey = randomUUID();
    await sendFunding(investor, { idempotencyKey });
    expect((await sendFunding(investor, { idempotencyKey, amount: 300_000 })).body.code).toBe(
      'idempotency_key_reused',
    );
  });

  test('a refusal is replayed after its cause is gone', async () => {
    const investor = await createInvestor();
    const request = { idempotencyKey: randomUUID(), amount: 1_500_000 };
    await sendFunding(investor, request);
    await investor.depositMoney(1_000_000);
    expect((await sendFunding(investor, request)).body).toMatchObject({
      code: 'insufficient_balance',
      missingAmount: 500_000,
    });
  });

  test('a wrong PIN does not use up the key', async () => {
    const investor = await createInvestor();
    const idempotencyKey = randomUUID();
    await sendFunding(investor, { idempotencyKey, pinHash: WRONG_PIN_HASH });
    expect((await sendFunding(investor, { idempotencyKey })).status).toBe(200);
  });

  test('resolving a used key returns the first response', async () => {
    const investor = await createInvestor();
    const key = randomUUID();
    const { body } = await sendFunding(investor, { idempotencyKey: key });
    expect(await investor.callRoute(pinRoutes.resolveMoneyRequest, { params: { key } })).toEqual({
      statusCode: 200,
      body,
    });
  });

  test('a request that arrives after its key was resolved moves no money', async () => {
    const investor = await createInvestor();
    const key = randomUUID();
    await investor.callRoute(pinRoutes.resolveMoneyRequest, { params: { key } });
    expect((await sendFunding(investor, { idempotencyKey: key })).body.code).toBe(
      'request_abandoned',
    );
    expect(await investor.getBalance()).toBe(1_000_000);
  });
});

describe('PIN', () => {
  test('of ten parallel wrong PINs, the third locks and the rest are not checked', async () => {
    const investor = await createInvestor();
    const responses = await Promise.all(
      Array.from({ length: 10 }, () => sendFunding(investor, { pinHash: WRONG_PIN_HASH })),
    );
    expect(getOutcomes(responses)).toEqual([
      ...Array(2).fill('pin_incorrect'),
      ...Array(8).fill('pin_locked'),
    ]);
  });

  test('the lock lasts 30 minutes', async () => {
    const investor = await createInvestor();
    await Promise.all([1, 2, 3].map(() => sendFunding(investor, { pinHash: WRONG_PIN_HASH })));
    await advanceBy(29 * MINUTE_MS);
    expect((await sendFunding(investor)).body.code).toBe('pin_locked');
    await advanceBy(MINUTE_MS);
    expect((await sendFunding(investor)).status).toBe(200);
  });

  test('a correct PIN resets the count even if the request is refused', async () => {
    const investor = await createInvestor();
    await sendFunding(investor, { pinHash: WRONG_PIN_HASH });
    await sendFunding(investor, { amount: 5_000_000 });
    expect((await sendFunding(investor, { pinHash: WRONG_PIN_HASH })).body.remainingAttempts).toBe(
      2,
    );
  });

  test('a reset is refused with a wrong ID number', async () => {
    expect((await resetPin(await createInvestor(), '9101010101900002')).body.code).toBe(
      'pin_reset_mismatch',
    );
  });

  test('a reset blocks outgoing payments for 24 hours', async () => {
    const investor = await createInvestor();
    await resetPin(investor, '9101.0101-0190 0001');
    expect((await sendFunding(investor)).body.code).toBe('payments_blocked');
    await advanceBy(24 * HOUR_MS);
    expect((await sendFunding(investor)).status).toBe(200);
  });
});
