import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-palette';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToggleProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
}: ToggleProps & { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.checkbox}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={26}
        color={isChecked ? 'primary' : 'inputBorder'}
      />
      <Text>{label}</Text>
    </Touchable>
  );
}

type SwitchRowProps = ToggleProps &
  Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> & { isDisabled?: boolean };

/** A `ListRow` that is a switch as a whole, so that its target is large enough. */
export function SwitchRow({
  isChecked,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const indicator = (
    <View
      style={[styles.track, isChecked && styles.checkedTrack, isDisabled && styles.disabledTrack]}
    >
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      label={rowProps.title}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
    >
      <ListRow {...rowProps} trailing={indicator} />
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    minHeight: SIZES.touchTarget,
  },
  track: { width: 48, padding: 3, borderRadius: RADII.full, backgroundColor: palette.inputBorder },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: palette.good },
  disabledTrack: { opacity: 0.4 },
  thumb: { width: 22, height: 22, borderRadius: RADII.full, backgroundColor: palette.card },
}));
