import { termsSchema } from '@bekal/core/loans/inputs';
import type { ReviewedLoan } from '@bekal/core/loans/review-routes';
import { checkTerms } from '@bekal/core/loans/rules';
import { simulateLoan, type LoanSimulation, type LoanTerms } from '@bekal/core/loans/simulation';
import type { Refusal } from '@bekal/core/refusals/refusal';
import { useWatch } from 'react-hook-form';
import { useSchemaForm, type SchemaForm } from '@/hooks/use-schema-form';

export interface TermsForm {
  form: SchemaForm<LoanTerms>;
  isEditable: boolean;
  /** Of the typed terms while `isEditable`, and of the loan's own otherwise. Null for incomplete terms. */
  simulation: LoanSimulation | null;
}

function checkTypedTerms(loan: ReviewedLoan, values: Partial<LoanTerms>): Refusal | null {
  const terms = termsSchema.safeParse(values).data;
  const refusal = terms ? checkTerms({ ...loan, ...terms }) : null;
  // This form has no `amount` field, so fees above the amount are reported at the admin fee.
  return refusal?.field === 'amount' ? { ...refusal, field: 'adminFee' } : refusal;
}

export function useTermsForm(loan: ReviewedLoan): TermsForm {
  const isEditable = loan.status === 'review' && loan.product !== 'salary';
  const form = useSchemaForm(termsSchema, {
    defaultValues: loan.requestedTerms,
    draftKey: `loanTerms:${loan.id}`,
    validatesWhileTyping: true,
    checkRules: (values) => [checkTypedTerms(loan, values)],
  });
  const typedValues = useWatch({ control: form.control });
  const terms = isEditable ? termsSchema.safeParse(typedValues).data : loan;
  return { form, isEditable, simulation: terms ? simulateLoan({ ...loan, ...terms }) : null };
}
