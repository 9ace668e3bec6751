import { useEffect, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { ReactNativeModal } from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useIsMotionReduced } from '@/hooks/use-motion';
import { createStyles, usePalette } from '@/hooks/use-palette';
import { useIsScreenFocused } from '@/hooks/use-screen-focus';
import { IconButton } from './Button';
import { FormScrollView } from './FormScrollView';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SheetQueue {
  /** The sheets that want to be open. The last one has priority. */
  requestedIds: string[];
  /** The sheet whose native modal exists, including while it animates out. */
  presentedId: string | null;
}

// iOS silently fails to present a modal while another is on screen, so sheets wait for each other.
const useSheetQueue = create<SheetQueue>(() => ({ requestedIds: [], presentedId: null }));

function releasePresentation(id: string): void {
  if (useSheetQueue.getState().presentedId === id) useSheetQueue.setState({ presentedId: null });
}

function useIsSheetVisible(id: string, isRequested: boolean): boolean {
  useEffect(() => {
    if (!isRequested) return undefined;
    useSheetQueue.setState(({ requestedIds }) => ({ requestedIds: [...requestedIds, id] }));
    return (): void =>
      useSheetQueue.setState(({ requestedIds }) => ({
        requestedIds: requestedIds.filter((otherId) => otherId !== id),
      }));
  }, [id, isRequested]);
  useEffect(() => (): void => releasePresentation(id), [id]);
  return useSheetQueue(
    ({ requestedIds, presentedId }) => requestedIds.at(-1) === id && (presentedId ?? id) === id,
  );
}

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Set to false when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

const ANIMATION_DURATION_MS = 240;
const MIN_DIALOG_WINDOW_WIDTH = 900;

/**
 * A bottom sheet, or a centred dialog in a wide window. It hides while a newer sheet is open or its
 * screen is not focused.
 */
export function Sheet({
  isOpen,
  onClose,
  title,
  subtitle,
  isScrollable = true,
  children,
}: SheetProps): ReactNode {
  const id = useId();
  const styles = useStyles();
  const palette = usePalette();
  // Android's window can exclude the system bars, and a browser's frame does not follow a resize.
  const frame = useSafeAreaFrame();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const isVisible = useIsSheetVisible(id, useIsScreenFocused() && isOpen);
  const durationMs = useIsMotionReduced() ? 1 : ANIMATION_DURATION_MS;
  const isDialog = windowSize.width >= MIN_DIALOG_WINDOW_WIDTH;
  const content = (
    <>
      {Boolean(subtitle) && <Text color="secondaryText">{subtitle}</Text>}
      {children}
    </>
  );

  return (
    <ReactNativeModal
      aria-label={title}
      isVisible={isVisible}
      onModalWillShow={() => useSheetQueue.setState({ presentedId: id })}
      onModalHide={() => releasePresentation(id)}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      animationIn={isDialog ? 'fadeIn' : 'slideInUp'}
      animationOut={isDialog ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropColor={palette.backdrop}
      backdropOpacity={0.6}
      deviceWidth={Math.max(frame.width, windowSize.width)}
      deviceHeight={Math.max(frame.height, windowSize.height)}
      statusBarTranslucent
      style={[styles.modal, isDialog && styles.centered]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { marginTop: insets.top + SPACING.large }]}
      >
        <View style={[styles.sheet, isDialog && styles.dialog, { paddingBottom: insets.bottom }]}>
          <Row align="flex-start" style={styles.header}>
            <Column fills style={styles.heading}>
              <Text variant="title" role="heading">
                {title}
              </Text>
            </Column>
            <IconButton label={t('close')} icon="close" onPress={onClose} isFilled />
          </Row>
          {isScrollable ? (
            <FormScrollView contentContainerStyle={styles.content}>{content}</FormScrollView>
          ) : (
            <View style={[styles.content, styles.shrink]}>{content}</View>
          )}
        </View>
      </KeyboardAvoidingView>
    </ReactNativeModal>
  );
}

const useStyles = createStyles((palette) => ({
  modal: { margin: 0, justifyContent: 'flex-end', alignItems: 'center' },
  centered: { justifyContent: 'center', paddingBottom: SPACING.large },
  dialog: { borderRadius: RADII.hero },
  container: { flexShrink: 1, width: '100%', maxWidth: SIZES.contentWidth },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
    backgroundColor: palette.card,
  },
  header: { padding: SPACING.large, paddingBottom: SPACING.small },
  heading: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  content: { gap: SPACING.medium, paddingHorizontal: SPACING.large, paddingBottom: SPACING.large },
  shrink: { flexShrink: 1 },
}));
