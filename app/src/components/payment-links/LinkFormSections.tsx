import { RECURRENCES } from '@bekal/core/dates/recurrence';
import { MIN_LINK_AMOUNT } from '@bekal/core/payment-links/limits';
import {
  PAYMENT_METHOD_NAMES,
  PAYMENT_METHODS,
  type PaymentMethod,
} from '@bekal/core/payment-links/methods';
import type { NewLinkInput, NewLinkValues } from '@bekal/core/payment-links/routes';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormAmountField } from '@/components/form/FormAmountField';
import { FormChips } from '@/components/form/FormChips';
import { FormDateField } from '@/components/form/FormDateField';
import { FormTextField } from '@/components/form/FormTextField';
import { Card, RowCard } from '@/components/ui/Card';
import { Field } from '@/components/ui/TextField';
import { SwitchRow } from '@/components/ui/Toggles';
import { useLanguage } from '@/hooks/use-format';
import type { SchemaForm } from '@/hooks/use-schema-form';
import { getServerToday } from '@/store/connection';
import { METHOD_APPEARANCE } from './appearance';

type SectionProps = Pick<SchemaForm<NewLinkValues, NewLinkInput>, 'control'>;

export function BillingSection({ control }: SectionProps): ReactNode {
  const { t } = useTranslation(['paymentLinks', 'common']);
  return (
    <Card>
      <FormAmountField
        control={control}
        name="amount"
        label={t('common:amount')}
        hint={t('form.amountHint', { minAmount: MIN_LINK_AMOUNT })}
        isLarge
      />
      <FormTextField
        control={control}
        name="description"
        label={t('fields.description')}
        placeholder={t('form.descriptionPlaceholder')}
        multiline
      />
    </Card>
  );
}

export function CustomerSection({ control }: SectionProps): ReactNode {
  const { t } = useTranslation('paymentLinks');
  return (
    <Card>
      <FormTextField
        control={control}
        name="customerName"
        label={t('fields.customerName')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="customerEmail"
        label={t('fields.customerEmail')}
        hint={t('form.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </Card>
  );
}

export function ScheduleSection({ control }: SectionProps): ReactNode {
  const { t } = useTranslation(['paymentLinks', 'common']);
  const [dueDate, recurrence] = useWatch({ control, name: ['dueDate', 'recurrence'] });
  const options = RECURRENCES.map((value) => ({ value, label: t(`common:recurrences.${value}`) }));
  return (
    <Card>
      <FormDateField
        control={control}
        name="dueDate"
        label={t('fields.dueDate')}
        hint={t('form.dueDateHint')}
        minDate={getServerToday()}
      />
      <FormChips
        control={control}
        name="recurrence"
        label={t('fields.recurrence')}
        options={options}
      />
      {recurrence !== 'none' && (
        <FormDateField
          control={control}
          name="endDate"
          label={t('fields.endDate')}
          hint={t('form.endDateHint')}
          minDate={dueDate}
        />
      )}
    </Card>
  );
}

export function MethodsSection({ control }: SectionProps): ReactNode {
  const { t } = useTranslation('paymentLinks');
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name: 'methods' });

  function toggleMethod(method: PaymentMethod, isAllowed: boolean): void {
    const otherMethods = field.value.filter((other) => other !== method);
    field.onChange(isAllowed ? [...otherMethods, method] : otherMethods);
    field.onBlur();
  }

  return (
    <Field label={t('fields.methods')} errorMessage={fieldState.error?.message}>
      <RowCard>
        {PAYMENT_METHODS.map((method) => (
          <SwitchRow
            key={method}
            {...METHOD_APPEARANCE[method]}
            title={PAYMENT_METHOD_NAMES[method][language]}
            isChecked={field.value.includes(method)}
            onChange={(isAllowed) => toggleMethod(method, isAllowed)}
          />
        ))}
      </RowCard>
    </Field>
  );
}
