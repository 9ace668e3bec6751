import { documentRoutes } from '@bekal/core/documents/routes';
import { getLoanReference } from '@bekal/core/loans/reference';
import { loanRoutes } from '@bekal/core/loans/routes';
import type { LoanDetail } from '@bekal/core/loans/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useFileShare } from '@/hooks/use-api-action';

function useAgreementFileName(loanId: string): string {
  const { t } = useTranslation('documents');
  return `${t('kinds.agreement')} ${getLoanReference(loanId)}.pdf`;
}

export function AgreementButton({ loan: { id, agreementId } }: { loan: LoanDetail }): ReactNode {
  const { t } = useTranslation('loanPage');
  const fileName = useAgreementFileName(id);
  const download = useFileShare(documentRoutes.downloadDocument);
  if (!agreementId) return null;
  return (
    <IconButton
      label={t('saveAgreement')}
      icon="document-text-outline"
      needsConnection
      isDisabled={download.isPending}
      onPress={() => download.run({ params: { id: agreementId }, fileName })}
    />
  );
}

export function DraftAgreementCard({ loan: { id } }: { loan: LoanDetail }): ReactNode {
  const { t } = useTranslation('loanPage');
  const download = useFileShare(loanRoutes.downloadDraftAgreement);
  const title = t('draftAgreement.title');
  return (
    <RowCard>
      <ListRow
        icon="reader"
        tone="purple"
        title={title}
        subtitle={t('draftAgreement.detail')}
        onPress={() =>
          download.run({ params: { id }, fileName: `${title} ${getLoanReference(id)}.pdf` })
        }
      />
    </RowCard>
  );
}

export function LoanDocuments({ loan }: { loan: LoanDetail }): ReactNode {
  const { t } = useTranslation(['loanPage', 'documents']);
  const agreementFileName = useAgreementFileName(loan.id);
  const download = useFileShare(documentRoutes.downloadDocument);
  const documents = [
    ...(loan.agreementId
      ? [{ id: loan.agreementId, kind: 'agreement', fileName: agreementFileName } as const]
      : []),
    ...loan.documents,
  ];
  if (documents.length === 0) return null;
  return (
    <Section title={t('documents')}>
      <RowCard>
        {documents.map(({ id, kind, fileName }) => (
          <ListRow
            key={id}
            icon={kind === 'agreement' ? 'ribbon' : 'document-text'}
            tone={kind === 'agreement' ? 'good' : 'info'}
            title={t(`documents:kinds.${kind}`)}
            subtitle={kind === 'agreement' ? getLoanReference(loan.id) : fileName}
            trailing={<Icon name="download-outline" color="secondaryText" />}
            onPress={() => download.run({ params: { id }, fileName })}
          />
        ))}
      </RowCard>
    </Section>
  );
}
