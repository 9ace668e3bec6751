import type { Rupiah } from '@bekal/core/money/rupiah';
import { statementRoutes } from '@bekal/core/statements/routes';
import type { Statement } from '@bekal/core/statements/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { Card } from '@/components/ui/Card';
import { Column, Divider } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';
import { CashFlowChart } from './CashFlowChart';
import { CashFlowChecks } from './CashFlowChecks';

const SKELETON_HEIGHTS = [160, 52, 52];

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
          <CashFlowChart cashFlow={cashFlow} caption={t('period', cashFlow)} />
        ) : (
          <Notice tone="waiting" message={t('review.nothingRead')} />
        )}
        <Divider />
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
