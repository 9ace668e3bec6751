import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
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

const Stack = createNativeStackNavigator();

function StageNavigator({ stage }: { stage: AppStage }): ReactNode {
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
  return <StageNavigator key={stage} stage={stage} />;
}
