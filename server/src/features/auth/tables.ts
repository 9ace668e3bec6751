import type { Instant } from '@bekal/core/dates/calendar';

export interface SessionRow {
  id: string;
  userId: string;
  /** Increases with each rotation. Only the refresh token of the current generation is valid. */
  generation: number;
  rotatedAt: Instant;
}

declare module '../../platform/database/tables' {
  interface Tables {
    sessions: SessionRow;
    oneTimeCodes: { scope: string; codeHmac: string; attemptCount: number; expiresAt: Instant };
  }
}
