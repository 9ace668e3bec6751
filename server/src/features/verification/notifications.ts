import type { NotificationTemplate } from '../notifications/notify';

export const verificationNotifications = {
  approve: {
    topic: 'account',
    sendsMail: true,
    title: { en: 'Your account is active', id: 'Akun Anda sudah aktif' },
    body: {
      en: 'We have verified your identity. You can now add money and use Bekal.',
      id: 'Identitas Anda sudah terverifikasi. Kini Anda dapat mengisi saldo dan memakai Bekal.',
    },
  },
  reject: {
    topic: 'account',
    sendsMail: true,
    title: { en: 'We could not verify you yet', id: 'Verifikasi Anda belum berhasil' },
    body: {
      en: 'Please send your details again. Reason: {{reason}}',
      id: 'Silakan kirim ulang data Anda. Alasan: {{reason}}',
    },
  },
} satisfies Record<string, NotificationTemplate>;
