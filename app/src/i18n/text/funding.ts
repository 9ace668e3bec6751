import { defineText } from '../define-text';

export const fundingText = defineText({
  en: {
    marketplace: {
      title: 'Fund a business',
      subtitle: 'From {{unit, rupiah}}',
      empty: {
        title: 'No loans are open right now',
        message: 'New ones appear as soon as their owners accept an offer.',
      },
    },
    listing: {
      yield: 'Yield a year',
      rate: 'Rate',
      funded: '{{amount, rupiah}} funded',
      needed: '{{amount, rupiah}} needed',
      daysLeft_one: '{{count}} day left',
      daysLeft_other: '{{count}} days left',
    },
    form: {
      title: 'Fund this loan',
      principal: 'Principal back',
      interest: 'Interest before tax',
      risk: 'I understand that the business may not repay and that I can lose this money.',
      confirm: 'Fund',
      summary: 'Fund {{businessName}} with {{amount, rupiah}}',
      done: 'You funded {{businessName}}',
    },
  },
  id: {
    marketplace: {
      title: 'Danai usaha',
      subtitle: 'Mulai {{unit, rupiah}}',
      empty: {
        title: 'Belum ada pinjaman yang dibuka',
        message: 'Pinjaman baru tampil begitu pemiliknya menerima penawaran.',
      },
    },
    listing: {
      yield: 'Hasil per tahun',
      rate: 'Bunga',
      funded: '{{amount, rupiah}} terdanai',
      needed: 'Butuh {{amount, rupiah}}',
      daysLeft_other: '{{count}} hari lagi',
    },
    form: {
      title: 'Danai pinjaman ini',
      principal: 'Pokok kembali',
      interest: 'Bunga sebelum pajak',
      risk: 'Saya paham bahwa usaha ini dapat gagal bayar dan dana saya dapat hilang.',
      confirm: 'Danai',
      summary: 'Danai {{businessName}} sebesar {{amount, rupiah}}',
      done: 'Anda mendanai {{businessName}}',
    },
  },
});
