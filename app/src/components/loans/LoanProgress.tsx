import type { LoanSummary } from '@bekal/core/loans/schemas';
import { OUTSTANDING_LOAN_STATUSES } from '@bekal/core/loans/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CaptionedMeter } from '@/components/ui/CaptionedMeter';

interface LoanProgressProps {
  loan: LoanSummary;
  /** Shown opposite the count of paid installments. */
  repaymentCaption: string;
  isOnHero?: boolean;
}

/** The funding progress of a listed loan, or the repayment progress of an outstanding one. */
export function LoanProgress({ loan, repaymentCaption, isOnHero }: LoanProgressProps): ReactNode {
  const { t } = useTranslation('loanPage');
  const { status, amount, fundedAmount, tenor } = loan;
  if (status !== 'listed' && !OUTSTANDING_LOAN_STATUSES.includes(status)) return null;
  const progress =
    status === 'listed'
      ? {
          label: t('hero.funded', { amount: fundedAmount }),
          fraction: fundedAmount / amount,
          caption: t('hero.needed', { amount: amount - fundedAmount }),
        }
      : {
          label: t('hero.paidCount', { paidCount: loan.paidInstallmentCount, tenor }),
          fraction: loan.repaidAmount / loan.totalAmount,
          caption: repaymentCaption,
        };
  return <CaptionedMeter {...progress} isOnHero={isOnHero} />;
}
