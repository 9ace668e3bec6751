import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useRole } from '@/store/session';

const BENEFIT_APPEARANCE = {
  loans: { icon: 'cash', tone: 'good' },
  payments: { icon: 'card', tone: 'waiting' },
  funding: { icon: 'storefront', tone: 'good' },
  savings: { icon: 'diamond', tone: 'waiting' },
  advances: { icon: 'wallet', tone: 'good' },
  transfers: { icon: 'paper-plane', tone: 'info' },
} as const;

const BENEFITS_BY_ROLE = {
  business: ['loans', 'transfers', 'payments'],
  investor: ['funding', 'savings', 'transfers'],
  employee: ['advances', 'transfers'],
} as const;

/** Lists what verification unlocks for the user's role. */
export function ActivationBenefits(): ReactNode {
  const { t } = useTranslation('verification');
  const role = useRole();
  if (role === null || role === 'reviewer') return null;
  return (
    <Section title={t('benefits.heading')}>
      <RowCard>
        {BENEFITS_BY_ROLE[role].map((name) => (
          <ListRow
            key={name}
            {...BENEFIT_APPEARANCE[name]}
            title={t(`benefits.${name}.title`)}
            subtitle={t(`benefits.${name}.detail`)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
