import { sql } from 'kysely';
import type { LedgerCheck } from '../../ledger/checks';

export const goldLedgerChecks: LedgerCheck[] = [
  {
    name: "a gold holding's grams and cost equal the sum of its trades",
    query: sql`
      SELECT user_id AS id, ARRAY[holding.grams, holding.cost] AS actual, ARRAY[
        sum(CASE side WHEN 'buy' THEN trade.grams ELSE -trade.grams END),
        sum(CASE side WHEN 'buy' THEN idr ELSE realized_gain - idr END)
      ] AS expected
      FROM gold_holdings holding LEFT JOIN gold_trades trade USING (user_id)
      GROUP BY holding.user_id`,
  },
  {
    name: "a user's gold trades equal what the ledger moved",
    query: sql`
      SELECT id, traded.amount AS expected, posted.amount AS actual
      FROM (
        SELECT user_id AS id, sum(CASE side WHEN 'buy' THEN -idr ELSE idr END) AS amount
        FROM gold_trades GROUP BY 1
      ) traded
      FULL JOIN (
        SELECT account_id AS id, sum(amount) AS amount FROM ledger_entries
        WHERE category IN ('gold_purchase', 'gold_sale') AND balance_after IS NOT NULL GROUP BY 1
      ) posted USING (id)`,
  },
  {
    name: "a gold trade's amount is within 1 rupiah of the value of its grams",
    query: sql`
      SELECT id, true AS expected, abs(idr - grams * price_per_gram) < 1 AS actual FROM gold_trades`,
  },
];
