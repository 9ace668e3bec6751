import { addDays } from '@bekal/core/dates/calendar';
import { loanReviewRoutes } from '@bekal/core/loans/review-routes';
import { createUser } from '@bekal/dev/scenarios/users';
import { expect, test } from 'vitest';
import { createLoanFixture, REASON } from './support/borrowing';
import { advanceToDate } from './support/clock';
import { startTestEnvironment } from './support/environment';

const environment = await startTestEnvironment();

async function createOverdueLoan(daysLate, options?) {
  const fixture = await createLoanFixture(environment, 'disbursed', {
    balance: 310_000,
    ...options,
  });
  await advanceToDate(environment, addDays(fixture.loan.nextDueDate, daysLate));
  return fixture;
}

test('a late loan returns to repaying only when all arrears are paid', async () => {
  const { repayInstallment, fetchLoan } = await createOverdueLoan(35);
  await repayInstallment(1);
  expect((await fetchLoan()).status).toBe('late');
  await repayInstallment(2);
  expect((await fetchLoan()).status).toBe('repaying');
});

test('a late installment costs no fee', async () => {
  const { repayInstallment } = await createOverdueLoan(20);
  expect((await repayInstallment(1)).amount).toBe(839_583);
});

test('one sweep after long downtime takes a loan through late to defaulted', async () => {
  const { events } = await (await createOverdueLoan(90)).fetchLoan();
  expect(events.slice(-2).map(({ status }) => status)).toEqual(['late', 'defaulted']);
});

test('a payment on a defaulted loan reaches its investors', async () => {
  const investor = await createUser(environment, { role: 'investor', balance: 10_000_000 });
  const { repayInstallment } = await createOverdueLoan(90, {
    stakes: [{ investor, amount: 10_000_000 }],
  });
  await repayInstallment(1);
  expect(await investor.getBalance()).toBe(839_583 - 938);
});

test('paying the arrears does not lift a default', async () => {
  const { repayInstallment, fetchLoan } = await createOverdueLoan(90);
  for (const installmentNo of [1, 2, 3, 4]) await repayInstallment(installmentNo);
  expect(await fetchLoan()).toMatchObject({ status: 'defaulted', daysLate: 0 });
});

test('a recovered loan ends paid with the default on its record', async () => {
  const { payOffLoan, fetchLoan } = await createOverdueLoan(90);
  await payOffLoan();
  expect(await fetchLoan()).toMatchObject({ status: 'paid', defaultedAt: expect.any(String) });
});

test("a reviewer's late mark shows its reason and changes no installment", async () => {
  const { loan, markLate, fetchLoan } = await createLoanFixture(environment, 'disbursed');
  await markLate();
  expect(await fetchLoan()).toMatchObject({
    ...REASON,
    status: 'late',
    installments: loan.installments,
  });
});

test('lifting a late mark leaves a loan with arrears late', async () => {
  const { reviewer, loan, params, markLate, fetchLoan } = await createLoanFixture(
    environment,
    'disbursed',
  );
  await markLate();
  await advanceToDate(environment, addDays(loan.nextDueDate, 1));
  await reviewer.callRoute(loanReviewRoutes.liftLateMark, { params });
  expect(await fetchLoan()).toMatchObject({ status: 'late', isMarkedLate: false, reason: null });
});
