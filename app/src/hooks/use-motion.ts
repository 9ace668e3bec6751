import { useState } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';
import { create } from 'zustand';

export const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

const useMotionStore = create(() => ({ isMotionReduced: false }));

/** Follows the system's "reduce motion" setting. Returns a function that unsubscribes. */
export function watchReducedMotion(): () => void {
  const storeSetting = (isMotionReduced: boolean): void =>
    useMotionStore.setState({ isMotionReduced });
  void AccessibilityInfo.isReduceMotionEnabled().then(storeSetting);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', storeSetting);
  return () => subscription.remove();
}

export function useIsMotionReduced(): boolean {
  return useMotionStore((state) => state.isMotionReduced);
}

export function useAnimatedValue(initialValue: number): Animated.Value {
  return useState(() => new Animated.Value(initialValue))[0];
}
