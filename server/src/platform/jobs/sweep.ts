import pMap from 'p-map';
import type { DataContext } from '../context';
import type { Job } from './job';

/**
 * Work that becomes due by the clock. Two sweeps may run at once, so `processItem` must lock or
 * claim its row and check again that it is due. It must also catch up fully after downtime: a run
 * processes each id once. Every sweep is also registered as a job under its `name`.
 */
export interface Sweep<Context> extends Job<Context> {
  findDueItems(context: Context, limit: number): Promise<{ id: string }[]>;
  /** Items processed in parallel. Defaults to 1, which keeps the order of `findDueItems`. */
  concurrency?: number;
}

const BATCH_SIZE = 2000;
const MAX_BATCH_COUNT = 500;

async function runSweep<Context extends DataContext>(
  context: Context,
  sweep: Sweep<Context>,
): Promise<void> {
  const attemptedIds = new Set<string>();
  // Items that stay due, such as failed ones, must not crowd the others out of the next batch.
  let stillDueCount = 0;
  for (let batchIndex = 0; batchIndex < MAX_BATCH_COUNT; batchIndex += 1) {
    const limit = BATCH_SIZE + stillDueCount;
    const dueItems = await sweep.findDueItems(context, limit);
    const newIds = dueItems.map(({ id }) => id).filter((id) => !attemptedIds.has(id));
    if (newIds.length === 0 && dueItems.length < limit) return;
    stillDueCount = dueItems.length - newIds.length;

    const processItem = async (id: string): Promise<void> => {
      attemptedIds.add(id);
      await sweep.processItem(context, id).catch((error: unknown) => {
        context.logger.error({ err: error, sweep: sweep.name, id }, 'sweep item failed');
      });
    };
    await pMap(newIds, processItem, { concurrency: sweep.concurrency ?? 1 });
  }
}

/** Runs `sweeps` in order. A failure is logged and stops neither other items nor other sweeps. */
export async function runSweeps<Context extends DataContext>(
  context: Context,
  sweeps: Sweep<Context>[],
): Promise<void> {
  for (const sweep of sweeps) {
    await runSweep(context, sweep).catch((error: unknown) => {
      context.logger.error({ err: error, sweep: sweep.name }, 'sweep failed');
    });
  }
}

/**
 * Creates the task that runs every minute. Sweeps with a `gateway` run last and in parallel, and
 * each is skipped while its previous run lasts, so an outage cannot fill the runner with sweeps.
 */
export function createSweepTask<Context extends DataContext>(
  context: Context,
  sweeps: Sweep<Context>[],
): () => Promise<void> {
  const databaseSweeps = sweeps.filter((sweep) => !sweep.gateway);
  const idleGatewaySweeps = new Set(sweeps.filter((sweep) => sweep.gateway));

  async function runGatewaySweep(sweep: Sweep<Context>): Promise<void> {
    idleGatewaySweeps.delete(sweep);
    await runSweeps(context, [sweep]);
    idleGatewaySweeps.add(sweep);
  }

  return async () => {
    await runSweeps(context, databaseSweeps);
    await Promise.all([...idleGatewaySweeps].map(runGatewaySweep));
  };
}
