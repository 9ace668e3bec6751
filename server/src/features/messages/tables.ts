import type { Instant } from '@bekal/core/dates/calendar';
import type { Generated } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    outboundMessages: {
      id: string;
      /** Encrypted because a message may hold a sign-in code. */
      encryptedPayload: Buffer;
      attemptCount: Generated<number>;
      nextAttemptAt: Instant;
    };
  }
}
