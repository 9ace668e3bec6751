import type { ReactNode } from 'react';
import { ColumnWidthContext } from '@/components/layout/ScreenFrame';
import { SIZES } from '@/constants/theme';
import { useIsConsole } from './use-console';

const WIDE_COLUMN_WIDTH = 1040;

/** Widens a console screen whose content is in several columns. */
export function WideColumn({ children }: { children: ReactNode }): ReactNode {
  const width = useIsConsole() ? WIDE_COLUMN_WIDTH : SIZES.contentWidth;
  return <ColumnWidthContext value={width}>{children}</ColumnWidthContext>;
}
