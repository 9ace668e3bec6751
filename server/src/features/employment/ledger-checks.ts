import { sql } from 'kysely';
import type { LedgerCheck } from '../../ledger/checks';

export const advanceLedgerChecks: LedgerCheck[] = [
  {
    name: 'an approved advance has a salary loan with the same amount, employer and employee',
    query: sql`
      SELECT id, concat(advances.amount, employer_id, employee_user_id) AS expected,
        concat(loans.amount, borrower_id, beneficiary_id) AS actual
      FROM advances LEFT JOIN loans USING (id)
      WHERE advances.status = 'approved'`,
  },
  {
    name: "a disbursed advance has credited its net amount to the employee's account",
    query: sql`
      SELECT id,
        round(loans.amount * (1 - origination_rate / 100)) - admin_fee - insurance AS expected,
        (SELECT coalesce(sum(entry.amount), 0)
          FROM journals JOIN ledger_entries entry ON entry.journal_id = journals.id
          WHERE reference_id = advances.id AND entry.account_id = employee_user_id
            AND entry.category = 'salary_advance') AS actual
      FROM advances JOIN loans USING (id)
      WHERE disbursed_at IS NOT NULL`,
  },
];
