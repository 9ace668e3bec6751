import { documentRoutes } from '@bekal/core/documents/routes';
import type { UploadedFile } from '@bekal/server/platform/http/file-transfer';
import type { TestUser } from './users';

/** Uploads a bank statement as the app does. Returns its document id. */
export async function uploadStatement(owner: TestUser, file: UploadedFile): Promise<string> {
  const document = await owner.callRoute(documentRoutes.uploadDocument, {
    query: { kind: 'statement' },
    file,
  });
  return document.id;
}
