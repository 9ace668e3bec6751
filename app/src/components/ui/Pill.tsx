import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Text } from './Text';

export function Pill({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const palette = usePalette();
  // The outline shows only on dark tints, two of which are close to the hero's navy.
  const colors = { backgroundColor: palette[`${tone}Tint`], borderColor: palette.heroOverlay };
  return (
    <View style={[styles.pill, colors]}>
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: RADII.full,
  },
});
