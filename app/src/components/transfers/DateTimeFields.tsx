import {
  createJakartaInstant,
  getJakartaDate,
  getJakartaTime,
  type Instant,
} from '@bekal/core/dates/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CalendarSheet } from '@/components/form/CalendarSheet';
import { Button } from '@/components/ui/Button';
import { Chips, type ChoiceOption } from '@/components/ui/Chips';
import { Sheet } from '@/components/ui/Sheet';
import { Field, PickerField } from '@/components/ui/TextField';
import { useFormat } from '@/hooks/use-format';
import { getServerToday } from '@/store/connection';

interface DateTimeFieldsProps {
  value: Instant;
  onChange: (value: Instant) => void;
  errorMessage?: string;
}

function createTwoDigitOptions(count: number, step: number): ChoiceOption<string>[] {
  return Array.from({ length: count }, (_option, index) => {
    const value = String(index * step).padStart(2, '0');
    return { value, label: value };
  });
}

const HOUR_OPTIONS = createTwoDigitOptions(24, 1);
const MINUTE_OPTIONS = createTwoDigitOptions(4, 15);

/** Picks an instant as a date and a time of day in Jakarta. */
export function DateTimeFields({ value, onChange, errorMessage }: DateTimeFieldsProps): ReactNode {
  const { t } = useTranslation(['transfers', 'common']);
  const { formatDate, formatTime, formatDateTime } = useFormat();
  const [openPicker, setOpenPicker] = useState<'date' | 'time' | null>(null);
  const closePicker = (): void => setOpenPicker(null);
  const date = getJakartaDate(value);
  const time = getJakartaTime(value);
  const [hour, minute] = time.split(':');

  return (
    <>
      <PickerField
        label={t('fields.date')}
        icon="calendar-outline"
        placeholder={t('common:chooseDate')}
        valueText={formatDate(value)}
        onPress={() => setOpenPicker('date')}
      />
      <PickerField
        label={t('fields.time')}
        icon="time-outline"
        placeholder={t('fields.time')}
        valueText={`${formatTime(value)} WIB`}
        errorMessage={errorMessage}
        onPress={() => setOpenPicker('time')}
      />
      <CalendarSheet
        isOpen={openPicker === 'date'}
        onClose={closePicker}
        title={t('fields.date')}
        minDate={getServerToday()}
        value={date}
        onSelect={(nextDate) => {
          closePicker();
          onChange(createJakartaInstant(nextDate, time));
        }}
      />
      <Sheet
        isOpen={openPicker === 'time'}
        onClose={closePicker}
        title={t('fields.time')}
        subtitle={formatDateTime(value)}
      >
        <Field label={t('fields.hour')}>
          <Chips
            label={t('fields.hour')}
            layout="fill"
            options={HOUR_OPTIONS}
            value={hour}
            onChange={(nextHour) => onChange(createJakartaInstant(date, `${nextHour}:${minute}`))}
          />
        </Field>
        <Field label={t('fields.minute')}>
          <Chips
            label={t('fields.minute')}
            layout="fill"
            options={MINUTE_OPTIONS}
            value={minute}
            onChange={(nextMinute) => onChange(createJakartaInstant(date, `${hour}:${nextMinute}`))}
          />
        </Field>
        <Button label={t('common:done')} onPress={closePicker} />
      </Sheet>
    </>
  );
}
