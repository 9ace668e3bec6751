import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Disc, Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTextFit } from './use-text-fit';

export interface Shortcut {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
  isDisabled?: boolean;
}

/** Small tiles, four to a row. */
export function ShortcutGrid({ shortcuts }: { shortcuts: Shortcut[] }): ReactNode {
  return (
    <View style={styles.shortcutGrid}>
      {shortcuts.map(({ label, icon, tone, onPress, isDisabled }) => (
        <Touchable
          key={label}
          label={label}
          onPress={onPress}
          disabled={isDisabled}
          style={styles.shortcut}
        >
          <Disc icon={icon} tone={isDisabled ? 'neutral' : tone} size={52} shape="square" />
          <Text
            variant="label"
            color={isDisabled ? 'secondaryText' : 'text'}
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export interface FeatureTile extends Omit<Shortcut, 'isDisabled'> {
  /** A live line, such as a count or a balance. */
  detail: string;
}

/** Large pastel tiles, two to a row, for a hub. */
export function FeatureTiles({ tiles }: { tiles: FeatureTile[] }): ReactNode {
  const palette = usePalette();
  const { isLargeText } = useTextFit();
  return (
    <View style={styles.tileGrid}>
      {tiles.map(({ label, detail, icon, tone, onPress }) => (
        <Touchable
          key={label}
          label={`${label}, ${detail}`}
          onPress={onPress}
          style={[
            styles.tile,
            isLargeText && styles.wideTile,
            { backgroundColor: palette[`${tone}Tint`] },
          ]}
        >
          <View style={[styles.tileIcon, { backgroundColor: palette.card }]}>
            <Icon name={icon} color={tone} />
          </View>
          <Column gap="none">
            <Text variant="button">{label}</Text>
            <Text variant="caption" color="secondaryText">
              {detail}
            </Text>
          </Column>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcutGrid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.medium,
    marginHorizontal: -SPACING.small,
  },
  shortcut: { width: '25%', alignItems: 'center', gap: SPACING.tiny },
  tileGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.medium },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: SPACING.medium,
    padding: SPACING.card,
    borderRadius: RADII.card,
  },
  wideTile: { flexBasis: '100%' },
  tileIcon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
