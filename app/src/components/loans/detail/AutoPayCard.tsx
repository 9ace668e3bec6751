import { loanRoutes } from '@bekal/core/loans/routes';
import type { LoanDetail } from '@bekal/core/loans/schemas';
import { sumRupiah } from '@bekal/core/money/rupiah';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/Toggles';
import { useApiAction } from '@/hooks/use-api-action';
import { useMoneyAction } from '@/hooks/use-money-action';
import { showConfirmation } from '@/services/toast';
import { getServerToday, useIsOnline } from '@/store/connection';

export function AutoPayCard({
  loan: { id, isAutoPayEnabled, installments },
}: {
  loan: LoanDetail;
}): ReactNode {
  const { t } = useTranslation('loanPage');
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const enableAutoPay = useMoneyAction(loanRoutes.enableAutoPay, {
    target: { type: 'loan', id },
    onSuccess: () => showConfirmation(t('autoPay.enabled')),
  });
  const disabling = useApiAction(loanRoutes.disableAutoPay, {
    onSuccess: () => showConfirmation(t('autoPay.disabled')),
  });
  const dueAmount = sumRupiah(
    installments
      .filter(({ paidAt, dueDate }) => !paidAt && dueDate <= getServerToday())
      .map(({ amount }) => amount),
  );

  function confirmAutoPay(): void {
    setIsConfirming(false);
    enableAutoPay({ params: { id } }, t('autoPay.summary'));
  }

  return (
    <>
      <RowCard>
        <SwitchRow
          icon="repeat"
          tone="purple"
          title={t('autoPay.title')}
          subtitle={t(isAutoPayEnabled ? 'autoPay.onDetail' : 'autoPay.offDetail')}
          isChecked={isAutoPayEnabled}
          isDisabled={!isOnline || disabling.isPending}
          onChange={(isChecked) =>
            isChecked ? setIsConfirming(true) : disabling.run({ params: { id } })
          }
        />
      </RowCard>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('autoPay.question')}
        subtitle={t('autoPay.explanation')}
        confirmButton={{ label: t('autoPay.confirm'), onPress: confirmAutoPay }}
      >
        {dueAmount > 0 && (
          <Notice tone="waiting" message={t('autoPay.dueNow', { amount: dueAmount })} />
        )}
      </ConfirmSheet>
    </>
  );
}
