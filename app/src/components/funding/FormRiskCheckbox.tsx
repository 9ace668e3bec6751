import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldBinding } from '@/components/form/field-binding';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Checkbox } from '@/components/ui/Toggles';

export function FormRiskCheckbox<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldBinding<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Column gap="tiny">
      <Checkbox label={label} isChecked={field.value === true} onChange={field.onChange} />
      {fieldState.error && (
        <Text variant="caption" color="bad" role="alert">
          {fieldState.error.message}
        </Text>
      )}
    </Column>
  );
}
