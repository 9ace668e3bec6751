import { getLoanReference } from '@bekal/core/loans/reference';
import { loanRoutes } from '@bekal/core/loans/routes';
import type { LoanDetail } from '@bekal/core/loans/schemas';
import { simulateLoan } from '@bekal/core/loans/simulation';
import { OVERDUE_LOAN_STATUSES, PENDING_LOAN_STATUSES } from '@bekal/core/loans/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { CostBreakdown } from '@/components/loans/CostBreakdown';
import { AutoPayCard } from '@/components/loans/detail/AutoPayCard';
import {
  AgreementButton,
  DraftAgreementCard,
  LoanDocuments,
} from '@/components/loans/detail/LoanDocuments';
import { LoanHero } from '@/components/loans/detail/LoanHero';
import { LoanMilestones } from '@/components/loans/detail/LoanMilestones';
import { NextInstallmentCard } from '@/components/loans/detail/NextInstallmentCard';
import { OfferComparison } from '@/components/loans/detail/OfferComparison';
import { StatusNotices } from '@/components/loans/detail/StatusNotices';
import { WithdrawLoanButton } from '@/components/loans/detail/WithdrawLoanButton';
import { LoanAnswers } from '@/components/loans/LoanAnswers';
import { PlannedSchedule } from '@/components/loans/PlannedSchedule';
import { ScheduleSection } from '@/components/loans/ScheduleSection';
import { useLoan } from '@/components/loans/use-loan';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useMoneyAction } from '@/hooks/use-money-action';
import { openScreen } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';
import { restartApplication } from '@/services/loan-application';
import { showConfirmation } from '@/services/toast';

function isRejectedOrCancelled({ status }: LoanDetail): boolean {
  return status === 'rejected' || status === 'cancelled';
}

function OfferButtons({ loan }: { loan: LoanDetail }): ReactNode {
  const { t } = useTranslation('loanPage');
  const { id, amount, totalAmount } = loan;
  const acceptOffer = useMoneyAction(loanRoutes.acceptLoanOffer, {
    target: { type: 'loan', id },
    onSuccess: () => showConfirmation(t('offer.accepted')),
  });
  return (
    <Row wraps gap="small">
      <WithdrawLoanButton loan={loan} />
      <Button
        label={t('offer.accept')}
        fills
        needsConnection
        onPress={() => acceptOffer({ params: { id } }, t('offer.summary', { amount, totalAmount }))}
      />
    </Row>
  );
}

function TermsSection({ loan }: { loan: LoanDetail }): ReactNode {
  const { t } = useTranslation(['loanPage', 'loans']);
  const { yearlyCost } = simulateLoan(loan);
  return (
    <Section title={t(loan.agreementId ? 'agreedTerms' : 'estimatedTerms')}>
      <Card>
        <CostBreakdown
          loan={loan}
          netLabel={t('loans:figures.netReceived')}
          totalLabel={t('loans:figures.total')}
        />
        <Notice message={t('loans:figures.yearlyCost', { yearlyCost })} />
      </Card>
    </Section>
  );
}

function LoanContent({ loan }: { loan: LoanDetail }): ReactNode {
  const { t } = useTranslation('loanPage');
  const isOffer = loan.status === 'approved';
  const showsProgress = !isOffer && !isRejectedOrCancelled(loan);
  // Under an overdue loan's warning, the milestones would push Repay off a small screen.
  const showsMilestones = showsProgress && !OVERDUE_LOAN_STATUSES.includes(loan.status);
  const nextInstallment = loan.installments[loan.paidInstallmentCount];
  return (
    <>
      <LoanHero loan={loan} />
      <StatusNotices loan={loan} />
      {isOffer && <OfferComparison loan={loan} />}
      {isOffer && <PlannedSchedule schedule={simulateLoan(loan).schedule} />}
      {isOffer && <DraftAgreementCard loan={loan} />}
      {showsMilestones && <LoanMilestones loan={loan} />}
      {nextInstallment && <NextInstallmentCard loan={loan} installment={nextInstallment} />}
      {nextInstallment && <AutoPayCard loan={loan} />}
      <ScheduleSection
        installments={loan.installments}
        onOpenReceipt={(no) =>
          openScreen('LoanReceipt', { id: loan.id, installmentNo: String(no) })
        }
      />
      <Section title={t('details')}>
        <Card>
          <LoanAnswers answers={loan} />
          <DetailRow label={t('reference')} value={getLoanReference(loan.id)} />
        </Card>
      </Section>
      {showsProgress && <TermsSection loan={loan} />}
      <LoanDocuments loan={loan} />
      {PENDING_LOAN_STATUSES.includes(loan.status) && !isOffer && (
        <WithdrawLoanButton loan={loan} />
      )}
    </>
  );
}

export function LoanScreen({ params }: ScreenProps<'Loan'>): ReactNode {
  const { t } = useTranslation(['loanPage', 'loans']);
  const query = useLoan(params.id);
  const loan = query.data;
  if (!loan) return <Screen title={t('title')} query={query} />;

  const { product } = loan;
  const restartButton = isRejectedOrCancelled(loan) && product !== 'salary' && (
    <Button
      icon="refresh"
      label={t('startAgain')}
      onPress={() => restartApplication(loan, product)}
    />
  );
  return (
    <Screen
      title={t(`loans:products.${product}`)}
      headerAction={<AgreementButton loan={loan} />}
      query={query}
      contentKey={loan.status}
      footer={loan.status === 'approved' ? <OfferButtons loan={loan} /> : restartButton}
    >
      <LoanContent loan={loan} />
    </Screen>
  );
}
