import { addDays } from '@bekal/core/dates/calendar';
import { loanRoutes } from '@bekal/core/loans/routes';
import { createSampleInvoice } from '@bekal/dev/samples/documents';
import { createSampleStatement } from '@bekal/dev/samples/statement';
import { advanceLoan } from '@bekal/dev/scenarios/loans';
import { createUser } from '@bekal/dev/scenarios/users';
import { getToday } from '@bekal/server/platform/clock';
import { fillField, findText, tapButton, uploadFile } from './support/actions';
import {
  acceptOffer,
  enterInvoice,
  repayInstallment,
  submitWithStatement,
} from './support/borrowing';
import { expect, test } from './support/fixtures';

const BUSINESS_NAME = 'Konveksi Rapi';

async function downloadFileName(page, buttonName) {
  const download = page.waitForEvent('download');
  await tapButton(page, buttonName);
  return (await download).suggestedFilename();
}

test('an invoice loan goes from application to paid', async ({ environment, openApp }) => {
  test.slow();
  const today = getToday(environment.clock);
  const owner = await createUser(environment, {
    role: 'business',
    businessName: BUSINESS_NAME,
    balance: 1_000_000,
  });
  const page = await openApp(owner);
  await enterInvoice(page, { invoiceValue: 'Rp50.000.000', invoiceDue: addDays(today, 45) });
  await expect(findText(page, 'You can borrow up to Rp 40,000,000')).toBeVisible();
  await expect(findText(page, /^2 months$/)).toBeVisible();
  await tapButton(page, 'Use Rp 40,000,000');
  await fillField(page, 'Purpose', 'Fabric for the next order');
  await tapButton(page, 'Continue');
  await uploadFile(page, 'Add the invoice', await createSampleInvoice());
  await expect(findText(page, 'invoice.pdf')).toBeVisible();
  await submitWithStatement(page, createSampleStatement(BUSINESS_NAME, today));

  const [{ id }] = (await owner.callRoute(loanRoutes.listLoans)).items;
  await advanceLoan(environment, id, 'approved', { owner });
  await page.reload();
  await acceptOffer(page);
  expect(await downloadFileName(page, 'Save the agreement')).toMatch(
    /^Loan agreement PJ-\w+\.pdf$/,
  );

  await advanceLoan(environment, id, 'disbursed', { owner });
  await page.reload();
  for (const paidCount of [0, 1]) {
    await expect(findText(page, `${paidCount} of 2 paid`)).toBeVisible();
    await repayInstallment(page);
  }
  await expect(findText(page, /^Paid off$/)).toBeVisible();
  await tapButton(page, /^Receipt for installment 2/);
  expect(await downloadFileName(page, 'Share')).toMatch(/^Receipt PJ-\w+-2\.pdf$/);
  // Interest and origination are 300,000 each, the admin fee 150,000 and insurance 40,000.
  expect(await owner.getBalance()).toBe(1_000_000 - 790_000);
});
