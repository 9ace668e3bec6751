import type { LoanSimulation } from '@bekal/core/loans/simulation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/ui/DetailRow';
import { Hero } from '@/components/ui/Hero';
import { Divider } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/use-format';

export function InstallmentHero({ simulation }: { simulation: LoanSimulation }): ReactNode {
  const { t } = useTranslation('loans');
  const { formatRupiah } = useFormat();
  const stats = [
    {
      label: t('figures.interest', { annualRate: simulation.annualRate }),
      value: formatRupiah(simulation.interest),
    },
    { label: t('figures.total'), value: formatRupiah(simulation.total) },
  ];
  return (
    <Hero
      label={t('figures.installment')}
      amount={formatRupiah(simulation.monthlyInstallment)}
      stats={stats}
    />
  );
}

/** The fees, the net amount and the true yearly cost, as rows for a card. */
export function FeeBreakdown({ simulation }: { simulation: LoanSimulation }): ReactNode {
  const { t } = useTranslation('loans');
  const { formatNumber, formatRupiah } = useFormat();
  const { originationRate, originationFee, adminFee, insurance, netReceived, yearlyCost } =
    simulation;
  return (
    <>
      <DetailRow
        label={t('figures.origination', { originationRate })}
        value={formatNumber(`-${originationFee}`)}
      />
      <DetailRow label={t('terms.adminFee')} value={formatNumber(`-${adminFee}.00`)} />
      <DetailRow label={t('terms.insurance')} value={formatNumber(`-${insurance}.00`)} />
      <Divider />
      <DetailRow
        isTotal
        label={t('figures.netReceived')}
        value={formatRupiah(netReceived)}
        valueColor="good"
      />
      <Notice message={t('figures.yearlyCost', { yearlyCost })} />
    </>
  );
}
