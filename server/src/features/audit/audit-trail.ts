import type { Page } from '@bekal/core/api/schemas';
import type { AuditAction, AuditEvent, AuditQuery } from '@bekal/core/audit/routes';
import type { Figures } from '@bekal/core/i18n/language';
import type { DatabaseContext } from '../../platform/context';
import { matchSearch } from '../../platform/database/expressions';
import { fetchPage, mapPage } from '../../platform/database/pagination';

interface NewAuditEvent {
  action: AuditAction;
  /** Null for an operator's command. */
  actorId: string | null;
  subjectId: string | null;
  subjectName: string;
  details?: Figures;
}

export async function recordAuditEvent(
  { db, clock }: DatabaseContext,
  event: NewAuditEvent,
): Promise<void> {
  await db
    .insertInto('auditEvents')
    .values({ ...event, details: JSON.stringify(event.details ?? {}), at: clock.getNow() })
    .execute();
}

export async function listAuditEvents(
  { db }: DatabaseContext,
  query: AuditQuery,
): Promise<Page<AuditEvent>> {
  let eventQuery = db
    .selectFrom('auditEvents')
    .leftJoin('users', 'users.id', 'auditEvents.actorId')
    .selectAll('auditEvents')
    .select('users.email as actorEmail')
    .where(matchSearch(['auditEvents.subjectName', 'users.email'], query.search));
  if (query.subjectId) eventQuery = eventQuery.where('subjectId', '=', query.subjectId);
  const page = await fetchPage(eventQuery, query, {
    columns: ['auditEvents.id'],
    direction: 'desc',
  });
  return mapPage(page, (row) => ({ ...row, id: String(row.id) }));
}
