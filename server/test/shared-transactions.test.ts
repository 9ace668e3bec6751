import { randomUUID } from 'node:crypto';
import { lookUpPayee } from '@bekal/dev/scenarios/transfers';
import { SAMPLE_PAYEES } from '@bekal/dev/stand-ins/bank/account-directory';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { runMoneyRequest } from '../src/features/pin/money-request';
import { createTransfer } from '../src/features/transfers/creation';
import { runInSharedTransaction } from '../src/platform/database/shared-transaction';
import { runInTransaction } from '../src/platform/database/transaction';
import { startTransferTests } from './support/transfers';

const { environment, createSender } = await startTransferTests();
const { context } = environment;
const PAYEES = [SAMPLE_PAYEES.landlord, SAMPLE_PAYEES.wholesaler, SAMPLE_PAYEES.courier];

/** Each has 1,000,000 and a payee of their own. */
function createSenders() {
  return Promise.all(
    PAYEES.map(async (payee) => {
      const sender = await createSender();
      return { ...sender, payee, payeeId: (await lookUpPayee(sender, payee)).id };
    }),
  );
}

/** Skips HTTP, so that calls made in one tick are certain to arrive together. */
function send(sender, { pinHash = sender.pinHash, idempotencyKey = randomUUID(), ...terms } = {}) {
  const input = { ...sender.payee, amount: 200_000, note: '', recurrence: 'none', ...terms };
  return runMoneyRequest(context, {
    user: sender,
    pinHash,
    idempotencyKey,
    fingerprint: 'transfer',
    sharesTransaction: true,
    execute: (transaction) => createTransfer(transaction, sender.id, input),
  }).catch((error) => error.refusal ?? error);
}

function getBalances(senders) {
  return Promise.all(senders.map((sender) => sender.getBalance()));
}

async function countTransactions(transfers) {
  const { rows } = await sql`
    SELECT DISTINCT xmin::text FROM transfers
    WHERE id = ANY(${transfers.map(({ id }) => id)})`.execute(context.db);
  return rows.length;
}

describe('transfers that arrive together', () => {
  test('commit in one transaction', async () => {
    const transfers = await Promise.all((await createSenders()).map((sender) => send(sender)));
    expect(await countTransactions(transfers)).toBe(1);
  });

  test('each get their own payee, amount and balance', async () => {
    const senders = await createSenders();
    const amounts = [300_000, 100_000, 200_000];
    const transfers = await Promise.all(
      senders.map((sender, index) => send(sender, { amount: amounts[index] })),
    );
    expect(transfers).toMatchObject(
      senders.map(({ id, payee, payeeId }, index) => ({
        ...payee,
        payeeId,
        accountId: id,
        amount: amounts[index],
        balanceAfter: 1_000_000 - amounts[index],
      })),
    );
  });

  test('keep notes that look like array syntax', async () => {
    const notes = ['NULL', '{"a","b"}', 'back\\slash", '];
    const transfers = await Promise.all(
      (await createSenders()).map((sender, index) => send(sender, { note: notes[index] })),
    );
    expect(transfers.map(({ note }) => note)).toEqual(notes);
  });

  test('are not affected by one with a short balance', async () => {
    const [first, second, third] = await createSenders();
    const results = await Promise.all([
      send(first),
      send(second, { amount: 1_000_500 }),
      send(third),
    ]);
    expect(results[1]).toMatchObject({
      code: 'insufficient_balance',
      figures: { missingAmount: 500 },
    });
    expect(await getBalances([first, second, third])).toEqual([800_000, 1_000_000, 800_000]);
  });

  test('are not affected by a repeated request, which is replayed', async () => {
    const [first, second] = await createSenders();
    const idempotencyKey = randomUUID();
    const original = await send(first, { idempotencyKey });
    const [replay] = await Promise.all([send(first, { idempotencyKey }), send(second)]);
    expect(replay).toEqual(original);
    expect(await getBalances([first, second])).toEqual([800_000, 800_000]);
  });

  test('count a wrong PIN once when another member rolls them back', async () => {
    const [first, second] = await createSenders();
    const wrongPin = { pinHash: 'a'.repeat(64) };
    await Promise.all([send(first, wrongPin), send(second, { amount: 2_000_000 })]);
    expect(await send(first, wrongPin)).toMatchObject({ figures: { remainingAttempts: 1 } });
  });

  test('cannot share the PIN attempts of one sender', async () => {
    const [sender] = await createSenders();
    const results = await Promise.all(
      [...'abcde'].map((digit) => send(sender, { pinHash: digit.repeat(64) })),
    );
    expect(results.filter(({ code }) => code === 'pin_incorrect')).toHaveLength(2);
  });

  test('do not wait for one whose account is locked', async () => {
    const [blocked, free] = await createSenders();
    let blockedResult;
    await runInTransaction(context, async ({ db }) => {
      await sql`SELECT FROM ledger_accounts WHERE id = ${blocked.id} FOR UPDATE`.execute(db);
      blockedResult = send(blocked);
      expect(await send(free)).toMatchObject({ balanceAfter: 800_000 });
    });
    expect(await blockedResult).toMatchObject({ balanceAfter: 800_000 });
  });
});

test('a stalled transaction does not hold up a later transfer', async () => {
  const [sender] = await createSenders();
  const transfer = await runInSharedTransaction(context, randomUUID(), () => send(sender));
  expect(transfer).toMatchObject({ balanceAfter: 800_000 });
});
