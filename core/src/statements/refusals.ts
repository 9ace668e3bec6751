import type { RefusalDefinitions } from '../refusals/definition';
import { MAX_COMBINED_ROWS, MAX_STATEMENT_PAGES, MAX_STATEMENT_ROWS } from './limits';

/** The causes for which a file is kept as unreadable. */
export const statementProblems = {
  statement_password_required: {
    en: 'This PDF is locked. It needs its password to be read.',
    id: 'PDF ini terkunci. Perlu kata sandi untuk membacanya.',
  },
  statement_password_incorrect: {
    en: 'That password does not open this PDF.',
    id: 'Kata sandi itu tidak dapat membuka PDF ini.',
  },
  statement_scanned: {
    en: 'This is a scan or a photo, with no text to read. The PDF, CSV or XLSX from the bank works best.',
    id: 'Ini hasil pindai atau foto, tanpa teks yang bisa dibaca. Sebaiknya pakai PDF, CSV, atau XLSX dari bank.',
  },
  statement_damaged: {
    en: 'This file is damaged, or is not a PDF, CSV or XLSX. Download it from the bank again.',
    id: 'Berkas ini rusak, atau bukan PDF, CSV, atau XLSX. Unduh ulang dari bank.',
  },
  statement_table_missing: {
    en: 'No transaction table was found. It needs headings for the date and the amount, or for debit and credit.',
    id: 'Tabel transaksi tidak ditemukan. Perlu judul kolom tanggal dan jumlah, atau debit dan kredit.',
  },
  statement_heading_repeated: {
    en: 'More than one column could be “{{value}}”. Keep only one of them.',
    id: 'Ada lebih dari satu kolom yang bisa berarti “{{value}}”. Sisakan satu saja.',
  },
  statement_empty: {
    en: 'The table in this file has no transactions.',
    id: 'Tabel dalam berkas ini tidak berisi transaksi.',
  },
  statement_row_malformed: {
    en: 'Row {{line}} does not fit the columns of the table. Look for a stray separator or quotation mark.',
    id: 'Baris {{line}} tidak sesuai dengan kolom tabel. Periksa pemisah atau tanda kutip yang berlebih.',
  },
  statement_date_unreadable: {
    en: 'The date “{{value}}” in row {{line}} cannot be read.',
    id: 'Tanggal “{{value}}” di baris {{line}} tidak terbaca.',
  },
  statement_date_missing: {
    en: 'Row {{line}} has an amount but no date.',
    id: 'Baris {{line}} berisi jumlah, tetapi tanpa tanggal.',
  },
  statement_date_ambiguous: {
    en: '“{{value}}” in row {{line}} could be day first or month first. Use a file that states its period, or dates like 2027-03-04.',
    id: '“{{value}}” di baris {{line}} bisa berarti tanggal dulu atau bulan dulu. Pakai berkas yang mencantumkan periode, atau tanggal seperti 2027-03-04.',
  },
  statement_year_missing: {
    en: 'The date “{{value}}” in row {{line}} has no year, and the file states no period that includes it.',
    id: 'Tanggal “{{value}}” di baris {{line}} tanpa tahun, dan berkas tidak mencantumkan periode yang memuatnya.',
  },
  statement_date_in_future: {
    en: 'Row {{line}} is dated {{date, date}}, which is in the future.',
    id: 'Baris {{line}} bertanggal {{date, date}}, yang belum terjadi.',
  },
  statement_out_of_order: {
    en: 'The dates are out of order at row {{line}}, so the balance cannot be checked. Use the file as the bank made it.',
    id: 'Tanggal tidak berurutan di baris {{line}}, sehingga saldo tidak dapat diperiksa. Pakai berkas asli dari bank.',
  },
  statement_amount_unreadable: {
    en: 'The amount “{{value}}” in row {{line}} cannot be read.',
    id: 'Jumlah “{{value}}” di baris {{line}} tidak terbaca.',
  },
  statement_amount_missing: {
    en: 'Row {{line}} has a date but no amount.',
    id: 'Baris {{line}} berisi tanggal, tetapi tanpa jumlah.',
  },
  statement_amount_ambiguous: {
    en: '“{{value}}” in row {{line}} could be thousands or a decimal. Write every amount in the same style.',
    id: '“{{value}}” di baris {{line}} bisa berarti ribuan atau desimal. Tulis semua jumlah dengan gaya yang sama.',
  },
  statement_direction_unknown: {
    en: 'Row {{line}} does not say whether the money came in or went out. It needs a sign, or DB or CR.',
    id: 'Baris {{line}} tidak menunjukkan uang masuk atau keluar. Perlu tanda plus atau minus, atau DB atau CR.',
  },
  statement_currency_unsupported: {
    en: 'This statement is in {{value}}. Only rupiah accounts can be read.',
    id: 'Rekening koran ini dalam {{value}}. Hanya rekening rupiah yang dapat dibaca.',
  },
  statement_too_many_rows: {
    figures: { maxRows: MAX_STATEMENT_ROWS },
    en: 'This file has more than {{maxRows, number}} rows. Split it into shorter periods.',
    id: 'Berkas ini berisi lebih dari {{maxRows, number}} baris. Bagi menjadi periode yang lebih pendek.',
  },
  statement_too_many_pages: {
    figures: { maxPages: MAX_STATEMENT_PAGES },
    en: 'This PDF has more than {{maxPages}} pages. Split it into shorter periods.',
    id: 'PDF ini berisi lebih dari {{maxPages}} halaman. Bagi menjadi periode yang lebih pendek.',
  },
  statement_too_complex: {
    en: 'This file takes too much time or memory to read. Try a shorter period, or a CSV.',
    id: 'Berkas ini terlalu berat untuk dibaca. Coba periode yang lebih pendek, atau CSV.',
  },
  statement_combined_rows_exceeded: {
    figures: { maxRows: MAX_COMBINED_ROWS },
    en: 'Together, the recent statements would have more than {{maxRows, number}} rows. Remove one that overlaps.',
    id: 'Gabungan rekening koran terbaru akan melebihi {{maxRows, number}} baris. Hapus yang periodenya tumpang tindih.',
  },
} satisfies RefusalDefinitions;

export const statementRefusals = {
  ...statementProblems,
  statement_reader_busy: {
    status: 429,
    en: 'Many statements are being read right now. Try again in a minute.',
    id: 'Banyak rekening koran sedang dibaca. Coba lagi sebentar lagi.',
  },
  statement_attached: {
    status: 409,
    en: 'This statement is part of an application, so it cannot be removed.',
    id: 'Rekening koran ini bagian dari pengajuan, jadi tidak dapat dihapus.',
  },
} satisfies RefusalDefinitions;
