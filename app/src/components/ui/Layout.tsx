import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING, type ColorName, type SpacingName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

interface FlexProps extends ViewProps {
  gap?: SpacingName | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fills?: boolean;
}

export function Column({
  gap = 'medium',
  align,
  justify,
  fills,
  style,
  ...props
}: FlexProps): ReactNode {
  const layout = {
    gap: gap === 'none' ? 0 : SPACING[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[layout, fills && styles.fill, style]} />;
}

export function Row({
  align = 'center',
  wraps,
  style,
  ...props
}: FlexProps & { wraps?: boolean }): ReactNode {
  return <Column {...props} align={align} style={[styles.row, wraps && styles.wrap, style]} />;
}

export function Divider({ color = 'border' }: { color?: ColorName }): ReactNode {
  return <View style={[styles.divider, { backgroundColor: usePalette()[color] }]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1 },
});
