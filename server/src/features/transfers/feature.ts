import { addDays } from '@bekal/core/dates/calendar';
import { SCHEDULE_OUTLOOK_DAYS } from '@bekal/core/transfers/limits';
import { transferRoutes } from '@bekal/core/transfers/routes';
import { implementRoute, type Feature } from '../../feature';
import { getToday } from '../../platform/clock';
import { runInTransaction } from '../../platform/database/transaction';
import { createTransfer } from './creation';
import { transferLedgerChecks } from './ledger-checks';
import { getPayee, listPayees, lookUpPayee, updatePayee } from './payees';
import { payoutSweep } from './payout/attempt';
import { getOwnTransfer, listScheduledTransfers, listTransfers } from './queries';
import { renderReceipt } from './receipt';
import { lockTransfer, requireOwnRecord } from './records';
import { reviewRouteImplementations } from './review/routes';
import { dueTransferSweep } from './scheduling/due-transfers';
import { summarizeScheduledTransfers } from './scheduling/outlook';
import { cancelTransfer, editTransfer } from './scheduling/series';
import { shortfallWarningSweep } from './scheduling/shortfall-warnings';

export const transfersFeature: Feature = {
  ledgerChecks: transferLedgerChecks,
  // Payouts follow the due transfers, so that one run takes a scheduled transfer to the bank.
  sweeps: [dueTransferSweep, payoutSweep, shortfallWarningSweep],
  routes: [
    implementRoute(transferRoutes.lookUpPayee, ({ context, user, body }) =>
      lookUpPayee(context, user.id, body),
    ),

    implementRoute(transferRoutes.listPayees, ({ context, user, query }) =>
      listPayees(context, user.id, query),
    ),

    implementRoute(transferRoutes.getPayee, ({ context, user, params }) =>
      getPayee(context, user.id, params.id),
    ),

    implementRoute(transferRoutes.updatePayee, ({ context, user, params, body }) =>
      updatePayee(context, user.id, params.id, body),
    ),

    implementRoute(transferRoutes.removePayee, ({ context, user, params }) =>
      updatePayee(context, user.id, params.id, { isSaved: false, isRecent: false }),
    ),

    implementRoute(
      transferRoutes.createTransfer,
      ({ context, user, body }) => createTransfer(context, user.id, body),
      { sharesTransaction: true },
    ),

    implementRoute(transferRoutes.listTransfers, ({ context, user, query }) =>
      listTransfers(context, user.id, query),
    ),

    implementRoute(transferRoutes.listScheduledTransfers, async ({ context, user, query }) => {
      const untilDate = addDays(getToday(context.clock), SCHEDULE_OUTLOOK_DAYS);
      return {
        ...(await listScheduledTransfers(context, user.id, query)),
        outlook: await summarizeScheduledTransfers(context, user.id, untilDate),
      };
    }),

    implementRoute(transferRoutes.getTransfer, ({ context, user, params }) =>
      getOwnTransfer(context, user.id, params.id),
    ),

    implementRoute(transferRoutes.editTransfer, async ({ context, user, params, body }) => {
      const transfer = requireOwnRecord(await lockTransfer(context, params.id), user.id);
      return editTransfer(context, transfer, body);
    }),

    implementRoute(transferRoutes.cancelTransfer, ({ context, user, params, body }) =>
      runInTransaction(context, async (transaction) => {
        const transfer = requireOwnRecord(await lockTransfer(transaction, params.id), user.id);
        return cancelTransfer(transaction, transfer, body.scope);
      }),
    ),

    implementRoute(
      transferRoutes.downloadTransferReceipt,
      async ({ context, user, params, language }) =>
        renderReceipt(context, await getOwnTransfer(context, user.id, params.id), language),
    ),

    ...reviewRouteImplementations,
  ],
};
