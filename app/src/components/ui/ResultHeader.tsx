import { useEffect, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { RADII, SPACING, type Tone } from '@/constants/theme';
import { HAS_NATIVE_DRIVER, useAnimatedValue, useIsMotionReduced } from '@/hooks/use-motion';
import { usePalette } from '@/hooks/use-palette';
import { AmountText } from './AmountText';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface ResultHeaderProps {
  title: string;
  /** Already formatted. */
  amount?: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
}

/** The top of a receipt: a tick that springs in, what happened, and the amount. */
export function ResultHeader({
  title,
  amount,
  caption,
  icon = 'checkmark',
  tone = 'good',
}: ResultHeaderProps): ReactNode {
  const palette = usePalette();
  const isMotionReduced = useIsMotionReduced();
  const scale = useAnimatedValue(1);
  useEffect(() => {
    if (isMotionReduced) return;
    scale.setValue(0.4);
    Animated.spring(scale, {
      toValue: 1,
      bounciness: 12,
      useNativeDriver: HAS_NATIVE_DRIVER,
    }).start();
  }, [scale, icon, isMotionReduced]);

  return (
    <Column align="center" gap="tiny" style={styles.header}>
      <Animated.View
        style={[styles.ring, { backgroundColor: palette[`${tone}Tint`], transform: [{ scale }] }]}
      >
        <View style={[styles.disc, { backgroundColor: palette[tone] }]}>
          <Icon name={icon} size={36} color="card" />
        </View>
      </Animated.View>
      <Text variant="section" align="center" aria-live="polite">
        {title}
      </Text>
      {amount !== undefined && <AmountText align="center">{amount}</AmountText>}
      {caption !== undefined && (
        <Text variant="caption" color="secondaryText" align="center">
          {caption}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.medium },
  ring: { padding: SPACING.medium, marginBottom: SPACING.small, borderRadius: RADII.full },
  disc: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
