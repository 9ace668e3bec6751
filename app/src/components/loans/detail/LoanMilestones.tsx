import type { LoanDetail } from '@bekal/core/loans/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Milestones } from '@/components/ui/Milestones';
import { useFormat } from '@/hooks/use-format';

const MILESTONE_ACTIONS = ['approve', 'fill', 'disburse', 'settle'] as const;

export function LoanMilestones({
  loan,
}: {
  loan: Pick<LoanDetail, 'submittedAt' | 'events'>;
}): ReactNode {
  const { t } = useTranslation('loans');
  const { formatShortDate } = useFormat();
  const laterMilestones = MILESTONE_ACTIONS.map((action) => {
    const event = loan.events.find((candidate) => candidate.action === action);
    return { label: t(`milestones.${action}`), reachedOn: event && formatShortDate(event.at) };
  });
  return (
    <Card>
      <Milestones
        milestones={[
          { label: t('milestones.applied'), reachedOn: formatShortDate(loan.submittedAt) },
          ...laterMilestones,
        ]}
      />
    </Card>
  );
}
