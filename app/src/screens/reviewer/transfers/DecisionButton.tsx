import { bankReferenceSchema } from '@bekal/core/transfers/inputs';
import type { ReviewedTransfer } from '@bekal/core/transfers/review-routes';
import { transferRoutes } from '@bekal/core/transfers/routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/form/FormTextField';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useApiAction } from '@/hooks/use-api-action';
import { useMoneyAction } from '@/hooks/use-money-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { showConfirmation } from '@/services/toast';

interface DecisionButtonProps {
  action: 'settle' | 'refund' | 'return';
  transfer: ReviewedTransfer;
}

/** Asks the bank once more and, if that resolves nothing, takes the bank's reference and the PIN. */
export function DecisionButton({ action, transfer }: DecisionButtonProps): ReactNode {
  const { t } = useTranslation('transferOperations');
  const [isOpen, setIsOpen] = useState(false);
  const { id, amount, senderName, accountName } = transfer;
  const { control, handleSubmit } = useSchemaForm(bankReferenceSchema, {
    defaultValues: { bankReference: '' },
  });
  const recheck = useApiAction(transferRoutes.recheckTransfer, {
    onSuccess: ({ status, bankState }) =>
      setIsOpen(status === transfer.status && bankState !== 'pending'),
  });
  const decide = useMoneyAction(transferRoutes[`${action}Transfer`], {
    target: { type: 'operations', id },
    onSuccess: () => showConfirmation(t('decisions.recorded')),
  });
  const summary = t(`decisions.${action}.summary`, { amount, senderName, accountName });
  const submit = handleSubmit((body) => {
    setIsOpen(false);
    decide({ params: { id }, body }, summary);
  });
  const variant = action === 'settle' ? 'primary' : 'danger';

  return (
    <>
      <Button
        label={t(`decisions.${action}.open`)}
        variant={variant}
        fills
        needsConnection
        isDisabled={
          transfer.bankState === 'pending' || (action === 'settle' && transfer.sendCount === 0)
        }
        isLoading={recheck.isPending}
        onPress={() => recheck.run({ params: { id } })}
      />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t(`decisions.${action}.title`)}
        subtitle={summary}
        confirmButton={{
          label: t(`decisions.${action}.confirm`),
          variant,
          onPress: () => void submit(),
        }}
      >
        <Notice tone="waiting" message={t(`decisions.${action}.warning`)} />
        <FormTextField
          control={control}
          name="bankReference"
          label={t('review.bankReference')}
          hint={t('decisions.referenceHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </ConfirmSheet>
    </>
  );
}
