import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { HAS_NATIVE_DRIVER, useAnimatedValue, useIsMotionReduced } from '@/hooks/use-motion';
import { createStyles } from '@/hooks/use-palette';

const PULSE_DURATION_MS = 700;

/** A pulsing skeleton with one block per entry of `heights`. */
export function LoadingBlocks({ heights }: { heights: readonly number[] }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const opacity = useAnimatedValue(1);
  const isMotionReduced = useIsMotionReduced();

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const steps = [0.45, 1].map((toValue) =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: HAS_NATIVE_DRIVER,
      }),
    );
    const animation = Animated.loop(Animated.sequence(steps));
    animation.start();
    return (): void => animation.stop();
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      aria-busy
      style={[styles.blocks, { opacity }]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStyles((palette) => ({
  blocks: { gap: SPACING.medium },
  block: { borderRadius: RADII.card, backgroundColor: palette.border },
}));
