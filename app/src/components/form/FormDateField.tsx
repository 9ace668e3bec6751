import type { CalendarDate } from '@bekal/core/dates/calendar';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField } from '@/components/ui/TextField';
import { useFormat } from '@/hooks/use-format';
import { CalendarSheet, type DateLimits } from './CalendarSheet';
import type { FieldBinding } from './field-binding';

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...limits
}: FieldBinding<Values, Output> & DateLimits): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { onChange, onBlur, ...field },
    fieldState,
  } = useController({ control, name });
  const value: CalendarDate | undefined = field.value ?? undefined;

  function selectDate(date: CalendarDate): void {
    setIsOpen(false);
    onChange(date);
    onBlur();
  }

  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        errorMessage={fieldState.error?.message}
        icon="calendar-outline"
        placeholder={t('chooseDate')}
        valueText={value && formatDate(value)}
        onPress={() => setIsOpen(true)}
      />
      <CalendarSheet
        {...limits}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        value={value}
        onSelect={selectDate}
      />
    </>
  );
}
