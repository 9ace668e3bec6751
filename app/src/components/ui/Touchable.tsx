import { useState, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { HAS_NATIVE_DRIVER, useAnimatedValue, useIsMotionReduced } from '@/hooks/use-motion';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader announces. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.965;
const PRESSED_OPACITY = 0.7;

/** The base of every control. A press scales it, or dims it when motion is reduced. */
export function Touchable({ label, onPress, style, ...props }: TouchableProps): ReactNode {
  const scale = useAnimatedValue(1);
  const isMotionReduced = useIsMotionReduced();
  // An animated style is costly to mount, and most rows of a list are never pressed.
  const [hasBeenPressed, setHasBeenPressed] = useState(false);

  function animateScale(toValue: number): void {
    setHasBeenPressed(true);
    if (isMotionReduced) scale.setValue(toValue);
    else
      Animated.spring(scale, {
        toValue,
        speed: 40,
        bounciness: 4,
        useNativeDriver: HAS_NATIVE_DRIVER,
      }).start();
  }

  const feedback = isMotionReduced
    ? {
        opacity: scale.interpolate({
          inputRange: [PRESSED_SCALE, 1],
          outputRange: [PRESSED_OPACITY, 1],
        }),
      }
    : { transform: [{ scale }] };
  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      {...props}
      onPress={() => onPress()}
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      style={[style, hasBeenPressed && feedback]}
    />
  );
}
