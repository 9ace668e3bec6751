import type { ReactNode } from 'react';
import { ColumnWidthContext } from '@/components/layout/ScreenFrame';
import { Column, Row } from '@/components/ui/Layout';
import { SIZES } from '@/constants/theme';
import { ConsoleSidebar } from './ConsoleSidebar';
import { useIsConsole } from './use-console';

/** Keeps a label near its value and a field near the size of its text. See also `WideColumn`. */
const CONSOLE_COLUMN_WIDTH = 720;

/** Puts the sidebar beside every screen of a reviewer, when the window is wide enough. */
export function ConsoleLayout({ children }: { children: ReactNode }): ReactNode {
  const isConsole = useIsConsole();
  return (
    <Row fills wraps={false} gap="none" align="stretch">
      {isConsole && <ConsoleSidebar />}
      <Column fills gap="none">
        <ColumnWidthContext value={isConsole ? CONSOLE_COLUMN_WIDTH : SIZES.contentWidth}>
          {children}
        </ColumnWidthContext>
      </Column>
    </Row>
  );
}
