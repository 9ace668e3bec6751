import { sql } from 'kysely';
import type { DatabaseContext } from '../context';
import { prepareBatchedQuery, type BatchInput } from '../database/batched-query';

/**
 * Background work on one record. A job may run twice or be delayed for hours by a killed worker,
 * so `processItem` must be idempotent, and work that must finish also needs a `Sweep`.
 */
export interface Job<Context> {
  name: string;
  /** The outside party that the job calls. Each has its own runner, so an outage delays no other job. */
  gateway?: 'bank' | 'messaging';
  processItem(context: Context, id: string): Promise<void>;
}

/** `high` is for a job that a user is waiting on, such as a sign-in code; `low` is for bulk mail. */
export type JobPriority = 'high' | 'normal' | 'low';
const PRIORITY_VALUES: Record<JobPriority, number> = { high: -2, normal: 0, low: 1 };

const insertStagedJob = prepareBatchedQuery(
  (_db, input: BatchInput<{ name: string; priority: number; itemId: string }>) =>
    sql`INSERT INTO staged_jobs (name, priority, item_id) SELECT * FROM ${input}`,
  { columnTypes: { name: 'text', priority: 'integer', itemId: 'text' }, isDeferred: true },
);

/**
 * Enqueues one job per id. Inside a transaction, the jobs commit or roll back with it.
 *
 * The jobs are staged, and a worker relays them to graphile-worker. Adding them directly sends a
 * NOTIFY, and PostgreSQL commits notifying transactions one at a time, with a disk flush for each.
 */
export async function enqueueJobs(
  { db }: DatabaseContext,
  jobName: string,
  ids: string[],
  priority: JobPriority = 'normal',
): Promise<void> {
  await Promise.all(
    ids.map((itemId) =>
      insertStagedJob(db, { name: jobName, priority: PRIORITY_VALUES[priority], itemId }),
    ),
  );
}
