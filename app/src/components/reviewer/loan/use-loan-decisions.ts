import { loanReviewRoutes, type ReviewedLoan } from '@bekal/core/loans/review-routes';
import { checkApproval, checkDisbursement } from '@bekal/core/loans/review-rules';
import { UNDECIDED_LOAN_STATUSES, type LoanStatus } from '@bekal/core/loans/status';
import type { Refusal } from '@bekal/core/refusals/refusal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '@/components/ui/Button';
import { useApiAction } from '@/hooks/use-api-action';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { getQueryKey } from '@/services/api/query-cache';
import { useServices } from '@/services/services';
import { showConfirmation } from '@/services/toast';
import { getServerToday } from '@/store/connection';
import { useSessionStore } from '@/store/session';
import type { TermsForm } from './use-terms-form';

type SheetDecision = 'reject' | 'stop' | 'markLate' | 'markDefaulted' | 'disburse';
type Decision = SheetDecision | 'start' | 'approve' | 'liftMark';

const DECISIONS_BY_STATUS: Partial<Record<LoanStatus, Decision[]>> = {
  review: ['reject', 'approve'],
  approved: ['stop'],
  listed: ['stop'],
  funded: ['stop', 'disburse'],
  disbursed: ['markLate'],
  repaying: ['markLate'],
  late: ['markDefaulted', 'liftMark'],
};

export interface LoanDecisions {
  /** Defined until a reviewer takes the application. */
  startButton: ButtonProps | undefined;
  buttons: ButtonProps[];
  /** The rule that prevents the loan's approval or disbursement. */
  blocker: Refusal | null;
  /** The failure of the last decision that has no sheet. */
  error: Error | null;
  /** The last decision that succeeded on this screen. */
  lastDecision: Decision | null;
  openSheet: SheetDecision | null;
  closeSheet: () => void;
  completeDecision: (decision: Decision, updatedLoan: ReviewedLoan) => void;
}

function listDecisions(loan: ReviewedLoan): Decision[] {
  const decisions = DECISIONS_BY_STATUS[loan.status] ?? [];
  return decisions.filter((decision) => decision !== 'liftMark' || loan.isMarkedLate);
}

function useBlocker(loan: ReviewedLoan): Refusal | null {
  const reviewerId = useSessionStore((state) => state.session?.claims.sub);
  if (UNDECIDED_LOAN_STATUSES.includes(loan.status)) return checkApproval(loan);
  return loan.status === 'funded' && reviewerId
    ? checkDisbursement(loan, reviewerId, getServerToday())
    : null;
}

export function useLoanDecisions(loan: ReviewedLoan, { form }: TermsForm): LoanDecisions {
  const { t } = useTranslation('review');
  const { queryClient } = useServices();
  const blocker = useBlocker(loan);
  // On a phone, Approve appears where Start was, under the second tap of a double tap.
  const hasStatusJustChanged = useDebouncedValue(loan.status) !== loan.status;
  const [error, setError] = useState<Error | null>(null);
  const [lastDecision, setLastDecision] = useState<Decision | null>(null);
  const [openSheet, setOpenSheet] = useState<SheetDecision | null>(null);
  const params = { id: loan.id };

  function completeDecision(decision: Decision, updatedLoan: ReviewedLoan): void {
    queryClient.setQueryData(
      getQueryKey(loanReviewRoutes.getReviewedLoan, { params }),
      updatedLoan,
    );
    form.clearDraft();
    setError(null);
    setLastDecision(decision);
    if (decision !== 'start' && decision !== 'disburse')
      showConfirmation(t(`loan.decisions.${decision}.done`));
  }

  const start = useApiAction(loanReviewRoutes.startLoanReview, {
    onSuccess: (updatedLoan) => completeDecision('start', updatedLoan),
    onError: setError,
  });
  const approval = useApiAction(loanReviewRoutes.approveLoan, {
    onSuccess: (updatedLoan) => completeDecision('approve', updatedLoan),
    onError: setError,
  });
  const markRemoval = useApiAction(loanReviewRoutes.liftLateMark, {
    onSuccess: (updatedLoan) => completeDecision('liftMark', updatedLoan),
    onError: setError,
  });
  const approve = form.handleSubmit((body) => approval.run({ params, body }));

  function buildButton(decision: Decision): ButtonProps {
    const label = t(`loan.decisions.${decision}.button`);
    const isDisabled = blocker !== null || hasStatusJustChanged;
    switch (decision) {
      case 'start':
        return { label, isLoading: start.isPending, onPress: () => start.run({ params }) };
      case 'approve':
        return { label, isDisabled, isLoading: approval.isPending, onPress: () => void approve() };
      case 'liftMark':
        return {
          label,
          variant: 'outline',
          isLoading: markRemoval.isPending,
          onPress: () => markRemoval.run({ params }),
        };
      case 'disburse':
        return { label, isDisabled, onPress: () => setOpenSheet(decision) };
      default:
        return { label, variant: 'danger', onPress: () => setOpenSheet(decision) };
    }
  }

  return {
    startButton: loan.status === 'submitted' ? buildButton('start') : undefined,
    buttons: listDecisions(loan).map(buildButton),
    blocker,
    error,
    lastDecision,
    openSheet,
    closeSheet: () => setOpenSheet(null),
    completeDecision,
  };
}
