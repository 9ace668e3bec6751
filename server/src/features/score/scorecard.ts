import { addDays, getJakartaMonth, type CalendarDate } from '@bekal/core/dates/calendar';
import { getBand, MAX_SCORE, MIN_SCORE } from '@bekal/core/score/bands';
import type { CreditScore, ScoreFactor } from '@bekal/core/score/routes';
import { BASE_SCORE } from '@bekal/core/score/rules';
import { EXPECTED_MONTH_COUNT } from '@bekal/core/statements/limits';
import type { CashDay } from '../statements/analysis/analyze';
import { measureCash, type BalanceRatios, type CashMetrics } from './cash-metrics';

export interface RepaymentRecord {
  installments: { dueDate: CalendarDate; isPaidOnTime: boolean }[];
  hasLateLoan: boolean;
  worstDefault: { date: CalendarDate; isPaid: boolean } | null;
}

interface ScoreInputs {
  today: CalendarDate;
  statementDays: CashDay[];
  accountDays: CashDay[];
  repayments: RepaymentRecord;
}

type ScoreResult = Pick<CreditScore, 'score' | 'band' | 'breakdown' | 'hasLittleHistory'>;

/** Points run in a straight line from `minPoints` at `worstRatio` to `maxPoints` at `bestRatio`. */
interface Scale {
  worstRatio: number;
  bestRatio: number;
  minPoints: number;
  maxPoints: number;
}

const CUSHION_SCALE: Scale = { worstRatio: 0, bestRatio: 1, minPoints: -60, maxPoints: 90 };
const VARIATION_SCALE: Scale = { worstRatio: 0.8, bestRatio: 0.2, minPoints: -60, maxPoints: 70 };
const MARGIN_SCALE: Scale = { worstRatio: 0, bestRatio: 0.15, minPoints: -15, maxPoints: 30 };

const POINTS = {
  perMissingMonth: -12,
  perAccountMonth: 5,
  perOnTimeMonth: 10,
  maxOnTime: 80,
  perLateInstallment: -35,
  minLateInstallments: -140,
  lateLoan: -100,
  unpaidDefault: -300,
  paidDefault: -150,
};

/** With fewer active months, statements earn only part of their points, and the owner is told. */
const RELIABLE_MONTH_COUNT = 3;
const MAX_STATEMENT_AGE_DAYS = 270;

function applyScale(scale: Scale, ratio: number): Pick<ScoreFactor, 'points' | 'maxPoints'> {
  const { worstRatio, bestRatio, minPoints, maxPoints } = scale;
  const position = Math.min(1, Math.max(0, (ratio - worstRatio) / (bestRatio - worstRatio)));
  return { points: minPoints + Math.round(position * (maxPoints - minPoints)), maxPoints };
}

function scoreBalances(ratios: BalanceRatios | null): ScoreFactor[] {
  if (!ratios) {
    const maxPoints = CUSHION_SCALE.maxPoints + VARIATION_SCALE.maxPoints;
    return [{ finding: 'balances_missing', figures: {}, points: 0, maxPoints }];
  }
  return [
    {
      finding: 'cushion',
      figures: { percentage: Math.round(ratios.cushion * 100) },
      ...applyScale(CUSHION_SCALE, ratios.cushion),
    },
    {
      finding: 'steadiness',
      figures: { percentage: Math.round(ratios.variation * 100) },
      ...applyScale(VARIATION_SCALE, ratios.variation),
    },
  ];
}

function scoreStatements(metrics: CashMetrics): ScoreFactor[] {
  const { monthCount, margin, activeMonthCount } = metrics;
  if (monthCount === 0) return [];
  const cashFlow: ScoreFactor = {
    finding: 'cash_flow',
    figures: { percentage: Math.round(margin * 100) },
    ...applyScale(MARGIN_SCALE, margin),
  };
  const weight = Math.min(1, activeMonthCount / RELIABLE_MONTH_COUNT);
  return [...scoreBalances(metrics.balanceRatios), cashFlow].map((factor) =>
    factor.points > 0 ? { ...factor, points: Math.round(factor.points * weight) } : factor,
  );
}

/** Points are per month, not per installment, so that many small loans earn no more than one. */
function scoreInstallments({ installments }: RepaymentRecord): ScoreFactor {
  const onTime = installments.filter(({ isPaidOnTime }) => isPaidOnTime);
  const onTimeMonthCount = new Set(onTime.map(({ dueDate }) => getJakartaMonth(dueDate))).size;
  const lateCount = installments.length - onTime.length;
  return {
    finding: installments.length > 0 ? 'repayments' : 'repayments_none',
    figures: { onTimeCount: onTime.length, dueCount: installments.length },
    points:
      Math.min(POINTS.maxOnTime, onTimeMonthCount * POINTS.perOnTimeMonth) +
      Math.max(POINTS.minLateInstallments, lateCount * POINTS.perLateInstallment),
    maxPoints: POINTS.maxOnTime,
  };
}

function scoreArrears({ hasLateLoan, worstDefault }: RepaymentRecord): ScoreFactor[] {
  const factors: ScoreFactor[] = [];
  if (worstDefault) {
    const points = worstDefault.isPaid ? POINTS.paidDefault : POINTS.unpaidDefault;
    factors.push({
      finding: 'loan_defaulted',
      figures: { date: worstDefault.date },
      points,
      maxPoints: 0,
    });
  }
  if (hasLateLoan)
    factors.push({ finding: 'loan_late', figures: {}, points: POINTS.lateLoan, maxPoints: 0 });
  return factors;
}

function scoreAccountIncome(activeCount: number): ScoreFactor {
  return {
    finding: 'account_income',
    figures: { activeCount, monthCount: EXPECTED_MONTH_COUNT },
    points: activeCount * POINTS.perAccountMonth,
    maxPoints: EXPECTED_MONTH_COUNT * POINTS.perAccountMonth,
  };
}

function scoreHistory(activeCount: number): ScoreFactor[] {
  if (activeCount >= EXPECTED_MONTH_COUNT) return [];
  const figures = { activeCount, monthCount: EXPECTED_MONTH_COUNT };
  const points = (EXPECTED_MONTH_COUNT - activeCount) * POINTS.perMissingMonth;
  return [{ finding: 'short_history', figures, points, maxPoints: 0 }];
}

/** The whole scorecard: the base score plus each factor's points, kept within the scale. */
export function calculateScore({
  today,
  statementDays,
  accountDays,
  repayments,
}: ScoreInputs): ScoreResult {
  const oldestDate = addDays(today, -MAX_STATEMENT_AGE_DAYS);
  const statements = measureCash(statementDays.filter(({ date }) => date >= oldestDate));
  const account = measureCash(accountDays);
  const activeMonthCount = Math.max(statements.activeMonthCount, account.activeMonthCount);

  const breakdown = [
    ...scoreArrears(repayments),
    scoreInstallments(repayments),
    ...scoreStatements(statements),
    scoreAccountIncome(account.activeMonthCount),
    ...scoreHistory(activeMonthCount),
  ];
  const total = breakdown.reduce((sum, { points }) => sum + points, BASE_SCORE);
  const score = Math.min(MAX_SCORE, Math.max(MIN_SCORE, total));
  return {
    score,
    band: getBand(score),
    breakdown,
    hasLittleHistory: activeMonthCount < RELIABLE_MONTH_COUNT,
  };
}
