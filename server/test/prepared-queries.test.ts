import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { prepareQuery } from '../src/platform/database/prepared-query';
import { runInTransaction } from '../src/platform/database/transaction';
import { enqueueJobs } from '../src/platform/jobs/job';
import { relayStagedJobs } from '../src/platform/jobs/relay';
import { startTestEnvironment } from './support/environment';

const { context } = await startTestEnvironment();
await sql`CREATE TABLE samples (id integer PRIMARY KEY)`.execute(context.db);

const insertSample = prepareQuery((_db, bind) => sql`INSERT INTO samples VALUES (${bind('id')})`, {
  isDeferred: true,
});
const selectSample = prepareQuery(
  (_db, bind) => sql`SELECT * FROM samples WHERE id = ${bind('id')}`,
);

function insertInTransaction(ids) {
  return runInTransaction(context, async ({ db }) => {
    for (const id of ids) await insertSample(db, { id });
  });
}

describe('a deferred write', () => {
  test('is visible to the next statement of its transaction', async () => {
    const rows = await runInTransaction(context, async ({ db }) => {
      await insertSample(db, { id: 1 });
      return selectSample(db, { id: 1 });
    });
    expect(rows).toEqual([{ id: 1 }]);
  });

  test('fails its transaction with its own error', async () => {
    await expect(insertInTransaction([2, 2, 3])).rejects.toMatchObject({
      constraint: 'samples_pkey',
    });
  });

  test('rolls the earlier writes back if it fails', async () => {
    await insertInTransaction([4, 4]).catch(() => undefined);
    expect(await selectSample(context.db, { id: 4 })).toEqual([]);
  });

  test('throws at once outside a transaction', async () => {
    await insertSample(context.db, { id: 5 });
    await expect(insertSample(context.db, { id: 5 })).rejects.toMatchObject({
      constraint: 'samples_pkey',
    });
  });
});

test('a prepared query recovers after a migration adds a column to its result', async () => {
  await insertSample(context.db, { id: 6 });
  await context.db.connection().execute(async (db) => {
    await selectSample(db, { id: 6 });
    await sql`ALTER TABLE samples ADD COLUMN label text`.execute(db);
    await selectSample(db, { id: 6 }).catch(() => undefined);
    expect(await selectSample(db, { id: 6 })).toEqual([{ id: 6, label: null }]);
  });
});

describe('a staged job', () => {
  test('is discarded when its transaction rolls back', async () => {
    await runInTransaction(context, async (transaction) => {
      await enqueueJobs(transaction, 'sample_job', ['a']);
      throw new Error('rollback');
    }).catch(() => undefined);
    expect(await relayStagedJobs(context)).toBe(0);
  });

  test('is relayed once by two concurrent workers', async () => {
    await enqueueJobs(context, 'sample_job', ['a', 'b', 'c']);
    const counts = await Promise.all([relayStagedJobs(context), relayStagedJobs(context)]);
    expect(counts[0] + counts[1]).toBe(3);
  });
});
