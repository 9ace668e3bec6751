import { chargeCard, createCard } from '@bekal/dev/scenarios/cards';
import { createUser } from '@bekal/dev/scenarios/users';
import {
  enterPin,
  fillField,
  findButton,
  findDetail,
  findText,
  tapButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance 4: a top-up past the cap is refused with the cap message', async ({
  environment,
  openApp,
}) => {
  const owner = await createUser(environment, { role: 'business', balance: 110_000_000 });
  const card = await createCard(owner, { balance: 95_000_000 });
  const page = await openApp(owner, `cards/${card.id}`);
  await tapButton(page, 'Top up');
  await fillField(page, 'Amount', '6000000');
  await tapButton(page, 'Top up now');

  await expect(
    findText(page, 'A card can hold at most Rp 100,000,000. You can add up to Rp 5,000,000.'),
  ).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('acceptance 5: a card is listed after creation and disappears after deletion', async ({
  environment,
  openApp,
}) => {
  const page = await openApp(await createUser(environment, { role: 'business' }), 'payments');
  await tapButton(page, /^Cards/);
  await tapButton(page, 'New card');
  await fillField(page, 'Label', 'Ads');
  await tapButton(page, 'Create card');
  await expect(findButton(page, 'Delete card')).toBeVisible();
  await tapButton(page, 'Back');

  await tapButton(page, /^Ads, Operations, Rp.0, Active/);
  await tapButton(page, 'Delete card');
  await tapButton(page, 'Delete');
  await expect(findText(page, 'A card for each kind of spending')).toBeVisible();
  await expect(findButton(page, /^Ads/)).toBeHidden();
});

test('an owner tops up a card and pays with its details until freezing it', async ({
  environment,
  openApp,
}) => {
  const owner = await createUser(environment, { role: 'business', balance: 1_000_000 });
  const card = await createCard(owner);
  const page = await openApp(owner, `cards/${card.id}/top-up`);
  await fillField(page, 'Amount', '400000');
  await tapButton(page, 'Top up now');
  await enterPin(page);
  await tapButton(page, 'Done');

  await tapButton(page, 'Details');
  await enterPin(page);
  const readDigits = async (label) =>
    (await findDetail(page, label).innerText()).replace(/\D/g, '');
  const purchase = {
    amount: 150_000,
    cardNumber: await readDigits('Card number'),
    securityCode: await readDigits('Security code (CVV)'),
  };
  await tapButton(page, 'Close');
  expect((await chargeCard(environment, card.id, purchase)).status).toBe('approved');

  await tapButton(page, 'Freeze');
  await expect(findButton(page, 'Unfreeze')).toBeVisible();
  expect((await chargeCard(environment, card.id, purchase)).status).toBe('declined');
  await page.reload();
  await expect(findText(page, 'Card was frozen')).toBeVisible();
  await expect(findText(page, 'Rp 250,000')).toBeVisible();
});
