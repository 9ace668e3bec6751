import { randomUUID } from 'node:crypto';
import { getJakartaDate, shiftMonth } from '@bekal/core/dates/calendar';
import { scoreRoutes, type CreditScore, type ScoreStatus } from '@bekal/core/score/routes';
import { checkScoreRefresh, getNextRefreshDate } from '@bekal/core/score/rules';
import { statementRoutes } from '@bekal/core/statements/routes';
import type { CashFlow, Statement, StatementRow } from '@bekal/core/statements/schemas';
import {
  createPage,
  enforceRule,
  fakeRoute,
  SAMPLE_ID,
  type FakeRoute,
  type FakeState,
} from './fake-route';

const PERIOD = { firstDate: '2026-07-01', lastDate: '2026-12-31', rowCount: 412 };

const STATEMENT: Statement = {
  id: SAMPLE_ID,
  fileName: 'statement.csv',
  isAttached: false,
  problem: null,
  summary: {
    ...PERIOD,
    holder: 'TOKO KENARI',
    accountNo: '0000109606',
    totalIn: '366000000.00',
    totalOut: '313200000.00',
    closingBalance: '74800000.00',
    balanceBreak: null,
  },
};

const STATEMENT_ROW: StatementRow = {
  id: '0',
  line: 2,
  date: PERIOD.firstDate,
  description: 'Pencairan QRIS',
  amount: '3827495.00',
  balance: '25827495.00',
};

const CASH_FLOW: CashFlow = {
  ...PERIOD,
  months: Array.from({ length: 6 }, (_, index) => ({
    month: shiftMonth('2026-07', index),
    cashIn: 61_000_000,
    cashOut: 52_200_000,
  })),
  averageMonthlyIn: 61_000_000,
  averageMonthlyOut: 52_200_000,
  excludedAmount: 0,
};

function createStatementRoutes(): FakeRoute[] {
  const statements = new Map([[SAMPLE_ID, STATEMENT]]);
  return [
    fakeRoute(statementRoutes.listStatements, () => createPage([...statements.values()].reverse())),
    fakeRoute(statementRoutes.getStatement, ({ params }) => ({ ...STATEMENT, ...params })),
    fakeRoute(statementRoutes.readStatement, ({ params }) => {
      const statement = { ...STATEMENT, ...params };
      statements.set(statement.id, statement);
      return statement;
    }),
    fakeRoute(statementRoutes.removeStatement, ({ params }) => {
      statements.delete(params.id);
      return {};
    }),
    fakeRoute(statementRoutes.getCashFlowReview, () => ({
      cashFlow: CASH_FLOW,
      missingMonths: [],
      statements: [{ ...STATEMENT, hasOtherHolder: false }],
    })),
    fakeRoute(statementRoutes.listStatementRows, () => ({
      statement: STATEMENT,
      ...createPage([STATEMENT_ROW]),
    })),
  ];
}

export function createScoreRoutes(state: FakeState): FakeRoute[] {
  const firstScore: CreditScore = {
    id: SAMPLE_ID,
    businessId: SAMPLE_ID,
    score: 712,
    band: 'B',
    factors: [],
    breakdown: [
      {
        finding: 'repayments',
        figures: { onTimeCount: 3, dueCount: 3 },
        points: 30,
        maxPoints: 80,
      },
      { finding: 'cushion', figures: { percentage: 58 }, points: 27, maxPoints: 90 },
      { finding: 'steadiness', figures: { percentage: 18 }, points: 70, maxPoints: 70 },
      {
        finding: 'cash_flow',
        figures: { percentage: 8 },
        points: 10,
        maxPoints: 30,
      },
    ],
    hasLittleHistory: false,
    source: 'first_check',
    checkedAt: state.getNow(),
  };
  const scores = [firstScore];
  const getStatus = (): ScoreStatus => ({
    current: scores[0] ?? null,
    hasNewStatements: false,
    nextRefreshDate: getNextRefreshDate(
      scores.find(({ source }) => source === 'refresh')?.checkedAt,
      getJakartaDate(state.getNow()),
    ),
  });
  return [
    ...createStatementRoutes(),
    fakeRoute(scoreRoutes.getScore, getStatus),
    fakeRoute(scoreRoutes.listScores, () => createPage(scores)),
    fakeRoute(scoreRoutes.getApplicationScore, () => firstScore),
    fakeRoute(scoreRoutes.refreshScore, () => {
      enforceRule(checkScoreRefresh(getStatus().nextRefreshDate));
      scores.unshift({
        ...firstScore,
        id: randomUUID(),
        source: 'refresh',
        checkedAt: state.getNow(),
      });
      return getStatus();
    }),
  ];
}
