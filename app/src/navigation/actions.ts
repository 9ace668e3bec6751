import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type ParamListBase,
} from '@react-navigation/native';
import { getSession } from '@/store/session';
import type { ScreenName, ScreenParams } from './params';
import { isTabScreen } from './tabs';

export const TABS_ROUTE_NAME = 'Tabs';
export const navigationRef = createNavigationContainerRef<ParamListBase>();

type ParamsArgument<Name extends ScreenName> = undefined extends ScreenParams[Name]
  ? [params?: ScreenParams[Name]]
  : [params: ScreenParams[Name]];

function dispatchUnlessTab(
  name: string,
  params: object | undefined,
  action: Parameters<typeof navigationRef.dispatch>[0],
): void {
  const isTab = isTabScreen(getSession()?.claims.role ?? null, name);
  navigationRef.dispatch(
    isTab ? StackActions.popTo(TABS_ROUTE_NAME, { screen: name, params }) : action,
  );
}

/** Pushes a screen, or switches to it if it is one of the role's tabs. */
export function openScreen<Name extends ScreenName>(
  name: Name,
  ...[params]: ParamsArgument<Name>
): void {
  dispatchUnlessTab(name, params, CommonActions.navigate(name, params));
}

/** Pushes a screen even if the current one has the same name. */
export function pushScreen<Name extends ScreenName>(
  name: Name,
  ...[params]: ParamsArgument<Name>
): void {
  dispatchUnlessTab(name, params, StackActions.push(name, params));
}

/** Replaces the current screen, so that Back skips a finished form. */
export function replaceScreen<Name extends ScreenName>(
  name: Name,
  ...[params]: ParamsArgument<Name>
): void {
  dispatchUnlessTab(name, params, StackActions.replace(name, params));
}

/** Pops back to an earlier screen, or replaces the current one if it is not in the stack. */
export function returnToScreen<Name extends ScreenName>(
  name: Name,
  ...[params]: ParamsArgument<Name>
): void {
  dispatchUnlessTab(name, params, StackActions.popTo(name, params));
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
}
