import { addDays, addMonths } from '@bekal/core/dates/calendar';
import { formatDate } from '@bekal/core/dates/format';
import { createPaymentLink, openCheckout } from '@bekal/dev/scenarios/payment-links';
import { createUser } from '@bekal/dev/scenarios/users';
import { getToday } from '@bekal/server/platform/clock';
import { chooseOption, fillField, findText, pickDate, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance 11: marking a monthly link as paid opens the next month’s link', async ({
  environment,
  openApp,
}) => {
  const dueDate = addDays(getToday(environment.clock), 7);
  const page = await openApp(await createUser(environment, { role: 'business' }), 'payments');
  await tapButton(page, 'Get paid');
  await fillField(page, 'Amount', 'Rp 2.500.000');
  await fillField(page, 'Description', 'Pantry supplies');
  await fillField(page, 'Customer name', 'Klinik Sehati');
  await fillField(page, 'Customer email', 'admin@kliniksehati.test');
  await chooseOption(page, 'Monthly');
  await pickDate(page, 'End date', addMonths(dueDate, 2));
  await tapButton(page, 'Create link');

  await tapButton(page, 'Mark as paid');
  await tapButton(page, 'Yes, mark as paid');
  await tapButton(page, `Next link in this series, Due ${formatDate(addMonths(dueDate, 1), 'en')}`);
  await expect(page.getByRole('heading', { name: 'INV-0002' })).toBeVisible();
  await expect(findText(page, /^Open$/)).toBeVisible();
});

test('customers pay by each method and the owner’s balance rises', async ({
  environment,
  openApp,
  page,
}) => {
  const owner = await createUser(environment, { role: 'business' });
  const payAtCheckout = () => tapButton(page, 'Pay');
  const paymentsByOption = {
    async 'Bank transfer'(link) {
      const accountNo = (await findText(page, /^8808 /).innerText()).replaceAll(' ', '');
      await environment.bank.payVirtualAccount(accountNo, link.amount);
    },
    async QRIS(link) {
      await expect(page.getByRole('img', { name: 'QRIS' })).toBeVisible();
      await environment.bank.sendCheckoutNotice(
        await openCheckout(environment, link.id, 'qris'),
        'paid',
      );
    },
    'E-wallet': payAtCheckout,
    'Credit card': payAtCheckout,
    'Debit card': payAtCheckout,
  };

  for (const [optionName, completePayment] of Object.entries(paymentsByOption)) {
    const link = await createPaymentLink(environment, owner, { amount: 300_000 });
    await page.goto(link.url);
    await tapButton(page, new RegExp(`^${optionName}`));
    await completePayment(link);
    await expect(findText(page, 'This invoice is paid')).toBeVisible();
  }
  await expect(findText(await openApp(owner, 'payments'), 'Rp 1,500,000')).toBeVisible();
});

test('an owner downloads an invoice and starts financing it', async ({ environment, openApp }) => {
  const owner = await createUser(environment, { role: 'business' });
  const link = await createPaymentLink(environment, owner, { amount: 50_000_000 });
  const page = await openApp(owner, `payment-links/${link.id}`);
  const download = page.waitForEvent('download');
  await tapButton(page, 'Invoice PDF');
  expect((await download).suggestedFilename()).toBe('INV-0001.pdf');

  await tapButton(page, 'Finance this invoice');
  const readFieldValues = () =>
    page.getByRole('textbox').evaluateAll((inputs) => inputs.map(({ value }) => value));
  await expect
    .poll(readFieldValues)
    .toEqual(expect.arrayContaining(['Warung Bu Tini', 'INV-0001', '50,000,000']));
});
