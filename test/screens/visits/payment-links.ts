import { paymentLinkRoutes } from '@bekal/core/payment-links/routes';
import { createPaymentLink, payLink } from '@bekal/dev/scenarios/payment-links';
import { createUser } from '@bekal/dev/scenarios/users';
import { chooseOption, tapButton } from '../../e2e/support/actions';
import type { ScreenVisits } from '../visit';

/** Returns the newest sample link of `customerName`. */
async function findSampleLink({ users }, customerName, status?) {
  const { items } = await users.owner.callRoute(paymentLinkRoutes.listPaymentLinks, {
    query: { status },
  });
  return items.find((link) => link.customerName === customerName);
}

async function openSampleLink(visit, customerName, status?) {
  const { id } = await findSampleLink(visit, customerName, status);
  await visit.openPath(visit.users.owner, `payment-links/${id}`);
}

async function openLinkSheet(visit, buttonKey) {
  await openSampleLink(visit, 'Klinik Sehati');
  await tapButton(visit.page, visit.translate(`paymentLinks:${buttonKey}`));
  await visit.page.getByRole('dialog').waitFor();
}

async function openPayPage(visit, customerName, query = '') {
  await visit.page.goto((await findSampleLink(visit, customerName)).url + query);
}

async function openAsNewOwner({ environment, openPath }, path) {
  await openPath(await createUser(environment, { role: 'business' }), path);
}

async function createPartlyPaidLink({ environment }) {
  const owner = await createUser(environment, {
    role: 'business',
    businessName: '<b>Toko</b> & "Co"',
  });
  const link = await createPaymentLink(environment, owner, {
    amount: 2_000_000_000,
    customerName: 'Koperasi Karyawan Rumah Sakit Umum Daerah Café Ñandú',
    customerEmail: 'bagian.keuangan.dan.pengadaan@koperasikaryawan.test',
  });
  await payLink(environment, link.id, 'bank_transfer', 250_000_000);
  return { owner, link };
}

export const paymentLinksVisits: ScreenVisits = {
  'payments-hub': ({ users, openPath }) => openPath(users.owner, 'payments'),
  'payments-hub-empty': (visit) => openAsNewOwner(visit, 'payments'),
  'payment-links-list': ({ users, openPath }) => openPath(users.owner, 'payment-links'),
  'payment-links-empty': (visit) => openAsNewOwner(visit, 'payment-links'),
  'payment-links-new': ({ users, openPath }) => openPath(users.owner, 'payment-links/new'),
  async 'payment-links-new-errors'({ page, users, openPath, translate }) {
    await openPath(users.owner, 'payment-links/new');
    await chooseOption(page, translate('common:recurrences.monthly'));
    await tapButton(page, translate('paymentLinks:form.confirm'));
  },
  'payment-links-open': (visit) => openSampleLink(visit, 'Hotel Puri Asri'),
  'payment-links-paid': (visit) => openSampleLink(visit, 'Klinik Sehati', 'paid'),
  'payment-links-marked-paid': (visit) => openSampleLink(visit, 'Pak Harun'),
  'payment-links-expired': (visit) => openSampleLink(visit, 'Kantin Melati'),
  async 'payment-links-partly-paid'(visit) {
    const { owner, link } = await createPartlyPaidLink(visit);
    await visit.openPath(owner, `payment-links/${link.id}`);
  },
  'payment-links-qr': (visit) => openLinkSheet(visit, 'sharing.qr'),
  'payment-links-email': (visit) => openLinkSheet(visit, 'email.open'),
  'payment-links-mark-paid': (visit) => openLinkSheet(visit, 'markPaid.open'),
  'payment-links-cancel': (visit) => openLinkSheet(visit, 'cancel.open'),
  'pay-page-options': (visit) => openPayPage(visit, 'Roti Mekar'),
  'pay-page-transfer': (visit) => openPayPage(visit, 'Roti Mekar', '?step=bank_transfer'),
  async 'pay-page-qris'(visit) {
    await openPayPage(visit, 'Roti Mekar');
    await tapButton(visit.page, /^QRIS/);
    await visit.page.getByRole('img', { name: 'QRIS' }).waitFor();
  },
  async 'pay-page-confirmation'(visit) {
    await visit.page.goto(`${(await createPartlyPaidLink(visit)).link.url}?step=confirmation`);
  },
  'pay-page-paid': (visit) => openPayPage(visit, 'Kafe Senja'),
  'pay-page-expired': (visit) => openPayPage(visit, 'Kantin Melati'),
  'pay-page-cancelled': (visit) => openPayPage(visit, 'Panitia RW 05'),
  'pay-page-missing': ({ page, environment }) => page.goto(`${environment.apiUrl}/pay/0`),
};
