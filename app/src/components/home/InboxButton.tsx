import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/theme';
import { createStyles } from '@/hooks/use-palette';
import { openScreen } from '@/navigation/actions';

const MAX_SHOWN_COUNT = 99;

export function InboxButton({ unreadCount }: { unreadCount: number }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('inbox');
  const countText = unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(unreadCount);
  return (
    <View>
      <IconButton
        label={unreadCount > 0 ? t('withUnread', { unreadCount: countText }) : t('title')}
        icon="notifications-outline"
        isFilled
        onPress={() => openScreen('Inbox')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="label" color="card" allowFontScaling={false}>
            {countText}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    alignItems: 'center',
    borderRadius: RADII.full,
    backgroundColor: palette.bad,
    pointerEvents: 'none',
  },
}));
