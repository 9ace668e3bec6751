import type { ReviewedLoan } from '@bekal/core/loans/review-routes';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { ReactNode } from 'react';
import { ScheduleSection } from '@/components/loans/ScheduleSection';
import { ScoreFactorsPanel } from '@/components/score/ScoreFactorsPanel';
import { CashFlowPanel } from '@/components/statements/CashFlowPanel';
import { SplitColumns } from '../console/SplitColumns';
import { BorrowerCard, FinancedInvoiceCard, OtherLoansCard } from './BorrowerCards';
import { TermsCard } from './TermsCard';
import type { TermsForm } from './use-terms-form';

interface LoanPanelsProps {
  loan: ReviewedLoan;
  terms: TermsForm;
  installment: Rupiah;
}

/** The terms and the business, beside the cash flow and score or, once disbursed, the schedule. */
export function LoanPanels({ loan, terms, installment }: LoanPanelsProps): ReactNode {
  const main =
    loan.installments.length > 0 ? (
      <ScheduleSection installments={loan.installments} />
    ) : (
      <>
        <CashFlowPanel loanId={loan.id} installment={installment} />
        <ScoreFactorsPanel loanId={loan.id} />
      </>
    );
  const side = (
    <>
      <TermsCard loan={loan} terms={terms} />
      <FinancedInvoiceCard loan={loan} />
      <BorrowerCard loan={loan} />
      <OtherLoansCard loan={loan} />
    </>
  );
  return <SplitColumns main={main} side={side} />;
}
