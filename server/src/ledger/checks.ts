import { sql, type RawBuilder } from 'kysely';
import type { DatabaseContext } from '../platform/context';
import { OPERATOR_ACCOUNT_IDS } from './accounts';

/** An invariant. `query` returns the columns `id`, `expected` and `actual`; unequal rows violate it. */
export interface LedgerCheck {
  name: string;
  query: RawBuilder<unknown>;
}

export interface LedgerViolation {
  checkName: string;
  id: string;
  expected: string | null;
  actual: string | null;
}

const MAX_VIOLATIONS_PER_CHECK = 20;

export const BASE_LEDGER_CHECKS: LedgerCheck[] = [
  {
    name: 'each journal has entries that sum to zero',
    query: sql`
      SELECT coalesce(journals.id, totals.journal_id) AS id, totals.amount AS actual,
        CASE WHEN journals.id IS NOT NULL THEN 0 END AS expected
      FROM journals
      FULL JOIN (SELECT journal_id, sum(amount) AS amount FROM ledger_entries GROUP BY journal_id) totals
        ON totals.journal_id = journals.id`,
  },
  {
    name: 'each stored balance equals the sum of its entries',
    query: sql`
      SELECT coalesce(account.id, totals.account_id) AS id, coalesce(totals.amount, 0) AS expected,
        account.balance AS actual
      FROM ledger_accounts account
      FULL JOIN (
        SELECT account_id, sum(amount) AS amount FROM ledger_entries
        WHERE account_id <> ALL(${OPERATOR_ACCOUNT_IDS}::uuid[]) GROUP BY account_id
      ) totals ON totals.account_id = account.id`,
  },
  {
    name: "each entry's balance equals the sum of its account's entries up to it",
    query: sql`
      SELECT id, balance_after AS actual,
        sum(amount) OVER (PARTITION BY account_id ORDER BY posted_at, id) AS expected
      FROM ledger_entries WHERE account_id <> ALL(${OPERATOR_ACCOUNT_IDS}::uuid[])`,
  },
];

/** Each check is one statement and so sees one snapshot: it is safe to run under load. */
export async function findLedgerViolations(
  { db }: DatabaseContext,
  checks: LedgerCheck[],
): Promise<LedgerViolation[]> {
  const violations: LedgerViolation[] = [];
  for (const check of checks) {
    const { rows } = await sql<LedgerViolation>`
      SELECT ${check.name}::text AS check_name, id::text, expected::text, actual::text
      FROM (${check.query}) comparison
      WHERE comparison.expected IS DISTINCT FROM comparison.actual
      LIMIT ${MAX_VIOLATIONS_PER_CHECK}`.execute(db);
    violations.push(...rows);
  }
  return violations;
}
