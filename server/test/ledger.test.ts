import { createUser } from '@bekal/dev/scenarios/users';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { postJournal } from '../src/ledger/post-journal';
import { runInTransaction } from '../src/platform/database/transaction';
import { generateId } from '../src/platform/ids';
import { startTestEnvironment } from './support/environment';

const environment = await startTestEnvironment();
const first = await createUser(environment, { role: 'investor', balance: 1_000_000 });
const second = await createUser(environment, { role: 'investor', balance: 1_000_000 });

function postEntries(amountsByAccountId) {
  const entries = Object.entries(amountsByAccountId).map(([accountId, amount]) => ({
    accountId,
    amount,
  }));
  return runInTransaction(environment.context, (transaction) =>
    postJournal(transaction, {
      category: 'operator_adjustment',
      referenceId: generateId(),
      entries,
    }),
  );
}

test('the database rejects a journal that does not sum to zero', async () => {
  await expect(postEntries({ [first.id]: -100, [second.id]: 101 })).rejects.toThrow(
    'must sum to zero',
  );
});

test('a journal that names an unknown account is rejected', async () => {
  await expect(postEntries({ [first.id]: -100, [generateId()]: 100 })).rejects.toThrow(
    'unknown ledger account',
  );
});

test('an overdraft is refused with the missing amount', async () => {
  await expect(
    postEntries({ [first.id]: -1_000_001, [second.id]: 1_000_001 }),
  ).rejects.toMatchObject({
    refusal: { code: 'insufficient_balance', figures: { missingAmount: 1 } },
  });
});

test.each([
  'UPDATE ledger_entries SET amount = 1',
  'DELETE FROM ledger_entries',
  'DELETE FROM journals',
  'TRUNCATE audit_events',
])('the database rejects %s', async (statement) => {
  await expect(sql.raw(statement).execute(environment.context.db)).rejects.toThrow('append-only');
});

test('parallel journals in opposite directions lose no update', async () => {
  const amounts = Array.from({ length: 40 }, (_item, index) => (index % 2 === 0 ? 300 : -100));
  await Promise.all(
    amounts.map((amount) => postEntries({ [first.id]: amount, [second.id]: -amount })),
  );
  expect([await first.getBalance(), await second.getBalance()]).toEqual([1_004_000, 996_000]);
});
