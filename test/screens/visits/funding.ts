import { fundingRoutes } from '@bekal/core/funding/routes';
import { createUser } from '@bekal/dev/scenarios/users';
import { enterPin, fillField, findText, tapButton } from '../../e2e/support/actions';
import type { ScreenVisits } from '../visit';

function createNewInvestor({ environment }) {
  return createUser(environment, { role: 'investor', balance: 5_000_000 });
}

async function openListing({ users, openPath }, pathSuffix = '', user = users.investor) {
  const { items } = await user.callRoute(fundingRoutes.listListings, {
    query: { search: 'Katering Rasa' },
  });
  await openPath(user, `marketplace/${items[0].id}${pathSuffix}`);
}

async function enterAmount(visit, amountText, user?) {
  await openListing(visit, '/fund', user);
  await fillField(visit.page, visit.translate('common:amount'), amountText);
}

async function reviewFirstFunding(visit) {
  await enterAmount(visit, '100000', await createNewInvestor(visit));
  await tapButton(visit.page, visit.translate('common:continue'));
}

async function reviewPlan(visit, amountText, minYieldText) {
  const { page, translate } = visit;
  await visit.openPath(await createNewInvestor(visit), 'auto-funding/new');
  await fillField(page, translate('autoFunding:settings.amount'), amountText);
  await fillField(page, translate('autoFunding:form.minYield'), minYieldText);
  await tapButton(page, translate('autoFunding:form.preview'));
  await findText(page, translate('autoFunding:preview.title')).waitFor();
}

async function confirmWithPin(page, buttonName, resultText) {
  await tapButton(page, buttonName);
  await enterPin(page);
  await findText(page, resultText).waitFor();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** No sample loan yields 14%, so the plan funds nothing. */
async function startIdlePlan(visit) {
  const { page, translate } = visit;
  await reviewPlan(visit, '2000000', '14');
  await page.getByRole('checkbox').click();
  await confirmWithPin(
    page,
    translate('autoFunding:form.confirm'),
    translate('autoFunding:result.heading'),
  );
}

async function openSheet({ page, users, openPath }, path, buttonName) {
  await openPath(users.investor, path);
  await tapButton(page, buttonName);
  await page.getByRole('dialog').waitFor();
}

export const fundingVisits: ScreenVisits = {
  'funding-marketplace': ({ users, openPath }) => openPath(users.investor, 'marketplace'),
  'funding-filters': (visit) =>
    openSheet(visit, 'marketplace', visit.translate('funding:filters.title')),
  'funding-tkb90': (visit) => openSheet(visit, 'marketplace', /^TKB90/),
  async 'funding-no-match'({ page, users, openPath, translate }) {
    await openPath(users.investor, 'marketplace');
    await page.getByRole('searchbox').fill('helikopter');
    await findText(page, translate('funding:marketplace.noMatch.title')).waitFor();
  },
  'funding-fact-sheet': (visit) => openListing(visit),
  'funding-amount': (visit) => enterAmount(visit, '5000000'),
  'funding-review': reviewFirstFunding,
  async 'funding-receipt'(visit) {
    const { page, translate } = visit;
    await reviewFirstFunding(visit);
    await page.getByRole('checkbox').click();
    await confirmWithPin(
      page,
      translate('funding:form.confirm', { amount: 100_000 }),
      translate('funding:result.open'),
    );
  },
  'funding-plan': ({ users, openPath }) => openPath(users.investor, 'auto-funding'),
  'funding-plan-introduction': ({ users, openPath }) => openPath(users.owner, 'auto-funding'),
  'funding-plan-settings': ({ users, openPath }) => openPath(users.owner, 'auto-funding/new'),
  'funding-plan-review': (visit) => reviewPlan(visit, '5000000', '4'),
  'funding-plan-no-match': (visit) => reviewPlan(visit, '500000', '14'),
  'funding-plan-started': startIdlePlan,
  'funding-plan-ranking': (visit) =>
    openSheet(visit, 'auto-funding', visit.translate('autoFunding:ranking.title')),
  'funding-plan-stop': (visit) =>
    openSheet(visit, 'auto-funding', visit.translate('autoFunding:stop.action')),
  async 'funding-plan-stopped'(visit) {
    const { page, translate } = visit;
    await startIdlePlan(visit);
    await tapButton(page, translate('autoFunding:result.open'));
    await tapButton(page, translate('autoFunding:stop.action'));
    await confirmWithPin(
      page,
      translate('autoFunding:stop.confirm'),
      translate('autoFunding:stop.done'),
    );
  },
};
