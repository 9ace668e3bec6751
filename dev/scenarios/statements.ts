import { documentRoutes } from '@bekal/core/documents/routes';
import { statementRoutes } from '@bekal/core/statements/routes';
import type { UploadedFile } from '@bekal/server/platform/http/file-transfer';
import type { TestUser } from './users';

/** Uploads a bank statement and has it read, as the app does. Returns its document id. */
export async function uploadStatement(owner: TestUser, file: UploadedFile): Promise<string> {
  const document = await owner.callRoute(documentRoutes.uploadDocument, {
    query: { kind: 'statement' },
    file,
  });
  await owner.callRoute(statementRoutes.readStatement, { params: { id: document.id }, body: {} });
  return document.id;
}
