import type { ScheduledCoupon } from '@bekal/core/bonds/coupons';
import type { BondOfferingInput } from '@bekal/core/bonds/schemas';
import type {
  BondCancelCause,
  BondOfferingStatus,
  BondOrderStatus,
} from '@bekal/core/bonds/status';
import type { CalendarDate, Instant } from '@bekal/core/dates/calendar';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { Generated, Selectable } from 'kysely';

export interface BondOfferingRow extends BondOfferingInput {
  id: string;
  status: BondOfferingStatus;
  allotmentDate: CalendarDate | null;
  cancelCause: BondCancelCause | null;
  reason: string | null;
}

interface BondOrderTable {
  /** Also the id of the ledger account that holds the amount until allotment. */
  id: string;
  userId: string;
  offeringId: string;
  amount: Rupiah;
  status: BondOrderStatus;
  cancelCause: BondCancelCause | null;
  paidCouponCount: Generated<number>;
  /** Null before allotment and after maturity. */
  nextCouponDate: CalendarDate | null;
  placedAt: Instant;
  /** When the amount went back to the user's balance, by cancellation or at maturity. */
  endedAt: Instant | null;
}
export type BondOrderRow = Selectable<BondOrderTable>;

declare module '../../platform/database/tables' {
  interface Tables {
    bondOfferings: BondOfferingRow;
    bondOrders: BondOrderTable;
    bondCoupons: ScheduledCoupon & { orderId: string; userId: string; paidAt: Instant };
  }
}
