import { getMonthInterval, type CalendarMonth } from '@bekal/core/dates/calendar';
import { calculateDisbursement } from '@bekal/core/loans/simulation';
import { OUTSTANDING_LOAN_STATUSES } from '@bekal/core/loans/status';
import { sumRupiah } from '@bekal/core/money/rupiah';
import type { Report } from '@bekal/core/reports/routes';
import type { DatabaseContext } from '../../platform/context';
import { sumAmounts } from '../../platform/database/expressions';
import { sumBondCoupons } from '../bonds/position';
import { sumRealizedGoldGain } from '../gold/position';
import { getLoanReturns } from '../portfolio/loan-holdings';
import { getCashFlow, getTotalBalance } from './cash-flow';

async function getLoanCosts(
  { db }: DatabaseContext,
  userId: string,
  month: CalendarMonth,
): Promise<Report['loanCosts']> {
  const { start, end } = getMonthInterval(month);
  const borrowerLoans = db.selectFrom('loans').where('borrowerId', '=', userId);
  const disbursedLoans = await borrowerLoans
    .selectAll()
    .where('disbursedAt', '>=', start)
    .where('disbursedAt', '<', end)
    .execute();
  const { interest } = await borrowerLoans
    .innerJoin('repayments', 'repayments.loanId', 'loans.id')
    .select(sumAmounts('interest').as('interest'))
    .where((builder) =>
      builder.or([
        builder('status', 'in', OUTSTANDING_LOAN_STATUSES),
        builder('status', '=', 'paid').and('statusChangedAt', '>=', start),
      ]),
    )
    .where('paidAt', '>=', start)
    .where('paidAt', '<', end)
    .executeTakeFirstOrThrow();

  return {
    interest,
    origination: sumRupiah(
      disbursedLoans.map((loan) => calculateDisbursement(loan).originationFee),
    ),
    adminFee: sumRupiah(disbursedLoans.map((loan) => loan.adminFee)),
    insurance: sumRupiah(disbursedLoans.map((loan) => loan.insurance)),
  };
}

async function getReturns(
  context: DatabaseContext,
  userId: string,
  month: CalendarMonth,
): Promise<Report['returns']> {
  const interval = getMonthInterval(month);
  const loanReturns = await getLoanReturns(context, userId, interval);
  const coupons = await sumBondCoupons(context, userId, interval);
  return {
    loanInterest: loanReturns.interest,
    bondCoupons: coupons.gross,
    goldGain: await sumRealizedGoldGain(context, userId, interval),
    tax: loanReturns.tax + coupons.tax,
  };
}

/** Reads one snapshot, so the balances and the totals agree even while money is moving. */
export function getReport(
  { db, clock }: DatabaseContext,
  userId: string,
  month: CalendarMonth,
): Promise<Report> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => {
      const context = { db: snapshot, clock };
      return {
        ...(await getCashFlow(context, userId, month)),
        openingBalance: await getTotalBalance(context, userId, month, 'start'),
        closingBalance: await getTotalBalance(context, userId, month, 'end'),
        loanCosts: await getLoanCosts(context, userId, month),
        returns: await getReturns(context, userId, month),
      };
    });
}
