import { autoFundingRoutes, type AutoPlan } from '@bekal/core/auto-funding/routes';
import { SECOND_MS } from '@bekal/core/dates/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AllocationCard } from '@/components/funding/plan/AllocationCard';
import { PlanIntroduction } from '@/components/funding/plan/PlanIntroduction';
import { PlanOverview } from '@/components/funding/plan/PlanOverview';
import { RankingButton } from '@/components/funding/plan/RankingButton';
import { StopPlanButton } from '@/components/funding/plan/StopPlanButton';
import { ListScreen } from '@/components/layout/ListScreen';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Notice } from '@/components/ui/Notice';
import { ResultHeader } from '@/components/ui/ResultHeader';
import { Section } from '@/components/ui/Section';
import { useApiQuery, usePagedQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

/** A job makes the allocations, so the screen polls while the plan is running. */
function getPollInterval(plan: AutoPlan | null | undefined): number | false {
  return plan?.status === 'running' && POLL_INTERVAL_MS;
}

function StopResult({ plan, onDone }: { plan: AutoPlan; onDone: () => void }): ReactNode {
  const { t } = useTranslation(['autoFunding', 'common']);
  const { formatRupiah } = useFormat();
  const placedAmount = plan.amount - plan.returnedAmount;
  return (
    <Screen title={t('title')} footer={<Button label={t('common:done')} onPress={onDone} />}>
      <ResultHeader
        title={t('stop.done')}
        amount={formatRupiah(plan.returnedAmount)}
        caption={t('stop.returning')}
      />
      <Card>
        <DetailRow label={t('settings.amount')} value={formatRupiah(plan.amount)} />
        <DetailRow label={t('plan.placed')} value={formatRupiah(placedAmount)} />
      </Card>
      {placedAmount > 0 && <Notice message={t('stop.message')} />}
    </Screen>
  );
}

export function AutoFundingScreen(): ReactNode {
  const { t } = useTranslation('autoFunding');
  const [stoppedPlan, setStoppedPlan] = useState<AutoPlan | null>(null);
  const planQuery = useApiQuery(
    autoFundingRoutes.getLatestPlan,
    {},
    { savesOffline: true, getPollInterval: (data) => getPollInterval(data.plan) },
  );
  const plan = planQuery.data?.plan;
  const allocations = usePagedQuery(
    autoFundingRoutes.listAllocations,
    { query: {} },
    { savesOffline: true, getPollInterval: () => getPollInterval(plan) },
  );
  if (stoppedPlan) return <StopResult plan={stoppedPlan} onDone={() => setStoppedPlan(null)} />;

  const frameProps = { title: t('title'), headerAction: <RankingButton /> };
  const setUpButton = <Button label={t('setUp')} onPress={() => openScreen('NewPlan')} />;
  if (!plan) {
    return (
      <Screen {...frameProps} query={planQuery} footer={planQuery.data && setUpButton}>
        <PlanIntroduction />
      </Screen>
    );
  }
  return (
    <ListScreen
      {...frameProps}
      query={allocations}
      variant="cards"
      listHeader={
        <>
          <PlanOverview plan={plan} />
          <Section title={t('allocation.title')} />
        </>
      }
      renderItem={(allocation) => <AllocationCard allocation={allocation} />}
      emptyState={{
        icon: 'hourglass',
        tone: 'purple',
        title: t('allocation.empty.title'),
        message: t(`allocation.empty.${plan.status}`),
      }}
      footer={
        plan.status === 'running' ? (
          <StopPlanButton plan={plan} onStopped={setStoppedPlan} />
        ) : (
          setUpButton
        )
      }
    />
  );
}
