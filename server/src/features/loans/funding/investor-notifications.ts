import type { LoanAction } from '@bekal/core/loans/status';
import type { NotificationTemplate } from '../../notifications/notify';

export const investorNotifications: Partial<Record<LoanAction, NotificationTemplate>> = {
  fill: {
    topic: 'investments',
    title: { en: '{{businessName}} is fully funded', id: '{{businessName}} terdanai penuh' },
    body: {
      en: 'Your {{amount, rupiah}} is waiting for disbursement.',
      id: 'Dana {{amount, rupiah}} Anda menunggu pencairan.',
    },
  },
  disburse: {
    topic: 'investments',
    title: {
      en: '{{businessName}} has received the loan',
      id: '{{businessName}} telah menerima pinjaman',
    },
    body: {
      en: 'Repayments on your {{amount, rupiah}} start in a month.',
      id: 'Pengembalian dana {{amount, rupiah}} Anda dimulai sebulan lagi.',
    },
  },
  mark_late: {
    topic: 'investments',
    sendsMail: true,
    title: { en: '{{businessName}} is late', id: '{{businessName}} terlambat membayar' },
    body: {
      en: 'The loan that you funded with {{amount, rupiah}} is late. Your payouts may be delayed.',
      id: 'Pinjaman yang Anda danai {{amount, rupiah}} terlambat. Pengembalian Anda dapat tertunda.',
    },
  },
  cure: {
    topic: 'investments',
    title: { en: '{{businessName}} is back on schedule', id: '{{businessName}} kembali lancar' },
    body: {
      en: 'The loan that you funded with {{amount, rupiah}} is no longer late.',
      id: 'Pinjaman yang Anda danai {{amount, rupiah}} tidak lagi terlambat.',
    },
  },
  mark_defaulted: {
    topic: 'investments',
    sendsMail: true,
    title: { en: '{{businessName}} has defaulted', id: '{{businessName}} gagal bayar' },
    body: {
      en: 'You may lose what is unpaid of your {{amount, rupiah}}. Anything recovered will be paid to you.',
      id: 'Sisa dari dana {{amount, rupiah}} Anda dapat hilang. Setiap dana yang tertagih akan dibayarkan kepada Anda.',
    },
  },
  settle: {
    topic: 'investments',
    title: {
      en: '{{businessName}} has repaid in full',
      id: '{{businessName}} telah melunasi pinjaman',
    },
    body: {
      en: 'Your {{amount, rupiah}} is back, with interest.',
      id: 'Dana {{amount, rupiah}} Anda telah kembali beserta bunganya.',
    },
  },
  cancel: {
    topic: 'investments',
    sendsMail: true,
    title: {
      en: 'The loan to {{businessName}} was cancelled',
      id: 'Pinjaman untuk {{businessName}} dibatalkan',
    },
    body: {
      en: 'Your {{amount, rupiah}} was refunded in full.',
      id: 'Dana {{amount, rupiah}} Anda telah dikembalikan penuh.',
    },
  },
};

export const payoutNotification: NotificationTemplate = {
  topic: 'investments',
  title: {
    en: '{{netAmount, rupiah}} from {{businessName}}',
    id: '{{netAmount, rupiah}} dari {{businessName}}',
  },
  body: {
    en: 'Principal {{principal, rupiah}}, interest {{interest, rupiah}}, tax withheld {{tax, rupiah}}.',
    id: 'Pokok {{principal, rupiah}}, bunga {{interest, rupiah}}, potongan pajak {{tax, rupiah}}.',
  },
};
