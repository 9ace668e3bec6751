import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@bekal/core/dates/calendar';
import {
  BLOCKED_BANK_STATES,
  type BankState,
  type BlockedBankState,
} from '@bekal/core/transfers/status';
import type { PayoutOutcome } from '../../../gateways/bank/payout-outcomes';
import type { TransactionContext } from '../../../platform/context';
import { alertReviewers } from '../../treasury/alerts';
import { lockTransfer } from '../records';
import type { TransferRow } from '../tables';
import { refundTransfer, settleTransfer } from './resolution';

export interface AttemptResult {
  /** Which bank call produced `outcome`. */
  call: 'send' | 'status';
  outcome: PayoutOutcome;
}

const INITIAL_BACKOFF_MS = 10 * SECOND_MS;
const MAX_BACKOFF_MS = 15 * MINUTE_MS;

function isBlocked(bankState: BankState): bankState is BlockedBankState {
  return BLOCKED_BANK_STATES.some((blockedState) => blockedState === bankState);
}

async function postponeTransfer(
  context: TransactionContext,
  transfer: TransferRow,
  call: AttemptResult['call'],
  bankState: BankState,
): Promise<void> {
  const now = context.clock.getNow();
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (transfer.attemptCount - 1), MAX_BACKOFF_MS);
  // The bank did not act on a blocked request, so it does not count as a send.
  const isSendVoid = call === 'send' && isBlocked(bankState);
  await context.db
    .updateTable('transfers')
    .set({
      bankState,
      bankStateAt: now,
      leasedUntil: null,
      nextAttemptAt: addMilliseconds(now, backoffMs),
      sendCount: isSendVoid ? transfer.sendCount - 1 : transfer.sendCount,
    })
    .where('id', '=', transfer.id)
    .execute();
  if (isBlocked(bankState)) await alertReviewers(context, bankState);
}

/** Settles, refunds or postpones the transfer. A result is dropped if `claim` is no longer the latest. */
export async function recordAttemptResult(
  context: TransactionContext,
  claim: TransferRow,
  { call, outcome }: AttemptResult,
): Promise<void> {
  const transfer = await lockTransfer(context, claim.id);
  if (transfer.status !== 'processing' || transfer.attemptCount !== claim.attemptCount) {
    context.logger.warn(
      { transferId: claim.id, outcome },
      'payout result arrived after its lease expired',
    );
    return;
  }
  switch (outcome.type) {
    case 'done':
      return settleTransfer(context, transfer, outcome.bankReference);
    case 'failed':
      return refundTransfer(context, transfer, outcome.reason);
    case 'rejected':
      // After a resend, the bank may still pay the earlier request.
      return transfer.sendCount === 1
        ? refundTransfer(context, transfer, outcome.reason)
        : postponeTransfer(context, transfer, call, 'unknown');
    default:
      return postponeTransfer(context, transfer, call, outcome.type);
  }
}
