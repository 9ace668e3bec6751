import type { NotificationTemplate } from '../notifications/notify';

export const allocationNotification: NotificationTemplate = {
  topic: 'investments',
  title: {
    en: 'Your plan funded {{businessName}}',
    id: 'Rencana Anda mendanai {{businessName}}',
  },
  body: {
    en: '{{amount, rupiah}} in a grade {{grade}} loan that yields {{investorYield, percent}} a year. Left to place: {{unplacedAmount, rupiah}}.',
    id: '{{amount, rupiah}} pada pinjaman kelas {{grade}} dengan imbal hasil {{investorYield, percent}} per tahun. Belum disalurkan: {{unplacedAmount, rupiah}}.',
  },
};
