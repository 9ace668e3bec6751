import { MAX_ADVANCE_RATE } from '@bekal/core/employment/limits';
import type { AdvanceAllowance } from '@bekal/core/employment/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero } from '@/components/ui/Hero';
import { Meter } from '@/components/ui/Meter';
import { useFormat } from '@/hooks/use-format';

interface AllowanceHeroProps {
  allowance: AdvanceAllowance;
  children?: ReactNode;
}

export function AllowanceHero({ allowance, children }: AllowanceHeroProps): ReactNode {
  const { t } = useTranslation('advances');
  const { formatRupiah } = useFormat();
  const { availableAmount, openAmount, limitAmount } = allowance;
  const stats = [
    { label: t('allowance.open'), value: formatRupiah(openAmount) },
    {
      label: t('allowance.limit', { maxRate: MAX_ADVANCE_RATE }),
      value: formatRupiah(limitAmount),
    },
  ];
  return (
    <Hero label={t('allowance.available')} amount={formatRupiah(availableAmount)} stats={stats}>
      <Meter label={t('allowance.available')} fraction={1 - openAmount / limitAmount} isOnHero />
      {children}
    </Hero>
  );
}
