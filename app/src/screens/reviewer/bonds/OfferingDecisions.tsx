import { getCouponDate } from '@bekal/core/bonds/coupons';
import { bondRoutes } from '@bekal/core/bonds/routes';
import type { ReviewedBondOffering } from '@bekal/core/bonds/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '@/components/form/ReasonSheet';
import { Button } from '@/components/ui/Button';
import { Inset } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DetailRow } from '@/components/ui/DetailRow';
import { useFormat } from '@/hooks/use-format';
import { useMoneyAction } from '@/hooks/use-money-action';
import { showConfirmation } from '@/services/toast';
import { getServerToday } from '@/store/connection';

export function AllotOfferingButton({ offering }: { offering: ReviewedBondOffering }): ReactNode {
  const { t } = useTranslation('bonds');
  const { formatDate, formatNumber, formatRupiah } = useFormat();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, series, orderedAmount } = offering;
  const allotOffering = useMoneyAction(bondRoutes.allotBondOffering, {
    onSuccess: () => showConfirmation(t('operations.allotted')),
  });

  function confirmAllotment(): void {
    setIsConfirming(false);
    allotOffering({ params: { id } }, t('operations.allotSummary', { orderedAmount, series }));
  }

  return (
    <>
      <Button
        label={t('operations.allot')}
        fills
        needsConnection
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('operations.allotTitle')}
        subtitle={t('operations.allotMessage')}
        confirmButton={{ label: t('operations.allotConfirm'), onPress: confirmAllotment }}
      >
        <Inset>
          <DetailRow label={t('operations.ordered')} value={formatRupiah(orderedAmount)} />
          <DetailRow label={t('operations.orders')} value={formatNumber(offering.orderCount)} />
          <DetailRow
            label={t('terms.maturityDate')}
            value={formatDate(getCouponDate(getServerToday(), offering.tenorMonths))}
          />
        </Inset>
      </ConfirmSheet>
    </>
  );
}

export function CancelOfferingButton({ offering }: { offering: ReviewedBondOffering }): ReactNode {
  const { t } = useTranslation('bonds');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('operations.cancel')}
        variant="danger"
        fills
        needsConnection
        onPress={() => setIsConfirming(true)}
      />
      <ReasonSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('operations.cancelTitle')}
        subtitle={t('operations.cancelMessage')}
        confirmLabel={t('operations.cancelConfirm')}
        subjectId={offering.id}
        route={bondRoutes.cancelBondOffering}
        onSuccess={() => showConfirmation(t('operations.cancelled'))}
      />
    </>
  );
}
