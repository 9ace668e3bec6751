import type { DocumentSummary } from '@bekal/core/documents/routes';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DocumentUploader } from '@/components/documents/DocumentUploader';
import { UploadedDocumentRow } from '@/components/documents/UploadedDocumentRow';
import { StatementUploads } from '@/components/statements/StatementUploads';
import { RowCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Field } from '@/components/ui/TextField';
import { useFormat } from '@/hooks/use-format';
import {
  addApplicationDocument,
  listApplicationDocuments,
  type ApplicationDocument,
} from '@/services/loan-application';
import type { StepProps } from './use-application-form';

const MISSING_INVOICE_CODE = 'invoice_document_required';

export function DocumentsStep({ form: { control, getValues } }: StepProps): ReactNode {
  const { t } = useTranslation(['documents', 'borrowing']);
  const { formatRefusal } = useFormat();
  const {
    field,
    fieldState: { error },
  } = useController({ control, name: 'docs' });
  const documents = listApplicationDocuments(field.value);
  const invoice = documents.find(
    (document): document is DocumentSummary => document.kind === 'invoice',
  );
  // Both kinds share one field and so one error, but each missing kind must say so.
  const invoiceError =
    error && !invoice ? formatRefusal({ code: MISSING_INVOICE_CODE }) : undefined;
  const statementError = error?.type === MISSING_INVOICE_CODE ? undefined : error?.message;

  const listOtherIds = (documentId: string): string[] =>
    getValues('docs').filter((id) => id !== documentId);
  const removeDocument = (documentId: string): void => field.onChange(listOtherIds(documentId));

  function addDocument(document: ApplicationDocument): void {
    addApplicationDocument(document);
    field.onChange([...listOtherIds(document.id), document.id]);
  }

  return (
    <>
      {getValues('product') === 'invoice' && (
        <Field label={t('invoice.label')} errorMessage={invoiceError}>
          {invoice ? (
            <RowCard>
              <UploadedDocumentRow document={invoice} onRemove={() => removeDocument(invoice.id)} />
            </RowCard>
          ) : (
            <DocumentUploader kind="invoice" onUploaded={addDocument} />
          )}
        </Field>
      )}
      <Field label={t('statement.label')} errorMessage={statementError}>
        <StatementUploads
          documents={documents.filter(({ kind }) => kind === 'statement')}
          onAdd={addDocument}
          onRemove={removeDocument}
        />
      </Field>
      <Notice icon="lock-closed" message={t('borrowing:application.documentPrivacy')} />
    </>
  );
}
