import { defineText } from '../define-text';

export const documentsText = defineText({
  en: {
    kinds: {
      id_photo: 'ID card',
      selfie: 'Selfie',
      statement: 'Bank statement',
      invoice: 'Invoice',
      agreement: 'Loan agreement',
    },
    uploading: 'Uploading, {{percentage}}%',
    uploaded: 'Uploaded',
    remove: 'Remove {{fileName}}',
    retry: 'Upload {{fileName}} again',
    save: 'Save a copy',
    statement: {
      label: 'Bank statements',
      add: 'Add bank statements',
      hint: 'The last six months, as PDF, CSV or XLSX, up to 10 MB each',
    },
    invoice: { label: 'Invoice PDF', add: 'Add the invoice', hint: 'One PDF, up to 10 MB' },
  },
  id: {
    kinds: {
      id_photo: 'KTP',
      selfie: 'Swafoto',
      statement: 'Rekening koran',
      invoice: 'Invoice',
      agreement: 'Perjanjian pinjaman',
    },
    uploading: 'Mengunggah, {{percentage}}%',
    uploaded: 'Terunggah',
    remove: 'Hapus {{fileName}}',
    retry: 'Unggah ulang {{fileName}}',
    save: 'Simpan salinan',
    statement: {
      label: 'Rekening koran',
      add: 'Tambah rekening koran',
      hint: 'Enam bulan terakhir, PDF, CSV, atau XLSX, masing-masing maksimal 10 MB',
    },
    invoice: { label: 'PDF invoice', add: 'Tambah invoice', hint: 'Satu PDF, maksimal 10 MB' },
  },
});
