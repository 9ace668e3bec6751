import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { RecentAuditCard } from '@/components/reviewer/audit/RecentAuditCard';
import { FeatureTiles } from '@/components/ui/Tiles';
import { openScreen } from '@/navigation/actions';

const DESTINATIONS = [
  { section: 'transfers', screen: 'TransferOperations', icon: 'swap-horizontal', tone: 'info' },
  { section: 'gold', screen: 'GoldOperations', icon: 'diamond', tone: 'waiting' },
  { section: 'bonds', screen: 'BondOperations', icon: 'ribbon', tone: 'good' },
  { section: 'audit', screen: 'AuditTrail', icon: 'list', tone: 'purple' },
] as const;

export function OperationsHubScreen(): ReactNode {
  const { t } = useTranslation(['review', 'common']);
  const tiles = DESTINATIONS.map(({ section, screen, icon, tone }) => ({
    label: t(`sections.${section}`),
    detail: t(`operations.${section}`),
    icon,
    tone,
    onPress: (): void => openScreen(screen),
  }));
  return (
    <Screen title={t('common:tabs.operations')}>
      <FeatureTiles tiles={tiles} />
      <RecentAuditCard title={t('operations.recent')} />
    </Screen>
  );
}
