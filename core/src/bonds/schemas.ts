import { z } from 'zod';
import {
  amountSchema,
  createTextSchema,
  dateSchema,
  decimalSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  percentSchema,
  rupiahSchema,
} from '../api/schemas';
import { applyRule } from '../refusals/schema-issues';
import { BOND_TYPES, MAX_BOND_TENOR_MONTHS } from './limits';
import { checkCouponRate, checkOrderLimits, checkWindowDates } from './rules';
import {
  BOND_CANCEL_CAUSES,
  BOND_OFFERING_STATUSES,
  BOND_ORDER_STATUSES,
  OFFERING_PHASES,
} from './status';

export const bondOfferingInputSchema = z
  .object({
    type: z.enum(BOND_TYPES),
    series: createTextSchema(40),
    coupon: percentSchema,
    tenorMonths: z.int().min(1).max(MAX_BOND_TENOR_MONTHS),
    opens: dateSchema,
    closes: dateSchema,
    minOrder: amountSchema,
    maxOrder: amountSchema,
  })
  .check(
    applyRule(['coupon'], checkCouponRate),
    applyRule(['opens', 'closes'], checkWindowDates),
    applyRule(['minOrder', 'maxOrder'], checkOrderLimits),
  );
export type BondOfferingInput = z.output<typeof bondOfferingInputSchema>;

export const bondOfferingSchema = z.object({
  id: idSchema,
  type: z.enum(BOND_TYPES),
  series: z.string(),
  /** Percent a year, before tax. */
  coupon: decimalSchema,
  tenorMonths: z.int(),
  opens: dateSchema,
  closes: dateSchema,
  minOrder: rupiahSchema,
  maxOrder: rupiahSchema,
  phase: z.enum(OFFERING_PHASES),
  allotmentDate: dateSchema.nullable(),
  maturityDate: dateSchema.nullable(),
  /** Why a reviewer cancelled it. */
  reason: z.string().nullable(),
});
export type BondOffering = z.output<typeof bondOfferingSchema>;

export const bondOfferingDetailSchema = bondOfferingSchema.extend({
  /** What this person can still order. */
  availableAmount: rupiahSchema,
  taxRate: decimalSchema,
});
export type BondOfferingDetail = z.output<typeof bondOfferingDetailSchema>;

/** The totals leave out the orders that customers withdrew. */
export const reviewedBondOfferingSchema = bondOfferingSchema.extend({
  orderCount: z.int(),
  orderedAmount: rupiahSchema,
});
export type ReviewedBondOffering = z.output<typeof reviewedBondOfferingSchema>;

const couponAmountsSchema = z.object({ gross: rupiahSchema, tax: rupiahSchema, net: rupiahSchema });

export const bondOrderSchema = z.object({
  id: idSchema,
  offeringId: idSchema,
  offering: bondOfferingSchema,
  amount: rupiahSchema,
  status: z.enum(BOND_ORDER_STATUSES),
  cancelCause: z.enum(BOND_CANCEL_CAUSES).nullable(),
  monthlyCoupon: couponAmountsSchema,
  paidCouponCount: z.int(),
  nextCouponDate: dateSchema.nullable(),
  placedAt: instantSchema,
  /** When the amount went back to the balance, by cancellation or at maturity. */
  endedAt: instantSchema.nullable(),
});
export type BondOrder = z.output<typeof bondOrderSchema>;

export const bondOrderDetailSchema = bondOrderSchema.extend({
  /** Paid and coming. Empty unless the order was allotted. */
  coupons: z.array(
    couponAmountsSchema.extend({
      no: z.int(),
      dueDate: dateSchema,
      paidAt: instantSchema.nullable(),
    }),
  ),
});
export type BondOrderDetail = z.output<typeof bondOrderDetailSchema>;

export const bondPositionSchema = z.object({
  /** Allotted and not yet matured. */
  heldPrincipal: rupiahSchema,
  /** Set aside for orders that wait for allotment. */
  reservedAmount: rupiahSchema,
});
export type BondPosition = z.output<typeof bondPositionSchema>;

export const bondOverviewSchema = bondPositionSchema.extend({
  /** What the bonds held pay each month, after tax. */
  monthlyIncome: rupiahSchema,
});
export type BondOverview = z.output<typeof bondOverviewSchema>;

export const bondOrderQuerySchema = pageQuerySchema.extend({
  group: z.enum(['active', 'ended']).optional(),
});
export type BondOrderQuery = z.output<typeof bondOrderQuerySchema>;

export const reviewedOfferingQuerySchema = pageQuerySchema.extend({
  status: z.enum(BOND_OFFERING_STATUSES).default('published'),
});
export type ReviewedOfferingQuery = z.output<typeof reviewedOfferingQuerySchema>;
