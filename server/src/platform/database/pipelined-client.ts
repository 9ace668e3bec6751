import type { PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { findPreparedStatement } from './prepared-query';

type QueryResult = Pick<pg.QueryResult, 'rows'>;

/**
 * Adapts a checked-out connection to Kysely. It names prepared statements, and saves the round
 * trips of `begin` and of deferred writes. After a failed write PostgreSQL refuses to commit.
 */
export function createPipelinedClient(client: pg.PoolClient): PostgresPoolClient {
  let beginResult: Promise<unknown> | undefined;
  const pendingResults: Promise<unknown>[] = [];
  const { stream } = client.connection;

  /** Holds the statement back, so that it leaves in one system call with those that follow. */
  function queueStatement(text: string, values: unknown[], name?: string): Promise<QueryResult> {
    if (!stream.writableCorked) stream.cork();
    return client.query(name ? { name, text } : text, values);
  }

  function deferResult(result: Promise<unknown>): QueryResult {
    // Marks the rejection as handled until the next statement awaits it.
    result.catch(() => undefined);
    pendingResults.push(result);
    return { rows: [] };
  }

  async function runStatement(text: string, values: unknown[] = []): Promise<QueryResult> {
    if (text === 'begin') {
      beginResult = queueStatement(text, values);
      return deferResult(beginResult);
    }
    // A write waits for `begin`: if that failed, the write would commit on its own.
    if (beginResult && !text.startsWith('select')) {
      if (pendingResults.includes(beginResult)) stream.uncork();
      await beginResult;
    }
    if (text === 'commit' || text === 'rollback') beginResult = undefined;

    const statement = findPreparedStatement(text);
    const result = queueStatement(text, values, statement?.name);
    if (beginResult && statement?.isDeferred) return deferResult(result);

    stream.uncork();
    if (pendingResults.length > 0) await Promise.all([...pendingResults.splice(0), result]);
    return result;
  }

  return {
    // Kysely's type has a second overload for cursors, which are not used.
    query: runStatement as unknown as PostgresPoolClient['query'],
    release: (shouldDestroy) => client.release(shouldDestroy),
  };
}
