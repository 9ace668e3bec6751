import { addMilliseconds, type Instant } from '@bekal/core/dates/calendar';
import type { Refusal } from '@bekal/core/refusals/refusal';
import { BANK_STATE_LIFETIME_MS } from '@bekal/core/transfers/limits';
import type { ReviewedTransfer } from '@bekal/core/transfers/review-routes';
import type { TransactionContext } from '../../../platform/context';
import { throwIfRefused } from '../../../platform/refusal-error';
import { recordAuditEvent } from '../../audit/audit-trail';
import { refundTransfer, settleTransfer } from '../payout/resolution';
import { lockTransfer } from '../records';
import type { TransferRow } from '../tables';
import { getReviewedTransfer } from './queue';

interface Decision {
  action: 'settle' | 'refund' | 'return';
  transferId: string;
  reviewerId: string;
  bankReference: string;
}

function checkDecision(
  transfer: TransferRow,
  action: Decision['action'],
  now: Instant,
): Refusal | null {
  // A refund is refused once the bank has confirmed payment, even while the reviewer types the PIN.
  const expectedStatus = action === 'return' ? 'done' : 'processing';
  if (transfer.status !== expectedStatus) return { code: 'transfer_already_resolved' };
  if (action === 'return') return null;

  const { leasedUntil, bankState, bankStateAt } = transfer;
  if (bankState === 'pending' || (leasedUntil && leasedUntil > now))
    return { code: 'transfer_under_way' };
  // An expired lease means that a worker died after `bankStateAt`, possibly having sent the payment.
  if (leasedUntil || !bankStateAt || addMilliseconds(bankStateAt, BANK_STATE_LIFETIME_MS) <= now) {
    return { code: 'transfer_recheck_required' };
  }
  return action === 'settle' && transfer.sendCount === 0 ? { code: 'transfer_never_sent' } : null;
}

export async function decideTransfer(
  context: TransactionContext,
  { action, transferId, reviewerId, bankReference }: Decision,
): Promise<ReviewedTransfer> {
  const transfer = await lockTransfer(context, transferId);
  throwIfRefused(checkDecision(transfer, action, context.clock.getNow()));
  if (action === 'settle') {
    await settleTransfer(context, transfer, bankReference);
  } else {
    const reason = action === 'return' ? 'returned' : 'not_delivered';
    await refundTransfer(context, transfer, reason, bankReference);
  }

  const decided = await getReviewedTransfer(context, transferId);
  await recordAuditEvent(context, {
    action: action === 'settle' ? 'transfer_settled' : 'transfer_refunded',
    actorId: reviewerId,
    subjectId: transferId,
    subjectName: decided.senderName,
    details: { amount: transfer.amount, reference: transfer.reference, bankReference },
  });
  return decided;
}
