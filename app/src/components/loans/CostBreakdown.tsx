import { calculateDisbursement, type LoanParameters } from '@bekal/core/loans/simulation';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Layout';
import { useFormat } from '@/hooks/use-format';

interface CostBreakdownProps {
  loan: LoanParameters & { totalAmount: Rupiah };
  netLabel: string;
  totalLabel: string;
}

/** The fees and the interest in whole rupiah, as the money moves, as rows for a card. */
export function CostBreakdown({ loan, netLabel, totalLabel }: CostBreakdownProps): ReactNode {
  const { t } = useTranslation('loans');
  const { formatRupiah, formatSignedNumber } = useFormat();
  const { amount, totalAmount, annualRate, originationRate, adminFee, insurance } = loan;
  const { originationFee, netAmount } = calculateDisbursement(loan);
  return (
    <>
      <DetailRow
        label={t('figures.origination', { originationRate })}
        value={formatSignedNumber(-originationFee)}
      />
      <DetailRow label={t('terms.adminFee')} value={formatSignedNumber(-adminFee)} />
      <DetailRow label={t('terms.insurance')} value={formatSignedNumber(-insurance)} />
      <DetailRow isTotal label={netLabel} value={formatRupiah(netAmount)} valueColor="good" />
      <Divider />
      <DetailRow
        label={t('figures.interest', { annualRate })}
        value={formatSignedNumber(totalAmount - amount)}
      />
      <DetailRow isTotal label={totalLabel} value={formatRupiah(totalAmount)} />
    </>
  );
}
