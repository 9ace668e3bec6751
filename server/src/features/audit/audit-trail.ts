import type { Page } from '@bekal/core/api/schemas';
import type { AuditAction, AuditEvent, AuditQuery } from '@bekal/core/audit/routes';
import type { Instant } from '@bekal/core/dates/calendar';
import type { Figures } from '@bekal/core/i18n/language';
import type { DatabaseContext } from '../../platform/context';
import { matchSearch } from '../../platform/database/expressions';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { prepareQuery, type Bind } from '../../platform/database/prepared-query';

interface NewAuditEvent {
  action: AuditAction;
  /** Null for an operator's command. */
  actorId: string | null;
  subjectId: string | null;
  subjectName: string;
  details?: Figures;
}

const insertEvent = prepareQuery(
  (db, bind: Bind<Omit<NewAuditEvent, 'details'> & { details: string; at: Instant }>) =>
    db.insertInto('auditEvents').values({
      action: bind('action'),
      actorId: bind('actorId'),
      subjectId: bind('subjectId'),
      subjectName: bind('subjectName'),
      details: bind('details'),
      at: bind('at'),
    }),
  { isDeferred: true },
);

export async function recordAuditEvent(
  { db, clock }: DatabaseContext,
  { details = {}, ...event }: NewAuditEvent,
): Promise<void> {
  await insertEvent(db, { ...event, details: JSON.stringify(details), at: clock.getNow() });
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
