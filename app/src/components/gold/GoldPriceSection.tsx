import { GOLD_PRICE_RANGES, type GoldPriceRange } from '@bekal/core/gold/limits';
import { calculateSpreadPercent } from '@bekal/core/gold/prices';
import { goldRoutes } from '@bekal/core/gold/routes';
import type { CurrentGoldPrice } from '@bekal/core/gold/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TrendChart } from '@/components/charts/TrendChart';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { Card, Inset } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Divider, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Stats } from '@/components/ui/Stats';
import { Text } from '@/components/ui/Text';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { ChangePill } from './ChangePill';
import { GOLD_PRICE_POLL_INTERVAL_MS } from './use-gold-overview';

const CHART_SKELETON_HEIGHTS = [170];

function PriceChart({ range }: { range: GoldPriceRange }): ReactNode {
  const { t } = useTranslation('gold');
  const { formatDate } = useFormat();
  const query = useApiQuery(
    goldRoutes.listDailyGoldPrices,
    { query: { range } },
    { savesOffline: true, getPollInterval: () => GOLD_PRICE_POLL_INTERVAL_MS },
  );
  if (!query.data) return <QueryFallback query={query} skeletonHeights={CHART_SKELETON_HEIGHTS} />;

  const points = query.data.days.map((day) => ({
    label: formatDate(day.date),
    value: day.buyPrice,
  }));
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last || first === last) return <Notice message={t('prices.noHistory')} />;
  return (
    <>
      <Row justify="space-between">
        <Text variant="strong">{t('prices.chart')}</Text>
        <ChangePill startAmount={first.value} endAmount={last.value} />
      </Row>
      <TrendChart label={t('prices.chart')} points={points} />
    </>
  );
}

export function GoldPriceSection({ price }: { price: CurrentGoldPrice }): ReactNode {
  const { t } = useTranslation('gold');
  const { formatRupiah } = useFormat();
  const [range, setRange] = useState<GoldPriceRange>('month');
  return (
    <Section title={t('pricePerGram')}>
      <Card>
        <Inset>
          <Stats
            stats={[
              { label: t('buyPrice'), value: formatRupiah(price.buyPrice) },
              { label: t('sellPrice'), value: formatRupiah(price.sellPrice) },
            ]}
          />
        </Inset>
        <Text variant="caption" color="secondaryText">
          {t('prices.summary', {
            spread: calculateSpreadPercent(price),
            publishedAt: price.publishedAt,
          })}
        </Text>
        <Divider />
        <PriceChart range={range} />
        <Chips
          label={t('prices.range')}
          layout="fill"
          options={GOLD_PRICE_RANGES.map((value) => ({
            value,
            label: t(`prices.ranges.${value}`),
          }))}
          value={range}
          onChange={setRange}
        />
      </Card>
    </Section>
  );
}
