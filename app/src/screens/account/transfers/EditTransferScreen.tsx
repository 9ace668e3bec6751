import { transferRoutes } from '@bekal/core/transfers/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { BeneficiaryHeader } from '@/components/transfers/BeneficiaryHeader';
import { TransferForm } from '@/components/transfers/TransferForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { useMoneyAction } from '@/hooks/use-money-action';
import { returnToScreen } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';
import { showConfirmation } from '@/services/toast';

export function EditTransferScreen({ params }: ScreenProps<'EditTransfer'>): ReactNode {
  const { t } = useTranslation('transfers');
  const { formatRefusal } = useFormat();
  const query = useApiQuery(transferRoutes.getTransfer, { params }, { savesOffline: true });
  const draftKey = `transfer-edit:${params.id}`;
  const editTransfer = useMoneyAction(transferRoutes.editTransfer, {
    draftKey,
    target: { type: 'transfer', id: params.id },
    onSuccess() {
      showConfirmation(t('edit.saved'));
      returnToScreen('Transfer', params);
    },
  });

  const transfer = query.data;
  if (transfer?.status !== 'scheduled') {
    return (
      <Screen title={t('edit.title')} query={query}>
        <EmptyState
          icon="lock-closed"
          title={t('edit.closed')}
          message={formatRefusal({ code: 'transfer_not_scheduled' })}
          action={{
            label: t('edit.seeReceipt'),
            onPress: () => returnToScreen('Transfer', params),
          }}
        />
      </Screen>
    );
  }

  const { payeeId, accountName, recurrence } = transfer;
  const payeeHeader = (
    <>
      <BeneficiaryHeader beneficiary={transfer} />
      {recurrence !== 'none' && <Notice message={t('edit.appliesToSeries')} />}
    </>
  );
  return (
    <TransferForm
      payeeId={payeeId}
      payeeHeader={payeeHeader}
      draftKey={draftKey}
      mode="full"
      editedTransfer={transfer}
      onSubmit={(body) =>
        editTransfer(
          { params, body },
          t('summaries.schedule', {
            amount: body.amount,
            scheduledAt: body.scheduledAt,
            accountName,
          }),
        )
      }
    />
  );
}
