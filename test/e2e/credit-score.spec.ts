import { createUser } from '@bekal/dev/scenarios/users';
import { readFixture } from '../../server/test/support/statements';
import { findButton, findText, tapButton, uploadFile } from './support/actions';
import { applyFromSimulator } from './support/borrowing';
import { expect, test } from './support/fixtures';

test("a statement goes from upload to the score to the reviewer's chart", async ({
  environment,
  openApp,
}) => {
  const owner = await createUser(environment, {
    role: 'business',
    businessName: 'Toko Contoh Kenari',
  });
  const page = await openApp(owner, 'score');
  await tapButton(page, /^Add or manage statements/);
  await uploadFile(page, 'Add bank statements', readFixture('mandiri-locked.pdf'));
  await tapButton(page, 'Enter password');
  await page.getByLabel('PDF password').fill('31121999');
  await tapButton(page, 'Unlock and read');
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(
    'That password does not open this PDF.',
  );
  await page.getByLabel('PDF password').fill('01011990');
  await tapButton(page, 'Unlock and read');
  await expect(findText(page, '3 Nov 2026 – 5 Jan 2027')).toBeVisible();
  await expect(findText(page, 'Rp 83,855,624')).toBeVisible();

  await tapButton(page, 'Back to my score');
  await tapButton(page, 'Check my score');
  await expect(
    page.getByRole('img', { name: /^Score \d{3}, on a scale from 300 to 850/ }),
  ).toBeVisible();
  await tapButton(page, 'Refresh');
  await tapButton(page, 'Refresh now');
  await expect(findButton(page, /^Refresh from \d+ \w+ 20\d\d$/)).toBeDisabled();

  await page.goto(`${environment.apiUrl}/app/home`);
  await applyFromSimulator(page, readFixture('broken-balance.csv'));
  await page.waitForURL(/\/loans\/[\da-f-]{36}$/);
  const loanId = page.url().split('/').at(-1);
  const reviewerPage = await openApp(
    await createUser(environment, { role: 'reviewer' }),
    `review/loans/${loanId}`,
  );
  await expect(
    reviewerPage.getByRole('img', { name: 'Dec, Money in Rp 78,438,880, Money out Rp 43,402,253' }),
  ).toBeVisible();
  await expect(findText(reviewerPage, 'Row 21, 4 Dec 2026')).toBeVisible();
  await tapButton(reviewerPage, /^mandiri-locked\.pdf, .*41 rows/);
  await expect(findText(reviewerPage, 'CV GROSIR CONTOH PANGAN faktur 6610')).toBeVisible();
});
