import { employmentRoutes } from '@bekal/core/employment/routes';
import type { Invitation } from '@bekal/core/employment/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CancellationSheet } from '@/components/loans/CancellationSheet';
import { TextLink } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

/** The user's employer and salary, with the way to leave. */
export function EmployerCard({ employment }: { employment: Invitation }): ReactNode {
  const { t } = useTranslation(['advances', 'employment']);
  const [isLeaving, setIsLeaving] = useState(false);
  const { id, businessName, monthlySalary } = employment;
  return (
    <>
      <RowCard>
        <ListRow
          icon="storefront"
          tone="purple"
          title={businessName}
          subtitle={t('employment:salaryPerMonth', { monthlySalary })}
          trailing={
            <TextLink
              label={t('leave.open')}
              color="secondaryText"
              onPress={() => setIsLeaving(true)}
            />
          }
        />
      </RowCard>
      <CancellationSheet
        route={employmentRoutes.leaveEmployment}
        id={id}
        title={t('leave.title', { businessName })}
        subtitle={t('leave.message')}
        confirmLabel={t('leave.confirm')}
        isOpen={isLeaving}
        onClose={() => setIsLeaving(false)}
      />
    </>
  );
}
