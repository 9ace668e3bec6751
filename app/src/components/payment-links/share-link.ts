import { getAmountDue } from '@bekal/core/payment-links/rules';
import type { PaymentLink } from '@bekal/core/payment-links/schemas';
import { Share } from 'react-native';
import { i18n } from '@/i18n/i18n';
import { copyToClipboard } from '@/services/toast';

/** Opens the share sheet with a message for the customer. Without a share sheet, it copies the message. */
export async function shareLink(link: PaymentLink): Promise<void> {
  const { customerName, businessName, invoiceNo, dueDate, url } = link;
  const message = i18n.t('paymentLinks:sharing.message', {
    customerName,
    businessName,
    invoiceNo,
    dueDate,
    url,
    amount: getAmountDue(link),
  });
  try {
    await Share.share({ message });
  } catch (error) {
    const isDismissed = error instanceof Error && error.name === 'AbortError';
    if (!isDismissed) await copyToClipboard(message);
  }
}
