import type { BondOffering } from '@bekal/core/bonds/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Disc } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { BOND_TYPE_APPEARANCE } from './appearance';

interface BondHeadingProps {
  offering: Pick<BondOffering, 'type' | 'series'>;
  accessory?: ReactNode;
}

/** The first row of a card about a bond. */
export function BondHeading({ offering, accessory }: BondHeadingProps): ReactNode {
  const { t } = useTranslation('bonds');
  return (
    <Row>
      <Disc shape="square" {...BOND_TYPE_APPEARANCE[offering.type]} />
      <Column fills gap="none">
        <Text variant="strong">{offering.series}</Text>
        <Text variant="caption" color="secondaryText">
          {t(`types.${offering.type}`)}
        </Text>
      </Column>
      {accessory}
    </Row>
  );
}
