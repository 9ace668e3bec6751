import { scoreRoutes } from '@bekal/core/score/routes';
import { BASE_SCORE } from '@bekal/core/score/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { GRADE_TONES } from '@/components/loans/appearance';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useApiQuery } from '@/hooks/use-api-query';
import { FactorRow } from './FactorRow';

const SKELETON_HEIGHTS = [40, 240];

/** For a reviewer: the score that an application received, and each factor's points. */
export function ScoreFactorsPanel({ loanId }: { loanId: string }): ReactNode {
  const { t } = useTranslation('score');
  const query = useApiQuery(
    scoreRoutes.getApplicationScore,
    { params: { id: loanId } },
    { savesOffline: false },
  );
  const score = query.data;
  return (
    <Card>
      <Section title={t('title')} />
      {score ? (
        <>
          <Row wraps>
            <Text variant="amount">{score.score}</Text>
            <Pill label={t(`bands.${score.band}`)} tone={GRADE_TONES[score.band]} />
          </Row>
          {score.hasLittleHistory && <Notice tone="waiting" message={t('review.littleHistory')} />}
          <Column gap="none">
            {score.breakdown.map((factor) => (
              <FactorRow key={factor.finding} factor={factor} />
            ))}
          </Column>
          <Text variant="caption" color="secondaryText">
            {t('basis', { checkedAt: score.checkedAt, baseScore: BASE_SCORE })}
          </Text>
        </>
      ) : (
        <QueryFallback query={query} skeletonHeights={SKELETON_HEIGHTS} />
      )}
    </Card>
  );
}
