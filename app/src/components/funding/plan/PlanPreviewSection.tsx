import { calculateYieldAfterLoss } from '@bekal/core/auto-funding/allocation';
import { LOWEST_GRADES } from '@bekal/core/auto-funding/limits';
import {
  autoFundingRoutes,
  type PlanPreview,
  type PlanSettings,
} from '@bekal/core/auto-funding/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { GRADE_TONES } from '@/components/loans/appearance';
import { RowCard } from '@/components/ui/Card';
import { Disc } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';

interface PreviewProps {
  preview: PlanPreview;
  settings: PlanSettings;
}

const SKELETON_HEIGHTS = [64, 140];

function NoMatchNotice({ preview: { openCount, yieldRange }, settings }: PreviewProps): ReactNode {
  const { t } = useTranslation('autoFunding');

  function describeCause(): string {
    if (openCount === 0) return t('preview.noLoans');
    if (!yieldRange) return t('preview.noGrade', { grade: LOWEST_GRADES[settings.risk] });
    return t(
      yieldRange.lowest === yieldRange.highest ? 'preview.oneYield' : 'preview.noYield',
      yieldRange,
    );
  }

  return (
    <Notice
      tone="waiting"
      title={t('preview.noMatch')}
      message={`${describeCause()} ${t('preview.willWait')}`}
    />
  );
}

function PreviewResult({ preview, settings }: PreviewProps): ReactNode {
  const { t } = useTranslation('autoFunding');
  const { formatRupiah } = useFormat();
  const { matchCount, placeableAmount, decisions } = preview;
  if (matchCount === 0) return <NoMatchNotice preview={preview} settings={settings} />;
  return (
    <>
      <Notice
        tone="good"
        title={t('preview.matches', { count: matchCount })}
        message={t(
          placeableAmount < settings.amount ? 'preview.partlyPlaced' : 'preview.fullyPlaced',
          { placeableAmount },
        )}
      />
      <RowCard>
        {decisions.map(({ loanId, businessName, grade, amount, investorYield, expectedLoss }) => (
          <ListRow
            key={loanId}
            leading={<Disc shape="square" tone={GRADE_TONES[grade]} text={grade} />}
            title={businessName}
            subtitle={t('preview.yields', {
              investorYield,
              yieldAfterLoss: calculateYieldAfterLoss(investorYield, expectedLoss),
            })}
            value={formatRupiah(amount)}
          />
        ))}
      </RowCard>
      <Text variant="caption" color="secondaryText">
        {t('preview.turns')}
      </Text>
    </>
  );
}

/** What a plan with valid `settings` would fund now, or why it would fund nothing. */
export function PlanPreviewSection({ settings }: { settings: PlanSettings }): ReactNode {
  const { t } = useTranslation('autoFunding');
  const query = useApiQuery(
    autoFundingRoutes.previewPlan,
    { query: settings },
    { savesOffline: false },
  );
  return (
    <Section title={t('preview.title')}>
      {query.data ? (
        <PreviewResult preview={query.data} settings={settings} />
      ) : (
        <QueryFallback query={query} skeletonHeights={SKELETON_HEIGHTS} />
      )}
    </Section>
  );
}
