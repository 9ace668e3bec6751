import { cardRoutes } from '@bekal/core/cards/routes';
import { chargeCard, createCard } from '@bekal/dev/scenarios/cards';
import { createUser } from '@bekal/dev/scenarios/users';
import { enterPin, fillField, findText, tapButton } from '../../e2e/support/actions';
import type { ScreenVisits } from '../visit';

async function openSampleCard({ users, openPath }, pathSuffix = '') {
  const { items } = await users.owner.callRoute(cardRoutes.listCards);
  await openPath(users.owner, `cards/${items[0].id}${pathSuffix}`);
}

/** Creates another owner, with a long label and large amounts, so that the sample data stays unchanged. */
async function createLargeCard({ environment }, balance = 95_000_000) {
  const owner = await createUser(environment, { role: 'business', balance: 2_000_000_000 });
  const label = 'Tunjangan karyawan cabang Surabaya Timur';
  const { id } = await createCard(owner, { label, purpose: 'employee_benefit', balance });
  return { owner, id };
}

export const cardsVisits: ScreenVisits = {
  'cards-list': ({ users, openPath }) => openPath(users.owner, 'cards'),
  'cards-empty': async ({ environment, openPath }) =>
    openPath(await createUser(environment, { role: 'business' }), 'cards'),
  'cards-new': ({ users, openPath }) => openPath(users.owner, 'cards/new'),
  'cards-detail': (visit) => openSampleCard(visit),
  async 'cards-credentials'(visit) {
    await openSampleCard(visit);
    await tapButton(visit.page, visit.translate('cards:actions.reveal'));
    await enterPin(visit.page);
    await findText(visit.page, /^9990 01/).waitFor();
  },
  async 'cards-delete'(visit) {
    await openSampleCard(visit);
    await tapButton(visit.page, visit.translate('cards:deletion.open'));
    await visit.page.getByRole('dialog').waitFor();
  },
  async 'cards-top-up'(visit) {
    await openSampleCard(visit, '/top-up');
    await fillField(visit.page, visit.translate('common:amount'), '1000000');
  },
  async 'cards-top-up-cap'(visit) {
    const { owner, id } = await createLargeCard(visit);
    await visit.openPath(owner, `cards/${id}/top-up`);
    await fillField(visit.page, visit.translate('common:amount'), '6000000');
  },
  async 'cards-top-up-result'(visit) {
    const { owner, id } = await createLargeCard(visit);
    await visit.openPath(owner, `cards/${id}/top-up`);
    await fillField(visit.page, visit.translate('common:amount'), '5000000');
    await tapButton(visit.page, visit.translate('cards:topUp.confirm'));
    await enterPin(visit.page);
    await findText(visit.page, visit.translate('cards:topUp.done')).waitFor();
    await visit.page.getByRole('dialog').waitFor({ state: 'hidden' });
  },
  async 'cards-move-back'(visit) {
    await openSampleCard(visit, '/move-back');
    await fillField(visit.page, visit.translate('common:amount'), '500000');
  },
  async 'cards-frozen'(visit) {
    const { owner, id } = await createLargeCard(visit, 100_000_000);
    await owner.callRoute(cardRoutes.freezeCard, { params: { id } });
    await chargeCard(visit.environment, id, { amount: 2_000_000_000 });
    await visit.openPath(owner, `cards/${id}`);
  },
  async 'cards-deleted'(visit) {
    const { owner, id } = await createLargeCard(visit, 0);
    await owner.callRoute(cardRoutes.deleteCard, { params: { id } });
    await visit.openPath(owner, `cards/${id}`);
  },
};
