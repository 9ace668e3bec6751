import { addDays, type CalendarDate } from '../dates/calendar';
import type { TransitionTable } from '../status/transitions';
import { getCouponDate } from './coupons';
import { ALLOTMENT_TIMEOUT_DAYS } from './limits';

export type BondAction = 'allot' | 'cancel';

export const BOND_OFFERING_STATUSES = ['published', 'allotted', 'cancelled'] as const;
export type BondOfferingStatus = (typeof BOND_OFFERING_STATUSES)[number];
export const BOND_OFFERING_TRANSITIONS: TransitionTable<BondOfferingStatus, BondAction> = {
  published: { allot: 'allotted', cancel: 'cancelled' },
  allotted: {},
  cancelled: {},
};

/** An order stays `allotted` after maturity; its `endedAt` tells that the principal was repaid. */
export const BOND_ORDER_STATUSES = ['placed', 'allotted', 'cancelled'] as const;
export type BondOrderStatus = (typeof BOND_ORDER_STATUSES)[number];
export const BOND_ORDER_TRANSITIONS: TransitionTable<BondOrderStatus, BondAction> = {
  placed: { allot: 'allotted', cancel: 'cancelled' },
  allotted: {},
  cancelled: {},
};

export const BOND_CANCEL_CAUSES = ['withdrawn', 'offering_cancelled', 'allotment_expired'] as const;
export type BondCancelCause = (typeof BOND_CANCEL_CAUSES)[number];

/** An offering's status, refined by the calendar. `closed` is waiting for allotment. */
export const OFFERING_PHASES = [
  'upcoming',
  'open',
  'closed',
  'allotted',
  'matured',
  'cancelled',
] as const;
export type OfferingPhase = (typeof OFFERING_PHASES)[number];

interface OfferingState {
  status: BondOfferingStatus;
  opens: CalendarDate;
  /** The last day on which orders are taken. */
  closes: CalendarDate;
  allotmentDate: CalendarDate | null;
  tenorMonths: number;
}

export function getOfferingPhase(offering: OfferingState, today: CalendarDate): OfferingPhase {
  if (offering.status === 'cancelled') return 'cancelled';
  if (offering.allotmentDate) {
    const maturityDate = getCouponDate(offering.allotmentDate, offering.tenorMonths);
    return today < maturityDate ? 'allotted' : 'matured';
  }
  if (today < offering.opens) return 'upcoming';
  return today <= offering.closes ? 'open' : 'closed';
}

/** Returns the last day on which an offering that closes on `closes` can be allotted. */
export function getAllotmentDeadline(closes: CalendarDate): CalendarDate {
  return addDays(closes, ALLOTMENT_TIMEOUT_DAYS);
}
