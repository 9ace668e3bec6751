import { DefaultTheme, getStateFromPath, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactNode } from 'react';
import { SessionEffects } from '@/components/account/SessionEffects';
import { MoneyFlowSheet } from '@/components/money/MoneyFlowSheet';
import { ConsoleLayout } from '@/components/reviewer/console/ConsoleLayout';
import { usePalette } from '@/hooks/use-palette';
import { useSessionStore } from '@/store/session';
import { navigationRef, openScreen, TABS_ROUTE_NAME } from './actions';
import { RoleTabs } from './RoleTabs';
import { buildRouteLayout, type AppStage } from './route-layout';
import { ScreenHost } from './ScreenHost';
import { useDeferredPath } from './use-deferred-path';

const Stack = createNativeStackNavigator();

function StageNavigator({
  stage,
  deferredPath,
}: {
  stage: AppStage;
  deferredPath: string | null;
}): ReactNode {
  const palette = usePalette();
  const [isReady, setIsReady] = useState(false);
  const { initialRouteName, stackScreenNames, linking } = useMemo(
    () => buildRouteLayout(stage),
    [stage],
  );
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } }),
    [palette],
  );
  const hasTabs = initialRouteName === TABS_ROUTE_NAME;
  // `initialState` overrides the URL. A path that this role has no screen for opens its first tab.
  const [initialState] = useState(() =>
    hasTabs && deferredPath !== null
      ? (getStateFromPath(deferredPath, linking.config) ?? { routes: [{ name: initialRouteName }] })
      : undefined,
  );

  function handleReady(): void {
    setIsReady(true);
    if (!hasTabs || !useSessionStore.getState().hasJustRegistered) return;
    useSessionStore.setState({ hasJustRegistered: false });
    openScreen('Verification');
  }

  const stack = (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
      {hasTabs && <Stack.Screen name={TABS_ROUTE_NAME} component={RoleTabs} />}
      {stackScreenNames.map((name) => (
        <Stack.Screen key={name} name={name} component={ScreenHost} />
      ))}
    </Stack.Navigator>
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onReady={handleReady}
    >
      {stage === 'reviewer' ? <ConsoleLayout>{stack}</ConsoleLayout> : stack}
      {hasTabs && isReady && <MoneyFlowSheet />}
      {hasTabs && isReady && <SessionEffects />}
    </NavigationContainer>
  );
}

export function AppNavigator(): ReactNode {
  const stage = useSessionStore(({ session }): AppStage =>
    session ? (session.claims.role ?? 'registration') : 'signedOut',
  );
  const deferredPath = useDeferredPath();
  return <StageNavigator key={stage} stage={stage} deferredPath={deferredPath} />;
}
