import type { TransitionTable } from '../status/transitions';

export const TRANSFER_STATUSES = [
  'scheduled',
  'processing',
  'done',
  'failed',
  'cancelled',
] as const;
export type TransferStatus = (typeof TRANSFER_STATUSES)[number];

export type TransferAction = 'edit' | 'cancel' | 'start' | 'decline' | 'settle' | 'refund';

export const TRANSFER_TRANSITIONS: TransitionTable<TransferStatus, TransferAction> = {
  scheduled: { edit: 'scheduled', cancel: 'cancelled', start: 'processing', decline: 'failed' },
  processing: { settle: 'done', refund: 'failed' },
  done: { refund: 'failed' },
  failed: {},
  cancelled: {},
};

/** The operator's own faults. The bank has not acted, and the transfer waits. */
export const BLOCKED_BANK_STATES = ['funds_short', 'no_access'] as const;
export type BlockedBankState = (typeof BLOCKED_BANK_STATES)[number];

/** The result of the latest bank call for a transfer that is still processing. */
export const BANK_STATES = ['unknown', 'pending', 'not_found', ...BLOCKED_BANK_STATES] as const;
export type BankState = (typeof BANK_STATES)[number];
