import {
  addDays,
  getJakartaMonth,
  shiftMonth,
  type CalendarMonth,
} from '@bekal/core/dates/calendar';
import { dateRangeSchema, type DateRange } from '@bekal/core/transfers/inputs';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '@/components/form/FormDateField';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/hooks/use-format';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { getServerToday } from '@/store/connection';

const MONTH_OFFSETS = [-2, -1, 0];

function getMonthRange(month: CalendarMonth): DateRange {
  return { fromDate: `${month}-01`, toDate: addDays(`${shiftMonth(month, 1)}-01`, -1) };
}

export function DateRangeSheet({
  isOpen,
  onClose,
  onApply,
}: {
  isOpen: boolean;
  onClose: () => void;
  onApply: (range: DateRange) => void;
}): ReactNode {
  const { t } = useTranslation('transfers');
  const { formatShortMonth } = useFormat();
  const currentMonth = getJakartaMonth(getServerToday());
  const { control, handleSubmit, reset } = useSchemaForm(dateRangeSchema, {
    defaultValues: getMonthRange(currentMonth),
  });
  const { fromDate, toDate } = useWatch({ control });
  const months = MONTH_OFFSETS.map((offset) => shiftMonth(currentMonth, offset));
  const selectedMonth = months.find((month) => {
    const range = getMonthRange(month);
    return range.fromDate === fromDate && range.toDate === toDate;
  });
  const submit = handleSubmit((range) => {
    onApply(range);
    onClose();
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('history.dates.title')}>
      <Chips
        label={t('history.dates.month')}
        layout="fill"
        options={months.map((value) => ({ value, label: formatShortMonth(value) }))}
        value={selectedMonth}
        onChange={(month) => reset(getMonthRange(month))}
      />
      <FormDateField
        control={control}
        name="fromDate"
        label={t('history.dates.from')}
        maxDate={toDate}
      />
      <FormDateField
        control={control}
        name="toDate"
        label={t('history.dates.to')}
        minDate={fromDate}
      />
      <Button label={t('history.dates.apply')} onPress={() => void submit()} />
    </Sheet>
  );
}
