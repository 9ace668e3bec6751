import { randomUUID } from 'node:crypto';
import { addDays, getJakartaDate } from '@bekal/core/dates/calendar';
import { PDF_TYPE } from '@bekal/core/documents/limits';
import { sumRupiah } from '@bekal/core/money/rupiah';
import { PAYMENT_METHODS } from '@bekal/core/payment-links/methods';
import { paymentLinkRoutes, type NewLinkInput } from '@bekal/core/payment-links/routes';
import { getAmountDue } from '@bekal/core/payment-links/rules';
import type { PaymentLinkDetail } from '@bekal/core/payment-links/schemas';
import { LINK_TRANSITIONS, type LinkAction } from '@bekal/core/payment-links/status';
import { findNextStatus } from '@bekal/core/status/transitions';
import { getDisplayName } from '@bekal/core/users/display-name';
import {
  createPage,
  FakeRefusalError,
  fakeRoute,
  requireRecord,
  SAMPLE_ID,
  type FakeRoute,
  type FakeState,
} from './fake-route';

function buildLink(
  state: FakeState,
  invoiceSequence: number,
  { requestId: id = randomUUID(), endDate = null, ...input }: NewLinkInput,
): PaymentLinkDetail {
  return {
    ...input,
    id,
    endDate,
    invoiceNo: `INV-000${invoiceSequence}`,
    businessName: getDisplayName(state.profile),
    receivedAmount: 0,
    status: 'open',
    url: `https://api.bekal.test/pay/${id}`,
    isMarkedPaid: false,
    paidAt: null,
    emailedAt: null,
    createdAt: state.getNow(),
    payments: [],
    nextLink: null,
  };
}

function buildSampleLink(state: FakeState): PaymentLinkDetail {
  return buildLink(state, 1, {
    requestId: SAMPLE_ID,
    amount: 50_000_000,
    description: 'Sembako untuk dapur hotel',
    customerName: 'Hotel Puri Asri',
    customerEmail: 'keuangan@puriasri.test',
    methods: [...PAYMENT_METHODS],
    dueDate: addDays(getJakartaDate(state.getNow()), 45),
    recurrence: 'none',
  });
}

function transitionLink(
  link: PaymentLinkDetail,
  action: LinkAction,
  changes: Partial<PaymentLinkDetail> = {},
): PaymentLinkDetail {
  const status = findNextStatus(LINK_TRANSITIONS, link.status, action);
  if (!status) throw new FakeRefusalError({ code: 'link_not_open' });
  return Object.assign(link, changes, { status });
}

export function createPaymentLinkRoutes(state: FakeState): FakeRoute[] {
  const links = [buildSampleLink(state)];
  const getLink = ({ id }: { id: string }): PaymentLinkDetail => requireRecord(links, id);
  return [
    fakeRoute(paymentLinkRoutes.createPaymentLink, ({ body }) => {
      const link = buildLink(state, links.length + 1, body);
      if (!links.some(({ id }) => id === link.id)) links.unshift(link);
      return getLink(link);
    }),
    fakeRoute(paymentLinkRoutes.listPaymentLinks, ({ query }) =>
      createPage(links.filter(({ status }) => !query.status || status === query.status)),
    ),
    fakeRoute(paymentLinkRoutes.getPaymentLinkTotals, () => {
      const openLinks = links.filter(({ status }) => status === 'open');
      return {
        openCount: openLinks.length,
        outstandingAmount: sumRupiah(openLinks.map(getAmountDue)),
        collectedAmount: 0,
        isAvailable: true,
      };
    }),
    fakeRoute(paymentLinkRoutes.getPaymentLink, ({ params }) => getLink(params)),
    fakeRoute(paymentLinkRoutes.markPaymentLinkPaid, ({ params }) =>
      transitionLink(getLink(params), 'settle', { isMarkedPaid: true, paidAt: state.getNow() }),
    ),
    fakeRoute(paymentLinkRoutes.cancelPaymentLink, ({ params }) =>
      transitionLink(getLink(params), 'cancel'),
    ),
    fakeRoute(paymentLinkRoutes.emailPaymentLink, ({ params }) =>
      Object.assign(getLink(params), { emailedAt: state.getNow() }),
    ),
    fakeRoute(paymentLinkRoutes.downloadInvoice, () => new ArrayBuffer(1)),
    fakeRoute(paymentLinkRoutes.storeInvoiceDocument, ({ params }) => ({
      id: randomUUID(),
      kind: 'invoice' as const,
      fileName: `${getLink(params).invoiceNo}.pdf`,
      mimeType: PDF_TYPE,
      sizeBytes: 1,
      createdAt: state.getNow(),
    })),
  ];
}
