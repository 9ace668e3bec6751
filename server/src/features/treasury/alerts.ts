import type { Figures, LocalizedText } from '@bekal/core/i18n/language';
import { getToday } from '../../platform/clock';
import type { TransactionContext } from '../../platform/context';
import { notifyUsers } from '../notifications/notify';
import { listReviewerIds } from '../users/users';

const ALERTS = {
  funds_short: {
    title: { en: "The operator's bank account is short", id: 'Dana di rekening operator kurang' },
    body: {
      en: 'The bank refused a transfer for lack of funds. Transfers wait, and go out once the account is topped up.',
      id: 'Bank menolak transfer karena dana kurang. Transfer menunggu dan akan terkirim setelah rekening diisi.',
    },
  },
  no_access: {
    title: { en: 'Bekal cannot reach the bank', id: 'Bekal tidak dapat mengakses bank' },
    body: {
      en: "The bank is unreachable or refuses Bekal's credentials. Transfers wait until access is restored.",
      id: 'Bank tidak dapat dihubungi atau menolak kredensial Bekal. Transfer menunggu sampai akses pulih.',
    },
  },
  balance_mismatch: {
    title: { en: 'The bank and the ledger disagree', id: 'Saldo bank dan buku besar berbeda' },
    body: {
      en: "The bank's balance differs from the ledger by {{difference, rupiah}}.",
      id: 'Saldo bank berselisih {{difference, rupiah}} dari buku besar.',
    },
  },
} satisfies Record<string, { title: LocalizedText; body: LocalizedText }>;

/** Notifies and mails every reviewer, at most once a day for each `name`. */
export async function alertReviewers(
  context: TransactionContext,
  name: keyof typeof ALERTS,
  figures?: Figures,
): Promise<void> {
  const insertedAlert = await context.db
    .insertInto('operationsAlerts')
    .values({ name, date: getToday(context.clock) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('name')
    .executeTakeFirst();
  if (!insertedAlert) return;
  const reviewerIds = await listReviewerIds(context);
  await notifyUsers(
    context,
    { ...ALERTS[name], topic: 'account', sendsMail: true },
    reviewerIds.map((userId) => ({ userId, target: { type: 'operations', id: null }, figures })),
  );
}
