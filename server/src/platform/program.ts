import { systemClock } from './clock';
import type { DatabaseContext } from './context';
import { openDatabase } from './database/connection';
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

/** Runs an operator's command on the database at `DATABASE_URL`. */
export async function runDatabaseCommand(
  main: (context: DatabaseContext) => Promise<void>,
): Promise<void> {
  await runProgram(async () => {
    const db = openDatabase(readDatabaseUrl(process.env), createLogger('warn'));
    try {
      await main({ db, clock: systemClock });
    } finally {
      await db.destroy();
    }
  });
}
