import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivationBenefits } from '@/components/account/ActivationBenefits';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ResultHeader } from '@/components/ui/ResultHeader';
import { useProfile } from '@/hooks/use-profile';
import { goBack, openScreen } from '@/navigation/actions';
import { VerificationForm } from './VerificationForm';

const STATUS_APPEARANCE = {
  pending: { icon: 'time', tone: 'waiting' },
  verified: { icon: 'checkmark', tone: 'good' },
} as const;

export function IdentityCheckScreen(): ReactNode {
  const { t } = useTranslation(['verification', 'common']);
  const query = useProfile();
  const profile = query.data;
  if (!profile) return <Screen title={t('title')} query={query} />;

  const status = profile.verifyStatus;
  if (status === 'none' || status === 'rejected') return <VerificationForm profile={profile} />;
  const footer = profile.hasPin ? (
    <Button label={t('common:done')} onPress={goBack} />
  ) : (
    <Button label={t('createPin')} onPress={() => openScreen('PinSetup')} />
  );
  return (
    <Screen title={t('title')} query={query} footer={footer}>
      <Column fills justify="center">
        <ResultHeader
          {...STATUS_APPEARANCE[status]}
          title={t(`status.${status}.title`)}
          caption={t(`status.${status}.message`)}
        />
      </Column>
      {status === 'pending' && <ActivationBenefits />}
    </Screen>
  );
}
