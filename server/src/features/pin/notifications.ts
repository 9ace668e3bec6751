import type { NotificationTemplate } from '../notifications/notify';

export const pinNotifications = {
  locked: {
    topic: 'account',
    sendsMail: true,
    title: { en: 'Your PIN is locked', id: 'PIN Anda terkunci' },
    body: {
      en: 'A wrong PIN was entered three times, so it is locked until {{lockedUntil, datetime}}. If that was not you, sign out of other devices in Profile.',
      id: 'PIN salah dimasukkan tiga kali, jadi terkunci hingga {{lockedUntil, datetime}}. Jika itu bukan Anda, keluarkan perangkat lain lewat Profil.',
    },
  },
  changed: {
    topic: 'account',
    sendsMail: true,
    title: { en: 'Your PIN was changed', id: 'PIN Anda telah diubah' },
    body: {
      en: 'If that was not you, reset your PIN and contact us at once.',
      id: 'Jika itu bukan Anda, atur ulang PIN dan segera hubungi kami.',
    },
  },
  reset: {
    topic: 'account',
    sendsMail: true,
    title: { en: 'Your PIN was reset', id: 'PIN Anda telah diatur ulang' },
    body: {
      en: 'Other devices are signed out, and new outgoing payments are paused until {{blockedUntil, datetime}}. If that was not you, contact us at once.',
      id: 'Perangkat lain telah dikeluarkan dan pembayaran keluar baru diblokir sementara hingga {{blockedUntil, datetime}}. Jika itu bukan Anda, segera hubungi kami.',
    },
  },
} satisfies Record<string, NotificationTemplate>;
