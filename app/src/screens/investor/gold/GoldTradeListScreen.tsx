import { goldRoutes } from '@bekal/core/gold/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GoldTradeRow } from '@/components/gold/GoldTradeRow';
import { ListScreen } from '@/components/layout/ListScreen';
import { usePagedQuery } from '@/hooks/use-api-query';
import { openScreen } from '@/navigation/actions';

export function GoldTradeListScreen(): ReactNode {
  const { t } = useTranslation('gold');
  const query = usePagedQuery(goldRoutes.listGoldTrades, { query: {} }, { savesOffline: true });
  return (
    <ListScreen
      title={t('trades.title')}
      query={query}
      variant="rows"
      renderItem={(trade) => <GoldTradeRow trade={trade} />}
      emptyState={{
        icon: 'diamond',
        tone: 'waiting',
        title: t('trades.empty.title'),
        message: t('trades.empty.message'),
        action: { label: t('buy.title'), onPress: () => openScreen('GoldPurchase') },
      }}
    />
  );
}
