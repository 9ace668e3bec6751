import { auditRoutes } from '@bekal/core/audit/routes';
import { bondRoutes } from '@bekal/core/bonds/routes';
import {
  addDays,
  addMonths,
  createJakartaInstant,
  getJakartaMonth,
  getMonthInterval,
} from '@bekal/core/dates/calendar';
import { notificationRoutes } from '@bekal/core/notifications/routes';
import {
  allotBondOffering,
  closeOrderWindow,
  placeBondOrder,
  publishBondOffering,
} from '@bekal/dev/scenarios/bonds';
import { createUser, getDefaultReviewer } from '@bekal/dev/scenarios/users';
import { beforeEach, describe, expect, test } from 'vitest';
import { couponPaymentSweep } from '../src/features/bonds/coupon-payments';
import {
  listBondValuesAt,
  listUpcomingBondPayments,
  sumBondCoupons,
} from '../src/features/bonds/position';
import { getToday } from '../src/platform/clock';
import { advanceToDate } from './support/clock';
import { getOutcomes, startTestEnvironment } from './support/environment';

const BALANCE = 50_000_000;
const AMOUNT = 10_000_000;
const NET_COUPON = 47_628;

const environment = await startTestEnvironment();
const { clock, context } = environment;
const reviewer = await getDefaultReviewer(environment);
let investor;
let offering;
let order;

beforeEach(async () => {
  investor = await createUser(environment, { role: 'investor', balance: BALANCE });
  offering = await publishBondOffering(environment, {
    tenorMonths: 3,
    minOrder: 2_000_000,
    maxOrder: 20_000_000,
  });
  order = await placeBondOrder(investor, offering, AMOUNT);
});

function sendOrder(amount, { user = investor, offeringId = offering.id } = {}) {
  return user.sendRequest(bondRoutes.placeBondOrder, { body: { offeringId, amount } });
}

function sendWithdrawal(user = investor) {
  return user.sendRequest(bondRoutes.cancelBondOrder, { params: { id: order.id } });
}

function sendAllotment() {
  return reviewer.sendRequest(bondRoutes.allotBondOffering, { params: { id: offering.id } });
}

function sendOfferingCancellation() {
  return reviewer.sendRequest(bondRoutes.cancelBondOffering, {
    params: { id: offering.id },
    body: { reason: 'Withdrawn by the issuer' },
  });
}

function getOrder() {
  return investor.callRoute(bondRoutes.getBondOrder, { params: { id: order.id } });
}

describe('orders', () => {
  test('an order sets its amount aside', async () => {
    expect(await investor.getBalance()).toBe(BALANCE - AMOUNT);
    expect(await investor.callRoute(bondRoutes.getBondOverview)).toEqual({
      heldPrincipal: 0,
      reservedAmount: AMOUNT,
      monthlyIncome: 0,
    });
  });

  test('an amount must be a multiple of the minimum order', async () => {
    expect((await sendOrder(3_000_000)).body).toMatchObject({
      code: 'bond_amount_not_multiple',
      unit: 2_000_000,
    });
  });

  test('the maximum counts earlier orders', async () => {
    expect((await sendOrder(12_000_000)).body).toMatchObject({
      code: 'bond_order_above_maximum',
      availableAmount: 10_000_000,
    });
  });

  test('two accounts of one person share the maximum, even in parallel', async () => {
    const options = { balance: BALANCE, idNumber: '9101010101900001' };
    const users = [
      await createUser(environment, { ...options, role: 'investor' }),
      await createUser(environment, { ...options, role: 'business' }),
    ];
    const responses = await Promise.all(users.map((user) => sendOrder(12_000_000, { user })));
    expect(getOutcomes(responses)).toEqual(['bond_order_above_maximum', 'ok']);
  });

  test('an order before the window opens is refused', async () => {
    const upcomingOffering = await publishBondOffering(environment, {
      opens: addDays(getToday(clock), 1),
    });
    expect((await sendOrder(AMOUNT, { offeringId: upcomingOffering.id })).body.code).toBe(
      'bond_window_not_open',
    );
  });

  test('an order after the window closes is refused', async () => {
    await closeOrderWindow(environment, offering);
    expect((await sendOrder(AMOUNT)).body.code).toBe('bond_window_closed');
  });

  test('a closed offering leaves the list', async () => {
    await closeOrderWindow(environment, offering);
    const openOffering = await publishBondOffering(environment);
    expect((await investor.callRoute(bondRoutes.listBondOfferings)).items).toEqual([openOffering]);
  });
});

describe('withdrawal', () => {
  test('two parallel withdrawals refund once', async () => {
    expect(getOutcomes(await Promise.all([sendWithdrawal(), sendWithdrawal()]))).toEqual([
      'bond_order_settled',
      'ok',
    ]);
    expect(await investor.getBalance()).toBe(BALANCE);
  });

  test('a withdrawn order no longer counts towards the maximum', async () => {
    await sendWithdrawal();
    expect((await sendOrder(20_000_000)).status).toBe(200);
  });

  test('a withdrawn order is not allotted', async () => {
    await sendWithdrawal();
    expect(await allotBondOffering(environment, offering)).toMatchObject({
      orderCount: 0,
      orderedAmount: 0,
    });
    expect(await getOrder()).toMatchObject({ status: 'cancelled', coupons: [] });
  });

  test('a withdrawal after the window closes is refused', async () => {
    await closeOrderWindow(environment, offering);
    expect((await sendWithdrawal()).body.code).toBe('bond_window_closed');
  });

  test("another user's order is not found", async () => {
    expect((await sendWithdrawal(await createUser(environment, { role: 'investor' }))).status).toBe(
      404,
    );
  });
});

