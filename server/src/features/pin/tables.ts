import type { Instant } from '@bekal/core/dates/calendar';
import type { Refusal } from '@bekal/core/refusals/refusal';
import type { Generated, Selectable } from 'kysely';

export type RequestOutcome = { response: unknown } | { refusal: Refusal };

interface PinTable {
  userId: string;
  pinHmac: string;
  failedAttemptCount: Generated<number>;
  lockedUntil: Instant | null;
}
export type PinRow = Selectable<PinTable>;

declare module '../../platform/database/tables' {
  interface Tables {
    pins: PinTable;
    moneyRequests: {
      userId: string;
      idempotencyKey: string;
      /** A hash of the route and its input. Null for a key that was retired before it was used. */
      fingerprint: string | null;
      outcome: JsonColumn<RequestOutcome>;
      createdAt: Instant;
    };
  }
}
