import type { DocumentSummary } from '@bekal/core/documents/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';

export function UploadedDocumentRow({
  document: { fileName },
  onRemove,
}: {
  document: DocumentSummary;
  onRemove: () => void;
}): ReactNode {
  const { t } = useTranslation('documents');
  return (
    <ListRow
      icon="document-text"
      tone="good"
      title={fileName}
      subtitle={t('uploaded')}
      trailing={
        <IconButton label={t('remove', { fileName })} icon="trash-outline" onPress={onRemove} />
      }
    />
  );
}
