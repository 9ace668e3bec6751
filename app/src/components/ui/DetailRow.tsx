import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ColorName } from '@/constants/theme';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  isTotal?: boolean;
  /** Shown after the value, such as a copy button. */
  accessory?: ReactNode;
}

/** A label and its value, for review cards and receipts. */
export function DetailRow({
  label,
  value,
  valueColor,
  isTotal,
  accessory,
}: DetailRowProps): ReactNode {
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Text variant={isTotal ? 'strong' : 'body'} color={isTotal ? 'text' : 'secondaryText'}>
        {label}
      </Text>
      <View style={styles.value}>
        <Text variant={isTotal ? 'section' : 'strong'} color={valueColor} align="right" isTabular>
          {value}
        </Text>
        {accessory}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.medium },
  value: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
