import type { LoanDetail } from '@bekal/core/loans/schemas';
import { simulateLoan } from '@bekal/core/loans/simulation';
import { OUTSTANDING_LOAN_STATUSES, PENDING_LOAN_STATUSES } from '@bekal/core/loans/status';
import { roundToRupiah, type Rupiah } from '@bekal/core/money/rupiah';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoanProgress } from '@/components/loans/LoanProgress';
import { LoanStatusPill } from '@/components/loans/LoanStatusPill';
import { Hero } from '@/components/ui/Hero';
import { useFormat } from '@/hooks/use-format';

function useHeadline(loan: LoanDetail): { label: string; amount: Rupiah } {
  const { t } = useTranslation(['loanPage', 'loans', 'common']);
  if (OUTSTANDING_LOAN_STATUSES.includes(loan.status))
    return { label: t('loans:leftToRepay'), amount: loan.totalAmount - loan.repaidAmount };
  if (loan.status === 'paid') return { label: t('hero.repaid'), amount: loan.repaidAmount };
  return { label: t('common:amount'), amount: loan.amount };
}

export function LoanHero({ loan }: { loan: LoanDetail }): ReactNode {
  const { t } = useTranslation(['loanPage', 'loans', 'common']);
  const { formatRupiah } = useFormat();
  const { label, amount } = useHeadline(loan);
  const endDate = loan.installments.at(-1)?.dueDate;
  const stats = [
    {
      label: t('loans:figures.installment'),
      value: formatRupiah(roundToRupiah(simulateLoan(loan).monthlyInstallment)),
    },
    { label: t('loans:tenor'), value: t('common:months', { count: loan.tenor }) },
  ];
  return (
    <Hero
      label={label}
      amount={formatRupiah(amount)}
      accessory={<LoanStatusPill status={loan.status} />}
      stats={PENDING_LOAN_STATUSES.includes(loan.status) ? stats : undefined}
    >
      <LoanProgress
        loan={loan}
        repaymentCaption={endDate ? t('hero.ends', { endDate }) : ''}
        isOnHero
      />
    </Hero>
  );
}
