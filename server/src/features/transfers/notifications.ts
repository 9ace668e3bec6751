import type { LocalizedText } from '@bekal/core/i18n/language';
import { FAILURE_TEXTS, type FailureReason } from '@bekal/core/transfers/failures';
import type { TransactionContext } from '../../platform/context';
import { notifyUser, type NotificationTemplate } from '../notifications/notify';
import type { TransferRow } from './tables';

export const transferNotifications = {
  arrived: {
    topic: 'transfers',
    title: { en: '{{amount, rupiah}} sent', id: '{{amount, rupiah}} terkirim' },
    body: {
      en: 'Your transfer to {{accountName}} has arrived.',
      id: 'Transfer Anda ke {{accountName}} sudah sampai.',
    },
  },
  shortfall: {
    topic: 'transfers',
    sendsMail: true,
    title: {
      en: 'Add {{missingAmount, rupiah}} for your scheduled transfers',
      id: 'Tambah {{missingAmount, rupiah}} untuk transfer terjadwal Anda',
    },
    body: {
      en: '{{total, rupiah}} is due to be sent within 24 hours. A transfer that your balance does not cover will fail.',
      id: '{{total, rupiah}} akan dikirim dalam 24 jam. Transfer akan gagal jika saldo Anda tidak cukup.',
    },
  },
} satisfies Record<string, NotificationTemplate>;

const FAILURE_TITLE: LocalizedText = {
  en: 'Your transfer of {{amount, rupiah}} to {{accountName}} failed',
  id: 'Transfer {{amount, rupiah}} ke {{accountName}} gagal',
};
const REFUNDED_TEXT: LocalizedText = {
  en: 'The money is back in your balance.',
  id: 'Dana sudah kembali ke saldo Anda.',
};
const NOT_DEBITED_TEXT: LocalizedText = {
  en: 'No money was taken.',
  id: 'Saldo Anda tidak terpotong.',
};

function notifySender(
  context: TransactionContext,
  template: NotificationTemplate,
  { id, accountId, amount, accountName }: TransferRow,
): Promise<void> {
  return notifyUser(context, template, {
    userId: accountId,
    target: { type: 'transfer', id },
    figures: { amount, accountName },
  });
}

export function notifyArrival(context: TransactionContext, transfer: TransferRow): Promise<void> {
  return notifySender(context, transferNotifications.arrived, transfer);
}

export function notifyFailure(
  context: TransactionContext,
  transfer: TransferRow,
  reason: FailureReason,
): Promise<void> {
  const cause = FAILURE_TEXTS[reason];
  const effect = reason === 'insufficient_balance' ? NOT_DEBITED_TEXT : REFUNDED_TEXT;
  const template: NotificationTemplate = {
    topic: 'transfers',
    sendsMail: true,
    title: FAILURE_TITLE,
    body: { en: `${cause.en} ${effect.en}`, id: `${cause.id} ${effect.id}` },
  };
  return notifySender(context, template, transfer);
}
