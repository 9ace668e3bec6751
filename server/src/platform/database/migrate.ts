import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { DataContext } from '../context';
import { createWorkerLogger } from '../jobs/worker-logger';
import { MIGRATION_SCRIPTS } from './migrations/scripts';

const MIGRATION_LOCK_ID = 20_270_001;

function createMigrations(): Record<string, Migration> {
  const migrations = Object.entries(MIGRATION_SCRIPTS).map(
    ([name, script]): [string, Migration] => [
      name,
      {
        async up(db) {
          await sql.raw(script).execute(db);
        },
      },
    ],
  );
  return Object.fromEntries(migrations);
}

function createMigrator(db: DataContext['db']): Migrator {
  return new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(createMigrations()) },
  });
}

export async function hasPendingMigrations(db: DataContext['db']): Promise<boolean> {
  const migrations = await createMigrator(db).getMigrations();
  return migrations.some((migration) => !migration.executedAt);
}

/** Migrates the job queue and the application schema. An advisory lock serializes processes. */
export async function migrateDatabase({ db, settings, logger }: DataContext): Promise<void> {
  await db.transaction().execute(async (lockTransaction) => {
    await sql`SELECT pg_advisory_xact_lock(${MIGRATION_LOCK_ID})`.execute(lockTransaction);
    await runMigrations({
      connectionString: settings.databaseUrl,
      logger: createWorkerLogger(logger),
    });
    const { error } = await createMigrator(db).migrateToLatest();
    if (error) throw new Error('database migration failed', { cause: error });
  });
}
