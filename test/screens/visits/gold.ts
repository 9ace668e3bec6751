import { goldRoutes } from '@bekal/core/gold/routes';
import { refreshGoldPrices, setGoldPrices } from '@bekal/dev/scenarios/gold';
import { createUser } from '@bekal/dev/scenarios/users';
import { fillField, findButton, findText, tapButton } from '../../e2e/support/actions';
import type { ScreenVisits } from '../visit';

async function openWhileTrading({ environment, openPath }, user, path) {
  await refreshGoldPrices(environment);
  await openPath(user, path);
}

async function enterPurchaseAmount(visit, amount = '2500000') {
  await openWhileTrading(visit, visit.users.investor, 'gold/buy');
  await fillField(visit.page, visit.translate('common:amount'), amount);
}

async function reviewPurchase(visit, amount?) {
  await enterPurchaseAmount(visit, amount);
  await tapButton(visit.page, visit.translate('common:continue'));
  await visit.page.getByRole('timer').waitFor();
}

export const goldVisits: ScreenVisits = {
  'gold-holding': (visit) => openWhileTrading(visit, visit.users.investor, 'gold'),
  'gold-empty': async (visit) =>
    openWhileTrading(visit, await createUser(visit.environment, { role: 'investor' }), 'gold'),
  'gold-purchase': (visit) => enterPurchaseAmount(visit),
  'gold-purchase-review': (visit) => reviewPurchase(visit),
  'gold-purchase-above-balance': (visit) => reviewPurchase(visit, '2000000000'),
  'gold-sale': (visit) => openWhileTrading(visit, visit.users.investor, 'gold/sell'),
  async 'gold-sale-requote'(visit) {
    const { page, environment, users, translate } = visit;
    await openWhileTrading(visit, users.investor, 'gold/sell');
    const sellAllButton = findButton(page, translate('gold:form.sellAll'));
    await sellAllButton.waitFor();
    await setGoldPrices(environment, { buyPrice: 1_196_000, sellPrice: 1_160_000 });
    await sellAllButton.click();
    await findText(page, translate('gold:quote.movedTitle')).waitFor();
    await setGoldPrices(environment);
  },
  'gold-history': ({ users, openPath }) => openPath(users.investor, 'gold/trades'),
  async 'gold-receipt'({ users, openPath }) {
    const { items } = await users.investor.callRoute(goldRoutes.listGoldTrades);
    await openPath(users.investor, `gold/trades/${items.find(({ side }) => side === 'sell').id}`);
  },
  'gold-operations': (visit) => openWhileTrading(visit, visit.users.reviewer, 'review/gold'),
  async 'gold-operations-jump'({ page, users, openPath, translate }) {
    await openPath(users.reviewer, 'review/gold');
    await fillField(page, translate('gold:buyPrice'), '1400000');
    await tapButton(page, translate('gold:operations.publish'));
    await findButton(page, translate('gold:operations.confirmJump')).waitFor();
  },
};
