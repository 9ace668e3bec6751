import { ACCESS } from '@bekal/core/api/access';
import { BankStatementsScreen } from '@/screens/business/score/BankStatementsScreen';
import { CreditScoreScreen } from '@/screens/business/score/CreditScoreScreen';
import { ScoreHistoryScreen } from '@/screens/business/score/ScoreHistoryScreen';
import { StatementRowsScreen } from '@/screens/reviewer/StatementRowsScreen';
import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    CreditScore: undefined;
    ScoreHistory: undefined;
    BankStatements: undefined;
    StatementRows: { id: string };
  }
}

export const scoreScreens = {
  CreditScore: { component: CreditScoreScreen, path: 'score', access: ACCESS.verifiedBusiness },
  ScoreHistory: {
    component: ScoreHistoryScreen,
    path: 'score/history',
    access: ACCESS.verifiedBusiness,
  },
  BankStatements: {
    component: BankStatementsScreen,
    path: 'score/statements',
    access: ACCESS.verifiedBusiness,
  },
  StatementRows: {
    component: StatementRowsScreen,
    path: 'review/statements/:id',
    access: ACCESS.reviewer,
  },
} satisfies Partial<ScreenDefinitions>;
