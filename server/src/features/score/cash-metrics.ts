import type { Rupiah } from '@bekal/core/money/rupiah';
import { EXPECTED_MONTH_COUNT } from '@bekal/core/statements/limits';
import type { CashDay } from '../statements/analysis/analyze';
import { ROUND_TRIP_DAYS } from '../statements/analysis/exclusions';

export interface BalanceRatios {
  /** The balance on low days, as a share of one month's turnover. */
  cushion: number;
  /** The standard deviation of the balance, as a share of its mean. At most 1. */
  variation: number;
}

export interface CashMetrics {
  monthCount: number;
  /** Months in which income arrived and stayed. */
  activeMonthCount: number;
  /** The share of the money in that was not spent. Never negative. */
  margin: number;
  /** Null without balances. */
  balanceRatios: BalanceRatios | null;
}

const DAYS_PER_MONTH = 30;
export const SCORED_DAY_COUNT = EXPECTED_MONTH_COUNT * DAYS_PER_MONTH;
/** The tenth percentile: a single bad day does not set the low point. */
const LOW_BALANCE_QUANTILE = 0.1;
/** Keeps a dormant account, whose balance is perfectly steady, from counting as a business. */
const MIN_MONTHLY_INCOME: Rupiah = 500_000;

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Lowers each balance to the least of the last few days, so money counts only once it has stayed. */
function settleBalances(days: CashDay[]): CashDay[] {
  return days.map((day, index) => {
    if (day.balance === null) return day;
    const recentDays = days.slice(Math.max(0, index - ROUND_TRIP_DAYS), index + 1);
    return { ...day, balance: Math.min(...recentDays.flatMap(({ balance }) => balance ?? [])) };
  });
}

/** Splits into 30-day periods from the end. A remainder of under half a month is dropped. */
function splitIntoMonths(days: CashDay[]): CashDay[][] {
  return Array.from({ length: Math.round(days.length / DAYS_PER_MONTH) }, (_, index) => {
    const endIndex = days.length - index * DAYS_PER_MONTH;
    return days.slice(Math.max(0, endIndex - DAYS_PER_MONTH), endIndex);
  });
}

/** Income counts only as far as it lifted the settled balance, however its way out was split. */
function sumKeptIncome(settledDays: CashDay[]): Rupiah {
  const increases = settledDays.map(({ balance, cashIn }, index) =>
    balance === null ? cashIn : Math.max(0, balance - (settledDays[index - 1]?.balance ?? balance)),
  );
  return Math.min(sumValues(increases), sumValues(settledDays.map((day) => day.cashIn)));
}

/** A deficit counts as zero: as a negative ratio, it could be diluted by cycling money through. */
function measureMargin(days: CashDay[]): number {
  let surplus = 0;
  const runningSurpluses = days.map((day) => (surplus += day.cashIn - day.cashOut));
  const settledSurplus = Math.min(surplus, ...runningSurpluses.slice(-ROUND_TRIP_DAYS - 1));
  return settledSurplus > 0 ? settledSurplus / sumValues(days.map((day) => day.cashIn)) : 0;
}

function measureBalanceRatios(settledDays: CashDay[]): BalanceRatios | null {
  const balances = settledDays
    .flatMap(({ balance }) => balance ?? [])
    .sort((left, right) => left - right);
  const lowBalance = balances[Math.floor(balances.length * LOW_BALANCE_QUANTILE)];
  if (lowBalance === undefined) return null;

  const turnover = Math.max(
    sumValues(settledDays.map((day) => day.cashIn)),
    sumValues(settledDays.map((day) => day.cashOut)),
  );
  const monthlyTurnover = (turnover / settledDays.length) * DAYS_PER_MONTH;
  const mean = sumValues(balances) / balances.length;
  const variance = sumValues(balances.map((balance) => (balance - mean) ** 2)) / balances.length;
  return {
    cushion: monthlyTurnover > 0 ? Math.max(0, lowBalance / monthlyTurnover) : 0,
    variation: mean > 0 ? Math.min(1, Math.sqrt(variance) / mean) : 1,
  };
}

/** Measures the last 180 of `days`, which are sorted by date. */
export function measureCash(days: CashDay[]): CashMetrics {
  const settledDays = settleBalances(days).slice(-SCORED_DAY_COUNT);
  const months = splitIntoMonths(settledDays);
  return {
    monthCount: months.length,
    activeMonthCount: months.filter((month) => sumKeptIncome(month) >= MIN_MONTHLY_INCOME).length,
    margin: measureMargin(settledDays),
    balanceRatios: measureBalanceRatios(settledDays),
  };
}
