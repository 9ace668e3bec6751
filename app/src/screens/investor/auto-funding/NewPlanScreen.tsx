import { autoFundingRoutes, type AutoPlan } from '@bekal/core/auto-funding/routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlanSettingsRows } from '@/components/funding/plan/PlanSettingsRows';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ResultHeader } from '@/components/ui/ResultHeader';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { returnToScreen } from '@/navigation/actions';
import { PlanForm } from './PlanForm';

export function NewPlanScreen(): ReactNode {
  const { t } = useTranslation('autoFunding');
  const { formatDateTime, formatRupiah } = useFormat();
  const [startedPlan, setStartedPlan] = useState<AutoPlan | null>(null);
  const query = useApiQuery(autoFundingRoutes.getLatestPlan, {}, { savesOffline: true });
  if (!query.data) return <Screen title={t('form.title')} query={query} />;
  const plan = startedPlan ?? query.data.plan;
  if (plan?.status !== 'running')
    return <PlanForm isFirstFunding={query.data.isFirstFunding} onStarted={setStartedPlan} />;

  return (
    <Screen
      title={t('form.title')}
      footer={<Button label={t('result.open')} onPress={() => returnToScreen('AutoFunding')} />}
    >
      <ResultHeader
        title={t('result.heading')}
        amount={formatRupiah(plan.amount)}
        caption={formatDateTime(plan.startedAt)}
      />
      <Card>
        <PlanSettingsRows settings={plan} />
      </Card>
      <Notice message={t('result.next')} />
    </Screen>
  );
}
