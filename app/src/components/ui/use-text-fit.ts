import { createContext, use, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SIZES } from '@/constants/theme';

const NARROW_WIDTH = 375;
const LARGE_TEXT_WIDTH = 300;

interface TextFit {
  fontScale: number;
  /** A small phone, or a usual one with slightly enlarged text. */
  isNarrow: boolean;
  /** The text is enlarged so far that side-by-side content must stack. */
  isLargeText: boolean;
}

/** Every `Row` and `Column` reads this, so the window is subscribed to once, at the root. */
export const TextFitContext = createContext<TextFit>({
  fontScale: 1,
  isNarrow: false,
  isLargeText: false,
});

/** Classifies the width of the content, divided by the user's font scale. */
export function useWindowTextFit(): TextFit {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = Math.min(width, SIZES.contentWidth) / fontScale;
  const isNarrow = scaledWidth < NARROW_WIDTH;
  const isLargeText = scaledWidth < LARGE_TEXT_WIDTH;
  return useMemo(() => ({ fontScale, isNarrow, isLargeText }), [fontScale, isNarrow, isLargeText]);
}

export function useTextFit(): TextFit {
  return use(TextFitContext);
}
