import { transferRoutes, type CancellationScope } from '@bekal/core/transfers/routes';
import type { Transfer } from '@bekal/core/transfers/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useApiAction } from '@/hooks/use-api-action';
import { openScreen } from '@/navigation/actions';

const SCOPES = ['occurrence', 'series'] as const;

export function ScheduledTransferActions({ transfer }: { transfer: Transfer }): ReactNode {
  const { t } = useTranslation('transfers');
  const [isOpen, setIsOpen] = useState(false);
  const [scope, setScope] = useState<CancellationScope>('occurrence');
  const closeSheet = (): void => setIsOpen(false);
  const cancellation = useApiAction(transferRoutes.cancelTransfer, {
    onSuccess: closeSheet,
    onError: null,
  });
  const { id, amount, accountName, effectiveAt } = transfer;
  const isSeries = transfer.recurrence !== 'none';
  const textKey = isSeries ? scope : 'single';

  return (
    <>
      <Row>
        <Button
          label={t('cancel.open')}
          variant="danger"
          fills
          needsConnection
          onPress={() => setIsOpen(true)}
        />
        <Button
          label={t('edit.open')}
          icon="create-outline"
          fills
          needsConnection
          onPress={() => openScreen('EditTransfer', { id })}
        />
      </Row>
      <ConfirmSheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('cancel.title')}
        subtitle={t('cancel.subtitle', { amount, accountName, effectiveAt })}
        error={cancellation.error}
        confirmButton={{
          label: t(`cancel.${textKey}.confirm`),
          variant: 'danger',
          isLoading: cancellation.isPending,
          onPress: () => cancellation.run({ params: { id }, body: { scope } }),
        }}
      >
        {isSeries && (
          <Chips
            label={t('cancel.scope')}
            layout="fill"
            options={SCOPES.map((value) => ({ value, label: t(`cancel.${value}.label`) }))}
            value={scope}
            onChange={setScope}
          />
        )}
        <Text color="secondaryText">{t(`cancel.${textKey}.message`)}</Text>
      </ConfirmSheet>
    </>
  );
}
