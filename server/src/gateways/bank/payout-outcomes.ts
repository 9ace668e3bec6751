import type { Rupiah } from '@bekal/core/money/rupiah';
import type { FailureReason } from '@bekal/core/transfers/failures';
import { chooseRail } from '@bekal/core/transfers/schedule';
import type { BankState } from '@bekal/core/transfers/status';
import { snapAmountSchema } from './amounts';
import type { SnapResult } from './snap-client';

export type PayoutOutcome =
  | { type: 'done'; bankReference: string | null }
  /** The bank states that the payment failed. */
  | { type: 'failed'; reason: FailureReason }
  /** The bank refused this request. That says nothing about an earlier request for the same payment. */
  | { type: 'rejected'; reason: FailureReason }
  | { type: BankState };

type SnapResponse = Extract<SnapResult, { type: 'response' }>;

export const SUCCESS_CODE = '200xx00';

const REJECTION_REASONS: Record<string, FailureReason> = {
  '400xx00': 'bank_declined', // Bad Request
  '400xx01': 'bank_declined', // Invalid Field Format
  '400xx02': 'bank_declined', // Invalid Mandatory Field
  '403xx02': 'limit_exceeded', // Exceeds Transaction Amount Limit
  '403xx03': 'bank_declined', // Suspected Fraud
  '403xx05': 'bank_declined', // Do Not Honor
  '403xx09': 'account_inactive', // Dormant Account
  '403xx18': 'account_inactive', // Inactive Account
  '404xx11': 'account_invalid', // Invalid Account
};

const UNPAID_STATUS_OUTCOMES = new Map<unknown, PayoutOutcome>([
  ['01', { type: 'pending' }],
  ['02', { type: 'pending' }],
  ['03', { type: 'pending' }],
  ['04', { type: 'failed', reason: 'returned' }],
  ['05', { type: 'failed', reason: 'bank_declined' }],
  ['06', { type: 'failed', reason: 'bank_declined' }],
  ['07', { type: 'not_found' }],
]);

/** Returns `responseCode` with `xx` in place of the service code. */
export function getGenericCode({ statusCode, caseCode }: SnapResponse): string {
  return `${statusCode}xx${caseCode}`;
}

export function findRejectionReason(response: SnapResponse): FailureReason | undefined {
  return REJECTION_REASONS[getGenericCode(response)];
}

function classifyTransactionStatus(status: unknown, bankReference: unknown): PayoutOutcome {
  if (status !== '00') return UNPAID_STATUS_OUTCOMES.get(status) ?? { type: 'unknown' };
  return { type: 'done', bankReference: typeof bankReference === 'string' ? bankReference : null };
}

/** Handles the results that mean the same for every service, and passes the rest to `classifyResponse`. */
function classifyResult(
  result: SnapResult,
  classifyResponse: (response: SnapResponse) => PayoutOutcome,
): PayoutOutcome {
  if (result.type === 'no_response') return { type: 'unknown' };
  if (result.type === 'not_sent' || result.statusCode === 401) return { type: 'no_access' };
  return getGenericCode(result) === '404xx01' ? { type: 'not_found' } : classifyResponse(result);
}

export function classifySendResult(result: SnapResult, amount: Rupiah): PayoutOutcome {
  return classifyResult(result, (response) => {
    const code = getGenericCode(response);
    if (code === '403xx14') return { type: 'funds_short' };
    if (code === SUCCESS_CODE) {
      // For RTGS, success means only that the order was accepted.
      const impliedStatus = chooseRail(amount) === 'instant' ? '00' : undefined;
      const { transactionStatus = impliedStatus, referenceNo } = response.body;
      return classifyTransactionStatus(transactionStatus, referenceNo);
    }
    const reason = findRejectionReason(response);
    return reason ? { type: 'rejected', reason } : { type: 'unknown' };
  });
}

/** A status that names another amount describes another payment, so it decides nothing. */
export function classifyStatusResult(result: SnapResult, amount: Rupiah): PayoutOutcome {
  return classifyResult(result, (response) => {
    const { body } = response;
    const reportedAmount = snapAmountSchema.safeParse(body.amount).data ?? amount;
    if (getGenericCode(response) !== SUCCESS_CODE || reportedAmount !== amount)
      return { type: 'unknown' };
    return classifyTransactionStatus(
      body.latestTransactionStatus,
      body.originalReferenceNo ?? body.referenceNumber,
    );
  });
}
