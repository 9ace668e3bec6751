import {
  MAX_INVOICE_ADVANCE_RATE,
  MAX_LOAN_AMOUNT,
  MAX_TENOR,
  MIN_ANNUAL_RATE,
  MIN_LOAN_AMOUNTS,
  MIN_ORIGINATION_RATE,
  LOAN_PRODUCTS,
} from '@bekal/core/loans/limits';
import type { BorrowerSummary } from '@bekal/core/loans/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { PRODUCT_APPEARANCE } from '@/components/loans/appearance';
import { BorrowerHero, useBorrowerSummary } from '@/components/loans/BorrowerHero';
import { BorrowerTasks } from '@/components/loans/BorrowerTasks';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { Disc } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { FeatureTiles, type FeatureTile } from '@/components/ui/Tiles';
import { useTextFit } from '@/components/ui/use-text-fit';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';
import { resumeApplication } from '@/services/loan-application';

const BORROWING_STEPS = ['apply', 'accept', 'receive'] as const;
const HERO_SKELETON_HEIGHTS = [220];
const PITCH_FIGURES = { minAmount: MIN_LOAN_AMOUNTS.cash, maxRate: MAX_INVOICE_ADVANCE_RATE };

function HubHero({ summary }: { summary: BorrowerSummary }): ReactNode {
  const { t } = useTranslation(['borrowing', 'common']);
  const { formatPercent, formatRupiah } = useFormat();
  const { isNarrow } = useTextFit();
  const actions = (
    <Row wraps gap="small">
      <Button
        variant="accent"
        icon={isNarrow ? undefined : 'calculator'}
        isCompact
        fills
        label={t('hub.simulate')}
        onPress={() => openScreen('Simulator')}
      />
      <Button
        variant="overlay"
        icon={isNarrow ? undefined : 'albums'}
        isCompact
        fills
        label={t('list.title')}
        onPress={() => openScreen('Loans')}
      />
    </Row>
  );
  if (summary.activeLoanCount > 0) return <BorrowerHero summary={summary}>{actions}</BorrowerHero>;
  const stats = [
    { label: t('hub.rateLabel'), value: formatPercent(MIN_ANNUAL_RATE) },
    { label: t('hub.feeLabel'), value: formatPercent(MIN_ORIGINATION_RATE) },
    { label: t('hub.tenorLabel'), value: t('common:months', { count: MAX_TENOR }) },
  ];
  return (
    <Hero label={t('hub.heroLabel')} amount={formatRupiah(MAX_LOAN_AMOUNT)} stats={stats}>
      {actions}
    </Hero>
  );
}

function HubTiles({ summary }: { summary: BorrowerSummary | undefined }): ReactNode {
  const { t } = useTranslation(['borrowing', 'loans']);
  const productTiles = LOAN_PRODUCTS.map((product): FeatureTile => {
    const count = summary?.openLoanCounts[product] ?? 0;
    return {
      ...PRODUCT_APPEARANCE[product],
      label: product === 'salary' ? t('hub.employees') : t(`loans:products.${product}`),
      detail:
        count > 0 ? t(`hub.open.${product}`, { count }) : t(`hub.pitch.${product}`, PITCH_FIGURES),
      onPress: () => (product === 'salary' ? openScreen('Employees') : resumeApplication(product)),
    };
  });
  const scoreTile: FeatureTile = {
    icon: 'speedometer',
    tone: 'waiting',
    label: t('hub.score'),
    detail: summary?.score ? t('hub.scoreDetail', summary.score) : t('hub.checkScore'),
    onPress: () => openScreen('CreditScore'),
  };
  return <FeatureTiles tiles={[...productTiles, scoreTile]} />;
}

function BorrowingSteps(): ReactNode {
  const { t } = useTranslation('borrowing');
  return (
    <Section title={t('hub.steps.title')}>
      <RowCard>
        {BORROWING_STEPS.map((step, index) => (
          <ListRow
            key={step}
            leading={<Disc tone="good" text={String(index + 1)} size={36} />}
            title={t(`hub.steps.${step}.title`)}
            subtitle={t(`hub.steps.${step}.detail`)}
          />
        ))}
      </RowCard>
    </Section>
  );
}

/** The entry points need no summary, so the simulator and a draft stay reachable offline. */
export function LoansHubScreen(): ReactNode {
  const { t } = useTranslation(['borrowing', 'common']);
  const query = useBorrowerSummary();
  const summary = query.data;
  return (
    <Screen title={t('common:tabs.loans')} subtitle={t('hub.subtitle')} query={summary && query}>
      {summary ? (
        <HubHero summary={summary} />
      ) : (
        <>
          <QueryFallback query={query} skeletonHeights={HERO_SKELETON_HEIGHTS} />
          <Button
            icon="calculator"
            label={t('simulator.title')}
            onPress={() => openScreen('Simulator')}
          />
        </>
      )}
      {summary && <BorrowerTasks {...summary} />}
      <HubTiles summary={summary} />
      {summary?.activeLoanCount === 0 && <BorrowingSteps />}
    </Screen>
  );
}
