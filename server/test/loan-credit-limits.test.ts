import { accountRoutes } from '@bekal/core/accounts/routes';
import { addDays } from '@bekal/core/dates/calendar';
import { loanReviewRoutes } from '@bekal/core/loans/review-routes';
import { createUser } from '@bekal/dev/scenarios/users';
import { expect, test } from 'vitest';
import { getToday } from '../src/platform/clock';
import { createLoanFixture } from './support/borrowing';
import { advanceToDate } from './support/clock';
import { getOutcomes, startTestEnvironment } from './support/environment';

const environment = await startTestEnvironment();

function sendApproval({ reviewer, params, loan }, terms?) {
  return reviewer.sendRequest(loanReviewRoutes.approveLoan, {
    params,
    body: { ...loan.requestedTerms, ...terms },
  });
}

function sendDisbursement({ reviewer, params }) {
  return reviewer.sendRequest(loanReviewRoutes.disburseLoan, { params });
}

test.each([
  [{ annualRate: '8.99' }, 'annual_rate_too_low'],
  [{ originationRate: '0.74' }, 'origination_rate_too_low'],
  [{ annualRate: '18.01' }, 'yield_too_high'],
  [{ insurance: 10_000_000 }, 'fees_exceed_amount'],
])('approval with %j is refused as %s', async (terms, code) => {
  const fixture = await createLoanFixture(environment, 'review', { tenor: 1 });
  expect((await sendApproval(fixture, terms)).body.code).toBe(code);
});

test('two approvals at once cannot take a business above 2,000,000,000', async () => {
  const first = await createLoanFixture(environment, 'review', { amount: 1_000_000_000 });
  const second = await createLoanFixture(environment, 'review', {
    owner: first.owner,
    amount: 1_000_100_000,
  });
  expect(getOutcomes(await Promise.all([sendApproval(first), sendApproval(second)]))).toEqual([
    'ok',
    'open_principal_exceeded',
  ]);
});

test('repaid principal is available to borrow again', async () => {
  const { owner, repayInstallment } = await createLoanFixture(environment, 'disbursed', {
    amount: 2_000_000_000,
    tenor: 10,
  });
  await repayInstallment(1);
  const fixture = await createLoanFixture(environment, 'review', { owner, amount: 200_100_000 });
  expect((await sendApproval(fixture)).body).toMatchObject({
    code: 'open_principal_exceeded',
    availableAmount: 200_000_000,
  });
});

test.each([
  ['approval', 'review', sendApproval],
  ['disbursement', 'funded', sendDisbursement],
])('%s is refused while the business has a late loan', async (_name, stage, sendAction) => {
  const { owner, markLate } = await createLoanFixture(environment, 'disbursed');
  const fixture = await createLoanFixture(environment, stage, { owner });
  await markLate();
  expect((await sendAction(fixture)).body.code).toBe('business_in_arrears');
});

test.each([
  [499_900_000, 'ok'],
  [500_000_000, 'second_reviewer_required'],
])('the approver disbursing %i has the outcome %s', async (amount, outcome) => {
  const fixture = await createLoanFixture(environment, 'funded', { amount });
  expect(getOutcomes([await sendDisbursement(fixture)])).toEqual([outcome]);
});

test('disbursing 2,000,000,000 takes a balance of 500,000,000 to 2,482,850,000', async () => {
  const { owner } = await createLoanFixture(environment, 'disbursed', {
    balance: 500_000_000,
    amount: 2_000_000_000,
  });
  expect((await owner.callRoute(accountRoutes.getAccount)).balance).toBe(2_482_850_000);
});

test('two reviewers who disburse at once credit the borrower once', async () => {
  const fixture = await createLoanFixture(environment, 'funded');
  const reviewer = await createUser(environment, { role: 'reviewer' });
  await Promise.all([sendDisbursement(fixture), sendDisbursement({ ...fixture, reviewer })]);
  expect(await fixture.owner.getBalance()).toBe(9_765_000);
});

test('an invoice that has fallen due is not disbursed', async () => {
  const invoiceDue = addDays(getToday(environment.clock), 2);
  const fixture = await createLoanFixture(environment, 'funded', {
    product: 'invoice',
    invoiceDue,
  });
  await advanceToDate(environment, invoiceDue);
  expect((await sendDisbursement(fixture)).body.code).toBe('invoice_already_due');
});
