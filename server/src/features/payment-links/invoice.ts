import { groupDigits } from '@bekal/core/accounts/format';
import { formatDate } from '@bekal/core/dates/format';
import { PDF_TYPE } from '@bekal/core/documents/limits';
import type { Language, LocalizedText } from '@bekal/core/i18n/language';
import { formatMessage } from '@bekal/core/i18n/messages';
import { formatRupiah } from '@bekal/core/money/format';
import { INVOICE_LABELS as LABELS } from '@bekal/core/payment-links/invoice-labels';
import { PAYMENT_METHOD_NAMES } from '@bekal/core/payment-links/methods';
import { buildQrPath } from '@bekal/core/payment-links/qr-path';
import { getAmountDue } from '@bekal/core/payment-links/rules';
import { LINK_STATUS_NAMES } from '@bekal/core/payment-links/status';
import { encode } from 'uqr';
import type { DataContext } from '../../platform/context';
import {
  drawMark,
  getContentWidth,
  PDF_COLORS,
  PDF_MARGIN,
  renderPdf,
  type Pdf,
} from '../../platform/files/pdf';
import type { FileDownload } from '../../platform/http/file-transfer';
import { buildVirtualAccountNo } from '../accounts/virtual-accounts';
import type { LinkRecord } from './queries';

const TEXT = {
  scanHint: { en: 'Scan the code or open the link.', id: 'Pindai kode atau buka tautannya.' },
  virtualAccount: { en: '{{bankName}} virtual account', id: 'Virtual account {{bankName}}' },
  footer: {
    en: 'Issued with Bekal. Payments are processed by {{operatorName}}.',
    id: 'Diterbitkan dengan Bekal. Pembayaran diproses oleh {{operatorName}}.',
  },
} satisfies Record<string, LocalizedText>;

const TEXT_STYLES = {
  title: { font: 'bold', size: 22, color: PDF_COLORS.navy },
  total: { font: 'bold', size: 17, color: PDF_COLORS.navy },
  heading: { font: 'bold', size: 13, color: PDF_COLORS.text },
  strong: { font: 'bold', size: 10.5, color: PDF_COLORS.text },
  body: { font: 'regular', size: 10.5, color: PDF_COLORS.text },
  caption: { font: 'regular', size: 9, color: PDF_COLORS.secondaryText },
  accent: { font: 'bold', size: 9, color: PDF_COLORS.good },
  tableHeader: { font: 'bold', size: 9, color: 'white' },
};

type TextLine = [style: keyof typeof TEXT_STYLES, text: string, url?: string];

interface TextColumn {
  /** The distance from the left margin. */
  offset: number;
  width: number;
  align?: 'left' | 'right';
  lines: TextLine[];
}

const CELL_PADDING = 14;
const CAPTION_TOP_GAP = 5;
const AMOUNT_COLUMN_WIDTH = 190;
const PAYMENT_PANEL_HEIGHT = 140;
const QR_SIZE = 112;
/** The totals and the payment panel, which stay on one page. */
const CLOSING_HEIGHT = 260;
const MAX_TITLE_LENGTH = 50;

/** Draws `columns` side by side from `top`, and returns the bottom of the tallest. */
function drawColumns(pdf: Pdf, top: number, columns: TextColumn[]): number {
  let bottom = top;
  for (const { offset, width, align, lines } of columns) {
    pdf.y = top;
    for (const [style, text, url] of lines) {
      const { font, size, color } = TEXT_STYLES[style];
      if (style === 'caption' && pdf.y > top) pdf.y += CAPTION_TOP_GAP;
      pdf.font(font).fontSize(size).fillColor(color);
      // Collapsing whitespace bounds the height of users' text, so a row never crosses a page.
      pdf.text(text.replace(/\s+/g, ' '), PDF_MARGIN + offset, pdf.y, {
        width,
        align,
        link: url,
        paragraphGap: 3,
      });
    }
    bottom = Math.max(bottom, pdf.y);
  }
  return bottom;
}

