import type { FailureReason } from '@bekal/core/transfers/failures';
import type { TransactionContext } from '../../../platform/context';
import { postRefund, postSettlement } from '../journals';
import { notifyArrival, notifyFailure } from '../notifications';
import { transitionTransfer } from '../records';
import type { TransferRow } from '../tables';

const NO_FURTHER_ATTEMPTS = {
  nextAttemptAt: null,
  leasedUntil: null,
  bankState: null,
  bankStateAt: null,
};

/** `transfer` must be locked. */
export async function settleTransfer(
  context: TransactionContext,
  transfer: TransferRow,
  bankReference: string | null,
): Promise<void> {
  await transitionTransfer(context, transfer, 'settle', {
    ...NO_FURTHER_ATTEMPTS,
    bankReference,
    settledAt: context.clock.getNow(),
  });
  await postSettlement(context, transfer);
  // The sender of an immediate transfer sees a first-attempt success on the receipt.
  if (transfer.scheduledAt || transfer.attemptCount > 1) await notifyArrival(context, transfer);
}

/** `transfer` must be locked. */
export async function refundTransfer(
  context: TransactionContext,
  transfer: TransferRow,
  failureReason: FailureReason,
  bankReference: string | null = null,
): Promise<void> {
  await transitionTransfer(context, transfer, 'refund', {
    ...NO_FURTHER_ATTEMPTS,
    failureReason,
    bankReference: transfer.bankReference ?? bankReference,
    refundedAt: context.clock.getNow(),
  });
  await postRefund(context, transfer);
  await notifyFailure(context, transfer, failureReason);
}
