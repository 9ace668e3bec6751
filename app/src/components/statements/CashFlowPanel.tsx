import type { Rupiah } from '@bekal/core/money/rupiah';
import { statementRoutes } from '@bekal/core/statements/routes';
import type { CashFlow, Statement } from '@bekal/core/statements/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ColumnChart, LegendItem, type ChartSeries } from '@/components/charts/ColumnChart';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { Card } from '@/components/ui/Card';
import { Column, Divider, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Stats } from '@/components/ui/Stats';
import { Text } from '@/components/ui/Text';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';
import { CashFlowChecks } from './CashFlowChecks';

const SKELETON_HEIGHTS = [160, 52, 52];

function CashFlowChart({ cashFlow }: { cashFlow: CashFlow }): ReactNode {
  const { t } = useTranslation('statements');
  const { formatRupiah, formatShortMonth } = useFormat();
  const { months, firstDate, lastDate } = cashFlow;
  const series: ChartSeries[] = [
    { label: t('moneyIn'), color: 'accent' },
    { label: t('moneyOut'), color: 'chartSecondary' },
  ];
  return (
    <>
      <ColumnChart
        series={series}
        groups={months.map(({ month, cashIn, cashOut }) => ({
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
          {t('period', { firstDate, lastDate })}
        </Text>
      </Row>
      <Stats
        stats={[
          { label: t('review.averageIn'), value: formatRupiah(cashFlow.averageMonthlyIn) },
          { label: t('review.averageOut'), value: formatRupiah(cashFlow.averageMonthlyOut) },
        ]}
      />
      <Divider />
    </>
  );
}

function StatementLink({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation('statements');
  const { formatRefusal } = useFormat();
  const { id, fileName, summary, problem } = statement;
  const cause = problem ? formatRefusal(problem) : t('unread');
  return (
    <ListRow
      icon="document"
      tone={summary ? 'info' : 'waiting'}
      title={fileName}
      subtitle={
        summary
          ? `${t('period', summary)} · ${t('review.rows', { count: summary.rowCount })}`
          : cause
      }
      trailing={
        <Text variant="strong" color="good">
          {t('review.open')}
        </Text>
      }
      onPress={() => openScreen('StatementRows', { id })}
    />
  );
}

/** For a reviewer: the applicant's monthly cash flow, its warnings, and each file's result. */
export function CashFlowPanel({
  loanId,
  installment,
}: {
  loanId: string;
  installment: Rupiah;
}): ReactNode {
  const { t } = useTranslation('statements');
  const query = useApiQuery(
    statementRoutes.getCashFlowReview,
    { params: { id: loanId } },
    { savesOffline: false },
  );

  function renderContent(): ReactNode {
    if (!query.data) return <QueryFallback query={query} skeletonHeights={SKELETON_HEIGHTS} />;
    const { cashFlow, statements } = query.data;
    if (statements.length === 0) return <Notice message={t('review.noStatements')} />;
    return (
      <>
        {cashFlow ? (
          <CashFlowChart cashFlow={cashFlow} />
        ) : (
          <Notice tone="waiting" message={t('review.nothingRead')} />
        )}
        <Column gap="none">
          {cashFlow && (
            <CashFlowChecks {...query.data} cashFlow={cashFlow} installment={installment} />
          )}
          {statements.map((statement) => (
            <StatementLink key={statement.id} statement={statement} />
          ))}
        </Column>
      </>
    );
  }

  return (
    <Card>
      <Section title={t('review.title')}>{renderContent()}</Section>
    </Card>
  );
}
