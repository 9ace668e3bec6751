import { getJakartaMonth, shiftMonth, type CalendarMonth } from '@bekal/core/dates/calendar';
import { reportRoutes, type Report } from '@bekal/core/reports/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ColumnChart, LegendItem } from '@/components/charts/ColumnChart';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { getServerToday } from '@/store/connection';

/** The chart stays on the latest six months for as long as `month` is one of them. */
function getLastChartMonth(month: CalendarMonth): CalendarMonth {
  const currentMonth = getJakartaMonth(getServerToday());
  return month > shiftMonth(currentMonth, -6) ? currentMonth : month;
}

export function CashFlowCard({
  report,
  onSelectMonth,
}: {
  report: Report;
  onSelectMonth: (month: CalendarMonth) => void;
}): ReactNode {
  const { t } = useTranslation('reports');
  const { formatRupiah, formatShortMonth } = useFormat();
  const query = useApiQuery(
    reportRoutes.getReportTrend,
    { params: { month: getLastChartMonth(report.month) } },
    { savesOffline: true },
  );
  const series = [
    { label: t('cashIn'), color: 'accent' as const, amount: report.cashIn },
    { label: t('cashOut'), color: 'chartSecondary' as const, amount: report.cashOut },
  ];
  const groups = query.data?.months.map(({ month, cashIn, cashOut }) => ({
    key: month,
    label: formatShortMonth(month),
    values: [cashIn, cashOut],
  }));
  return (
    <Card>
      <Row wraps justify="space-between">
        {series.map(({ label, color, amount }) => (
          <Column key={color} role="group" aria-label={label} gap="none">
            <LegendItem label={label} color={color} />
            <Text variant="button">{formatRupiah(amount)}</Text>
          </Column>
        ))}
      </Row>
      {!groups && <QueryFallback query={query} skeletonHeights={[157]} />}
      {groups?.some(({ values }) => values.some((value) => value > 0)) && (
        <ColumnChart
          series={series}
          groups={groups}
          selectedKey={report.month}
          onSelect={onSelectMonth}
        />
      )}
    </Card>
  );
}
