import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  type ReactNode,
  type RefObject,
} from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, type View } from 'react-native';
import { SPACING } from '@/constants/theme';

const SCROLL_EVENT_INTERVAL_MS = 16;

const ScrollIntoViewContext = createContext<(view: View) => void>(() => undefined);

/** A scroll view whose focused field stays visible when the keyboard makes the viewport shorter. */
export function FormScrollView(props: Omit<ScrollViewProps, 'onScroll'>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);

  const scrollIntoView = useCallback((view: View) => {
    const scrollView = scrollViewRef.current;
    scrollView?.getNativeScrollRef()?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
      view.measureInWindow((_viewX, top, _viewWidth, height) => {
        const hiddenHeight = top + height + SPACING.medium - (viewportTop + viewportHeight);
        if (hiddenHeight > 0) scrollView.scrollTo({ y: scrollOffsetRef.current + hiddenHeight });
      });
    });
  }, []);

  return (
    <ScrollIntoViewContext value={scrollIntoView}>
      <ScrollView
        {...props}
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) => {
          scrollOffsetRef.current = nativeEvent.contentOffset.y;
        }}
      />
    </ScrollIntoViewContext>
  );
}

/**
 * Returns the ref for a field that the nearest `FormScrollView` keeps in view while `isFocused`:
 * above the keyboard, and with the error that appears under it.
 */
export function useVisibleFieldRef(isFocused: boolean, hasError: boolean): RefObject<View | null> {
  const fieldRef = useRef<View>(null);
  const scrollIntoView = use(ScrollIntoViewContext);
  useEffect(() => {
    if (!isFocused) return undefined;
    const scrollToField = (): void => {
      if (fieldRef.current) scrollIntoView(fieldRef.current);
    };
    if (hasError || Keyboard.isVisible()) scrollToField();
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToField);
    return (): void => subscription.remove();
  }, [isFocused, hasError, scrollIntoView]);
  return fieldRef;
}
