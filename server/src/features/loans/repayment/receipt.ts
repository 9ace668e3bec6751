import { formatDateTime } from '@bekal/core/dates/format';
import { PDF_TYPE } from '@bekal/core/documents/limits';
import type { Language, LocalizedText } from '@bekal/core/i18n/language';
import { formatMessage } from '@bekal/core/i18n/messages';
import { getLoanReference } from '@bekal/core/loans/reference';
import { formatRupiah } from '@bekal/core/money/format';
import type { DataContext } from '../../../platform/context';
import { drawLetterhead, drawRows, renderPdf } from '../../../platform/files/pdf';
import type { FileDownload } from '../../../platform/http/file-transfer';
import { requireFound } from '../../../platform/refusal-error';
import { getBusinessByOwner } from '../../users/users';
import type { LoanRow } from '../tables';

const LABELS = {
  title: { en: 'Repayment receipt', id: 'Bukti pembayaran cicilan' },
  payer: { en: 'Paid by', id: 'Dibayar oleh' },
  operator: { en: 'Received for the investors by', id: 'Diterima untuk pendana oleh' },
  reference: { en: 'Loan reference', id: 'Nomor pinjaman' },
  installments: { en: 'Installment', id: 'Cicilan' },
  position: { en: '{{range}} of {{tenor}}', id: '{{range}} dari {{tenor}}' },
  principal: { en: 'Principal', id: 'Pokok' },
  interest: { en: 'Interest', id: 'Bunga' },
  amount: { en: 'Total paid', id: 'Total dibayar' },
  remainingAmount: { en: 'Left to repay', id: 'Sisa pembayaran' },
} satisfies Record<string, LocalizedText>;

const AMOUNT_FIELDS = ['principal', 'interest', 'amount', 'remainingAmount'] as const;

/** Renders the receipt of the payment that covered `installmentNo`, or refuses with 404 if it is unpaid. */
export async function renderReceipt(
  context: DataContext,
  loan: LoanRow,
  installmentNo: number,
  language: Language,
): Promise<FileDownload> {
  const payment = requireFound(
    await context.db
      .selectFrom('repayments')
      .selectAll()
      .where('loanId', '=', loan.id)
      .where('firstInstallmentNo', '<=', installmentNo)
      .where('lastInstallmentNo', '>=', installmentNo)
      .executeTakeFirst(),
  );
  const business = await getBusinessByOwner(context, loan.borrowerId);
  const title = LABELS.title[language];
  const reference = getLoanReference(loan.id);
  const range = [...new Set([payment.firstInstallmentNo, payment.lastInstallmentNo])].join('–');
  const content = await renderPdf(title, (pdf) => {
    drawLetterhead(pdf, title, formatDateTime(payment.paidAt, language));
    drawRows(pdf, [
      [LABELS.payer[language], business.name],
      [LABELS.operator[language], context.settings.operator.name],
      [LABELS.reference[language], reference],
      [
        LABELS.installments[language],
        formatMessage(LABELS.position, { range, tenor: loan.tenor }, language),
      ],
      ...AMOUNT_FIELDS.map((field): [string, string] => [
        LABELS[field][language],
        formatRupiah(payment[field], language),
      ]),
    ]);
  });
  return {
    fileName: `${title} ${reference}-${payment.firstInstallmentNo}.pdf`,
    mimeType: PDF_TYPE,
    content,
  };
}
