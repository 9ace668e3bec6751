import { addDays, createJakartaInstant } from '@bekal/core/dates/calendar';
import { loanReviewRoutes } from '@bekal/core/loans/review-routes';
import { loanRoutes } from '@bekal/core/loans/routes';
import { reviewOverviewRoutes } from '@bekal/core/review-overview/routes';
import { createLoanAtStage, repayNextInstallment } from '@bekal/dev/scenarios/loans';
import { createUser } from '@bekal/dev/scenarios/users';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startTestEnvironment } from './support/environment';

const environment = await startTestEnvironment();
const reviewer = await createUser(environment, { role: 'reviewer' });

function getLoanBook() {
  return reviewer.callRoute(reviewOverviewRoutes.getLoanBook);
}

/** The loan is paid off when the test ends, so every test starts with an empty book. */
async function disburseLoan(amount) {
  const owner = await createUser(environment, { role: 'business', balance: amount });
  const loan = await createLoanAtStage(environment, 'disbursed', { owner }, { amount, tenor: 10 });
  const params = { id: loan.id };
  onTestFinished(async () => {
    const { paidInstallmentCount } = await owner.callRoute(loanRoutes.getLoan, { params });
    await owner.callRoute(loanRoutes.payOffLoan, {
      params,
      body: { installmentNo: paidInstallmentCount + 1 },
    });
  });
  return { ...loan, owner };
}

function markLoan(route, loan) {
  return reviewer.callRoute(route, {
    params: { id: loan.id },
    body: { reason: 'The shop has closed' },
  });
}

function advanceToDaysLate(loan, daysLate) {
  return environment.advanceClock(createJakartaInstant(addDays(loan.nextDueDate, daysLate)));
}

describe('outstanding principal', () => {
  test('a loan that is not disbursed is excluded', async () => {
    const owner = await createUser(environment, { role: 'business' });
    await createLoanAtStage(environment, 'funded', { owner });
    expect((await getLoanBook()).outstanding).toEqual({ loanCount: 0, principal: 0 });
  });

  test('a repayment reduces it by the principal only', async () => {
    const loan = await disburseLoan(10_000_000);
    await disburseLoan(20_000_000);
    await repayNextInstallment(loan.owner, loan.id);
    expect((await getLoanBook()).outstanding).toEqual({ loanCount: 2, principal: 29_000_000 });
  });
});

describe('arrears', () => {
  test.each([
    [0, [0, 0, 0, 0]],
    [1, [5_000_000, 0, 0, 0]],
    [30, [5_000_000, 0, 0, 0]],
    [31, [0, 5_000_000, 0, 0]],
    [60, [0, 5_000_000, 0, 0]],
    [61, [0, 0, 5_000_000, 0]],
    [90, [0, 0, 5_000_000, 0]],
    [91, [0, 0, 0, 5_000_000]],
  ])('a loan %i days late gives the buckets %j', async (daysLate, expectedPrincipals) => {
    await advanceToDaysLate(await disburseLoan(5_000_000), daysLate);
    const { arrears } = await getLoanBook();
    expect(arrears.map((bucket) => bucket.principal)).toEqual(expectedPrincipals);
  });

  test('a loan marked late before its due date is in no bucket', async () => {
    await markLoan(loanReviewRoutes.markLoanLate, await disburseLoan(5_000_000));
    const { arrears } = await getLoanBook();
    expect(arrears.map((bucket) => bucket.loanCount)).toEqual([0, 0, 0, 0]);
  });
});

describe('the age of the overdue queue', () => {
  async function getOldestQueuedAt() {
    const { overdue } = await reviewer.callRoute(reviewOverviewRoutes.getQueueSummaries);
    return overdue.oldestQueuedAt;
  }

  test('a defaulted loan counts from its oldest unpaid due date', async () => {
    const loan = await disburseLoan(5_000_000);
    await advanceToDaysLate(loan, 100);
    expect(await getOldestQueuedAt()).toBe(createJakartaInstant(loan.nextDueDate));
  });

  test('a loan marked late before its due date counts from the mark', async () => {
    const { statusChangedAt } = await markLoan(
      loanReviewRoutes.markLoanLate,
      await disburseLoan(5_000_000),
    );
    expect(await getOldestQueuedAt()).toBe(statusChangedAt);
  });
});

describe('TKB90', () => {
  test('it is null for an empty book', async () => {
    expect((await getLoanBook()).tkb90).toBeNull();
  });

  test('a loan 89 days late does not lower it', async () => {
    await advanceToDaysLate(await disburseLoan(5_000_000), 89);
    expect((await getLoanBook()).tkb90).toBe('100.00');
  });

  test("a default lowers it by that loan's share of the principal", async () => {
    const loan = await disburseLoan(10_000_000);
    await disburseLoan(20_000_000);
    await markLoan(loanReviewRoutes.markLoanLate, loan);
    await markLoan(loanReviewRoutes.markLoanDefaulted, loan);
    expect(await getLoanBook()).toMatchObject({
      tkb90: '66.67',
      defaulted: { loanCount: 1, principal: 10_000_000 },
    });
  });

  test('a loan 91 days late lowers it before the worker has marked the default', async () => {
    const loan = await disburseLoan(5_000_000);
    await environment.clock.advanceTo(createJakartaInstant(addDays(loan.nextDueDate, 91)));
    expect(await getLoanBook()).toMatchObject({ tkb90: '0.00', defaulted: { loanCount: 0 } });
  });
});
