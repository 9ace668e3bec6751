import { loanRoutes } from '@bekal/core/loans/routes';
import { createUser } from '@bekal/dev/scenarios/users';
import { expect, test } from 'vitest';
import { createLoanFixture } from './support/borrowing';
import { advanceToDate } from './support/clock';
import { startTestEnvironment } from './support/environment';

const environment = await startTestEnvironment();

test('a business without loans has an empty summary', async () => {
  const owner = await createUser(environment, { role: 'business' });
  expect(await owner.callRoute(loanRoutes.getBorrowerSummary)).toMatchObject({
    activeLoanCount: 0,
    remainingAmount: 0,
    nextInstallment: null,
    offer: null,
    score: null,
  });
});

test('the summary covers active loans and offers, and no closed loan', async () => {
  const { owner, loan, repayInstallment } = await createLoanFixture(environment, 'disbursed');
  await repayInstallment(1);
  await (await createLoanFixture(environment, 'disbursed', { owner })).payOffLoan();
  const { loan: offer } = await createLoanFixture(environment, 'approved', {
    owner,
    product: 'invoice',
  });
  expect(await owner.callRoute(loanRoutes.getBorrowerSummary)).toMatchObject({
    activeLoanCount: 1,
    pendingLoanCount: 1,
    openLoanCounts: { cash: 1, invoice: 1, salary: 0 },
    remainingAmount: 9_235_417,
    nextInstallment: {
      loanId: loan.id,
      no: 2,
      amount: 839_583,
      dueDate: loan.installments[1].dueDate,
    },
    offer: { loanId: offer.id, expiresAt: offer.expiresAt },
    score: { band: offer.grade },
  });
});

test('three 24-month loans list their 64 soonest installments', async () => {
  const owner = await createUser(environment, { role: 'business' });
  const dueDates = [];
  for (const date of ['2027-01-20', '2027-01-25', '2027-02-03']) {
    await advanceToDate(environment, date);
    const { loan } = await createLoanFixture(environment, 'disbursed', { owner, tenor: 24 });
    dueDates.push(...loan.installments.map(({ dueDate }) => dueDate));
  }
  const { items } = await owner.callRoute(loanRoutes.listUpcomingInstallments);
  expect(items.map(({ dueDate }) => dueDate)).toEqual(dueDates.sort().slice(0, 64));
});
