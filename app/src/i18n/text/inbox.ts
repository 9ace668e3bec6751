import { defineText } from '../define-text';

export const inboxText = defineText({
  en: {
    title: 'Inbox',
    withUnread: 'Inbox, {{unreadCount}} unread',
    unread: 'Unread',
    markAllRead: 'Mark all as read',
    empty: {
      title: 'No messages yet',
      message: 'News about your money, loans and investments will arrive here.',
      reviewerMessage: 'Alerts about the bank link and the ledger will arrive here.',
    },
    reminders: {
      channel: 'Due-date reminders',
      upcoming: 'An installment is due on {{dueDate, date}}',
      dueToday: 'An installment is due today',
      body: 'Installment {{no}} is {{amount, rupiah}}. Open Bekal to repay it.',
    },
  },
  id: {
    title: 'Kotak masuk',
    withUnread: 'Kotak masuk, {{unreadCount}} belum dibaca',
    unread: 'Belum dibaca',
    markAllRead: 'Tandai semua sudah dibaca',
    empty: {
      title: 'Belum ada pesan',
      message: 'Kabar tentang uang, pinjaman, dan investasi Anda akan tiba di sini.',
      reviewerMessage: 'Peringatan tentang koneksi bank dan buku besar akan tiba di sini.',
    },
    reminders: {
      channel: 'Pengingat jatuh tempo',
      upcoming: 'Cicilan jatuh tempo pada {{dueDate, date}}',
      dueToday: 'Cicilan jatuh tempo hari ini',
      body: 'Cicilan ke-{{no}} sebesar {{amount, rupiah}}. Buka Bekal untuk membayar.',
    },
  },
});
