import { sql } from 'kysely';
import type { LedgerCheck } from '../../ledger/checks';

export const depositLedgerChecks: LedgerCheck[] = [
  {
    name: "an account's deposits equal the payments that the bank reported",
    query: sql`
      SELECT id, received.amount AS expected, credited.amount AS actual
      FROM (
        SELECT accounts.id, sum(amount) AS amount
        FROM incoming_payments JOIN accounts USING (customer_no) GROUP BY 1
      ) received
      FULL JOIN (
        SELECT account_id AS id, sum(amount) AS amount FROM ledger_entries
        WHERE category = 'deposit' AND balance_after IS NOT NULL GROUP BY 1
      ) credited USING (id)`,
  },
];
