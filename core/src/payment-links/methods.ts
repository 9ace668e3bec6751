import type { LocalizedText } from '../i18n/language';

export const PAYMENT_METHODS = ['bank_transfer', 'e_wallet', 'credit_card', 'debit_card'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_METHOD_NAMES: Record<PaymentMethod, LocalizedText> = {
  bank_transfer: { en: 'Bank transfer', id: 'Transfer bank' },
  e_wallet: { en: 'E-wallet or QRIS', id: 'Dompet digital atau QRIS' },
  credit_card: { en: 'Credit card', id: 'Kartu kredit' },
  debit_card: { en: 'Debit card', id: 'Kartu debit' },
};
