import { calculateYieldAfterLoss } from '@bekal/core/auto-funding/allocation';
import type { Allocation } from '@bekal/core/auto-funding/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoanStatusPill } from '@/components/loans/LoanStatusPill';
import { CardButton, Inset } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';
import { BusinessHeading } from '../LoanHeading';

export function AllocationCard({ allocation }: { allocation: Allocation }): ReactNode {
  const { t } = useTranslation(['autoFunding', 'loans']);
  const { formatDate } = useFormat();
  const { businessName, amount, investorYield, expectedLoss, candidateCount, loanStatus } =
    allocation;
  const headline = t('allocation.headline', { amount, investorYield });
  const reason = [
    t(candidateCount === 1 ? 'allocation.onlyMatch' : 'allocation.bestMatch', {
      candidateCount,
      expectedLoss,
      yieldAfterLoss: calculateYieldAfterLoss(investorYield, expectedLoss),
    }),
    t(`allocation.limits.${allocation.limitedBy}`),
  ].join(' ');
  return (
    <CardButton
      label={[businessName, t(`loans:statuses.${loanStatus}`), headline, reason].join(', ')}
      onPress={() => openScreen('Funding', { id: allocation.loanId })}
    >
      <BusinessHeading
        businessName={businessName}
        grade={allocation.grade}
        caption={formatDate(allocation.createdAt)}
        accessory={<LoanStatusPill status={loanStatus} />}
      />
      <Inset>
        <Text variant="strong">{headline}</Text>
        <Text variant="caption" color="secondaryText">
          {reason}
        </Text>
      </Inset>
    </CardButton>
  );
}
