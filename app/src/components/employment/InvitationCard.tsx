import { employmentRoutes } from '@bekal/core/employment/routes';
import { calculateAllowance } from '@bekal/core/employment/rules';
import type { Invitation } from '@bekal/core/employment/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CancellationSheet } from '@/components/loans/CancellationSheet';
import { Button } from '@/components/ui/Button';
import { Card, Inset } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Stats } from '@/components/ui/Stats';
import { useApiAction } from '@/hooks/use-api-action';
import { useFormat } from '@/hooks/use-format';
import { showConfirmation } from '@/services/toast';

export function InvitationCard({ invitation }: { invitation: Invitation }): ReactNode {
  const { t } = useTranslation(['advances', 'employment']);
  const { formatRupiah } = useFormat();
  const [isDeclining, setIsDeclining] = useState(false);
  const { id, businessName, monthlySalary } = invitation;
  const acceptance = useApiAction(employmentRoutes.acceptInvitation, {
    onSuccess: () => showConfirmation(t('invitation.accepted', { businessName })),
  });
  const { availableAmount } = calculateAllowance(monthlySalary, 0);
  const stats = [
    { label: t('employment:monthlySalary'), value: formatRupiah(monthlySalary) },
    { label: t('invitation.limit'), value: formatRupiah(availableAmount) },
  ];
  return (
    <Card>
      <ListRow
        icon="mail-open"
        tone="purple"
        title={t('invitation.title', { businessName })}
        subtitle={t('invitation.message')}
      />
      <Inset>
        <Stats stats={stats} />
      </Inset>
      <Row>
        <Button
          fills
          isCompact
          variant="outline"
          label={t('invitation.decline')}
          onPress={() => setIsDeclining(true)}
        />
        <Button
          fills
          isCompact
          needsConnection
          label={t('invitation.accept')}
          isLoading={acceptance.isPending}
          onPress={() => acceptance.run({ params: { id } })}
        />
      </Row>
      <CancellationSheet
        route={employmentRoutes.leaveEmployment}
        id={id}
        title={t('decline.title')}
        subtitle={t('decline.message', { businessName })}
        confirmLabel={t('decline.confirm')}
        isOpen={isDeclining}
        onClose={() => setIsDeclining(false)}
      />
    </Card>
  );
}
