import type { DatabaseContext, Transactional } from '../context';
import { isDeadlock } from './errors';

const MAX_ATTEMPTS = 3;

/**
 * Runs `work` in one transaction. A transaction that PostgreSQL aborts as a deadlock victim is
 * retried, which is safe because `work` has no gateways and so no effect outside the database.
 */
export async function runInTransaction<Context extends DatabaseContext, Result>(
  context: Context,
  work: (context: Transactional<Context>) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await context.db.transaction().execute((db) => work({ ...context, db }));
    } catch (error) {
      if (!isDeadlock(error) || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}
