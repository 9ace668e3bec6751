import { BRAND_COLORS } from '@bekal/core/brand/mark';
import { formatDate } from '@bekal/core/dates/format';
import type { Language } from '@bekal/core/i18n/language';
import { formatRupiah } from '@bekal/core/money/format';
import { INVOICE_LABELS } from '@bekal/core/payment-links/invoice-labels';
import { getAmountDue } from '@bekal/core/payment-links/rules';
import type { PaymentLink } from '@bekal/core/payment-links/schemas';
import { LINK_STATUS_NAMES } from '@bekal/core/payment-links/status';
import { PALETTES } from '@/constants/theme';

const STYLES = `
  body { margin: 48px; font: 14px/1.5 sans-serif; color: ${PALETTES.light.text}; overflow-wrap: anywhere; }
  h1 { margin: 0; padding-top: 24px; border-top: 8px solid ${BRAND_COLORS.navy}; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 12px 0; border-top: 1px solid ${PALETTES.light.border}; vertical-align: top; }
  th { width: 30%; color: ${PALETTES.light.secondaryText}; font-weight: normal; text-align: left; }
  td { font-weight: bold; text-align: right; white-space: pre-line; }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** The invoice for the device to print when the server returns no PDF. */
export function buildInvoiceHtml(link: PaymentLink, language: Language): string {
  const rows: [label: keyof typeof INVOICE_LABELS, value: string][] = [
    ['billedTo', `${link.customerName}\n${link.customerEmail}`],
    ['issueDate', formatDate(link.createdAt, language)],
    ['dueDate', formatDate(link.dueDate, language)],
    ['description', link.description],
    ['total', formatRupiah(link.amount, language)],
  ];
  if (link.status === 'open')
    rows.push(['amountDue', formatRupiah(getAmountDue(link), language)], ['payOnline', link.url]);
  const tableRows = rows.map(
    ([label, value]) =>
      `<tr><th>${INVOICE_LABELS[label][language]}</th><td>${escapeHtml(value)}</td></tr>`,
  );
  return `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><title>${link.invoiceNo}</title><style>${STYLES}</style></head>
<body>
<h1>${escapeHtml(link.businessName)}</h1>
<p>${INVOICE_LABELS.invoice[language]} ${link.invoiceNo} · ${LINK_STATUS_NAMES[link.status][language]}</p>
<table>${tableRows.join('')}</table>
</body>
</html>`;
}
