import { ASSUMED_LOSSES } from '@bekal/core/auto-funding/expected-loss';
import { autoFundingRoutes } from '@bekal/core/auto-funding/routes';
import { BANDS } from '@bekal/core/score/bands';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { IconButton } from '@/components/ui/Button';
import { Inset } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';

const SKELETON_HEIGHTS = [180];

/** Opens the explanation of how a plan ranks loans, with each grade's expected loss. */
export function RankingButton(): ReactNode {
  const { t } = useTranslation('autoFunding');
  const { formatPercent } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const query = useApiQuery(
    autoFundingRoutes.getExpectedLosses,
    {},
    { savesOffline: true, isEnabled: isOpen },
  );
  const losses = query.data;
  return (
    <>
      <IconButton
        label={t('ranking.title')}
        icon="help-circle-outline"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('ranking.title')}>
        <Text>{t('ranking.order')}</Text>
        {losses ? (
          <Inset>
            <Text variant="strong">{t('ranking.losses')}</Text>
            {BANDS.map((grade) => (
              <DetailRow
                key={grade}
                label={t('ranking.grade', { grade, assumedLoss: ASSUMED_LOSSES[grade] })}
                value={formatPercent(losses[grade])}
              />
            ))}
          </Inset>
        ) : (
          <QueryFallback query={query} skeletonHeights={SKELETON_HEIGHTS} />
        )}
        <Text color="secondaryText">{t('ranking.method')}</Text>
      </Sheet>
    </>
  );
}
