import type { LocalizedText } from '../i18n/language';

export const CASH_IN_CATEGORIES = [
  'deposits',
  'payment_links',
  'loan_proceeds',
  'advances_received',
  'funding_payouts',
  'gold_sales',
  'bond_payouts',
  'refunds',
] as const;
export const CASH_OUT_CATEGORIES = [
  'transfers',
  'card_purchases',
  'loan_repayments',
  'advances_paid',
  'fundings',
  'gold_purchases',
  'bond_purchases',
] as const;
export const REPORT_CATEGORIES = [...CASH_IN_CATEGORIES, ...CASH_OUT_CATEGORIES] as const;
export type ReportCategory = (typeof REPORT_CATEGORIES)[number];

/** The screen and the CSV export use the same names. */
export const REPORT_CATEGORY_LABELS: Record<ReportCategory, LocalizedText> = {
  deposits: { en: 'Money added', id: 'Isi saldo' },
  payment_links: { en: 'Payment links', id: 'Tautan pembayaran' },
  loan_proceeds: { en: 'Loan proceeds', id: 'Pencairan pinjaman' },
  advances_received: { en: 'Advances received', id: 'Kasbon diterima' },
  funding_payouts: { en: 'Funding payouts', id: 'Hasil pendanaan' },
  gold_sales: { en: 'Gold sales', id: 'Penjualan emas' },
  bond_payouts: { en: 'Bond payouts', id: 'Hasil SBN' },
  refunds: { en: 'Refunds', id: 'Pengembalian dana' },
  transfers: { en: 'Transfers', id: 'Transfer' },
  card_purchases: { en: 'Card purchases', id: 'Belanja kartu' },
  loan_repayments: { en: 'Loan repayments', id: 'Cicilan pinjaman' },
  advances_paid: { en: 'Advances paid', id: 'Kasbon dibayarkan' },
  fundings: { en: 'Loans funded', id: 'Pendanaan' },
  gold_purchases: { en: 'Gold purchases', id: 'Pembelian emas' },
  bond_purchases: { en: 'Bond purchases', id: 'Pembelian SBN' },
};
