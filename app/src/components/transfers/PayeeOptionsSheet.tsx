import { transferRoutes } from '@bekal/core/transfers/routes';
import type { Payee } from '@bekal/core/transfers/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useApiAction } from '@/hooks/use-api-action';
import { formatBankAccount } from './appearance';

export function PayeeOptionsSheet({
  payee,
  isOpen,
  onClose,
}: {
  payee: Payee;
  isOpen: boolean;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('transfers');
  const update = useApiAction(transferRoutes.updatePayee, { onSuccess: onClose, onError: null });
  const removal = useApiAction(transferRoutes.removePayee, { onSuccess: onClose, onError: null });
  const params = { id: payee.id };
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={payee.accountName}
      subtitle={formatBankAccount(payee)}
      error={update.error ?? removal.error}
      confirmButton={{
        label: t('payees.remove'),
        variant: 'danger',
        isLoading: removal.isPending,
        onPress: () => removal.run({ params }),
      }}
    >
      <Button
        label={payee.isSaved ? t('payees.unsave') : t('payees.save')}
        icon={payee.isSaved ? 'star-outline' : 'star'}
        needsConnection
        isLoading={update.isPending}
        onPress={() => update.run({ params, body: { isSaved: !payee.isSaved } })}
      />
    </ConfirmSheet>
  );
}
