import { setTimeout } from 'node:timers/promises';
import type { ServiceReply } from './snap-server';

interface FaultBehavior {
  /** Replaces the reply, and the bank pays nothing. */
  replyWithoutPaying?: () => Promise<ServiceReply> | ServiceReply;
  /** Runs between paying and replying. */
  interruptReply?: () => Promise<unknown>;
  /** The payout stays pending until `concludePayout`. */
  staysPending?: true;
}

const SLOW_REPLY_MS = 4000;

/** Makes the HTTP server answer without a `responseCode`, which a client must treat like a timeout. */
export function loseReply(): never {
  throw new Error('the reply was lost');
}

function withholdReply(): Promise<never> {
  return new Promise(() => undefined);
}

const FAULT_BEHAVIORS = {
  refuse: {
    replyWithoutPaying: () => ({ statusCode: 403, caseCode: '18', message: 'Inactive Account' }),
  },
  funds_short: {
    replyWithoutPaying: () => ({ statusCode: 403, caseCode: '14', message: 'Insufficient Funds' }),
  },
  answer_slowly: { interruptReply: () => setTimeout(SLOW_REPLY_MS) },
  stay_pending: { staysPending: true },
  time_out_before_paying: { replyWithoutPaying: withholdReply },
  time_out_after_paying: { interruptReply: withholdReply },
  lose_reply_before_paying: { replyWithoutPaying: loseReply },
  lose_reply_after_paying: { interruptReply: loseReply },
} satisfies Record<string, FaultBehavior>;

export type PayoutFault = keyof typeof FAULT_BEHAVIORS;
export const PAYOUT_FAULTS = Object.keys(FAULT_BEHAVIORS) as PayoutFault[];

export interface PayoutFaults {
  /** Applies to the next payout request only. */
  nextCall: PayoutFault | null;
  /** Applies to every payout request for a beneficiary account number. */
  byAccountNo: Map<string, PayoutFault>;
  /** Services whose replies are lost. */
  unavailableServices: Set<'lookup' | 'status' | 'balance'>;
}

export function takeFaultBehavior(faults: PayoutFaults, accountNo: string): FaultBehavior {
  const fault = faults.nextCall ?? faults.byAccountNo.get(accountNo);
  faults.nextCall = null;
  return fault ? FAULT_BEHAVIORS[fault] : {};
}
