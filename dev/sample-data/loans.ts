import { addDays } from '@bekal/core/dates/calendar';
import { loanReviewRoutes } from '@bekal/core/loans/review-routes';
import { loanRoutes } from '@bekal/core/loans/routes';
import type { LoanDetail } from '@bekal/core/loans/schemas';
import type { Rupiah } from '@bekal/core/money/rupiah';
import { getToday } from '@bekal/server/platform/clock';
import { fundLoan, prepareApplication, repayNextInstallment } from '../scenarios/loans';
import { createUser, type TestUser } from '../scenarios/users';
import { LOAN_HISTORIES, type LoanHistory, type LoanStepName } from './loan-histories';
import { HISTORY_DAY_COUNT, type Timeline } from './timeline';

const INVOICE_TERM_DAYS = 58;
const CO_INVESTOR = { role: 'investor', name: 'Hendra Gunawan', balance: 900_000_000 } as const;

interface StepContext {
  users: Timeline['users'];
  history: LoanHistory;
  owner: TestUser;
  /** Funds whatever the main investor does not. */
  coInvestor: TestUser;
  loan: LoanDetail;
  params: { id: string };
}

async function fundUpTo(
  investor: TestUser,
  { loan }: StepContext,
  maxAmount: Rupiah,
): Promise<void> {
  // An auto-funding plan may already have taken part of the loan.
  const amount = Math.min(maxAmount, loan.amount - loan.fundedAmount);
  if (amount > 0) await fundLoan(investor, loan.id, amount);
}

const STEP_FUNCTIONS: Record<LoanStepName, (context: StepContext) => Promise<unknown>> = {
  review: ({ users, params }) =>
    users.reviewer.callRoute(loanReviewRoutes.startLoanReview, { params }),
  approve: ({ users, params, loan, history }) =>
    users.reviewer.callRoute(loanReviewRoutes.approveLoan, {
      params,
      body: { ...loan.requestedTerms, ...history.offeredTerms },
    }),
  reject: ({ users, params, history }) =>
    users.secondReviewer.callRoute(loanReviewRoutes.rejectLoan, {
      params,
      body: { reason: history.reason ?? '' },
    }),
  accept: ({ owner, params }) => owner.callRoute(loanRoutes.acceptLoanOffer, { params }),
  stake: (context) => fundUpTo(context.users.investor, context, context.history.stake ?? 0),
  fill: (context) => fundUpTo(context.coInvestor, context, context.loan.amount),
  disburse: ({ users, params }) =>
    users.secondReviewer.callRoute(loanReviewRoutes.disburseLoan, { params }),
  enableAutoPay: ({ owner, params }) => owner.callRoute(loanRoutes.enableAutoPay, { params }),
  repay: ({ owner, params }) => repayNextInstallment(owner, params.id),
};

/** Returns a function that starts `create` on its first call and shares the result afterwards. */
function memoizeAsync<Value>(create: () => Promise<Value>): () => Promise<Value> {
  let result: Promise<Value> | undefined;
  return () => (result ??= create());
}

function scheduleHistory(
  { environment, users, scheduleStep }: Timeline,
  history: LoanHistory,
  getCoInvestor: () => Promise<TestUser>,
): void {
  const getApplication = memoizeAsync(async () => {
    const { borrower, application } = history;
    const owner = borrower
      ? await createUser(environment, { role: 'business', ...borrower })
      : users.owner;
    const body = await prepareApplication(environment, owner, {
      ...application,
      ...(application.invoiceNo && {
        invoiceDue: addDays(getToday(environment.clock), INVOICE_TERM_DAYS),
      }),
    });
    const { id } = await owner.callRoute(loanRoutes.applyForLoan, { body });
    return { owner, params: { id } };
  });
  scheduleStep(history.appliedDaysAgo, getApplication);
  for (const [stepName, daysAgoValues] of Object.entries(history.daysAgoByStep)) {
    for (const daysAgo of [daysAgoValues].flat()) {
      scheduleStep(daysAgo, async () => {
        const { owner, params } = await getApplication();
        const loan = await owner.callRoute(loanRoutes.getLoan, { params });
        const coInvestor = await getCoInvestor();
        await STEP_FUNCTIONS[stepName as LoanStepName]({
          users,
          history,
          owner,
          coInvestor,
          loan,
          params,
        });
      });
    }
  }
}

export function scheduleLoanSamples(timeline: Timeline): void {
  const getCoInvestor = memoizeAsync(() => createUser(timeline.environment, CO_INVESTOR));
  timeline.scheduleStep(HISTORY_DAY_COUNT, getCoInvestor);
  for (const history of LOAN_HISTORIES) scheduleHistory(timeline, history, getCoInvestor);
}
