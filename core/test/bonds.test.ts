import { describe, expect, test } from 'vitest';
import { calculateMonthlyCoupon, listUnpaidCoupons } from '../src/bonds/coupons';
import { checkAllotmentDate } from '../src/bonds/rules';
import { bondOfferingInputSchema } from '../src/bonds/schemas';
import { getOfferingPhase } from '../src/bonds/status';
import { validateInput } from '../src/refusals/schema-issues';

const OFFERING = {
  type: 'retail',
  series: 'CONTOH-R01',
  coupon: '6.35',
  tenorMonths: 4,
  opens: '2027-12-01',
  closes: '2027-12-20',
  minOrder: 1_000_000,
  maxOrder: 50_000_000,
};

describe('coupons', () => {
  test('10,000,000 at 6.35% pays 52,920 gross and 47,628 net', () => {
    expect(calculateMonthlyCoupon(10_000_000, '6.35', '10')).toEqual({
      gross: 52_920,
      tax: 5292,
      net: 47_628,
    });
  });

  test('coupon dates keep the day of the allotment', () => {
    const holding = {
      ...OFFERING,
      amount: 1_000_000,
      allotmentDate: '2027-12-31',
      paidCouponCount: 0,
    };
    expect(listUnpaidCoupons(holding, '10').map((coupon) => coupon.dueDate)).toEqual([
      '2028-01-31',
      '2028-02-29',
      '2028-03-31',
      '2028-04-30',
    ]);
  });
});

describe('the calendar', () => {
  test.each([
    ['2027-11-30', 'upcoming'],
    ['2027-12-01', 'open'],
    ['2027-12-20', 'open'],
    ['2027-12-21', 'closed'],
  ])('on %s a published offering is %s', (today, phase) => {
    expect(getOfferingPhase({ ...OFFERING, status: 'published', allotmentDate: null }, today)).toBe(
      phase,
    );
  });

  test.each([
    ['2028-04-21', 'allotted'],
    ['2028-04-22', 'matured'],
  ])('on %s an offering allotted on 22 December is %s', (today, phase) => {
    expect(
      getOfferingPhase({ ...OFFERING, status: 'allotted', allotmentDate: '2027-12-22' }, today),
    ).toBe(phase);
  });

  test.each([
    ['2027-12-20', 'bond_allotment_too_early'],
    ['2027-12-21', undefined],
    ['2028-01-03', undefined],
    ['2028-01-04', 'bond_allotment_expired'],
  ])('allotment on %s gives %s', (today, code) => {
    expect(checkAllotmentDate(OFFERING.closes, today)?.code).toBe(code);
  });
});

test.each([
  { field: 'coupon', value: '0', code: 'bond_coupon_out_of_range' },
  { field: 'coupon', value: '63.5', code: 'bond_coupon_out_of_range' },
  { field: 'closes', value: '2027-11-30', code: 'bond_closes_before_opening' },
  { field: 'minOrder', value: 500_000, code: 'bond_amount_not_multiple' },
  { field: 'maxOrder', value: 2_500_000, code: 'bond_amount_not_multiple' },
])('an offering with $field $value is refused as $code', ({ field, value, code }) => {
  expect(
    validateInput(bondOfferingInputSchema, { ...OFFERING, [field]: value }).refusals,
  ).toMatchObject([{ code, field }]);
});
