import type { CashFlowSummary } from '@bekal/core/statements/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ColumnChart, LegendItem, type ChartSeries } from '@/components/charts/ColumnChart';
import { Row } from '@/components/ui/Layout';
import { Stats } from '@/components/ui/Stats';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';

export function CashFlowChart({
  cashFlow,
  caption,
}: {
  cashFlow: CashFlowSummary;
  caption?: string;
}): ReactNode {
  const { t } = useTranslation('statements');
  const { formatRupiah, formatShortMonth } = useFormat();
  const series: ChartSeries[] = [
    { label: t('moneyIn'), color: 'accent' },
    { label: t('moneyOut'), color: 'chartSecondary' },
  ];
  return (
    <>
      <ColumnChart
        series={series}
        groups={cashFlow.months.map(({ month, cashIn, cashOut }) => ({
          key: month,
          label: formatShortMonth(month),
          values: [cashIn, cashOut],
        }))}
      />
      <Row wraps gap="small" justify="space-between">
        <Row>
          {series.map((item) => (
            <LegendItem key={item.color} {...item} />
          ))}
        </Row>
        <Text variant="caption" color="secondaryText">
          {caption}
        </Text>
      </Row>
      <Stats
        stats={[
          { label: t('review.averageIn'), value: formatRupiah(cashFlow.averageMonthlyIn) },
          { label: t('review.averageOut'), value: formatRupiah(cashFlow.averageMonthlyOut) },
        ]}
      />
    </>
  );
}
