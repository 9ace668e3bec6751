import type { DocumentKind } from '@bekal/core/documents/limits';
import type { DocumentSummary } from '@bekal/core/documents/routes';
import type { DatabaseContext, DataContext } from '../../platform/context';
import { decryptData, encryptData } from '../../platform/crypto';
import { generateId } from '../../platform/ids';
import { RefusalError, requireFound } from '../../platform/refusal-error';

export interface DocumentFile {
  ownerId: string;
  kind: DocumentKind;
  fileName: string;
  mimeType: string;
  content: Buffer;
}

export const DOCUMENT_SUMMARY_COLUMNS = [
  'id',
  'kind',
  'fileName',
  'mimeType',
  'sizeBytes',
  'createdAt',
] as const;

export function storeDocument(
  { db, clock, settings }: DataContext,
  { content, ...metadata }: DocumentFile,
): Promise<DocumentSummary> {
  return db
    .insertInto('documents')
    .values({
      ...metadata,
      id: generateId(),
      sizeBytes: content.length,
      encryptedContent: encryptData(settings.encryptionKey, content),
      createdAt: clock.getNow(),
    })
    .returning(DOCUMENT_SUMMARY_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Decrypts a document. The caller checks that the user may see it. */
export async function readDocument(
  { db, settings }: DataContext,
  documentId: string,
): Promise<DocumentFile> {
  const { encryptedContent, ...metadata } = requireFound(
    await db.selectFrom('documents').selectAll().where('id', '=', documentId).executeTakeFirst(),
  );
  return { ...metadata, content: decryptData(settings.encryptionKey, encryptedContent) };
}

/** Refuses unless `ownerId` owns every one of `documentIds`. */
export async function getOwnedDocuments(
  { db }: DatabaseContext,
  ownerId: string,
  documentIds: string[],
): Promise<DocumentSummary[]> {
  const documents = await db
    .selectFrom('documents')
    .select(DOCUMENT_SUMMARY_COLUMNS)
    .where('ownerId', '=', ownerId)
    .where((where) => where('id', '=', where.fn.any(where.val(documentIds))))
    .orderBy('id')
    .execute();
  if (documents.length !== new Set(documentIds).size) throw new RefusalError('document_not_found');
  return documents;
}
