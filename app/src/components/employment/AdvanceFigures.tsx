import type { AdvanceQuote } from '@bekal/core/employment/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/hooks/use-format';

export type AdvanceViewer = 'employee' | 'employer';

interface AdvanceFiguresProps {
  quote: AdvanceQuote;
  viewer: AdvanceViewer;
}

/** The fees, what arrives, what is repaid and the true yearly cost. */
export function AdvanceFigures({ quote, viewer }: AdvanceFiguresProps): ReactNode {
  const { t } = useTranslation(['advances', 'loans']);
  const { formatRupiah, formatSignedNumber } = useFormat();
  const { amount, originationFee, netAmount, totalAmount, yearlyCost } = quote;
  const { annualRate, originationRate, adminFee, insurance } = quote.terms;
  return (
    <Card>
      <Section title={t('figures.title')}>
        <DetailRow
          label={t('loans:figures.origination', { originationRate })}
          value={formatSignedNumber(-originationFee)}
        />
        <DetailRow label={t('loans:terms.adminFee')} value={formatSignedNumber(-adminFee)} />
        <DetailRow label={t('loans:terms.insurance')} value={formatSignedNumber(-insurance)} />
        <DetailRow
          isTotal
          label={t(`figures.${viewer}.netAmount`)}
          value={formatRupiah(netAmount)}
          valueColor="good"
        />
        <Divider />
        <DetailRow
          label={t('loans:figures.interest', { annualRate })}
          value={formatSignedNumber(totalAmount - amount)}
        />
        <DetailRow
          isTotal
          label={t(`figures.${viewer}.totalAmount`)}
          value={formatRupiah(totalAmount)}
        />
        <Notice message={t('figures.yearlyCost', { yearlyCost })} />
      </Section>
    </Card>
  );
}
