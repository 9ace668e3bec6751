import type { LocalizedText } from '@bekal/core/i18n/language';

export const AGREEMENT_LABELS = {
  title: { en: 'Loan agreement', id: 'Perjanjian pinjaman' },
  draft: {
    en: 'Loan {{reference}} · DRAFT, not yet accepted',
    id: 'Pinjaman {{reference}} · DRAF, belum disetujui',
  },
  concluded: {
    en: 'Loan {{reference}} · concluded {{concludedAt, datetime}}',
    id: 'Pinjaman {{reference}} · disepakati {{concludedAt, datetime}}',
  },
  parties: { en: 'Parties', id: 'Para pihak' },
  borrower: { en: 'Borrower', id: 'Penerima dana' },
  representative: { en: 'Represented by', id: 'Diwakili oleh' },
  operator: { en: 'Operator, for the investors', id: 'Penyelenggara, mewakili pendana' },
  registration: { en: 'Registration with OJK', id: 'Pendaftaran OJK' },
  terms: { en: 'Terms', id: 'Ketentuan' },
  product: { en: 'Product', id: 'Produk' },
  cash: { en: 'Cash loan', id: 'Pinjaman tunai' },
  invoice: {
    en: 'Financing of invoice {{invoiceNo}} to {{clientName}}',
    id: 'Pembiayaan invoice {{invoiceNo}} kepada {{clientName}}',
  },
  salary: {
    en: 'Salary advance, paid to {{beneficiaryName}}',
    id: 'Kasbon, dibayarkan kepada {{beneficiaryName}}',
  },
  amount: { en: 'Amount', id: 'Jumlah pinjaman' },
  tenor: { en: 'Tenor in months', id: 'Tenor dalam bulan' },
  grade: { en: 'Grade', id: 'Kelas' },
  interest: {
    en: 'Interest, {{annualRate, percent}} ÷ 12',
    id: 'Bunga, {{annualRate, percent}} ÷ 12',
  },
  total: { en: 'Total to repay', id: 'Total pembayaran' },
  origination: {
    en: 'Origination, {{originationRate, percent}}',
    id: 'Provisi, {{originationRate, percent}}',
  },
  adminFee: { en: 'Admin fee', id: 'Biaya admin' },
  insurance: { en: 'Insurance', id: 'Asuransi' },
  netReceived: { en: 'Net received', id: 'Dana diterima' },
  yearlyCost: { en: 'Yearly cost, with every fee', id: 'Biaya per tahun, dengan semua biaya' },
  schedule: { en: 'Installments', id: 'Cicilan' },
  installment: { en: 'Month {{no}} after disbursement', id: 'Bulan ke-{{no}} setelah pencairan' },
  conditions: { en: 'Conditions', id: 'Syarat' },
} satisfies Record<string, LocalizedText>;

export const AGREEMENT_CLAUSES: LocalizedText[] = [
  {
    en: 'The loan is disbursed once investors have funded all of it. If it is cancelled before then, the borrower owes nothing.',
    id: 'Pinjaman dicairkan setelah terdanai penuh oleh pendana. Jika dibatalkan sebelum itu, penerima dana tidak memiliki kewajiban apa pun.',
  },
  {
    en: 'Installments fall due monthly from the day of disbursement. The borrower may pay all that remain at any time, with no fee.',
    id: 'Cicilan jatuh tempo setiap bulan sejak tanggal pencairan. Penerima dana dapat melunasi seluruh sisanya kapan saja tanpa biaya.',
  },
  {
    en: 'There is no collateral and no late fee. An installment is late from the day after its due date, and the loan is in default {{defaultAfterDays}} days after it. The operator may declare either earlier, giving its reason.',
    id: 'Tidak ada agunan maupun denda keterlambatan. Cicilan dinyatakan terlambat sehari setelah jatuh tempo, dan pinjaman dinyatakan gagal bayar {{defaultAfterDays}} hari setelahnya. Penyelenggara dapat menetapkannya lebih awal dengan menyebutkan alasan.',
  },
  {
    en: 'The borrower accepts these terms in the Bekal app with their PIN. They do not change afterwards. Complaints: {{complaintsEmail}}, {{complaintsPhone}}.',
    id: 'Penerima dana menyetujui ketentuan ini di aplikasi Bekal dengan PIN. Ketentuan tidak berubah setelahnya. Pengaduan: {{complaintsEmail}}, {{complaintsPhone}}.',
  },
];
