import { useWindowDimensions } from 'react-native';
import { useRole } from '@/store/session';
import { SIDEBAR_ITEMS } from './sidebar-items';

const MIN_CONSOLE_WIDTH = 1024;
const MIN_TWO_COLUMN_WIDTH = 1280;

/** True for a reviewer whose window fits the sidebar, a queue and its detail pane. */
export function useIsConsole(): boolean {
  const { width } = useWindowDimensions();
  return useRole() === 'reviewer' && width >= MIN_CONSOLE_WIDTH;
}

/** True if the detail pane fits two columns of cards. */
export function useHasTwoColumns(): boolean {
  return useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH;
}

/** True if the sidebar is visible and links to `screenName`, which then needs no Back button. */
export function useIsSidebarScreen(screenName: string): boolean {
  return useIsConsole() && SIDEBAR_ITEMS.some((item) => item.screen === screenName);
}
