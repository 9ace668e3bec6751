import { MAX_CARD_LABEL_LENGTH } from '@bekal/core/cards/limits';
import { cardRoutes } from '@bekal/core/cards/routes';
import { CARD_PURPOSES } from '@bekal/core/cards/schemas';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { PURPOSE_APPEARANCE } from '@/components/cards/appearance';
import { CardPreview } from '@/components/cards/CardFace';
import { FormTextField } from '@/components/form/FormTextField';
import { renewUsedRequestId } from '@/components/form/request-id';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { ChoiceCards } from '@/components/ui/ChoiceCards';
import { Field } from '@/components/ui/TextField';
import { useApiAction } from '@/hooks/use-api-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { replaceScreen } from '@/navigation/actions';
import { showConfirmation } from '@/services/toast';

export function NewCardScreen(): ReactNode {
  const { t } = useTranslation('cards');
  const { control, handleSubmit, setValue, clearDraft, showServerError } = useSchemaForm(
    cardRoutes.createCard.body,
    {
      defaultValues: { requestId: generateUuid(), label: '', purpose: 'operations' },
      draftKey: 'newCard',
    },
  );
  const label = useWatch({ control, name: 'label' });
  const purposeField = useController({ control, name: 'purpose' }).field;
  const creation = useApiAction(cardRoutes.createCard, {
    onError(error) {
      renewUsedRequestId(error, setValue);
      showServerError(error);
    },
    onSuccess({ id }) {
      clearDraft();
      showConfirmation(t('form.done'));
      replaceScreen('Card', { id });
    },
  });
  const submit = handleSubmit((body) => creation.run({ body }));
  const purposeOptions = CARD_PURPOSES.map((purpose) => ({
    ...PURPOSE_APPEARANCE[purpose],
    value: purpose,
    label: t(`purposes.${purpose}.name`),
    description: t(`purposes.${purpose}.description`),
  }));

  return (
    <Screen
      title={t('form.title')}
      footer={
        <Button
          label={t('form.confirm')}
          needsConnection
          isLoading={creation.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <CardPreview label={label.trim() || t('form.previewLabel')} purpose={purposeField.value} />
      <FormTextField
        control={control}
        name="label"
        label={t('form.label')}
        placeholder={t('form.labelPlaceholder')}
        maxLength={MAX_CARD_LABEL_LENGTH}
        enterKeyHint="done"
      />
      <Field label={t('form.purpose')}>
        <ChoiceCards
          label={t('form.purpose')}
          options={purposeOptions}
          value={purposeField.value}
          onChange={purposeField.onChange}
        />
      </Field>
    </Screen>
  );
}
