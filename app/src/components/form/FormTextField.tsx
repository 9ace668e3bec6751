import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { FieldBinding } from './field-binding';

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldBinding<Values, Output> & TextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      inputRef={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}
