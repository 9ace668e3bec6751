import { parseCrontab, runOnce, type RunnerOptions, type TaskList } from 'graphile-worker';
import { z } from 'zod';
import type { DataContext } from '../context';
import { createPool } from '../database/connection';
import { relayStagedJobs, runJobRelay } from './relay';
import { superviseRunner } from './runner';
import { createSweepTask, runSweeps, type Sweep } from './sweep';
import { createWorkerLogger } from './worker-logger';

export const SWEEP_TASK_NAME = 'run_sweeps';
const SWEEP_CRONTAB = `* * * * * ${SWEEP_TASK_NAME} ?max=1&priority=-1`;
/** For each runner. */
const JOB_CONCURRENCY = 8;
/** Each runner keeps one of these connections to listen for new jobs. */
const QUEUE_POOL_SIZE = 10;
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
  sweeps: Sweep<Context>[],
): Worker {
  const runningTasks = new Set<Promise<void>>();
  const trackTask = (task: Promise<void>): Promise<void> => {
    runningTasks.add(task);
    return task.finally(() => runningTasks.delete(task));
  };

  const runSweepTask = createSweepTask(context, sweeps);
  const taskListsByRunner: Record<string, TaskList> = {
    database: { [SWEEP_TASK_NAME]: () => trackTask(runSweepTask()) },
  };
  for (const sweep of sweeps) {
    const taskList = (taskListsByRunner[sweep.gateway ?? 'database'] ??= {});
    taskList[sweep.name] = (payload): Promise<void> =>
      trackTask(sweep.processItem(context, jobPayloadSchema.parse(payload).id));
  }
  const taskLists = Object.values(taskListsByRunner);

  // graphile-worker needs pg's default type parsers, so it has a pool of its own.
  const pgPool = createPool(
    { connectionString: context.settings.databaseUrl, max: QUEUE_POOL_SIZE },
    context.logger,
  );
  const options: RunnerOptions = {
    pgPool,
    taskList: Object.fromEntries(taskLists.flatMap((taskList) => Object.entries(taskList))),
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
  };
  const stopController = new AbortController();
  let loops: Promise<void>[] = [];

  function startRunner(taskList: TaskList): Promise<void> {
    const parsedCronItems = SWEEP_TASK_NAME in taskList ? parseCrontab(SWEEP_CRONTAB) : [];
    const runnerOptions = { ...options, taskList, parsedCronItems, concurrency: JOB_CONCURRENCY };
    return superviseRunner(runnerOptions, context.logger, stopController.signal);
  }

  async function drainJobs(): Promise<void> {
    await relayStagedJobs(context);
    do {
      await Promise.allSettled(runningTasks);
      await runOnce({ ...options });
    } while ((await relayStagedJobs(context)) > 0 || runningTasks.size > 0);
  }

  return {
    drainJobs,
    start() {
      loops = [...taskLists.map(startRunner), runJobRelay(context, stopController.signal)];
      return Promise.resolve();
    },
    async runDueWork() {
      await runSweeps(context, sweeps);
      await drainJobs();
    },
    async stop() {
      stopController.abort();
      await Promise.all(loops);
      await pgPool.end();
    },
  };
}
