import { BUSINESS_TYPES } from '@bekal/core/users/business-types';
import { userRoutes, type Profile } from '@bekal/core/users/routes';
import { verificationRoutes, type VerificationInput } from '@bekal/core/verification/routes';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormPhotoField } from '@/components/documents/FormPhotoField';
import { FormChips } from '@/components/form/FormChips';
import { FormTextField } from '@/components/form/FormTextField';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Intro } from '@/components/ui/Intro';
import { Notice } from '@/components/ui/Notice';
import { StepPills } from '@/components/ui/StepPills';
import { useApiAction } from '@/hooks/use-api-action';
import { useFormSteps, type FormStep } from '@/hooks/use-form-steps';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { openScreen } from '@/navigation/actions';
import { storeResponse } from '@/services/api/query-cache';
import { useServices } from '@/services/services';

type StepName = 'idPhoto' | 'selfie' | 'identity' | 'business';

// The photos come first: Android may kill the app while the camera is open, and the ID number,
// which is never stored on the device, would be lost with it.
const PERSONAL_STEPS: FormStep<VerificationInput, StepName>[] = [
  { name: 'idPhoto', fields: ['idPhotoId'] },
  { name: 'selfie', fields: ['selfieId'] },
  { name: 'identity', fields: ['name', 'idNumber'] },
];
const BUSINESS_STEPS: typeof PERSONAL_STEPS = [
  ...PERSONAL_STEPS,
  { name: 'business', fields: ['business.name', 'business.type', 'business.taxNo'] },
];
const SENSITIVE_FIELDS = ['idNumber', 'taxNo'];

function StepFields({
  stepName,
  control,
}: {
  stepName: StepName;
  control: Control<VerificationInput, unknown, VerificationInput>;
}): ReactNode {
  const { t } = useTranslation(['verification', 'common']);
  switch (stepName) {
    case 'idPhoto':
      return (
        <FormPhotoField
          control={control}
          name="idPhotoId"
          kind="id_photo"
          label={t('steps.idPhoto')}
        />
      );
    case 'selfie':
      return (
        <FormPhotoField control={control} name="selfieId" kind="selfie" label={t('steps.selfie')} />
      );
    case 'identity':
      return (
        <>
          <FormTextField
            control={control}
            name="name"
            label={t('identity.name')}
            autoCapitalize="words"
            autoComplete="name"
          />
          <FormTextField
            control={control}
            name="idNumber"
            label={t('identity.idNumber')}
            hint={t('identity.idNumberHint')}
            inputMode="numeric"
            autoComplete="off"
          />
        </>
      );
    case 'business':
      return (
        <>
          <FormTextField
            control={control}
            name="business.name"
            label={t('business.name')}
            autoCapitalize="words"
          />
          <FormChips
            control={control}
            name="business.type"
            label={t('business.type')}
            layout="wrap"
            options={BUSINESS_TYPES.map((value) => ({
              value,
              label: t(`common:businessTypes.${value}`),
            }))}
          />
          <FormTextField
            control={control}
            name="business.taxNo"
            label={t('business.taxNo')}
            hint={t('business.taxNoHint')}
            inputMode="numeric"
            autoComplete="off"
          />
        </>
      );
  }
}

export function VerificationForm({ profile }: { profile: Profile }): ReactNode {
  const { queryClient } = useServices();
  const { t } = useTranslation(['verification', 'common']);
  const isBusiness = profile.role === 'business';
  const steps = isBusiness ? BUSINESS_STEPS : PERSONAL_STEPS;
  const form = useSchemaForm(verificationRoutes.submitVerification.body, {
    defaultValues: {
      name: profile.name ?? '',
      idNumber: '',
      business: isBusiness ? { name: '', taxNo: '' } : undefined,
    },
    draftKey: 'verification',
    sensitiveFields: SENSITIVE_FIELDS,
  });
  const uploadedPhotoCount = form.getValues(['idPhotoId', 'selfieId']).filter(Boolean).length;
  const { stepName, stepIndex, isLastStep, goToNextStep, goToPreviousStep, showServerError } =
    useFormSteps(form, steps, uploadedPhotoCount);

  const submission = useApiAction(verificationRoutes.submitVerification, {
    onError: showServerError,
    onSuccess(updatedProfile) {
      form.clearDraft();
      storeResponse(queryClient, userRoutes.getProfile, {}, updatedProfile);
      if (!updatedProfile.hasPin) openScreen('PinSetup');
    },
  });
  const submit = form.handleSubmit((body) => submission.run({ body }));

  const footer = isLastStep ? (
    <Button
      label={t('submit')}
      needsConnection
      isLoading={submission.isPending}
      onPress={() => void submit()}
    />
  ) : (
    <Button label={t('common:continue')} onPress={goToNextStep} />
  );
  return (
    <Screen title={t('title')} onBack={goToPreviousStep} contentKey={stepName} footer={footer}>
      <StepPills labels={steps.map(({ name }) => t(`steps.${name}`))} currentIndex={stepIndex} />
      {profile.verifyStatus === 'rejected' && (
        <Notice
          tone="bad"
          title={t('status.rejected.title')}
          message={t('status.rejected.message', { reason: profile.verifyReason })}
        />
      )}
      <Intro heading={t(`${stepName}.heading`)} message={t(`${stepName}.message`)} />
      <StepFields stepName={stepName} control={form.control} />
    </Screen>
  );
}
