import { sql } from 'kysely';
import { systemClock } from './clock';
import type { DatabaseContext } from './context';
import { openDatabase } from './database/connection';
import { hasPendingMigrations } from './database/migrate';
import { createLogger } from './logger';
import { readDatabaseUrl, SettingsError } from './settings';

/** An error in how a command was called. It is printed without a stack trace. */
export class UsageError extends Error {}

/** Runs an entry point, and exits with status 1 if it fails. */
export async function runProgram(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(
      error instanceof UsageError || error instanceof SettingsError ? error.message : error,
    );
    process.exit(1);
  }
}

export async function assertDatabaseReachable(db: DatabaseContext['db']): Promise<void> {
  await sql`SELECT 1`.execute(db).catch((error: NodeJS.ErrnoException) => {
    // A host with several addresses fails with an AggregateError, whose message is empty.
    throw new UsageError(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
  });
}

/** Runs an operator's command on the database at `DATABASE_URL`. It never migrates that database. */
export async function runDatabaseCommand(
  main: (context: DatabaseContext) => Promise<void>,
): Promise<void> {
  await runProgram(async () => {
    const db = openDatabase(readDatabaseUrl(process.env), createLogger('warn'));
    try {
      await assertDatabaseReachable(db);
      if (await hasPendingMigrations(db)) {
        throw new UsageError(
          'The database at DATABASE_URL is not migrated to this version. `npm start` migrates it.',
        );
      }
      await main({ db, clock: systemClock });
    } finally {
      await db.destroy();
    }
  });
}