describe('offerings', () => {
  test('a series cannot be published twice, whatever its letter case', async () => {
    await expect(
      publishBondOffering(environment, { series: offering.series.toLowerCase() }),
    ).rejects.toThrow('bond_series_taken');
  });

  test('a window that has already closed cannot be published', async () => {
    const yesterday = addDays(getToday(clock), -1);
    await expect(
      publishBondOffering(environment, { opens: yesterday, closes: yesterday }),
    ).rejects.toThrow('bond_closes_in_past');
  });

  test('allotment is refused while the window is open', async () => {
    expect((await sendAllotment()).body.code).toBe('bond_allotment_too_early');
  });

  test('only one of a parallel allotment and cancellation takes effect', async () => {
    await closeOrderWindow(environment, offering);
    expect(getOutcomes(await Promise.all([sendAllotment(), sendOfferingCancellation()]))).toEqual([
      'bond_offering_settled',
      'ok',
    ]);
  });

  test('cancelling an offering refunds its orders and gives the reason', async () => {
    await sendOfferingCancellation();
    await environment.worker.drainJobs();
    const { items } = await investor.callRoute(notificationRoutes.listInbox);
    expect(await investor.getBalance()).toBe(BALANCE);
    expect(items[0].body).toContain('Withdrawn by the issuer');
  });

  test('orders are refunded once 14 days pass without allotment', async () => {
    await advanceToDate(environment, addDays(offering.closes, 14), '23:55');
    expect((await getOrder()).status).toBe('placed');
    await advanceToDate(environment, addDays(offering.closes, 15));
    expect(await getOrder()).toMatchObject({
      status: 'cancelled',
      cancelCause: 'allotment_expired',
    });
    expect(await investor.getBalance()).toBe(BALANCE);
  });
});

describe('after allotment', () => {
  beforeEach(async () => {
    offering = await allotBondOffering(environment, offering);
  });

  test('the amount set aside is held as principal', async () => {
    expect(await investor.callRoute(bondRoutes.getBondOverview)).toEqual({
      heldPrincipal: AMOUNT,
      reservedAmount: 0,
      monthlyIncome: NET_COUPON,
    });
  });

  test('the audit trail has the publication and the allotment', async () => {
    const { items } = await reviewer.callRoute(auditRoutes.listAuditEvents, {
      query: { subjectId: offering.id },
    });
    expect(items.map((event) => event.action)).toEqual([
      'bond_offering_allotted',
      'bond_offering_published',
    ]);
  });

  test('the first coupon is paid a month later, net of tax', async () => {
    const dueDate = addMonths(offering.allotmentDate, 1);
    await advanceToDate(environment, addDays(dueDate, -1), '23:55');
    expect(await investor.getBalance()).toBe(BALANCE - AMOUNT);
    await advanceToDate(environment, dueDate);
    expect(await investor.getBalance()).toBe(BALANCE - AMOUNT + NET_COUPON);
  });

  test('two workers pay one coupon once', async () => {
    await clock.advanceTo(createJakartaInstant(addMonths(offering.allotmentDate, 1)));
    await Promise.all([1, 2].map(() => couponPaymentSweep.processItem(context, order.id)));
    expect(await investor.getBalance()).toBe(BALANCE - AMOUNT + NET_COUPON);
  });

  test('after downtime past maturity, every coupon and the principal are paid', async () => {
    await advanceToDate(environment, addMonths(offering.maturityDate, 2));
    expect(await investor.getBalance()).toBe(BALANCE + 3 * NET_COUPON);
    expect(await getOrder()).toMatchObject({ paidCouponCount: 3, nextCouponDate: null });
  });

  test('the coupons of a month are summed with their tax apart', async () => {
    await advanceToDate(environment, addMonths(offering.allotmentDate, 1));
    await advanceToDate(environment, addMonths(offering.allotmentDate, 2));
    const interval = getMonthInterval(getJakartaMonth(clock.getNow()));
    expect(await sumBondCoupons(context, investor.id, interval)).toEqual({
      gross: 52_920,
      tax: 5292,
    });
  });

  test('the upcoming payments end with the principal', async () => {
    await advanceToDate(environment, addMonths(offering.allotmentDate, 1));
    expect(
      await listUpcomingBondPayments(context, investor.id, offering.maturityDate),
    ).toMatchObject([
      { no: 2, net: NET_COUPON, principal: 0 },
      { no: 3, net: NET_COUPON, principal: AMOUNT, dueDate: offering.maturityDate },
    ]);
  });

  test('the bond has value from its order until its maturity', async () => {
    await advanceToDate(environment, offering.maturityDate);
    const instants = [
      createJakartaInstant(addDays(offering.opens, -1)),
      order.placedAt,
      createJakartaInstant(addDays(offering.maturityDate, -1)),
      clock.getNow(),
    ];
    expect(await listBondValuesAt(context, investor.id, instants)).toEqual([0, AMOUNT, AMOUNT, 0]);
  });
});
