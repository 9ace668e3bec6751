import { notificationRoutes, type InboxItem } from '@bekal/core/notifications/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListScreen } from '@/components/layout/ListScreen';
import { TOPIC_APPEARANCE } from '@/components/settings/topic-appearance';
import { IconButton } from '@/components/ui/Button';
import { Disc } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useApiAction } from '@/hooks/use-api-action';
import { usePagedQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { createStyles } from '@/hooks/use-palette';
import { openTarget } from '@/navigation/targets';
import { useRole } from '@/store/session';

function InboxRow({ item, onPress }: { item: InboxItem; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('inbox');
  const { formatRecentInstant } = useFormat();
  const time = formatRecentInstant(item.createdAt);
  const label = [item.title, item.body, time, ...(item.isRead ? [] : [t('unread')])].join(', ');
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      <Disc {...TOPIC_APPEARANCE[item.topic]} />
      <Column fills gap="none">
        <Text variant={item.isRead ? 'body' : 'strong'}>{item.title}</Text>
        <Text variant="caption" color="secondaryText">
          {item.body}
        </Text>
        <Text variant="label" color="secondaryText" style={styles.time}>
          {time}
        </Text>
      </Column>
      {!item.isRead && <View style={styles.unreadDot} />}
    </Touchable>
  );
}

export function InboxScreen(): ReactNode {
  const role = useRole();
  const { t } = useTranslation('inbox');
  const query = usePagedQuery(notificationRoutes.listInbox, { query: {} }, { savesOffline: true });
  const markAllRead = useApiAction(notificationRoutes.markInboxRead);
  // The item opens even if marking it fails, as it does offline.
  const markRead = useApiAction(notificationRoutes.markInboxItemRead, { onError: null });

  function openItem({ id, isRead, target }: InboxItem): void {
    if (!isRead) markRead.run({ params: { id } });
    openTarget(target);
  }

  return (
    <ListScreen
      title={t('title')}
      headerAction={
        Boolean(query.data?.unreadCount) && (
          <IconButton
            label={t('markAllRead')}
            icon="checkmark-done"
            needsConnection
            onPress={() => markAllRead.run({})}
          />
        )
      }
      query={query}
      variant="rows"
      renderItem={(item) => <InboxRow item={item} onPress={() => openItem(item)} />}
      emptyState={{
        icon: 'notifications',
        title: t('empty.title'),
        message: t(role === 'reviewer' ? 'empty.reviewerMessage' : 'empty.message'),
      }}
    />
  );
}

const useStyles = createStyles((palette) => ({
  row: { flexDirection: 'row', gap: SPACING.medium, paddingVertical: SPACING.medium },
  time: { marginTop: SPACING.tiny },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 5,
    borderRadius: RADII.full,
    backgroundColor: palette.good,
  },
}));
