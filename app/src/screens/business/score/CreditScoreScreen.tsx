import { BAND_MIN_SCORES, isHealthyBand } from '@bekal/core/score/bands';
import { scoreRoutes, type CreditScore, type ScoreStatus } from '@bekal/core/score/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { FactorSection } from '@/components/score/FactorSection';
import { RefreshButton } from '@/components/score/RefreshButton';
import { ScoreGauge } from '@/components/score/ScoreGauge';
import { ScoreHistoryRow } from '@/components/score/ScoreHistoryRow';
import {
  findCoveredPeriod,
  useRecentStatements,
} from '@/components/statements/use-recent-statements';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useApiAction } from '@/hooks/use-api-action';
import { useApiQuery } from '@/hooks/use-api-query';
import { openScreen } from '@/navigation/actions';

/** The current score and the three before it. */
const RECENT_SCORE_COUNT = 4;

function ScoreHero({ creditScore }: { creditScore: CreditScore }): ReactNode {
  const { t } = useTranslation('score');
  const { score, band } = creditScore;
  return (
    <Hero>
      <ScoreGauge creditScore={creditScore} />
      <Text variant="caption" color="heroLabel" align="center">
        {isHealthyBand(band)
          ? t('fastTrack')
          : t('pointsToFastTrack', { count: BAND_MIN_SCORES.B - score })}
      </Text>
    </Hero>
  );
}

function StatementsLink(): ReactNode {
  const { t } = useTranslation('score');
  const period = findCoveredPeriod(useRecentStatements());
  return (
    <RowCard>
      <ListRow
        icon={period ? 'documents' : 'cloud-upload'}
        tone={period ? 'good' : 'info'}
        title={t('addStatements')}
        subtitle={period ? t('statementsRead', period) : t('addStatementsHint')}
        onPress={() => openScreen('BankStatements')}
      />
    </RowCard>
  );
}

function EarlierScores(): ReactNode {
  const { t } = useTranslation(['score', 'common']);
  const { data } = useApiQuery(
    scoreRoutes.listScores,
    { query: { limit: RECENT_SCORE_COUNT } },
    { savesOffline: true },
  );
  if (!data || data.items.length < 2) return null;
  const seeAll = { label: t('common:seeAll'), onPress: (): void => openScreen('ScoreHistory') };
  return (
    <Section title={t('history.title')} action={data.nextCursor ? seeAll : undefined}>
      <RowCard>
        {data.items.slice(1).map((score) => (
          <ScoreHistoryRow key={score.id} score={score} />
        ))}
      </RowCard>
    </Section>
  );
}

function ScoreIntro(): ReactNode {
  const { t } = useTranslation('score');
  const hasStatements = useRecentStatements().length > 0;
  return (
    <>
      <Hero>
        <ScoreGauge creditScore={null} />
      </Hero>
      <Section title={t('introTitle')}>
        <Text color="secondaryText">{t(hasStatements ? 'readyMessage' : 'introMessage')}</Text>
      </Section>
      <StatementsLink />
    </>
  );
}

function ScoreContent({ current, hasNewStatements, nextRefreshDate }: ScoreStatus): ReactNode {
  const { t } = useTranslation('score');
  if (!current) return <ScoreIntro />;
  return (
    <>
      <ScoreHero creditScore={current} />
      {hasNewStatements && (
        <Notice tone="info" message={t(nextRefreshDate ? 'newStatementsLater' : 'newStatements')} />
      )}
      {current.hasLittleHistory && !hasNewStatements && (
        <Notice
          tone="waiting"
          icon="hourglass"
          title={t('littleHistoryTitle')}
          message={t('littleHistory')}
          action={{ label: t('add'), onPress: () => openScreen('BankStatements') }}
        />
      )}
      <FactorSection score={current} />
      <StatementsLink />
      <EarlierScores />
    </>
  );
}

export function CreditScoreScreen(): ReactNode {
  const { t } = useTranslation('score');
  const query = useApiQuery(scoreRoutes.getScore, {}, { savesOffline: true });
  // The button stays busy until the score shows: a second tap would use up the 30-day refresh.
  const firstCheck = useApiAction(scoreRoutes.refreshScore, { onSuccess: () => query.refetch() });
  const status = query.data;
  const footer = status?.current ? (
    <RefreshButton nextRefreshDate={status.nextRefreshDate} />
  ) : (
    <Button
      label={t('check')}
      needsConnection
      isLoading={firstCheck.isPending}
      onPress={() => firstCheck.run({})}
    />
  );
  return (
    <Screen title={t('title')} query={query} footer={status && footer}>
      {status && <ScoreContent {...status} />}
    </Screen>
  );
}
