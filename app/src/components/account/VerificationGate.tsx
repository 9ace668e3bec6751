import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { useProfile } from '@/hooks/use-profile';
import { ActivationBenefits } from './ActivationBenefits';
import { ActivationPrompt } from './ActivationPrompt';

/** Renders `children` only for a verified user. */
export function VerificationGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('verification');
  const query = useProfile();
  if (query.data?.verifyStatus === 'verified') return children;
  return (
    <Screen title={t('title')} query={query}>
      <Card>{query.data && <ActivationPrompt profile={query.data} />}</Card>
      <ActivationBenefits />
    </Screen>
  );
}
