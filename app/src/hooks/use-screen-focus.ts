import { createContext, use } from 'react';

/** Components outside any screen, such as the PIN sheet, count as focused. */
export const ScreenFocusContext = createContext(true);

export function useIsScreenFocused(): boolean {
  return use(ScreenFocusContext);
}
