import { getJakartaDate } from '@bekal/core/dates/calendar';
import type { TransferTerms } from '@bekal/core/transfers/inputs';
import type { CancellationScope } from '@bekal/core/transfers/routes';
import { checkScheduledTime } from '@bekal/core/transfers/rules';
import {
  createFirstOccurrence,
  findNextOccurrence,
  type Occurrence,
} from '@bekal/core/transfers/schedule';
import type { Beneficiary } from '@bekal/core/transfers/schemas';
import type { TransactionContext } from '../../../platform/context';
import { generateId } from '../../../platform/ids';
import { RefusalError, throwIfRefused } from '../../../platform/refusal-error';
import { insertTransfer, transitionTransfer } from '../records';
import type { TransferRow } from '../tables';

type SeriesPayment = Beneficiary & Pick<TransferRow, 'accountId' | 'payeeId' | 'amount' | 'note'>;

export function getOccurrence(transfer: TransferRow): Occurrence {
  const { scheduledAt, firstDate } = transfer;
  if (!scheduledAt || !firstDate) throw new Error(`transfer ${transfer.id} has no schedule`);
  return { ...transfer, scheduledAt, firstDate };
}

export function scheduleOccurrence(
  context: TransactionContext,
  { accountId, payeeId, bankCode, accountNo, accountName, amount, note }: SeriesPayment,
  occurrence: Occurrence,
): Promise<TransferRow> {
  const payment = { accountId, payeeId, bankCode, accountNo, accountName, amount, note };
  return insertTransfer(context, {
    ...payment,
    ...occurrence,
    id: generateId(),
    status: 'scheduled',
    effectiveAt: occurrence.scheduledAt,
  });
}

/** A series has one scheduled row at a time. Call this in the transaction that ends that row's wait. */
export async function continueSeries(
  context: TransactionContext,
  transfer: TransferRow,
): Promise<void> {
  const nextOccurrence = findNextOccurrence(getOccurrence(transfer));
  if (nextOccurrence) await scheduleOccurrence(context, transfer, nextOccurrence);
}

export function editTransfer(
  context: TransactionContext,
  transfer: TransferRow,
  terms: TransferTerms,
): Promise<TransferRow> {
  const { amount, note, scheduledAt } = terms;
  if (!scheduledAt) throw new RefusalError('field_required', {}, 'scheduledAt');
  throwIfRefused(checkScheduledTime(scheduledAt, context.clock.getNow()));

  // A series that began on the 31st keeps that day when its 28 February occurrence is edited.
  const keepsDates =
    terms.recurrence === transfer.recurrence &&
    getJakartaDate(scheduledAt) === getJakartaDate(transfer.effectiveAt);
  const { firstDate, occurrenceIndex } = transfer;
  return transitionTransfer(context, transfer, 'edit', {
    ...createFirstOccurrence({ ...terms, scheduledAt }),
    ...(keepsDates && { firstDate, occurrenceIndex }),
    amount,
    note,
    effectiveAt: scheduledAt,
    isShortfallNotified: false,
  });
}

export async function cancelTransfer(
  context: TransactionContext,
  transfer: TransferRow,
  scope: CancellationScope,
): Promise<TransferRow> {
  const cancelled = await transitionTransfer(context, transfer, 'cancel', {
    effectiveAt: context.clock.getNow(),
  });
  if (scope === 'occurrence') await continueSeries(context, transfer);
  return cancelled;
}
