import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, type ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

interface MeterProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  isOnHero?: boolean;
}

export function Meter({ label, fraction, color = 'accent', isOnHero }: MeterProps): ReactNode {
  const palette = usePalette();
  const percentage = Math.min(1, Math.max(0, fraction || 0)) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={[styles.track, { backgroundColor: isOnHero ? palette.heroOverlay : palette.border }]}
    >
      <View style={[styles.track, { width: `${percentage}%`, backgroundColor: palette[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADII.full, overflow: 'hidden' },
});
