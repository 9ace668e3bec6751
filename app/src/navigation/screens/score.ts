import { ACCESS } from '@bekal/core/api/access';
import { StatementRowsScreen } from '@/screens/reviewer/StatementRowsScreen';
import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    CreditScore: undefined;
    StatementRows: { id: string };
  }
}

export const scoreScreens = {
  StatementRows: {
    component: StatementRowsScreen,
    path: 'review/statements/:id',
    access: ACCESS.reviewer,
  },
} satisfies ScreenDefinitions;
