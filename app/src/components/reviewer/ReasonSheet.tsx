import { reasonSchema } from '@bekal/core/api/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/form/FormTextField';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { SheetProps } from '@/components/ui/Sheet';
import type { ApiAction } from '@/hooks/use-api-action';
import { useSchemaForm } from '@/hooks/use-schema-form';

interface ReasonSheetProps extends Omit<SheetProps, 'children'> {
  confirmLabel: string;
  subjectId: string;
  action: ApiAction<{ params: { id: string }; body: { reason: string } }>;
}

/** Asks for the reason that a rejection, a cancellation or a mark needs, then runs `action`. */
export function ReasonSheet({
  confirmLabel,
  subjectId,
  action,
  ...sheetProps
}: ReasonSheetProps): ReactNode {
  const { t } = useTranslation('review');
  const { control, handleSubmit } = useSchemaForm(reasonSchema, { defaultValues: { reason: '' } });
  const submit = handleSubmit((body) => action.run({ params: { id: subjectId }, body }));
  return (
    <ConfirmSheet
      {...sheetProps}
      error={action.error}
      confirmButton={{
        label: confirmLabel,
        variant: 'danger',
        isLoading: action.isPending,
        onPress: () => void submit(),
      }}
    >
      <FormTextField
        control={control}
        name="reason"
        label={t('reason')}
        hint={t('reasonHint')}
        multiline
      />
    </ConfirmSheet>
  );
}
