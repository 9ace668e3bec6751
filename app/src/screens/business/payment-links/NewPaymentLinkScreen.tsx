import { addDays } from '@bekal/core/dates/calendar';
import { PAYMENT_METHODS } from '@bekal/core/payment-links/methods';
import { paymentLinkRoutes } from '@bekal/core/payment-links/routes';
import { checkLinkDueDate } from '@bekal/core/payment-links/rules';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { renewUsedRequestId } from '@/components/form/request-id';
import { Screen } from '@/components/layout/Screen';
import { getLinkDraftKey } from '@/components/payment-links/link-draft';
import {
  BillingSection,
  CustomerSection,
  MethodsSection,
  ScheduleSection,
} from '@/components/payment-links/LinkFormSections';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useApiAction } from '@/hooks/use-api-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { replaceScreen } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';
import { showConfirmation } from '@/services/toast';
import { getServerToday } from '@/store/connection';

const DEFAULT_DAYS_UNTIL_DUE = 7;
/** A failed submit scrolls only to a text input, so the footer names an error in one of these. */
const UNFOCUSABLE_FIELDS = ['dueDate', 'endDate', 'methods'] as const;

export function NewPaymentLinkScreen({ params }: ScreenProps<'NewPaymentLink'>): ReactNode {
  const { t } = useTranslation('paymentLinks');
  const { control, handleSubmit, setValue, clearDraft, showServerError } = useSchemaForm(
    paymentLinkRoutes.createPaymentLink.body,
    {
      defaultValues: {
        requestId: generateUuid(),
        methods: [...PAYMENT_METHODS],
        dueDate: addDays(getServerToday(), DEFAULT_DAYS_UNTIL_DUE),
        recurrence: 'none',
      },
      draftKey: getLinkDraftKey(params?.sourceId),
      checkRules: ({ dueDate }) => [dueDate ? checkLinkDueDate(dueDate, getServerToday()) : null],
    },
  );
  const { errors } = useFormState({ control });
  const creation = useApiAction(paymentLinkRoutes.createPaymentLink, {
    onError(error) {
      renewUsedRequestId(error, setValue);
      showServerError(error);
    },
    onSuccess({ id }) {
      clearDraft();
      showConfirmation(t('form.done'));
      replaceScreen('PaymentLink', { id });
    },
  });
  const submit = handleSubmit((body) => creation.run({ body }));
  const isSeries = useWatch({ control, name: 'recurrence' }) !== 'none';
  const invalidField = UNFOCUSABLE_FIELDS.find(
    (name) => errors[name] && (isSeries || name !== 'endDate'),
  );

  const footer = (
    <>
      {invalidField && (
        <Notice tone="bad" message={t('form.checkField', { field: t(`fields.${invalidField}`) })} />
      )}
      <Button
        label={t('form.confirm')}
        needsConnection
        isLoading={creation.isPending}
        onPress={() => void submit()}
      />
    </>
  );
  return (
    <Screen title={t('form.title')} footer={footer}>
      <BillingSection control={control} />
      <CustomerSection control={control} />
      <ScheduleSection control={control} />
      <MethodsSection control={control} />
    </Screen>
  );
}
