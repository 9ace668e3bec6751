import { transferRoutes } from '@bekal/core/transfers/routes';
import { savePayee, sendTransfer } from '@bekal/dev/scenarios/transfers';
import { createUser } from '@bekal/dev/scenarios/users';
import { chooseOption, fillField, findText, tapButton } from '../../e2e/support/actions';
import type { ScreenVisits } from '../visit';

function createSender({ environment }, balance?) {
  return createUser(environment, { role: 'business', balance });
}

async function openSheet({ page }, buttonName) {
  await tapButton(page, buttonName);
  await page.getByRole('dialog').waitFor();
}

function openPicker(visit, labelKey) {
  return openSheet(visit, new RegExp(`^${visit.translate(labelKey)}, `));
}

async function openBankPicker(visit) {
  await visit.openPath(await createSender(visit), 'send/new');
  await openPicker(visit, 'transfers:fields.bank');
}

async function fillAmount(visit, { mode, amount, balance = 48_250_000 }) {
  const sender = await createSender(visit, balance);
  const payee = await savePayee(sender);
  await visit.openPath(sender, `send/${payee.id}?mode=${mode}`);
  await fillField(visit.page, visit.translate('common:amount'), String(amount));
}

async function fillMonthlySeries(visit) {
  await fillAmount(visit, { mode: 'later', amount: 6_000_000 });
  await fillField(visit.page, visit.translate('transfers:fields.note'), 'Sewa ruko');
  await chooseOption(visit.page, visit.translate('common:recurrences.monthly'));
}

async function continueToReview({ page, translate }) {
  await tapButton(page, translate('common:continue'));
  await findText(page, translate('transfers:review.title')).waitFor();
}

async function openSampleTransfer({ users, openPath }, status, pathSuffix = '') {
  const { items } = await users.owner.callRoute(transferRoutes.listTransfers, {
    query: { status },
  });
  await openPath(users.owner, `transfers/${items[0].id}${pathSuffix}`);
}

async function openUnresolvedTransfer({ users, openPath }) {
  const { items } = await users.reviewer.callRoute(transferRoutes.listTransferQueue, { query: {} });
  await openPath(users.reviewer, `review/transfers/${items[0].id}`);
}

export const transfersVisits: ScreenVisits = {
  'transfers-payees': ({ users, openPath }) => openPath(users.owner, 'send'),
  'transfers-payees-empty': async (visit) => visit.openPath(await createSender(visit), 'send'),
  async 'transfers-payee-options'(visit) {
    await visit.openPath(visit.users.owner, 'send');
    await openSheet(
      visit,
      visit.translate('transfers:payees.options', { accountName: 'CV RUKO ASRI' }),
    );
  },
  'transfers-bank-picker': openBankPicker,
  async 'transfers-new-payee'(visit) {
    const { page, translate } = visit;
    await openBankPicker(visit);
    await tapButton(page, /^Bank Mandiri,/);
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    await fillField(page, translate('transfers:fields.accountNo'), '137-00-1928475-6');
    await tapButton(page, translate('transfers:newPayee.check'));
    await findText(page, 'PT SUMBER PANGAN JAYA').waitFor();
  },
  'transfers-quick-send': (visit) => fillAmount(visit, { mode: 'quick', amount: 200_000 }),
  'transfers-short-balance': (visit) => fillAmount(visit, { mode: 'full', amount: 50_000_000 }),
  async 'transfers-duplicate'(visit) {
    const sender = await createSender(visit, 1_000_000);
    const { payeeId, amount } = await sendTransfer(sender);
    await visit.openPath(sender, `send/${payeeId}`);
    await fillField(visit.page, visit.translate('common:amount'), String(amount));
  },
  'transfers-schedule-form': fillMonthlySeries,
  async 'transfers-time-picker'(visit) {
    await fillMonthlySeries(visit);
    await openPicker(visit, 'transfers:fields.time');
  },
  async 'transfers-review-series'(visit) {
    await fillMonthlySeries(visit);
    await continueToReview(visit);
  },
  async 'transfers-review-rtgs'(visit) {
    await fillAmount(visit, { mode: 'full', amount: 500_000_000, balance: 2_500_000_000 });
    await continueToReview(visit);
  },
  async 'transfers-pin'(visit) {
    await fillAmount(visit, { mode: 'full', amount: 200_000 });
    await continueToReview(visit);
    await openSheet(visit, visit.translate('transfers:submit.sendAmount', { amount: 200_000 }));
  },
  'transfers-receipt-done': (visit) => openSampleTransfer(visit, 'done'),
  'transfers-receipt-failed': (visit) => openSampleTransfer(visit, 'failed'),
  async 'transfers-receipt-processing'(visit) {
    const sender = await createSender(visit, 2_500_000_000);
    const { id } = await sendTransfer(sender, { amount: 500_000_000 });
    await visit.openPath(sender, `transfers/${id}`);
  },
  'transfers-receipt-scheduled': (visit) => openSampleTransfer(visit, 'scheduled'),
  async 'transfers-cancel'(visit) {
    await openSampleTransfer(visit, 'scheduled');
    await openSheet(visit, visit.translate('transfers:cancel.open'));
  },
  'transfers-edit': (visit) => openSampleTransfer(visit, 'scheduled', '/edit'),
  'transfers-scheduled': ({ users, openPath }) => openPath(users.owner, 'transfers/scheduled'),
  'transfers-scheduled-empty': async (visit) =>
    visit.openPath(await createSender(visit), 'transfers/scheduled'),
  'transfers-history': ({ users, openPath }) => openPath(users.owner, 'transfers'),
  'transfers-history-empty': async (visit) =>
    visit.openPath(await createSender(visit), 'transfers'),
  async 'transfers-history-dates'(visit) {
    await visit.openPath(visit.users.owner, 'transfers');
    await openSheet(visit, visit.translate('transfers:history.dates.title'));
  },
  'transfers-operations': ({ users, openPath }) => openPath(users.reviewer, 'review/transfers'),
  'transfers-operations-unresolved': openUnresolvedTransfer,
  async 'transfers-operations-refund'(visit) {
    await openUnresolvedTransfer(visit);
    await openSheet(visit, visit.translate('transferOperations:decisions.refund.open'));
  },
  'transfers-operations-bank-checks': ({ users, openPath }) =>
    openPath(users.reviewer, 'review/bank-checks'),
};
