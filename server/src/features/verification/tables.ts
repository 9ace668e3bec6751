import type { Instant } from '@bekal/core/dates/calendar';
import type { VerifyStatus } from '@bekal/core/verification/status';

declare module '../../platform/database/tables' {
  interface Tables {
    /** One row per submission, so a decision always applies to the details that the reviewer saw. */
    verifications: {
      id: string;
      userId: string;
      status: VerifyStatus;
      name: string;
      businessName: string | null;
      idNumberIndex: string;
      /** The `VerificationInput` as JSON. */
      encryptedSubmission: Buffer;
      reason: string | null;
      submittedAt: Instant;
    };
  }
}
