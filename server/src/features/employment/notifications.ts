import type { LocalizedText } from '@bekal/core/i18n/language';
import type { NotificationTemplate } from '../notifications/notify';

const inboxOnly = { topic: 'loans' } as const;
const inboxAndMail = { topic: 'loans', sendsMail: true } as const;

export const invitationMail = {
  subject: {
    en: '{{businessName}} invites you to salary advances on Bekal',
    id: '{{businessName}} mengundang Anda memakai kasbon di Bekal',
  },
  text: {
    en: '{{businessName}} has invited you as an employee, with a monthly salary of {{monthlySalary, rupiah}}. Once you join, you can ask for up to {{availableAmount, rupiah}} of it before payday.\n\nTo join, sign in with {{email}} in the Bekal app or at {{appUrl}}\n\nIf you do not work there, you can ignore this email.\n\nBekal · {{operatorName}}',
    id: '{{businessName}} mengundang Anda sebagai karyawan dengan gaji bulanan {{monthlySalary, rupiah}}. Setelah bergabung, Anda dapat mengajukan kasbon hingga {{availableAmount, rupiah}} sebelum gajian.\n\nUntuk bergabung, masuk dengan {{email}} di aplikasi Bekal atau di {{appUrl}}\n\nJika Anda tidak bekerja di sana, abaikan email ini.\n\nBekal · {{operatorName}}',
  },
} satisfies Record<string, LocalizedText>;

export const employeeNotifications = {
  invited: {
    ...inboxOnly,
    title: { en: '{{businessName}} invited you', id: '{{businessName}} mengundang Anda' },
    body: {
      en: 'Join as an employee to ask for part of your salary before payday.',
      id: 'Bergabunglah sebagai karyawan untuk mengajukan kasbon sebelum gajian.',
    },
  },
  salaryChanged: {
    ...inboxOnly,
    title: { en: 'Your salary was updated', id: 'Gaji Anda diperbarui' },
    body: {
      en: '{{businessName}} set your monthly salary to {{monthlySalary, rupiah}}.',
      id: '{{businessName}} mengubah gaji bulanan Anda menjadi {{monthlySalary, rupiah}}.',
    },
  },
  employmentEnded: {
    ...inboxAndMail,
    title: { en: 'Your employment has ended', id: 'Status karyawan Anda berakhir' },
    body: {
      en: 'You can no longer request advances from {{businessName}}. Your account and balance stay yours.',
      id: 'Anda tidak dapat lagi mengajukan kasbon ke {{businessName}}. Akun dan saldo tetap milik Anda.',
    },
  },
  requestApproved: {
    ...inboxOnly,
    title: {
      en: 'Your employer approved your request',
      id: 'Pemberi kerja menyetujui kasbon Anda',
    },
    body: {
      en: 'Bekal reviews your advance of {{amount, rupiah}} next.',
      id: 'Selanjutnya Bekal meninjau kasbon {{amount, rupiah}} Anda.',
    },
  },
  requestDeclined: {
    ...inboxAndMail,
    title: { en: 'Your employer rejected your request', id: 'Pemberi kerja menolak kasbon Anda' },
    body: {
      en: 'Your request for {{amount, rupiah}} was rejected. Reason: {{reason}}',
      id: 'Pengajuan {{amount, rupiah}} Anda ditolak. Alasan: {{reason}}',
    },
  },
  requestLapsed: {
    ...inboxAndMail,
    title: { en: 'Your request has lapsed', id: 'Pengajuan Anda kedaluwarsa' },
    body: {
      en: 'Your employer did not answer your request for {{amount, rupiah}} in time. You can ask again.',
      id: 'Pemberi kerja tidak menjawab pengajuan {{amount, rupiah}} Anda tepat waktu. Anda dapat mengajukan lagi.',
    },
  },
} satisfies Record<string, NotificationTemplate>;

export const employerNotifications = {
  invitationAccepted: {
    ...inboxOnly,
    title: { en: 'An employee has joined', id: 'Karyawan telah bergabung' },
    body: { en: '{{email}} accepted your invitation.', id: '{{email}} menerima undangan Anda.' },
  },
  invitationDeclined: {
    ...inboxOnly,
    title: { en: 'An invitation was declined', id: 'Undangan ditolak' },
    body: { en: '{{email}} declined your invitation.', id: '{{email}} menolak undangan Anda.' },
  },
  employeeLeft: {
    ...inboxAndMail,
    title: { en: 'An employee has left', id: 'Karyawan telah keluar' },
    body: {
      en: '{{email}} left your business on Bekal. Advances already paid out stay due.',
      id: '{{email}} keluar dari usaha Anda di Bekal. Kasbon yang sudah cair tetap harus dilunasi.',
    },
  },
  advanceRequested: {
    ...inboxAndMail,
    title: { en: 'A salary advance needs your answer', id: 'Pengajuan kasbon menunggu Anda' },
    body: {
      en: '{{employeeName}} asks for {{amount, rupiah}}. Answer by {{expiresAt, datetime}}.',
      id: '{{employeeName}} mengajukan {{amount, rupiah}}. Jawab sebelum {{expiresAt, datetime}}.',
    },
  },
  requestWithdrawn: {
    ...inboxOnly,
    title: { en: 'A request was withdrawn', id: 'Pengajuan kasbon ditarik' },
    body: {
      en: '{{employeeName}} no longer needs the advance of {{amount, rupiah}}.',
      id: '{{employeeName}} tidak lagi memerlukan kasbon {{amount, rupiah}}.',
    },
  },
  requestLapsed: {
    ...inboxOnly,
    title: { en: 'A request has lapsed', id: 'Pengajuan kasbon kedaluwarsa' },
    body: {
      en: 'The request from {{employeeName}} for {{amount, rupiah}} was not answered in time.',
      id: 'Pengajuan {{amount, rupiah}} dari {{employeeName}} tidak dijawab tepat waktu.',
    },
  },
} satisfies Record<string, NotificationTemplate>;
