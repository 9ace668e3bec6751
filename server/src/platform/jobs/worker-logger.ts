import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** Routes graphile-worker's messages to `logger`; routine ones at debug level. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message: string) => {
    if (level === 'error') logger.error(message);
    else if (level === 'warning') logger.warn(message);
    else logger.debug(message);
  });
}
