import type { Beneficiary } from '@bekal/core/transfers/schemas';
import type { ReactNode } from 'react';
import { Disc } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatBankAccount } from './appearance';

const MIN_LABELS_WIDTH = 150;

interface BeneficiaryHeaderProps {
  beneficiary: Beneficiary;
  /** Usually a `Pill`. It moves under the name when both do not fit. */
  accessory?: ReactNode;
}

export function BeneficiaryHeader({ beneficiary, accessory }: BeneficiaryHeaderProps): ReactNode {
  return (
    <Row>
      <Disc icon="business" tone="info" />
      <Row fills wraps gap="tiny">
        <Column gap="none" basis={MIN_LABELS_WIDTH}>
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
