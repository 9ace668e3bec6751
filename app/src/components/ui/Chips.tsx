import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-palette';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
}

interface ChipsProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** `scroll` runs to the screen's edges, for filters. `fill` stretches and `wrap` does not. */
  layout?: 'scroll' | 'fill' | 'wrap';
}

/** A single choice among short options. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  layout = 'scroll',
}: ChipsProps<Value>): ReactNode {
  const styles = useStyles();
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, layout === 'scroll' ? styles.scrollContent : styles.wrap]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, layout === 'fill' && styles.fill, isSelected && styles.selected]}
          >
            <Text variant="strong" color={isSelected ? 'onPrimary' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
  if (layout !== 'scroll') return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = createStyles((palette) => ({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.large },
  scrollContent: { paddingHorizontal: SPACING.large },
  group: { flexDirection: 'row', gap: SPACING.small },
  wrap: { flexWrap: 'wrap' },
  chip: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    paddingHorizontal: SPACING.card,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: palette.inset,
  },
  fill: { flexGrow: 1, paddingHorizontal: SPACING.small },
  selected: { backgroundColor: palette.primary },
}));
