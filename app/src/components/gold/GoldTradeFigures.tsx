import type { GoldTrade } from '@bekal/core/gold/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Layout';
import { useFormat } from '@/hooks/use-format';
import { getChangeTone } from './appearance';

interface GoldTradeFiguresProps {
  trade: Omit<GoldTrade, 'id' | 'at'>;
  totalLabel: string;
}

/** The rows that a trade's review and its receipt share. */
export function GoldTradeFigures({ trade, totalLabel }: GoldTradeFiguresProps): ReactNode {
  const { t } = useTranslation('gold');
  const { formatRupiah } = useFormat();
  return (
    <>
      <DetailRow label={t('weight')} value={t('grams', { grams: trade.grams })} />
      <DetailRow label={t('pricePerGram')} value={formatRupiah(trade.pricePerGram)} />
      {trade.side === 'sell' && (
        <DetailRow
          label={t(trade.realizedGain < 0 ? 'loss' : 'gain')}
          value={formatRupiah(trade.realizedGain)}
          valueColor={getChangeTone(trade.realizedGain)}
        />
      )}
      <Divider />
      <DetailRow label={totalLabel} value={formatRupiah(trade.idr)} isTotal />
      <Divider />
      <DetailRow label={t('gramsAfter')} value={t('grams', { grams: trade.gramsAfter })} />
    </>
  );
}
