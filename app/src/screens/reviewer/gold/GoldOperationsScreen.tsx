import { addMilliseconds } from '@bekal/core/dates/calendar';
import { MAX_GOLD_PRICE_AGE_MS } from '@bekal/core/gold/limits';
import { goldRoutes } from '@bekal/core/gold/routes';
import type { GoldLiability } from '@bekal/core/gold/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isPriceTradable } from '@/components/gold/tradable-price';
import { ListScreen } from '@/components/layout/ListScreen';
import { Screen } from '@/components/layout/Screen';
import { LIVE_QUERY_OPTIONS } from '@/components/reviewer/queue/use-queue-summaries';
import { Hero } from '@/components/ui/Hero';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { useApiQuery, usePagedQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { GoldPriceForm } from './GoldPriceForm';

function LiabilityHeader({ price, grams, value, holderCount }: GoldLiability): ReactNode {
  const { t } = useTranslation('gold');
  const { formatNumber, formatRupiah } = useFormat();
  const isTrading = isPriceTradable(price);
  return (
    <>
      <Hero
        label={t('operations.owed')}
        amount={t('grams', { grams })}
        accessory={
          <Pill
            tone={isTrading ? 'good' : 'waiting'}
            label={t(isTrading ? 'operations.trading' : 'operations.paused')}
          />
        }
        stats={[
          { label: t('operations.owedValue'), value: formatRupiah(value) },
          { label: t('operations.holders'), value: formatNumber(holderCount) },
        ]}
      />
      {isTrading ? (
        <Notice
          icon="time-outline"
          message={t('operations.pausesAt', {
            pausesAt: addMilliseconds(price.publishedAt, MAX_GOLD_PRICE_AGE_MS),
          })}
        />
      ) : (
        <Notice tone="waiting" title={t('paused.title')} message={t('operations.pausedMessage')} />
      )}
      <Section title={t('operations.formTitle')}>
        <GoldPriceForm key={price?.publishedAt} currentPrices={price} />
      </Section>
      <Section title={t('operations.history')} />
    </>
  );
}

export function GoldOperationsScreen(): ReactNode {
  const { t } = useTranslation('gold');
  const { formatDateTime } = useFormat();
  const liabilityQuery = useApiQuery(goldRoutes.getGoldLiability, {}, LIVE_QUERY_OPTIONS);
  const priceQuery = usePagedQuery(
    goldRoutes.listPublishedGoldPrices,
    { query: {} },
    LIVE_QUERY_OPTIONS,
  );
  if (!liabilityQuery.data) return <Screen title={t('operations.title')} query={liabilityQuery} />;
  return (
    <ListScreen
      title={t('operations.title')}
      query={priceQuery}
      variant="rows"
      listHeader={<LiabilityHeader {...liabilityQuery.data} />}
      renderItem={({ buyPrice, sellPrice, publishedAt, publisherEmail }) => (
        <ListRow
          title={t('operations.historyRow', { buyPrice, sellPrice })}
          subtitle={[formatDateTime(publishedAt), publisherEmail].filter(Boolean).join(' · ')}
        />
      )}
      emptyState={{
        icon: 'pricetag',
        tone: 'waiting',
        title: t('operations.empty.title'),
        message: t('operations.empty.message'),
      }}
    />
  );
}
