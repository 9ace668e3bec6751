import { TERM_FIELDS } from '@bekal/core/loans/inputs';
import { MAX_LOAN_AMOUNT, MIN_LOAN_AMOUNTS } from '@bekal/core/loans/limits';
import {
  checkAmountLimits,
  findNearestValidAmount,
  getMaxAmount,
  suggestInvoiceTenor,
} from '@bekal/core/loans/rules';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormAmountField } from '@/components/form/FormAmountField';
import { FormTextField } from '@/components/form/FormTextField';
import { FormTenorField } from '@/components/loans/FormTenorField';
import { TermsFields } from '@/components/loans/TermsFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/hooks/use-format';
import { getServerToday } from '@/store/connection';
import { useMaxAdvanceHint } from './InvoiceStep';
import type { StepProps } from './use-application-form';

const OMITTED_TERMS = Object.fromEntries(TERM_FIELDS.map((field) => [field, undefined]));

function AmountField({ form }: StepProps): ReactNode {
  const { t } = useTranslation(['borrowing', 'common']);
  const { formatRefusal } = useFormat();
  const { control } = form;
  const [product, amount, invoiceValue] = useWatch({
    control,
    name: ['product', 'amount', 'invoiceValue'],
  });
  const { errors } = useFormState({ control, name: 'amount' });
  const maxAdvanceHint = useMaxAdvanceHint(form);
  const request = typeof amount === 'number' ? { product, amount, invoiceValue } : null;
  // More digits cannot correct an amount above the maximum, so that error shows while typing.
  const excessRefusal =
    request && amount > getMaxAmount(request) ? checkAmountLimits(request) : null;
  const nearestAmount =
    request && (excessRefusal ?? errors.amount) ? findNearestValidAmount(request) : null;
  const suggestedAmount =
    product === 'invoice' && !amount
      ? findNearestValidAmount({ product, invoiceValue, amount: MAX_LOAN_AMOUNT })
      : nearestAmount;
  return (
    <>
      <FormAmountField
        control={control}
        name="amount"
        label={t('common:amount')}
        hint={
          product === 'invoice'
            ? maxAdvanceHint
            : t('application.amountRange', {
                minAmount: MIN_LOAN_AMOUNTS.cash,
                maxAmount: MAX_LOAN_AMOUNT,
              })
        }
        errorMessage={excessRefusal ? formatRefusal(excessRefusal) : undefined}
        isLarge
      />
      {suggestedAmount !== null && suggestedAmount !== amount && (
        <Button
          variant="outline"
          isCompact
          label={t('application.useAmount', { amount: suggestedAmount })}
          onPress={() => form.setValue('amount', suggestedAmount, { shouldValidate: true })}
        />
      )}
    </>
  );
}

function TenorSuggestion({ form: { control, setValue } }: StepProps): ReactNode {
  const { t } = useTranslation('borrowing');
  const [product, tenor, invoiceDue] = useWatch({
    control,
    name: ['product', 'tenor', 'invoiceDue'],
  });
  if (product !== 'invoice' || !invoiceDue) return null;
  const count = suggestInvoiceTenor(invoiceDue, getServerToday());
  const message = t('application.suggestedTenor', { count, invoiceDue });
  if (count === tenor) return <Notice tone="good" message={message} />;
  return (
    <Notice
      tone="info"
      message={message}
      action={{ label: t('application.useTenor'), onPress: () => setValue('tenor', count) }}
    />
  );
}

/** Terms carried over from the simulator stay editable, since a new amount or tenor can invalidate them. */
function AdjustedTerms({ form: { control, getValues, reset } }: StepProps): ReactNode {
  const { t } = useTranslation('borrowing');
  if (useWatch({ control }).annualRate === undefined) return null;
  return (
    <Card>
      <Section
        title={t('application.adjustedTerms')}
        action={{
          label: t('simulator.resetTerms'),
          onPress: () => reset({ ...getValues(), ...OMITTED_TERMS }),
        }}
      />
      <TermsFields control={control} />
    </Card>
  );
}

export function LoanStep({ form }: StepProps): ReactNode {
  const { t } = useTranslation(['borrowing', 'loans']);
  return (
    <>
      <Card>
        <AmountField form={form} />
        <FormTenorField control={form.control} name="tenor" label={t('loans:tenor')} />
        <TenorSuggestion form={form} />
      </Card>
      <FormTextField
        control={form.control}
        name="purpose"
        label={t('loans:purpose')}
        hint={t('application.purposeHint')}
        placeholder={t('application.purposePlaceholder')}
        multiline
      />
      <AdjustedTerms form={form} />
    </>
  );
}
