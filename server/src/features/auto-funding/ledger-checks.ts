import { sql } from 'kysely';
import type { LedgerCheck } from '../../ledger/checks';

export const planLedgerChecks: LedgerCheck[] = [
  {
    name: "a running plan's account holds its amount less its unrefunded fundings, and a stopped plan's nothing",
    query: sql`
      SELECT id, balance AS actual,
        CASE WHEN status = 'running' THEN amount - (
          SELECT coalesce(sum(fundings.amount), 0) FROM plan_allocations JOIN fundings USING (id)
          WHERE plan_id = auto_plans.id AND refunded_at IS NULL
        ) ELSE 0 END AS expected
      FROM auto_plans LEFT JOIN ledger_accounts USING (id)`,
  },
];
