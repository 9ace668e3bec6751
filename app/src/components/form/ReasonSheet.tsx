import type { Route, RouteInput, RouteResponse } from '@bekal/core/api/route';
import { reasonSchema, type idParamsSchema } from '@bekal/core/api/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { SheetProps } from '@/components/ui/Sheet';
import { useApiAction } from '@/hooks/use-api-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { FormTextField } from './FormTextField';

type ReasonRoute = Route & { params: typeof idParamsSchema; body: typeof reasonSchema };

interface ReasonSheetProps<R extends ReasonRoute> extends Omit<SheetProps, 'children'> {
  route: R;
  subjectId: string;
  confirmLabel: string;
  /** Says who will read the reason. It defaults to the customer. */
  hint?: string;
  onSuccess?: (response: RouteResponse<R>, reason: string) => void;
  onError?: () => void;
}

/** Asks for the reason that a rejection, a cancellation or a mark needs, then calls `route`. */
export function ReasonSheet<R extends ReasonRoute>({
  route,
  subjectId,
  confirmLabel,
  hint,
  onSuccess,
  onError,
  ...sheetProps
}: ReasonSheetProps<R>): ReactNode {
  const { t } = useTranslation('review');
  const form = useSchemaForm(reasonSchema, { defaultValues: { reason: '' } });
  const action = useApiAction(route, {
    onSuccess(response) {
      onSuccess?.(response, form.getValues('reason'));
      sheetProps.onClose();
      form.reset();
    },
    onError: onError ?? null,
  });
  const submit = form.handleSubmit((body) =>
    action.run({ params: { id: subjectId }, body } as RouteInput<R>),
  );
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
        control={form.control}
        name="reason"
        label={t('reason')}
        hint={hint ?? t('reasonHint')}
        multiline
      />
    </ConfirmSheet>
  );
}
