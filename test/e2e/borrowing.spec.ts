import { addDays } from '@bekal/core/dates/calendar';
import { loanReviewRoutes } from '@bekal/core/loans/review-routes';
import { createSampleStatement } from '@bekal/dev/samples/statement';
import { createLoanAtStage } from '@bekal/dev/scenarios/loans';
import { uploadStatement } from '@bekal/dev/scenarios/statements';
import { createUser, getDefaultReviewer } from '@bekal/dev/scenarios/users';
import { getToday } from '@bekal/server/platform/clock';
import {
  enterPin,
  fillField,
  findButton,
  findDetail,
  findText,
  tapButton,
} from './support/actions';
import { enterInvoice } from './support/borrowing';
import { expect, test } from './support/fixtures';
import { disburseLoan } from './support/reviewing';

test('acceptance 1: the simulator shows the installment and the net amount', async ({
  environment,
  openApp,
}) => {
  const page = await openApp(await createUser(environment, { role: 'business' }), 'simulator');
  await fillField(page, 'Amount', 'Rp10.000.000,00');
  await tapButton(page, 'Adjust terms');
  await fillField(page, 'Annual rate', '9');
  await fillField(page, 'Origination', '0,75');
  await fillField(page, 'Admin fee', '150000');
  await fillField(page, 'Insurance', '10000');

  await expect(findText(page, 'Rp 839,583.33')).toBeVisible();
  await expect(findDetail(page, 'Net received')).toContainText('Rp 9,765,000.00');
});

test('acceptance 2: an amount above the cash loan limit blocks the application', async ({
  environment,
  openApp,
}) => {
  const page = await openApp(await createUser(environment, { role: 'business' }), 'apply');
  await fillField(page, 'Amount', '2000000001');
  await fillField(page, 'Purpose', 'A second warehouse');
  await tapButton(page, 'Continue');

  await expect(findText(page, 'The limit for a loan is Rp 2,000,000,000.')).toBeVisible();
  await expect(page.getByRole('group', { name: /^Step 1 of/ })).toBeVisible();
});

test('acceptance 3: an advance above 80% of the invoice is rejected with the maximum', async ({
  environment,
  openApp,
}) => {
  const page = await openApp(await createUser(environment, { role: 'business' }));
  await enterInvoice(page, {
    invoiceValue: '50000000',
    invoiceDue: addDays(getToday(environment.clock), 45),
  });
  await fillField(page, 'Purpose', 'Fabric for the next order');
  await fillField(page, 'Amount', '45000000');

  await expect(findText(page, 'The maximum for this invoice is Rp 40,000,000')).toBeVisible();
  await tapButton(page, 'Continue');
  await expect(page.getByRole('group', { name: 'Step 2 of 4' })).toBeVisible();
});

test('a rejection shows its reason and starts again from the old answers', async ({
  environment,
  openApp,
}) => {
  const owner = await createUser(environment, { role: 'business', businessName: 'Sablon Kita' });
  const { id } = await createLoanAtStage(
    environment,
    'review',
    { owner },
    { purpose: 'A heat press' },
  );
  const reviewer = await getDefaultReviewer(environment);
  await reviewer.callRoute(loanReviewRoutes.rejectLoan, {
    params: { id },
    body: { reason: 'Ask for a smaller amount' },
  });

  const page = await openApp(owner, `loans/${id}`);
  await expect(findText(page, 'Ask for a smaller amount')).toBeVisible();
  await tapButton(page, 'Start again with these answers');
  await fillField(page, 'Amount', '6000000');
  await tapButton(page, 'Continue');
  await expect(findButton(page, /^Remove /)).toBeVisible();
  await tapButton(page, 'Continue');
  await tapButton(page, 'Submit application');

  await expect(findText(page, 'We have your application')).toBeVisible();
  await expect(findDetail(page, 'Purpose')).toContainText('A heat press');
  await expect(findDetail(page, 'Amount')).toContainText('Rp 6,000,000');
});

test('statements from the score and from another loan are attached in one tap', async ({
  environment,
  openApp,
}) => {
  const owner = await createUser(environment, { role: 'business', businessName: 'Bakso Pak Min' });
  await createLoanAtStage(environment, 'submitted', { owner });
  await uploadStatement(
    owner,
    createSampleStatement('Bakso Pak Min', getToday(environment.clock), 'fair'),
  );

  const page = await openApp(owner, 'apply');
  await fillField(page, 'Amount', '8jt');
  await fillField(page, 'Purpose', 'A second cart');
  await tapButton(page, 'Continue');
  await tapButton(page, /^Use your 2 saved statements/);
  await tapButton(page, 'Continue');
  await tapButton(page, 'Submit application');
  await expect(findButton(page, /^Bank statement, /)).toHaveCount(2);
});

test('the Loans tab leads to an application under way', async ({ environment, openApp }) => {
  const owner = await createUser(environment, { role: 'business', businessName: 'Jamu Sehat' });
  await createLoanAtStage(environment, 'review', { owner });
  const page = await openApp(owner, 'borrow');
  await tapButton(page, 'In review, Cash loan, Rp 10,000,000');
  await expect(findText(page, 'A reviewer is on it')).toBeVisible();
});

test('an offer is compared with the estimate and can be declined', async ({
  environment,
  openApp,
}) => {
  const owner = await createUser(environment, { role: 'business', businessName: 'Tahu Bulat' });
  const { id, requestedTerms } = await createLoanAtStage(environment, 'review', { owner });
  const reviewer = await getDefaultReviewer(environment);
  await reviewer.callRoute(loanReviewRoutes.approveLoan, {
    params: { id },
    body: { ...requestedTerms, annualRate: '12' },
  });

  const page = await openApp(owner, `loans/${id}`);
  await expect(findDetail(page, 'Annual rate')).toContainText(/9%.*12%/);
  await expect(findText(page, 'It costs Rp 25,000 more than the estimate.')).toBeVisible();
  await tapButton(page, 'Decline');
  await tapButton(page, 'Decline offer');
  await expect(findText(page, 'You declined the offer. You owe nothing.')).toBeVisible();
});

test('acceptance 12: disbursing credits the net amount and creates the installments', async ({
  environment,
  openApp,
}) => {
  const owner = await createUser(environment, {
    role: 'business',
    businessName: 'Kopi Lereng',
    balance: 1_000_000,
  });
  const loan = await createLoanAtStage(environment, 'funded', { owner });
  await disburseLoan(
    await openApp(await createUser(environment, { role: 'reviewer' })),
    'Kopi Lereng',
  );

  await expect(findText(await openApp(owner, 'home'), 'Rp 10,765,000')).toBeVisible();
  const loanPage = await openApp(owner, `loans/${loan.id}`);
  await expect(findText(loanPage, '0 of 12 paid')).toBeVisible();
  await expect(findText(loanPage, 'Rp 839,587')).toBeVisible();
});

test('reloading after a repayment shows its receipt', async ({ environment, openApp }) => {
  const owner = await createUser(environment, { role: 'business', businessName: 'Es Teler Ayu' });
  const { id } = await createLoanAtStage(environment, 'disbursed', { owner });
  const page = await openApp(owner, `loans/${id}/repay`);
  await tapButton(page, /^Pay Rp/);
  await enterPin(page);
  await expect(findText(page, 'Installment paid')).toBeVisible();

  await page.reload();
  await expect(findText(page, 'Installment paid')).toBeVisible();
});
