import type { Beneficiary } from '@bekal/core/transfers/schemas';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Disc } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatBankAccount } from './appearance';

const MIN_LABELS_WIDTH = 125;

interface BeneficiaryHeaderProps {
  beneficiary: Beneficiary;
  /** Usually a `Pill`. It moves under the name when both do not fit. */
  accessory?: ReactNode;
}

export function BeneficiaryHeader({ beneficiary, accessory }: BeneficiaryHeaderProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row>
      <Disc icon="business" tone="info" />
      <Row fills wraps gap="tiny">
        <Column
          gap="none"
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_LABELS_WIDTH * fontScale }}
        >
          <Text variant="strong">{beneficiary.accountName}</Text>
          <Text variant="caption" color="secondaryText">
            {formatBankAccount(beneficiary)}
          </Text>
        </Column>
        <Column>{accessory}</Column>
      </Row>
    </Row>
  );
}
