import type { BondOffering } from '@bekal/core/bonds/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardButton, Inset } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Stats } from '@/components/ui/Stats';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';
import { BondHeading } from './BondHeading';
import { OfferingPhasePill } from './BondPills';
import { useTenorFormat } from './use-tenor-format';

export function OfferingCard({ offering }: { offering: BondOffering }): ReactNode {
  const { t } = useTranslation('bonds');
  const { formatCompactRupiah, formatPercent } = useFormat();
  const formatTenor = useTenorFormat();
  const { id, phase, opens, closes } = offering;
  const coupon = formatPercent(offering.coupon);
  const windowText =
    phase === 'upcoming' ? t('offering.opens', { opens }) : t('offering.closes', { closes });
  return (
    <CardButton
      label={[offering.series, t(`types.${offering.type}`), coupon, windowText].join(', ')}
      onPress={() => openScreen('BondOffering', { id })}
    >
      <BondHeading offering={offering} accessory={<OfferingPhasePill phase={phase} />} />
      <Inset>
        <Stats
          stats={[
            { label: t('terms.coupon'), value: coupon, color: 'good' },
            { label: t('terms.tenor'), value: formatTenor(offering.tenorMonths) },
            { label: t('terms.from'), value: formatCompactRupiah(offering.minOrder) },
          ]}
        />
      </Inset>
      <Row wraps={false} gap="small">
        <Icon name="calendar-outline" size={16} color="secondaryText" />
        <Text variant="caption" color="secondaryText">
          {windowText}
        </Text>
      </Row>
    </CardButton>
  );
}
