import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Text } from './Text';

export function Pill({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <View style={[styles.pill, { backgroundColor: usePalette()[`${tone}Tint`] }]}>
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.full,
  },
});
