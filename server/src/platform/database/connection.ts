import { assertRupiah } from '@bekal/core/money/rupiah';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { createPipelinedClient } from './pipelined-client';
import type { Tables } from './tables';

const MAX_POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 30_000;
/** The default page cost models a spinning disk, and JIT compilation outlasts every query here. */
const SESSION_SETTINGS = 'SET random_page_cost = 1.1; SET jit = off';

function parseBigint(text: string): number {
  const value = Number(text);
  assertRupiah(value);
  return value;
}

/** Parses `bigint` as a number, `date` as a `CalendarDate` and `timestamptz` as an `Instant`. */
function createTypeParsers(): pg.CustomTypesConfig {
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(pg.types.builtins.INT8, parseBigint);
  parsers.setTypeParser(pg.types.builtins.DATE, (text: string) => text);
  parsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text: string) =>
    new Date(text).toISOString(),
  );
  return parsers;
}

export function createPool(config: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({ connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, ...config });
  // Without these listeners a dropped connection is an uncaught exception.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** Identifiers are camelCase in TypeScript and snake_case in SQL. Close it with `destroy`. */
export function openDatabase(databaseUrl: string, logger: Logger): Kysely<Tables> {
  const pool = createPool(
    {
      connectionString: databaseUrl,
      max: MAX_POOL_SIZE,
      types: createTypeParsers(),
      pipeline: true,
      // pg-pool awaits the promise, although its type says `void`.
      // eslint-disable-next-line @typescript-eslint/no-misused-promises
      onConnect: (client) => client.query(SESSION_SETTINGS),
    },
    logger,
  );
  return new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: {
        connect: async () => createPipelinedClient(await pool.connect()),
        end: () => pool.end(),
      },
    }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
