import { bondRoutes } from '@bekal/core/bonds/routes';
import { publishBondOffering } from '@bekal/dev/scenarios/bonds';
import { BOND_UNIT, calculateCoupon, formatRate } from '../model/arithmetic';
import { addDays, addMonths } from '../model/calendar';
import { callApi } from '../requests';

const ALLOTMENT_TIMEOUT_DAYS = 14;
const OPEN_OFFERING_COUNT = 2;

function listUndecidedOfferings({ offerings }) {
  return [...offerings].filter((offering) => !offering.isDecided);
}

function listOpenOfferings(simulation) {
  return listUndecidedOfferings(simulation).filter(({ closes }) => closes >= simulation.today);
}

async function publishOffering(simulation) {
  const { environment, random, today } = simulation;
  if (listOpenOfferings(simulation).length >= OPEN_OFFERING_COUNT) return;
  const couponRate = random.drawInteger(400, 900);
  const terms = {
    tenorMonths: random.drawInteger(1, 3),
    closes: addDays(today, random.drawInteger(0, 7)),
  };
  const { id } = await publishBondOffering(environment, {
    ...terms,
    coupon: formatRate(couponRate),
  });
  const outcome = random.drawItem(['allot', 'allot', 'allot', 'cancel', 'expire']);
  simulation.offerings.add({ ...terms, id, couponRate, outcome, orders: new Set() });
}

async function placeOrder(step, offering) {
  const investor = step.random.drawItem(step.investors);
  const amount = step.random.drawAmount(BOND_UNIT, 10 * BOND_UNIT, BOND_UNIT);
  const { id } = await callApi(step, investor, bondRoutes.placeBondOrder, {
    body: { offeringId: offering.id, amount },
    debit: amount,
    allowedCodes: ['bond_window_closed'],
  });
  offering.orders.add({ id, offering, investor, amount, paidCouponCount: 0 });
  step.model.moveMoney(investor.id, id, amount);
}

function refundOrder({ model }, order) {
  order.offering.orders.delete(order);
  model.moveMoney(order.id, order.investor.id, order.amount);
}

async function cancelOrder(step, order) {
  await callApi(step, order.investor, bondRoutes.cancelBondOrder, {
    params: { id: order.id },
    allowedCodes: ['bond_window_closed', 'bond_order_settled'],
  });
  refundOrder(step, order);
}

function hasExpired(offering, today) {
  return !offering.isDecided && today > addDays(offering.closes, ALLOTMENT_TIMEOUT_DAYS);
}

function listDecidableOfferings(simulation) {
  const { today } = simulation;
  return listUndecidedOfferings(simulation)
    .filter((offering) => !hasExpired(offering, today))
    .filter(
      ({ outcome, closes }) => outcome === 'cancel' || (outcome === 'allot' && closes < today),
    );
}

async function decideOffering(step, offering) {
  const reviewer = step.random.drawItem(step.reviewers);
  const params = { id: offering.id };
  offering.isDecided = true;
  if (offering.outcome === 'allot') {
    await callApi(step, reviewer, bondRoutes.allotBondOffering, { params });
    offering.allotmentDate = step.today;
  } else {
    const body = { reason: 'The issuer withdrew the series.' };
    await callApi(step, reviewer, bondRoutes.cancelBondOffering, { params, body });
  }
}

function payDueCoupons({ model, today, countEvent }, order) {
  const { allotmentDate, couponRate, tenorMonths, orders } = order.offering;
  const { net, tax } = calculateCoupon(order.amount, couponRate);
  model.moveMoney(order.id, 'bonds', model.getBalance(order.id));
  while (order.paidCouponCount < tenorMonths) {
    if (addMonths(allotmentDate, order.paidCouponCount + 1) > today) return;
    model.moveMoney('bonds', order.investor.id, net);
    model.moveMoney('bonds', 'tax', tax);
    order.paidCouponCount += 1;
    countEvent('bond coupon paid');
  }
  model.moveMoney('bonds', order.investor.id, order.amount);
  orders.delete(order);
  countEvent('bond matured');
}

/** Bonds follow from the calendar alone, so the model reads nothing from the server. */
function predictBondPayments(simulation) {
  for (const offering of simulation.offerings) {
    if (!offering.isDecided && !hasExpired(offering, simulation.today)) continue;
    for (const order of offering.orders) {
      if (offering.allotmentDate) {
        payDueCoupons(simulation, order);
      } else {
        refundOrder(simulation, order);
        simulation.countEvent('bond order refunded');
      }
    }
    if (offering.orders.size === 0) simulation.offerings.delete(offering);
  }
}

export const bondWorkload = {
  setUp(simulation) {
    simulation.offerings = new Set();
  },
  startRound: publishOffering,
  reconcileRound: predictBondPayments,
  actions: {
    'order a bond': { weight: 3, listTargets: listOpenOfferings, runStep: placeOrder },
    'cancel a bond order': {
      weight: 1,
      listTargets: (simulation) =>
        listOpenOfferings(simulation).flatMap(({ orders }) => [...orders]),
      runStep: cancelOrder,
    },
    'allot or cancel an offering': {
      weight: 2,
      listTargets: listDecidableOfferings,
      runStep: decideOffering,
    },
  },
};
