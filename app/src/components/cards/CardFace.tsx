import type { CardPurpose, VirtualCard } from '@bekal/core/cards/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountText } from '@/components/ui/AmountText';
import { BrandMark, KawungPattern } from '@/components/ui/Brand';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { CARD_FACE_COLORS } from '@/constants/card-faces';
import { RADII, SPACING } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { createStyles } from '@/hooks/use-palette';
import { getFaceColor } from './appearance';

const MASKED_DIGITS = '•••• •••• ••••';

function FaceFrame({
  purpose,
  backgroundColor,
  children,
}: {
  purpose: CardPurpose;
  backgroundColor: string;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('cards');
  return (
    <View style={[styles.face, { backgroundColor }]}>
      <KawungPattern tileSize={92} columnCount={3} rowCount={3} style={styles.pattern} />
      <Row justify="space-between" wraps>
        <Row gap="small">
          <BrandMark size={22} />
          <Text variant="section" color="onHero">
            Bekal
          </Text>
        </Row>
        <View style={styles.purpose}>
          <Text variant="label" color="onHero">
            {t(`purposes.${purpose}.name`)}
          </Text>
        </View>
      </Row>
      {children}
    </View>
  );
}

export function CardFace({ card }: { card: VirtualCard }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('cards');
  const { formatRupiah } = useFormat();
  const { last4, expiry } = card;
  return (
    <FaceFrame purpose={card.purpose} backgroundColor={getFaceColor(card)}>
      <Column gap="none">
        <Text variant="caption" color="onHero">
          {t('balance')}
        </Text>
        <AmountText color="onHero">{formatRupiah(card.balance)}</AmountText>
      </Column>
      <Row
        accessible
        role="img"
        aria-label={t('faceDescription', { last4, expiry })}
        justify="space-between"
        wraps
      >
        <Text
          variant="button"
          color="onHero"
          style={styles.number}
        >{`${MASKED_DIGITS} ${last4}`}</Text>
        <Text variant="strong" color="onHero">
          {expiry}
        </Text>
      </Row>
    </FaceFrame>
  );
}

/** The face of a card that has not been issued yet. */
export function CardPreview({ label, purpose }: Pick<VirtualCard, 'label' | 'purpose'>): ReactNode {
  return (
    <FaceFrame purpose={purpose} backgroundColor={CARD_FACE_COLORS[purpose]}>
      <Text variant="title" color="onHero" numberOfLines={1}>
        {label}
      </Text>
    </FaceFrame>
  );
}

export function CardThumbnail({ card }: { card: VirtualCard }): ReactNode {
  return (
    <View aria-hidden style={[useStyles().thumbnail, { backgroundColor: getFaceColor(card) }]}>
      <BrandMark size={12} />
      <Text variant="label" color="onHero" align="right" allowFontScaling={false}>
        {card.last4}
      </Text>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  face: { gap: 34, padding: SPACING.large, borderRadius: RADII.hero, overflow: 'hidden' },
  pattern: { top: -30, right: -24 },
  purpose: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.full,
    backgroundColor: palette.heroOverlay,
  },
  number: { letterSpacing: 0.5 },
  thumbnail: {
    width: 68,
    height: 46,
    justifyContent: 'space-between',
    padding: 7,
    paddingBottom: SPACING.tiny,
    borderRadius: SPACING.small,
  },
}));
