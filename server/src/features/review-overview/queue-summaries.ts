import { createJakartaInstant, type CalendarDate, type Instant } from '@bekal/core/dates/calendar';
import { LOAN_QUEUE_STATUSES, type LoanQueue } from '@bekal/core/loans/review-routes';
import type { QueueSummaries, QueueSummary } from '@bekal/core/review-overview/routes';
import { sql, type AliasedRawBuilder } from 'kysely';
import type { DatabaseContext } from '../../platform/context';
import { matchUnresolvedTransfer } from '../transfers/review/queue';

function aggregateQueue(
  queuedAtColumn: string,
): [AliasedRawBuilder<number, 'itemCount'>, AliasedRawBuilder<Instant | null, 'oldestQueuedAt'>] {
  return [
    sql<number>`count(*)`.as('itemCount'),
    sql<Instant | null>`min(${sql.ref(queuedAtColumn)})`.as('oldestQueuedAt'),
  ];
}

function summarizeVerificationQueue({ db }: DatabaseContext): Promise<QueueSummary> {
  return db
    .selectFrom('verifications')
    .select(aggregateQueue('submittedAt'))
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
}

function summarizeLoanQueue(
  { db }: DatabaseContext,
  queue: LoanQueue,
  queuedAtColumn: 'submittedAt' | 'statusChangedAt',
): Promise<QueueSummary> {
  return db
    .selectFrom('loans')
    .select(aggregateQueue(queuedAtColumn))
    .where('status', 'in', LOAN_QUEUE_STATUSES[queue])
    .executeTakeFirstOrThrow();
}

/** A loan counts from its oldest unpaid due date, or from a reviewer's mark if that is earlier. */
async function summarizeOverdueQueue(context: DatabaseContext): Promise<QueueSummary> {
  const summary = await summarizeLoanQueue(context, 'overdue', 'statusChangedAt');
  const { oldestDueDate } = await context.db
    .selectFrom('loans')
    .select(({ fn }) => fn.min<CalendarDate | null>('nextDueDate').as('oldestDueDate'))
    .where('status', 'in', LOAN_QUEUE_STATUSES.overdue)
    .executeTakeFirstOrThrow();
  if (!oldestDueDate || !summary.oldestQueuedAt) return summary;
  const dueAt = createJakartaInstant(oldestDueDate);
  return dueAt < summary.oldestQueuedAt ? { ...summary, oldestQueuedAt: dueAt } : summary;
}

function summarizeTransferQueue(context: DatabaseContext): Promise<QueueSummary> {
  return context.db
    .selectFrom('transfers')
    .select(aggregateQueue('effectiveAt'))
    .where(matchUnresolvedTransfer(context))
    .executeTakeFirstOrThrow();
}

export async function getQueueSummaries(context: DatabaseContext): Promise<QueueSummaries> {
  return {
    verifications: await summarizeVerificationQueue(context),
    applications: await summarizeLoanQueue(context, 'applications', 'submittedAt'),
    disbursement: await summarizeLoanQueue(context, 'disbursement', 'statusChangedAt'),
    overdue: await summarizeOverdueQueue(context),
    transfers: await summarizeTransferQueue(context),
  };
}
