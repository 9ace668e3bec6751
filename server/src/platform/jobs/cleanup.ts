import { addMilliseconds } from '@bekal/core/dates/calendar';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Clock } from '../clock';
import type { DatabaseContext } from '../context';
import type { Tables } from '../database/tables';
import type { Sweep } from './sweep';

interface Cleanup<Table extends keyof Tables> {
  name: string;
  table: Table;
  keyColumn: keyof Tables[Table] & string;
  /** It needs an index. */
  timeColumn: keyof Tables[Table] & string;
  /** How long after `timeColumn` a row is kept. Defaults to 0. */
  retentionMs?: number;
}

/** Creates a sweep that deletes the expired rows of one table. */
export function createCleanupSweep<Table extends keyof Tables>({
  name,
  table,
  keyColumn,
  timeColumn,
  retentionMs = 0,
}: Cleanup<Table>): Sweep<DatabaseContext> {
  const matchExpired = (clock: Clock): RawBuilder<SqlBool> =>
    sql`${sql.ref(timeColumn)} <= ${addMilliseconds(clock.getNow(), -retentionMs)}`;
  return {
    name,
    async findDueItems({ db, clock }, limit) {
      const { rows } = await sql<{ id: string }>`
        SELECT ${sql.ref(keyColumn)} AS id FROM ${sql.table(table)}
        WHERE ${matchExpired(clock)} LIMIT ${limit}`.execute(db);
      return rows;
    },
    async processItem({ db, clock }, id) {
      await sql`
        DELETE FROM ${sql.table(table)}
        WHERE ${sql.ref(keyColumn)} = ${id} AND ${matchExpired(clock)}`.execute(db);
    },
  };
}
