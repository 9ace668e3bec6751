import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, type ColorName } from '@/constants/theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Stat {
  label: string;
  value: string;
  color?: ColorName;
  onPress?: () => void;
}

/** Labelled figures side by side. They wrap when they do not fit. */
export function Stats({ stats, isOnHero }: { stats: Stat[]; isOnHero?: boolean }): ReactNode {
  return (
    <Row wraps gap="small" align="flex-start" justify="space-between">
      {stats.map(({ label, value, color, onPress }) => {
        const content = (
          <>
            <Text variant="caption" color={isOnHero ? 'heroLabel' : 'secondaryText'}>
              {label}
            </Text>
            <Text variant="button" color={color ?? (isOnHero ? 'onHero' : 'text')}>
              {value}
            </Text>
          </>
        );
        return onPress ? (
          <Touchable
            key={label}
            label={`${label} ${value}`}
            onPress={onPress}
            style={[styles.stat, styles.pressable]}
          >
            {content}
          </Touchable>
        ) : (
          <View key={label} style={styles.stat}>
            {content}
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: { gap: 2, maxWidth: '100%' },
  pressable: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, marginBottom: -5 },
});
