import type { Listing } from '@bekal/core/funding/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GRADE_TONES } from '@/components/loans/appearance';
import { Disc } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTextFit } from '@/components/ui/use-text-fit';

/** The accessory wraps below its text when it would leave less than this. */
const MIN_TEXT_WIDTH = 80;

interface BusinessHeadingProps extends Pick<Listing, 'businessName' | 'grade'> {
  caption: string;
  accessory?: ReactNode;
}

/** A business's name beside its loan's grade. On a narrow screen the name has a line to itself. */
export function BusinessHeading({
  businessName,
  grade,
  caption,
  accessory,
}: BusinessHeadingProps): ReactNode {
  const { isNarrow } = useTextFit();
  const nameText = <Text variant="strong">{businessName}</Text>;
  const captionText = (
    <Text variant="caption" color="secondaryText">
      {caption}
    </Text>
  );
  return (
    <Row>
      <Disc shape="square" tone={GRADE_TONES[grade]} text={grade} />
      <Column fills gap="none">
        {isNarrow && nameText}
        <Row wraps gap="tiny">
          <Column basis={MIN_TEXT_WIDTH}>{isNarrow ? captionText : nameText}</Column>
          {accessory}
        </Row>
        {!isNarrow && captionText}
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
  const product = t(`${useTextFit().isNarrow ? 'shortProducts' : 'products'}.${listing.product}`);
  return (
    <BusinessHeading
      businessName={listing.businessName}
      grade={listing.grade}
      caption={`${product} · ${t(`common:businessTypes.${listing.businessType}`)}`}
      accessory={accessory}
    />
  );
}
