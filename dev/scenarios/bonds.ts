import { randomInt } from 'node:crypto';
import { bondRoutes } from '@bekal/core/bonds/routes';
import type { BondOffering, BondOfferingInput, BondOrder } from '@bekal/core/bonds/schemas';
import { addDays, createJakartaInstant } from '@bekal/core/dates/calendar';
import type { Rupiah } from '@bekal/core/money/rupiah';
import { getToday } from '@bekal/server/platform/clock';
import type { Environment } from '../environment';
import { getDefaultReviewer, type TestUser } from './users';

/** Publishes an offering as the default reviewer. By default it opens today and closes in a week. */
export async function publishBondOffering(
  environment: Environment,
  overrides: Partial<BondOfferingInput> = {},
): Promise<BondOffering> {
  const reviewer = await getDefaultReviewer(environment);
  const today = getToday(environment.clock);
  return reviewer.callRoute(bondRoutes.publishBondOffering, {
    body: {
      type: 'retail',
      series: `CONTOH-${randomInt(10_000_000, 100_000_000)}`,
      coupon: '6.35',
      tenorMonths: 36,
      opens: today,
      closes: addDays(today, 7),
      minOrder: 1_000_000,
      maxOrder: 5_000_000_000,
      ...overrides,
    },
  });
}

export function placeBondOrder(
  user: TestUser,
  offering: BondOffering,
  amount: Rupiah,
): Promise<BondOrder> {
  return user.callRoute(bondRoutes.placeBondOrder, { body: { offeringId: offering.id, amount } });
}

/** Moves the clock to the first instant after the order window, unless it is already past it. */
export function closeOrderWindow(environment: Environment, offering: BondOffering): Promise<void> {
  return environment.clock.advanceTo(createJakartaInstant(addDays(offering.closes, 1)));
}

/** Closes the window, allots the offering and settles its orders. */
export async function allotBondOffering(
  environment: Environment,
  offering: BondOffering,
): Promise<BondOffering> {
  await closeOrderWindow(environment, offering);
  const reviewer = await getDefaultReviewer(environment);
  const allottedOffering = await reviewer.callRoute(bondRoutes.allotBondOffering, {
    params: { id: offering.id },
  });
  await environment.worker.drainJobs();
  return allottedOffering;
}
