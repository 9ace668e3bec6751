import { loanRoutes } from '@bekal/core/loans/routes';
import { tapButton } from '../../e2e/support/actions';
import type { ScreenVisits } from '../visit';

async function openOutstandingLoan({ users, openPath }, pathSuffix = '') {
  const { items } = await users.owner.callRoute(loanRoutes.listLoans, {
    query: { group: 'outstanding' },
  });
  await openPath(
    users.owner,
    `loans/${items.find((loan) => loan.product === 'cash').id}${pathSuffix}`,
  );
}

export const loansVisits: ScreenVisits = {
  'loans-hub': ({ users, openPath }) => openPath(users.owner, 'borrow'),
  'loans-simulator': ({ users, openPath }) => openPath(users.owner, 'simulator'),
  'loans-application': ({ users, openPath }) => openPath(users.owner, 'apply'),
  'loans-list': ({ users, openPath }) => openPath(users.owner, 'loans'),
  'loans-repaying': (visit) => openOutstandingLoan(visit),
  async 'loans-pin'(visit) {
    await openOutstandingLoan(visit, '/repay');
    await tapButton(visit.page, /Rp/);
    await visit.page.getByRole('dialog').waitFor();
  },
};
