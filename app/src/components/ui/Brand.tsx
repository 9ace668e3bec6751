import { MARK_ACCENT_PATH, MARK_BASE_PATH, MARK_SIZE } from '@bekal/core/brand/mark';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Row } from './Layout';
import { Text } from './Text';

export function BrandMark({
  size,
  color = 'onHero',
}: {
  size: number;
  color?: ColorName;
}): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
        <Path d={MARK_BASE_PATH} fill={palette[color]} />
        <Path d={MARK_ACCENT_PATH} fill={palette.accent} />
      </Svg>
    </View>
  );
}

export function BrandLogo({ color = 'onHero' }: { color?: ColorName }): ReactNode {
  return (
    <Row gap="small">
      <BrandMark size={26} color={color} />
      <Text variant="title" color={color}>
        Bekal
      </Text>
    </Row>
  );
}

interface KawungPatternProps {
  tileSize: number;
  columnCount: number;
  rowCount: number;
  color?: ColorName;
  /** Positions the pattern, which is absolute. */
  style?: StyleProp<ViewStyle>;
}

export function KawungPattern({
  tileSize,
  columnCount,
  rowCount,
  color = 'heroPattern',
  style,
}: KawungPatternProps): ReactNode {
  const fill = usePalette()[color];
  return (
    <View aria-hidden style={[styles.pattern, style]}>
      <Svg
        width={tileSize * columnCount}
        height={tileSize * rowCount}
        viewBox={`0 0 ${MARK_SIZE * columnCount} ${MARK_SIZE * rowCount}`}
      >
        {Array.from({ length: columnCount * rowCount }, (_tile, index) => (
          <Path
            key={index}
            d={MARK_BASE_PATH + MARK_ACCENT_PATH}
            fill={fill}
            transform={`translate(${(index % columnCount) * MARK_SIZE} ${Math.floor(index / columnCount) * MARK_SIZE})`}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ pattern: { position: 'absolute', pointerEvents: 'none' } });
