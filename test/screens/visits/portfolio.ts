import { fundingRoutes } from '@bekal/core/funding/routes';
import { createUser } from '@bekal/dev/scenarios/users';
import type { ScreenVisits } from '../visit';

async function openAsNewInvestor({ environment, openPath }, path) {
  await openPath(await createUser(environment, { role: 'investor' }), path);
}

async function openFunding({ users, openPath }, status) {
  const { items } = await users.investor.callRoute(fundingRoutes.listPositions, { query: {} });
  await openPath(users.investor, `fundings/${items.find((item) => item.status === status).id}`);
}

export const portfolioVisits: ScreenVisits = {
  'portfolio-hub': ({ users, openPath }) => openPath(users.investor, 'invest'),
  'portfolio-hub-empty': (visit) => openAsNewInvestor(visit, 'invest'),
  'portfolio-overview': ({ users, openPath }) => openPath(users.investor, 'portfolio'),
  'portfolio-owner': ({ users, openPath }) => openPath(users.owner, 'portfolio'),
  'portfolio-empty': (visit) => openAsNewInvestor(visit, 'portfolio'),
  'portfolio-fundings': ({ users, openPath }) => openPath(users.investor, 'fundings'),
  'portfolio-fundings-empty': (visit) => openAsNewInvestor(visit, 'fundings'),
  'portfolio-funding-listed': (visit) => openFunding(visit, 'listed'),
  'portfolio-funding-repaying': (visit) => openFunding(visit, 'repaying'),
  'portfolio-funding-defaulted': (visit) => openFunding(visit, 'defaulted'),
  'portfolio-funding-paid': (visit) => openFunding(visit, 'paid'),
  'portfolio-funding-cancelled': (visit) => openFunding(visit, 'cancelled'),
};
