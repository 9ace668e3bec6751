import { autoFundingRoutes, type AutoPlan } from '@bekal/core/auto-funding/routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Inset } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DetailRow } from '@/components/ui/DetailRow';
import { useFormat } from '@/hooks/use-format';
import { useMoneyAction } from '@/hooks/use-money-action';

interface StopPlanButtonProps {
  plan: AutoPlan;
  onStopped: (plan: AutoPlan) => void;
}

export function StopPlanButton({ plan, onStopped }: StopPlanButtonProps): ReactNode {
  const { t } = useTranslation('autoFunding');
  const { formatRupiah } = useFormat();
  const [isConfirming, setIsConfirming] = useState(false);
  const stopPlan = useMoneyAction(autoFundingRoutes.stopPlan, {
    target: { type: 'auto_plan', id: plan.id },
    onSuccess: onStopped,
  });

  function confirmStop(): void {
    setIsConfirming(false);
    stopPlan({ params: { id: plan.id } }, t('stop.summary'));
  }

  return (
    <>
      <Button
        label={t('stop.action')}
        variant="outline"
        needsConnection
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('stop.title')}
        subtitle={t('stop.message')}
        confirmButton={{ label: t('stop.confirm'), variant: 'danger', onPress: confirmStop }}
      >
        <Inset>
          <DetailRow label={t('stop.returning')} value={formatRupiah(plan.unplacedAmount)} />
        </Inset>
      </ConfirmSheet>
    </>
  );
}
