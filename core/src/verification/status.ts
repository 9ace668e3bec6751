import type { TransitionTable } from '../status/transitions';

export const VERIFY_STATUSES = ['none', 'pending', 'verified', 'rejected'] as const;
export type VerifyStatus = (typeof VERIFY_STATUSES)[number];
export type VerifyAction = 'submit' | 'approve' | 'reject';

export const VERIFY_TRANSITIONS: TransitionTable<VerifyStatus, VerifyAction> = {
  none: { submit: 'pending' },
  pending: { approve: 'verified', reject: 'rejected' },
  verified: {},
  rejected: { submit: 'pending' },
};
