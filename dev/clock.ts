import type { Instant } from '@bekal/core/dates/calendar';
import type { Clock } from '@bekal/server/platform/clock';
import type pg from 'pg';

/** A clock that runs at normal speed from an adjustable offset. */
export interface AdjustableClock extends Clock {
  /** Moves the clock forward to `instant`. An earlier `instant` leaves it unchanged. */
  advanceTo(instant: Instant): Promise<void>;
}

/** The offset is stored in the database, so it survives a restart. `startsAt` applies only to a new one. */
export async function openAdjustableClock(
  pool: pg.Pool,
  startsAt: Instant,
): Promise<AdjustableClock> {
  await pool.query('CREATE TABLE IF NOT EXISTS dev.clock (offset_ms double precision NOT NULL)');
  const { rows } = await pool.query<{ offset_ms: number }>('SELECT offset_ms FROM dev.clock');
  let offsetMs = rows[0]?.offset_ms ?? Date.parse(startsAt) - Date.now();
  if (rows.length === 0) await pool.query('INSERT INTO dev.clock VALUES ($1)', [offsetMs]);

  return {
    getNow: () => new Date(Date.now() + offsetMs).toISOString(),
    async advanceTo(instant) {
      offsetMs = Math.max(offsetMs, Date.parse(instant) - Date.now());
      await pool.query('UPDATE dev.clock SET offset_ms = $1', [offsetMs]);
    },
  };
}
