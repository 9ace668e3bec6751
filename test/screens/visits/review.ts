import { loanReviewRoutes } from '@bekal/core/loans/review-routes';
import { verificationRoutes } from '@bekal/core/verification/routes';
import { createAdvanceAtStage, hireEmployee } from '@bekal/dev/scenarios/employment';
import { createLoanAtStage } from '@bekal/dev/scenarios/loans';
import { createUser } from '@bekal/dev/scenarios/users';
import { enterPin, tapButton } from '../../e2e/support/actions';
import type { ScreenVisits } from '../visit';

async function selectApplicant({ users, openPath }, matches, idPrefix = '?selected=') {
  const { items } = await users.reviewer.callRoute(verificationRoutes.listVerifications, {
    query: {},
  });
  await openPath(users.reviewer, `review/verifications${idPrefix}${items.find(matches).id}`);
}

async function openFirstLoan({ users, openPath }, queue, matches = () => true) {
  const { items } = await users.reviewer.callRoute(loanReviewRoutes.listLoanQueue, {
    query: { queue },
  });
  await openPath(users.reviewer, `review/loans?queue=${queue}&selected=${items.find(matches).id}`);
}

/** Opens the loan of `businessName` in `queue`, and creates it at `stage` if there is none. */
async function openOwnLoan(
  { environment, users, openPath },
  { queue, stage, businessName, ...application },
) {
  const { reviewer } = users;
  const { items } = await reviewer.callRoute(loanReviewRoutes.listLoanQueue, {
    query: { queue, search: businessName },
  });
  let loan = items[0];
  if (!loan) {
    const owner = await createUser(environment, {
      role: 'business',
      name: 'Ratna Dewi',
      businessName,
    });
    loan = await createLoanAtStage(environment, stage, { owner, reviewer }, application);
  }
  await openPath(reviewer, `review/loans?queue=${queue}&selected=${loan.id}`);
}

const IN_REVIEW = { queue: 'applications', stage: 'review' };
const FUNDED = { queue: 'disbursement', stage: 'funded' };
const CASH_APPLICATION = {
  ...IN_REVIEW,
  businessName: 'Konveksi Anggrek',
  amount: 150_000_000,
  tenor: 3,
};

async function openDisbursementSheet(visit) {
  await openOwnLoan(visit, { ...FUNDED, businessName: 'Kopi Lereng', amount: 40_000_000 });
  await tapButton(visit.page, visit.translate('review:loan.decisions.disburse.button'));
  await visit.page.getByRole('dialog').waitFor();
}

export const reviewVisits: ScreenVisits = {
  'review-overview': ({ users, openPath }) => openPath(users.reviewer, 'review/overview'),
  'review-verifications': ({ users, openPath }) => openPath(users.reviewer, 'review/verifications'),
  'review-verification': (visit) => selectApplicant(visit, (item) => item.isIdNumberInUse),
  'review-verification-alone': (visit) =>
    selectApplicant(visit, (item) => item.role === 'business', '/'),
  async 'review-verification-enlarged'(visit) {
    const { page, translate } = visit;
    await selectApplicant(visit, (item) => item.role === 'business');
    await tapButton(
      page,
      translate('review:verification.enlarge', { label: translate('documents:kinds.id_photo') }),
    );
  },
  'review-applications': ({ users, openPath }) => openPath(users.reviewer, 'review/loans'),
  async 'review-no-match'({ users, openPath, page, translate }) {
    await openPath(users.reviewer, 'review/loans');
    await page.getByRole('searchbox').fill('xyz');
    await page.getByText(translate('review:noMatch.title')).waitFor();
  },
  'review-application': (visit) => openOwnLoan(visit, CASH_APPLICATION),
  'review-invoice': (visit) =>
    openOwnLoan(visit, {
      ...IN_REVIEW,
      businessName: 'CV Karya Logam',
      product: 'invoice',
      amount: 32_000_000,
    }),
  async 'review-salary-advance'({ environment, users, openPath }) {
    const owner = await createUser(environment, {
      role: 'business',
      businessName: 'Laundry Bersih',
    });
    const employee = await createUser(environment, { role: 'employee', name: 'Andi Saputra' });
    const id = await createAdvanceAtStage(
      environment,
      'review',
      await hireEmployee(owner, employee),
    );
    await openPath(users.reviewer, `review/loans/${id}`);
  },
  'review-submitted': (visit) =>
    openFirstLoan(visit, 'applications', (loan) => loan.status === 'submitted'),
  async 'review-rejection'(visit) {
    await openOwnLoan(visit, CASH_APPLICATION);
    await tapButton(visit.page, visit.translate('review:loan.decisions.reject.button'));
    await visit.page.getByRole('dialog').waitFor();
  },
  'review-second-reviewer': (visit) =>
    openOwnLoan(visit, {
      ...FUNDED,
      businessName: 'PT Pangan Nusantara Sejahtera Abadi',
      amount: 2_000_000_000,
    }),
  'review-disbursement': openDisbursementSheet,
  async 'review-disbursed'(visit) {
    const { page, translate } = visit;
    await openDisbursementSheet(visit);
    await tapButton(page, translate('review:loan.disbursement.confirm'));
    await enterPin(page);
    await page.getByText(translate('review:loan.disbursement.done')).waitFor();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  },
  'review-overdue': (visit) => openFirstLoan(visit, 'overdue'),
  'review-closed': (visit) => openFirstLoan(visit, 'closed'),
  'review-operations': ({ users, openPath }) => openPath(users.reviewer, 'review/operations'),
  'review-audit': ({ users, openPath }) => openPath(users.reviewer, 'review/audit'),
  'review-profile': ({ users, openPath }) => openPath(users.reviewer, 'profile'),
};
