import { createUser } from '@bekal/dev/scenarios/users';
import { chooseOption, tapButton } from '../../e2e/support/actions';
import type { ScreenVisits } from '../visit';

async function openPreviousMonth({ page, openPath, translate }, user, view) {
  await openPath(user, 'reports');
  await tapButton(page, translate('common:previousMonth'));
  await chooseOption(page, translate(`reports:views.${view}`));
}

export const reportsVisits: ScreenVisits = {
  'reports-out': (visit) => openPreviousMonth(visit, visit.users.owner, 'out'),
  'reports-loan-costs': (visit) => openPreviousMonth(visit, visit.users.owner, 'loanCosts'),
  'reports-returns': (visit) => openPreviousMonth(visit, visit.users.investor, 'returns'),
  async 'reports-entries'(visit) {
    await openPreviousMonth(visit, visit.users.owner, 'out');
    await tapButton(visit.page, /^Transfer/);
  },
  'reports-outlook': ({ users, openPath }) => openPath(users.owner, 'outlook'),
  async 'reports-empty'({ environment, openPath }) {
    await openPath(await createUser(environment, { role: 'business' }), 'reports');
  },
};
