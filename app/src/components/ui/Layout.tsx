import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING, type ColorName, type SpacingName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useTextFit } from './use-text-fit';

interface FlexProps extends ViewProps {
  gap?: SpacingName | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fills?: boolean;
  /** In a wrapping `Row`: the width that it needs at the default font scale. It grows from there. */
  basis?: number;
}

export function Column({
  gap = 'medium',
  align,
  justify,
  fills,
  basis,
  style,
  ...props
}: FlexProps): ReactNode {
  const { fontScale, isLargeText } = useTextFit();
  const layout = {
    gap: gap === 'none' ? 0 : SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    ...(basis !== undefined && { flexGrow: 1, flexShrink: 1, flexBasis: basis * fontScale }),
  };
  return (
    <View
      {...props}
      style={[layout, fills && (isLargeText ? styles.wideFill : styles.fill), style]}
    />
  );
}

/** By default it wraps only when the text is large. */
export function Row({
  align = 'center',
  wraps,
  style,
  ...props
}: FlexProps & { wraps?: boolean }): ReactNode {
  const { isLargeText } = useTextFit();
  return (
    <Column
      {...props}
      align={align}
      style={[styles.row, (wraps ?? isLargeText) && styles.wrap, style]}
    />
  );
}

export function Divider({ color = 'border' }: { color?: ColorName }): ReactNode {
  return <View style={[styles.divider, { backgroundColor: usePalette()[color] }]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  // Leaves room for an icon on each side, and pushes anything wider onto the next line.
  wideFill: { flex: 1, minWidth: '60%' },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1 },
});
