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
import { addApplicationDocument, listApplicationDocuments } from '@/services/loan-application';
import type { StepProps } from './use-application-form';

export function DocumentsStep({ form: { control, getValues } }: StepProps): ReactNode {
  const { t } = useTranslation(['documents', 'borrowing']);
  const {
    field,
    fieldState: { error },
  } = useController({ control, name: 'docs' });
  const documents = listApplicationDocuments(field.value);
  const invoice = documents.find(({ kind }) => kind === 'invoice');
  const isInvoiceError = error?.type === 'invoice_document_required';

  const listOtherIds = (documentId: string): string[] =>
    getValues('docs').filter((id) => id !== documentId);
  const removeDocument = (documentId: string): void => field.onChange(listOtherIds(documentId));

  function addDocument(document: DocumentSummary): void {
    addApplicationDocument(document);
    field.onChange([...listOtherIds(document.id), document.id]);
  }

  return (
    <>
      {getValues('product') === 'invoice' && (
        <Field label={t('invoice.label')} errorMessage={isInvoiceError ? error.message : undefined}>
          {invoice ? (
            <RowCard>
              <UploadedDocumentRow document={invoice} onRemove={() => removeDocument(invoice.id)} />
            </RowCard>
          ) : (
            <DocumentUploader kind="invoice" onUploaded={addDocument} />
          )}
        </Field>
      )}
      <Field
        label={t('statement.label')}
        errorMessage={isInvoiceError ? undefined : error?.message}
      >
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
