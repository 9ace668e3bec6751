import type { RefusalDefinitions } from '../refusals/definition';
import { MAX_TRANSFER_AMOUNT, MIN_TRANSFER_AMOUNT } from './limits';

export const transferRefusals = {
  bank_unknown: { en: 'Choose a bank from the list.', id: 'Pilih bank dari daftar.' },
  account_number_invalid: {
    en: 'An account number has 5 to 20 digits.',
    id: 'Nomor rekening terdiri dari 5 sampai 20 angka.',
  },
  payee_not_found: {
    en: 'This bank has no active account with that number.',
    id: 'Tidak ada rekening aktif dengan nomor itu di bank ini.',
  },
  payee_not_confirmed: {
    status: 409,
    en: 'Check the account name with the bank before sending.',
    id: 'Cek nama pemilik rekening ke bank sebelum mengirim.',
  },
  payee_name_mismatch: {
    status: 409,
    en: 'The bank says this account belongs to {{accountName}}.',
    id: 'Menurut bank, rekening ini atas nama {{accountName}}.',
  },
  transfer_below_minimum: {
    figures: { minimum: MIN_TRANSFER_AMOUNT },
    en: 'Send at least {{minimum, rupiah}}.',
    id: 'Transfer minimal {{minimum, rupiah}}.',
  },
  transfer_above_limit: {
    figures: { maximum: MAX_TRANSFER_AMOUNT },
    en: 'The limit for one transfer is {{maximum, rupiah}}.',
    id: 'Batas sekali transfer adalah {{maximum, rupiah}}.',
  },
  transfer_time_not_future: {
    en: 'Choose a date and time in the future.',
    id: 'Pilih tanggal dan jam yang akan datang.',
  },
  transfer_end_before_start: {
    en: 'The end date cannot be before the first transfer.',
    id: 'Tanggal berakhir tidak boleh sebelum transfer pertama.',
  },
  transfer_not_scheduled: {
    status: 409,
    en: 'This transfer has already run or was cancelled.',
    id: 'Transfer ini sudah dijalankan atau dibatalkan.',
  },
  transfer_already_resolved: {
    status: 409,
    en: 'This transfer is not waiting for that decision.',
    id: 'Transfer ini tidak sedang menunggu keputusan tersebut.',
  },
  transfer_under_way: {
    status: 409,
    en: 'The bank is still working on this transfer. Wait for its outcome.',
    id: 'Bank masih memproses transfer ini. Tunggu hasilnya.',
  },
  transfer_recheck_required: {
    status: 409,
    en: 'Ask the bank again before deciding.',
    id: 'Tanyakan lagi ke bank sebelum memutuskan.',
  },
  transfer_never_sent: {
    status: 409,
    en: 'The bank never accepted this transfer, so it cannot have paid it.',
    id: 'Bank belum pernah menerima transfer ini, jadi tidak mungkin sudah dibayar.',
  },
} satisfies RefusalDefinitions;
