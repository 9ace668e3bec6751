import type { DocumentSummary } from '@bekal/core/documents/routes';
import { statementRoutes } from '@bekal/core/statements/routes';
import type { ReactNode } from 'react';
import { UploadedDocumentRow } from '@/components/documents/UploadedDocumentRow';
import { RowCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { useApiAction } from '@/hooks/use-api-action';
import { useApiQuery } from '@/hooks/use-api-query';
import { findRefusal } from '@/services/api/problem';
import { showError } from '@/services/toast';
import { StatementCard } from './StatementCard';
import { StatementUploader } from './StatementUploader';

interface StatementUploadsProps {
  documents: DocumentSummary[];
  onAdd: (document: DocumentSummary) => void;
  onRemove: (documentId: string) => void;
}

function AttachedStatement({
  document,
  onRemoved,
}: {
  document: DocumentSummary;
  onRemoved: () => void;
}): ReactNode {
  const params = { id: document.id };
  const { data: statement } = useApiQuery(
    statementRoutes.getStatement,
    { params },
    { savesOffline: false },
  );
  const removal = useApiAction(statementRoutes.removeStatement, {
    onSuccess: onRemoved,
    // A file that is already gone, or that an earlier application keeps, still leaves this one.
    onError: (error) => (findRefusal(error) ? onRemoved() : showError(error)),
  });
  const removeStatement = (): void => removal.run({ params });

  if (statement) return <StatementCard statement={statement} onRemove={removeStatement} />;
  return (
    <RowCard>
      <UploadedDocumentRow document={document} onRemove={removeStatement} />
    </RowCard>
  );
}

/** The bank statements attached to an application, and the control that adds more. */
export function StatementUploads({ documents, onAdd, onRemove }: StatementUploadsProps): ReactNode {
  return (
    <Column>
      {documents.map((document) => (
        <AttachedStatement
          key={document.id}
          document={document}
          onRemoved={() => onRemove(document.id)}
        />
      ))}
      <StatementUploader onAdded={onAdd} />
    </Column>
  );
}
