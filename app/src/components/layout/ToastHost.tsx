import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createStyles } from '@/hooks/use-palette';

// Clears the header, so that a toast never covers the Back button.
const HEADER_CLEARANCE = 64;

function ToastCard({
  message,
  isError,
}: {
  message: string | undefined;
  isError: boolean;
}): ReactNode {
  useAnnouncement(message);
  return (
    <View role="alert" aria-live="polite" style={useStyles().card}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        size={22}
        color={isError ? 'bad' : 'good'}
      />
      <Text variant="strong">{message}</Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastCard message={text1} isError={false} />,
  error: ({ text1, isVisible }) => isVisible && <ToastCard message={text1} isError />,
};

export function ToastHost(): ReactNode {
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={useSafeAreaInsets().top + HEADER_CLEARANCE}
      visibilityTime={2500}
    />
  );
}

const useStyles = createStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    maxWidth: SIZES.contentWidth,
    marginHorizontal: SPACING.large,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.medium,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    backgroundColor: palette.card,
  },
}));
