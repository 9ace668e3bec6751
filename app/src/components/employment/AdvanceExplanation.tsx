import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

const EXPLANATION_STEPS = [
  { name: 'join', icon: 'mail', tone: 'purple' },
  { name: 'approve', icon: 'checkmark', tone: 'good' },
  { name: 'repay', icon: 'calendar', tone: 'waiting' },
] as const;

/** For the employer: how a salary advance works. */
export function AdvanceExplanation(): ReactNode {
  const { t } = useTranslation('employment');
  return (
    <Section title={t('invite.explanation')}>
      <RowCard>
        {EXPLANATION_STEPS.map(({ name, ...appearance }) => (
          <ListRow
            key={name}
            {...appearance}
            title={t(`invite.steps.${name}.title`)}
            subtitle={t(`invite.steps.${name}.message`)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
