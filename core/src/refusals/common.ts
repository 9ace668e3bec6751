import type { RefusalDefinitions } from './definition';

export const commonRefusals = {
  invalid_request: {
    status: 400,
    en: 'We could not read that request.',
    id: 'Permintaan itu tidak dapat kami baca.',
  },
  signed_out: { status: 401, en: 'Please sign in again.', id: 'Silakan masuk kembali.' },
  role_not_allowed: {
    status: 403,
    en: 'This is not available for your type of account.',
    id: 'Fitur ini tidak tersedia untuk jenis akun Anda.',
  },
  verification_required: {
    status: 403,
    en: 'Verify your identity first.',
    id: 'Verifikasi identitas Anda terlebih dahulu.',
  },
  not_found: { status: 404, en: 'We could not find that.', id: 'Data tidak ditemukan.' },
  request_too_large: {
    status: 413,
    en: 'That request is too large.',
    id: 'Permintaan itu terlalu besar.',
  },
  rate_limited: {
    status: 429,
    en: 'Too many tries. Try again at {{retryAt, time}} WIB.',
    id: 'Terlalu banyak percobaan. Coba lagi pukul {{retryAt, time}} WIB.',
  },
  internal_error: {
    status: 500,
    en: 'Something went wrong on our side. Please try again.',
    id: 'Terjadi gangguan di sistem kami. Silakan coba lagi.',
  },
  bank_not_configured: {
    status: 409,
    en: 'Bank transfers are not available yet. No money has moved.',
    id: 'Transfer bank belum tersedia. Tidak ada dana yang berpindah.',
  },
  bank_unreachable: {
    status: 424,
    en: 'The bank is not answering. Please try again in a moment.',
    id: 'Bank tidak merespons. Silakan coba lagi sebentar lagi.',
  },
  insufficient_balance: {
    en: 'Your balance is {{missingAmount, rupiah}} short.',
    id: 'Saldo Anda kurang {{missingAmount, rupiah}}.',
  },
  field_required: { en: 'This is required.', id: 'Wajib diisi.' },
  field_invalid: {
    en: 'This does not look right. Please check it.',
    id: 'Isian ini belum benar. Mohon periksa kembali.',
  },
  text_too_long: {
    en: 'Use at most {{maximum, number}} characters.',
    id: 'Maksimal {{maximum, number}} karakter.',
  },
  value_too_small: { en: 'Use at least {{minimum, number}}.', id: 'Minimal {{minimum, number}}.' },
  value_too_large: { en: 'Use at most {{maximum, number}}.', id: 'Maksimal {{maximum, number}}.' },
  amount_unreadable: {
    en: 'Enter an amount in rupiah, such as 1,500,000.',
    id: 'Masukkan jumlah dalam rupiah, misalnya 1.500.000.',
  },
  amount_ambiguous: {
    en: 'The dot or comma makes this amount unclear. Type it in digits only.',
    id: 'Titik atau koma membuat jumlah ini tidak jelas. Ketik angkanya saja.',
  },
  amount_fractional: {
    en: 'Use whole rupiah, without cents.',
    id: 'Gunakan rupiah bulat, tanpa sen.',
  },
  percent_invalid: {
    en: 'Enter a percentage with up to two decimals, such as 0.75.',
    id: 'Masukkan persentase dengan maksimal dua desimal, misalnya 0,75.',
  },
  email_invalid: {
    en: 'Enter an email address, such as name@example.com.',
    id: 'Masukkan alamat email, misalnya nama@example.com.',
  },
} satisfies RefusalDefinitions;
