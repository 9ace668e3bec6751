import { randomUUID } from 'node:crypto';
import { calculateMonthlyCoupon } from '@bekal/core/bonds/coupons';
import { bondRoutes } from '@bekal/core/bonds/routes';
import { checkBondOrderAmount } from '@bekal/core/bonds/rules';
import type {
  BondOffering,
  BondOfferingDetail,
  BondOrder,
  BondPosition,
  ReviewedBondOffering,
} from '@bekal/core/bonds/schemas';
import { addDays, getJakartaDate } from '@bekal/core/dates/calendar';
import { sumRupiah, type Rupiah } from '@bekal/core/money/rupiah';
import {
  createPage,
  debitBalance,
  enforceRule,
  fakeRoute,
  requireRecord,
  SAMPLE_ID,
  type FakeRoute,
  type FakeState,
} from './fake-route';

const TAX_RATE = '10';

export function createSampleOffering(state: FakeState): BondOffering {
  const today = getJakartaDate(state.getNow());
  return {
    id: SAMPLE_ID,
    type: 'retail',
    series: 'CONTOH-R01',
    coupon: '6.35',
    tenorMonths: 36,
    opens: today,
    closes: addDays(today, 7),
    minOrder: 1_000_000,
    maxOrder: 5_000_000_000,
    phase: 'open',
    allotmentDate: null,
    maturityDate: null,
    reason: null,
  };
}

function createOrder(
  state: FakeState,
  offering: BondOffering,
  id: string,
  amount: Rupiah,
): BondOrder {
  return {
    id,
    offering,
    amount,
    offeringId: offering.id,
    status: 'placed',
    cancelCause: null,
    monthlyCoupon: calculateMonthlyCoupon(amount, offering.coupon, TAX_RATE),
    paidCouponCount: 0,
    nextCouponDate: null,
    placedAt: state.getNow(),
    endedAt: null,
  };
}

function addOrderTotals(
  offering: BondOffering,
  orders: BondOrder[],
): BondOfferingDetail & ReviewedBondOffering {
  const amounts = orders.filter((order) => order.status === 'placed').map((order) => order.amount);
  const orderedAmount = sumRupiah(amounts);
  return {
    ...offering,
    orderedAmount,
    orderCount: amounts.length,
    availableAmount: offering.maxOrder - orderedAmount,
    taxRate: TAX_RATE,
  };
}

export function createBondRoutes(state: FakeState): FakeRoute[] {
  const offering = createSampleOffering(state);
  const orders = [createOrder(state, offering, SAMPLE_ID, 10_000_000)];
  const getPosition = (): BondPosition => ({
    heldPrincipal: 0,
    reservedAmount: addOrderTotals(offering, orders).orderedAmount,
  });
  return [
    fakeRoute(bondRoutes.getBondOverview, () => ({ ...getPosition(), monthlyIncome: 0 })),
    fakeRoute(bondRoutes.listBondOfferings, () => createPage([offering])),
    fakeRoute(bondRoutes.getBondOffering, () => addOrderTotals(offering, orders)),
    fakeRoute(bondRoutes.listBondOrders, ({ query: { group } }) =>
      createPage(
        orders.filter((order) => !group || group === (order.endedAt ? 'ended' : 'active')),
      ),
    ),
    fakeRoute(bondRoutes.getBondOrder, ({ params }) => ({
      ...requireRecord(orders, params.id),
      coupons: [],
    })),
    fakeRoute(bondRoutes.placeBondOrder, ({ body: { amount } }) => {
      enforceRule(checkBondOrderAmount(amount, addOrderTotals(offering, orders)));
      debitBalance(state, amount);
      const order = createOrder(state, offering, randomUUID(), amount);
      orders.unshift(order);
      return order;
    }),
    fakeRoute(bondRoutes.cancelBondOrder, ({ params }) => {
      const order = requireRecord(orders, params.id);
      order.status = 'cancelled';
      order.cancelCause = 'withdrawn';
      order.endedAt = state.getNow();
      state.balance += order.amount;
      return order;
    }),
    fakeRoute(bondRoutes.getBondLiability, getPosition),
    fakeRoute(bondRoutes.listReviewedBondOfferings, () =>
      createPage([addOrderTotals(offering, orders)]),
    ),
    fakeRoute(bondRoutes.getReviewedBondOffering, () => addOrderTotals(offering, orders)),
  ];
}
