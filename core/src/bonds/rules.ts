import type { CalendarDate } from '../dates/calendar';
import { ExactDecimal, type DecimalString } from '../money/decimal';
import type { Rupiah } from '../money/rupiah';
import type { Refusal } from '../refusals/refusal';
import { BOND_UNIT, MAX_COUPON_PERCENT } from './limits';
import { getAllotmentDeadline, type OfferingPhase } from './status';

interface OrderLimits {
  minOrder: Rupiah;
  /** Per person, across all of that person's orders. */
  maxOrder: Rupiah;
}

function checkMultiple(amount: Rupiah, unit: Rupiah, field: string): Refusal | null {
  return amount >= unit && amount % unit === 0
    ? null
    : { code: 'bond_amount_not_multiple', figures: { unit }, field };
}

export function checkOrderLimits({ minOrder, maxOrder }: OrderLimits): Refusal | null {
  return (
    checkMultiple(minOrder, BOND_UNIT, 'minOrder') ?? checkMultiple(maxOrder, minOrder, 'maxOrder')
  );
}

export function checkCouponRate({ coupon }: { coupon: DecimalString }): Refusal | null {
  const rate = new ExactDecimal(coupon);
  return rate.isZero() || rate.greaterThan(MAX_COUPON_PERCENT)
    ? { code: 'bond_coupon_out_of_range', field: 'coupon' }
    : null;
}

export function checkWindowDates(window: {
  opens: CalendarDate;
  closes: CalendarDate;
}): Refusal | null {
  return window.closes < window.opens
    ? { code: 'bond_closes_before_opening', field: 'closes' }
    : null;
}

export function checkClosingDate(closes: CalendarDate, today: CalendarDate): Refusal | null {
  return closes < today ? { code: 'bond_closes_in_past', field: 'closes' } : null;
}

/** Orders are placed and cancelled only while the window is open. */
export function checkWindowOpen(offering: {
  phase: OfferingPhase;
  opens: CalendarDate;
}): Refusal | null {
  if (offering.phase === 'open') return null;
  return offering.phase === 'upcoming'
    ? { code: 'bond_window_not_open', figures: { opens: offering.opens } }
    : { code: 'bond_window_closed' };
}

/** `availableAmount` is what this person's earlier orders leave of `maxOrder`. */
export function checkBondOrderAmount(
  amount: Rupiah,
  { minOrder, maxOrder, availableAmount }: OrderLimits & { availableAmount: Rupiah },
): Refusal | null {
  return amount > availableAmount
    ? { code: 'bond_order_above_maximum', figures: { maxOrder, availableAmount }, field: 'amount' }
    : checkMultiple(amount, minOrder, 'amount');
}

export function checkAllotmentDate(closes: CalendarDate, today: CalendarDate): Refusal | null {
  if (today <= closes) return { code: 'bond_allotment_too_early', figures: { closes } };
  const deadline = getAllotmentDeadline(closes);
  return today > deadline ? { code: 'bond_allotment_expired', figures: { deadline } } : null;
}
