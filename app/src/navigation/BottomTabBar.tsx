import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES } from '@/constants/theme';
import { createStyles } from '@/hooks/use-palette';
import type { TabDefinition } from './tabs';

export function BottomTabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: TabDefinition[] }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ screen, labelKey, icon }) => {
          const isActive = state.routes[state.index]?.name === screen;
          const color = isActive ? 'text' : 'secondaryText';
          const label = t(`tabs.${labelKey}`);
          return (
            <Touchable
              key={screen}
              role="tab"
              label={label}
              aria-selected={isActive}
              onPress={() => navigation.navigate<string>(screen)}
              style={styles.tab}
            >
              <Icon name={isActive ? icon : `${icon}-outline`} size={22} color={color} />
              <Text
                variant={isActive ? 'label' : 'caption'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  bar: {
    alignItems: 'center',
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: SIZES.contentWidth },
  tab: {
    flexGrow: 1,
    minWidth: 52,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));
