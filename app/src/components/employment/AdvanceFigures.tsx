import type { AdvanceQuote } from '@bekal/core/employment/schemas';
import { SALARY_ADVANCE_TENOR } from '@bekal/core/loans/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CostBreakdown } from '@/components/loans/CostBreakdown';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';

export type AdvanceViewer = 'employee' | 'employer';

interface AdvanceFiguresProps {
  quote: AdvanceQuote;
  viewer: AdvanceViewer;
}

/** The fees, what arrives, what is repaid and the true yearly cost. */
export function AdvanceFigures({ quote, viewer }: AdvanceFiguresProps): ReactNode {
  const { t } = useTranslation('advances');
  const { amount, terms, totalAmount, yearlyCost } = quote;
  return (
    <Card>
      <Section title={t('figures.title')}>
        <CostBreakdown
          loan={{ ...terms, amount, totalAmount, tenor: SALARY_ADVANCE_TENOR }}
          netLabel={t(`figures.${viewer}.netAmount`)}
          totalLabel={t(`figures.${viewer}.totalAmount`)}
        />
        <Notice message={t('figures.yearlyCost', { yearlyCost })} />
      </Section>
    </Card>
  );
}
