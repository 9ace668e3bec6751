import type { LocalizedText } from '@bekal/core/i18n/language';
import { INVOICE_LABELS } from '@bekal/core/payment-links/invoice-labels';
import { PAYMENT_METHOD_NAMES } from '@bekal/core/payment-links/methods';

export const PAGE_TEXT = {
  ...INVOICE_LABELS,
  otherLanguage: { en: 'Bahasa Indonesia', id: 'English' },
  chooseMethod: { en: 'How would you like to pay?', id: 'Pilih cara pembayaran' },
  otherMethod: { en: 'Pay another way', id: 'Pilih cara lain' },
  downloadInvoice: { en: 'Download the invoice (PDF)', id: 'Unduh invoice (PDF)' },
  checkStatus: { en: 'I have paid, check now', id: 'Sudah bayar, cek sekarang' },
  awaitingBank: {
    en: 'We have no confirmation from the bank yet. If you have paid, do not pay again: this page updates by itself.',
    id: 'Belum ada konfirmasi dari bank. Jika sudah membayar, jangan bayar lagi: halaman ini akan diperbarui otomatis.',
  },
  qrisTitle: { en: 'Scan to pay with QRIS', id: 'Pindai untuk bayar dengan QRIS' },
  qrisHint: {
    en: 'Use any e-wallet or banking app. On this phone, take a screenshot and open it from the app’s scanner.',
    id: 'Gunakan dompet digital atau aplikasi bank apa pun. Di ponsel ini, ambil tangkapan layar lalu buka dari pemindai aplikasi.',
  },
  validUntil: { en: 'Valid until', id: 'Berlaku hingga' },
  transferTitle: { en: 'Pay by bank transfer', id: 'Bayar dengan transfer bank' },
  transferHint: {
    en: 'Transfer the exact amount from any bank. This number is for this invoice only.',
    id: 'Transfer sesuai jumlah tagihan dari bank mana pun. Nomor ini hanya untuk invoice ini.',
  },
  virtualAccount: { en: 'Virtual account', id: 'Virtual account' },
  copyNumber: { en: 'Copy the number', id: 'Salin nomor' },
  copied: { en: 'Copied', id: 'Tersalin' },
  processedBy: { en: 'Payments are processed by', id: 'Pembayaran diproses oleh' },
  contact: { en: 'Something wrong? Write to', id: 'Ada kendala? Hubungi' },
} satisfies Record<string, LocalizedText>;

const CARD_HINT: LocalizedText = {
  en: 'On the bank’s secure page',
  id: 'Di halaman aman milik bank',
};

export const OPTION_TEXT = {
  bank_transfer: {
    title: PAYMENT_METHOD_NAMES.bank_transfer,
    hint: { en: 'Virtual account, from any bank', id: 'Virtual account, dari bank mana pun' },
  },
  qris: {
    title: { en: 'QRIS', id: 'QRIS' },
    hint: {
      en: 'Scan with an e-wallet or bank app',
      id: 'Pindai dengan dompet digital atau m-banking',
    },
  },
  e_wallet: {
    title: { en: 'E-wallet', id: 'Dompet digital' },
    hint: { en: 'Continue in your wallet app', id: 'Lanjutkan di aplikasi dompet Anda' },
  },
  credit_card: { title: PAYMENT_METHOD_NAMES.credit_card, hint: CARD_HINT },
  debit_card: { title: PAYMENT_METHOD_NAMES.debit_card, hint: CARD_HINT },
} satisfies Record<string, Record<string, LocalizedText>>;

export const RESULT_TEXT = {
  paid: {
    title: { en: 'This invoice is paid', id: 'Invoice ini sudah lunas' },
    hint: {
      en: 'Thank you. There is nothing more to pay.',
      id: 'Terima kasih. Tidak ada lagi yang perlu dibayar.',
    },
  },
  expired: {
    title: { en: 'This link has expired', id: 'Tautan ini sudah kedaluwarsa' },
    hint: {
      en: 'Its due date has passed. Ask the sender for a new link.',
      id: 'Tanggal jatuh temponya sudah lewat. Minta tautan baru kepada pengirim.',
    },
  },
  cancelled: {
    title: { en: 'This link was cancelled', id: 'Tautan ini dibatalkan' },
    hint: {
      en: 'The sender withdrew this invoice. Please do not pay it.',
      id: 'Pengirim telah menarik invoice ini. Mohon jangan dibayar.',
    },
  },
  missing: {
    title: { en: 'We could not find this link', id: 'Tautan tidak ditemukan' },
    hint: {
      en: 'Check that you copied the whole address, or ask the sender for it again.',
      id: 'Pastikan alamatnya tersalin lengkap, atau minta ulang kepada pengirim.',
    },
  },
} satisfies Record<string, Record<string, LocalizedText>>;
