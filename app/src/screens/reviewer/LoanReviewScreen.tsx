import { loanReviewRoutes, type ReviewedLoan } from '@bekal/core/loans/review-routes';
import { simulateLoan } from '@bekal/core/loans/simulation';
import type { LoanStatus } from '@bekal/core/loans/status';
import { roundToRupiah } from '@bekal/core/money/rupiah';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { RecentAuditCard } from '@/components/reviewer/audit/RecentAuditCard';
import { WideColumn } from '@/components/reviewer/console/WideColumn';
import { DecisionBar } from '@/components/reviewer/DecisionBar';
import { DecisionSheets } from '@/components/reviewer/loan/DecisionSheets';
import { DisbursementResult } from '@/components/reviewer/loan/DisbursementSheet';
import { LoanDocumentsCard } from '@/components/reviewer/loan/LoanDocumentsCard';
import { LoanPanels } from '@/components/reviewer/loan/LoanPanels';
import { LoanReviewHero } from '@/components/reviewer/loan/LoanReviewHero';
import { LoanStateNotice } from '@/components/reviewer/loan/LoanStateNotice';
import { useLoanDecisions } from '@/components/reviewer/loan/use-loan-decisions';
import { useTermsForm } from '@/components/reviewer/loan/use-terms-form';
import type { DetailPaneProps } from '@/components/reviewer/queue/QueuePanes';
import { Notice } from '@/components/ui/Notice';
import { useApiQuery, type ApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';

const AWAITING_REVIEWER_STATUSES: readonly LoanStatus[] = ['submitted', 'review', 'funded'];

interface LoadedLoanProps extends Omit<DetailPaneProps, 'params'> {
  loan: ReviewedLoan;
  query: ApiQuery<ReviewedLoan>;
}

function LoadedLoan({ loan, query, nextButton, onBack }: LoadedLoanProps): ReactNode {
  const { t } = useTranslation('review');
  const { formatRefusal } = useFormat();
  const terms = useTermsForm(loan);
  const decisions = useLoanDecisions(loan, terms);
  const { startButton, buttons, blocker, error } = decisions;
  const installment = roundToRupiah((terms.simulation ?? simulateLoan(loan)).monthlyInstallment);
  const leadingButton = AWAITING_REVIEWER_STATUSES.includes(loan.status) ? startButton : nextButton;
  const footer = (leadingButton || buttons.length > 0 || error) && (
    <DecisionBar leadingButton={leadingButton} buttons={buttons} error={error} />
  );
  return (
    <>
      <Screen
        title={loan.business.name}
        query={query}
        onBack={onBack}
        footer={footer}
        contentKey={loan.status}
      >
        {decisions.lastDecision === 'disburse' && <DisbursementResult loan={loan} />}
        <LoanReviewHero loan={loan} installment={installment} />
        {blocker && (
          <Notice
            tone="waiting"
            title={t(loan.status === 'funded' ? 'loan.cannotDisburse' : 'loan.cannotApprove')}
            message={formatRefusal(blocker)}
          />
        )}
        <LoanStateNotice loan={loan} />
        <LoanPanels loan={loan} terms={terms} installment={installment} />
        <LoanDocumentsCard loan={loan} />
        <RecentAuditCard title={t('sections.audit')} subjectId={loan.id} />
      </Screen>
      <DecisionSheets loan={loan} decisions={decisions} />
    </>
  );
}

export function LoanReviewScreen({ params: { id }, ...paneProps }: DetailPaneProps): ReactNode {
  const { t } = useTranslation('review');
  const query = useApiQuery(
    loanReviewRoutes.getReviewedLoan,
    { params: { id } },
    { savesOffline: false },
  );
  return (
    <WideColumn>
      {query.data ? (
        <LoadedLoan key={id} loan={query.data} query={query} {...paneProps} />
      ) : (
        <Screen title={t('loan.title')} query={query} onBack={paneProps.onBack} />
      )}
    </WideColumn>
  );
}
