import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SIZES, SPACING, TEXT_VARIANTS } from '@/constants/theme';
import { Text, type TextProps } from './Text';

const AVERAGE_GLYPH_WIDTH_EM = 0.62;

/** A headline amount. It shrinks to stay on one line inside a hero or a card. */
export function AmountText({
  children,
  ...props
}: Pick<TextProps, 'color' | 'align'> & { children: string }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = Math.min(width, SIZES.contentWidth) - 4 * SPACING.large;
  const fittingSize = availableWidth / (children.length * AVERAGE_GLYPH_WIDTH_EM);
  const fontSize = Math.min(TEXT_VARIANTS.amount.fontSize * fontScale, fittingSize);
  return (
    <Text
      {...props}
      variant="amount"
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * 1.27 }}
    >
      {children}
    </Text>
  );
}
