import {
  MAX_LOAN_SHARE,
  MAX_TARGET_YIELD,
  MIN_TARGET_YIELD,
} from '@bekal/core/auto-funding/limits';
import { FUNDING_UNIT } from '@bekal/core/loans/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DisclosureNotice } from '@/components/account/LegalSections';
import { RowCard } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

const STEPS = [
  { name: 'choose', icon: 'options', tone: 'info' },
  { name: 'spread', icon: 'git-network', tone: 'purple' },
  { name: 'receive', icon: 'wallet', tone: 'good' },
  { name: 'stop', icon: 'stop-circle', tone: 'waiting' },
] as const;

/** Explains auto-funding to an investor who has never had a plan. */
export function PlanIntroduction(): ReactNode {
  const { t } = useTranslation('autoFunding');
  return (
    <>
      <Hero
        label={t('introduction.label')}
        amount={t('settings.bandValue', { minYield: MIN_TARGET_YIELD, maxYield: MAX_TARGET_YIELD })}
      >
        <Text color="heroLabel">{t('introduction.message', { unit: FUNDING_UNIT })}</Text>
      </Hero>
      <RowCard>
        {STEPS.map(({ name, ...appearance }) => (
          <ListRow
            key={name}
            {...appearance}
            title={t(`introduction.${name}.title`)}
            subtitle={t(`introduction.${name}.message`, { share: MAX_LOAN_SHARE })}
          />
        ))}
      </RowCard>
      <DisclosureNotice name="notDeposit" />
    </>
  );
}
