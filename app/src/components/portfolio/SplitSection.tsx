import { ASSET_CLASSES, type AssetClass, type Portfolio } from '@bekal/core/portfolio/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { RADII } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-palette';
import { openScreen } from '@/navigation/actions';
import { ASSET_APPEARANCE } from './asset-appearance';

const HOLDING_SCREENS = {
  loans: 'Fundings',
  plan: 'AutoFunding',
  gold: 'Gold',
  bonds: 'Bonds',
} as const;

/** The share of each asset class in the total value. */
export function SplitSection({ portfolio }: { portfolio: Portfolio }): ReactNode {
  const { t } = useTranslation('portfolio');
  const { formatNumber, formatPercent } = useFormat();
  const palette = usePalette();
  const { holdings, totalValue } = portfolio;
  if (totalValue === 0) return null;

  const heldAssets = ASSET_CLASSES.filter((asset) => holdings[asset] > 0);
  const getPercentage = (asset: AssetClass): number => (100 * holdings[asset]) / totalValue;
  return (
    <Section title={t('split.title')}>
      <Card>
        <View aria-hidden style={styles.bar}>
          {heldAssets.map((asset) => (
            <View
              key={asset}
              style={[
                styles.segment,
                {
                  flexGrow: getPercentage(asset),
                  backgroundColor: palette[ASSET_APPEARANCE[asset].tone],
                },
              ]}
            />
          ))}
        </View>
        <Column gap="none">
          {heldAssets.map((asset) => (
            <ListRow
              key={asset}
              {...ASSET_APPEARANCE[asset]}
              title={t(`split.${asset}`)}
              subtitle={formatPercent(getPercentage(asset).toFixed(1))}
              value={formatNumber(holdings[asset])}
              onPress={() => openScreen(HOLDING_SCREENS[asset])}
            />
          ))}
        </Column>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, height: 14, borderRadius: RADII.full, overflow: 'hidden' },
  segment: { flexBasis: 0, minWidth: 3 },
});
