import { getAmountDue } from '@bekal/core/payment-links/rules';
import type { PaymentLink } from '@bekal/core/payment-links/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '@/components/ui/AmountText';
import { Sheet } from '@/components/ui/Sheet';
import { ShortcutGrid, type Shortcut } from '@/components/ui/Tiles';
import { useFormat } from '@/hooks/use-format';
import { copyToClipboard } from '@/services/toast';
import { useIsOnline } from '@/store/connection';
import { LinkConfirmation } from './LinkConfirmation';
import { QrCode } from './QrCode';
import { useInvoiceShare } from './use-invoice-share';

/** The ways to get an open link to its customer. */
export function LinkSharing({ link }: { link: PaymentLink }): ReactNode {
  const { t } = useTranslation('paymentLinks');
  const { formatRupiah } = useFormat();
  const isOnline = useIsOnline();
  const invoiceShare = useInvoiceShare();
  const [sheetName, setSheetName] = useState<'qr' | 'email' | null>(null);
  const closeSheet = (): void => setSheetName(null);

  const shortcuts: Shortcut[] = [
    {
      label: t('sharing.copy'),
      icon: 'copy',
      tone: 'info',
      onPress: () => void copyToClipboard(link.url),
    },
    { label: t('sharing.qr'), icon: 'qr-code', tone: 'good', onPress: () => setSheetName('qr') },
    {
      label: t('email.open'),
      icon: 'mail',
      tone: 'purple',
      isDisabled: !isOnline,
      onPress: () => setSheetName('email'),
    },
    {
      label: t('sharing.invoice'),
      icon: 'document-text',
      tone: 'waiting',
      isDisabled: invoiceShare.isPending,
      onPress: () => invoiceShare.run(link),
    },
  ];
  return (
    <>
      <ShortcutGrid shortcuts={shortcuts} />
      <Sheet
        isOpen={sheetName === 'qr'}
        onClose={closeSheet}
        title={t('sharing.qrTitle')}
        subtitle={t('sharing.qrHint')}
      >
        <QrCode content={link.url} label={t('sharing.qr')} />
        <AmountText align="center">{formatRupiah(getAmountDue(link))}</AmountText>
      </Sheet>
      <LinkConfirmation
        link={link}
        actionName="email"
        isOpen={sheetName === 'email'}
        onClose={closeSheet}
      />
    </>
  );
}
