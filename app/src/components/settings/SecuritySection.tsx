import { authRoutes } from '@bekal/core/auth/routes';
import type { Profile } from '@bekal/core/users/routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useApiAction } from '@/hooks/use-api-action';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';
import { showConfirmation } from '@/services/toast';

export function SecuritySection({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation('settings');
  const { formatRefusal } = useFormat();
  const { hasPin, role, pinLockedUntil: lockedUntil, paymentsBlockedUntil: blockedUntil } = profile;
  const [isConfirming, setIsConfirming] = useState(false);
  const signOutOthers = useApiAction(authRoutes.signOutOtherDevices, {
    onError: null,
    onSuccess() {
      setIsConfirming(false);
      showConfirmation(t('otherDevices.done'));
    },
  });

  return (
    <Section title={t('groups.security')}>
      {lockedUntil !== null && (
        <Notice
          tone="waiting"
          message={formatRefusal({ code: 'pin_locked', figures: { lockedUntil } })}
        />
      )}
      {blockedUntil !== null && (
        <Notice
          tone="waiting"
          message={formatRefusal({ code: 'payments_blocked', figures: { blockedUntil } })}
        />
      )}
      <RowCard>
        <ListRow
          icon="keypad"
          tone="good"
          title={t(hasPin ? 'pin.change' : 'pin.create')}
          onPress={() => openScreen(hasPin ? 'PinChange' : 'PinSetup')}
        />
        {hasPin && role !== 'reviewer' && (
          <ListRow
            icon="key"
            tone="waiting"
            title={t('pin.reset')}
            onPress={() => openScreen('PinReset')}
          />
        )}
        <ListRow
          icon="phone-portrait"
          tone="purple"
          title={t('otherDevices.title')}
          onPress={() => setIsConfirming(true)}
        />
      </RowCard>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('otherDevices.question')}
        subtitle={t('otherDevices.message')}
        error={signOutOthers.error}
        confirmButton={{
          label: t('otherDevices.confirm'),
          isLoading: signOutOthers.isPending,
          onPress: () => signOutOthers.run({}),
        }}
      />
    </Section>
  );
}
