import { BAND_MIN_SCORES, BANDS, MAX_SCORE, MIN_SCORE, type Band } from '@bekal/core/score/bands';
import type { CreditScore } from '@bekal/core/score/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/hooks/use-palette';

const RADIUS = 125;
const MARGIN = 14;
const STROKE_WIDTH = 16;
const MARKER_RADIUS = 12;
const CENTER = RADIUS + MARGIN;
const WIDTH = 2 * CENTER;
const HEIGHT = CENTER + MARGIN;
/** In points of score: room for a band's round end, and half the gap to the next band. */
const BAND_INSET = 14;

interface Point {
  x: number;
  y: number;
}

function getPoint(score: number): Point {
  const angle = (Math.PI * (score - MIN_SCORE)) / (MAX_SCORE - MIN_SCORE);
  return { x: CENTER - RADIUS * Math.cos(angle), y: CENTER - RADIUS * Math.sin(angle) };
}

function getArcLimits(band: Band): [start: number, end: number] {
  const betterBand = BANDS[BANDS.indexOf(band) - 1];
  return [
    band === 'E' ? MIN_SCORE : BAND_MIN_SCORES[band] + BAND_INSET,
    betterBand ? BAND_MIN_SCORES[betterBand] - BAND_INSET : MAX_SCORE,
  ];
}

/** A score at the edge of its band would otherwise be drawn in the gap, touching the next band. */
function getMarkerPoint({ score, band }: CreditScore): Point {
  const [start, end] = getArcLimits(band);
  return getPoint(Math.min(Math.max(score, start), end));
}

function buildBandPath(band: Band): string {
  const [startScore, endScore] = getArcLimits(band);
  const start = getPoint(startScore);
  const end = getPoint(endScore);
  return `M${start.x} ${start.y}A${RADIUS} ${RADIUS} 0 0 1 ${end.x} ${end.y}`;
}

/** A half circle with one arc for each band, to scale. It is drawn for a hero's dark background. */
export function ScoreGauge({ creditScore }: { creditScore: CreditScore | null }): ReactNode {
  const { t } = useTranslation('score');
  const palette = usePalette();
  const { score, band } = creditScore ?? {};
  const marker = creditScore && getMarkerPoint(creditScore);
  const bandLabel = band ? t(`bands.${band}`) : t('unchecked');
  return (
    <View
      accessible
      role="img"
      aria-label={
        creditScore
          ? t('gauge', { score, band: bandLabel, minScore: MIN_SCORE, maxScore: MAX_SCORE })
          : bandLabel
      }
      style={styles.gauge}
    >
      <View style={styles.dial}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          style={StyleSheet.absoluteFill}
        >
          {BANDS.map((arcBand) => (
            <Path
              key={arcBand}
              d={buildBandPath(arcBand)}
              fill="none"
              stroke={palette[`band${arcBand}`]}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
            />
          ))}
          {marker && (
            <Circle
              cx={marker.x}
              cy={marker.y}
              r={MARKER_RADIUS}
              fill={palette.onHero}
              stroke={palette.hero}
              strokeWidth={4}
            />
          )}
        </Svg>
        <Text variant="amount" color="onHero" allowFontScaling={false} style={styles.score}>
          {score ?? '?'}
        </Text>
        <Text
          variant="button"
          color={band ? `band${band}` : 'heroLabel'}
          maxFontSizeMultiplier={1.1}
        >
          {bandLabel}
        </Text>
      </View>
      <Row justify="space-between">
        {[MIN_SCORE, MAX_SCORE].map((limit) => (
          <Text key={limit} variant="caption" color="heroLabel" align="center" style={styles.limit}>
            {limit}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: '100%', maxWidth: WIDTH, alignSelf: 'center' },
  dial: {
    aspectRatio: WIDTH / HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: MARGIN / 2,
  },
  score: { fontSize: 52, lineHeight: 62 },
  limit: { minWidth: 2 * MARGIN },
});
