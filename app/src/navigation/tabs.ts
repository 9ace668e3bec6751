import type { Role } from '@bekal/core/users/roles';
import type { IconName } from '@/components/ui/Icon';
import type { commonText } from '@/i18n/text/common';
import type { ScreenName } from './params';

export interface TabDefinition {
  screen: ScreenName;
  labelKey: keyof typeof commonText.en.tabs;
  icon: IconName;
  activeIcon: IconName;
}

const HOME_TAB: TabDefinition = {
  screen: 'Home',
  labelKey: 'home',
  icon: 'grid-outline',
  activeIcon: 'grid',
};
const LOANS_TAB: TabDefinition = {
  screen: 'LoansHub',
  labelKey: 'loans',
  icon: 'cash-outline',
  activeIcon: 'cash',
};
const INVEST_TAB: TabDefinition = {
  screen: 'InvestHub',
  labelKey: 'invest',
  icon: 'trending-up-outline',
  activeIcon: 'trending-up',
};
const ACTIVITY_TAB: TabDefinition = {
  screen: 'Activity',
  labelKey: 'activity',
  icon: 'receipt-outline',
  activeIcon: 'receipt',
};
const PROFILE_TAB: TabDefinition = {
  screen: 'Profile',
  labelKey: 'profile',
  icon: 'person-outline',
  activeIcon: 'person',
};

const PAYMENTS_TAB: TabDefinition = {
  screen: 'PaymentsHub',
  labelKey: 'payments',
  icon: 'swap-horizontal-outline',
  activeIcon: 'swap-horizontal',
};
const PORTFOLIO_TAB: TabDefinition = {
  screen: 'Portfolio',
  labelKey: 'portfolio',
  icon: 'pie-chart-outline',
  activeIcon: 'pie-chart',
};
const ADVANCES_TAB: TabDefinition = {
  screen: 'Advances',
  labelKey: 'advances',
  icon: 'wallet-outline',
  activeIcon: 'wallet',
};

const REVIEWER_TABS: TabDefinition[] = [
  { screen: 'ReviewOverview', labelKey: 'overview', icon: 'grid-outline', activeIcon: 'grid' },
  {
    screen: 'VerificationQueue',
    labelKey: 'verifications',
    icon: 'id-card-outline',
    activeIcon: 'id-card',
  },
  { screen: 'LoanQueue', labelKey: 'loans', icon: 'cash-outline', activeIcon: 'cash' },
  {
    screen: 'OperationsHub',
    labelKey: 'operations',
    icon: 'briefcase-outline',
    activeIcon: 'briefcase',
  },
];

/** A screen is a tab for the roles that list it here, and a pushed screen for the others. */
export const TABS_BY_ROLE: Record<Role, TabDefinition[]> = {
  business: [HOME_TAB, LOANS_TAB, PAYMENTS_TAB, INVEST_TAB, PROFILE_TAB],
  investor: [HOME_TAB, INVEST_TAB, PORTFOLIO_TAB, ACTIVITY_TAB, PROFILE_TAB],
  employee: [HOME_TAB, ADVANCES_TAB, ACTIVITY_TAB, PROFILE_TAB],
  reviewer: [...REVIEWER_TABS, PROFILE_TAB],
};

export function isTabScreen(role: Role | null, name: string): boolean {
  return role !== null && TABS_BY_ROLE[role].some((tab) => tab.screen === name);
}
