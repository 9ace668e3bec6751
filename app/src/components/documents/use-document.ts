import { MAX_FILE_BYTES, type UploadKind } from '@bekal/core/documents/limits';
import { documentRoutes, type DocumentSummary } from '@bekal/core/documents/routes';
import { createRefusalBody } from '@bekal/core/refusals/refusal';
import { useQuery } from '@tanstack/react-query';
import type { ApiQuery } from '@/hooks/use-api-query';
import { useLanguage } from '@/hooks/use-format';
import { ApiError } from '@/services/api/problem';
import type { DownloadedFile, PickedFile } from '@/services/device/device';
import { useServices } from '@/services/services';

type UploadFunction = (
  file: PickedFile,
  onProgress: (fraction: number) => void,
) => Promise<DocumentSummary>;

/** The result refuses an oversized file at once, without sending it. */
export function useDocumentUpload(kind: UploadKind): UploadFunction {
  const { api, device } = useServices();
  const language = useLanguage();
  return async (file, onProgress) => {
    if ((file.sizeBytes ?? 0) > MAX_FILE_BYTES) {
      throw new ApiError({
        type: 'refusal',
        refusal: createRefusalBody({ code: 'file_too_large' }, language),
      });
    }
    return api.uploadFile(
      documentRoutes.uploadDocument,
      { query: { kind } },
      await device.files.createUploadBody(file),
      onProgress,
    );
  };
}

/** Downloads a document into memory, once: documents never change, and a reviewer's views are audited. */
export function useDocumentFile(id: string, fileName: string): ApiQuery<DownloadedFile> {
  const { api } = useServices();
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    queryKey: [documentRoutes.downloadDocument.path, id],
    queryFn: () => api.downloadFile(documentRoutes.downloadDocument, { params: { id } }, fileName),
    staleTime: 'static',
    gcTime: 0,
  });
  return { data, error, updatedAtMs: dataUpdatedAt, refetch };
}
