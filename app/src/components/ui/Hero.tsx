import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-palette';
import { AmountText } from './AmountText';
import { KawungPattern } from './Brand';
import { Column, Divider, Row } from './Layout';
import { Stats, type Stat } from './Stats';
import { Text } from './Text';

interface HeroProps {
  label?: string;
  /** Already formatted. */
  amount?: string;
  /** Shown opposite the label, such as a `Pill`. */
  accessory?: ReactNode;
  stats?: Stat[];
  children?: ReactNode;
}

/** The one navy panel of a screen. */
export function Hero({ label, amount, accessory, stats, children }: HeroProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <KawungPattern tileSize={92} columnCount={2} rowCount={2} style={styles.pattern} />
      {amount !== undefined && (
        <Column gap="tiny">
          <Row justify="space-between">
            <Text variant="caption" color="heroLabel">
              {label}
            </Text>
            {accessory}
          </Row>
          <AmountText color="onHero">{amount}</AmountText>
        </Column>
      )}
      {children}
      {stats && <Divider color="heroOverlay" />}
      {stats && <Stats stats={stats} isOnHero />}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  hero: {
    gap: SPACING.medium,
    padding: SPACING.large,
    borderRadius: RADII.hero,
    backgroundColor: palette.hero,
    overflow: 'hidden',
  },
  pattern: { top: -46, right: -46 },
}));
