import { defineText } from '../define-text';

export const paymentsText = defineText({
  en: {
    title: 'Payments',
    subtitle: 'Send, spend and get paid',
    request: 'Get paid',
    awaitingPayment: 'Awaiting payment',
    transfers: {
      label: 'Transfers',
      idle: 'Free, to any bank',
      live: 'Last sent {{amount}} on {{date}}',
    },
    scheduled: {
      label: 'Scheduled',
      idle: 'Pay rent and wages on time',
      live: 'Next is {{amount}} on {{date}}',
    },
    cards: {
      label: 'Cards',
      idle: 'Pay online, at home and abroad',
      live_one: '{{amount}} on {{count}} card',
      live_other: '{{amount}} on {{count}} cards',
    },
    links: {
      label: 'Payment links',
      idle: 'Bill a customer with an invoice',
      live_one: '{{amount}} due on {{count}} invoice',
      live_other: '{{amount}} due on {{count}} invoices',
    },
  },
  id: {
    title: 'Pembayaran',
    subtitle: 'Kirim, belanja, dan terima pembayaran',
    request: 'Tagih',
    awaitingPayment: 'Belum dibayar',
    transfers: {
      label: 'Transfer',
      idle: 'Gratis ke bank mana pun',
      live: 'Terakhir {{amount}} pada {{date}}',
    },
    scheduled: {
      label: 'Terjadwal',
      idle: 'Bayar sewa dan gaji tepat waktu',
      live: 'Berikutnya {{amount}} pada {{date}}',
    },
    cards: {
      label: 'Kartu',
      idle: 'Bayar online, dalam dan luar negeri',
      live_other: '{{amount}} di {{count}} kartu',
    },
    links: {
      label: 'Tautan pembayaran',
      idle: 'Tagih pelanggan dengan invoice',
      live_other: '{{amount}} dari {{count}} invoice',
    },
  },
});
