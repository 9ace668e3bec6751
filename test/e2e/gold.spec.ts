import { addMilliseconds, SECOND_MS } from '@bekal/core/dates/calendar';
import { setGoldPrices, tradeGold } from '@bekal/dev/scenarios/gold';
import { createUser, getDefaultReviewer } from '@bekal/dev/scenarios/users';
import { enterPin, fillField, findDetail, findText, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance 9: buying 1,000 of gold at 1,200,000 a gram adds 0.0008 g', async ({
  environment,
  openApp,
}) => {
  await setGoldPrices(environment, { buyPrice: 1_200_000, sellPrice: 1_164_000 });
  const investor = await createUser(environment, { role: 'investor', balance: 100_000 });
  const page = await openApp(investor, 'gold');
  await expect(findText(page, '0.0000 g')).toBeVisible();

  await tapButton(page, 'Buy');
  await fillField(page, 'Amount', '1000');
  await tapButton(page, 'Continue');
  await tapButton(page, 'Buy for Rp 960');
  await enterPin(page);
  await expect(findText(page, 'Gold bought')).toBeVisible();
  await tapButton(page, 'Done');

  await expect(findText(page, 'Recent trades')).toBeVisible();
  await expect(findText(page, /^0\.0008\sg$/)).toBeVisible();
  expect(await investor.getBalance()).toBe(99_040);
});

test('a gold sale is requoted after a reviewer moves the price', async ({
  environment,
  openApp,
}) => {
  await setGoldPrices(environment, { buyPrice: 1_200_000, sellPrice: 1_164_000 });
  const owner = await createUser(environment, { role: 'business', balance: 1_200_000 });
  await tradeGold(owner, { side: 'buy', idr: 1_200_000 });
  const reviewerPage = await openApp(await getDefaultReviewer(environment), 'review/gold');
  const page = await openApp(owner, 'gold');

  await test.step('the owner goes as far as the PIN', async () => {
    await tapButton(page, 'Sell');
    await tapButton(page, 'Sell all');
    await tapButton(page, 'Sell for Rp 1,164,000');
  });

  await test.step('a reviewer confirms a jump of the price', async () => {
    await fillField(reviewerPage, 'Buy price', '1340000');
    await fillField(reviewerPage, 'Sell price', '1300000');
    await tapButton(reviewerPage, 'Publish prices');
    await tapButton(reviewerPage, 'Yes, publish');
    await expect(findText(reviewerPage, 'Buy 1,340,000 · Sell 1,300,000')).toBeVisible();
  });

  await test.step('the expired quote sells nothing', async () => {
    await environment.clock.advanceTo(addMilliseconds(environment.clock.getNow(), 61 * SECOND_MS));
    await enterPin(page);
    await expect(
      findText(page, 'It was Rp 1,164,000 a gram and is now Rp 1,300,000'),
    ).toBeVisible();
    expect(await owner.getBalance()).toBe(0);
  });

  await test.step('the owner accepts the new price', async () => {
    await tapButton(page, 'Sell for Rp 1,300,000');
    await enterPin(page);
    await expect(findText(page, 'Gold sold')).toBeVisible();
    await expect(findDetail(page, 'Gain')).toContainText('Rp 100,000');
    expect(await owner.getBalance()).toBe(1_300_000);
  });
});
