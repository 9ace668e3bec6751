import type { LocalizedText } from '@bekal/core/i18n/language';
import type { PaymentFlag } from '@bekal/core/payment-links/schemas';
import type { TransactionContext } from '../../platform/context';
import { notifyUser, type NotificationTemplate } from '../notifications/notify';
import type { LinkRecord } from './queries';

function createPaymentTemplate(body: LocalizedText): NotificationTemplate {
  return {
    topic: 'payment_links',
    sendsMail: true,
    title: {
      en: '{{customerName}} paid {{amount, rupiah}}',
      id: '{{customerName}} membayar {{amount, rupiah}}',
    },
    body,
  };
}

export const linkNotifications = {
  paid: createPaymentTemplate({
    en: 'Invoice {{invoiceNo}} is paid, and the money is in your balance.',
    id: 'Invoice {{invoiceNo}} sudah lunas dan dananya masuk ke saldo Anda.',
  }),
  expired: {
    topic: 'payment_links',
    title: { en: 'Invoice {{invoiceNo}} has expired', id: 'Invoice {{invoiceNo}} kedaluwarsa' },
    body: {
      en: '{{customerName}} did not pay it in full by {{dueDate, date}}.',
      id: '{{customerName}} belum melunasinya hingga {{dueDate, date}}.',
    },
  },
  successorCreated: {
    topic: 'payment_links',
    title: { en: 'Invoice {{invoiceNo}} was sent', id: 'Invoice {{invoiceNo}} telah dikirim' },
    body: {
      en: 'We emailed {{customerName}} the next link: {{amount, rupiah}}, due {{dueDate, date}}.',
      id: 'Tautan berikutnya dikirim ke email {{customerName}}: {{amount, rupiah}}, jatuh tempo {{dueDate, date}}.',
    },
  },
} satisfies Record<string, NotificationTemplate>;

export const flaggedPaymentNotifications: Record<PaymentFlag, NotificationTemplate> = {
  duplicate: createPaymentTemplate({
    en: 'Invoice {{invoiceNo}} was already paid. This payment is in your balance too, so you may need to return it.',
    id: 'Invoice {{invoiceNo}} sudah lunas sebelumnya. Pembayaran ini juga masuk ke saldo Anda dan mungkin perlu dikembalikan.',
  }),
  late: createPaymentTemplate({
    en: 'The payment for invoice {{invoiceNo}} arrived after its due date. It is in your balance.',
    id: 'Pembayaran invoice {{invoiceNo}} tiba setelah jatuh tempo. Dananya masuk ke saldo Anda.',
  }),
  after_cancellation: createPaymentTemplate({
    en: 'You had cancelled invoice {{invoiceNo}}. The payment is in your balance, so you may need to return it.',
    id: 'Invoice {{invoiceNo}} sudah Anda batalkan. Pembayarannya masuk ke saldo Anda dan mungkin perlu dikembalikan.',
  }),
  different_amount: createPaymentTemplate({
    en: 'That is not the amount that was due on invoice {{invoiceNo}}. It is in your balance as received.',
    id: 'Jumlahnya berbeda dari tagihan invoice {{invoiceNo}}. Dana masuk ke saldo Anda sesuai yang diterima.',
  }),
};

export function notifyLinkOwner(
  context: TransactionContext,
  template: NotificationTemplate,
  link: LinkRecord,
  amount = link.amount,
): Promise<void> {
  const { invoiceNo, customerName, dueDate } = link;
  return notifyUser(context, template, {
    userId: link.ownerId,
    target: { type: 'payment_link', id: link.id },
    figures: { invoiceNo, customerName, dueDate, amount },
  });
}
