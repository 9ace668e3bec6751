import type { LoanTerms } from '@bekal/core/loans/simulation';
import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormAmountField } from '@/components/form/FormAmountField';
import { FormPercentField } from '@/components/form/FormPercentField';
import { Column, Row } from '@/components/ui/Layout';

/** The four editable terms, for any form whose values include them. */
export function TermsFields<Values extends Partial<LoanTerms>, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  const { t } = useTranslation('loans');
  return (
    <>
      <Row align="flex-start">
        {(['annualRate', 'originationRate'] as const).map((name) => (
          <Column key={name} fills>
            <FormPercentField
              control={control}
              name={name as FieldPath<Values>}
              label={t(`terms.${name}`)}
            />
          </Column>
        ))}
      </Row>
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
