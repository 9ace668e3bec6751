import { employmentRoutes } from '@bekal/core/employment/routes';
import type { Advance } from '@bekal/core/employment/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CancellationSheet } from '@/components/loans/CancellationSheet';
import { Button } from '@/components/ui/Button';

export function WithdrawAdvanceButton({
  advance: { id, amount },
}: {
  advance: Advance;
}): ReactNode {
  const { t } = useTranslation('advances');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="outline"
        label={t('withdraw.open')}
        needsConnection
        onPress={() => setIsConfirming(true)}
      />
      <CancellationSheet
        route={employmentRoutes.withdrawAdvance}
        id={id}
        title={t('withdraw.title')}
        subtitle={t('withdraw.message', { amount })}
        confirmLabel={t('withdraw.confirm')}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
