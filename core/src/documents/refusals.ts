import type { RefusalDefinitions } from '../refusals/definition';
import { MAX_FILE_MEGABYTES } from './limits';

export const documentRefusals = {
  file_missing: {
    status: 400,
    en: 'That file is empty. Choose another one.',
    id: 'Berkas itu kosong. Pilih berkas lain.',
  },
  file_too_large: {
    status: 413,
    figures: { maxMegabytes: MAX_FILE_MEGABYTES },
    en: 'A file can be at most {{maxMegabytes}} MB.',
    id: 'Ukuran berkas maksimal {{maxMegabytes}} MB.',
  },
  photo_type_unsupported: {
    status: 415,
    en: 'Choose a JPEG or PNG photo.',
    id: 'Pilih foto JPEG atau PNG.',
  },
  statement_type_unsupported: {
    status: 415,
    en: 'Choose a PDF, CSV or XLSX file, or a photo.',
    id: 'Pilih berkas PDF, CSV, XLSX, atau foto.',
  },
  invoice_type_unsupported: {
    status: 415,
    en: 'Choose the invoice as a PDF.',
    id: 'Pilih invoice dalam bentuk PDF.',
  },
  document_not_found: {
    en: 'One of the files is missing. Please upload it again.',
    id: 'Salah satu berkas tidak ditemukan. Silakan unggah ulang.',
  },
} satisfies RefusalDefinitions;
