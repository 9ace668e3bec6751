import { defineText } from '../define-text';

/** The part of the `transfers` namespace for the schedule and the history. */
export const transferListsText = defineText({
  en: {
    scheduled: {
      title: 'Scheduled transfers',
      outlook_one: '{{count}} transfer in the next {{dayCount}} days',
      outlook_other: '{{count}} transfers in the next {{dayCount}} days',
      share: 'Share of your balance',
      left: 'Left after',
      shortBy: 'Short by',
      notCovered: 'Your balance does not cover all of these yet.',
      upcoming: 'Coming up',
      create: 'Schedule a transfer',
      empty: {
        title: 'Nothing scheduled',
        message: 'Set up rent, wages or a supplier once, and Bekal pays on time for free.',
      },
    },
    history: {
      title: 'Transfer history',
      search: 'Search transfers',
      refunded: 'Failed, refunded',
      noMatch: 'Search by name, bank, note, amount or reference, or try other filters.',
      clearFilters: 'Clear filters',
      empty: {
        title: 'No transfers yet',
        message: 'Send money to any bank in Indonesia, with no fee.',
      },
      dates: {
        title: 'Filter by date',
        month: 'Month',
        from: 'From',
        to: 'To',
        apply: 'Show transfers',
        range: '{{fromDate, date}} to {{toDate, date}}',
        clear: 'Clear',
      },
    },
  },
  id: {
    scheduled: {
      title: 'Transfer terjadwal',
      outlook_other: '{{count}} transfer dalam {{dayCount}} hari ke depan',
      share: 'Porsi dari saldo Anda',
      left: 'Sisa saldo',
      shortBy: 'Kurang',
      notCovered: 'Saldo Anda belum cukup untuk semuanya.',
      upcoming: 'Akan datang',
      create: 'Jadwalkan transfer',
      empty: {
        title: 'Belum ada jadwal',
        message:
          'Atur sewa, gaji, atau pemasok sekali saja. Bekal membayarnya tepat waktu, gratis.',
      },
    },
    history: {
      title: 'Riwayat transfer',
      search: 'Cari transfer',
      refunded: 'Gagal, dana kembali',
      noMatch: 'Cari nama, bank, catatan, jumlah, atau referensi, atau coba filter lain.',
      clearFilters: 'Hapus filter',
      empty: {
        title: 'Belum ada transfer',
        message: 'Kirim uang ke bank mana pun di Indonesia, tanpa biaya.',
      },
      dates: {
        title: 'Filter tanggal',
        month: 'Bulan',
        from: 'Dari',
        to: 'Sampai',
        apply: 'Tampilkan transfer',
        range: '{{fromDate, date}} sampai {{toDate, date}}',
        clear: 'Hapus',
      },
    },
  },
});
