import { buffer } from 'node:stream/consumers';
import { BRAND_COLORS, MARK_ACCENT_PATH, MARK_BASE_PATH, MARK_SIZE } from '@bekal/core/brand/mark';
import PdfDocument from 'pdfkit';
import { registerFonts } from './fonts';

export type Pdf = PDFKit.PDFDocument;

export const PDF_COLORS = {
  ...BRAND_COLORS,
  text: '#0F172A',
  secondaryText: '#475569',
  border: '#E2E8F0',
  inset: '#F1F5F9',
  good: '#15803D',
} as const;
export const PDF_MARGIN = 56;

/** Renders an A4 document. `draw` can use the fonts `regular` and `bold`. */
export function renderPdf(title: string, draw: (pdf: Pdf) => void): Promise<Buffer> {
  const pdf = new PdfDocument({
    size: 'A4',
    margin: PDF_MARGIN,
    info: { Title: title, Creator: 'Bekal' },
  });
  registerFonts(pdf);
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}

export function getContentWidth(pdf: Pdf): number {
  return pdf.page.width - 2 * PDF_MARGIN;
}

export function drawMark(pdf: Pdf, x: number, y: number, size: number): void {
  pdf
    .save()
    .translate(x, y)
    .scale(size / MARK_SIZE);
  pdf.path(MARK_BASE_PATH).fill(PDF_COLORS.navy).path(MARK_ACCENT_PATH).fill(PDF_COLORS.green);
  pdf.restore();
}

export function drawLetterhead(pdf: Pdf, title: string, subtitle: string): void {
  drawMark(pdf, PDF_MARGIN, PDF_MARGIN, 22);
  pdf
    .font('bold')
    .fontSize(18)
    .fillColor(PDF_COLORS.navy)
    .text('Bekal', PDF_MARGIN + 30, PDF_MARGIN - 2);
  pdf
    .fontSize(22)
    .fillColor(PDF_COLORS.text)
    .text(title, PDF_MARGIN, PDF_MARGIN + 44);
  drawParagraph(pdf, subtitle);
}

export function drawHeading(pdf: Pdf, text: string): void {
  if (pdf.y > pdf.page.maxY() - 80) pdf.addPage();
  pdf
    .font('bold')
    .fontSize(12)
    .fillColor(PDF_COLORS.text)
    .text(text, PDF_MARGIN, pdf.y + 14)
    .moveDown(0.3);
}

export function drawParagraph(pdf: Pdf, text: string): void {
  pdf
    .font('regular')
    .fontSize(10)
    .fillColor(PDF_COLORS.secondaryText)
    .text(text, PDF_MARGIN, pdf.y, { lineGap: 2 })
    .moveDown(0.5);
}

/** Draws ruled rows with the label on the left and the value on the right. Long values wrap. */
export function drawRows(pdf: Pdf, rows: [label: string, value: string][]): void {
  const rowPadding = 6;
  const labelWidth = getContentWidth(pdf) * 0.4;
  const valueOptions = { width: getContentWidth(pdf) - labelWidth, align: 'right' } as const;
  for (const [label, value] of rows) {
    const rowHeight =
      pdf.font('bold').fontSize(10).heightOfString(value, valueOptions) + 2 * rowPadding;
    if (pdf.y + rowHeight > pdf.page.maxY()) pdf.addPage();
    const top = pdf.y;
    pdf
      .font('regular')
      .fillColor(PDF_COLORS.secondaryText)
      .text(label, PDF_MARGIN, top + rowPadding, { width: labelWidth });
    pdf
      .font('bold')
      .fillColor(PDF_COLORS.text)
      .text(value, PDF_MARGIN + labelWidth, top + rowPadding, valueOptions);
    pdf.y = top + rowHeight;
    pdf
      .moveTo(PDF_MARGIN, pdf.y)
      .lineTo(pdf.page.width - PDF_MARGIN, pdf.y)
      .lineWidth(0.5)
      .stroke(PDF_COLORS.border);
  }
  pdf.moveDown(0.5);
}
