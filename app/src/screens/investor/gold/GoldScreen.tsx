import { goldRoutes } from '@bekal/core/gold/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GoldHoldingHero } from '@/components/gold/GoldHoldingHero';
import { GoldPriceSection } from '@/components/gold/GoldPriceSection';
import { GoldTradeRow } from '@/components/gold/GoldTradeRow';
import { TradingPausedState } from '@/components/gold/TradingPausedState';
import { useGoldOverview } from '@/components/gold/use-gold-overview';
import { Screen } from '@/components/layout/Screen';
import { RowCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useApiQuery } from '@/hooks/use-api-query';
import { openScreen } from '@/navigation/actions';

const RECENT_TRADE_COUNT = 4;

function RecentTrades(): ReactNode {
  const { t } = useTranslation(['gold', 'common']);
  const page = useApiQuery(
    goldRoutes.listGoldTrades,
    { query: { limit: RECENT_TRADE_COUNT } },
    { savesOffline: true },
  ).data;
  if (!page?.items.length) return null;
  return (
    <Section
      title={t('trades.recent')}
      action={{ label: t('common:seeAll'), onPress: () => openScreen('GoldTrades') }}
    >
      <RowCard>
        {page.items.map((trade) => (
          <GoldTradeRow key={trade.id} trade={trade} />
        ))}
      </RowCard>
    </Section>
  );
}

export function GoldScreen(): ReactNode {
  const { t } = useTranslation('gold');
  const query = useGoldOverview();
  const overview = query.data;
  if (!overview?.price) {
    return (
      <Screen title={t('title')} query={query}>
        <TradingPausedState />
      </Screen>
    );
  }
  return (
    <Screen title={t('title')} query={query}>
      <GoldHoldingHero {...overview} />
      <GoldPriceSection price={overview.price} />
      <RecentTrades />
      <Notice message={t('disclosure')} />
    </Screen>
  );
}
