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

/** Classifies the width of the content, divided by the user's font scale. */
export function useTextFit(): TextFit {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = Math.min(width, SIZES.contentWidth) / fontScale;
  return {
    fontScale,
    isNarrow: scaledWidth < NARROW_WIDTH,
    isLargeText: scaledWidth < LARGE_TEXT_WIDTH,
  };
}
