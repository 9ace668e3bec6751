import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SIZES } from '@/constants/theme';
import { createStyles } from '@/hooks/use-palette';
import { Icon } from './Icon';
import { Text } from './Text';

function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

export function Avatar({
  name,
  size = SIZES.touchTarget,
}: {
  name: string | null;
  size?: number;
}): ReactNode {
  return (
    <View aria-hidden style={[useStyles().avatar, { width: size, height: size }]}>
      {name === null ? (
        <Icon name="person" color="onHero" />
      ) : (
        <Text variant="strong" color="onHero" allowFontScaling={false}>
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: palette.hero,
  },
}));
