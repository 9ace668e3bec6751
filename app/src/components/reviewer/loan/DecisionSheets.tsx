import { loanReviewRoutes, type ReviewedLoan } from '@bekal/core/loans/review-routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '@/components/form/ReasonSheet';
import { DisbursementSheet } from './DisbursementSheet';
import type { LoanDecisions } from './use-loan-decisions';

const REASON_DECISIONS = [
  { decision: 'reject', route: loanReviewRoutes.rejectLoan },
  { decision: 'stop', route: loanReviewRoutes.stopLoan },
  { decision: 'markLate', route: loanReviewRoutes.markLoanLate },
  { decision: 'markDefaulted', route: loanReviewRoutes.markLoanDefaulted },
] as const;

/** Mounted in every status, so an open sheet keeps its refusal when a colleague's decision loads. */
export function DecisionSheets({
  loan,
  decisions: { openSheet, closeSheet, completeDecision },
}: {
  loan: ReviewedLoan;
  decisions: LoanDecisions;
}): ReactNode {
  const { t } = useTranslation('review');
  return (
    <>
      {REASON_DECISIONS.map(({ decision, route }) => (
        <ReasonSheet
          key={decision}
          route={route}
          subjectId={loan.id}
          isOpen={openSheet === decision}
          onClose={closeSheet}
          title={t(`loan.decisions.${decision}.title`)}
          subtitle={t(`loan.decisions.${decision}.effect`, { businessName: loan.business.name })}
          confirmLabel={t(`loan.decisions.${decision}.confirm`)}
          onSuccess={(updatedLoan) => completeDecision(decision, updatedLoan)}
        />
      ))}
      <DisbursementSheet
        loan={loan}
        isOpen={openSheet === 'disburse'}
        onClose={closeSheet}
        onDisbursed={(updatedLoan) => completeDecision('disburse', updatedLoan)}
      />
    </>
  );
}
