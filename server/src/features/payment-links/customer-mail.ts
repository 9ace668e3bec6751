import { DAY_MS, HOUR_MS } from '@bekal/core/dates/calendar';
import type { Figures, Language, LocalizedText } from '@bekal/core/i18n/language';
import { formatMessage } from '@bekal/core/i18n/messages';
import { PAYMENT_METHOD_NAMES } from '@bekal/core/payment-links/methods';
import { checkLinkOpen, getAmountDue } from '@bekal/core/payment-links/rules';
import type { LinkPayment } from '@bekal/core/payment-links/schemas';
import type { Mail } from '../../gateways/mail';
import type { DataContext, TransactionContext } from '../../platform/context';
import { runInTransaction } from '../../platform/database/transaction';
import { enforceRateLimit, type RateLimit } from '../../platform/rate-limit';
import { throwIfRefused } from '../../platform/refusal-error';
import { enqueueMessages } from '../messages/outbox';
import { getUser } from '../users/users';
import { renderInvoice } from './invoice';
import { getLink, type LinkRecord } from './queries';

interface MailTemplate {
  subject: LocalizedText;
  body: LocalizedText;
}

// An owner chooses the recipient and part of the text, so these keep the server from relaying spam.
const LINK_MAIL_LIMIT: RateLimit = { name: 'link_mail', maxRequests: 3, windowMs: HOUR_MS };
export const OWNER_MAIL_LIMIT: RateLimit = {
  name: 'owner_link_mail',
  maxRequests: 200,
  windowMs: DAY_MS,
};

const INVOICE_MAIL: MailTemplate = {
  subject: {
    en: 'Invoice {{invoiceNo}} from {{businessName}}',
    id: 'Invoice {{invoiceNo}} dari {{businessName}}',
  },
  body: {
    en: 'Dear {{customerName}},\n\n{{businessName}} has sent you invoice {{invoiceNo}}.\n\n{{description}}\nAmount due: {{amount, rupiah}}\nDue date: {{dueDate, date}}\n\nPay, or download the invoice:\n{{url}}',
    id: 'Yth. {{customerName}},\n\n{{businessName}} mengirimkan invoice {{invoiceNo}} kepada Anda.\n\n{{description}}\nJumlah tagihan: {{amount, rupiah}}\nJatuh tempo: {{dueDate, date}}\n\nBayar atau unduh invoice:\n{{url}}',
  },
};

const RECEIPT_MAIL: MailTemplate = {
  subject: {
    en: 'Receipt for invoice {{invoiceNo}} from {{businessName}}',
    id: 'Bukti pembayaran invoice {{invoiceNo}} dari {{businessName}}',
  },
  body: {
    en: 'Dear {{customerName}},\n\nThank you. {{businessName}} has received your payment for invoice {{invoiceNo}}.\n\n{{description}}\nAmount paid: {{amount, rupiah}}\nMethod: {{methodName}}\nReceived: {{receivedAt, datetime}}\n\nSee the invoice:\n{{url}}',
    id: 'Yth. {{customerName}},\n\nTerima kasih. {{businessName}} telah menerima pembayaran Anda untuk invoice {{invoiceNo}}.\n\n{{description}}\nJumlah dibayar: {{amount, rupiah}}\nCara bayar: {{methodName}}\nDiterima: {{receivedAt, datetime}}\n\nLihat invoice:\n{{url}}',
  },
};

function composeMail(
  { settings }: DataContext,
  link: LinkRecord,
  template: MailTemplate,
  extraFigures: Figures,
  language: Language,
): Mail {
  const { invoiceNo, businessName, customerName, description, dueDate, url } = link;
  const figures = {
    invoiceNo,
    businessName,
    customerName,
    description,
    dueDate,
    url,
    ...extraFigures,
  };
  return {
    to: link.customerEmail,
    subject: formatMessage(template.subject, figures, language),
    text: `${formatMessage(template.body, figures, language)}\n\nBekal · ${settings.operator.name}`,
  };
}

/** Mail to a customer is in the owner's language, since the customer's is unknown. */
export async function enqueueInvoiceMail(
  context: TransactionContext,
  link: LinkRecord,
  attachments?: Mail['attachments'],
): Promise<void> {
  const { language } = await getUser(context, link.ownerId);
  const mail = composeMail(context, link, INVOICE_MAIL, { amount: getAmountDue(link) }, language);
  await enqueueMessages(context, [{ ...mail, channel: 'mail', attachments }], 'normal');
  await context.db
    .updateTable('paymentLinks')
    .set({ emailedAt: context.clock.getNow() })
    .where('id', '=', link.id)
    .execute();
}

export async function enqueueReceiptMail(
  context: TransactionContext,
  link: LinkRecord,
  { amount, method, receivedAt }: LinkPayment,
): Promise<void> {
  const { language } = await getUser(context, link.ownerId);
  const figures = { amount, receivedAt, methodName: PAYMENT_METHOD_NAMES[method][language] };
  const mail = composeMail(context, link, RECEIPT_MAIL, figures, language);
  await enqueueMessages(context, [{ ...mail, channel: 'mail' }], 'normal');
}

/** Sends an open link with its PDF attached, at the owner's request. */
export async function emailInvoice(context: DataContext, link: LinkRecord): Promise<LinkRecord> {
  throwIfRefused(checkLinkOpen(link));
  await enforceRateLimit(context, LINK_MAIL_LIMIT, link.id);
  await enforceRateLimit(context, OWNER_MAIL_LIMIT, link.ownerId);
  const { language } = await getUser(context, link.ownerId);
  const { fileName, content } = await renderInvoice(context, link, language);
  const attachments = [{ fileName, contentBase64: content.toString('base64') }];
  await runInTransaction(context, (transaction) =>
    enqueueInvoiceMail(transaction, link, attachments),
  );
  return getLink(context, link.id);
}
