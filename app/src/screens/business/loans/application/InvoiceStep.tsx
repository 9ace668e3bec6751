import { addDays } from '@bekal/core/dates/calendar';
import { MAX_INVOICE_ADVANCE_RATE } from '@bekal/core/loans/limits';
import { getMaxAmount, suggestInvoiceTenor } from '@bekal/core/loans/rules';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormAmountField } from '@/components/form/FormAmountField';
import { FormDateField } from '@/components/form/FormDateField';
import { FormTextField } from '@/components/form/FormTextField';
import { getServerToday } from '@/store/connection';
import type { StepProps } from './use-application-form';

/** Says how much the typed invoice value allows. */
export function useMaxAdvanceHint({ control }: StepProps['form']): string {
  const { t } = useTranslation('borrowing');
  const invoiceValue = useWatch({ control, name: 'invoiceValue' });
  return typeof invoiceValue === 'number'
    ? t('application.maxAdvance', { amount: getMaxAmount({ product: 'invoice', invoiceValue }) })
    : t('application.maxAdvanceRate', { maxRate: MAX_INVOICE_ADVANCE_RATE });
}

/** The tenor follows the due date until there is an amount, since the two are chosen together. */
function useSuggestedTenor({ control, getValues, setValue }: StepProps['form']): void {
  const invoiceDue = useWatch({ control, name: 'invoiceDue' });
  useEffect(() => {
    if (invoiceDue && !getValues('amount'))
      setValue('tenor', suggestInvoiceTenor(invoiceDue, getServerToday()));
  }, [invoiceDue, getValues, setValue]);
}

export function InvoiceStep({ form }: StepProps): ReactNode {
  const { t } = useTranslation('loans');
  const { control } = form;
  const maxAdvanceHint = useMaxAdvanceHint(form);
  useSuggestedTenor(form);
  return (
    <>
      <FormAmountField
        control={control}
        name="invoiceValue"
        label={t('invoice.invoiceValue')}
        hint={maxAdvanceHint}
        isLarge
      />
      <FormTextField
        control={control}
        name="clientName"
        label={t('invoice.clientName')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="invoiceNo"
        label={t('invoice.invoiceNo')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormDateField
        control={control}
        name="invoiceDue"
        label={t('invoice.invoiceDue')}
        minDate={addDays(getServerToday(), 1)}
      />
    </>
  );
}
