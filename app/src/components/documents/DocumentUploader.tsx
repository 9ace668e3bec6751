import { PDF_TYPE } from '@bekal/core/documents/limits';
import type { DocumentSummary } from '@bekal/core/documents/routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { describeError } from '@/i18n/errors';
import type { PickedFile } from '@/services/device/device';
import { useServices } from '@/services/services';
import { showError } from '@/services/toast';
import { UploadArea } from './UploadArea';
import { useDocumentUpload } from './use-document';

interface PendingUpload {
  file: PickedFile;
  progress: number;
  errorMessage?: string;
}

interface DocumentUploaderProps {
  kind: 'statement' | 'invoice';
  /** The file stays listed as in progress until a returned promise settles. */
  onUploaded: (document: DocumentSummary) => Promise<void> | void;
}

// Phones label CSV files with many different types, so statements are not filtered by type here.
const PICKER_TYPES = { statement: ['*/*'], invoice: [PDF_TYPE] };

/** Picks files and uploads them, with progress, retry and removal. The caller lists the finished ones. */
export function DocumentUploader({ kind, onUploaded }: DocumentUploaderProps): ReactNode {
  const { files } = useServices().device;
  const { t } = useTranslation(['documents', 'statements']);
  const uploadDocument = useDocumentUpload(kind);
  const [uploads, setUploads] = useState<PendingUpload[]>([]);

  const replaceUpload = (next: PendingUpload): void =>
    setUploads((current) => current.map((upload) => (upload.file === next.file ? next : upload)));

  function removeUpload(file: PickedFile): void {
    setUploads((current) => current.filter((upload) => upload.file !== file));
    files.deleteCachedFile(file.uri);
  }

  async function startUpload(file: PickedFile): Promise<void> {
    replaceUpload({ file, progress: 0 });
    try {
      const document = await uploadDocument(file, (progress) => replaceUpload({ file, progress }));
      replaceUpload({ file, progress: 1 });
      await onUploaded(document);
      removeUpload(file);
    } catch (error) {
      replaceUpload({ file, progress: 0, errorMessage: describeError(error) });
    }
  }

  async function addFiles(): Promise<void> {
    const pickedFiles = await files.pickDocuments(PICKER_TYPES[kind], kind === 'statement');
    setUploads((current) => [...current, ...pickedFiles.map((file) => ({ file, progress: 0 }))]);
    for (const file of pickedFiles) await startUpload(file);
  }

  function renderUpload({ file, progress, errorMessage }: PendingUpload): ReactNode {
    const { uri, fileName } = file;
    if (!errorMessage)
      return (
        <ListRow
          key={uri}
          icon="cloud-upload"
          tone="info"
          title={fileName}
          subtitle={
            kind === 'statement' && progress === 1
              ? t('statements:reading')
              : t('uploading', { percentage: Math.round(progress * 100) })
          }
        />
      );
    const actions = (
      <Row gap="none">
        <IconButton
          label={t('retry', { fileName })}
          icon="refresh"
          needsConnection
          onPress={() => void startUpload(file)}
        />
        <IconButton
          label={t('remove', { fileName })}
          icon="trash-outline"
          onPress={() => removeUpload(file)}
        />
      </Row>
    );
    return (
      <ListRow
        key={uri}
        icon="alert-circle"
        tone="bad"
        title={fileName}
        subtitle={errorMessage}
        trailing={actions}
      />
    );
  }

  return (
    <Column>
      {uploads.length > 0 && <RowCard>{uploads.map(renderUpload)}</RowCard>}
      <UploadArea
        label={t(`${kind}.add`)}
        hint={t(`${kind}.hint`)}
        icon="cloud-upload"
        onPress={() => void addFiles().catch(showError)}
      />
    </Column>
  );
}