/** Draws `leftLines` beside right-aligned `rightLines`, inset by `padding`. Returns their bottom. */
function drawSplitRow(
  pdf: Pdf,
  top: number,
  leftLines: TextLine[],
  rightLines: TextLine[],
  padding = 0,
): number {
  const rightOffset = getContentWidth(pdf) - padding - AMOUNT_COLUMN_WIDTH;
  return drawColumns(pdf, top, [
    { offset: padding, width: rightOffset + 20, lines: leftLines },
    { offset: rightOffset, width: AMOUNT_COLUMN_WIDTH, align: 'right', lines: rightLines },
  ]);
}

function drawRule(pdf: Pdf, y: number): void {
  pdf.rect(PDF_MARGIN, y, getContentWidth(pdf), 0.75).fill(PDF_COLORS.border);
}

function drawHeader(pdf: Pdf, link: LinkRecord, language: Language): number {
  pdf.rect(0, 0, pdf.page.width, 10).fill(PDF_COLORS.navy);
  pdf.rect(pdf.page.width - 150, 0, 150, 10).fill(PDF_COLORS.green);
  const titleBottom = drawSplitRow(
    pdf,
    PDF_MARGIN + 8,
    [[link.businessName.length > MAX_TITLE_LENGTH ? 'heading' : 'title', link.businessName]],
    [
      ['title', LABELS.invoice[language]],
      ['strong', link.invoiceNo],
    ],
  );
  drawRule(pdf, titleBottom + 18);

  const dates: TextLine[] = [
    ['caption', LABELS.issueDate[language]],
    ['strong', formatDate(link.createdAt, language)],
    ['caption', LABELS.dueDate[language]],
    ['strong', formatDate(link.dueDate, language)],
  ];
  if (link.paidAt)
    dates.push(
      ['caption', LABELS.paidDate[language]],
      ['strong', formatDate(link.paidAt, language)],
    );
  const customer: TextLine[] = [
    ['caption', LABELS.billedTo[language]],
    ['heading', link.customerName],
    ['body', link.customerEmail],
  ];
  return drawSplitRow(pdf, titleBottom + 38, customer, dates);
}

/** Keeps the owner's first line breaks. Further lines run together. */
function splitDescription(description: string): TextLine[] {
  const maxLineBreaks = 7;
  const lines = description.split(/\s*\n\s*/);
  return [...lines.slice(0, maxLineBreaks), lines.slice(maxLineBreaks).join('; ')]
    .filter(Boolean)
    .map((line) => ['body', line]);
}

function drawItem(pdf: Pdf, top: number, link: LinkRecord, language: Language): number {
  pdf.roundedRect(PDF_MARGIN, top, getContentWidth(pdf), 28, 6).fill(PDF_COLORS.navy);
  drawSplitRow(
    pdf,
    top + 8,
    [['tableHeader', LABELS.description[language]]],
    [['tableHeader', LABELS.amount[language]]],
    CELL_PADDING,
  );
  const bottom = drawSplitRow(
    pdf,
    top + 42,
    splitDescription(link.description),
    [['strong', formatRupiah(link.amount, language)]],
    CELL_PADDING,
  );
  drawRule(pdf, bottom + 10);
  return bottom + 10;
}

function drawStatusStamp(pdf: Pdf, top: number, link: LinkRecord, language: Language): void {
  const label = LINK_STATUS_NAMES[link.status][language].toUpperCase();
  const color = link.status === 'paid' ? PDF_COLORS.good : PDF_COLORS.secondaryText;
  const width = pdf.font('bold').fontSize(13).widthOfString(label) + 2 * CELL_PADDING;
  pdf
    .roundedRect(PDF_MARGIN + CELL_PADDING, top, width, 32, 6)
    .lineWidth(1.5)
    .stroke(color);
  pdf.fillColor(color).text(label, PDF_MARGIN + 2 * CELL_PADDING, top + 7);
}

