import type { DocumentSummary } from '@bekal/core/documents/routes';
import type { ReactNode } from 'react';
import { DocumentUploader } from '@/components/documents/DocumentUploader';
import { UploadedDocumentRow } from '@/components/documents/UploadedDocumentRow';
import { RowCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';

interface StatementUploadsProps {
  documents: DocumentSummary[];
  onAdd: (document: DocumentSummary) => void;
  onRemove: (documentId: string) => void;
}

/** The bank statements attached to an application, and the control that adds more. */
export function StatementUploads({ documents, onAdd, onRemove }: StatementUploadsProps): ReactNode {
  return (
    <Column>
      {documents.length > 0 && (
        <RowCard>
          {documents.map((document) => (
            <UploadedDocumentRow
              key={document.id}
              document={document}
              onRemove={() => onRemove(document.id)}
            />
          ))}
        </RowCard>
      )}
      <DocumentUploader kind="statement" onUploaded={onAdd} />
    </Column>
  );
}
