import { createLoanAtStage } from '@bekal/dev/scenarios/loans';
import { createUser } from '@bekal/dev/scenarios/users';
import { fillField, findDetail, findText, tapButton } from './support/actions';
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
