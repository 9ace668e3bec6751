import type { GoldSide } from '@bekal/core/gold/trades';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isPriceTradable } from '@/components/gold/tradable-price';
import { TradingPausedState } from '@/components/gold/TradingPausedState';
import { useGoldOverview } from '@/components/gold/use-gold-overview';
import { Screen } from '@/components/layout/Screen';
import { GoldTradeForm } from './GoldTradeForm';

function GoldTradeScreen({ side }: { side: GoldSide }): ReactNode {
  const { t } = useTranslation('gold');
  const query = useGoldOverview();
  const overview = query.data;
  if (overview && isPriceTradable(overview.price))
    return <GoldTradeForm side={side} prices={overview.price} holding={overview.holding} />;
  return (
    <Screen title={t(`${side}.title`)} query={query}>
      <TradingPausedState />
    </Screen>
  );
}

export function GoldPurchaseScreen(): ReactNode {
  return <GoldTradeScreen side="buy" />;
}

export function GoldSaleScreen(): ReactNode {
  return <GoldTradeScreen side="sell" />;
}
