import { HOUR_MS } from '@bekal/core/dates/calendar';
import { ACCEPTED_MIME_TYPES, CSV_TYPE, type UploadKind } from '@bekal/core/documents/limits';
import type { DocumentSummary } from '@bekal/core/documents/routes';
import type { RefusalCode } from '@bekal/core/refusals/catalog';
import { fileTypeFromBuffer } from 'file-type';
import type { DataContext } from '../../platform/context';
import type { FileDownload, UploadedFile } from '../../platform/http/file-transfer';
import type { SessionUser } from '../../platform/http/session-user';
import { enforceRateLimit, type RateLimit } from '../../platform/rate-limit';
import { RefusalError } from '../../platform/refusal-error';
import { recordAuditEvent } from '../audit/audit-trail';
import { getUser } from '../users/users';
import { readDocument, storeDocument } from './storage';

const UPLOAD_LIMIT: RateLimit = { name: 'upload', maxRequests: 60, windowMs: HOUR_MS };

const UNSUPPORTED_TYPE_CODES: Record<UploadKind, RefusalCode> = {
  id_photo: 'photo_type_unsupported',
  selfie: 'photo_type_unsupported',
  statement: 'statement_type_unsupported',
  invoice: 'invoice_type_unsupported',
};

/** Their two-byte signatures also begin text: a UTF-16 byte order mark, and the letters `BM`. */
const TEXT_LIKE_SIGNATURE_TYPES = ['audio/mpeg', 'image/bmp'];

/** CSV has no signature, so it is the type of whatever matches no binary format. */
export async function detectMimeType(content: Buffer): Promise<string> {
  const mimeType = (await fileTypeFromBuffer(content))?.mime;
  return !mimeType || TEXT_LIKE_SIGNATURE_TYPES.includes(mimeType) ? CSV_TYPE : mimeType;
}

export async function uploadDocument(
  context: DataContext,
  ownerId: string,
  kind: UploadKind,
  file: UploadedFile,
): Promise<DocumentSummary> {
  await enforceRateLimit(context, UPLOAD_LIMIT, ownerId);
  const mimeType = await detectMimeType(file.content);
  if (!ACCEPTED_MIME_TYPES[kind].includes(mimeType))
    throw new RefusalError(UNSUPPORTED_TYPE_CODES[kind]);
  return storeDocument(context, { ...file, ownerId, kind, mimeType });
}

export async function downloadDocument(
  context: DataContext,
  user: SessionUser,
  documentId: string,
): Promise<FileDownload> {
  const document = await readDocument(context, documentId);
  if (document.ownerId === user.id) return document;
  if (user.role !== 'reviewer') throw new RefusalError('not_found');

  const owner = await getUser(context, document.ownerId);
  await recordAuditEvent(context, {
    action: 'document_viewed',
    actorId: user.id,
    subjectId: owner.id,
    subjectName: owner.name ?? document.fileName,
    details: { kind: document.kind, fileName: document.fileName },
  });
  return document;
}
