import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import { UsageError } from '@bekal/server/platform/program';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/bekal_dev';
const EXAMPLE_DATABASE_URL = 'postgres://user:password@host:5432/bekal_dev';
const ENV_FILE_PATH = fileURLToPath(new URL('../.env', import.meta.url));

/** `DATABASE_URL` from the environment or `.env`. As in psql, the user defaults to the OS user. */
export function getDevDatabaseUrl(): string {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (!url) throw new UsageError(`DATABASE_URL must have the form ${EXAMPLE_DATABASE_URL}.`);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runStatement<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  statement: string,
): Promise<pg.QueryResult<Row>> {
  const client = new pg.Client(databaseUrl);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new UsageError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host}: ${error.message || error.code}\n` +
        `Start it, or put DATABASE_URL=${EXAMPLE_DATABASE_URL} in .env.`,
    );
  });
  return client.query<Row>(statement).finally(() => client.end());
}

function runOnMaintenanceDatabase(databaseUrl: string, statement: string): Promise<pg.QueryResult> {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runOnMaintenanceDatabase(
    databaseUrl,
    `SELECT FROM pg_database WHERE datname = ${pg.escapeLiteral(name)}`,
  );
  if (rowCount === 0)
    await runOnMaintenanceDatabase(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
}

/** Refuses a database that has tables but no `dev` schema: `.env` may name a production database. */
export async function assertDevelopmentDatabase(databaseUrl: string): Promise<void> {
  const { rows } = await runStatement<{ schemaname: string }>(
    databaseUrl,
    'SELECT DISTINCT schemaname FROM pg_tables',
  );
  const schemaNames = rows.map((row) => row.schemaname);
  if (schemaNames.includes('public') && !schemaNames.includes('dev')) {
    throw new UsageError(
      `${getDatabaseName(databaseUrl)} is not a development database. Name another in DATABASE_URL.`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runOnMaintenanceDatabase(databaseUrl, `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
}

/** Creates an empty database on the development server and returns its URL. The caller drops it. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `bekal_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}
