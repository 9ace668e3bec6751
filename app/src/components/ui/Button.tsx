import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING, type ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useIsOnline } from '@/store/connection';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTextFit } from './use-text-fit';

const VARIANT_COLORS = {
  primary: { background: 'primary', border: 'primary', content: 'onPrimary' },
  outline: { background: 'card', border: 'inputBorder', content: 'text' },
  danger: { background: 'badTint', border: 'badTint', content: 'bad' },
  /** `accent` and `overlay` are for use on a hero. */
  accent: { background: 'accent', border: 'accent', content: 'onAccent' },
  overlay: { background: 'heroOverlay', border: 'heroPattern', content: 'onHero' },
  disabled: { background: 'inset', border: 'inset', content: 'secondaryText' },
} as const satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANT_COLORS, 'disabled'>;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Disables the button while offline. Set it on every action that calls the server. */
  needsConnection?: boolean;
  isCompact?: boolean;
  /** Shares the width of a `Row` with its siblings. */
  fills?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  needsConnection = false,
  isCompact,
  fills,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const fillStyle = useTextFit().isLargeText ? styles.fullWidth : styles.fill;
  const isUnavailable = isDisabled || (needsConnection && !isOnline);
  const colors = VARIANT_COLORS[isUnavailable ? 'disabled' : variant];
  const surface = {
    backgroundColor: palette[colors.background],
    borderColor: palette[colors.border],
  };
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isUnavailable || isLoading}
      aria-busy={isLoading}
      style={[styles.button, isCompact && styles.compact, fills && fillStyle, surface]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={palette[colors.content]} />
      ) : (
        icon && <Icon name={icon} size={18} color={colors.content} />
      )}
      <Text variant="button" color={colors.content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  isFilled?: boolean;
  isDisabled?: boolean;
  /** Disables the button while offline. */
  needsConnection?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  isFilled,
  isDisabled = false,
  needsConnection = false,
}: IconButtonProps): ReactNode {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const isUnavailable = isDisabled || (needsConnection && !isOnline);
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isUnavailable}
      style={[styles.iconButton, isFilled && { backgroundColor: palette.inset }]}
    >
      <Icon name={icon} size={22} color={isUnavailable ? 'inputBorder' : 'text'} />
    </Touchable>
  );
}

export function TextLink({
  label,
  onPress,
  color = 'good',
}: Pick<ButtonProps, 'label' | 'onPress'> & { color?: ColorName }): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.link}>
      <Text variant="strong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.small },
  fill: { flexGrow: 1, flexShrink: 1, minWidth: '36%' },
  fullWidth: { width: '100%' },
  iconButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The negative margin keeps a 44-point target from making its row taller than its text.
  link: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    marginVertical: -10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
