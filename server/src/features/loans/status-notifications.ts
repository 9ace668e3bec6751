import type { CancelCause, LoanAction } from '@bekal/core/loans/status';
import type { NotificationTemplate } from '../notifications/notify';

type TemplatesByAction = Partial<Record<LoanAction, NotificationTemplate>>;

const inboxOnly = { topic: 'loans' } as const;
const inboxAndMail = { topic: 'loans', sendsMail: true } as const;

/** A reviewer's reason always reaches the borrower by mail too. */
export function appendReason(template: NotificationTemplate): NotificationTemplate {
  const { en, id } = template.body;
  return {
    ...template,
    ...inboxAndMail,
    body: { en: `${en} Reason: {{reason}}`, id: `${id} Alasan: {{reason}}` },
  };
}

/** Cancellations are in `cancellationNotifications`. */
export const borrowerNotifications: TemplatesByAction = {
  start_review: {
    ...inboxOnly,
    title: { en: 'Your application is being reviewed', id: 'Pengajuan Anda sedang ditinjau' },
    body: {
      en: 'A reviewer is looking at your application for {{amount, rupiah}}.',
      id: 'Tim kami sedang meninjau pengajuan {{amount, rupiah}} Anda.',
    },
  },
  approve: {
    ...inboxAndMail,
    title: { en: 'Your loan offer is ready', id: 'Penawaran pinjaman Anda sudah siap' },
    body: {
      en: 'Your application for {{amount, rupiah}} was approved. Accept the terms by {{expiresAt, datetime}}.',
      id: 'Pengajuan {{amount, rupiah}} Anda disetujui. Terima penawarannya sebelum {{expiresAt, datetime}}.',
    },
  },
  reject: {
    ...inboxAndMail,
    title: { en: 'Your application was not approved', id: 'Pengajuan Anda belum disetujui' },
    body: {
      en: 'We could not approve your application for {{amount, rupiah}}.',
      id: 'Kami belum dapat menyetujui pengajuan {{amount, rupiah}} Anda.',
    },
  },
  list: {
    ...inboxOnly,
    title: { en: 'Your loan is open to investors', id: 'Pinjaman Anda dibuka untuk pendana' },
    body: {
      en: 'Investors can fund your {{amount, rupiah}} loan until {{expiresAt, date}}.',
      id: 'Pinjaman {{amount, rupiah}} Anda dapat didanai hingga {{expiresAt, date}}.',
    },
  },
  fill: {
    ...inboxOnly,
    title: { en: 'Your loan is fully funded', id: 'Pinjaman Anda terdanai penuh' },
    body: {
      en: 'Investors have funded all {{amount, rupiah}}. We will disburse it next.',
      id: 'Dana {{amount, rupiah}} telah terkumpul. Selanjutnya kami cairkan.',
    },
  },
  disburse: {
    ...inboxAndMail,
    title: { en: 'Your loan was disbursed', id: 'Pinjaman Anda telah cair' },
    body: {
      en: '{{netAmount, rupiah}} was paid out. The first installment is due on {{nextDueDate, date}}.',
      id: '{{netAmount, rupiah}} telah dicairkan. Cicilan pertama jatuh tempo pada {{nextDueDate, date}}.',
    },
  },
  start_repaying: {
    ...inboxOnly,
    title: { en: 'First installment paid', id: 'Cicilan pertama lunas' },
    body: {
      en: 'Thank you. The next one is due on {{nextDueDate, date}}.',
      id: 'Terima kasih. Cicilan berikutnya jatuh tempo pada {{nextDueDate, date}}.',
    },
  },
  mark_late: {
    ...inboxOnly,
    title: { en: 'Your loan is late', id: 'Pinjaman Anda terlambat' },
    body: {
      en: 'You cannot get a new loan until your {{amount, rupiah}} loan is back on schedule.',
      id: 'Anda belum bisa mendapat pinjaman baru sampai pinjaman {{amount, rupiah}} Anda kembali lancar.',
    },
  },
  cure: {
    ...inboxOnly,
    title: { en: 'Your loan is back on schedule', id: 'Pinjaman Anda kembali lancar' },
    body: {
      en: 'The next installment is due on {{nextDueDate, date}}.',
      id: 'Cicilan berikutnya jatuh tempo pada {{nextDueDate, date}}.',
    },
  },
  mark_defaulted: {
    ...inboxAndMail,
    title: { en: 'Your loan is in default', id: 'Pinjaman Anda dinyatakan gagal bayar' },
    body: {
      en: 'You still owe {{remainingAmount, rupiah}}, and you can repay it at any time.',
      id: 'Sisa kewajiban Anda {{remainingAmount, rupiah}} dan tetap dapat dibayar kapan saja.',
    },
  },
  settle: {
    ...inboxAndMail,
    title: { en: 'Your loan is paid off', id: 'Pinjaman Anda lunas' },
    body: {
      en: 'You have repaid your {{amount, rupiah}} loan in full.',
      id: 'Pinjaman {{amount, rupiah}} Anda telah lunas.',
    },
  },
};

