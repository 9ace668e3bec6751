import type { AutoPlan } from '@bekal/core/auto-funding/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DisclosureNotice } from '@/components/account/LegalSections';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { Meter } from '@/components/ui/Meter';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { useFormat } from '@/hooks/use-format';
import { PlanSettingsRows } from './PlanSettingsRows';

export function PlanOverview({ plan }: { plan: AutoPlan }): ReactNode {
  const { t } = useTranslation('autoFunding');
  const { formatDate, formatRupiah } = useFormat();
  const isRunning = plan.status === 'running';
  const placedAmount = plan.amount - plan.unplacedAmount - plan.returnedAmount;
  const stats = plan.stoppedAt
    ? [
        { label: t('plan.returned'), value: formatRupiah(plan.returnedAmount) },
        { label: t('plan.stoppedOn'), value: formatDate(plan.stoppedAt) },
      ]
    : [
        { label: t('plan.unplaced'), value: formatRupiah(plan.unplacedAmount) },
        { label: t('plan.startedOn'), value: formatDate(plan.startedAt) },
      ];
  return (
    <>
      <Hero
        label={t('plan.placed')}
        amount={formatRupiah(placedAmount)}
        accessory={
          <Pill tone={isRunning ? 'good' : 'neutral'} label={t(`statuses.${plan.status}`)} />
        }
        stats={stats}
      >
        <Meter isOnHero label={t('plan.placed')} fraction={placedAmount / plan.amount} />
      </Hero>
      {isRunning && plan.unplacedAmount === 0 && (
        <Notice tone="good" message={t('plan.fullyPlaced')} />
      )}
      <Card>
        <PlanSettingsRows settings={plan} />
      </Card>
      <DisclosureNotice name="notDeposit" />
    </>
  );
}
