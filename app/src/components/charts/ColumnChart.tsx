import type { Rupiah } from '@bekal/core/money/rupiah';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING, type ColorName } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { createStyles, usePalette } from '@/hooks/use-palette';

export interface ChartSeries {
  label: string;
  color: ColorName;
}

export interface ColumnGroup {
  key: string;
  label: string;
  /** One amount per series. */
  values: Rupiah[];
}

interface ColumnChartProps {
  series: ChartSeries[];
  /** At most six fit on a small phone. */
  groups: ColumnGroup[];
  selectedKey?: string;
  onSelect?: (key: string) => void;
}

const PLOT_HEIGHT = 128;
const AXIS_STEPS = [1, 2, 3, 4, 6, 8, 10];

/** Returns a round number at or above `maxValue` whose half is also round. */
function getAxisMaximum(maxValue: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(maxValue, 1000)));
  return magnitude * (AXIS_STEPS.find((step) => step * magnitude >= maxValue) ?? 10);
}

export function LegendItem({ label, color }: ChartSeries): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="tiny">
      <View style={[styles.legendMarker, { backgroundColor: usePalette()[color] }]} />
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
    </Row>
  );
}

export function ColumnChart({
  series,
  groups,
  selectedKey,
  onSelect,
}: ColumnChartProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { formatCompactNumber, formatRupiah } = useFormat();
  const axisMaximum = getAxisMaximum(Math.max(0, ...groups.flatMap((group) => group.values)));
  const ticks = [axisMaximum, axisMaximum / 2, 0];

  function renderGroup({ key, label, values }: ColumnGroup): ReactNode {
    const description = [
      label,
      ...series.map((item, index) => `${item.label} ${formatRupiah(values[index] ?? 0)}`),
    ].join(', ');
    const content = (
      <>
        <View style={[styles.columns, key === selectedKey && styles.selected]}>
          {series.map(({ color }, index) => {
            const value = values[index] ?? 0;
            const height = value > 0 ? Math.max(2, (value / axisMaximum) * PLOT_HEIGHT) : 0;
            return (
              <View
                key={color}
                style={[styles.column, { height, backgroundColor: palette[color] }]}
              />
            );
          })}
        </View>
        <Text
          variant={key === selectedKey ? 'label' : 'caption'}
          color={key === selectedKey ? 'text' : 'secondaryText'}
          align="center"
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </Text>
      </>
    );
    return onSelect ? (
      <Touchable key={key} label={description} onPress={() => onSelect(key)} style={styles.group}>
        {content}
      </Touchable>
    ) : (
      <View key={key} accessible role="img" aria-label={description} style={styles.group}>
        {content}
      </View>
    );
  }

  return (
    <Row wraps={false} gap="small" align="flex-start" style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {ticks.map((tick) => (
          <Text key={tick} variant="caption" color="secondaryText" maxFontSizeMultiplier={1.2}>
            {formatCompactNumber(tick)}
          </Text>
        ))}
      </View>
      <Row fills wraps={false} gap="none">
        <View style={styles.gridLines}>
          {ticks.map((tick) => (
            <View key={tick} style={styles.gridLine} />
          ))}
        </View>
        {groups.map(renderGroup)}
      </Row>
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  chart: { paddingTop: SPACING.small },
  axis: { height: PLOT_HEIGHT + 17, marginTop: -8.5, justifyContent: 'space-between' },
  gridLines: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: PLOT_HEIGHT,
    justifyContent: 'space-between',
  },
  gridLine: { height: 1, backgroundColor: palette.border },
  group: { flex: 1, gap: SPACING.tiny },
  columns: {
    height: PLOT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: SPACING.tiny,
    borderRadius: SPACING.small,
  },
  selected: { backgroundColor: palette.inset },
  column: { flexShrink: 1, width: 14, borderRadius: 4 },
  legendMarker: { width: 9, height: 9, borderRadius: RADII.full },
}));