function drawTotals(pdf: Pdf, top: number, link: LinkRecord, language: Language): number {
  const amountDue = getAmountDue(link);
  const lines: TextLine[] = [];
  if (amountDue > 0 && link.receivedAmount > 0) {
    lines.push(
      ['caption', LABELS.received[language]],
      ['strong', formatRupiah(-link.receivedAmount, language)],
    );
  }
  lines.push(
    ['caption', (amountDue > 0 ? LABELS.amountDue : LABELS.total)[language]],
    ['total', formatRupiah(amountDue > 0 ? amountDue : link.amount, language)],
  );
  if (link.status !== 'open') drawStatusStamp(pdf, top + 2, link, language);
  return drawSplitRow(pdf, top, [], lines, CELL_PADDING);
}

function listPaymentInstructions(
  context: DataContext,
  link: LinkRecord,
  language: Language,
): TextLine[] {
  const lines: TextLine[] = [
    ['heading', LABELS.payOnline[language]],
    ['caption', TEXT.scanHint[language]],
    ['accent', link.url, link.url],
    ['caption', link.methods.map((method) => PAYMENT_METHOD_NAMES[method][language]).join(' · ')],
  ];
  const virtualAccountNo = buildVirtualAccountNo(context, link.customerNo);
  const bankName = context.settings.bank?.name;
  if (virtualAccountNo && bankName && link.methods.includes('bank_transfer')) {
    lines.push([
      'strong',
      `${formatMessage(TEXT.virtualAccount, { bankName }, language)}: ${groupDigits(virtualAccountNo)}`,
    ]);
  }
  return lines;
}

function drawPaymentPanel(pdf: Pdf, top: number, url: string, instructions: TextLine[]): void {
  const qrCode = encode(url, { ecc: 'M', border: 3 });
  const [qrLeft, qrTop] = [PDF_MARGIN + CELL_PADDING, top + CELL_PADDING];
  pdf
    .roundedRect(PDF_MARGIN, top, getContentWidth(pdf), PAYMENT_PANEL_HEIGHT, 12)
    .fill(PDF_COLORS.inset);
  pdf.roundedRect(qrLeft, qrTop, QR_SIZE, QR_SIZE, 6).fill('white');
  pdf
    .save()
    .translate(qrLeft, qrTop)
    .scale(QR_SIZE / qrCode.size);
  pdf.path(buildQrPath(qrCode.data)).fill(PDF_COLORS.navy).restore();
  const offset = QR_SIZE + 2 * CELL_PADDING;
  drawColumns(pdf, qrTop + 8, [
    { offset, width: getContentWidth(pdf) - offset - 8, lines: instructions },
  ]);
}

function drawFooter(pdf: Pdf, operatorName: string, language: Language): void {
  const top = pdf.page.height - PDF_MARGIN;
  pdf.page.margins.bottom = 0;
  drawMark(pdf, PDF_MARGIN, top, 12);
  drawColumns(pdf, top, [
    {
      offset: 20,
      width: getContentWidth(pdf) - 20,
      lines: [['caption', formatMessage(TEXT.footer, { operatorName }, language)]],
    },
  ]);
}

export async function renderInvoice(
  context: DataContext,
  link: LinkRecord,
  language: Language,
): Promise<FileDownload & { content: Buffer }> {
  const content = await renderPdf(`${LABELS.invoice[language]} ${link.invoiceNo}`, (pdf) => {
    const headerBottom = drawHeader(pdf, link, language);
    const itemBottom = drawItem(pdf, headerBottom + 22, link, language);
    const needsNewPage = itemBottom + CLOSING_HEIGHT > pdf.page.maxY();
    if (needsNewPage) pdf.addPage();
    const totalsBottom = drawTotals(
      pdf,
      needsNewPage ? PDF_MARGIN : itemBottom + 16,
      link,
      language,
    );
    if (link.status === 'open')
      drawPaymentPanel(
        pdf,
        totalsBottom + 24,
        link.url,
        listPaymentInstructions(context, link, language),
      );
    drawFooter(pdf, context.settings.operator.name, language);
  });
  return { fileName: `${link.invoiceNo}.pdf`, mimeType: PDF_TYPE, content };
}
