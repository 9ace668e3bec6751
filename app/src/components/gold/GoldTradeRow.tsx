import type { GoldTrade } from '@bekal/core/gold/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';

export function GoldTradeRow({ trade }: { trade: GoldTrade }): ReactNode {
  const { t } = useTranslation('gold');
  const { formatRecentInstant, formatSignedNumber } = useFormat();
  const isSale = trade.side === 'sell';
  return (
    <ListRow
      icon={isSale ? 'cash' : 'diamond'}
      tone={isSale ? 'good' : 'waiting'}
      title={t('grams', { grams: trade.grams })}
      subtitle={`${t(`${trade.side}.row`)} · ${formatRecentInstant(trade.at)}`}
      value={formatSignedNumber(isSale ? trade.idr : -trade.idr)}
      valueColor={isSale ? 'good' : 'text'}
      onPress={() => openScreen('GoldReceipt', { id: trade.id })}
    />
  );
}
