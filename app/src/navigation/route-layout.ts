import type { Access } from '@bekal/core/api/access';
import type { Role } from '@bekal/core/users/roles';
import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { TABS_ROUTE_NAME } from './actions';
import type { ScreenName } from './params';
import { SCREENS } from './screen-table';
import { isTabScreen } from './tabs';

/** The part of the app that is mounted: sign-in, choosing a role, or one role's tabs. */
export type AppStage = 'signedOut' | 'registration' | Role;

interface RouteLayout {
  initialRouteName: string;
  stackScreenNames: ScreenName[];
  linking: LinkingOptions<ParamListBase>;
}

export const ROOT_PATH = 'app';

/** The first screen of each list is the initial one. */
const ONBOARDING_SCREENS = {
  signedOut: ['Landing', 'SignIn'],
  registration: ['RoleChoice'],
} as const;

function isAllowed(access: Access, stage: AppStage): boolean {
  if (access.type === 'public') return true;
  if (stage === 'signedOut' || stage === 'registration') return false;
  return access.type === 'session' || access.roles.includes(stage);
}

function listAllowedScreens(stage: AppStage): ScreenName[] {
  const onboardingNames: string[] = Object.values(ONBOARDING_SCREENS).flat();
  return Object.entries(SCREENS)
    .filter(([name, { access }]) => !onboardingNames.includes(name) && isAllowed(access, stage))
    .map(([name]) => name as ScreenName);
}

function mapToPaths(names: ScreenName[]): Record<string, string> {
  return Object.fromEntries(names.map((name) => [name, SCREENS[name].path]));
}

function createLayout(
  initialRouteName: string,
  stackScreenNames: ScreenName[],
  nestedPaths: object = {},
): RouteLayout {
  const screens = { ...nestedPaths, ...mapToPaths(stackScreenNames) };
  return {
    initialRouteName,
    stackScreenNames,
    linking: { prefixes: ['bekal://'], config: { path: ROOT_PATH, initialRouteName, screens } },
  };
}

export function buildRouteLayout(stage: AppStage): RouteLayout {
  const allowedNames = listAllowedScreens(stage);
  if (stage === 'signedOut' || stage === 'registration') {
    return createLayout(ONBOARDING_SCREENS[stage][0], [
      ...ONBOARDING_SCREENS[stage],
      ...allowedNames,
    ]);
  }
  const tabPaths = mapToPaths(allowedNames.filter((name) => isTabScreen(stage, name)));
  return createLayout(
    TABS_ROUTE_NAME,
    allowedNames.filter((name) => !isTabScreen(stage, name)),
    { [TABS_ROUTE_NAME]: { screens: tabPaths } },
  );
}
