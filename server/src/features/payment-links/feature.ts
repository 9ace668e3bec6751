import { paymentLinkRoutes } from '@bekal/core/payment-links/routes';
import { checkLinkOpen } from '@bekal/core/payment-links/rules';
import type { PaymentLinkDetail } from '@bekal/core/payment-links/schemas';
import { implementRoute, type Feature } from '../../feature';
import type { DataContext, TransactionContext } from '../../platform/context';
import { runInTransaction } from '../../platform/database/transaction';
import { enforceRateLimit } from '../../platform/rate-limit';
import { throwIfRefused } from '../../platform/refusal-error';
import { uploadDocument } from '../documents/file-access';
import { handleCheckoutNotice } from './checkouts';
import { createLink } from './creation';
import { emailInvoice, OWNER_MAIL_LIMIT } from './customer-mail';
import { renderInvoice } from './invoice';
import { linkLedgerChecks } from './ledger-checks';
import { cancelLink, dueLinkSweep, lockLink, settleLink } from './lifecycle';
import { registerPayPage } from './pay-page/routes';
import { getOwnLink, listLinks, loadLinkDetail, type LinkRecord } from './queries';
import { getOpenLinkTotals, sumRecentPayments } from './totals';

async function changeLink(
  context: DataContext,
  { id }: LinkRecord,
  applyChange: (context: TransactionContext, link: LinkRecord) => Promise<LinkRecord>,
): Promise<PaymentLinkDetail> {
  const changedLink = await runInTransaction(context, async (transaction) =>
    applyChange(transaction, await lockLink(transaction, id)),
  );
  return loadLinkDetail(context, changedLink);
}

export const paymentLinksFeature: Feature = {
  sweeps: [dueLinkSweep],
  ledgerChecks: linkLedgerChecks,
  registerPages: registerPayPage,
  createWebhooks: (context) =>
    context.gateways.bank?.createCheckoutWebhooks((notice) =>
      handleCheckoutNotice(context, notice),
    ) ?? [],
  routes: [
    implementRoute(paymentLinkRoutes.createPaymentLink, async ({ context, user, body }) => {
      const link = await runInTransaction(context, (transaction) =>
        createLink(transaction, user.id, body),
      );
      return loadLinkDetail(context, link);
    }),

    implementRoute(paymentLinkRoutes.listPaymentLinks, ({ context, user, query }) =>
      listLinks(context, user.id, query),
    ),

    implementRoute(paymentLinkRoutes.getPaymentLinkTotals, async ({ context, user }) => ({
      ...(await getOpenLinkTotals(context, user.id)),
      collectedAmount: await sumRecentPayments(context, user.id),
      isAvailable: context.settings.bank !== null,
    })),

    implementRoute(paymentLinkRoutes.getPaymentLink, async ({ context, user, params }) =>
      loadLinkDetail(context, await getOwnLink(context, user.id, params.id)),
    ),

    implementRoute(paymentLinkRoutes.markPaymentLinkPaid, async ({ context, user, params }) => {
      const link = await getOwnLink(context, user.id, params.id);
      // Settling a link mails its successor to the customer.
      if (link.pendingSuccessorDueDate) await enforceRateLimit(context, OWNER_MAIL_LIMIT, user.id);
      return changeLink(context, link, (transaction, lockedLink) =>
        settleLink(transaction, lockedLink, { isMarkedPaid: true }),
      );
    }),

    implementRoute(paymentLinkRoutes.cancelPaymentLink, async ({ context, user, params }) =>
      changeLink(context, await getOwnLink(context, user.id, params.id), cancelLink),
    ),

    implementRoute(paymentLinkRoutes.emailPaymentLink, async ({ context, user, params }) => {
      const link = await getOwnLink(context, user.id, params.id);
      return loadLinkDetail(context, await emailInvoice(context, link));
    }),

    implementRoute(paymentLinkRoutes.downloadInvoice, async ({ context, user, params, language }) =>
      renderInvoice(context, await getOwnLink(context, user.id, params.id), language),
    ),

    implementRoute(
      paymentLinkRoutes.storeInvoiceDocument,
      async ({ context, user, params, language }) => {
        const link = await getOwnLink(context, user.id, params.id);
        throwIfRefused(checkLinkOpen(link));
        const file = await renderInvoice(context, link, language);
        return uploadDocument(context, user.id, 'invoice', file);
      },
    ),
  ],
};
