import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsScreenFocused } from './use-screen-focus';

/** Makes Android's Back call `onBack` while the screen is focused. Without one, Back pops the screen. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isFocused = useIsScreenFocused();
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return (): void => subscription.remove();
  }, [onBack, isFocused]);
}
