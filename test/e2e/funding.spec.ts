import { advanceLoan, createLoanAtStage, repayNextInstallment } from '@bekal/dev/scenarios/loans';
import { createUser } from '@bekal/dev/scenarios/users';
import {
  chooseOption,
  enterPin,
  fillField,
  findButton,
  findDetail,
  findText,
  tapButton,
  tapTab,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { fundLoan, submitFunding } from './support/funding';

/** Lists 10,000,000 for one month, so the yield equals `annualRate`. */
async function listLoan(environment, businessName, annualRate = '9') {
  const owner = await createUser(environment, { role: 'business', businessName, balance: 500_000 });
  const { id } = await createLoanAtStage(
    environment,
    'listed',
    { owner },
    { annualRate, tenor: 1 },
  );
  return { id, owner };
}

test('acceptance 8: funding must be a multiple of 100,000', async ({ environment, openApp }) => {
  await listLoan(environment, 'Tani Subur');
  const page = await openApp(
    await createUser(environment, { role: 'investor', balance: 1_000_000 }),
  );
  await submitFunding(page, 'Tani Subur', '150000');

  await expect(page.getByRole('alert').filter({ hasText: 'multiples of 100,000' })).toBeVisible();
  await expect(findText(page, 'Enter your PIN')).toBeHidden();
});

test("a repayment shows on the funding's page and in the portfolio", async ({
  environment,
  openApp,
}) => {
  const { id, owner } = await listLoan(environment, 'Tahu Sumedang Asli');
  const page = await openApp(
    await createUser(environment, { role: 'investor', balance: 2_000_000 }),
  );
  await fundLoan(page, 'Tahu Sumedang Asli', '2000000');
  await advanceLoan(environment, id, 'disbursed', { owner });
  await repayNextInstallment(owner, id);

  await tapButton(page, 'See my funding');
  await expect(findText(page, 'Interest Rp 15,000 · tax Rp 2,250')).toBeVisible();
  await expect(findText(page, 'Repaid in full')).toBeVisible();
  await page.goto(`${environment.apiUrl}/app/portfolio`);
  await expect(findDetail(page, 'Earned after tax')).toContainText('Rp 12,750');
});

test('an auto-funding plan runs from start to stop', async ({ environment, openApp }) => {
  await listLoan(environment, 'Gerabah Kasongan', '13.5');
  const investor = await createUser(environment, { role: 'investor', balance: 6_000_000 });
  const page = await openApp(investor);
  await tapTab(page, 'Invest');
  await tapButton(page, /^Auto-funding, /);
  await expect(findText(page, 'not a time deposit')).toBeVisible();
  await tapButton(page, 'Set up a plan');

  await fillField(page, 'Plan amount', '5000000');
  await chooseOption(page, /^High, /);
  // The narrow band keeps out the loans of other tests on this database.
  await fillField(page, 'Lowest', '13,5');
  await fillField(page, 'Highest', '13.6');
  await tapButton(page, 'See what matches');
  await expect(findText(page, '1 loan matches')).toBeVisible();
  await page.getByRole('checkbox').click();
  await tapButton(page, 'Start plan');
  await enterPin(page);
  await tapButton(page, 'See my plan');

  await listLoan(environment, 'Tenun Troso', '13.6');
  for (const businessName of ['Gerabah Kasongan', 'Tenun Troso']) {
    const allocation = findButton(page, new RegExp(`^${businessName}.*500,000.*expected loss`));
    await expect(allocation).toBeVisible({ timeout: 15_000 });
  }

  await tapButton(page, 'Stop plan');
  await tapButton(page, 'Yes, stop it');
  await enterPin(page);
  await expect(findText(page, 'Your plan has stopped')).toBeVisible();
  expect(await investor.getBalance()).toBe(5_000_000);
});
