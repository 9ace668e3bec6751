import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { openScreen } from '@/navigation/actions';

export function TradingPausedState(): ReactNode {
  const { t } = useTranslation(['gold', 'portfolio']);
  return (
    <EmptyState
      icon="pause"
      tone="waiting"
      title={t('paused.title')}
      message={t('paused.message')}
      action={{
        label: t('portfolio:hub.otherInvestments'),
        onPress: () => openScreen('InvestHub'),
      }}
    />
  );
}
