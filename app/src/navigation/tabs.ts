import type { Role } from '@bekal/core/users/roles';
import type { IconName } from '@/components/ui/Icon';
import type { commonText } from '@/i18n/text/common';
import type { ScreenName } from './params';

type FilledIconName<Name = IconName> = Name extends `${infer Base}-outline` ? Base : never;

export interface TabDefinition {
  screen: ScreenName;
  labelKey: keyof typeof commonText.en.tabs;
  /** Shown while the tab is active. Its outlined form is shown otherwise. */
  icon: FilledIconName;
}

const HOME_TAB: TabDefinition = { screen: 'Home', labelKey: 'home', icon: 'grid' };
const INVEST_TAB: TabDefinition = { screen: 'InvestHub', labelKey: 'invest', icon: 'trending-up' };
const ACTIVITY_TAB: TabDefinition = { screen: 'Activity', labelKey: 'activity', icon: 'receipt' };
const PROFILE_TAB: TabDefinition = { screen: 'Profile', labelKey: 'profile', icon: 'person' };

/** A screen is a tab for the roles that list it here, and a pushed screen for the others. */
export const TABS_BY_ROLE: Record<Role, TabDefinition[]> = {
  business: [
    HOME_TAB,
    { screen: 'LoansHub', labelKey: 'loans', icon: 'cash' },
    { screen: 'PaymentsHub', labelKey: 'payments', icon: 'swap-horizontal' },
    INVEST_TAB,
    PROFILE_TAB,
  ],
  investor: [
    HOME_TAB,
    INVEST_TAB,
    { screen: 'Portfolio', labelKey: 'portfolio', icon: 'pie-chart' },
    ACTIVITY_TAB,
    PROFILE_TAB,
  ],
  employee: [
    HOME_TAB,
    { screen: 'Advances', labelKey: 'advances', icon: 'wallet' },
    ACTIVITY_TAB,
    PROFILE_TAB,
  ],
  reviewer: [
    { screen: 'ReviewOverview', labelKey: 'overview', icon: 'grid' },
    { screen: 'VerificationQueue', labelKey: 'verifications', icon: 'id-card' },
    { screen: 'LoanQueue', labelKey: 'loans', icon: 'cash' },
    { screen: 'OperationsHub', labelKey: 'operations', icon: 'briefcase' },
    PROFILE_TAB,
  ],
};

export function isTabScreen(role: Role | null, name: string): boolean {
  return role !== null && TABS_BY_ROLE[role].some((tab) => tab.screen === name);
}
