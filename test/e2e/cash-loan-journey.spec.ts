import { addDays, createJakartaInstant } from '@bekal/core/dates/calendar';
import { createSampleStatement } from '@bekal/dev/samples/statement';
import { createLoanAtStage } from '@bekal/dev/scenarios/loans';
import { createUser } from '@bekal/dev/scenarios/users';
import { getToday } from '@bekal/server/platform/clock';
import { sumAmounts } from '@bekal/server/platform/database/expressions';
import { findText, tapButton } from './support/actions';
import {
  acceptOffer,
  applyFromSimulator,
  confirmPayment,
  repayInstallment,
} from './support/borrowing';
import { expect, test } from './support/fixtures';
import { fundLoan } from './support/funding';
import { addMoney, chooseRole, signInWithCode, submitVerification } from './support/onboarding';
import { approveApplication, approveVerification, disburseLoan } from './support/reviewing';

const OWNER = { name: 'Wayan', idNumber: '9101010101900001', businessName: 'Batik Wayan' };
// Each stake earns 0.75% interest, of which 15% is withheld.
const STAKES = [
  { amount: 6_000_000, expectedBalance: 'Rp 6,038,250' },
  { amount: 4_000_000, expectedBalance: 'Rp 4,025,500' },
];

test('a cash loan goes from sign-up to paid through the screens alone', async ({
  environment,
  openApp,
}) => {
  test.slow();
  const ownerPage = await openApp(null);
  await signInWithCode(ownerPage, environment, 'wayan@example.test');
  await chooseRole(ownerPage, 'For my business');
  await submitVerification(ownerPage, OWNER);

  const reviewerPage = await openApp(await createUser(environment, { role: 'reviewer' }));
  await approveVerification(reviewerPage, OWNER.name);
  await addMoney(ownerPage, environment, 500_000);
  await applyFromSimulator(
    ownerPage,
    createSampleStatement(OWNER.businessName, getToday(environment.clock)),
  );
  await approveApplication(reviewerPage, OWNER.businessName, {
    annualRate: '9',
    adminFee: '100000',
  });
  await acceptOffer(ownerPage);

  const investorPages = [];
  for (const { amount } of STAKES) {
    const investorPage = await openApp(await createUser(environment, { role: 'investor' }));
    await addMoney(investorPage, environment, amount);
    await fundLoan(investorPage, OWNER.businessName, String(amount));
    investorPages.push(investorPage);
  }
  await disburseLoan(reviewerPage, OWNER.businessName);
  await expect(findText(ownerPage, '0 of 12 paid')).toBeVisible();
  await repayInstallment(ownerPage);
  await expect(findText(ownerPage, '1 of 12 paid')).toBeVisible();
  await tapButton(ownerPage, 'Pay off early');
  await confirmPayment(ownerPage);

  await expect(findText(ownerPage, /^Paid off$/)).toBeVisible();
  for (const [index, { expectedBalance }] of STAKES.entries()) {
    await investorPages[index].goto(`${environment.apiUrl}/app/home`);
    await expect(findText(investorPages[index], expectedBalance)).toBeVisible();
  }
  const ledger = await environment.context.db
    .selectFrom('ledgerEntries')
    .select(sumAmounts('amount').as('total'))
    .executeTakeFirstOrThrow();
  expect(ledger.total).toBe(0);
});

test('a cash loan goes through late, cured, defaulted and recovered', async ({
  environment,
  openApp,
}) => {
  const owner = await createUser(environment, { role: 'business', businessName: 'Warung Senja' });
  const { id, installments } = await createLoanAtStage(environment, 'disbursed', { owner });
  async function openLoanOn(date) {
    await environment.advanceClock(createJakartaInstant(date, '09:00'));
    return openApp(owner, `loans/${id}`);
  }

  const latePage = await openLoanOn(addDays(installments[0].dueDate, 1));
  await expect(findText(latePage, 'Rp 839,583 is overdue')).toBeVisible();
  await expect(findText(latePage, '1 day late')).toBeVisible();
  await repayInstallment(latePage);
  await expect(findText(latePage, /^Repaying$/)).toBeVisible();

  const page = await openLoanOn(addDays(installments[1].dueDate, 90));
  await expect(findText(page, /^Defaulted$/)).toBeVisible();
  await tapButton(page, 'Pay off loan');
  await expect(findText(page, 'Your balance is Rp 310,000 short.')).toBeVisible();
  await tapButton(page, 'Add money');
  await owner.depositMoney(310_000);
  await tapButton(page, 'Back');
  await confirmPayment(page);
  await expect(findText(page, /The default of .* stays on its record/)).toBeVisible();
});
