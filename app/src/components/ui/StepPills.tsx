import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-palette';
import { Text } from './Text';

/** Shows the position in a form of several steps. */
export function StepPills({
  labels,
  currentIndex,
}: {
  labels: string[];
  currentIndex: number;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={t('stepPosition', { step: currentIndex + 1, stepCount: labels.length })}
      style={styles.row}
    >
      {labels.map((label, index) => {
        const inactiveColor = index < currentIndex ? 'good' : 'secondaryText';
        return (
          <View
            key={label}
            style={[
              styles.pill,
              index < currentIndex && styles.completed,
              index === currentIndex && styles.current,
            ]}
          >
            <Text variant="label" color={index === currentIndex ? 'onPrimary' : inactiveColor}>
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACING.small,
    paddingHorizontal: 6,
    borderRadius: RADII.full,
    backgroundColor: palette.inset,
  },
  completed: { backgroundColor: palette.goodTint },
  current: { backgroundColor: palette.primary },
}));
