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
  link_payment_refunded: {
    title: { en: 'The bank refunded a link payment', id: 'Bank mengembalikan pembayaran tautan' },
    body: {
      en: 'The bank returned {{amount, rupiah}} to the payer of {{invoiceNo}} from {{businessName}} (bank reference {{bankReference}}). Nothing was taken from the business, so the operator must settle this with it.',
      id: 'Bank mengembalikan {{amount, rupiah}} kepada pembayar {{invoiceNo}} dari {{businessName}} (referensi bank {{bankReference}}). Saldo usaha itu tidak dipotong, jadi penyelenggara perlu menyelesaikannya dengan usaha tersebut.',
    },
  },
  ledger_check_failed: {
    title: { en: 'The nightly ledger check failed', id: 'Pemeriksaan buku besar malam ini gagal' },
    body: {
      en: 'Differences found: {{violationCount}}. Ask the operator to run the ledger check for the details.',
      id: 'Selisih yang ditemukan: {{violationCount}}. Minta penyelenggara menjalankan pemeriksaan buku besar untuk rinciannya.',
    },
  },
} satisfies Record<string, { title: LocalizedText; body: LocalizedText }>;

/** Notifies and mails every reviewer, at most once a day for each `name` and `subjectKey`. */
export async function alertReviewers(
  context: TransactionContext,
  name: keyof typeof ALERTS,
  figures?: Figures,
  subjectKey?: string,
): Promise<void> {
  const insertedAlert = await context.db
    .insertInto('operationsAlerts')
    .values({ name: subjectKey ? `${name}:${subjectKey}` : name, date: getToday(context.clock) })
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
