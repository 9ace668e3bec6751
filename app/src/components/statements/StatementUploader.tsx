import type { DocumentSummary } from '@bekal/core/documents/routes';
import { statementRoutes } from '@bekal/core/statements/routes';
import type { ReactNode } from 'react';
import { DocumentUploader } from '@/components/documents/DocumentUploader';
import { useServices } from '@/services/services';
import { showError } from '@/services/toast';

/** Uploads statements and has each one read. A file is added even if the request to read it fails. */
export function StatementUploader({
  onAdded,
}: {
  onAdded: (document: DocumentSummary) => unknown;
}): ReactNode {
  const { api } = useServices();

  async function readUpload(document: DocumentSummary): Promise<void> {
    await api
      .callRoute(statementRoutes.readStatement, { params: { id: document.id }, body: {} })
      .catch(showError);
    await onAdded(document);
  }

  return <DocumentUploader kind="statement" onUploaded={readUpload} />;
}
