import type { DocumentSummary } from '@bekal/core/documents/routes';

declare module '../../platform/database/tables' {
  interface Tables {
    documents: DocumentSummary & { ownerId: string; encryptedContent: Buffer };
  }
}
