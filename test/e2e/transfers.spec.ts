import {
  addDays,
  addMilliseconds,
  createJakartaInstant,
  HOUR_MS,
  MINUTE_MS,
} from '@bekal/core/dates/calendar';
import { formatDate } from '@bekal/core/dates/format';
import { savePayee, sendTransfer } from '@bekal/dev/scenarios/transfers';
import { createUser } from '@bekal/dev/scenarios/users';
import { getToday } from '@bekal/server/platform/clock';
import {
  chooseOption,
  enterPin,
  fillField,
  findButton,
  findDetail,
  findText,
  pickDate,
  tapButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

const LANDLORD_ROW = /^CV RUKO ASRI, BCA/;

async function createSenderWithPayee(environment) {
  const sender = await createUser(environment, { role: 'business', balance: 1_000_000 });
  await savePayee(sender);
  return sender;
}

async function sendToLandlord(page) {
  await tapButton(page, LANDLORD_ROW);
  await fillField(page, 'Amount', '200000');
  await tapButton(page, 'Send Rp 200,000');
  await enterPin(page);
}

async function confirmReview(page, buttonName) {
  await tapButton(page, 'Continue');
  await tapButton(page, buttonName);
  await enterPin(page);
}

test('acceptance 6: sending 200,000 costs no fee, leaves 800,000 and shows a receipt', async ({
  environment,
  openApp,
}) => {
  const sender = await createUser(environment, { role: 'business', balance: 1_000_000 });
  const page = await openApp(sender, 'send');
  await tapButton(page, 'Send to a new account');
  await fillField(page, 'Account number', '0012 345 678');
  await tapButton(page, 'Bank, Choose a bank');
  await page.getByRole('searchbox', { name: 'Bank name or code' }).fill('central asia');
  await tapButton(page, /^BCA,/);
  await tapButton(page, 'Check the name');
  await expect(findText(page, 'CV RUKO ASRI')).toBeVisible();
  await tapButton(page, 'Continue');
  await fillField(page, 'Amount', 'Rp200.000,00');
  await tapButton(page, 'Continue');
  await expect(findDetail(page, 'Fee')).toContainText('Rp 0');
  await tapButton(page, 'Send Rp 200,000');
  await enterPin(page);

  await expect(findText(page, 'Transfer sent')).toBeVisible();
  await expect(findDetail(page, 'Balance after')).toContainText('Rp 800,000');
  expect(await sender.getBalance()).toBe(800_000);

  const download = page.waitForEvent('download');
  await tapButton(page, 'Share');
  expect((await download).suggestedFilename()).toMatch(/^Transfer receipt \d{12}\.pdf$/);
  await tapButton(page, 'Done');
  await expect(page).toHaveURL(/\/home$/);
});

test('acceptance 7: a transfer for tomorrow is scheduled, editable and cancellable', async ({
  environment,
  openApp,
}) => {
  const sender = await createSenderWithPayee(environment);
  const tomorrow = addDays(getToday(environment.clock), 1);
  const page = await openApp(sender, 'send');
  await tapButton(page, LANDLORD_ROW);
  await fillField(page, 'Amount', '200000');
  await tapButton(page, /^Note and timing/);
  await chooseOption(page, 'Later');
  await tapButton(page, /^Time, /);
  await chooseOption(page, '14');
  await tapButton(page, 'Done');
  await confirmReview(page, 'Schedule transfer');
  await expect(findText(page, 'Transfer scheduled')).toBeVisible();
  await expect(findText(page, `${formatDate(tomorrow, 'en')}, 14:00 WIB`)).toBeVisible();

  await tapButton(page, 'Edit');
  await fillField(page, 'Amount', '250000');
  await confirmReview(page, 'Save changes');
  await tapButton(page, 'Cancel…');
  await expect(page.getByRole('dialog')).toContainText('Rp 250,000');

  await tapButton(page, 'Cancel transfer');
  await expect(findText(page, 'Transfer cancelled')).toBeVisible();
  expect(await sender.getBalance()).toBe(1_000_000);
});

test('acceptance 10: offline, Send money shows the banner and Send is disabled', async ({
  environment,
  openApp,
}) => {
  const page = await openApp(await createSenderWithPayee(environment), 'transfers');
  await expect(findButton(page, 'Send money')).toBeVisible();
  await page.context().setOffline(true);
  await tapButton(page, 'Send money');

  await expect(findText(page, 'Money actions need a connection.')).toBeVisible();
  await expect(findButton(page, 'Send to a new account')).toBeDisabled();
});

test('a weekly transfer is paid, then fails and is refunded, then is cancelled', async ({
  environment,
  openApp,
}) => {
  const sender = await createSenderWithPayee(environment);
  const firstDate = addDays(getToday(environment.clock), 2);
  const page = await openApp(sender, 'transfers/scheduled');
  await tapButton(page, 'Schedule a transfer');
  await tapButton(page, LANDLORD_ROW);
  await fillField(page, 'Amount', '200000');
  await pickDate(page, 'Date', firstDate);
  await chooseOption(page, 'Weekly');
  await confirmReview(page, 'Schedule transfer');
  await expect(findText(page, 'Transfer scheduled')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(findText(page, '5 transfers in the next 30 days')).toBeVisible();

  await environment.advanceClock(createJakartaInstant(firstDate, '09:00'));
  environment.bank.payoutFaults.nextCall = 'refuse';
  await environment.advanceClock(createJakartaInstant(addDays(firstDate, 7), '09:00'));

  const historyPage = await openApp(sender, 'transfers');
  await chooseOption(historyPage, 'Failed');
  await tapButton(historyPage, /Failed, refunded/);
  await expect(findText(historyPage, 'The receiving account is closed or inactive.')).toBeVisible();
  await expect(findText(historyPage, 'Rp 200,000 was refunded in full')).toBeVisible();
  expect(await sender.getBalance()).toBe(800_000);

  await tapButton(historyPage, /^Part of a repeating transfer/);
  await tapButton(historyPage, /Weekly/);
  await tapButton(historyPage, 'Cancel…');
  await chooseOption(historyPage, 'All repeats');
  await tapButton(historyPage, 'Cancel all repeats');
  await tapButton(historyPage, 'Done');
  await expect(findText(historyPage, 'Nothing scheduled')).toBeVisible();
});

test('a transfer that times out at the bank shows as processing until the bank confirms', async ({
  environment,
  openApp,
}) => {
  const sender = await createSenderWithPayee(environment);
  const page = await openApp(sender, 'send');
  environment.bank.payoutFaults.nextCall = 'time_out_after_paying';
  const payoutCount = (await environment.bank.listPayouts()).length;
  await sendToLandlord(page);
  await expect.poll(environment.bank.listPayouts).toHaveLength(payoutCount + 1);
  await expect(findText(page, 'Transfer processing')).toBeVisible();

  await environment.advanceClock(addMilliseconds(environment.clock.getNow(), 4 * MINUTE_MS));
  await expect(findText(page, 'Transfer sent')).toBeVisible();
  expect(await sender.getBalance()).toBe(800_000);
});

test("a reviewer refunds an unresolved transfer with the bank's reference", async ({
  environment,
  openApp,
}) => {
  const sender = await createUser(environment, {
    role: 'business',
    businessName: 'Mebel Lestari',
    balance: 1_000_000,
  });
  environment.bank.payoutFaults.byAccountNo.set('7700112233', 'lose_reply_before_paying');
  await sendTransfer(sender, { accountNo: '7700112233' });
  await environment.advanceClock(addMilliseconds(environment.clock.getNow(), HOUR_MS));

  const page = await openApp(
    await createUser(environment, { role: 'reviewer' }),
    'review/transfers',
  );
  await tapButton(page, /^Mebel Lestari/);
  await tapButton(page, 'Refund…');
  await fillField(page, 'Bank’s reference', 'BC-LETTER-17');
  await tapButton(page, 'Refund sender');
  await enterPin(page);

  await expect(findText(page, 'Rp 200,000 was refunded in full')).toBeVisible();
  expect(await sender.getBalance()).toBe(1_000_000);
});

test("the browser's Back closes the PIN prompt", async ({ environment, openApp }) => {
  const page = await openApp(await createSenderWithPayee(environment), 'send');
  await tapButton(page, LANDLORD_ROW);
  await fillField(page, 'Amount', '200000');
  await tapButton(page, 'Send Rp 200,000');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
});
