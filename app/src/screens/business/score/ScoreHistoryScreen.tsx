import { scoreRoutes } from '@bekal/core/score/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/layout/ListScreen';
import { ScoreHistoryRow } from '@/components/score/ScoreHistoryRow';
import { usePagedQuery } from '@/hooks/use-api-query';
import { returnToScreen } from '@/navigation/actions';

export function ScoreHistoryScreen(): ReactNode {
  const { t } = useTranslation('score');
  const query = usePagedQuery(scoreRoutes.listScores, { query: {} }, { savesOffline: true });
  return (
    <ListScreen
      title={t('history.allTitle')}
      query={query}
      variant="rows"
      renderItem={(score) => <ScoreHistoryRow score={score} />}
      emptyState={{
        icon: 'speedometer',
        title: t('history.emptyTitle'),
        message: t('history.emptyMessage'),
        action: { label: t('check'), onPress: () => returnToScreen('CreditScore') },
      }}
    />
  );
}
