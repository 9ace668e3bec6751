import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { TEXT_VARIANTS, type ColorName, type TextVariant } from '@/constants/theme';
import { createStyles } from '@/hooks/use-palette';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for amounts in a column. */
  isTabular?: boolean;
}

/** As in the system's own text styles, small text grows further than headings do. */
const MAX_FONT_SCALES: Record<TextVariant, number> = {
  amount: 1.2,
  title: 1.4,
  section: 1.7,
  button: 1.8,
  strong: 2,
  body: 2,
  label: 2,
  caption: 2,
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[
        styles.base,
        styles[variant],
        isTabular && styles.tabular,
        colorStyles[color],
        align && styles[align],
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  base: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

// In a browser an inline style is compiled on every render, and a style sheet only once.
const useColorStyles = createStyles((palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, color]) => [name, { color }])),
);
