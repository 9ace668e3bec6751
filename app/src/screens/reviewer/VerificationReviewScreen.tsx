import { verificationRoutes, type VerificationDetail } from '@bekal/core/verification/routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '@/components/form/ReasonSheet';
import { Screen } from '@/components/layout/Screen';
import { useIsConsole } from '@/components/reviewer/console/use-console';
import { DecisionBar } from '@/components/reviewer/DecisionBar';
import type { DetailPaneProps } from '@/components/reviewer/queue/QueuePanes';
import { ApplicantDetails } from '@/components/reviewer/verification/ApplicantDetails';
import { PhotoComparison } from '@/components/reviewer/verification/PhotoComparison';
import { useVerificationDetail } from '@/components/reviewer/verification/use-verification-detail';
import { VerificationNotices } from '@/components/reviewer/verification/VerificationNotices';
import type { ButtonProps } from '@/components/ui/Button';
import { useApiAction } from '@/hooks/use-api-action';
import { goBack } from '@/navigation/actions';
import { showConfirmation } from '@/services/toast';

export function VerificationReviewScreen({
  params,
  nextButton,
  onBack = goBack,
}: DetailPaneProps): ReactNode {
  const { t } = useTranslation('review');
  const isConsole = useIsConsole();
  const [isRejecting, setIsRejecting] = useState(false);
  const query = useVerificationDetail(params.id);
  // A failed decision can mean that a colleague decided first.
  const reloadDetail = (): void => void query.refetch();

  function completeDecision(changes: Partial<VerificationDetail>, message: string): void {
    query.updateDetail(changes);
    // The console stays on the applicant, where a toast would cover the notice of the outcome.
    if (isConsole) return;
    showConfirmation(message);
    onBack();
  }

  const approval = useApiAction(verificationRoutes.approveVerification, {
    onSuccess: (summary) => completeDecision(summary, t('verification.approved')),
    onError: reloadDetail,
  });
  const verification = query.data;
  if (!verification)
    return <Screen title={t('verification.title')} query={query} onBack={onBack} />;

  const decisionButtons: ButtonProps[] = [
    { label: t('verification.reject'), variant: 'danger', onPress: () => setIsRejecting(true) },
    {
      label: t('verification.approve'),
      isLoading: approval.isPending,
      onPress: () => approval.run({ params }),
    },
  ];
  const isPending = verification.status === 'pending';
  const footer = (isPending || nextButton || approval.error) && (
    <DecisionBar
      leadingButton={isPending ? undefined : nextButton}
      buttons={isPending ? decisionButtons : []}
      error={approval.error}
    />
  );
  return (
    <Screen title={verification.name} query={query} onBack={onBack} footer={footer}>
      <VerificationNotices verification={verification} />
      <PhotoComparison verification={verification} />
      <ApplicantDetails verification={verification} />
      <ReasonSheet
        route={verificationRoutes.rejectVerification}
        subjectId={params.id}
        isOpen={isRejecting}
        onClose={() => setIsRejecting(false)}
        title={t('verification.rejectTitle')}
        subtitle={t('verification.rejectEffect', { name: verification.name })}
        confirmLabel={t('verification.confirmRejection')}
        onSuccess={(summary, reason) =>
          completeDecision({ ...summary, reason }, t('verification.rejected'))
        }
        onError={reloadDetail}
      />
    </Screen>
  );
}
