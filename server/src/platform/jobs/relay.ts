import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { DatabaseContext, DataContext } from '../context';

const MAX_JOB_ATTEMPTS = 3;
const BATCH_SIZE = 5000;
const POLL_INTERVAL_MS = 100;
const RETRY_DELAY_MS = 2000;

/** Moves a batch of staged jobs into the queue in one statement. Returns how many it moved. */
export async function relayStagedJobs({ db }: DatabaseContext): Promise<number> {
  const { rows } = await sql`
    WITH batch AS (
      DELETE FROM staged_jobs WHERE id = ANY(ARRAY(
        SELECT id FROM staged_jobs ORDER BY id LIMIT ${BATCH_SIZE} FOR UPDATE
      )) RETURNING *
    ), specs AS (
      SELECT array_agg(
        (name, json_build_object('id', item_id), NULL, enqueued_at, ${sql.lit(MAX_JOB_ATTEMPTS)},
          NULL, priority, NULL)::graphile_worker.job_spec ORDER BY id
      ) AS list
      FROM batch HAVING count(*) > 0
    )
    SELECT FROM specs, graphile_worker.add_jobs(specs.list)`.execute(db);
  return rows.length;
}

/** Relays staged jobs until `signal` aborts. */
export async function runJobRelay(context: DataContext, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await relayStagedJobs(context);
      await sleep(POLL_INTERVAL_MS);
    } catch (error) {
      context.logger.warn({ err: error }, 'relaying staged jobs failed');
      await sleep(RETRY_DELAY_MS);
    }
  }
}
