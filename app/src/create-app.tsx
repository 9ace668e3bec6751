import { operatorRoutes } from '@bekal/core/operator/routes';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { AppState, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '@/components/layout/ToastHost';
import { TextFitContext, useWindowTextFit } from '@/components/ui/use-text-fit';
import { FONT_FAMILIES } from '@/constants/theme';
import { watchReducedMotion } from '@/hooks/use-motion';
import { ColorSchemeContext } from '@/hooks/use-palette';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { Device } from '@/services/device/device';
import { createServices, ServicesContext, type Services } from '@/services/services';
import { loadServerOffset, useConnectionStore } from '@/store/connection';
import { loadPreferences, usePreferences } from '@/store/preferences';

const FONT_SOURCES = {
  ...Ionicons.font,
  [FONT_FAMILIES.medium]: PlusJakartaSans_500Medium,
  [FONT_FAMILIES.bold]: PlusJakartaSans_700Bold,
  [FONT_FAMILIES.heavy]: PlusJakartaSans_800ExtraBold,
};

/** Follows the connection, the foreground state and "reduce motion". Returns the unsubscribe function. */
function watchDeviceState(device: Device, healthUrl: string): () => void {
  const stopWatchingMotion = watchReducedMotion();
  const stopWatchingConnection = device.watchConnection(healthUrl, (isOnline) => {
    useConnectionStore.setState({ isOnline });
    onlineManager.setOnline(isOnline);
  });
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopWatchingMotion();
    stopWatchingConnection();
    appStateSubscription.remove();
  };
}

/** Reads only from the device, so the first screen waits for no request. */
async function loadStartupState({ session }: Services): Promise<void> {
  await Promise.allSettled([
    loadPreferences(),
    loadServerOffset(),
    session.restoreSession(),
    loadAsync(FONT_SOURCES),
  ]);
}

/** Creates the root component from what differs by platform. */
export function createApp({
  device,
  http,
}: {
  device: Device;
  http: AxiosInstance;
}): ComponentType {
  const services = createServices(device, http);
  const healthUrl = http.getUri({ url: operatorRoutes.getHealth.path });
  const startup = loadStartupState(services);
  void SplashScreen.preventAutoHideAsync();

  return function App(): ReactNode {
    const [isStarted, setIsStarted] = useState(false);
    const appearance = usePreferences((state) => state.appearance);
    const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const colorScheme = appearance === 'system' ? systemScheme : appearance;
    const textFit = useWindowTextFit();

    useEffect(() => watchDeviceState(device, healthUrl), []);
    useEffect(() => {
      void startup.then(() => {
        setIsStarted(true);
        SplashScreen.hide();
      });
    }, []);

    if (!isStarted) return null;
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>
          <ColorSchemeContext value={colorScheme}>
            <TextFitContext value={textFit}>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
                <AppNavigator />
                <ToastHost />
              </SafeAreaProvider>
            </TextFitContext>
          </ColorSchemeContext>
        </QueryClientProvider>
      </ServicesContext>
    );
  };
}
