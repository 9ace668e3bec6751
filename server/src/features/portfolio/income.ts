import {
  addDays,
  addMonths,
  createJakartaInstant,
  getJakartaMonth,
  shiftMonth,
} from '@bekal/core/dates/calendar';
import { getNetPayout } from '@bekal/core/funding/payout-shares';
import { sumRupiah } from '@bekal/core/money/rupiah';
import { RETURNS_MONTH_COUNT, type Portfolio } from '@bekal/core/portfolio/routes';
import { getToday } from '../../platform/clock';
import type { DatabaseContext, DataContext } from '../../platform/context';
import { listUpcomingBondPayments, sumBondCoupons } from '../bonds/position';
import { sumRealizedGoldGain } from '../gold/position';
import { getLoanReturns, listExpectedLoanPayouts } from './loan-holdings';

const UPCOMING_MONTH_COUNT = 6;

export async function getRecentReturns(
  context: DatabaseContext,
  userId: string,
): Promise<Portfolio['returns']> {
  const tomorrow = addDays(getToday(context.clock), 1);
  const interval = {
    start: createJakartaInstant(addMonths(tomorrow, -RETURNS_MONTH_COUNT)),
    end: createJakartaInstant(tomorrow),
  };
  const [loans, coupons, goldGain] = await Promise.all([
    getLoanReturns(context, userId, interval),
    sumBondCoupons(context, userId, interval),
    sumRealizedGoldGain(context, userId, interval),
  ]);
  const netEarnings = loans.interest - loans.tax + coupons.gross - coupons.tax + goldGain;
  return { loans, coupons, goldGain, netEarnings };
}

export async function getUpcomingPayments(
  context: DataContext,
  userId: string,
): Promise<Portfolio['upcoming']> {
  const firstMonth = getJakartaMonth(context.clock.getNow());
  const lastDate = addDays(`${shiftMonth(firstMonth, UPCOMING_MONTH_COUNT)}-01`, -1);
  const loanPayouts = await listExpectedLoanPayouts(context, userId, lastDate);
  const bondPayments = await listUpcomingBondPayments(context, userId, lastDate);
  return Array.from({ length: UPCOMING_MONTH_COUNT }, (_item, index) => {
    const month = shiftMonth(firstMonth, index);
    const isDueInMonth = ({ dueDate }: { dueDate: string }): boolean => dueDate.startsWith(month);
    return {
      month,
      loans: sumRupiah(loanPayouts.filter(isDueInMonth).map(getNetPayout)),
      bonds: sumRupiah(
        bondPayments.filter(isDueInMonth).map(({ net, principal }) => net + principal),
      ),
    };
  });
}
