import { goldRoutes } from '@bekal/core/gold/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GoldTradeFigures } from '@/components/gold/GoldTradeFigures';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ResultHeader } from '@/components/ui/ResultHeader';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { goBack } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';

export function GoldReceiptScreen({ params }: ScreenProps<'GoldReceipt'>): ReactNode {
  const { t } = useTranslation(['gold', 'common']);
  const { formatDateTime } = useFormat();
  const query = useApiQuery(goldRoutes.getGoldTrade, { params }, { savesOffline: true });
  const trade = query.data;
  if (!trade) return <Screen title={t('trades.receipt')} query={query} />;
  return (
    <Screen
      title={t('trades.receipt')}
      query={query}
      footer={<Button label={t('common:done')} onPress={goBack} />}
    >
      <ResultHeader
        title={t(`${trade.side}.done`)}
        amount={t('grams', { grams: trade.grams })}
        caption={formatDateTime(trade.at)}
      />
      <Card>
        <GoldTradeFigures trade={trade} totalLabel={t(`${trade.side}.settledTotal`)} />
      </Card>
    </Screen>
  );
}
