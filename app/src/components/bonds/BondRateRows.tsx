import type { BondOffering } from '@bekal/core/bonds/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/ui/DetailRow';
import { useFormat } from '@/hooks/use-format';
import { useTenorFormat } from './use-tenor-format';

export function BondRateRows({ offering }: { offering: BondOffering }): ReactNode {
  const { t } = useTranslation('bonds');
  const { formatPercent } = useFormat();
  const formatTenor = useTenorFormat();
  return (
    <>
      <DetailRow label={t('terms.coupon')} value={formatPercent(offering.coupon)} />
      <DetailRow label={t('terms.tenor')} value={formatTenor(offering.tenorMonths)} />
    </>
  );
}
