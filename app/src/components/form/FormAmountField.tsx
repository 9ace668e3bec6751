import { applyAmountEdit, parseAmount } from '@bekal/core/money/parse';
import type { Rupiah } from '@bekal/core/money/rupiah';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chips, type ChoiceOption } from '@/components/ui/Chips';
import { Column } from '@/components/ui/Layout';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useFormat, useLanguage } from '@/hooks/use-format';
import type { FieldBinding } from './field-binding';

/** The amount, or the raw text while it cannot be read, or null while the field is empty. */
type AmountValue = Rupiah | string | null;

type FormAmountFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Pick<TextFieldProps, 'isLarge' | 'autoFocus' | 'editable' | 'errorMessage'> & {
    presets?: ChoiceOption<Rupiah>[];
  };

function convertTextToValue(text: string): AmountValue {
  return text === '' ? null : (parseAmount(text).amount ?? text);
}

/** Groups digits as they are typed and reads pasted amounts. `errorMessage` shows before the field is left. */
export function FormAmountField<Values extends FieldValues, Output>({
  control,
  name,
  presets,
  errorMessage,
  ...props
}: FormAmountFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatNumber, formatRefusal } = useFormat();
  const {
    field: { ref, onChange, onBlur, ...field },
    fieldState,
  } = useController({ control, name });
  const value: AmountValue = field.value ?? null;

  // The typed text is shown for as long as it stands for the form's value.
  const [typedText, setTypedText] = useState('');
  const formattedValue = typeof value === 'number' ? formatNumber(value) : (value ?? '');
  const text = convertTextToValue(typedText) === value ? typedText : formattedValue;

  function handleChangeText(nextText: string): void {
    const editedText = applyAmountEdit(text, nextText, language);
    setTypedText(editedText);
    onChange(convertTextToValue(editedText));
  }

  function handleBlur(): void {
    setTypedText('');
    onBlur();
  }

  const ruleMessage = errorMessage ?? fieldState.error?.message;
  const parseErrorCode =
    ruleMessage && typeof value === 'string' ? parseAmount(value).errorCode : null;
  return (
    <Column>
      <TextField
        {...props}
        inputRef={ref}
        prefix="Rp"
        placeholder="0"
        inputMode="numeric"
        value={text}
        onChangeText={handleChangeText}
        onBlur={handleBlur}
        errorMessage={parseErrorCode ? formatRefusal({ code: parseErrorCode }) : ruleMessage}
      />
      {presets && (
        <Chips<AmountValue>
          label={t('presets')}
          layout="fill"
          options={presets}
          value={value}
          onChange={onChange}
        />
      )}
    </Column>
  );
}
