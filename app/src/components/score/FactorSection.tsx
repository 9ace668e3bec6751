import { describeFinding } from '@bekal/core/score/findings';
import type { CreditScore, ScoreFactor } from '@bekal/core/score/routes';
import { BASE_SCORE } from '@bekal/core/score/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Inset, RowCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Stats } from '@/components/ui/Stats';
import { Text } from '@/components/ui/Text';
import { useFormat, useLanguage } from '@/hooks/use-format';
import { FactorRow } from './FactorRow';

function countMissingPoints({ points, maxPoints }: ScoreFactor): number {
  return maxPoints - points;
}

function ExplainedFactor({ factor }: { factor: ScoreFactor }): ReactNode {
  const { t } = useTranslation('score');
  const { formatSignedNumber } = useFormat();
  const { title, detail, advice } = describeFinding(factor, useLanguage());
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FactorRow factor={factor} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title} subtitle={detail}>
        <Inset>
          <Stats
            stats={[
              { label: t('points'), value: formatSignedNumber(factor.points) },
              { label: t('maxPoints'), value: formatSignedNumber(factor.maxPoints) },
            ]}
          />
        </Inset>
        {countMissingPoints(factor) > 0 ? (
          <Notice tone="info" icon="bulb" title={t('adviceTitle')} message={advice} />
        ) : (
          <Notice tone="good" message={t('fullPoints')} />
        )}
      </Sheet>
    </>
  );
}

/** Every factor with its points, and the advice for the one that has the most to gain. */
export function FactorSection({ score }: { score: CreditScore }): ReactNode {
  const { t } = useTranslation('score');
  const language = useLanguage();
  const [weakestFactor] = score.breakdown
    .filter((factor) => countMissingPoints(factor) > 0 && factor.finding !== 'repayments_none')
    .sort((left, right) => countMissingPoints(right) - countMissingPoints(left));
  return (
    <Section title={t('factors')}>
      <RowCard>
        {score.breakdown.map((factor) => (
          <ExplainedFactor key={factor.finding} factor={factor} />
        ))}
      </RowCard>
      {weakestFactor && (
        <Notice
          tone="info"
          icon="bulb"
          title={t('bestAdviceTitle')}
          message={describeFinding(weakestFactor, language).advice}
        />
      )}
      <Text variant="caption" color="secondaryText">
        {t('basis', { checkedAt: score.checkedAt, baseScore: BASE_SCORE })} {t('factorHint')}
      </Text>
    </Section>
  );
}
