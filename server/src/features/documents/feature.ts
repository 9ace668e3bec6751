import { documentRoutes } from '@bekal/core/documents/routes';
import { implementRoute, type Feature } from '../../feature';
import { downloadDocument, uploadDocument } from './file-access';

export const documentsFeature: Feature = {
  routes: [
    implementRoute(documentRoutes.uploadDocument, ({ context, user, query, file }) =>
      uploadDocument(context, user.id, query.kind, file),
    ),
    implementRoute(documentRoutes.downloadDocument, ({ context, user, params }) =>
      downloadDocument(context, user, params.id),
    ),
  ],
};