const cancellation = {
  ...inboxAndMail,
  title: {
    en: 'Your {{amount, rupiah}} loan was cancelled',
    id: 'Pinjaman {{amount, rupiah}} Anda dibatalkan',
  },
};

export const cancellationNotifications: Record<CancelCause, NotificationTemplate> = {
  withdrawn: {
    ...cancellation,
    body: {
      en: 'It was withdrawn. You owe nothing.',
      id: 'Pengajuan ditarik. Tidak ada kewajiban apa pun.',
    },
  },
  offer_declined: {
    ...cancellation,
    body: {
      en: 'You declined the offer. You owe nothing.',
      id: 'Anda menolak penawaran. Tidak ada kewajiban apa pun.',
    },
  },
  offer_expired: {
    ...cancellation,
    body: {
      en: 'The offer was not accepted in time. You can apply again.',
      id: 'Penawaran tidak Anda setujui hingga batas waktunya. Anda dapat mengajukan lagi.',
    },
  },
  listing_expired: {
    ...cancellation,
    body: {
      en: 'It was not fully funded in time. You owe nothing.',
      id: 'Pendanaan tidak terpenuhi tepat waktu. Tidak ada kewajiban apa pun.',
    },
  },
  disbursement_expired: {
    ...cancellation,
    body: {
      en: 'It could not be disbursed in time. You owe nothing.',
      id: 'Pinjaman tidak dapat dicairkan tepat waktu. Tidak ada kewajiban apa pun.',
    },
  },
  stopped_by_reviewer: {
    ...cancellation,
    body: {
      en: 'A reviewer stopped it.',
      id: 'Dihentikan oleh peninjau.',
    },
  },
  employment_ended: {
    ...cancellation,
    body: {
      en: 'The employment ended before the advance was disbursed.',
      id: 'Hubungan kerja berakhir sebelum kasbon dicairkan.',
    },
  },
};

/** For the employee of a salary advance. Repayment concerns the employer alone. */
export const beneficiaryNotifications: TemplatesByAction = {
  start_review: {
    ...inboxOnly,
    title: { en: 'Your advance is being reviewed', id: 'Kasbon Anda sedang ditinjau' },
    body: {
      en: 'Bekal is checking your advance of {{amount, rupiah}}.',
      id: 'Bekal sedang memeriksa kasbon {{amount, rupiah}} Anda.',
    },
  },
  reject: {
    ...inboxAndMail,
    title: { en: 'Your advance was not approved', id: 'Kasbon Anda belum disetujui' },
    body: {
      en: 'Bekal could not approve your advance of {{amount, rupiah}}. Nothing will be taken from your salary.',
      id: 'Bekal belum dapat menyetujui kasbon {{amount, rupiah}} Anda. Gaji Anda tidak akan dipotong.',
    },
  },
  list: {
    ...inboxOnly,
    title: { en: 'Your advance was approved', id: 'Kasbon Anda disetujui' },
    body: {
      en: 'Your advance of {{amount, rupiah}} is now waiting for investors.',
      id: 'Kasbon {{amount, rupiah}} Anda kini menunggu pendana.',
    },
  },
  fill: {
    ...inboxOnly,
    title: { en: 'Your advance is funded', id: 'Kasbon Anda terdanai' },
    body: {
      en: 'We will pay {{netAmount, rupiah}} into your account next.',
      id: 'Selanjutnya {{netAmount, rupiah}} kami kirim ke saldo Anda.',
    },
  },
  disburse: {
    ...inboxAndMail,
    title: { en: 'Your advance has arrived', id: 'Kasbon Anda sudah cair' },
    body: {
      en: '{{netAmount, rupiah}} is in your account.',
      id: '{{netAmount, rupiah}} sudah masuk ke saldo Anda.',
    },
  },
  settle: {
    ...inboxOnly,
    title: { en: 'Your advance is settled', id: 'Kasbon Anda lunas' },
    body: {
      en: 'Your employer has repaid your advance of {{amount, rupiah}}.',
      id: 'Pemberi kerja telah melunasi kasbon {{amount, rupiah}} Anda.',
    },
  },
  cancel: {
    ...inboxAndMail,
    title: { en: 'Your advance was cancelled', id: 'Kasbon Anda dibatalkan' },
    body: {
      en: 'Your advance of {{amount, rupiah}} will not be paid, and nothing will be taken from your salary.',
      id: 'Kasbon {{amount, rupiah}} Anda tidak jadi dicairkan dan gaji Anda tidak akan dipotong.',
    },
  },
};
