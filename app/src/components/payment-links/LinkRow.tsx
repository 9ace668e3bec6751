import { getAmountDue } from '@bekal/core/payment-links/rules';
import type { PaymentLink } from '@bekal/core/payment-links/schemas';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/use-format';
import { preventWrapping } from '@/i18n/wrapping';
import { openScreen } from '@/navigation/actions';
import { LINK_STATUS_APPEARANCE } from './appearance';

const AMOUNT_COLORS = {
  open: 'text',
  paid: 'good',
  expired: 'secondaryText',
  cancelled: 'secondaryText',
} as const;

export const LinkRow = memo(function LinkRow({ link }: { link: PaymentLink }): ReactNode {
  const { t } = useTranslation('paymentLinks');
  const { formatNumber, formatShortDate } = useFormat();
  const statusText = t(`rowStatuses.${link.status}`, {
    date: formatShortDate(link.paidAt ?? link.dueDate),
  });
  return (
    <ListRow
      {...LINK_STATUS_APPEARANCE[link.status]}
      title={link.customerName}
      subtitle={`${link.invoiceNo} · ${preventWrapping(statusText)}`}
      value={formatNumber(link.status === 'open' ? getAmountDue(link) : link.amount)}
      valueColor={AMOUNT_COLORS[link.status]}
      onPress={() => openScreen('PaymentLink', { id: link.id })}
    />
  );
});
