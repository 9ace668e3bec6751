import { auditRoutes } from '@bekal/core/audit/routes';
import { loanReviewRoutes } from '@bekal/core/loans/review-routes';
import { verificationRoutes } from '@bekal/core/verification/routes';
import { createAdvanceAtStage, hireEmployee } from '@bekal/dev/scenarios/employment';
import { createLoanAtStage } from '@bekal/dev/scenarios/loans';
import { createUser } from '@bekal/dev/scenarios/users';
import { expect, test } from 'vitest';
import { startTestEnvironment } from './support/environment';

const environment = await startTestEnvironment();
const reviewer = await createUser(environment, { role: 'reviewer' });
const owner = await createUser(environment, { role: 'business', businessName: 'Batik Laras' });
const disbursedLoan = await createLoanAtStage(environment, 'disbursed', { owner, reviewer });

function listEvents(query) {
  return reviewer.callRoute(auditRoutes.listAuditEvents, { query });
}

async function listActions(query) {
  return (await listEvents(query)).items.map((event) => event.action);
}

async function createOtherLoan(stage) {
  return createLoanAtStage(environment, stage, {
    owner: await createUser(environment, { role: 'business' }),
    reviewer,
  });
}

test("a loan's trail holds only its own actions, newest first", async () => {
  await createOtherLoan('review');
  expect(await listActions({ subjectId: disbursedLoan.id })).toEqual([
    'loan_disbursed',
    'loan_approved',
    'loan_review_started',
  ]);
});

test('a rejection records the reviewer, the business and the reason', async () => {
  const { id } = await createOtherLoan('review');
  await reviewer.callRoute(loanReviewRoutes.rejectLoan, {
    params: { id },
    body: { reason: 'Sales are too low' },
  });
  expect((await listEvents({})).items[0]).toMatchObject({
    action: 'loan_rejected',
    actorEmail: reviewer.email,
    subjectName: 'Toko Kenari',
    details: { amount: 10_000_000, reason: 'Sales are too low' },
  });
});

test('an approval records the terms', async () => {
  const { id, requestedTerms } = await createOtherLoan('approved');
  expect((await listEvents({ subjectId: id })).items[0].details).toMatchObject(requestedTerms);
});

test('a refused action is not recorded', async () => {
  const { id } = await createOtherLoan('review');
  await reviewer.sendRequest(loanReviewRoutes.startLoanReview, { params: { id } });
  expect(await listActions({ subjectId: id })).toEqual(['loan_review_started']);
});

test('a second approval of a salary advance names the first reviewer', async () => {
  const employer = await createUser(environment, { role: 'business' });
  const employee = await createUser(environment, { role: 'employee' });
  const params = {
    id: await createAdvanceAtStage(environment, 'review', await hireEmployee(employer, employee)),
  };
  const { requestedTerms: body } = await reviewer.callRoute(loanReviewRoutes.getReviewedLoan, {
    params,
  });
  await reviewer.callRoute(loanReviewRoutes.approveLoan, { params, body });
  const colleague = await createUser(environment, { role: 'reviewer' });
  const response = await colleague.sendRequest(loanReviewRoutes.approveLoan, { params, body });
  expect(response.body).toMatchObject({
    code: 'loan_already_handled',
    reviewerEmail: reviewer.email,
  });
});

test('opening a verification is recorded, and listing it is not', async () => {
  const applicant = await createUser(environment, { role: 'investor', verifyStatus: 'pending' });
  const { items } = await reviewer.callRoute(verificationRoutes.listVerifications, { query: {} });
  await reviewer.callRoute(verificationRoutes.getVerification, { params: { id: items[0].id } });
  expect(await listActions({ subjectId: applicant.id })).toEqual(['verification_viewed']);
});

test("an operator's command has no actor", async () => {
  const { email } = await createUser(environment, { role: 'reviewer' });
  expect((await listEvents({ search: email })).items).toMatchObject([
    { action: 'reviewer_added', actorEmail: null },
  ]);
});

test("a search matches the subject's name", async () => {
  const { items } = await listEvents({ search: 'batik laras' });
  expect(items.map((event) => event.subjectId)).toEqual(Array(3).fill(disbursedLoan.id));
});

test("a search matches the reviewer's e-mail", async () => {
  const colleague = await createUser(environment, { role: 'reviewer' });
  const { id } = await createOtherLoan('submitted');
  await colleague.callRoute(loanReviewRoutes.startLoanReview, { params: { id } });
  expect(await listActions({ search: colleague.email })).toEqual([
    'loan_review_started',
    'reviewer_added',
  ]);
});

test('a cursor continues with the older events', async () => {
  const { nextCursor } = await listEvents({ subjectId: disbursedLoan.id, limit: 2 });
  expect(await listActions({ subjectId: disbursedLoan.id, cursor: nextCursor })).toEqual([
    'loan_review_started',
  ]);
});

test('a customer is refused', async () => {
  expect((await owner.sendRequest(auditRoutes.listAuditEvents, { query: {} })).status).toBe(403);
});

test('the database refuses to delete an event', async () => {
  await expect(environment.context.db.deleteFrom('auditEvents').execute()).rejects.toThrow(
    /append-only/,
  );
});
