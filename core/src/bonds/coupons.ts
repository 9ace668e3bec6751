import { addMonths, type CalendarDate } from '../dates/calendar';
import type { DecimalString } from '../money/decimal';
import { calculatePercentage, roundToRupiah, type Rupiah } from '../money/rupiah';
import { BOND_UNIT } from './limits';

export interface CouponAmounts {
  gross: Rupiah;
  tax: Rupiah;
  net: Rupiah;
}

export interface ScheduledCoupon extends CouponAmounts {
  no: number;
  dueDate: CalendarDate;
}

interface BondHoldingTerms {
  amount: Rupiah;
  /** Percent a year. */
  coupon: DecimalString;
  tenorMonths: number;
  allotmentDate: CalendarDate | null;
  paidCouponCount: number;
}

/** Rounds the coupon of one unit, as the issuer does. Only whole units of `amount` earn one. */
export function calculateMonthlyCoupon(
  amount: Rupiah,
  couponPercent: DecimalString,
  taxPercent: DecimalString,
): CouponAmounts {
  const unitCoupon = roundToRupiah(calculatePercentage(BOND_UNIT, couponPercent).dividedBy(12));
  const gross = unitCoupon * Math.floor(amount / BOND_UNIT);
  const tax = roundToRupiah(calculatePercentage(gross, taxPercent));
  return { gross, tax, net: gross - tax };
}

/** `couponNo` starts at 1. The principal is repaid on the date of the last coupon. */
export function getCouponDate(allotmentDate: CalendarDate, couponNo: number): CalendarDate {
  return addMonths(allotmentDate, couponNo);
}

/** Empty before allotment, which sets the dates. */
export function listUnpaidCoupons(
  { amount, coupon, tenorMonths, allotmentDate, paidCouponCount }: BondHoldingTerms,
  taxPercent: DecimalString,
): ScheduledCoupon[] {
  if (!allotmentDate) return [];
  const amounts = calculateMonthlyCoupon(amount, coupon, taxPercent);
  return Array.from({ length: tenorMonths - paidCouponCount }, (_value, index) => {
    const no = paidCouponCount + index + 1;
    return { ...amounts, no, dueDate: getCouponDate(allotmentDate, no) };
  });
}
