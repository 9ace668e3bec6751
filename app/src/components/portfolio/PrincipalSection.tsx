import {
  PRINCIPAL_STATES,
  type LoanPrincipal,
  type PrincipalState,
} from '@bekal/core/portfolio/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Section } from '@/components/ui/Section';
import type { ColorName } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';

const STATE_COLORS: Record<PrincipalState, ColorName> = {
  current: 'text',
  undisbursed: 'text',
  late: 'waiting',
  defaulted: 'bad',
};

/** Outstanding principal by the state of the loan. Renders nothing if there is none. */
export function PrincipalSection({ principal }: { principal: LoanPrincipal }): ReactNode {
  const { t } = useTranslation(['portfolio', 'common']);
  const { formatRupiah } = useFormat();
  if (PRINCIPAL_STATES.every((state) => principal[state] === 0)) return null;
  return (
    <Section
      title={t('principal.title')}
      action={{ label: t('common:seeAll'), onPress: () => openScreen('Fundings') }}
    >
      <Card>
        {PRINCIPAL_STATES.map((state) => (
          <DetailRow
            key={state}
            label={t(`principal.${state}`)}
            value={formatRupiah(principal[state])}
            valueColor={principal[state] > 0 ? STATE_COLORS[state] : 'secondaryText'}
          />
        ))}
      </Card>
    </Section>
  );
}
