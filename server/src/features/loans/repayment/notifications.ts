import type { NotificationTemplate } from '../../notifications/notify';

export const repaymentNotifications = {
  upcoming: {
    topic: 'reminders',
    sendsMail: true,
    title: {
      en: '{{amount, rupiah}} is due on {{dueDate, date}}',
      id: '{{amount, rupiah}} jatuh tempo pada {{dueDate, date}}',
    },
    body: {
      en: 'Installment {{no}} of {{tenor}} is coming up. Make sure your balance covers it.',
      id: 'Cicilan ke-{{no}} dari {{tenor}} segera jatuh tempo. Pastikan saldo Anda cukup.',
    },
  },
  dueToday: {
    topic: 'reminders',
    sendsMail: true,
    title: { en: '{{amount, rupiah}} is due today', id: '{{amount, rupiah}} jatuh tempo hari ini' },
    body: {
      en: 'Pay installment {{no}} of {{tenor}} today to stay on schedule.',
      id: 'Bayar cicilan ke-{{no}} dari {{tenor}} hari ini agar pinjaman tetap lancar.',
    },
  },
  late: {
    topic: 'reminders',
    sendsMail: true,
    title: { en: '{{amount, rupiah}} is overdue', id: '{{amount, rupiah}} lewat jatuh tempo' },
    body: {
      en: 'Installment {{no}} of {{tenor}} was due on {{dueDate, date}}. There is no late fee, but it lowers your credit score.',
      id: 'Cicilan ke-{{no}} dari {{tenor}} jatuh tempo pada {{dueDate, date}}. Tidak ada denda, tetapi skor kredit Anda turun.',
    },
  },
  autoPaid: {
    topic: 'loans',
    title: {
      en: 'Auto-pay paid {{amount, rupiah}}',
      id: 'Bayar otomatis {{amount, rupiah}} berhasil',
    },
    body: {
      en: 'Installment {{no}} of {{tenor}} was paid from your balance.',
      id: 'Cicilan ke-{{no}} dari {{tenor}} telah dibayar dari saldo Anda.',
    },
  },
  autoPayFailed: {
    topic: 'loans',
    sendsMail: true,
    title: {
      en: 'Auto-pay needs {{missingAmount, rupiah}} more',
      id: 'Bayar otomatis kurang {{missingAmount, rupiah}}',
    },
    body: {
      en: 'Your balance did not cover installment {{no}} of {{tenor}}. Add money and repay now, or we will try again tomorrow.',
      id: 'Saldo Anda tidak cukup untuk cicilan ke-{{no}} dari {{tenor}}. Isi saldo lalu bayar sekarang, atau kami coba lagi besok.',
    },
  },
} satisfies Record<string, NotificationTemplate>;
