import { scoreRoutes, type ScoreStatus } from '@bekal/core/score/routes';
import { REFRESH_INTERVAL_DAYS } from '@bekal/core/score/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useApiAction } from '@/hooks/use-api-action';
import { showConfirmation } from '@/services/toast';

/** Asks first, because a refresh cannot be repeated for 30 days. */
export function RefreshButton({
  nextRefreshDate,
}: Pick<ScoreStatus, 'nextRefreshDate'>): ReactNode {
  const { t } = useTranslation('score');
  const [isConfirming, setIsConfirming] = useState(false);
  const refresh = useApiAction(scoreRoutes.refreshScore, {
    onError: null,
    onSuccess() {
      setIsConfirming(false);
      showConfirmation(t('refreshed'));
    },
  });
  return (
    <>
      <Button
        label={nextRefreshDate ? t('refreshFrom', { nextRefreshDate }) : t('refresh')}
        icon="refresh"
        needsConnection
        isDisabled={nextRefreshDate !== null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('refreshTitle')}
        subtitle={t('refreshMessage', { intervalDays: REFRESH_INTERVAL_DAYS })}
        error={refresh.error}
        confirmButton={{
          label: t('refreshNow'),
          isLoading: refresh.isPending,
          onPress: () => refresh.run({}),
        }}
      />
    </>
  );
}
