import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName, Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Text } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}

interface DiscProps {
  tone: Tone;
  /** An icon, or short `text` such as a grade or an installment number. */
  icon?: IconName;
  text?: string;
  size?: number;
  shape?: 'circle' | 'square';
}

/** An icon or a letter on a tinted background. */
export function Disc({ tone, icon, text, size = 40, shape = 'circle' }: DiscProps): ReactNode {
  const backgroundColor = usePalette()[`${tone}Tint`];
  const borderRadius = shape === 'circle' ? size / 2 : size / 3;
  return (
    <View style={[styles.disc, { width: size, height: size, borderRadius, backgroundColor }]}>
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.45)} color={tone} />
      ) : (
        <Text variant="button" color={tone} allowFontScaling={false}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center' } });
