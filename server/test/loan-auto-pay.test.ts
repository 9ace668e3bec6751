import { addDays, createJakartaInstant } from '@bekal/core/dates/calendar';
import { loanRoutes } from '@bekal/core/loans/routes';
import { expect, test } from 'vitest';
import { createLoanFixture, listInboxTitles } from './support/borrowing';
import { advanceToDate } from './support/clock';
import { startTestEnvironment } from './support/environment';

const environment = await startTestEnvironment();

async function createAutoPaidLoan(tenor = 3) {
  const fixture = await createLoanFixture(environment, 'disbursed', { tenor });
  await fixture.owner.callRoute(loanRoutes.enableAutoPay, { params: fixture.params });
  return fixture;
}

test('auto-pay pays on the due date and not before', async () => {
  const { loan, fetchLoan } = await createAutoPaidLoan();
  await advanceToDate(environment, addDays(loan.nextDueDate, -1), '23:59');
  expect((await fetchLoan()).repayments).toEqual([]);
  await advanceToDate(environment, loan.nextDueDate);
  expect((await fetchLoan()).repayments).toMatchObject([
    { firstInstallmentNo: 1, isAutomatic: true },
  ]);
});

test('auto-pay that was switched off pays nothing', async () => {
  const { owner, loan, params, fetchLoan } = await createAutoPaidLoan();
  await owner.callRoute(loanRoutes.disableAutoPay, { params });
  await advanceToDate(environment, loan.nextDueDate);
  expect((await fetchLoan()).repayments).toEqual([]);
});

test('a short balance is reported once a day with the missing amount', async () => {
  const { owner, loan } = await createAutoPaidLoan(1);
  await advanceToDate(environment, loan.nextDueDate);
  await advanceToDate(environment, loan.nextDueDate, '01:00');
  const titles = await listInboxTitles(environment, owner, loan.id);
  expect(titles.filter((title) => title.startsWith('Auto-pay'))).toEqual([
    'Auto-pay needs Rp 310,000 more',
  ]);
});

test('auto-pay tries again the day after a short balance', async () => {
  const { owner, loan, fetchLoan } = await createAutoPaidLoan(1);
  await advanceToDate(environment, loan.nextDueDate);
  await owner.depositMoney(310_000);
  await advanceToDate(environment, addDays(loan.nextDueDate, 1));
  expect((await fetchLoan()).status).toBe('paid');
});

test('after downtime auto-pay catches up without making the loan late', async () => {
  const { loan, fetchLoan } = await createAutoPaidLoan();
  await advanceToDate(environment, addDays(loan.installments[1].dueDate, 2));
  const { paidInstallmentCount, events } = await fetchLoan();
  expect(paidInstallmentCount).toBe(2);
  expect(events.map(({ status }) => status)).not.toContain('late');
});

test('switching auto-pay on pays the arrears without waiting for a sweep', async () => {
  const { owner, loan, params, fetchLoan } = await createLoanFixture(environment, 'disbursed', {
    tenor: 3,
  });
  await advanceToDate(environment, addDays(loan.nextDueDate, 1));
  await owner.callRoute(loanRoutes.enableAutoPay, { params });
  await environment.worker.drainJobs();
  expect(await fetchLoan()).toMatchObject({ status: 'repaying', paidInstallmentCount: 1 });
});

test('two sweeps and a manual repayment at once pay one installment', async () => {
  const { owner, loan, params, fetchLoan } = await createAutoPaidLoan();
  await environment.clock.advanceTo(createJakartaInstant(loan.nextDueDate));
  await Promise.all([
    environment.worker.runDueWork(),
    environment.worker.runDueWork(),
    owner.sendRequest(loanRoutes.repayInstallment, { params, body: { installmentNo: 1 } }),
  ]);
  expect((await fetchLoan()).repayments).toHaveLength(1);
});
