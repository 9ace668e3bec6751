import type { CustomerRole } from '@bekal/core/users/roles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortcutGrid, type Shortcut } from '@/components/ui/Tiles';
import { openScreen } from '@/navigation/actions';
import { resumeApplication } from '@/services/loan-application';
import { useRole } from '@/store/session';

const SHORTCUTS = {
  borrow: { icon: 'cash', tone: 'good', onPress: () => openScreen('Simulator') },
  invoices: { icon: 'document-text', tone: 'info', onPress: () => resumeApplication('invoice') },
  employees: { icon: 'people', tone: 'purple', onPress: () => openScreen('Employees') },
  cards: { icon: 'card', tone: 'waiting', onPress: () => openScreen('Cards') },
  links: { icon: 'link', tone: 'info', onPress: () => openScreen('PaymentLinks') },
  scheduled: { icon: 'time', tone: 'purple', onPress: () => openScreen('ScheduledTransfers') },
  invest: { icon: 'trending-up', tone: 'good', onPress: () => openScreen('InvestHub') },
  reports: { icon: 'bar-chart', tone: 'waiting', onPress: () => openScreen('Reports') },
  fund: { icon: 'storefront', tone: 'good', onPress: () => openScreen('Marketplace') },
  auto: { icon: 'sync', tone: 'purple', onPress: () => openScreen('AutoFunding') },
  gold: { icon: 'diamond', tone: 'waiting', onPress: () => openScreen('Gold') },
  bonds: { icon: 'ribbon', tone: 'info', onPress: () => openScreen('Bonds') },
  portfolio: { icon: 'pie-chart', tone: 'good', onPress: () => openScreen('Portfolio') },
  transfers: { icon: 'swap-horizontal', tone: 'info', onPress: () => openScreen('Transfers') },
  advances: { icon: 'wallet', tone: 'good', onPress: () => openScreen('Advances') },
} satisfies Record<string, Omit<Shortcut, 'label'>>;

const SHORTCUTS_BY_ROLE: Record<CustomerRole, (keyof typeof SHORTCUTS)[]> = {
  business: ['borrow', 'invoices', 'employees', 'cards', 'links', 'scheduled', 'invest', 'reports'],
  investor: ['fund', 'auto', 'gold', 'bonds', 'transfers', 'portfolio', 'scheduled', 'reports'],
  employee: ['advances', 'transfers', 'scheduled', 'reports'],
};

export function HomeShortcuts({ hasEmployer }: { hasEmployer: boolean }): ReactNode {
  const { t } = useTranslation('home');
  const role = useRole();
  if (role === null || role === 'reviewer') return null;
  const names = new Set(SHORTCUTS_BY_ROLE[role]);
  if (hasEmployer) names.add('advances');
  return (
    <ShortcutGrid
      shortcuts={[...names].map((name) => ({ ...SHORTCUTS[name], label: t(`shortcuts.${name}`) }))}
    />
  );
}
