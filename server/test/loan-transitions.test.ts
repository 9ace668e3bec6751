import { fundingRoutes } from '@bekal/core/funding/routes';
import { loanReviewRoutes } from '@bekal/core/loans/review-routes';
import { loanRoutes } from '@bekal/core/loans/routes';
import { LOAN_STATUSES } from '@bekal/core/loans/status';
import { createUser } from '@bekal/dev/scenarios/users';
import { beforeAll, describe, expect, test } from 'vitest';
import { createLoanFixture, REASON } from './support/borrowing';
import { startTestEnvironment } from './support/environment';

const environment = await startTestEnvironment();
const reviewer = await createUser(environment, { role: 'reviewer' });
const investor = await createUser(environment, { role: 'investor', balance: 900_000_000 });

const getReason = () => REASON;
const getNextInstallment = (loan) => ({ installmentNo: loan.paidInstallmentCount + 1 });

/** An action without an `actor` is the borrower's. */
const ACTIONS = {
  startReview: { actor: reviewer, route: loanReviewRoutes.startLoanReview },
  approve: {
    actor: reviewer,
    route: loanReviewRoutes.approveLoan,
    getBody: (loan) => loan.requestedTerms,
  },
  reject: { actor: reviewer, route: loanReviewRoutes.rejectLoan, getBody: getReason },
  stop: { actor: reviewer, route: loanReviewRoutes.stopLoan, getBody: getReason },
  disburse: { actor: reviewer, route: loanReviewRoutes.disburseLoan },
  markLate: { actor: reviewer, route: loanReviewRoutes.markLoanLate, getBody: getReason },
  liftLateMark: { actor: reviewer, route: loanReviewRoutes.liftLateMark },
  markDefaulted: { actor: reviewer, route: loanReviewRoutes.markLoanDefaulted, getBody: getReason },
  fund: {
    actor: investor,
    route: fundingRoutes.fundLoan,
    getBody: ({ amount }) => ({ amount, acknowledgesRisk: true }),
  },
  accept: { route: loanRoutes.acceptLoanOffer },
  withdraw: { route: loanRoutes.withdrawLoan },
  repay: { route: loanRoutes.repayInstallment, getBody: getNextInstallment },
  payOff: { route: loanRoutes.payOffLoan, getBody: getNextInstallment },
  enableAutoPay: { route: loanRoutes.enableAutoPay },
  disableAutoPay: { route: loanRoutes.disableAutoPay },
};

const CANCELLATIONS = { stop: 'cancelled', withdraw: 'cancelled' };
const getRepaymentOutcomes = (status) => ({
  repay: status,
  payOff: 'paid',
  enableAutoPay: status,
  disableAutoPay: status,
});

/** For each status: the step that reaches it, and the status that each allowed action leads to. */
const STATUSES = {
  submitted: { outcomes: { ...CANCELLATIONS, startReview: 'review' } },
  review: {
    origin: ['submitted', 'startReview'],
    outcomes: { ...CANCELLATIONS, approve: 'approved', reject: 'rejected' },
  },
  approved: { origin: ['review', 'approve'], outcomes: { ...CANCELLATIONS, accept: 'listed' } },
  listed: { origin: ['approved', 'accept'], outcomes: { ...CANCELLATIONS, fund: 'funded' } },
  funded: { origin: ['listed', 'fund'], outcomes: { ...CANCELLATIONS, disburse: 'disbursed' } },
  disbursed: {
    origin: ['funded', 'disburse'],
    outcomes: { ...getRepaymentOutcomes('disbursed'), repay: 'repaying', markLate: 'late' },
  },
  repaying: {
    origin: ['disbursed', 'repay'],
    outcomes: { ...getRepaymentOutcomes('repaying'), markLate: 'late' },
  },
  late: {
    origin: ['repaying', 'markLate'],
    outcomes: {
      ...getRepaymentOutcomes('late'),
      liftLateMark: 'repaying',
      markDefaulted: 'defaulted',
    },
  },
  defaulted: { origin: ['late', 'markDefaulted'], outcomes: getRepaymentOutcomes('defaulted') },
  paid: { origin: ['disbursed', 'payOff'], outcomes: {} },
  rejected: { origin: ['review', 'reject'], outcomes: {} },
  cancelled: { origin: ['listed', 'withdraw'], outcomes: {} },
};

function sendAction({ owner, loan }, actionName) {
  const { actor = owner, route, getBody } = ACTIONS[actionName];
  return actor.sendRequest(route, { params: { id: loan.id }, body: getBody?.(loan) });
}

async function createLoanInStatus(status) {
  if (status === 'submitted') return createLoanFixture(environment, status, { balance: 1_000_000 });
  const [previousStatus, actionName] = STATUSES[status].origin;
  const fixture = await createLoanInStatus(previousStatus);
  await sendAction(fixture, actionName);
  const loan = await fixture.fetchLoan();
  expect(loan.status).toBe(status);
  return { ...fixture, loan };
}

function listRefusalCodes(loan, actionName) {
  if (actionName === 'fund') return [loan.agreementId ? 'listing_closed' : 'not_found'];
  return ['loan_status_conflict', 'loan_already_handled'];
}

describe.each(LOAN_STATUSES)('a loan in status %s', (status) => {
  const { outcomes } = STATUSES[status];
  let sharedFixture;

  beforeAll(async () => {
    sharedFixture = await createLoanInStatus(status);
  });

  test.each(Object.keys(ACTIONS).filter((actionName) => !outcomes[actionName]))(
    'refuses %s and stays unchanged',
    async (actionName) => {
      const response = await sendAction(sharedFixture, actionName);
      expect(response.body.code).toBeOneOf(listRefusalCodes(sharedFixture.loan, actionName));
      expect(await sharedFixture.fetchLoan()).toEqual(sharedFixture.loan);
    },
  );

  test.each(Object.entries(outcomes))(
    'allows %s, which leads to %s',
    async (actionName, expectedStatus) => {
      const fixture = await createLoanInStatus(status);
      expect((await sendAction(fixture, actionName)).status).toBe(200);
      expect((await fixture.fetchLoan()).status).toBe(expectedStatus);
    },
  );
});
