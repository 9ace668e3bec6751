import type { Rupiah } from '@bekal/core/money/rupiah';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-palette';

interface TrendChartProps {
  label: string;
  /** Evenly spaced in time, oldest first. */
  points: { label: string; value: Rupiah }[];
  color?: ColorName;
  isOnHero?: boolean;
}

const PLOT_HEIGHT = 96;
const PLOT_PADDING = 5;

/** A line between the lowest and the highest value, with the first and last points labelled. */
export function TrendChart({
  label,
  points,
  color = 'accent',
  isOnHero,
}: TrendChartProps): ReactNode {
  const stroke = usePalette()[color];
  const { formatRupiah } = useFormat();
  const [width, setWidth] = useState(0);
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last || first === last) return null;

  const values = points.map((point) => point.value);
  const minValue = Math.min(...values);
  const range = Math.max(...values) - minValue;
  const plotWidth = Math.max(0, width - PLOT_PADDING);
  const getY = (value: Rupiah): number =>
    PLOT_PADDING +
    (1 - (range === 0 ? 0.5 : (value - minValue) / range)) * (PLOT_HEIGHT - 2 * PLOT_PADDING);
  const line = `M${values.map((value, index) => `${(index / (values.length - 1)) * plotWidth} ${getY(value)}`).join('L')}`;
  const description = [
    label,
    ...[first, last].map((point) => `${point.label} ${formatRupiah(point.value)}`),
  ].join(', ');

  return (
    <Column accessible role="img" aria-label={description} gap="tiny">
      <View
        style={{ height: PLOT_HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width={width} height={PLOT_HEIGHT}>
          <Path d={`${line}V${PLOT_HEIGHT}H0Z`} fill={stroke} fillOpacity={0.14} />
          <Path d={line} fill="none" stroke={stroke} strokeWidth={2.5} strokeLinejoin="round" />
          <Circle cx={plotWidth} cy={getY(last.value)} r={4} fill={stroke} />
        </Svg>
      </View>
      <Row wraps={false} justify="space-between">
        {[first, last].map((point, index) => (
          <Text
            key={index}
            maxFontSizeMultiplier={1.3}
            variant="caption"
            color={isOnHero ? 'heroLabel' : 'secondaryText'}
            align={index === 0 ? 'left' : 'right'}
          >
            {`${point.label}\n${formatRupiah(point.value)}`}
          </Text>
        ))}
      </Row>
    </Column>
  );
}
