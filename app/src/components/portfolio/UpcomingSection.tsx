import type { CalendarMonth } from '@bekal/core/dates/calendar';
import type { Portfolio } from '@bekal/core/portfolio/routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ColumnChart, LegendItem } from '@/components/charts/ColumnChart';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';

const SERIES = [
  { asset: 'loans', color: 'accent' },
  { asset: 'bonds', color: 'chartSecondary' },
] as const;

/** The scheduled payments of the coming months. Pressing a month shows its figures. */
export function UpcomingSection({ upcoming }: Pick<Portfolio, 'upcoming'>): ReactNode {
  const { t } = useTranslation('portfolio');
  const { formatMonth, formatRupiah, formatShortMonth } = useFormat();
  const [selectedMonth, setSelectedMonth] = useState<CalendarMonth>();
  const selected =
    upcoming.find(({ month }) => month === selectedMonth) ??
    upcoming.find(({ loans, bonds }) => loans + bonds > 0);
  if (!selected) return null;

  const series = SERIES.filter(({ asset }) => upcoming.some((payments) => payments[asset] > 0)).map(
    ({ asset, color }) => ({ asset, color, label: t(`split.${asset}`) }),
  );
  return (
    <Section title={t('upcoming.title')}>
      <Card>
        <DetailRow
          isTotal
          label={formatMonth(selected.month)}
          value={formatRupiah(selected.loans + selected.bonds)}
        />
        <Row wraps justify="space-between">
          {series.map(({ asset, ...legend }) => (
            <Column key={legend.label} gap="none">
              <LegendItem {...legend} />
              <Text variant="strong">{formatRupiah(selected[asset])}</Text>
            </Column>
          ))}
        </Row>
        <ColumnChart
          series={series}
          groups={upcoming.map(({ month, ...payments }) => ({
            key: month,
            label: formatShortMonth(month),
            values: series.map(({ asset }) => payments[asset]),
          }))}
          selectedKey={selected.month}
          onSelect={setSelectedMonth}
        />
        <Text variant="caption" color="secondaryText">
          {t('upcoming.note')}
        </Text>
      </Card>
    </Section>
  );
}
