import { loanRoutes } from '@bekal/core/loans/routes';
import type { LoanDetail } from '@bekal/core/loans/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useApiAction } from '@/hooks/use-api-action';

/** Declines an offer, or withdraws an application in any other status before disbursement. */
export function WithdrawButton({
  loan: { id, status, fundedAmount },
}: {
  loan: LoanDetail;
}): ReactNode {
  const { t } = useTranslation('loanPage');
  const [isConfirming, setIsConfirming] = useState(false);
  const withdrawal = useApiAction(loanRoutes.withdrawLoan, {
    onSuccess: () => setIsConfirming(false),
    onError: null,
  });
  const action = status === 'approved' ? 'decline' : 'withdraw';
  return (
    <>
      <Button
        variant="outline"
        fills={action === 'decline'}
        needsConnection
        label={t(`${action}.label`)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t(`${action}.question`)}
        subtitle={t('withdraw.explanation')}
        error={withdrawal.error}
        confirmButton={{
          label: t(`${action}.confirm`),
          variant: 'danger',
          isLoading: withdrawal.isPending,
          onPress: () => withdrawal.run({ params: { id } }),
        }}
      >
        {fundedAmount > 0 && (
          <Notice tone="waiting" message={t('withdraw.refund', { amount: fundedAmount })} />
        )}
      </ConfirmSheet>
    </>
  );
}
