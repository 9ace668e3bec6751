import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-palette';
import { Icon } from './Icon';
import { Text } from './Text';

export interface Milestone {
  label: string;
  /** When it was reached, already formatted. Undefined while it is still ahead. */
  reachedOn?: string;
}

export function Milestones({ milestones }: { milestones: Milestone[] }): ReactNode {
  const styles = useStyles();
  const isReached = (index: number): boolean => milestones[index]?.reachedOn !== undefined;
  return (
    <View style={styles.row}>
      {milestones.map(({ label, reachedOn }, index) => (
        <View key={label} style={styles.milestone}>
          <View style={styles.track}>
            {index > 0 && (
              <View style={[styles.line, styles.leadingLine, isReached(index) && styles.reached]} />
            )}
            {index < milestones.length - 1 && (
              <View
                style={[styles.line, styles.trailingLine, isReached(index + 1) && styles.reached]}
              />
            )}
            <View style={[styles.marker, isReached(index) && styles.reached]}>
              {isReached(index) && <Icon name="checkmark" size={15} color="card" />}
            </View>
          </View>
          <Text variant="caption" align="center" maxFontSizeMultiplier={1.1}>
            {label}
          </Text>
          <Text variant="caption" color="secondaryText" align="center" maxFontSizeMultiplier={1.1}>
            {reachedOn}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.medium },
  milestone: { flexGrow: 1, flexShrink: 1, minWidth: 44 },
  track: { alignItems: 'center', justifyContent: 'center', marginBottom: SPACING.tiny },
  // With lines that grow, Yoga would give every milestone the same width whatever its label.
  line: { position: 'absolute', width: '50%', height: 2, backgroundColor: palette.border },
  leadingLine: { left: 0 },
  trailingLine: { right: 0 },
  marker: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: palette.border,
  },
  reached: { backgroundColor: palette.good },
}));
