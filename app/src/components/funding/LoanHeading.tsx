import type { Listing } from '@bekal/core/funding/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GRADE_TONES } from '@/components/loans/appearance';
import { Disc } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

/** The accessory wraps below the name when it would leave less than this. */
const MIN_NAME_WIDTH = 92;

interface BusinessHeadingProps extends Pick<Listing, 'businessName' | 'grade'> {
  caption: string;
  accessory?: ReactNode;
}

/** A business's name beside its loan's grade. */
export function BusinessHeading({
  businessName,
  grade,
  caption,
  accessory,
}: BusinessHeadingProps): ReactNode {
  return (
    <Row>
      <Disc shape="square" tone={GRADE_TONES[grade]} text={grade} />
      <Column fills gap="none">
        <Row wraps gap="tiny">
          <Column basis={MIN_NAME_WIDTH}>
            <Text variant="strong">{businessName}</Text>
          </Column>
          {accessory}
        </Row>
        <Text variant="caption" color="secondaryText">
          {caption}
        </Text>
      </Column>
    </Row>
  );
}

export function LoanHeading({
  listing,
  accessory,
}: {
  listing: Listing;
  accessory?: ReactNode;
}): ReactNode {
  const { t } = useTranslation(['loans', 'common']);
  return (
    <BusinessHeading
      businessName={listing.businessName}
      grade={listing.grade}
      caption={`${t(`products.${listing.product}`)} · ${t(`common:businessTypes.${listing.businessType}`)}`}
      accessory={accessory}
    />
  );
}
