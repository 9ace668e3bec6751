import { PDF_TYPE } from '@bekal/core/documents/limits';
import { documentRoutes, type DocumentSummary } from '@bekal/core/documents/routes';
import type { ReviewedLoan } from '@bekal/core/loans/review-routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDocumentFile } from '@/components/documents/use-document';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { RADII } from '@/constants/theme';
import { useFileShare } from '@/hooks/use-api-action';
import { useServices } from '@/services/services';
import { EnlargedPhoto } from '../EnlargedPhoto';

interface DocumentProps {
  document: Pick<DocumentSummary, 'id' | 'kind' | 'fileName' | 'mimeType'>;
}

const PDF_HEIGHT = 620;

function PdfPreview({ document }: DocumentProps): ReactNode {
  const { PdfViewer } = useServices().device;
  const query = useDocumentFile(document.id, document.fileName);
  if (!query.data) return <QueryFallback query={query} skeletonHeights={[PDF_HEIGHT]} />;
  return <View style={styles.pdf}>{PdfViewer && <PdfViewer file={query.data} />}</View>;
}

function DocumentRow({
  document,
  actionLabel,
  onPress,
}: DocumentProps & { actionLabel: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation('documents');
  return (
    <ListRow
      icon="document"
      tone="info"
      title={document.fileName}
      subtitle={t(`kinds.${document.kind}`)}
      value={actionLabel}
      valueColor="good"
      onPress={onPress}
    />
  );
}

function InlineDocument({ document }: DocumentProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const preview =
    document.mimeType === PDF_TYPE ? (
      <PdfPreview document={document} />
    ) : (
      <EnlargedPhoto id={document.id} label={document.fileName} />
    );
  return (
    <>
      <DocumentRow
        document={document}
        actionLabel={t(isOpen ? 'close' : 'open')}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && preview}
    </>
  );
}

function ExternalDocument({
  document,
  actionLabel,
}: DocumentProps & { actionLabel: string }): ReactNode {
  const { t } = useTranslation();
  const share = useFileShare(documentRoutes.downloadDocument);

  function shareDocument(): void {
    if (!share.isPending) share.run({ params: { id: document.id }, fileName: document.fileName });
  }

  return (
    <DocumentRow
      document={document}
      actionLabel={share.isPending ? t('loading') : actionLabel}
      onPress={shareDocument}
    />
  );
}

/** A browser shows PDFs and photos in place and downloads the rest. A phone uses its share sheet. */
function LoanDocument({ document }: DocumentProps): ReactNode {
  const { t } = useTranslation(['review', 'common']);
  const { PdfViewer } = useServices().device;
  if (!PdfViewer) return <ExternalDocument document={document} actionLabel={t('common:open')} />;
  if (document.mimeType === PDF_TYPE || document.mimeType.startsWith('image/'))
    return <InlineDocument document={document} />;
  return <ExternalDocument document={document} actionLabel={t('loan.documents.download')} />;
}

export function LoanDocumentsCard({ loan }: { loan: ReviewedLoan }): ReactNode {
  const { t } = useTranslation('review');
  if (loan.documents.length === 0 && !loan.agreementId) return null;
  return (
    <Card>
      <Section title={t('loan.documents.title')} />
      <Column gap="none">
        {loan.documents.map((document) => (
          <LoanDocument key={document.id} document={document} />
        ))}
        {loan.agreementId !== null && (
          <LoanDocument
            document={{
              id: loan.agreementId,
              kind: 'agreement',
              fileName: t('loan.documents.agreementFileName'),
              mimeType: PDF_TYPE,
            }}
          />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  pdf: { height: PDF_HEIGHT, borderRadius: RADII.control, overflow: 'hidden' },
});
