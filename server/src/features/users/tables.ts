import type { Instant } from '@bekal/core/dates/calendar';
import type { Language } from '@bekal/core/i18n/language';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { OptionalTopic } from '@bekal/core/notifications/topics';
import type { BusinessType } from '@bekal/core/users/business-types';
import type { Role } from '@bekal/core/users/roles';
import type { VerifyStatus } from '@bekal/core/verification/status';
import type { Generated, Selectable } from 'kysely';

interface UserTable {
  id: string;
  role: Role | null;
  name: string | null;
  email: string | null;
  phone: string | null;
  language: Language;
  mutedTopics: Generated<OptionalTopic[]>;
  verifyStatus: Generated<VerifyStatus>;
  verifyReason: string | null;
  /** A blind index: equal for two users exactly when their national ID numbers are equal. */
  idNumberIndex: string | null;
  pinSalt: string;
  paymentsBlockedUntil: Instant | null;
  consentedAt: Instant | null;
  createdAt: Instant;
}
export type UserRow = Selectable<UserTable>;

export interface BusinessRow {
  id: string;
  ownerId: string;
  name: string;
  type: BusinessType;
  encryptedTaxNo: Buffer;
  taxNoLast4: string;
  monthlyRevenue: Rupiah | null;
}

declare module '../../platform/database/tables' {
  interface Tables {
    users: UserTable;
    businesses: BusinessRow;
  }
}
