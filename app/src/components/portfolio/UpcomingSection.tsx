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

/** The scheduled payments of the coming months. Pressing a month shows its figures. */
export function UpcomingSection({ upcoming }: Pick<Portfolio, 'upcoming'>): ReactNode {
  const { t } = useTranslation('portfolio');
  const { formatMonth, formatRupiah, formatShortMonth } = useFormat();
  const [selectedMonth, setSelectedMonth] = useState<CalendarMonth>();
  const selected =
    upcoming.find(({ month }) => month === selectedMonth) ??
    upcoming.find(({ loans, bonds }) => loans + bonds > 0);
  if (!selected) return null;

  const series = [
    { label: t('split.loans'), color: 'accent' as const, amount: selected.loans },
    { label: t('split.bonds'), color: 'chartSecondary' as const, amount: selected.bonds },
  ];
  return (
    <Section title={t('upcoming.title')}>
      <Card>
        <DetailRow
          isTotal
          label={formatMonth(selected.month)}
          value={formatRupiah(selected.loans + selected.bonds)}
        />
        <Row wraps justify="space-between">
          {series.map(({ amount, ...legend }) => (
            <Column key={legend.label} gap="none">
              <LegendItem {...legend} />
              <Text variant="strong">{formatRupiah(amount)}</Text>
            </Column>
          ))}
        </Row>
        <ColumnChart
          series={series}
          groups={upcoming.map(({ month, loans, bonds }) => ({
            key: month,
            label: formatShortMonth(month),
            values: [loans, bonds],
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
