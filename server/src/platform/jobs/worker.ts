import { run, runOnce, type Runner, type RunnerOptions, type TaskList } from 'graphile-worker';
import { z } from 'zod';
import type { DataContext } from '../context';
import { createPool } from '../database/connection';
import type { Job } from './job';
import { runSweeps, type Sweep } from './sweep';
import { createWorkerLogger } from './worker-logger';

const SWEEP_TASK_NAME = 'run_sweeps';
const JOB_CONCURRENCY = 8;
const QUEUE_POOL_SIZE = 8;
const jobPayloadSchema = z.object({ id: z.string() });

export interface Worker {
  /** Runs jobs as they are enqueued, and every sweep once a minute. */
  start(): Promise<void>;
  /** Runs every sweep now, and resolves when this process has no job left to run. */
  runDueWork(): Promise<void>;
  /** Resolves when this process has no job left to run. */
  drainJobs(): Promise<void>;
  /** Waits for running jobs, then releases the queue's connections. */
  stop(): Promise<void>;
}

export function createWorker<Context extends DataContext>(
  context: Context,
  jobs: Job<Context>[],
  sweeps: Sweep<Context>[],
): Worker {
  const runningTasks = new Set<Promise<void>>();
  const trackTask = (task: Promise<void>): Promise<void> => {
    runningTasks.add(task);
    return task.finally(() => runningTasks.delete(task));
  };

  const taskList: TaskList = { [SWEEP_TASK_NAME]: () => trackTask(runSweeps(context, sweeps)) };
  for (const job of [...jobs, ...sweeps]) {
    taskList[job.name] = (payload): Promise<void> =>
      trackTask(job.processItem(context, jobPayloadSchema.parse(payload).id));
  }

  // graphile-worker needs pg's default type parsers, so it has a pool of its own.
  const pgPool = createPool(
    { connectionString: context.settings.databaseUrl, max: QUEUE_POOL_SIZE },
    context.logger,
  );
  const options: RunnerOptions = {
    pgPool,
    taskList,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
  };
  let runner: Runner | undefined;

  async function drainJobs(): Promise<void> {
    do {
      await Promise.allSettled(runningTasks);
      await runOnce({ ...options });
    } while (runningTasks.size > 0);
  }

  return {
    drainJobs,
    async start() {
      const crontab = `* * * * * ${SWEEP_TASK_NAME} ?max=1&priority=-1`;
      runner = await run({ ...options, crontab, concurrency: JOB_CONCURRENCY });
    },
    async runDueWork() {
      await runSweeps(context, sweeps);
      await drainJobs();
    },
    async stop() {
      await runner?.stop();
      await pgPool.end();
    },
  };
}
