import { parsePercent } from '@bekal/core/money/parse';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useFormat } from '@/hooks/use-format';
import type { FieldBinding } from './field-binding';

function convertTextToValue(text: string): string {
  return parsePercent(text) ?? text;
}

/** Takes a rate with either decimal separator and stores it as a `DecimalString`. */
export function FormPercentField<Values extends FieldValues, Output>({
  control,
  name,
  errorMessage,
  ...props
}: FieldBinding<Values, Output> & Pick<TextFieldProps, 'editable' | 'errorMessage'>): ReactNode {
  const { formatNumber } = useFormat();
  const {
    field: { ref, onChange, onBlur, ...field },
    fieldState,
  } = useController({ control, name });
  const value: string = field.value ?? '';
  const [typedText, setTypedText] = useState('');
  const formattedValue = parsePercent(value) === null ? value : formatNumber(value);

  function handleChangeText(text: string): void {
    setTypedText(text);
    onChange(convertTextToValue(text));
  }

  return (
    <TextField
      {...props}
      inputRef={ref}
      suffix="%"
      inputMode="decimal"
      maxLength={8}
      value={convertTextToValue(typedText) === value ? typedText : formattedValue}
      onChangeText={handleChangeText}
      onBlur={onBlur}
      errorMessage={errorMessage ?? fieldState.error?.message}
    />
  );
}
