import { countDaysLate } from '@bekal/core/loans/arrears';
import { OUTSTANDING_LOAN_STATUSES, type LoanStatus } from '@bekal/core/loans/status';
import { ExactDecimal, type DecimalString } from '@bekal/core/money/decimal';
import { sumRupiah } from '@bekal/core/money/rupiah';
import { ARREARS_BUCKETS } from '@bekal/core/review-overview/arrears-buckets';
import type { Exposure, LoanBook } from '@bekal/core/review-overview/routes';
import { getToday } from '../../platform/clock';
import type { DatabaseContext } from '../../platform/context';
import { sumAmounts } from '../../platform/database/expressions';

const TKB90_MAX_DAYS_LATE = 90;

/** The outstanding loans that share a status and a next due date. */
interface LoanGroup extends Exposure {
  status: LoanStatus;
  daysLate: number;
}

async function listLoanGroups({ db, clock }: DatabaseContext): Promise<LoanGroup[]> {
  const today = getToday(clock);
  const rows = await db
    .selectFrom('loans')
    .select([
      'status',
      'nextDueDate',
      db.fn.countAll<number>().as('loanCount'),
      sumAmounts('amount').as('amount'),
      sumAmounts('repaidPrincipal').as('repaidPrincipal'),
    ])
    .where('status', 'in', OUTSTANDING_LOAN_STATUSES)
    .groupBy(['status', 'nextDueDate'])
    .execute();
  return rows.map((row) => ({
    status: row.status,
    daysLate: countDaysLate(row.nextDueDate, today),
    loanCount: row.loanCount,
    principal: row.amount - row.repaidPrincipal,
  }));
}

function sumExposure(groups: LoanGroup[]): Exposure {
  return {
    loanCount: groups.reduce((total, group) => total + group.loanCount, 0),
    principal: sumRupiah(groups.map((group) => group.principal)),
  };
}

function calculateTkb90(groups: LoanGroup[]): DecimalString | null {
  const outstandingPrincipal = sumExposure(groups).principal;
  if (outstandingPrincipal === 0) return null;
  const performingGroups = groups.filter(
    ({ status, daysLate }) => status !== 'defaulted' && daysLate <= TKB90_MAX_DAYS_LATE,
  );
  return new ExactDecimal(sumExposure(performingGroups).principal)
    .times(100)
    .dividedBy(outstandingPrincipal)
    .toFixed(2);
}

/**
 * The percentage of outstanding principal that is neither defaulted nor over 90 days late.
 * Null while no principal is outstanding.
 */
export async function getTkb90(context: DatabaseContext): Promise<DecimalString | null> {
  return calculateTkb90(await listLoanGroups(context));
}

export async function getLoanBook(context: DatabaseContext): Promise<LoanBook> {
  const groups = await listLoanGroups(context);
  const arrears = ARREARS_BUCKETS.map(({ minDaysLate, maxDaysLate }) => {
    const bucketGroups = groups.filter(
      ({ daysLate }) => daysLate >= minDaysLate && daysLate <= (maxDaysLate ?? Infinity),
    );
    return { minDaysLate, maxDaysLate, ...sumExposure(bucketGroups) };
  });
  return {
    outstanding: sumExposure(groups),
    defaulted: sumExposure(groups.filter(({ status }) => status === 'defaulted')),
    arrears,
    tkb90: calculateTkb90(groups),
  };
}
