import type { LocalizedText } from '../i18n/language';

/** The labels of an invoice, shared by the PDF, the pay page and the copy that a device prints. */
export const INVOICE_LABELS = {
  invoice: { en: 'Invoice', id: 'Invoice' },
  billedTo: { en: 'Billed to', id: 'Ditagihkan kepada' },
  issueDate: { en: 'Issued', id: 'Diterbitkan' },
  dueDate: { en: 'Due date', id: 'Jatuh tempo' },
  paidDate: { en: 'Paid on', id: 'Dibayar pada' },
  description: { en: 'Description', id: 'Keterangan' },
  amount: { en: 'Amount', id: 'Jumlah' },
  total: { en: 'Total', id: 'Total' },
  received: { en: 'Received', id: 'Sudah diterima' },
  amountDue: { en: 'Amount due', id: 'Jumlah tagihan' },
  payOnline: { en: 'Pay online', id: 'Bayar online' },
} satisfies Record<string, LocalizedText>;
