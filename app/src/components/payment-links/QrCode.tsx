import { buildQrPath } from '@bekal/core/payment-links/qr-path';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { RADII } from '@/constants/theme';
import { createStyles, usePalette } from '@/hooks/use-palette';

const SIDE_LENGTH = 248;

/** Dark on white in both appearances, since many scanners cannot read an inverted code. */
export const QrCode = memo(function QrCode({
  content,
  label,
}: {
  content: string;
  label: string;
}): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { size, data } = encode(content, { ecc: 'M', border: 4 });
  return (
    <View accessible role="img" aria-label={label} style={styles.background}>
      <Svg width={SIDE_LENGTH} height={SIDE_LENGTH} viewBox={`0 0 ${size} ${size}`}>
        <Path d={buildQrPath(data)} fill={palette.brand} />
      </Svg>
    </View>
  );
});

const useStyles = createStyles((palette) => ({
  background: { alignSelf: 'center', borderRadius: RADII.card, backgroundColor: palette.onHero },
}));
