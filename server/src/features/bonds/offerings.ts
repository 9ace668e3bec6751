import type { AuditAction } from '@bekal/core/audit/routes';
import { ALLOTMENT_TIMEOUT_DAYS } from '@bekal/core/bonds/limits';
import { checkAllotmentDate, checkClosingDate } from '@bekal/core/bonds/rules';
import type {
  BondOffering,
  BondOfferingInput,
  ReviewedBondOffering,
} from '@bekal/core/bonds/schemas';
import { BOND_OFFERING_TRANSITIONS, type BondAction } from '@bekal/core/bonds/status';
import { addDays } from '@bekal/core/dates/calendar';
import { findNextStatus } from '@bekal/core/status/transitions';
import { getToday } from '../../platform/clock';
import type { DataContext, TransactionContext } from '../../platform/context';
import { isUniqueViolation } from '../../platform/database/errors';
import { runInTransaction } from '../../platform/database/transaction';
import { generateId } from '../../platform/ids';
import { enqueueJobs } from '../../platform/jobs/job';
import type { Sweep } from '../../platform/jobs/sweep';
import { RefusalError, throwIfRefused } from '../../platform/refusal-error';
import { recordAuditEvent } from '../audit/audit-trail';
import { deriveOfferingFields, getReviewedOffering, lockOffering } from './offering-queries';
import { orderSettlementSweep } from './settlement';
import type { BondOfferingRow } from './tables';

interface OfferingDecision {
  offeringId: string;
  reviewerId: string;
}

export async function publishOffering(
  context: TransactionContext,
  reviewerId: string,
  input: BondOfferingInput,
): Promise<BondOffering> {
  throwIfRefused(checkClosingDate(input.closes, getToday(context.clock)));
  const offering = await context.db
    .insertInto('bondOfferings')
    .values({ ...input, id: generateId(), status: 'published' })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch((error: unknown) => {
      throw isUniqueViolation(error, 'bond_offerings_series_key')
        ? new RefusalError('bond_series_taken', {}, 'series')
        : error;
    });
  await recordAuditEvent(context, {
    action: 'bond_offering_published',
    actorId: reviewerId,
    subjectId: offering.id,
    subjectName: offering.series,
    details: { coupon: offering.coupon, tenorMonths: offering.tenorMonths },
  });
  return deriveOfferingFields(context, offering);
}

/** Moves a locked offering to its outcome and enqueues the settlement of its orders. */
async function transitionOffering(
  context: TransactionContext,
  offering: BondOfferingRow,
  action: BondAction,
  changes: Partial<Pick<BondOfferingRow, 'allotmentDate' | 'cancelCause' | 'reason'>>,
): Promise<void> {
  const status = findNextStatus(BOND_OFFERING_TRANSITIONS, offering.status, action);
  if (!status) throw new RefusalError('bond_offering_settled');
  await context.db
    .updateTable('bondOfferings')
    .set({ ...changes, status })
    .where('id', '=', offering.id)
    .execute();
  const orders = await context.db
    .selectFrom('bondOrders')
    .select('id')
    .where('offeringId', '=', offering.id)
    .where('status', '=', 'placed')
    .execute();
  const orderIds = orders.map((order) => order.id);
  await enqueueJobs(context, orderSettlementSweep.name, orderIds, 'low');
}

async function recordDecision(
  context: TransactionContext,
  { offeringId, reviewerId }: OfferingDecision,
  action: AuditAction,
): Promise<ReviewedBondOffering> {
  const offering = await getReviewedOffering(context, offeringId);
  const { series, orderedAmount, reason } = offering;
  await recordAuditEvent(context, {
    action,
    actorId: reviewerId,
    subjectId: offeringId,
    subjectName: series,
    details: { amount: orderedAmount, ...(reason && { reason }) },
  });
  return offering;
}

export async function allotOffering(
  context: TransactionContext,
  decision: OfferingDecision,
): Promise<ReviewedBondOffering> {
  const offering = await lockOffering(context, decision.offeringId);
  const today = getToday(context.clock);
  if (offering.status === 'published') throwIfRefused(checkAllotmentDate(offering.closes, today));
  await transitionOffering(context, offering, 'allot', { allotmentDate: today });
  return recordDecision(context, decision, 'bond_offering_allotted');
}

export async function cancelOffering(
  context: TransactionContext,
  decision: OfferingDecision,
  reason: string,
): Promise<ReviewedBondOffering> {
  const offering = await lockOffering(context, decision.offeringId);
  await transitionOffering(context, offering, 'cancel', {
    cancelCause: 'offering_cancelled',
    reason,
  });
  return recordDecision(context, decision, 'bond_offering_cancelled');
}

async function expireOffering(context: TransactionContext, offeringId: string): Promise<void> {
  const offering = await lockOffering(context, offeringId);
  if (offering.status === 'published')
    await transitionOffering(context, offering, 'cancel', { cancelCause: 'allotment_expired' });
}

export const offeringExpirySweep: Sweep<DataContext> = {
  name: 'cancel_unallotted_bond_offering',
  findDueItems: ({ db, clock }, limit) =>
    db
      .selectFrom('bondOfferings')
      .select('id')
      .where('status', '=', 'published')
      .where('closes', '<', addDays(getToday(clock), -ALLOTMENT_TIMEOUT_DAYS))
      .limit(limit)
      .execute(),
  processItem: (context, id) =>
    runInTransaction(context, (transaction) => expireOffering(transaction, id)),
};
