import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandLogo, BrandMark, KawungPattern } from '@/components/ui/Brand';
import { Button, TextLink } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-format';
import { createStyles } from '@/hooks/use-palette';
import { useIsScreenFocused } from '@/hooks/use-screen-focus';
import { LANGUAGE_NAMES } from '@/i18n/language-names';
import { openScreen } from '@/navigation/actions';
import { updatePreferences } from '@/store/preferences';

const TILE_SIZE = 130;

/** An odd count puts one tile exactly behind the centred mark. */
function countTiles(length: number): number {
  return 2 * Math.ceil(length / TILE_SIZE / 2) + 1;
}

export function LandingScreen(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { t } = useTranslation(['auth', 'legal']);
  const otherLanguage = useLanguage() === 'en' ? 'id' : 'en';
  return (
    <ScrollView
      role="main"
      style={styles.screen}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.small }]}
    >
      {useIsScreenFocused() && <StatusBar style="light" />}
      <View style={styles.artwork}>
        <KawungPattern
          tileSize={TILE_SIZE}
          columnCount={countTiles(width)}
          rowCount={countTiles(height)}
          color="brandPattern"
        />
        <BrandMark size={TILE_SIZE} />
      </View>
      <Column style={styles.column}>
        <Row justify="space-between">
          <BrandLogo />
          <TextLink
            label={LANGUAGE_NAMES[otherLanguage]}
            color="heroLabel"
            onPress={() => updatePreferences({ language: otherLanguage })}
          />
        </Row>
        <Text variant="amount" color="onHero" role="heading" maxFontSizeMultiplier={1.3}>
          {t('landing.headline')}
        </Text>
        <Text color="heroLabel" style={styles.message}>
          {t('landing.message')}
        </Text>
        <Button variant="accent" label={t('landing.start')} onPress={() => openScreen('SignIn')} />
        <Touchable
          label={t('legal:supervision')}
          onPress={() => openScreen('Disclosures')}
          style={styles.supervision}
        >
          <Icon name="shield-checkmark" size={15} color="accent" />
          <Text variant="caption" color="heroLabel">
            {t('legal:supervision')}
          </Text>
        </Touchable>
      </Column>
    </ScrollView>
  );
}

const useStyles = createStyles((palette) => ({
  screen: { backgroundColor: palette.brand },
  content: { flexGrow: 1 },
  artwork: {
    flexGrow: 1,
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  column: {
    width: '100%',
    maxWidth: SIZES.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: 24,
    paddingTop: 32,
  },
  message: { marginBottom: 28 },
  supervision: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: SIZES.touchTarget,
  },
}));
