import type { LoanTerms } from '@bekal/core/loans/simulation';
import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormAmountField } from '@/components/form/FormAmountField';
import { FormPercentField } from '@/components/form/FormPercentField';
import { Column, Row } from '@/components/ui/Layout';

export const RATE_NAMES = ['annualRate', 'originationRate'] as const;
export const FEE_NAMES = ['adminFee', 'insurance'] as const;
const MIN_FEE_FIELD_WIDTH = 148;

/**
 * The four editable terms, for any form whose values include them. They are two to a row, so that
 * the figures stay in view above a phone's keyboard.
 */
export function TermsFields<Values extends Partial<LoanTerms>, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  const { t } = useTranslation('loans');
  return (
    <>
      <Row gap="small" align="flex-start">
        {RATE_NAMES.map((name) => (
          <Column key={name} fills>
            <FormPercentField
              control={control}
              name={name as FieldPath<Values>}
              label={t(`terms.${name}`)}
            />
          </Column>
        ))}
      </Row>
      <Row wraps gap="small" align="flex-start">
        {FEE_NAMES.map((name) => (
          <Column key={name} basis={MIN_FEE_FIELD_WIDTH}>
            <FormAmountField
              control={control}
              name={name as FieldPath<Values>}
              label={t(`terms.${name}`)}
            />
          </Column>
        ))}
      </Row>
    </>
  );
}
