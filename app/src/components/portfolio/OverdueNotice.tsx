import type { LoanPrincipal } from '@bekal/core/portfolio/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { openScreen } from '@/navigation/actions';

/** States the late and defaulted principal, if there is any. */
export function OverdueNotice({ principal }: { principal: LoanPrincipal }): ReactNode {
  const { t } = useTranslation('portfolio');
  const sentences = (['late', 'defaulted'] as const)
    .filter((state) => principal[state] > 0)
    .map((state) => t(`overdue.${state}`, { amount: principal[state] }));
  if (sentences.length === 0) return null;
  return (
    <Notice
      tone="waiting"
      message={sentences.join(' ')}
      action={{
        label: t('overdue.action'),
        onPress: () => openScreen('Fundings', { group: 'overdue' }),
      }}
    />
  );
}
