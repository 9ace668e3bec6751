import { loanRoutes } from '@bekal/core/loans/routes';
import type { LoanDetail } from '@bekal/core/loans/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { CancellationSheet } from '../CancellationSheet';

/** Declines an offer, or withdraws an application in any other status before disbursement. */
export function WithdrawLoanButton({
  loan: { id, status, fundedAmount },
}: {
  loan: LoanDetail;
}): ReactNode {
  const { t } = useTranslation('loanPage');
  const [isConfirming, setIsConfirming] = useState(false);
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
      <CancellationSheet
        route={loanRoutes.withdrawLoan}
        id={id}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t(`${action}.question`)}
        subtitle={t('withdraw.explanation')}
        confirmLabel={t(`${action}.confirm`)}
      >
        {fundedAmount > 0 && (
          <Notice tone="waiting" message={t('withdraw.refund', { amount: fundedAmount })} />
        )}
      </CancellationSheet>
    </>
  );
}
