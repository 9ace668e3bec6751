import { bondRoutes } from '@bekal/core/bonds/routes';
import { placeBondOrder } from '@bekal/dev/scenarios/bonds';
import { createUser } from '@bekal/dev/scenarios/users';
import { chooseOption, enterPin, fillField, findText, tapButton } from '../../e2e/support/actions';
import type { ScreenVisits } from '../visit';

const AMOUNT = 10_000_000;

function createInvestor({ environment }) {
  return createUser(environment, { role: 'investor', balance: 25_000_000 });
}

async function findOffering({ users }, phase) {
  const { items } = await users.reviewer.callRoute(bondRoutes.listReviewedBondOfferings);
  return items.find((offering) => offering.phase === phase);
}

async function openOrder({ users, openPath }, phase) {
  const { items } = await users.investor.callRoute(bondRoutes.listBondOrders);
  const order = items.findLast(({ offering }) => offering.phase === phase);
  await openPath(users.investor, `bonds/orders/${order.id}`);
}

async function openClosedOffering(visit) {
  const { id } = await findOffering(visit, 'closed');
  await visit.openPath(visit.users.reviewer, `review/bonds/offerings/${id}`);
}

async function enterOrderAmount(visit, user) {
  const { id } = await findOffering(visit, 'open');
  await visit.openPath(user, `bonds/offerings/${id}/order`);
  await fillField(visit.page, visit.translate('common:amount'), String(AMOUNT));
}

async function reviewOrder(visit, user) {
  await enterOrderAmount(visit, user);
  await tapButton(visit.page, visit.translate('common:continue'));
}

async function openSheet({ page, translate }, buttonKey) {
  await tapButton(page, translate(buttonKey));
  await page.getByRole('dialog').waitFor();
}

export const bondsVisits: ScreenVisits = {
  'bonds-offerings': ({ users, openPath }) => openPath(users.investor, 'bonds'),
  async 'bonds-holdings'({ page, users, openPath, translate }) {
    await openPath(users.investor, 'bonds');
    await chooseOption(page, translate('bonds:views.active'));
  },
  async 'bonds-empty'({ page, users, openPath, translate }) {
    await openPath(users.owner, 'bonds');
    await chooseOption(page, translate('bonds:views.active'));
  },
  async 'bonds-offering'(visit) {
    const { id } = await findOffering(visit, 'open');
    await visit.openPath(visit.users.investor, `bonds/offerings/${id}`);
  },
  'bonds-purchase': (visit) => enterOrderAmount(visit, visit.users.investor),
  'bonds-purchase-review': (visit) => reviewOrder(visit, visit.users.investor),
  async 'bonds-purchase-result'(visit) {
    const { page, translate } = visit;
    await reviewOrder(visit, await createInvestor(visit));
    await tapButton(page, translate('bonds:purchase.confirm', { amount: AMOUNT }));
    await enterPin(page);
    await findText(page, translate('bonds:purchase.done')).waitFor();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  },
  'bonds-order-allotted': (visit) => openOrder(visit, 'allotted'),
  'bonds-order-placed': (visit) => openOrder(visit, 'open'),
  async 'bonds-order-cancellation'(visit) {
    await openOrder(visit, 'open');
    await openSheet(visit, 'bonds:order.cancel');
  },
  async 'bonds-order-cancelled'(visit) {
    const investor = await createInvestor(visit);
    const { id } = await placeBondOrder(investor, await findOffering(visit, 'open'), AMOUNT);
    await investor.callRoute(bondRoutes.cancelBondOrder, { params: { id } });
    await visit.openPath(investor, `bonds/orders/${id}`);
  },
  'bonds-operations': ({ users, openPath }) => openPath(users.reviewer, 'review/bonds'),
  'bonds-operations-new': ({ users, openPath }) => openPath(users.reviewer, 'review/bonds/new'),
  'bonds-operations-offering': openClosedOffering,
  async 'bonds-operations-allotment'(visit) {
    await openClosedOffering(visit);
    await openSheet(visit, 'bonds:operations.allot');
  },
  async 'bonds-operations-cancellation'(visit) {
    await openClosedOffering(visit);
    await openSheet(visit, 'bonds:operations.cancel');
  },
};
