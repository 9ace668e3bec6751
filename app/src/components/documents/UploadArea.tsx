import type { ReactNode } from 'react';
import { Disc, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-palette';

interface UploadAreaProps {
  label: string;
  hint?: string;
  icon: IconName;
  minHeight?: number;
  onPress: () => void;
}

export function UploadArea({ label, hint, icon, minHeight, onPress }: UploadAreaProps): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={[useStyles().area, { minHeight }]}>
      <Disc icon={icon} tone="info" size={48} />
      <Text variant="strong" align="center">
        {label}
      </Text>
      {hint !== undefined && (
        <Text variant="caption" color="secondaryText" align="center">
          {hint}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  area: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    padding: SPACING.card,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.inputBorder,
    backgroundColor: palette.card,
  },
}));
