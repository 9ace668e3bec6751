import { text } from 'node:stream/consumers';
import { verificationRoutes } from '@bekal/core/verification/routes';
import { advanceLoan } from '@bekal/dev/scenarios/loans';
import { createUser, getDefaultReviewer } from '@bekal/dev/scenarios/users';
import { enterPin, fillField, findDetail, findText, tapButton, tapTab } from './support/actions';
import { repayInstallment } from './support/borrowing';
import { expect, test } from './support/fixtures';
import { chooseRole, signInWithCode, submitVerification } from './support/onboarding';

const EMPLOYEE = { name: 'Ketut Arini', idNumber: '9101014101950044', email: 'ketut@example.test' };

async function inviteEmployee(page, email) {
  await tapButton(page, 'Invite an employee');
  await fillField(page, 'Email', email);
  await fillField(page, 'Monthly salary', '6000000');
  await tapButton(page, 'Send invitation');
  await expect(findText(page, 'Waiting for them to join')).toBeVisible();
}

async function approveIdentity(environment, email) {
  const reviewer = await getDefaultReviewer(environment);
  const { items } = await reviewer.callRoute(verificationRoutes.listVerifications, {
    query: { search: email },
  });
  await reviewer.callRoute(verificationRoutes.approveVerification, { params: { id: items[0].id } });
}

/** Returns the advance's id, and ends on its page. */
async function requestAdvance(page) {
  await tapButton(page, 'Request an advance');
  await fillField(page, 'Amount', '2000000');
  await expect(findDetail(page, 'You receive')).toContainText('Rp 1,978,000');
  await tapButton(page, 'Send request');
  await enterPin(page);
  await tapButton(page, 'Follow this request');
  await page.waitForURL(/\/advances\/.+/);
  return page.url().split('/').at(-1);
}

async function exportNextPayroll(page) {
  await tapButton(page, 'Payroll deductions');
  await tapButton(page, /^See \w+ 20\d\d$/);
  const download = page.waitForEvent('download');
  await tapButton(page, 'Export CSV');
  return text(await (await download).createReadStream());
}

test('a salary advance goes from the invitation to paid', async ({ environment, openApp }) => {
  test.slow();
  const owner = await createUser(environment, {
    role: 'business',
    businessName: 'Kopi Ubud',
    balance: 2_015_000,
  });
  const ownerPage = await openApp(owner, 'employees');
  await inviteEmployee(ownerPage, EMPLOYEE.email);

  const employeePage = await openApp(null);
  await signInWithCode(employeePage, environment, EMPLOYEE.email);
  await chooseRole(employeePage, 'Join as an employee');
  await submitVerification(employeePage, EMPLOYEE);
  await approveIdentity(environment, EMPLOYEE.email);
  await tapTab(employeePage, 'Advances');
  const advanceId = await requestAdvance(employeePage);

  await tapButton(ownerPage, 'Back');
  await tapButton(ownerPage, /^Ketut Arini, Answer by/);
  await expect(findDetail(ownerPage, 'You repay')).toContainText('Rp 2,015,000');
  await tapButton(ownerPage, 'Approve');
  await enterPin(ownerPage);
  await tapButton(ownerPage, 'Done');

  await advanceLoan(environment, advanceId, 'disbursed', { owner });
  await expect(findText(employeePage, 'The money has arrived')).toBeVisible();
  await tapButton(employeePage, 'Back');
  await tapTab(employeePage, 'Home');
  await expect(findText(employeePage, 'Rp 1,978,000')).toBeVisible();
  expect(await exportNextPayroll(ownerPage)).toContain(
    '"Ketut Arini","ketut@example.test",1,2000000,15000,2015000',
  );

  await tapButton(ownerPage, /^Ketut Arini, Due/);
  await tapButton(ownerPage, /^Rp\s2,000,000/);
  await repayInstallment(ownerPage);
  await tapTab(employeePage, 'Advances');
  await expect(findText(employeePage, /^Settled$/)).toBeVisible();
  expect(await owner.getBalance()).toBe(0);
});

test("an existing account's employment is accepted, changed, ended and offered again", async ({
  environment,
  openApp,
}) => {
  const investor = await createUser(environment, { role: 'investor' });
  const owner = await createUser(environment, { role: 'business', businessName: 'Teh Poci' });
  const ownerPage = await openApp(owner, 'employees');
  await inviteEmployee(ownerPage, investor.email);

  const investorPage = await openApp(investor, 'advances');
  await tapButton(investorPage, 'Accept');
  await expect(findText(investorPage, 'Available to request')).toBeVisible();

  await tapButton(ownerPage, 'Change salary');
  await fillField(ownerPage, 'Monthly salary', '8000000');
  await tapButton(ownerPage, 'Save salary');
  await expect(findDetail(ownerPage, 'Monthly salary')).toContainText('Rp 8,000,000');
  await tapButton(ownerPage, 'End employment');
  await tapButton(ownerPage, 'Yes, end it');
  await expect(findDetail(ownerPage, 'Ended')).toBeVisible();

  await investorPage.reload();
  await expect(findText(investorPage, 'Advances start with an invitation')).toBeVisible();

  await tapButton(ownerPage, 'Invite again');
  await tapButton(ownerPage, 'Send invitation');
  await expect(findText(ownerPage, 'Waiting for them to join')).toBeVisible();
});
