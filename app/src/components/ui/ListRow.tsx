import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ColorName, type Tone } from '@/constants/theme';
import { Disc, Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon's disc. */
  leading?: ReactNode;
  /** A figure on the right. It moves under the title when both do not fit. */
  value?: string;
  valueColor?: ColorName;
  /** Defaults to a chevron on a pressable row that has no value. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'neutral',
  leading,
  value,
  valueColor,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading ?? (icon && <Disc icon={icon} tone={tone} />)}
      <View style={styles.body}>
        <View style={styles.labels}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="secondaryText">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text variant="strong" color={valueColor} isTabular>
            {value}
          </Text>
        )}
      </View>
      {trailing ??
        (onPress && value === undefined && (
          <Icon name="chevron-forward" size={18} color="secondaryText" />
        ))}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    minHeight: 60,
    paddingVertical: 10,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
  },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: 90 },
});
