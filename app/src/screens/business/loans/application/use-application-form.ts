import {
  applicationInputSchema,
  INVOICE_FIELDS,
  type ApplicationInput,
} from '@bekal/core/loans/inputs';
import { checkApplicationDocuments, checkInvoiceDue } from '@bekal/core/loans/rules';
import type { Refusal } from '@bekal/core/refusals/refusal';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import { useSchemaForm, type SchemaForm } from '@/hooks/use-schema-form';
import { APPLICATION_DRAFT_KEY, listApplicationDocuments } from '@/services/loan-application';
import { getServerToday } from '@/store/connection';

export interface StepProps {
  form: SchemaForm<ApplicationInput>;
}

const OMITTED_INVOICE = Object.fromEntries(INVOICE_FIELDS.map((field) => [field, undefined]));

/** The draft keeps the invoice's answers while a cash loan is chosen; they are neither checked nor sent. */
export function omitUnusedAnswers(values: ApplicationInput): ApplicationInput {
  return values.product === 'invoice' ? values : { ...values, ...OMITTED_INVOICE };
}

const formSchema = z.transform(omitUnusedAnswers).pipe(applicationInputSchema);

function checkRules({
  product = 'cash',
  docs = [],
  invoiceDue,
}: Partial<ApplicationInput>): (Refusal | null)[] {
  return [
    checkApplicationDocuments(product, listApplicationDocuments(docs)),
    product === 'invoice' && invoiceDue ? checkInvoiceDue(invoiceDue, getServerToday()) : null,
  ];
}

export function useApplicationForm(): SchemaForm<ApplicationInput> {
  return useSchemaForm(formSchema, {
    defaultValues: { requestId: generateUuid(), product: 'cash', tenor: 12, purpose: '', docs: [] },
    draftKey: APPLICATION_DRAFT_KEY,
    checkRules,
  });
}
