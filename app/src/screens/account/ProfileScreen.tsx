import { getDisplayName } from '@bekal/core/users/display-name';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useProfile } from '@/hooks/use-profile';
import { openScreen } from '@/navigation/actions';
import { useServices } from '@/services/services';

export function ProfileScreen(): ReactNode {
  const { session } = useServices();
  const { t } = useTranslation(['settings', 'legal', 'common']);
  const profile = useProfile().data;
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <Screen title={t('common:tabs.profile')}>
      <RowCard>
        {profile && (
          <ListRow
            leading={<Avatar name={getDisplayName(profile)} />}
            title={getDisplayName(profile)}
            subtitle={profile.email ?? profile.phone}
          />
        )}
        <ListRow
          icon="shield-checkmark"
          tone="good"
          title={t('legal:title')}
          onPress={() => openScreen('Disclosures')}
        />
      </RowCard>
      <Button
        variant="danger"
        icon="log-out-outline"
        label={t('signOut')}
        onPress={() => setIsSigningOut(true)}
      />
      <ConfirmSheet
        isOpen={isSigningOut}
        onClose={() => setIsSigningOut(false)}
        title={t('signOutQuestion')}
        subtitle={t('signOutMessage')}
        confirmButton={{
          label: t('signOut'),
          variant: 'danger',
          needsConnection: false,
          onPress: () => void session.signOut(),
        }}
      />
    </Screen>
  );
}
