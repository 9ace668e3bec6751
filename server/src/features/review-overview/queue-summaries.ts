import type { Instant } from '@bekal/core/dates/calendar';
import { LOAN_QUEUE_STATUSES, type LoanQueue } from '@bekal/core/loans/review-routes';
import type { QueueSummaries, QueueSummary } from '@bekal/core/review-overview/routes';
import type { DatabaseContext } from '../../platform/context';

function summarizeVerificationQueue({ db }: DatabaseContext): Promise<QueueSummary> {
  return db
    .selectFrom('verifications')
    .select(({ fn }) => [
      fn.countAll<number>().as('itemCount'),
      fn.min<Instant | null>('submittedAt').as('oldestQueuedAt'),
    ])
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
    .select(({ fn }) => [
      fn.countAll<number>().as('itemCount'),
      fn.min<Instant | null>(queuedAtColumn).as('oldestQueuedAt'),
    ])
    .where('status', 'in', LOAN_QUEUE_STATUSES[queue])
    .executeTakeFirstOrThrow();
}

export async function getQueueSummaries(context: DatabaseContext): Promise<QueueSummaries> {
  return {
    verifications: await summarizeVerificationQueue(context),
    applications: await summarizeLoanQueue(context, 'applications', 'submittedAt'),
    disbursement: await summarizeLoanQueue(context, 'disbursement', 'statusChangedAt'),
    overdue: await summarizeLoanQueue(context, 'overdue', 'statusChangedAt'),
  };
}
