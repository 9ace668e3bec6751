import { addMilliseconds, type Instant } from '@bekal/core/dates/calendar';
import { sql } from 'kysely';
import type { DatabaseContext } from './context';
import { computeSha256 } from './crypto';
import { createCleanupSweep } from './jobs/cleanup';
import { RefusalError } from './refusal-error';

declare module './database/tables' {
  interface Tables {
    rateLimits: { key: string; requestCount: number; windowEndsAt: Instant };
  }
}

export interface RateLimit {
  name: string;
  maxRequests: number;
  windowMs: number;
}

/**
 * Counts one request by `subject` and refuses past `limit`. Call it outside a transaction:
 * a rollback would discard the count.
 */
export async function enforceRateLimit(
  { db, clock }: DatabaseContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = clock.getNow();
  const isWindowOpen = sql`rate_limits.window_ends_at > ${now}`;
  const counter = await db
    .insertInto('rateLimits')
    .values({
      key: `${limit.name}:${computeSha256(subject)}`,
      requestCount: 1,
      windowEndsAt: addMilliseconds(now, limit.windowMs),
    })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        requestCount: sql`CASE WHEN ${isWindowOpen} THEN rate_limits.request_count + 1 ELSE 1 END`,
        windowEndsAt: sql`CASE WHEN ${isWindowOpen} THEN rate_limits.window_ends_at ELSE excluded.window_ends_at END`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (counter.requestCount > limit.maxRequests) {
    throw new RefusalError('rate_limited', { retryAt: counter.windowEndsAt });
  }
}

export const rateLimitCleanupSweep = createCleanupSweep({
  name: 'delete_expired_rate_limits',
  table: 'rateLimits',
  keyColumn: 'key',
  timeColumn: 'windowEndsAt',
});
