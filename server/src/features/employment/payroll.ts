import type { PageQuery } from '@bekal/core/api/schemas';
import { getMonthInterval, shiftMonth, type CalendarMonth } from '@bekal/core/dates/calendar';
import type { PayrollDeduction, PayrollPage } from '@bekal/core/employment/schemas';
import type { Language, LocalizedText } from '@bekal/core/i18n/language';
import { SALARY_ADVANCE_TENOR } from '@bekal/core/loans/limits';
import type { SelectQueryBuilder } from 'kysely';
import type { DatabaseContext } from '../../platform/context';
import { sumAmounts } from '../../platform/database/expressions';
import { fetchPage } from '../../platform/database/pagination';
import type { Tables } from '../../platform/database/tables';
import { createCsvDownload } from '../../platform/files/csv';
import type { FileDownload } from '../../platform/http/file-transfer';

const CSV_COLUMNS: (LocalizedText & { getValue(row: PayrollDeduction): string | number })[] = [
  { en: 'Employee', id: 'Karyawan', getValue: (row) => row.name },
  { en: 'Email', id: 'Email', getValue: (row) => row.email },
  { en: 'Advances', id: 'Jumlah kasbon', getValue: (row) => row.advanceCount },
  { en: 'Advanced (Rp)', id: 'Pokok (Rp)', getValue: (row) => row.advancedAmount },
  {
    en: 'Interest (Rp)',
    id: 'Bunga (Rp)',
    getValue: (row) => row.deductionAmount - row.advancedAmount,
  },
  { en: 'Deduction (Rp)', id: 'Potongan gaji (Rp)', getValue: (row) => row.deductionAmount },
  { en: 'Repaid to Bekal (Rp)', id: 'Dibayar ke Bekal (Rp)', getValue: (row) => row.repaidAmount },
  { en: 'First due date', id: 'Jatuh tempo pertama', getValue: (row) => row.firstDueDate },
];

/** One row per employment, over the advances that fall due in `month`, whether repaid or not. */
function selectDeductions(
  { db }: DatabaseContext,
  employerId: string,
  month: CalendarMonth,
): SelectQueryBuilder<
  Tables,
  'loans' | 'installments' | 'advances' | 'employments',
  PayrollDeduction
> {
  // Filtering by the month of disbursement selects the same loans, and has an index.
  const { start, end } = getMonthInterval(shiftMonth(month, -SALARY_ADVANCE_TENOR));
  return db
    .selectFrom('loans')
    .innerJoin('installments', 'installments.loanId', 'loans.id')
    .innerJoin('advances', 'advances.id', 'loans.id')
    .innerJoin('employments', 'employments.id', 'advances.employmentId')
    .select(({ fn }) => [
      'employments.id',
      'employments.email',
      fn.max('advances.employeeName').as('name'),
      fn.countAll<number>().as('advanceCount'),
      sumAmounts('loans.amount').as('advancedAmount'),
      sumAmounts('loans.totalAmount').as('deductionAmount'),
      sumAmounts('loans.repaidAmount').as('repaidAmount'),
      fn.min('installments.dueDate').as('firstDueDate'),
    ])
    .where('loans.product', '=', 'salary')
    .where('loans.borrowerId', '=', employerId)
    .where('loans.disbursedAt', '>=', start)
    .where('loans.disbursedAt', '<', end)
    .groupBy('employments.id');
}

export async function listPayrollDeductions(
  context: DatabaseContext,
  employerId: string,
  month: CalendarMonth,
  query: PageQuery,
): Promise<PayrollPage> {
  const deductions = selectDeductions(context, employerId, month);
  const page = await fetchPage(deductions, query, {
    columns: ['employments.id'],
    direction: 'asc',
  });
  const totals = await context.db
    .selectFrom(deductions.as('deductions'))
    .select(({ fn }) => [
      fn.countAll<number>().as('employeeCount'),
      sumAmounts('deductionAmount').as('deductionAmount'),
      sumAmounts('repaidAmount').as('repaidAmount'),
    ])
    .executeTakeFirstOrThrow();
  return { ...page, ...totals };
}

export async function exportPayrollDeductions(
  context: DatabaseContext,
  employerId: string,
  month: CalendarMonth,
  language: Language,
): Promise<FileDownload> {
  const rows = await selectDeductions(context, employerId, month).orderBy('name').execute();
  return createCsvDownload(
    `bekal-payroll-${month}.csv`,
    CSV_COLUMNS.map((column) => column[language]),
    rows.map((row) => CSV_COLUMNS.map((column) => column.getValue(row))),
  );
}
