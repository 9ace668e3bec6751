import type { TabDefinition } from './tabs';

export const REVIEWER_TABS: TabDefinition[] = [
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
