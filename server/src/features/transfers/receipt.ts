import { formatDateTime } from '@bekal/core/dates/format';
import { PDF_TYPE } from '@bekal/core/documents/limits';
import type { Language, LocalizedText } from '@bekal/core/i18n/language';
import { formatMessage } from '@bekal/core/i18n/messages';
import { formatRupiah } from '@bekal/core/money/format';
import { getBank } from '@bekal/core/transfers/banks';
import { FAILURE_TEXTS } from '@bekal/core/transfers/failures';
import type { TransferStatus } from '@bekal/core/transfers/status';
import type { DataContext } from '../../platform/context';
import {
  drawHeading,
  drawLetterhead,
  drawParagraph,
  drawRows,
  PDF_COLORS,
  renderPdf,
  type Pdf,
} from '../../platform/files/pdf';
import type { FileDownload } from '../../platform/http/file-transfer';
import { getAccount } from '../accounts/accounts';
import type { TransferRow } from './tables';

const LABELS = {
  title: { en: 'Transfer receipt', id: 'Bukti transfer' },
  recipient: { en: 'Recipient', id: 'Penerima' },
  accountName: { en: 'Account name', id: 'Nama pemilik rekening' },
  bank: { en: 'Bank', id: 'Bank' },
  accountNo: { en: 'Account number', id: 'Nomor rekening' },
  details: { en: 'Details', id: 'Rincian' },
  sender: { en: 'From', id: 'Dari' },
  fee: { en: 'Fee', id: 'Biaya' },
  note: { en: 'Note', id: 'Catatan' },
  reference: { en: 'Reference', id: 'Nomor referensi' },
  bankReference: { en: "Bank's reference", id: 'Referensi bank' },
  settledAt: { en: 'Confirmed by the bank', id: 'Dikonfirmasi bank' },
  reason: { en: 'Reason', id: 'Alasan' },
  refundedAt: { en: 'Refunded', id: 'Dana dikembalikan' },
  footer: {
    en: 'Issued by {{name}}. Questions: {{complaintsEmail}}, {{complaintsPhone}}.',
    id: 'Diterbitkan oleh {{name}}. Pertanyaan: {{complaintsEmail}}, {{complaintsPhone}}.',
  },
} satisfies Record<string, LocalizedText>;
type LabelName = keyof typeof LABELS;

const STATUS_TEXTS: Record<TransferStatus, LocalizedText> = {
  scheduled: { en: 'Scheduled: not paid yet', id: 'Terjadwal: belum dibayar' },
  processing: {
    en: 'Processing: not yet confirmed by the bank',
    id: 'Diproses: belum dikonfirmasi bank',
  },
  done: { en: 'Transfer sent', id: 'Transfer berhasil' },
  failed: { en: 'Failed: not paid', id: 'Gagal: tidak dibayar' },
  cancelled: { en: 'Cancelled: not paid', id: 'Dibatalkan: tidak dibayar' },
};

function drawTransfer(
  pdf: Pdf,
  transfer: TransferRow,
  senderName: string,
  language: Language,
): void {
  const { status, settledAt, refundedAt, failureReason } = transfer;
  function drawSection(heading: LabelName, rows: [LabelName, string | null][]): void {
    drawHeading(pdf, LABELS[heading][language]);
    drawRows(
      pdf,
      rows.flatMap(([name, value]) => (value ? [[LABELS[name][language], value]] : [])),
    );
  }

  pdf
    .moveDown()
    .font('bold')
    .fontSize(12)
    .fillColor(status === 'done' ? PDF_COLORS.good : PDF_COLORS.text)
    .text(STATUS_TEXTS[status][language]);
  pdf.fontSize(30).fillColor(PDF_COLORS.text).text(formatRupiah(transfer.amount, language));
  drawSection('recipient', [
    ['accountName', transfer.accountName],
    ['bank', getBank(transfer.bankCode).name],
    ['accountNo', transfer.accountNo],
  ]);
  drawSection('details', [
    ['sender', senderName],
    ['fee', formatRupiah(transfer.fee, language)],
    ['note', transfer.note],
    ['reference', transfer.reference],
    ['bankReference', transfer.bankReference],
    ['settledAt', settledAt && formatDateTime(settledAt, language)],
    ['reason', failureReason && FAILURE_TEXTS[failureReason][language]],
    ['refundedAt', refundedAt && formatDateTime(refundedAt, language)],
  ]);
}

/** The receipt is made for the payee, so it omits the sender's balance. */
export async function renderReceipt(
  context: DataContext,
  transfer: TransferRow,
  language: Language,
): Promise<FileDownload> {
  const { holderName } = await getAccount(context, transfer.accountId);
  const { registrations, ...operator } = context.settings.operator;
  const title = LABELS.title[language];
  const content = await renderPdf(title, (pdf) => {
    drawLetterhead(pdf, title, formatDateTime(transfer.effectiveAt, language));
    drawTransfer(pdf, transfer, holderName, language);
    pdf.moveDown();
    drawParagraph(pdf, formatMessage(LABELS.footer, operator, language));
    drawParagraph(pdf, registrations.join(' · '));
  });
  return { fileName: `${title} ${transfer.reference}.pdf`, mimeType: PDF_TYPE, content };
}
