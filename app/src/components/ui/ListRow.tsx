import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ColorName, type Tone } from '@/constants/theme';
import { Disc, Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTextFit } from './use-text-fit';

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

function RowText({ title, subtitle, value, valueColor }: ListRowProps): ReactNode {
  const { isNarrow, isLargeText } = useTextFit();
  const subtitleText = Boolean(subtitle) && (
    <Text variant="caption" color="secondaryText">
      {subtitle}
    </Text>
  );
  const titleText = (
    <Text
      variant="strong"
      numberOfLines={isLargeText ? undefined : 3}
      style={isNarrow && !isLargeText && styles.labels}
    >
      {title}
    </Text>
  );
  const valueText = value !== undefined && (
    <Text variant="strong" color={valueColor} isTabular>
      {value}
    </Text>
  );
  if (isNarrow) {
    return (
      <Column fills gap="none">
        <View style={!isLargeText && styles.line}>
          {titleText}
          {valueText}
        </View>
        {subtitleText}
      </Column>
    );
  }
  return (
    <View style={[styles.line, styles.fill]}>
      <View style={styles.labels}>
        {titleText}
        {subtitleText}
      </View>
      {valueText}
    </View>
  );
}

/** On a narrow screen the subtitle runs under the value. With large text the icon is left out. */
export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, icon, tone = 'neutral', leading, value, trailing, onPress } = props;
  const { isLargeText } = useTextFit();
  const style = [styles.row, isLargeText && styles.wrap];
  const content = (
    <>
      {leading ?? (icon && !isLargeText && <Disc icon={icon} tone={tone} />)}
      <RowText {...props} />
      {trailing ??
        (onPress && value === undefined && (
          <Icon name="chevron-forward" size={18} color="secondaryText" />
        ))}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      label={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={onPress}
      style={style}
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
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
  },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: 90 },
});
