import { useEffect, type ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { HAS_NATIVE_DRIVER, useAnimatedValue, useIsMotionReduced } from '@/hooks/use-motion';

const DURATION_MS = 300;
const RISE_DISTANCE = 14;

/** Fades its children in while they rise. */
export function Reveal({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const progress = useAnimatedValue(isMotionReduced ? 1 : 0);
  useEffect(() => {
    if (isMotionReduced) progress.setValue(1);
    else
      Animated.timing(progress, {
        toValue: 1,
        duration: DURATION_MS,
        useNativeDriver: HAS_NATIVE_DRIVER,
      }).start();
  }, [progress, isMotionReduced]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [RISE_DISTANCE, 0] });
  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
