import { addDays, addMonths, createJakartaInstant } from '@bekal/core/dates/calendar';
import { placeBondOrder, publishBondOffering } from '@bekal/dev/scenarios/bonds';
import { createUser, getDefaultReviewer } from '@bekal/dev/scenarios/users';
import { getToday } from '@bekal/server/platform/clock';
import {
  chooseOption,
  enterPin,
  fillField,
  findDetail,
  findText,
  pickDate,
  tapButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

const SERIES_CARD = /^CONTOH-J01/;

test('a bond runs from its order to maturity', async ({ environment, openApp }) => {
  const reviewer = await getDefaultReviewer(environment);
  const investor = await createUser(environment, { role: 'investor', balance: 10_000_000 });
  const opens = getToday(environment.clock);
  const closes = addDays(opens, 3);
  const allotmentDate = addDays(closes, 1);

  await test.step('a reviewer publishes the offering', async () => {
    const page = await openApp(reviewer, 'review/bonds');
    await tapButton(page, 'New offering');
    await fillField(page, 'Series', 'CONTOH-J01');
    await fillField(page, 'Coupon a year, before tax', '6,35');
    await chooseOption(page, '1 year');
    await pickDate(page, 'First day to order', opens);
    await pickDate(page, 'Last day to order', closes);
    await fillField(page, 'Limit per person', '50000000');
    await tapButton(page, 'Publish offering');
    await expect(findText(page, 'Offering published')).toBeVisible();
  });

  await test.step('the investor orders it', async () => {
    const page = await openApp(investor, 'bonds');
    await tapButton(page, SERIES_CARD);
    await tapButton(page, 'Order this bond');
    await chooseOption(page, '10m');
    await expect(findDetail(page, 'You get monthly')).toContainText('Rp 47,628');
    await tapButton(page, 'Continue');
    await tapButton(page, 'Order Rp 10,000,000');
    await enterPin(page);
    await expect(findText(page, 'Order placed')).toBeVisible();
    expect(await investor.getBalance()).toBe(0);
  });

  await test.step('the reviewer allots it after the window closes', async () => {
    await environment.advanceClock(createJakartaInstant(allotmentDate, '10:00'));
    const page = await openApp(reviewer, 'review/bonds');
    await tapButton(page, SERIES_CARD);
    await tapButton(page, 'Allot orders');
    await tapButton(page, 'Yes, allot');
    await enterPin(page);
    await expect(findText(page, 'Orders allotted')).toBeVisible();
  });

  await test.step('the first coupon is paid a month later', async () => {
    await environment.advanceClock(createJakartaInstant(addMonths(allotmentDate, 1), '10:00'));
    const page = await openApp(investor, 'bonds');
    await chooseOption(page, 'My bonds');
    await expect(findText(page, '1 of 12 coupons paid')).toBeVisible();
    expect(await investor.getBalance()).toBe(47_628);
  });

  await test.step('the principal returns at maturity', async () => {
    await environment.advanceClock(createJakartaInstant(addMonths(allotmentDate, 12), '10:00'));
    const page = await openApp(investor, 'bonds');
    await chooseOption(page, 'Past');
    await tapButton(page, SERIES_CARD);
    await expect(findText(page, 'This bond has matured')).toBeVisible();
    expect(await investor.getBalance()).toBe(10_000_000 + 12 * 47_628);
  });
});

test("a reviewer's cancellation of an offering refunds its orders", async ({
  environment,
  openApp,
}) => {
  const investor = await createUser(environment, { role: 'investor', balance: 5_000_000 });
  const offering = await publishBondOffering(environment);
  await placeBondOrder(investor, offering, 5_000_000);
  const reviewer = await getDefaultReviewer(environment);
  const page = await openApp(reviewer, `review/bonds/offerings/${offering.id}`);

  await tapButton(page, 'Cancel offering');
  await fillField(page, 'Reason', 'Withdrawn by the issuer');
  await tapButton(page, 'Cancel and refund');

  await expect(findText(page, 'This offering was cancelled')).toBeVisible();
  await expect.poll(() => investor.getBalance()).toBe(5_000_000);
});
