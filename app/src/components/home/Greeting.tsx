import { getJakartaTime } from '@bekal/core/dates/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { getServerNow } from '@/store/connection';
import { InboxButton } from './InboxButton';

function getPartOfDay(time: string): 'morning' | 'midday' | 'afternoon' | 'evening' {
  if (time < '12:00') return 'morning';
  if (time < '15:00') return 'midday';
  return time < '18:00' ? 'afternoon' : 'evening';
}

export function Greeting({
  name,
  unreadCount = 0,
}: {
  /** Null until the user has submitted a verification. */
  name: string | null;
  unreadCount?: number;
}): ReactNode {
  const { t } = useTranslation('home');
  return (
    <Row wraps={false} style={styles.header}>
      <Avatar name={name} />
      <Column fills gap="none">
        <Text variant="caption" color="secondaryText">
          {t(`greetings.${getPartOfDay(getJakartaTime(getServerNow()))}`)}
        </Text>
        <Text variant="section" role="heading" numberOfLines={1}>
          {name ?? t('welcome')}
        </Text>
      </Column>
      <InboxButton unreadCount={unreadCount} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SPACING.large,
    paddingTop: SPACING.card,
    paddingBottom: SPACING.small,
  },
});
