import { loanReviewRoutes } from '@bekal/core/loans/review-routes';
import { loanRoutes } from '@bekal/core/loans/routes';
import { notificationRoutes } from '@bekal/core/notifications/routes';
import { createLoanAtStage } from '@bekal/dev/scenarios/loans';
import { createUser, getDefaultReviewer } from '@bekal/dev/scenarios/users';

export const REASON = { reason: 'The shop has closed' };

/** Creates an owner with one loan at `stage`, and helpers that act on that loan. */
export async function createLoanFixture(
  environment,
  stage,
  { balance = 0, owner: existingOwner, stakes, ...application } = {},
) {
  const owner = existingOwner ?? (await createUser(environment, { role: 'business', balance }));
  const reviewer = await getDefaultReviewer(environment);
  const loan = await createLoanAtStage(
    environment,
    stage,
    { owner, reviewer, stakes },
    application,
  );
  const params = { id: loan.id };
  return {
    owner,
    reviewer,
    loan,
    params,
    fetchLoan: () => owner.callRoute(loanRoutes.getLoan, { params }),
    repayInstallment: (installmentNo) =>
      owner.callRoute(loanRoutes.repayInstallment, { params, body: { installmentNo } }),
    payOffLoan: (installmentNo = 1) =>
      owner.callRoute(loanRoutes.payOffLoan, { params, body: { installmentNo } }),
    markLate: () => reviewer.callRoute(loanReviewRoutes.markLoanLate, { params, body: REASON }),
  };
}

export function normalizeSpaces(text) {
  return text.replace(/\s+/g, ' ');
}

/** Returns the titles of the user's notifications about `loanId`, oldest first. */
export async function listInboxTitles(environment, user, loanId, topic?) {
  await environment.worker.drainJobs();
  const { items } = await user.callRoute(notificationRoutes.listInbox, { query: { limit: 100 } });
  return items
    .filter((item) => item.target.id === loanId && (!topic || item.topic === topic))
    .map(({ title }) => normalizeSpaces(title))
    .reverse();
}

export async function listMail(environment, user) {
  await environment.worker.drainJobs();
  return environment.inbox.messages
    .filter(({ to }) => to === user.email)
    .map(({ subject, text }) => ({ subject: normalizeSpaces(subject), text }));
}
