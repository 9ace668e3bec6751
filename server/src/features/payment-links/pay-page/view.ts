import { groupDigits } from '@bekal/core/accounts/format';
import { formatDate, formatDateTime, formatTime } from '@bekal/core/dates/format';
import type { Language, LocalizedText } from '@bekal/core/i18n/language';
import { formatRupiah } from '@bekal/core/money/format';
import type { Operator } from '@bekal/core/operator/routes';
import { buildQrPath } from '@bekal/core/payment-links/qr-path';
import { getAmountDue } from '@bekal/core/payment-links/rules';
import { formatRefusal } from '@bekal/core/refusals/refusal';
import { encode } from 'uqr';
import type { DataContext } from '../../../platform/context';
import { buildVirtualAccountNo } from '../../accounts/virtual-accounts';
import { findActiveCheckout, listAllowedChannels } from '../checkouts';
import type { LinkRecord } from '../queries';
import { OPTION_TEXT, PAGE_TEXT, RESULT_TEXT } from './text';

/** `confirmation` follows the customer's return from the bank. It proves nothing about the payment. */
export const PAGE_STEPS = ['options', 'qris', 'bank_transfer', 'confirmation'] as const;

export interface PageRequest {
  language: Language;
  step: (typeof PAGE_STEPS)[number];
}

interface IconItem {
  tone: string;
  iconPath: string;
  title: string;
  hint: string;
}

interface InvoiceView {
  businessName: string;
  amountLabel: string;
  amount: string;
  description: string;
  details: [label: string, value: string][];
  pdfUrl: string;
}

interface StepView {
  notice?: { tone: 'info' | 'bad'; message: string };
  options?: (IconItem & { name: string })[];
  qris?: { size: number; path: string; expiryTime: string };
  transfer?: { bankName: string; accountNo: string; groupedAccountNo: string };
}

/** Everything that the template shows, as plain text. URLs are relative to the page. */
export interface PageView extends StepView {
  language: Language;
  title: string;
  text: Record<keyof typeof PAGE_TEXT, string>;
  operator: Operator;
  pageUrl: string;
  otherLanguageUrl: string;
  invoice?: InvoiceView;
  result?: IconItem;
  polling?: { url: string; state: string };
}

const CARD_ICON_PATH = 'M2 5h20v14H2zM2 10h20M6 15h4';
const ICONS = {
  bank_transfer: { tone: 'info', iconPath: 'M3 9l9-6 9 6zM3 21h18M6 13v4M12 13v4M18 13v4' },
  qris: { tone: 'good', iconPath: 'M3 3h7v7H3zM14 3h7v7h-7zM3 14h7v7H3zM14 14h3v3h-3zM21 14v7h-7' },
  e_wallet: { tone: 'purple', iconPath: 'M3 7h18v13H3zM3 7l14-4v4M16 13.5h1' },
  credit_card: { tone: 'waiting', iconPath: CARD_ICON_PATH },
  debit_card: { tone: 'info', iconPath: CARD_ICON_PATH },
  paid: { tone: 'good', iconPath: 'M4 13l5 5L20 6' },
  expired: { tone: 'waiting', iconPath: 'M12 2a10 10 0 100 20 10 10 0 000-20zM12 7v5l3 3' },
  cancelled: { tone: 'bad', iconPath: 'M5 5l14 14M19 5L5 19' },
  missing: { tone: 'info', iconPath: 'M10 3a7 7 0 100 14 7 7 0 000-14zM15 15l6 6' },
};

function localizeTexts<Key extends string>(
  texts: Record<Key, LocalizedText>,
  language: Language,
): Record<Key, string> {
  const entries = Object.entries<LocalizedText>(texts).map(([key, text]) => [key, text[language]]);
  return Object.fromEntries(entries) as Record<Key, string>;
}

function buildInvoiceView(link: LinkRecord, language: Language): InvoiceView {
  const text = localizeTexts(PAGE_TEXT, language);
  const isOpen = link.status === 'open';
  const details: InvoiceView['details'] = [
    [text.invoice, link.invoiceNo],
    [text.billedTo, link.customerName],
    link.paidAt
      ? [text.paidDate, formatDateTime(link.paidAt, language)]
      : [text.dueDate, formatDate(link.dueDate, language)],
  ];
  if (link.receivedAmount > 0 && link.receivedAmount !== link.amount) {
    details.push(
      [text.total, formatRupiah(link.amount, language)],
      [text.received, formatRupiah(link.receivedAmount, language)],
    );
  }
  return {
    businessName: link.businessName,
    amountLabel: isOpen ? text.amountDue : text.total,
    amount: formatRupiah(isOpen ? getAmountDue(link) : link.amount, language),
    description: link.description,
    details,
    pdfUrl: `${link.token}/invoice?lang=${language}`,
  };
}

async function buildStepView(
  context: DataContext,
  link: LinkRecord,
  { step, language }: PageRequest,
): Promise<StepView> {
  const bankName = context.settings.bank?.name;
  const accountNo = buildVirtualAccountNo(context, link.customerNo);
  if (!bankName || !accountNo) {
    return {
      notice: { tone: 'bad', message: formatRefusal({ code: 'links_not_configured' }, language) },
    };
  }
  const transferOptions = link.methods.filter((method) => method === 'bank_transfer');
  if (step === 'bank_transfer' && transferOptions.length > 0) {
    return { transfer: { bankName, accountNo, groupedAccountNo: groupDigits(accountNo) } };
  }
  const checkout = step === 'qris' && (await findActiveCheckout(context, link, 'qris'));
  if (checkout) {
    const { size, data } = encode(checkout.payload, { ecc: 'M', border: 4 });
    return {
      qris: { size, path: buildQrPath(data), expiryTime: formatTime(checkout.expiresAt, language) },
    };
  }
  const options = [...transferOptions, ...listAllowedChannels(link)].map((name) => ({
    name,
    ...ICONS[name],
    ...localizeTexts(OPTION_TEXT[name], language),
  }));
  if (step !== 'confirmation') return { options };
  return { options, notice: { tone: 'info', message: PAGE_TEXT.awaitingBank[language] } };
}

function buildResult(name: keyof typeof RESULT_TEXT, language: Language): IconItem {
  return { ...ICONS[name], ...localizeTexts(RESULT_TEXT[name], language) };
}

/** Changes whenever an open page must be reloaded. */
export function getLinkState(link: LinkRecord): string {
  return `${link.status}:${link.receivedAmount}`;
}

export async function buildPageView(
  context: DataContext,
  link: LinkRecord | null,
  request: PageRequest,
): Promise<PageView> {
  const { language, step } = request;
  const frame = {
    language,
    title: link ? `${link.invoiceNo} · ${link.businessName}` : 'Bekal',
    text: localizeTexts(PAGE_TEXT, language),
    operator: context.settings.operator,
    pageUrl: `?lang=${language}`,
    otherLanguageUrl: `?lang=${language === 'en' ? 'id' : 'en'}&step=${step}`,
  };
  if (!link) return { ...frame, result: buildResult('missing', language) };
  const invoice = buildInvoiceView(link, language);
  if (link.status !== 'open')
    return { ...frame, invoice, result: buildResult(link.status, language) };
  const polling = { url: `${link.token}/state`, state: getLinkState(link) };
  return { ...frame, invoice, polling, ...(await buildStepView(context, link, request)) };
}
