import { addDays } from '@bekal/core/dates/calendar';
import { loanRoutes } from '@bekal/core/loans/routes';
import { LOAN_STATUSES } from '@bekal/core/loans/status';
import { createLoanAtStage } from '@bekal/dev/scenarios/loans';
import { createUser, loadTestUser } from '@bekal/dev/scenarios/users';
import { getToday } from '@bekal/server/platform/clock';
import { chooseOption, fillField, findText, tapButton } from '../../e2e/support/actions';
import type { ScreenVisits } from '../visit';

/** Opens the oldest cash or invoice loan in `status`, signed in as its borrower. */
async function openLoan({ environment, openPath }, status, pathSuffix = '') {
  const loan = await environment.context.db
    .selectFrom('loans')
    .select(['id', 'borrowerId'])
    .where('status', '=', status)
    .where('product', '<>', 'salary')
    .orderBy('submittedAt')
    .executeTakeFirstOrThrow();
  await openPath(await loadTestUser(environment, loan.borrowerId), `loans/${loan.id}${pathSuffix}`);
}

async function openAsNewOwner({ environment, openPath }, path) {
  await openPath(await createUser(environment, { role: 'business' }), path);
}

/** Restarts a withdrawn invoice application, and continues to step `stepNumber`. */
async function openInvoiceApplication({ environment, openPath, page, translate }, stepNumber) {
  const owner = await createUser(environment, { role: 'business' });
  const { id } = await createLoanAtStage(
    environment,
    'submitted',
    { owner },
    {
      product: 'invoice',
      amount: 2_000_000_000,
      invoiceValue: 2_500_000_000,
      invoiceDue: addDays(getToday(environment.clock), 75),
    },
  );
  await owner.callRoute(loanRoutes.withdrawLoan, { params: { id } });
  await openPath(owner, `loans/${id}`);
  await tapButton(page, translate('loanPage:startAgain'));
  for (let step = 1; step <= stepNumber; step += 1) {
    await page
      .getByRole('group', { name: translate('common:stepPosition', { step, stepCount: 4 }) })
      .waitFor();
    if (step < stepNumber) await tapButton(page, translate('common:continue'));
  }
}

async function openSimulator({ users, openPath, page, translate }, product) {
  await openPath(users.owner, 'simulator');
  await chooseOption(page, translate(`loans:shortProducts.${product}`));
}

export const loansVisits: ScreenVisits = {
  ...Object.fromEntries(
    LOAN_STATUSES.map((status) => [`loans-${status}`, (visit) => openLoan(visit, status)]),
  ),
  'loans-hub': ({ users, openPath }) => openPath(users.owner, 'borrow'),
  'loans-hub-empty': (visit) => openAsNewOwner(visit, 'borrow'),
  'loans-list': ({ users, openPath }) => openPath(users.owner, 'loans'),
  'loans-list-empty': (visit) => openAsNewOwner(visit, 'loans'),
  'loans-simulator': (visit) => openSimulator(visit, 'cash'),
  'loans-simulator-salary': (visit) => openSimulator(visit, 'salary'),
  async 'loans-simulator-terms'(visit) {
    await openSimulator(visit, 'invoice');
    await fillField(visit.page, visit.translate('common:amount'), '2000000000');
    await tapButton(visit.page, visit.translate('borrowing:simulator.adjustTerms'));
  },
  'loans-application': (visit) => openAsNewOwner(visit, 'apply'),
  'loans-application-invoice': (visit) => openInvoiceApplication(visit, 1),
  async 'loans-application-limit'(visit) {
    await openInvoiceApplication(visit, 2);
    await fillField(visit.page, visit.translate('common:amount'), '2000000001');
  },
  'loans-application-documents': (visit) => openInvoiceApplication(visit, 3),
  async 'loans-application-saved-statements'({ users, openPath, page, translate }) {
    await openPath(users.owner, 'apply');
    await fillField(page, translate('common:amount'), '20000000');
    await fillField(page, translate('loans:purpose'), 'A delivery motorbike');
    await tapButton(page, translate('common:continue'));
    await findText(page, /saved statement|berkas tersimpan/).waitFor();
  },
  'loans-application-review': (visit) => openInvoiceApplication(visit, 4),
  async 'loans-withdraw'(visit) {
    await openLoan(visit, 'listed');
    await tapButton(visit.page, visit.translate('loanPage:withdraw.label'));
    await findText(visit.page, visit.translate('loanPage:withdraw.question')).waitFor();
  },
  async 'loans-auto-pay'(visit) {
    await openLoan(visit, 'late');
    await visit.page.getByRole('switch').click();
    await findText(visit.page, visit.translate('loanPage:autoPay.question')).waitFor();
  },
  'loans-repayment': (visit) => openLoan(visit, 'repaying', '/repay'),
  'loans-payoff-short-balance': (visit) => openLoan(visit, 'defaulted', '/pay-off'),
  'loans-receipt': (visit) => openLoan(visit, 'repaying', '/receipts/1'),
  async 'loans-pin'(visit) {
    await openLoan(visit, 'repaying', '/repay');
    await tapButton(visit.page, /Rp/);
    await visit.page.getByRole('dialog').waitFor();
  },
};
