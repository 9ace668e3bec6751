import { getDisplayName } from '@bekal/core/users/display-name';
import type { Profile } from '@bekal/core/users/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { PreferencesSection } from '@/components/settings/PreferencesSection';
import { SecuritySection } from '@/components/settings/SecuritySection';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { Avatar } from '@/components/ui/Avatar';
import { Card, RowCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/use-profile';
import { openScreen } from '@/navigation/actions';

const VERIFY_STATUS_TONES = {
  none: 'neutral',
  pending: 'waiting',
  verified: 'good',
  rejected: 'bad',
} as const;

function AccountSections({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation(['settings', 'verification', 'inbox', 'common']);
  const { role, verifyStatus } = profile;
  const isCustomer = role !== 'reviewer';
  return (
    <>
      <Card>
        <Row>
          <Avatar name={getDisplayName(profile)} size={56} />
          <Column fills gap="tiny" align="flex-start">
            <Text variant="section">{getDisplayName(profile)}</Text>
            <Row wraps gap="tiny">
              {role && <Pill tone="info" label={t(`common:roles.${role}`)} />}
              {isCustomer && (
                <Pill
                  tone={VERIFY_STATUS_TONES[verifyStatus]}
                  label={t(`verifyStatuses.${verifyStatus}`)}
                />
              )}
            </Row>
          </Column>
        </Row>
      </Card>
      <Section title={t('groups.account')}>
        <RowCard>
          {isCustomer && (
            <ListRow
              icon="person"
              tone="info"
              title={t('details.title')}
              subtitle={profile.email ?? profile.phone}
              onPress={() => openScreen('ProfileDetails')}
            />
          )}
          {verifyStatus !== 'verified' && (
            <ListRow
              icon="id-card"
              tone="waiting"
              title={t('verification:title')}
              onPress={() => openScreen('Verification')}
            />
          )}
          {profile.email === null && (
            <ListRow
              icon="mail"
              tone="good"
              title={t('addEmail.title')}
              subtitle={t('addEmail.detail')}
              onPress={() => openScreen('AddEmail')}
            />
          )}
          {isCustomer ? (
            <ListRow
              icon="notifications"
              tone="waiting"
              title={t('notifications.title')}
              onPress={() => openScreen('NotificationTopics')}
            />
          ) : (
            <ListRow
              icon="notifications"
              tone="waiting"
              title={t('inbox:title')}
              onPress={() => openScreen('Inbox')}
            />
          )}
        </RowCard>
      </Section>
      <SecuritySection profile={profile} />
    </>
  );
}

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'legal', 'common']);
  const query = useProfile();
  return (
    <Screen title={t('common:tabs.profile')}>
      {query.data ? (
        <AccountSections profile={query.data} />
      ) : (
        <QueryFallback query={query} skeletonHeights={[90, 150]} />
      )}
      <PreferencesSection />
      <Section title={t('groups.support')}>
        <RowCard>
          <ListRow
            icon="help-buoy"
            tone="info"
            title={t('help.title')}
            onPress={() => openScreen('Support')}
          />
          <ListRow
            icon="shield-checkmark"
            tone="good"
            title={t('legal:title')}
            subtitle={t('legal:supervision')}
            onPress={() => openScreen('Disclosures')}
          />
        </RowCard>
      </Section>
      <SignOutButton />
    </Screen>
  );
}
