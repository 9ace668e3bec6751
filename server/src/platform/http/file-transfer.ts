import type { Readable } from 'node:stream';
import contentDisposition from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { RefusalError } from '../refusal-error';

export interface UploadedFile {
  fileName: string;
  content: Buffer;
}

export interface FileDownload {
  fileName: string;
  mimeType: string;
  content: Buffer | Readable;
}

const MAX_FILE_NAME_LENGTH = 120;

/** The multipart parser reports a malformed or truncated body as an error without a `statusCode`. */
function refuseMalformedBody(error: Error): never {
  throw 'statusCode' in error ? error : new RefusalError('invalid_request');
}

export async function readUploadedFile(request: FastifyRequest): Promise<UploadedFile> {
  const part = await request.file().catch(refuseMalformedBody);
  const content = await part?.toBuffer().catch(refuseMalformedBody);
  if (!part || !content?.length) throw new RefusalError('file_missing');
  const printableName = (part.filename || 'file').replace(/\p{C}/gu, '');
  return { fileName: [...printableName].slice(-MAX_FILE_NAME_LENGTH).join(''), content };
}

export function sendDownload(reply: FastifyReply, download: FileDownload): FastifyReply {
  return reply
    .type(download.mimeType)
    .header('content-disposition', contentDisposition(download.fileName))
    .send(download.content);
}
