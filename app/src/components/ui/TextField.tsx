import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { FONT_FAMILIES, RADII, SIZES, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createStyles, usePalette } from '@/hooks/use-palette';
import { useVisibleFieldRef } from './FormScrollView';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_INPUT_FONT_SCALE = 1.5;

export interface FieldLabels {
  label: string;
  hint?: string;
  errorMessage?: string;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  errorMessage,
  ref,
  children,
}: FieldLabels & { ref?: Ref<View>; children: ReactNode }): ReactNode {
  useAnnouncement(errorMessage);
  return (
    <View ref={ref} style={useStyles().field}>
      <Text variant="strong">{label}</Text>
      {children}
      {errorMessage ? (
        <Text variant="caption" color="bad" role="alert">
          {errorMessage}
        </Text>
      ) : (
        Boolean(hint) && (
          <Text variant="caption" color="secondaryText">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

export interface TextFieldProps
  extends FieldLabels, Omit<TextInputProps, 'style' | 'onChange' | 'onBlur' | 'onFocus'> {
  prefix?: string;
  suffix?: string;
  /** For the main amount or the code of a screen. */
  isLarge?: boolean;
  onBlur?: () => void;
  inputRef?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  prefix,
  suffix,
  isLarge,
  onBlur,
  inputRef,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useVisibleFieldRef(isFocused, Boolean(errorMessage));
  const affixVariant = isLarge ? 'title' : 'button';

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field ref={fieldRef} label={label} hint={hint} errorMessage={errorMessage}>
      <View
        style={[styles.box, isFocused && styles.focused, Boolean(errorMessage) && styles.invalid]}
      >
        {prefix !== undefined && (
          <Text variant={affixVariant} color="secondaryText" style={styles.affix}>
            {prefix}
          </Text>
        )}
        <TextInput
          ref={inputRef}
          aria-label={label}
          placeholderTextColor={palette.placeholder}
          maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            isLarge && styles.largeInput,
            inputProps.multiline && styles.multilineInput,
          ]}
        />
        {suffix !== undefined && (
          <Text variant={affixVariant} color="secondaryText" style={styles.affix}>
            {suffix}
          </Text>
        )}
      </View>
    </Field>
  );
}

interface PickerFieldProps extends FieldLabels {
  valueText: string | undefined;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a `TextField`, and opens a sheet to choose from. */
export function PickerField({
  valueText,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...labels
}: PickerFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Field {...labels}>
      <Touchable
        label={`${labels.label}, ${valueText ?? placeholder}`}
        onPress={onPress}
        style={[styles.box, styles.picker, Boolean(labels.errorMessage) && styles.invalid]}
      >
        <Text color={valueText ? 'text' : 'placeholder'} style={styles.pickerText}>
          {valueText ?? placeholder}
        </Text>
        <Icon name={icon} color="secondaryText" />
      </Touchable>
    </Field>
  );
}

export function SearchField({
  label,
  ...inputProps
}: { label: string } & Pick<TextInputProps, 'value' | 'onChangeText' | 'autoFocus'>): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, styles.search, isFocused && styles.focused]}>
      <Icon name="search" size={18} color="secondaryText" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.secondaryText}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    minHeight: SIZES.input,
    paddingHorizontal: 14,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    backgroundColor: palette.card,
  },
  focused: {
    borderColor: palette.primary,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: palette.primary,
  },
  invalid: { borderColor: palette.bad, outlineColor: palette.bad },
  search: { borderColor: palette.inset, backgroundColor: palette.inset },
  picker: { justifyContent: 'space-between' },
  pickerText: { fontSize: 16 },
  affix: { flexShrink: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.input - 2,
    padding: 0,
    color: palette.text,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  largeInput: { minHeight: 56, fontFamily: FONT_FAMILIES.heavy, fontSize: 22 },
  multilineInput: { minHeight: 88, paddingVertical: SPACING.medium, textAlignVertical: 'top' },
}));
