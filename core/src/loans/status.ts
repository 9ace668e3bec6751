import type { TransitionTable } from '../status/transitions';

export const LOAN_STATUSES = [
  'submitted',
  'review',
  'approved',
  'rejected',
  'listed',
  'funded',
  'disbursed',
  'repaying',
  'paid',
  'late',
  'defaulted',
  'cancelled',
] as const;
export type LoanStatus = (typeof LOAN_STATUSES)[number];

export const LOAN_ACTIONS = [
  'start_review',
  'approve',
  'reject',
  'list',
  'fill',
  'disburse',
  'start_repaying',
  'mark_late',
  'cure',
  'mark_defaulted',
  'settle',
  'cancel',
] as const;
export type LoanAction = (typeof LOAN_ACTIONS)[number];

export const LOAN_TRANSITIONS: TransitionTable<LoanStatus, LoanAction> = {
  submitted: { start_review: 'review', cancel: 'cancelled' },
  review: { approve: 'approved', reject: 'rejected', cancel: 'cancelled' },
  approved: { list: 'listed', cancel: 'cancelled' },
  listed: { fill: 'funded', cancel: 'cancelled' },
  funded: { disburse: 'disbursed', cancel: 'cancelled' },
  disbursed: { start_repaying: 'repaying', mark_late: 'late', settle: 'paid' },
  repaying: { mark_late: 'late', settle: 'paid' },
  late: { cure: 'repaying', mark_defaulted: 'defaulted', settle: 'paid' },
  defaulted: { settle: 'paid' },
  paid: {},
  rejected: {},
  cancelled: {},
};

export const UNDECIDED_LOAN_STATUSES: readonly LoanStatus[] = ['submitted', 'review'];
/** The loan's account holds its investors' money. */
export const FUNDING_LOAN_STATUSES: readonly LoanStatus[] = ['listed', 'funded'];
/** Disbursed, and neither overdue nor paid. */
export const CURRENT_LOAN_STATUSES: readonly LoanStatus[] = ['disbursed', 'repaying'];
/** Applied for, and neither disbursed nor ended. */
export const PENDING_LOAN_STATUSES: readonly LoanStatus[] = [
  'submitted',
  'review',
  'approved',
  'listed',
  'funded',
];
/** Disbursed and not yet paid. */
export const OUTSTANDING_LOAN_STATUSES: readonly LoanStatus[] = [
  'disbursed',
  'repaying',
  'late',
  'defaulted',
];
export const OVERDUE_LOAN_STATUSES: readonly LoanStatus[] = ['late', 'defaulted'];
export const CLOSED_LOAN_STATUSES: readonly LoanStatus[] = ['paid', 'rejected', 'cancelled'];
/** The statuses that count towards `MAX_OPEN_PRINCIPAL`. */
export const OPEN_PRINCIPAL_STATUSES: readonly LoanStatus[] = [
  'approved',
  'listed',
  'funded',
  ...OUTSTANDING_LOAN_STATUSES,
];

export const CANCEL_CAUSES = [
  'withdrawn',
  'offer_declined',
  'offer_expired',
  'listing_expired',
  'disbursement_expired',
  'stopped_by_reviewer',
  'employment_ended',
] as const;
export type CancelCause = (typeof CANCEL_CAUSES)[number];

/** A loan that stays in one of these statuses for `dayCount` days is cancelled with `cause`. */
export const LOAN_STATUS_TIMEOUTS: Partial<
  Record<LoanStatus, { dayCount: number; cause: CancelCause }>
> = {
  approved: { dayCount: 7, cause: 'offer_expired' },
  listed: { dayCount: 14, cause: 'listing_expired' },
  funded: { dayCount: 7, cause: 'disbursement_expired' },
};
