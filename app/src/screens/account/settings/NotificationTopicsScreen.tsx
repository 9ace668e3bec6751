import { OPTIONAL_TOPICS, type OptionalTopic } from '@bekal/core/notifications/topics';
import type { Role } from '@bekal/core/users/roles';
import { userRoutes } from '@bekal/core/users/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { TOPIC_APPEARANCE } from '@/components/settings/topic-appearance';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { SwitchRow } from '@/components/ui/Toggles';
import { useApiAction } from '@/hooks/use-api-action';
import { useProfile } from '@/hooks/use-profile';
import { useReminderPermission } from '@/hooks/use-reminder-permission';
import { storeResponse } from '@/services/api/query-cache';
import { useServices } from '@/services/services';
import { useIsOnline } from '@/store/connection';
import { useRole } from '@/store/session';

/** `loans` includes salary advances, which any customer with an employer can get. */
function listTopics(role: Role | null): readonly OptionalTopic[] {
  if (role === 'business') return OPTIONAL_TOPICS;
  return role === 'investor' ? ['loans', 'transfers', 'investments'] : ['loans', 'transfers'];
}

function PermissionNotice(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'notifications.permission' });
  const { permission, requestPermission } = useReminderPermission();
  switch (permission) {
    case 'undetermined':
      return (
        <Notice
          tone="info"
          message={t('undetermined')}
          action={{ label: t('allow'), onPress: requestPermission }}
        />
      );
    case 'denied':
      return (
        <Notice
          tone="waiting"
          message={t('denied')}
          action={{ label: t('openSettings'), onPress: () => void Linking.openSettings() }}
        />
      );
    case 'unsupported':
      return <Notice message={t('unsupported')} />;
    default:
      return null;
  }
}

export function NotificationTopicsScreen(): ReactNode {
  const { queryClient } = useServices();
  const { t } = useTranslation('settings', { keyPrefix: 'notifications' });
  const isOnline = useIsOnline();
  const query = useProfile();
  const update = useApiAction(userRoutes.updatePreferences, {
    onSuccess: (profile) => storeResponse(queryClient, userRoutes.getProfile, {}, profile),
  });
  const mutedTopics = query.data?.mutedTopics ?? [];
  const role = useRole();

  function setTopicEnabled(topic: OptionalTopic, isEnabled: boolean): void {
    update.run({
      body: {
        mutedTopics: isEnabled
          ? mutedTopics.filter((muted) => muted !== topic)
          : [...mutedTopics, topic],
      },
    });
  }

  return (
    <Screen title={t('title')} query={query}>
      <Text color="secondaryText">{t('explanation')}</Text>
      {role === 'business' && <PermissionNotice />}
      <RowCard>
        {listTopics(role).map((topic) => (
          <SwitchRow
            key={topic}
            {...TOPIC_APPEARANCE[topic]}
            title={t(`topics.${topic}.title`)}
            subtitle={t(`topics.${topic}.detail`)}
            isChecked={!mutedTopics.includes(topic)}
            isDisabled={!isOnline || update.isPending}
            onChange={(isEnabled) => setTopicEnabled(topic, isEnabled)}
          />
        ))}
        <ListRow
          {...TOPIC_APPEARANCE.account}
          title={t('topics.account.title')}
          subtitle={t('topics.account.detail')}
        />
      </RowCard>
    </Screen>
  );
}
