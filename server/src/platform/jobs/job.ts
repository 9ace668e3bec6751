import { sql } from 'kysely';
import type { DatabaseContext } from '../context';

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

const MAX_JOB_ATTEMPTS = 3;

/** `high` is for a job that a user is waiting on, such as a sign-in code; `low` is for bulk mail. */
export type JobPriority = 'high' | 'normal' | 'low';
const PRIORITY_VALUES: Record<JobPriority, number> = { high: -2, normal: 0, low: 1 };

/** Enqueues one job per id. Inside a transaction, the jobs commit or roll back with it. */
export async function enqueueJobs(
  { db }: DatabaseContext,
  jobName: string,
  ids: string[],
  priority: JobPriority = 'normal',
): Promise<void> {
  await sql`
    SELECT FROM graphile_worker.add_jobs(ARRAY(
      SELECT (${jobName}::text, json_build_object('id', id), NULL, NULL, ${sql.lit(MAX_JOB_ATTEMPTS)},
        NULL, ${sql.lit(PRIORITY_VALUES[priority])}, NULL)::graphile_worker.job_spec
      FROM unnest(${ids}::text[]) AS id
    ))`.execute(db);
}
