import { addMilliseconds, HOUR_MS } from '@bekal/core/dates/calendar';
import { loanReviewRoutes } from '@bekal/core/loans/review-routes';
import { reviewOverviewRoutes } from '@bekal/core/review-overview/routes';
import { verificationRoutes } from '@bekal/core/verification/routes';
import { createAdvanceAtStage, hireEmployee } from '@bekal/dev/scenarios/employment';
import { advanceLoan, createLoanAtStage, repayNextInstallment } from '@bekal/dev/scenarios/loans';
import { createUser } from '@bekal/dev/scenarios/users';
import { describe, expect, test } from 'vitest';
import { startTestEnvironment } from './support/environment';

const environment = await startTestEnvironment();
const reviewer = await createUser(environment, { role: 'reviewer' });
const emptySummaries = await reviewer.callRoute(reviewOverviewRoutes.getQueueSummaries);

/** Invoice financing is never fast track, whatever the score. */
async function createLoan(businessName, stage) {
  const owner = await createUser(environment, { role: 'business', businessName });
  return {
    ...(await createLoanAtStage(environment, stage, { owner }, { product: 'invoice' })),
    owner,
  };
}

/** A salary advance is always fast track. */
async function createFastTrackApplication(businessName) {
  const owner = await createUser(environment, { role: 'business', businessName });
  const employee = await createUser(environment, { role: 'employee' });
  await createAdvanceAtStage(environment, 'submitted', await hireEmployee(owner, employee));
}

async function listBusinessNames(query) {
  const { items } = await reviewer.callRoute(loanReviewRoutes.listLoanQueue, { query });
  return items.map((loan) => loan.businessName);
}

async function listApplicantNames(query) {
  const { items } = await reviewer.callRoute(verificationRoutes.listVerifications, { query });
  return items.map((verification) => verification.name);
}

const oldestApplication = await createLoan('Warung Pagi', 'submitted');
await createLoan('Kopi 100% Gayo', 'submitted');
await createFastTrackApplication('Konveksi Melati');
await createLoan('Bengkel Jaya', 'approved');
await createLoan('Tani Subur', 'listed');
const fundedLoan = await createLoan('Batik Laras', 'listed');
const repayingLoan = await createLoan('Toko Cemara', 'disbursed');
await createLoan('Roti Manis', 'disbursed');
await repayNextInstallment(repayingLoan.owner, repayingLoan.id);
await createUser(environment, {
  role: 'business',
  name: 'Rina',
  businessName: 'Dapur Sunda',
  verifyStatus: 'pending',
});
await createUser(environment, {
  role: 'investor',
  name: 'Agus',
  email: 'pendana@example.test',
  verifyStatus: 'pending',
});
await environment.advanceClock(addMilliseconds(environment.clock.getNow(), 2 * HOUR_MS));
await advanceLoan(environment, oldestApplication.id, 'review', oldestApplication);
const { statusChangedAt: fundedAt } = await advanceLoan(
  environment,
  fundedLoan.id,
  'funded',
  fundedLoan,
);

describe('loan queues', () => {
  test('applications are ordered by fast track, then by age', async () => {
    expect(await listBusinessNames({ queue: 'applications' })).toEqual([
      'Konveksi Melati',
      'Warung Pagi',
      'Kopi 100% Gayo',
    ]);
  });

  test('running loans are ordered by their next due date', async () => {
    expect(await listBusinessNames({ queue: 'running' })).toEqual(['Roti Manis', 'Toko Cemara']);
  });

  test.each([
    ['funding', ['Bengkel Jaya', 'Tani Subur']],
    ['disbursement', ['Batik Laras']],
    ['overdue', []],
  ])('the %s queue holds only its own statuses', async (queue, expectedNames) => {
    expect(await listBusinessNames({ queue })).toEqual(expectedNames);
  });

  test('a cursor continues from a fast-track loan to the older loans', async () => {
    const { nextCursor } = await reviewer.callRoute(loanReviewRoutes.listLoanQueue, {
      query: { queue: 'applications', limit: 1 },
    });
    expect(await listBusinessNames({ queue: 'applications', cursor: nextCursor })).toEqual([
      'Warung Pagi',
      'Kopi 100% Gayo',
    ]);
  });

  test('a full last page has no cursor', async () => {
    const page = await reviewer.callRoute(loanReviewRoutes.listLoanQueue, {
      query: { queue: 'applications', limit: 3 },
    });
    expect(page.nextCursor).toBeNull();
  });

  test('a search ignores letter case and outer spaces', async () => {
    expect(await listBusinessNames({ queue: 'applications', search: ' PAGI ' })).toEqual([
      'Warung Pagi',
    ]);
  });

  test('a percent sign in a search is literal', async () => {
    expect(await listBusinessNames({ queue: 'applications', search: '%' })).toEqual([
      'Kopi 100% Gayo',
    ]);
  });
});

describe('verification queue', () => {
  test('it lists only pending verifications, oldest first', async () => {
    expect(await listApplicantNames({})).toEqual(['Rina', 'Agus']);
  });

  test('a cursor continues after the first page', async () => {
    const { nextCursor } = await reviewer.callRoute(verificationRoutes.listVerifications, {
      query: { limit: 1 },
    });
    expect(await listApplicantNames({ cursor: nextCursor })).toEqual(['Agus']);
  });

  test.each([
    ['name', 'agu', 'Agus'],
    ['business name', 'sunda', 'Rina'],
    ['e-mail', 'pendana@', 'Agus'],
  ])('a search matches the %s', async (_field, search, expectedName) => {
    expect(await listApplicantNames({ search })).toEqual([expectedName]);
  });
});

describe('queue summaries', () => {
  const getSummaries = () => reviewer.callRoute(reviewOverviewRoutes.getQueueSummaries);

  test('an empty queue has no age', () => {
    expect(emptySummaries.applications).toEqual({ itemCount: 0, oldestQueuedAt: null });
  });

  test('each queue reports its size', async () => {
    expect(await getSummaries()).toMatchObject({
      verifications: { itemCount: 2 },
      applications: { itemCount: 3 },
      disbursement: { itemCount: 1 },
      overdue: { itemCount: 0 },
    });
  });

  test("starting a review does not reset an application's age", async () => {
    expect((await getSummaries()).applications.oldestQueuedAt).toBe(oldestApplication.submittedAt);
  });

  test('a loan to disburse waits from the time it was funded', async () => {
    expect((await getSummaries()).disbursement.oldestQueuedAt).toBe(fundedAt);
  });

  test('a customer is refused', async () => {
    const response = await fundedLoan.owner.sendRequest(reviewOverviewRoutes.getQueueSummaries);
    expect(response.status).toBe(403);
  });
});
