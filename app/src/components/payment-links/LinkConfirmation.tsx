import { paymentLinkRoutes } from '@bekal/core/payment-links/routes';
import type { PaymentLink } from '@bekal/core/payment-links/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import type { SheetProps } from '@/components/ui/Sheet';
import { useApiAction } from '@/hooks/use-api-action';
import { showConfirmation } from '@/services/toast';

const ROUTES_BY_ACTION = {
  email: paymentLinkRoutes.emailPaymentLink,
  markPaid: paymentLinkRoutes.markPaymentLinkPaid,
  cancel: paymentLinkRoutes.cancelPaymentLink,
};

export type LinkActionName = keyof typeof ROUTES_BY_ACTION;

interface LinkConfirmationProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  link: PaymentLink;
  actionName: LinkActionName;
}

/** Asks before an action on a link, then runs it. */
export function LinkConfirmation({
  link,
  actionName,
  isOpen,
  onClose,
}: LinkConfirmationProps): ReactNode {
  const { t } = useTranslation('paymentLinks');
  const action = useApiAction(ROUTES_BY_ACTION[actionName], {
    onError: null,
    onSuccess() {
      onClose();
      showConfirmation(t(`${actionName}.done`));
    },
  });
  const isCancellation = actionName === 'cancel';
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`${actionName}.title`)}
      subtitle={t(`${actionName}.message`, { customerEmail: link.customerEmail })}
      error={action.error}
      confirmButton={{
        label: t(`${actionName}.confirm`),
        variant: isCancellation ? 'danger' : 'primary',
        isLoading: action.isPending,
        onPress: () => action.run({ params: { id: link.id } }),
      }}
    >
      {isCancellation && link.recurrence !== 'none' && (
        <Notice tone="waiting" message={t('cancel.seriesWarning')} />
      )}
    </ConfirmSheet>
  );
}
