import type { RefusalDefinitions } from '../refusals/definition';
import {
  FUNDING_UNIT,
  MAX_INVESTOR_YIELD,
  MAX_INVOICE_ADVANCE_RATE,
  MAX_OPEN_PRINCIPAL,
  MAX_TENOR,
  MIN_ANNUAL_RATE,
  MIN_ORIGINATION_RATE,
  MIN_TENOR,
  SECOND_REVIEWER_THRESHOLD,
} from './limits';

export const loanRefusals = {
  loan_amount_too_small: {
    en: 'This loan starts at {{minAmount, rupiah}}.',
    id: 'Pinjaman ini mulai dari {{minAmount, rupiah}}.',
  },
  loan_amount_too_large: {
    en: 'The limit for a loan is {{maxAmount, rupiah}}.',
    id: 'Batas pinjaman adalah {{maxAmount, rupiah}}.',
  },
  loan_amount_not_multiple: {
    figures: { unit: FUNDING_UNIT },
    en: 'Loans come in multiples of {{unit, number}}. The nearest is {{nearestAmount, rupiah}}.',
    id: 'Pinjaman harus kelipatan {{unit, number}}. Jumlah terdekat adalah {{nearestAmount, rupiah}}.',
  },
  tenor_out_of_range: {
    figures: { minTenor: MIN_TENOR, maxTenor: MAX_TENOR },
    en: 'Choose {{minTenor}} to {{maxTenor}} months.',
    id: 'Pilih {{minTenor}} sampai {{maxTenor}} bulan.',
  },
  annual_rate_too_low: {
    figures: { minRate: MIN_ANNUAL_RATE },
    en: 'The annual rate is at least {{minRate, percent}}.',
    id: 'Bunga per tahun minimal {{minRate, percent}}.',
  },
  origination_rate_too_low: {
    figures: { minRate: MIN_ORIGINATION_RATE },
    en: 'Origination is at least {{minRate, percent}}.',
    id: 'Biaya provisi minimal {{minRate, percent}}.',
  },
  yield_too_high: {
    figures: { maxYield: MAX_INVESTOR_YIELD },
    en: 'This rate gives investors {{investorYield, percent}} a year. The most allowed is {{maxYield, percent}}.',
    id: 'Bunga ini memberi pendana {{investorYield, percent}} per tahun. Batasnya {{maxYield, percent}}.',
  },
  fees_exceed_amount: {
    en: 'The fees would leave nothing to receive.',
    id: 'Biaya menghabiskan seluruh dana yang akan diterima.',
  },
  statement_required: {
    en: 'Add at least one bank statement.',
    id: 'Tambahkan minimal satu rekening koran.',
  },
  invoice_document_required: {
    en: 'Add the invoice as a PDF.',
    id: 'Tambahkan invoice dalam bentuk PDF.',
  },
  invoice_advance_too_large: {
    figures: { maxRate: MAX_INVOICE_ADVANCE_RATE },
    en: 'The maximum for this invoice is {{maxAmount, rupiah}}, which is {{maxRate, percent}} of its value.',
    id: 'Maksimal untuk invoice ini {{maxAmount, rupiah}}, yaitu {{maxRate, percent}} dari nilainya.',
  },
  invoice_already_due: {
    en: "The invoice's due date must still be ahead.",
    id: 'Invoice harus belum jatuh tempo.',
  },
  invoice_already_financed: {
    status: 409,
    en: 'You have already applied to finance this invoice.',
    id: 'Anda sudah mengajukan pembiayaan untuk invoice ini.',
  },
  application_already_submitted: {
    status: 409,
    en: 'We already received your earlier application for {{amount, rupiah}}. Find it in My loans, or submit again to add this one.',
    id: 'Pengajuan {{amount, rupiah}} Anda sebelumnya sudah kami terima. Lihat di Pinjaman saya, atau kirim lagi untuk menambah pengajuan ini.',
  },
  loan_status_conflict: {
    status: 409,
    en: 'This loan has changed since you opened it, so nothing was done. Check where it stands now.',
    id: 'Pinjaman ini berubah sejak Anda membukanya, jadi tidak ada yang diproses. Periksa statusnya sekarang.',
  },
  loan_already_handled: {
    status: 409,
    en: '{{reviewerEmail}} already acted on this loan at {{handledAt, datetime}}, so nothing was done.',
    id: '{{reviewerEmail}} sudah menindaklanjuti pinjaman ini pada {{handledAt, datetime}}, jadi tidak ada yang diproses.',
  },
  installment_already_paid: {
    status: 409,
    en: 'That installment is already paid. Nothing more was taken.',
    id: 'Cicilan itu sudah lunas. Tidak ada dana lain yang dipotong.',
  },
  open_principal_exceeded: {
    figures: { maxAmount: MAX_OPEN_PRINCIPAL },
    en: 'A business can owe at most {{maxAmount, rupiah}}. This one has room for {{availableAmount, rupiah}}.',
    id: 'Total pokok satu usaha maksimal {{maxAmount, rupiah}}. Sisa batas usaha ini {{availableAmount, rupiah}}.',
  },
  business_in_arrears: {
    en: 'This business has a late or defaulted loan.',
    id: 'Usaha ini memiliki pinjaman yang terlambat atau gagal bayar.',
  },
  second_reviewer_required: {
    status: 403,
    figures: { threshold: SECOND_REVIEWER_THRESHOLD },
    en: 'From {{threshold, rupiah}}, a reviewer other than the one who approved must disburse.',
    id: 'Mulai {{threshold, rupiah}}, pencairan harus dilakukan oleh peninjau selain yang menyetujui.',
  },
  advance_terms_fixed: {
    en: 'A salary advance keeps the terms that the employee and the employer saw.',
    id: 'Ketentuan kasbon tetap seperti yang dilihat karyawan dan pemberi kerja.',
  },
} satisfies RefusalDefinitions;
