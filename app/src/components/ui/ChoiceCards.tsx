import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING, type Tone } from '@/constants/theme';
import { createStyles } from '@/hooks/use-palette';
import type { ChoiceOption } from './Chips';
import { Disc, Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTextFit } from './use-text-fit';

export interface ChoiceCardOption<Value> extends ChoiceOption<Value> {
  description: string;
  icon: IconName;
  tone: Tone;
}

interface ChoiceCardsProps<Value> {
  label: string;
  options: ChoiceCardOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A single choice among options that need a line of explanation. */
export function ChoiceCards<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceCardsProps<Value>): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTextFit();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={`${option.label}, ${option.description}`}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.card, isLargeText && styles.wideCard, isSelected && styles.selected]}
          >
            <Disc icon={option.icon} tone={option.tone} size={48} />
            <Column gap="tiny">
              <Text variant="button">{option.label}</Text>
              <Text variant="caption" color="secondaryText">
                {option.description}
              </Text>
            </Column>
            <View style={styles.tick}>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isSelected ? 'primary' : 'inputBorder'}
              />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.medium },
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: SPACING.medium,
    padding: SPACING.card,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  wideCard: { flexBasis: '100%' },
  selected: { borderWidth: 2, padding: SPACING.card - 1, borderColor: palette.primary },
  tick: { position: 'absolute', top: SPACING.medium, right: SPACING.medium },
}));
