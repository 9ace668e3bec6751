import type { LoanStatus } from '../loans/status';
import type { TransitionTable } from '../status/transitions';

export const EMPLOYMENT_STATUSES = ['active', 'invited', 'ended'] as const;
export type EmploymentStatus = (typeof EMPLOYMENT_STATUSES)[number];
export type EmploymentAction = 'accept' | 'resend' | 'change_salary' | 'end';

export const EMPLOYMENT_TRANSITIONS: TransitionTable<EmploymentStatus, EmploymentAction> = {
  invited: { accept: 'active', resend: 'invited', change_salary: 'invited', end: 'ended' },
  active: { change_salary: 'active', end: 'ended' },
  ended: {},
};

/** The stored status of an advance. From `approved` on, its loan carries the progress. */
export type AdvanceRequestStatus =
  'requested' | 'approved' | 'declined' | 'withdrawn' | 'lapsed' | 'cancelled';
export type AdvanceAction = 'approve' | 'decline' | 'withdraw' | 'lapse' | 'cancel';

export const ADVANCE_TRANSITIONS: TransitionTable<AdvanceRequestStatus, AdvanceAction> = {
  requested: {
    approve: 'approved',
    decline: 'declined',
    withdraw: 'withdrawn',
    lapse: 'lapsed',
    cancel: 'cancelled',
  },
  approved: { withdraw: 'withdrawn' },
  declined: {},
  withdrawn: {},
  lapsed: {},
  cancelled: {},
};

/** The status that users see. The employer sets `declined`; a reviewer sets `rejected`. */
export const ADVANCE_STATUSES = [
  'requested',
  'review',
  'funding',
  'funded',
  'disbursed',
  'settled',
  'declined',
  'rejected',
  'withdrawn',
  'lapsed',
  'cancelled',
] as const;
export type AdvanceStatus = (typeof ADVANCE_STATUSES)[number];

/** Requested, and neither disbursed nor ended. */
export const PENDING_ADVANCE_STATUSES: readonly AdvanceStatus[] = [
  'requested',
  'review',
  'funding',
  'funded',
];

// Arrears concern the employer alone, so every unpaid loan maps to `disbursed`.
const ADVANCE_STATUS_BY_LOAN_STATUS: Record<LoanStatus, AdvanceStatus> = {
  submitted: 'review',
  review: 'review',
  approved: 'review',
  listed: 'funding',
  funded: 'funded',
  disbursed: 'disbursed',
  repaying: 'disbursed',
  late: 'disbursed',
  defaulted: 'disbursed',
  paid: 'settled',
  rejected: 'rejected',
  cancelled: 'cancelled',
};

export function getAdvanceStatus(
  requestStatus: AdvanceRequestStatus,
  loanStatus: LoanStatus | null,
): AdvanceStatus {
  if (requestStatus !== 'approved') return requestStatus;
  if (!loanStatus) throw new Error('loanStatus is null although requestStatus is approved');
  return ADVANCE_STATUS_BY_LOAN_STATUS[loanStatus];
}
