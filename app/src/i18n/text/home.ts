import { defineText } from '../define-text';

export const homeText = defineText({
  en: {
    greetings: {
      morning: 'Good morning',
      midday: 'Good afternoon',
      afternoon: 'Good afternoon',
      evening: 'Good evening',
    },
    shortcuts: { borrow: 'Borrow', loans: 'My loans', invest: 'Invest', activity: 'Activity' },
  },
  id: {
    greetings: {
      morning: 'Selamat pagi',
      midday: 'Selamat siang',
      afternoon: 'Selamat sore',
      evening: 'Selamat malam',
    },
    shortcuts: { borrow: 'Pinjam', loans: 'Pinjaman', invest: 'Investasi', activity: 'Mutasi' },
  },
});
