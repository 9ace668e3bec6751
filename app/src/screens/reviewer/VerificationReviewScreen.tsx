import { verificationRoutes } from '@bekal/core/verification/routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentImage } from '@/components/documents/DocumentImage';
import { Screen } from '@/components/layout/Screen';
import { ReasonSheet } from '@/components/reviewer/ReasonSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useApiAction } from '@/hooks/use-api-action';
import { useApiQuery } from '@/hooks/use-api-query';
import { goBack } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';
import { showConfirmation } from '@/services/toast';

function finishReview(message: string): void {
  showConfirmation(message);
  goBack();
}

export function VerificationReviewScreen({ params }: ScreenProps<'VerificationReview'>): ReactNode {
  const { t } = useTranslation(['review', 'verification', 'documents']);
  const [isRejecting, setIsRejecting] = useState(false);
  const query = useApiQuery(
    verificationRoutes.getVerification,
    { params },
    { savesOffline: false },
  );
  const approval = useApiAction(verificationRoutes.approveVerification, {
    onSuccess: () => finishReview(t('verifications.approved')),
  });
  const rejection = useApiAction(verificationRoutes.rejectVerification, {
    onSuccess: () => finishReview(t('verifications.rejected')),
    onError: null,
  });
  const verification = query.data;
  if (!verification) return <Screen title={t('verifications.detailTitle')} query={query} />;

  const footer = verification.status === 'pending' && (
    <Row>
      <Button fills variant="danger" label={t('reject')} onPress={() => setIsRejecting(true)} />
      <Button
        fills
        label={t('approve')}
        needsConnection
        isLoading={approval.isPending}
        onPress={() => approval.run({ params })}
      />
    </Row>
  );
  return (
    <Screen title={t('verifications.detailTitle')} query={query} footer={footer}>
      {verification.isIdNumberInUse && (
        <Notice
          tone="waiting"
          message={t('verifications.idInUseBy', {
            names: verification.idNumberUsers.map((user) => user.name).join(', '),
          })}
        />
      )}
      <Row>
        <Column fills>
          <DocumentImage
            id={verification.idPhotoId}
            label={t('documents:kinds.id_photo')}
            height={170}
          />
        </Column>
        <Column fills>
          <DocumentImage
            id={verification.selfieId}
            label={t('documents:kinds.selfie')}
            height={170}
          />
        </Column>
      </Row>
      <Card>
        <DetailRow label={t('verification:identity.name')} value={verification.name} />
        <DetailRow label={t('verification:identity.idNumber')} value={verification.idNumber} />
        <DetailRow
          label={t('verifications.contact')}
          value={verification.email ?? verification.phone ?? ''}
        />
        {verification.business && (
          <DetailRow label={t('verification:business.name')} value={verification.business.name} />
        )}
        {verification.business && (
          <DetailRow label={t('verification:business.taxNo')} value={verification.business.taxNo} />
        )}
      </Card>
      <ReasonSheet
        isOpen={isRejecting}
        onClose={() => setIsRejecting(false)}
        title={t('verifications.rejectTitle')}
        confirmLabel={t('confirmRejection')}
        subjectId={params.id}
        action={rejection}
      />
    </Screen>
  );
}
