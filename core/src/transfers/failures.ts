import type { LocalizedText } from '../i18n/language';

/** Why a transfer failed, as the app, the receipt and the notification state it. */
export const FAILURE_TEXTS = {
  insufficient_balance: {
    en: 'Your balance did not cover it when it was due.',
    id: 'Saldo Anda tidak cukup saat jadwalnya tiba.',
  },
  account_invalid: {
    en: 'The receiving bank does not know this account.',
    id: 'Rekening ini tidak dikenal oleh bank tujuan.',
  },
  account_inactive: {
    en: 'The receiving account is closed or inactive.',
    id: 'Rekening tujuan sudah ditutup atau tidak aktif.',
  },
  limit_exceeded: {
    en: "The amount is above the bank's limit.",
    id: 'Jumlahnya melebihi batas dari bank.',
  },
  bank_declined: { en: 'The bank declined the transfer.', id: 'Bank menolak transfer ini.' },
  not_delivered: {
    en: 'The bank confirmed that it did not pay this transfer.',
    id: 'Bank memastikan transfer ini tidak terkirim.',
  },
  returned: {
    en: 'The receiving bank sent the money back.',
    id: 'Bank tujuan mengembalikan dananya.',
  },
} satisfies Record<string, LocalizedText>;

export type FailureReason = keyof typeof FAILURE_TEXTS;
export const FAILURE_REASONS = Object.keys(FAILURE_TEXTS) as FailureReason[];
