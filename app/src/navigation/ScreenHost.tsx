import { useIsFocused, useRoute } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { VerificationGate } from '@/components/account/VerificationGate';
import { CrashBoundary } from '@/components/layout/CrashBoundary';
import { IsTabContext } from '@/components/layout/ScreenFrame';
import { useIsSidebarScreen } from '@/components/reviewer/console/use-console';
import { ScreenFocusContext } from '@/hooks/use-screen-focus';
import { useRole } from '@/store/session';
import type { ScreenName } from './params';
import { SCREENS } from './screen-table';
import { isTabScreen } from './tabs';

/** Renders the current route's screen behind its verification gate and its own error boundary. */
export function ScreenHost(): ReactNode {
  const route = useRoute();
  const isFocused = useIsFocused();
  const role = useRole();
  const isSidebarScreen = useIsSidebarScreen(route.name);
  const definition = SCREENS[route.name as ScreenName];

  const { access } = definition;
  const Component = definition.component as ComponentType<{ params: unknown }>;
  const content = <Component params={route.params} />;
  return (
    <ScreenFocusContext value={isFocused}>
      <IsTabContext value={isSidebarScreen || isTabScreen(role, route.name)}>
        <CrashBoundary>
          {access.type === 'role' && access.requiresVerification ? (
            <VerificationGate>{content}</VerificationGate>
          ) : (
            content
          )}
        </CrashBoundary>
      </IsTabContext>
    </ScreenFocusContext>
  );
}
