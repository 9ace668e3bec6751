import type { Transfer } from '@bekal/core/transfers/schemas';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';
import { STATUS_APPEARANCE } from './appearance';

export const TransferRow = memo(function TransferRow({
  transfer,
}: {
  transfer: Transfer;
}): ReactNode {
  const { t } = useTranslation(['transfers', 'common']);
  const { formatDate, formatRecentInstant, formatNumber } = useFormat();
  const { id, status, effectiveAt, amount } = transfer;
  const isDebited = status === 'processing' || status === 'done';

  function describeTransfer(): string[] {
    if (status === 'scheduled')
      return [formatDate(effectiveAt), t(`common:recurrences.${transfer.recurrence}`)];
    const time = formatRecentInstant(effectiveAt);
    if (status === 'done') return [time, transfer.note];
    return [time, transfer.refundedAt ? t('history.refunded') : t(`statuses.${status}`)];
  }

  return (
    <ListRow
      {...STATUS_APPEARANCE[status]}
      title={transfer.accountName}
      subtitle={describeTransfer().filter(Boolean).join(' · ')}
      value={formatNumber(isDebited ? -amount : amount)}
      valueColor={isDebited || status === 'scheduled' ? 'text' : 'secondaryText'}
      onPress={() => openScreen('Transfer', { id })}
    />
  );
});
