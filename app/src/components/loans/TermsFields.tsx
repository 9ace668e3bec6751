import type { LoanTerms } from '@bekal/core/loans/simulation';
import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormAmountField } from '@/components/form/FormAmountField';
import { FormPercentField } from '@/components/form/FormPercentField';

/** The four editable terms, for any form whose values include them. */
export function TermsFields<Values extends Partial<LoanTerms>, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  const { t } = useTranslation('loans');
  return (
    <>
      {(['annualRate', 'originationRate'] as const).map((name) => (
        <FormPercentField
          key={name}
          control={control}
          name={name as FieldPath<Values>}
          label={t(`terms.${name}`)}
        />
      ))}
      {(['adminFee', 'insurance'] as const).map((name) => (
        <FormAmountField
          key={name}
          control={control}
          name={name as FieldPath<Values>}
          label={t(`terms.${name}`)}
        />
      ))}
    </>
  );
}
