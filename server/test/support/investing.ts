import { fundingRoutes } from '@bekal/core/funding/routes';
import { createLoanAtStage } from '@bekal/dev/scenarios/loans';
import { createUser } from '@bekal/dev/scenarios/users';
import { advanceDays } from './clock';

export function createInvestor(environment, options = {}) {
  return createUser(environment, { role: 'investor', balance: 50_000_000, ...options });
}

/** Lists a loan of a new business: by default 10,000,000 for 3 months at 18%, which yields 8.98%. */
export async function listLoan(
  environment,
  { grade = 'A', ownerOptions = {}, ...application } = {},
) {
  const owner = await createUser(environment, {
    role: 'business',
    balance: 1_000_000,
    ...ownerOptions,
  });
  const loan = await createLoanAtStage(
    environment,
    'listed',
    { owner },
    { tenor: 3, annualRate: '18', ...application },
  );
  // Set directly, so that these tests do not depend on the scoring model.
  await environment.context.db
    .updateTable('loans')
    .set({ grade })
    .where('id', '=', loan.id)
    .execute();
  return { ...loan, owner, params: { id: loan.id } };
}

export function requestFunding(investor, { params }, amount) {
  return investor.sendRequest(fundingRoutes.fundLoan, {
    params,
    body: { amount, acknowledgesRisk: true },
  });
}

export function expireAllListings(environment) {
  return advanceDays(environment, 15);
}
