import type { AuditAction } from '@bekal/core/audit/routes';
import type { Instant } from '@bekal/core/dates/calendar';
import type { Figures } from '@bekal/core/i18n/language';
import type { Generated } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    auditEvents: {
      id: Generated<number>;
      action: AuditAction;
      actorId: string | null;
      subjectId: string | null;
      subjectName: string;
      details: JsonColumn<Figures>;
      at: Instant;
    };
  }
}
