import type { TabDefinition } from './tabs';

export const REVIEWER_TABS: TabDefinition[] = [
  {
    screen: 'VerificationQueue',
    labelKey: 'verifications',
    icon: 'id-card-outline',
    activeIcon: 'id-card',
  },
  { screen: 'LoanQueue', labelKey: 'loans', icon: 'cash-outline', activeIcon: 'cash' },
];
