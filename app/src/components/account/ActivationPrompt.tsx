import type { Profile } from '@bekal/core/users/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { openScreen } from '@/navigation/actions';

const STATUS_APPEARANCE = {
  none: { icon: 'id-card', tone: 'info' },
  pending: { icon: 'time', tone: 'waiting' },
  rejected: { icon: 'alert-circle', tone: 'bad' },
} as const;

/** Tells an unverified user where they stand, and leads to Verification. */
export function ActivationPrompt({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation('verification');
  const status = profile.verifyStatus;
  if (status === 'verified') return null;
  const isNewBusiness = status === 'none' && profile.role === 'business';
  return (
    <EmptyState
      {...STATUS_APPEARANCE[status]}
      title={isNewBusiness ? t('status.none.businessTitle') : t(`status.${status}.title`)}
      message={t(`status.${status}.message`, { reason: profile.verifyReason })}
      action={{
        label: t(`status.${status}.action`),
        variant: status === 'pending' ? 'outline' : 'primary',
        onPress: () => openScreen('Verification'),
      }}
    />
  );
}
