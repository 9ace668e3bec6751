import type { Figures } from '@bekal/core/i18n/language';
import type { TransactionContext } from '../../platform/context';
import { notifyUser, type NotificationTemplate } from '../notifications/notify';
import type { BondOrderRow } from './tables';

const BOND_NOTIFICATIONS = {
  allotted: {
    topic: 'investments',
    sendsMail: true,
    title: { en: '{{series}} is now yours', id: '{{series}} kini milik Anda' },
    body: {
      en: 'Your order of {{amount, rupiah}} was allotted in full. The first coupon is paid on {{nextCouponDate, date}}.',
      id: 'Pesanan {{amount, rupiah}} Anda dijatahkan penuh. Kupon pertama dibayar pada {{nextCouponDate, date}}.',
    },
  },
  offeringCancelled: {
    topic: 'investments',
    sendsMail: true,
    title: { en: '{{series}} was cancelled', id: '{{series}} dibatalkan' },
    body: {
      en: 'Your {{amount, rupiah}} is back in your balance. Reason: {{reason}}',
      id: 'Dana {{amount, rupiah}} telah kembali ke saldo Anda. Alasan: {{reason}}',
    },
  },
  allotmentExpired: {
    topic: 'investments',
    sendsMail: true,
    title: {
      en: '{{series}} was not allotted in time',
      id: '{{series}} tidak dijatahkan tepat waktu',
    },
    body: {
      en: 'Your {{amount, rupiah}} is back in your balance.',
      id: 'Dana {{amount, rupiah}} telah kembali ke saldo Anda.',
    },
  },
  couponPaid: {
    topic: 'investments',
    title: { en: '{{net, rupiah}} from {{series}}', id: '{{net, rupiah}} dari {{series}}' },
    body: {
      en: 'Coupon {{no}}: {{gross, rupiah}}, less {{tax, rupiah}} of tax.',
      id: 'Kupon ke-{{no}}: {{gross, rupiah}}, dipotong pajak {{tax, rupiah}}.',
    },
  },
  matured: {
    topic: 'investments',
    sendsMail: true,
    title: { en: '{{series}} has matured', id: '{{series}} telah jatuh tempo' },
    body: {
      en: 'Your principal of {{amount, rupiah}} is back in your balance.',
      id: 'Pokok {{amount, rupiah}} telah kembali ke saldo Anda.',
    },
  },
} satisfies Record<string, NotificationTemplate>;

export function notifyHolder(
  context: TransactionContext,
  order: BondOrderRow,
  templateName: keyof typeof BOND_NOTIFICATIONS,
  figures: Figures,
): Promise<void> {
  return notifyUser(context, BOND_NOTIFICATIONS[templateName], {
    userId: order.userId,
    target: { type: 'bond_order', id: order.id },
    figures: { ...figures, amount: order.amount },
  });
}
