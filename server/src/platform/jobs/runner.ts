import { addAbortListener } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { run, type RunnerOptions } from 'graphile-worker';
import type { Logger } from 'pino';

const RESTART_DELAY_MS = 1000;

/**
 * If a connection drops while graphile-worker records a job's result, the unbatched default is an
 * unhandled rejection that ends the process. A batching runner stops instead, and can be restarted.
 */
const BATCHING_PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

async function runUntilStopped(options: RunnerOptions, signal: AbortSignal): Promise<void> {
  const runner = await run({ ...options, preset: BATCHING_PRESET });
  // `stop` rejects if the runner is already stopping.
  const abortListener = addAbortListener(signal, () => void runner.stop().catch(() => undefined));
  await runner.promise.finally(() => abortListener[Symbol.dispose]());
}

/** Keeps a job runner going until `signal` aborts, then waits for its running jobs. */
export async function superviseRunner(
  options: RunnerOptions,
  logger: Logger,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await runUntilStopped(options, signal).catch((error: unknown) => {
      logger.error({ err: error }, 'job runner failed');
    });
    if (!signal.aborted) await sleep(RESTART_DELAY_MS);
  }
}
