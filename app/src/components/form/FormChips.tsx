import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chips, type ChoiceOption } from '@/components/ui/Chips';
import { Field } from '@/components/ui/TextField';
import type { FieldBinding } from './field-binding';

type FormChipsProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> & {
  options: ChoiceOption<unknown>[];
  layout?: 'fill' | 'wrap';
};

export function FormChips<Values extends FieldValues, Output>({
  control,
  name,
  options,
  layout = 'fill',
  ...labels
}: FormChipsProps<Values, Output>): ReactNode {
  const {
    field: { value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  function selectValue(nextValue: unknown): void {
    onChange(nextValue);
    onBlur();
  }

  return (
    <Field {...labels} errorMessage={fieldState.error?.message}>
      <Chips
        label={labels.label}
        layout={layout}
        options={options}
        value={value}
        onChange={selectValue}
      />
    </Field>
  );
}
