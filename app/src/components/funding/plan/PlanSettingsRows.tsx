import { calculateLoanCap } from '@bekal/core/auto-funding/allocation';
import { LOWEST_GRADES } from '@bekal/core/auto-funding/limits';
import type { PlanSettings } from '@bekal/core/auto-funding/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/ui/DetailRow';
import { useFormat } from '@/hooks/use-format';

export function PlanSettingsRows({ settings }: { settings: PlanSettings }): ReactNode {
  const { t } = useTranslation(['autoFunding', 'loans']);
  const { formatRupiah } = useFormat();
  const { amount, risk, minYield, maxYield } = settings;
  return (
    <>
      <DetailRow label={t('settings.amount')} value={formatRupiah(amount)} />
      <DetailRow
        label={t('settings.risk')}
        value={`${t(`risks.${risk}`)} · A–${LOWEST_GRADES[risk]}`}
      />
      <DetailRow
        label={t('settings.band')}
        value={
          minYield === maxYield
            ? t('loans:figures.perYear', { rate: minYield })
            : t('settings.bandValue', { minYield, maxYield })
        }
      />
      <DetailRow label={t('settings.loanCap')} value={formatRupiah(calculateLoanCap(amount))} />
    </>
  );
}
