import { loanRoutes } from '@bekal/core/loans/routes';
import type { LoanDetail } from '@bekal/core/loans/schemas';
import { simulateLoan } from '@bekal/core/loans/simulation';
import { OUTSTANDING_LOAN_STATUSES, PENDING_LOAN_STATUSES } from '@bekal/core/loans/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { LoanMilestones } from '@/components/loans/LoanMilestones';
import { LoanStatusPill } from '@/components/loans/LoanStatusPill';
import { ScheduleSection } from '@/components/loans/ScheduleSection';
import { FeeBreakdown } from '@/components/loans/SimulationFigures';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Hero } from '@/components/ui/Hero';
import { Meter } from '@/components/ui/Meter';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { useMoneyAction } from '@/hooks/use-money-action';
import { openScreen } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';
import { showConfirmation } from '@/services/toast';

const PENDING_POLL_INTERVAL_MS = 4000;

function LoanHero({ loan }: { loan: LoanDetail }): ReactNode {
  const { t } = useTranslation(['borrowing', 'common']);
  const { formatRupiah } = useFormat();
  const isOutstanding = OUTSTANDING_LOAN_STATUSES.includes(loan.status);
  const progress = isOutstanding
    ? {
        label: t('loan.progress', { paidCount: loan.paidInstallmentCount, tenor: loan.tenor }),
        fraction: loan.repaidAmount / loan.totalAmount,
      }
    : {
        label: t('loan.funded', { fundedAmount: loan.fundedAmount }),
        fraction: loan.fundedAmount / loan.amount,
      };
  return (
    <Hero
      label={isOutstanding ? t('loan.leftToRepay') : t('common:amount')}
      amount={formatRupiah(isOutstanding ? loan.totalAmount - loan.repaidAmount : loan.amount)}
      accessory={<LoanStatusPill status={loan.status} />}
    >
      {(isOutstanding || loan.status === 'listed') && (
        <>
          <Meter {...progress} isOnHero />
          <Text variant="caption" color="heroLabel">
            {progress.label}
          </Text>
        </>
      )}
    </Hero>
  );
}

function AcceptButton({ loan }: { loan: LoanDetail }): ReactNode {
  const { t } = useTranslation('borrowing');
  const acceptOffer = useMoneyAction(loanRoutes.acceptLoanOffer, {
    target: { type: 'loan', id: loan.id },
    onSuccess: () => showConfirmation(t('loan.accepted')),
  });
  return (
    <Button
      label={t('loan.accept')}
      needsConnection
      onPress={() =>
        acceptOffer({ params: { id: loan.id } }, t('loan.acceptSummary', { amount: loan.amount }))
      }
    />
  );
}

export function LoanScreen({ params }: ScreenProps<'Loan'>): ReactNode {
  const { t } = useTranslation(['borrowing', 'loans', 'common']);
  const { formatRupiah } = useFormat();
  const query = useApiQuery(
    loanRoutes.getLoan,
    { params },
    {
      savesOffline: true,
      getPollInterval: ({ status }) =>
        PENDING_LOAN_STATUSES.includes(status) && PENDING_POLL_INTERVAL_MS,
    },
  );
  const loan = query.data;
  if (!loan) return <Screen title={t('list.title')} query={query} />;

  const simulation = simulateLoan(loan);
  const repayButton = OUTSTANDING_LOAN_STATUSES.includes(loan.status) && (
    <Button
      label={t('loan.repay')}
      needsConnection
      onPress={() => openScreen('Repayment', params)}
    />
  );
  return (
    <Screen
      title={t(`loans:products.${loan.product}`)}
      query={query}
      footer={loan.status === 'approved' ? <AcceptButton loan={loan} /> : repayButton}
    >
      <LoanHero loan={loan} />
      {loan.reason !== null && (
        <Notice tone="waiting" message={t('loan.reason', { reason: loan.reason })} />
      )}
      {loan.status === 'approved' && (
        <Notice tone="purple" message={t('loan.offerExpiry', { expiresAt: loan.expiresAt })} />
      )}
      <LoanMilestones loan={loan} />
      <ScheduleSection installments={loan.installments} />
      <Card>
        <DetailRow
          label={t('loans:figures.installment')}
          value={formatRupiah(simulation.monthlyInstallment)}
        />
        <DetailRow label={t('loans:tenor')} value={t('common:months', { count: loan.tenor })} />
        <DetailRow
          label={t('loans:figures.interest', { annualRate: loan.annualRate })}
          value={formatRupiah(simulation.interest)}
        />
        <FeeBreakdown simulation={simulation} />
      </Card>
    </Screen>
  );
}
