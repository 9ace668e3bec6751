import { bondRoutes } from '@bekal/core/bonds/routes';
import { placeBondOrder } from '@bekal/dev/scenarios/bonds';
import { refreshGoldPrices, tradeGold } from '@bekal/dev/scenarios/gold';
import { createLoanAtStage } from '@bekal/dev/scenarios/loans';
import { createUser } from '@bekal/dev/scenarios/users';
import { fillField, tapButton } from '../../e2e/support/actions';
import type { ScreenVisits } from '../visit';

const AMOUNT = 2_000_000_000;

/** Creates an investor who holds `AMOUNT` of each asset, and a listing of `AMOUNT`. */
async function createHoldings({ environment, users }) {
  const investor = await createUser(environment, { role: 'investor', balance: 6 * AMOUNT });
  const stakes = [{ investor, amount: AMOUNT }];
  async function createLoan(stage, businessName) {
    const owner = await createUser(environment, { role: 'business', businessName });
    return createLoanAtStage(environment, stage, { owner, stakes }, { amount: AMOUNT, tenor: 2 });
  }
  const { items } = await users.reviewer.callRoute(bondRoutes.listReviewedBondOfferings);
  const offering = items.find(({ phase }) => phase === 'open');
  await refreshGoldPrices(environment);
  return {
    investor,
    funding: await createLoan('disbursed', 'PT Samudra Logistik Indonesia Raya'),
    listing: await createLoan('listed', 'PT Mitra Bangun Persada Nusantara'),
    trade: await tradeGold(investor, { side: 'buy', idr: AMOUNT }),
    order: await placeBondOrder(investor, offering, AMOUNT),
  };
}

let sharedHoldings;

/** `:id` in `path` stands for the id of the holding `recordName`. */
async function openScreen(visit, path, recordName?) {
  sharedHoldings ??= await createHoldings(visit);
  await visit.openPath(
    sharedHoldings.investor,
    path.replace(':id', sharedHoldings[recordName]?.id),
  );
}

export const largeInvestmentVisits: ScreenVisits = {
  'large-invest-hub': (visit) => openScreen(visit, 'invest'),
  'large-portfolio': (visit) => openScreen(visit, 'portfolio'),
  'large-fundings': (visit) => openScreen(visit, 'fundings'),
  'large-funding': (visit) => openScreen(visit, 'fundings/:id', 'funding'),
  'large-fact-sheet': (visit) => openScreen(visit, 'marketplace/:id', 'listing'),
  async 'large-funding-review'(visit) {
    await openScreen(visit, 'marketplace/:id/fund', 'listing');
    await fillField(visit.page, visit.translate('common:amount'), String(AMOUNT));
    await tapButton(visit.page, visit.translate('common:continue'));
  },
  'large-gold': (visit) => openScreen(visit, 'gold'),
  'large-gold-receipt': (visit) => openScreen(visit, 'gold/trades/:id', 'trade'),
  'large-bonds': (visit) => openScreen(visit, 'bonds'),
  'large-bond-order': (visit) => openScreen(visit, 'bonds/orders/:id', 'order'),
};
