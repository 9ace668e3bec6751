import { getJakartaDate, type Instant } from '@bekal/core/dates/calendar';
import { RECURRENCES, type Recurrence } from '@bekal/core/dates/recurrence';
import type { TransferTerms, TransferTermsInput } from '@bekal/core/transfers/inputs';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '@/components/form/FormDateField';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/TextField';
import type { SchemaForm } from '@/hooks/use-schema-form';
import { DateTimeFields } from './DateTimeFields';
import { getDefaultEndDate, getDefaultScheduledAt } from './schedule-defaults';

export type TermsForm = SchemaForm<TransferTermsInput, TransferTerms>;

export function ScheduleFields({
  form: { control, trigger },
  canSendNow,
}: {
  form: TermsForm;
  canSendNow: boolean;
}): ReactNode {
  const { t } = useTranslation(['transfers', 'common']);
  const {
    field: { value: scheduledAt, onChange: setScheduledAt },
    fieldState,
  } = useController({ control, name: 'scheduledAt' });
  const { value: recurrence, onChange: setRecurrence } = useController({
    control,
    name: 'recurrence',
  }).field;
  const { value: endDate, onChange: setEndDate } = useController({
    control,
    name: 'endDate',
  }).field;

  function changeRecurrence(nextRecurrence: Recurrence): void {
    const repeats = scheduledAt && nextRecurrence !== 'none';
    setRecurrence(nextRecurrence);
    setEndDate(repeats ? (endDate ?? getDefaultEndDate(scheduledAt)) : null);
  }

  function changeScheduledAt(instant: Instant | null): void {
    setScheduledAt(instant);
    if (!instant) changeRecurrence('none');
    void trigger(['scheduledAt', 'endDate']);
  }

  return (
    <Card>
      {canSendNow && (
        <Field label={t('fields.when')}>
          <Chips
            label={t('fields.when')}
            layout="fill"
            options={[
              { value: false, label: t('now') },
              { value: true, label: t('later') },
            ]}
            value={Boolean(scheduledAt)}
            onChange={(isLater) =>
              changeScheduledAt(isLater ? (scheduledAt ?? getDefaultScheduledAt()) : null)
            }
          />
        </Field>
      )}
      {scheduledAt && (
        <>
          <DateTimeFields
            value={scheduledAt}
            onChange={changeScheduledAt}
            errorMessage={fieldState.error?.message}
          />
          <Field label={t('fields.repeat')}>
            <Chips
              label={t('fields.repeat')}
              layout="fill"
              options={RECURRENCES.map((value) => ({
                value,
                label: t(`common:recurrences.${value}`),
              }))}
              value={recurrence}
              onChange={changeRecurrence}
            />
          </Field>
          {recurrence !== 'none' && (
            <FormDateField
              control={control}
              name="endDate"
              label={t('fields.endDate')}
              minDate={getJakartaDate(scheduledAt)}
            />
          )}
        </>
      )}
    </Card>
  );
}
