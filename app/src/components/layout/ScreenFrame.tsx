import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '@/constants/theme';
import type { ApiQuery } from '@/hooks/use-api-query';
import { createStyles } from '@/hooks/use-palette';
import { StackHeader, TabHeader, type HeaderProps } from './ScreenHeader';
import { StatusBanner } from './StatusBanner';

/** True for the root screen of a tab, which has a large title and no Back button. */
export const IsTabContext = createContext(false);

/** The greatest width of a screen's centred column. */
export const ColumnWidthContext = createContext<number>(SIZES.contentWidth);

export interface FrameProps extends HeaderProps {
  /** Replaces the standard header. Null shows none. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. It holds the screen's main action. */
  footer?: ReactNode;
}

function useColumnStyle(): ViewStyle {
  return { width: '100%', maxWidth: use(ColumnWidthContext), alignSelf: 'center' };
}

/** The style of a screen's scrolling content: centred, with side margins, clear of the home bar. */
export function useContentStyle(hasFooter: boolean): ViewStyle {
  const insets = useSafeAreaInsets();
  const bottomInset = use(IsTabContext) || hasFooter ? 0 : insets.bottom;
  return {
    ...useColumnStyle(),
    flexGrow: 1,
    paddingTop: SPACING.tiny,
    paddingHorizontal: SPACING.large,
    paddingBottom: SPACING.large + bottomInset,
  };
}

/** Owns the safe area, the keyboard, the header, the status banner and the footer. */
export function ScreenFrame({
  header,
  footer,
  query,
  children,
  ...headerProps
}: FrameProps & { query?: ApiQuery<unknown>; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const columnStyle = useColumnStyle();
  const isTab = use(IsTabContext);
  const standardHeader = isTab ? <TabHeader {...headerProps} /> : <StackHeader {...headerProps} />;
  // The keyboard covers the home bar, so this padding may go under the keyboard.
  const homeBarPadding = footer && !isTab ? Math.max(0, insets.bottom - SPACING.card) : 0;
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={-homeBarPadding}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={columnStyle}>
        {header === undefined ? standardHeader : header}
        <StatusBanner query={query} />
      </View>
      {children}
      {Boolean(footer) && (
        <View style={[styles.footer, { paddingBottom: SPACING.card + homeBarPadding }]}>
          <View style={[columnStyle, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  footer: {
    paddingTop: SPACING.medium,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  footerContent: { gap: SPACING.small, paddingHorizontal: SPACING.large },
}));
