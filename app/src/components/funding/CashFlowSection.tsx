import type { CashFlowSummary } from '@bekal/core/statements/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CashFlowChart } from '@/components/statements/CashFlowChart';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';

export function CashFlowSection({ cashFlow }: { cashFlow: CashFlowSummary | null }): ReactNode {
  const { t } = useTranslation('funding');
  return (
    <Section title={t('cashFlow.title')}>
      {cashFlow && <CashFlowChart cashFlow={cashFlow} />}
      <Notice message={t(cashFlow ? 'cashFlow.source' : 'cashFlow.none')} />
    </Section>
  );
}
