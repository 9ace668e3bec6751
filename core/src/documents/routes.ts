import { z } from 'zod';
import { ACCESS } from '../api/access';
import type { Routes } from '../api/route';
import { idParamsSchema, idSchema, instantSchema } from '../api/schemas';
import { DOCUMENT_KINDS, UPLOAD_KINDS } from './limits';

export const documentSchema = z.object({
  id: idSchema,
  kind: z.enum(DOCUMENT_KINDS),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  createdAt: instantSchema,
});
export type DocumentSummary = z.output<typeof documentSchema>;

export const documentRoutes = {
  uploadDocument: {
    method: 'POST',
    path: '/documents',
    summary: 'Upload one file; its type is read from its bytes',
    access: ACCESS.customer,
    kind: 'upload',
    query: z.object({ kind: z.enum(UPLOAD_KINDS) }),
    response: documentSchema,
  },
  downloadDocument: {
    method: 'GET',
    path: '/documents/:id',
    summary: "Download a document as its owner or as a reviewer; a reviewer's view is audited",
    access: ACCESS.signedIn,
    kind: 'download',
    params: idParamsSchema,
  },
} as const satisfies Routes;
