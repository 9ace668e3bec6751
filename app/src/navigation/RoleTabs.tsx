import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useIsConsole } from '@/components/reviewer/console/use-console';
import { useRole } from '@/store/session';
import { BottomTabBar } from './BottomTabBar';
import { ScreenHost } from './ScreenHost';
import { TABS_BY_ROLE } from './tabs';

const Tabs = createBottomTabNavigator();

export function RoleTabs(): ReactNode {
  const role = useRole();
  const isConsole = useIsConsole();
  if (!role) return null;
  const tabs = TABS_BY_ROLE[role];
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      backBehavior="history"
      tabBar={(props) => !isConsole && <BottomTabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ screen }) => (
        <Tabs.Screen key={screen} name={screen} component={ScreenHost} />
      ))}
    </Tabs.Navigator>
  );
}
