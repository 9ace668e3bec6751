import type { Rupiah } from '@bekal/core/money/rupiah';
import type { CashFlow, CashFlowReview } from '@bekal/core/statements/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/use-format';

type ReviewedStatement = CashFlowReview['statements'][number];

const PASSED = { icon: 'checkmark-circle', tone: 'good' } as const;
const WARNING = { icon: 'warning', tone: 'waiting' } as const;
const FAILED = { icon: 'alert-circle', tone: 'bad' } as const;

function StatementWarnings({ statement }: { statement: ReviewedStatement }): ReactNode {
  const { t } = useTranslation('statements');
  const { fileName, summary, hasOtherHolder } = statement;
  if (!summary) return null;
  return (
    <>
      {summary.balanceBreak && (
        <ListRow
          {...FAILED}
          title={t('review.balanceBroken')}
          subtitle={`${fileName}\n${t('balanceBreak', summary.balanceBreak)}`}
        />
      )}
      {summary.closingBalance === null && (
        <ListRow {...WARNING} title={t('review.balanceUnchecked')} subtitle={fileName} />
      )}
      {hasOtherHolder && (
        <ListRow
          {...FAILED}
          title={t('review.otherHolder')}
          subtitle={t('review.otherHolderDetail', { fileName, holder: summary.holder })}
        />
      )}
    </>
  );
}

function BalanceConfirmation({
  statements,
  rowCount,
}: {
  statements: ReviewedStatement[];
  rowCount: number;
}): ReactNode {
  const { t } = useTranslation('statements');
  const summaries = statements.flatMap(({ summary }) => summary ?? []);
  if (summaries.some(({ balanceBreak, closingBalance }) => balanceBreak || closingBalance === null))
    return null;

  const details = [
    t('review.files', { count: summaries.length }),
    t('review.rows', { count: rowCount }),
  ];
  if (!statements.some(({ hasOtherHolder }) => hasOtherHolder)) {
    const isHolderNamed = summaries.every(({ holder }) => holder !== null);
    details.push(t(isHolderNamed ? 'review.holderMatches' : 'review.holderMissing'));
  }
  return <ListRow {...PASSED} title={t('review.balancesAddUp')} subtitle={details.join(' · ')} />;
}

interface CashFlowChecksProps extends CashFlowReview {
  cashFlow: CashFlow;
  installment: Rupiah;
}

/** What a reviewer would otherwise check by hand, one row for each result. */
export function CashFlowChecks({
  cashFlow,
  statements,
  missingMonths,
  installment,
}: CashFlowChecksProps): ReactNode {
  const { t } = useTranslation('statements');
  const { formatMonth } = useFormat();
  const { averageMonthlyIn, averageMonthlyOut, excludedAmount, rowCount } = cashFlow;
  const spareCash = averageMonthlyIn - averageMonthlyOut;
  const isAffordable = installment <= spareCash;
  return (
    <>
      <BalanceConfirmation statements={statements} rowCount={rowCount} />
      {statements.map((statement) => (
        <StatementWarnings key={statement.id} statement={statement} />
      ))}
      {missingMonths.length > 0 && (
        <ListRow
          {...WARNING}
          title={t('review.missingMonths')}
          subtitle={missingMonths.map(formatMonth).join(', ')}
        />
      )}
      <ListRow
        {...(isAffordable ? PASSED : WARNING)}
        title={t(isAffordable ? 'review.installmentFits' : 'review.installmentExceeds')}
        subtitle={t('review.spareCash', { installment, spareCash })}
      />
      {excludedAmount > 0 && (
        <ListRow
          icon="swap-horizontal"
          title={t('review.excluded')}
          subtitle={t('review.excludedDetail', { excludedAmount })}
        />
      )}
    </>
  );
}
