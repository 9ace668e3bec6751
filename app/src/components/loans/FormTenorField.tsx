import { MAX_TENOR, MIN_TENOR } from '@bekal/core/loans/limits';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldBinding } from '@/components/form/field-binding';
import { IconButton } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

const TENOR_PRESETS = [3, 6, 12, 24].map((value) => ({ value, label: String(value) }));

export function FormTenorField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldBinding<Values, Output>): ReactNode {
  const { t } = useTranslation(['loans', 'common']);
  const { field } = useController({ control, name });
  const tenor: number = field.value;
  return (
    <Column>
      <Row>
        <Column fills gap="none">
          <Text variant="caption" color="secondaryText">
            {label}
          </Text>
          <Text variant="section" aria-live="polite">
            {t('common:months', { count: tenor })}
          </Text>
        </Column>
        <Row wraps={false}>
          <IconButton
            label={t('shorterTenor')}
            icon="remove"
            isFilled
            isDisabled={tenor <= MIN_TENOR}
            onPress={() => field.onChange(tenor - 1)}
          />
          <IconButton
            label={t('longerTenor')}
            icon="add"
            isFilled
            isDisabled={tenor >= MAX_TENOR}
            onPress={() => field.onChange(tenor + 1)}
          />
        </Row>
      </Row>
      <Chips
        label={t('tenorPresets')}
        layout="fill"
        options={TENOR_PRESETS}
        value={tenor}
        onChange={field.onChange}
      />
    </Column>
  );
}
