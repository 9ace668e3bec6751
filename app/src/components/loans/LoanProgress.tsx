import type { LoanSummary } from '@bekal/core/loans/schemas';
import { OUTSTANDING_LOAN_STATUSES } from '@bekal/core/loans/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/ui/Layout';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';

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
  const { caption, ...meter } =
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
  return (
    <Column gap="small">
      <Meter {...meter} isOnHero={isOnHero} />
      <Row wraps gap="tiny" justify="space-between">
        {[meter.label, caption].map((text) => (
          <Text key={text} variant="caption" color={isOnHero ? 'heroLabel' : 'secondaryText'}>
            {text}
          </Text>
        ))}
      </Row>
    </Column>
  );
}
