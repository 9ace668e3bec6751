import { PDF_TYPE } from '@bekal/core/documents/limits';
import type { Figures, Language } from '@bekal/core/i18n/language';
import { formatMessage } from '@bekal/core/i18n/messages';
import { DEFAULT_AFTER_DAYS } from '@bekal/core/loans/limits';
import { getLoanReference } from '@bekal/core/loans/reference';
import { calculateDisbursement, simulateLoan } from '@bekal/core/loans/simulation';
import { formatPercent, formatRupiah } from '@bekal/core/money/format';
import type { DataContext } from '../../../platform/context';
import {
  drawHeading,
  drawLetterhead,
  drawParagraph,
  drawRows,
  renderPdf,
  type Pdf,
} from '../../../platform/files/pdf';
import type { DocumentFile } from '../../documents/storage';
import { getBusinessByOwner, getUser } from '../../users/users';
import type { LoanRow } from '../tables';
import { AGREEMENT_CLAUSES, AGREEMENT_LABELS as LABELS } from './agreement-text';

function drawTerms(pdf: Pdf, loan: LoanRow, language: Language): void {
  const simulation = simulateLoan(loan);
  const { netAmount, originationFee } = calculateDisbursement(loan);
  const figures: Figures = {
    annualRate: loan.annualRate,
    originationRate: loan.originationRate,
    invoiceNo: loan.invoiceNo ?? '',
    clientName: loan.clientName ?? '',
    beneficiaryName: loan.beneficiaryName ?? '',
  };
  drawHeading(pdf, LABELS.terms[language]);
  drawRows(pdf, [
    [LABELS.product[language], formatMessage(LABELS[loan.product], figures, language)],
    [LABELS.grade[language], loan.grade],
    [LABELS.amount[language], formatRupiah(loan.amount, language)],
    [LABELS.tenor[language], String(loan.tenor)],
    [
      formatMessage(LABELS.interest, figures, language),
      formatRupiah(loan.totalAmount - loan.amount, language),
    ],
    [LABELS.total[language], formatRupiah(loan.totalAmount, language)],
    [formatMessage(LABELS.origination, figures, language), formatRupiah(originationFee, language)],
    [LABELS.adminFee[language], formatRupiah(loan.adminFee, language)],
    [LABELS.insurance[language], formatRupiah(loan.insurance, language)],
    [LABELS.netReceived[language], formatRupiah(netAmount, language)],
    [LABELS.yearlyCost[language], formatPercent(simulation.yearlyCost ?? '0', language)],
  ]);
  drawHeading(pdf, LABELS.schedule[language]);
  drawRows(
    pdf,
    simulation.schedule.map(({ no, amount }) => [
      formatMessage(LABELS.installment, { no }, language),
      formatRupiah(amount, language),
    ]),
  );
}

/** Renders the agreement of an approved loan in the borrower's language. */
export async function renderAgreement(
  context: DataContext,
  loan: LoanRow,
  stage: 'draft' | 'concluded',
): Promise<DocumentFile> {
  const { name: operatorName, registrations, ...complaintsContact } = context.settings.operator;
  const { name: ownerName, language } = await getUser(context, loan.borrowerId);
  const business = await getBusinessByOwner(context, loan.borrowerId);
  const title = LABELS.title[language];
  const reference = getLoanReference(loan.id);
  const figures = {
    ...complaintsContact,
    reference,
    concludedAt: context.clock.getNow(),
    defaultAfterDays: DEFAULT_AFTER_DAYS,
  };

  const content = await renderPdf(title, (pdf) => {
    drawLetterhead(pdf, title, formatMessage(LABELS[stage], figures, language));
    drawHeading(pdf, LABELS.parties[language]);
    drawRows(pdf, [
      [LABELS.borrower[language], business.name],
      [LABELS.representative[language], ownerName ?? business.name],
      [LABELS.operator[language], operatorName],
      [LABELS.registration[language], registrations.join('\n')],
    ]);
    drawTerms(pdf, loan, language);
    drawHeading(pdf, LABELS.conditions[language]);
    for (const clause of AGREEMENT_CLAUSES)
      drawParagraph(pdf, formatMessage(clause, figures, language));
  });
  return {
    ownerId: loan.borrowerId,
    kind: 'agreement',
    fileName: `${title} ${reference}.pdf`,
    mimeType: PDF_TYPE,
    content,
  };
}
