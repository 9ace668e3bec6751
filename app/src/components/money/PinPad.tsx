import { PIN_LENGTH } from '@bekal/core/pin/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, TextInput, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createStyles, usePalette } from '@/hooks/use-palette';

interface PinPadProps {
  /** Called with the sixth digit, after which the pad is empty again. */
  onComplete: (pin: string) => void;
  isBusy?: boolean;
  errorMessage?: string;
  onForgot?: () => void;
}

export function PinPad({
  onComplete,
  isBusy = false,
  errorMessage,
  onForgot,
}: PinPadProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useTranslation(['money', 'common']);
  const [pin, setPin] = useState('');
  useAnnouncement(errorMessage);

  function changePin(text: string): void {
    if (isBusy) return;
    const digits = text.replace(/\D/g, '');
    setPin(digits.length < PIN_LENGTH ? digits : '');
    if (digits.length === PIN_LENGTH) onComplete(digits);
  }

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Touchable
        key={digit}
        label={digit}
        disabled={isBusy}
        onPress={() => changePin(pin + digit)}
        style={[styles.key, styles.digitKey]}
      >
        <Text variant="title" maxFontSizeMultiplier={1.3}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <Column gap="tiny">
      <View>
        <Row
          accessible
          role="img"
          aria-label={t('pin.progress', { digitCount: pin.length, pinLength: PIN_LENGTH })}
          gap="card"
          justify="center"
          style={styles.dots}
        >
          {Array.from({ length: PIN_LENGTH }, (_dot, index) => (
            <View
              key={index}
              style={[styles.dot, (isBusy || index < pin.length) && styles.filledDot]}
            />
          ))}
        </Row>
        {/* Receives a computer keyboard's digits. On a phone it could raise the system keyboard. */}
        {Platform.OS === 'web' && (
          <TextInput
            aria-label={t('pin.field')}
            value={pin}
            onChangeText={changePin}
            autoFocus
            secureTextEntry
            caretHidden
            contextMenuHidden
            autoComplete="off"
            inputMode="none"
            maxLength={PIN_LENGTH}
            style={styles.hiddenInput}
          />
        )}
      </View>
      <View style={styles.status}>
        {isBusy && (
          <ActivityIndicator aria-label={t('common:loading')} color={palette.secondaryText} />
        )}
        {!isBusy && Boolean(errorMessage) && (
          <Text variant="strong" color="bad" align="center" role="alert">
            {errorMessage}
          </Text>
        )}
      </View>
      <View style={styles.keys}>
        {[...'123456789'].map(renderDigitKey)}
        {onForgot ? (
          <Touchable
            label={t('pin.forgot')}
            disabled={isBusy}
            onPress={onForgot}
            style={styles.key}
          >
            <Text variant="strong" color="good">
              {t('pin.forgot')}
            </Text>
          </Touchable>
        ) : (
          <View style={styles.key} />
        )}
        {renderDigitKey('0')}
        <Touchable
          label={t('pin.deleteDigit')}
          disabled={isBusy}
          onPress={() => changePin(pin.slice(0, -1))}
          style={styles.key}
        >
          <Icon name="backspace-outline" size={26} />
        </Touchable>
      </View>
    </Column>
  );
}

const useStyles = createStyles((palette) => ({
  dots: { minHeight: 36 },
  dot: {
    width: 16,
    height: 16,
    borderRadius: RADII.full,
    borderWidth: 2,
    borderColor: palette.inputBorder,
  },
  filledDot: { borderColor: palette.primary, backgroundColor: palette.primary },
  hiddenInput: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
  status: { minHeight: 24, justifyContent: 'center' },
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: SPACING.tiny },
  key: {
    flexGrow: 1,
    flexBasis: '30%',
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  digitKey: { backgroundColor: palette.inset },
}));
