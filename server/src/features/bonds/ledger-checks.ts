import { sql } from 'kysely';
import type { LedgerCheck } from '../../ledger/checks';

export const bondLedgerChecks: LedgerCheck[] = [
  {
    name: "a bond order's account holds its amount until allotment or cancellation",
    query: sql`
      SELECT id, balance AS actual, CASE status WHEN 'placed' THEN amount ELSE 0 END AS expected
      FROM bond_orders LEFT JOIN ledger_accounts USING (id)`,
  },
  {
    name: "a bond order's holder was credited its coupons, and its amount once it ended",
    query: sql`
      SELECT id,
        (SELECT coalesce(sum(net), 0) FROM bond_coupons WHERE order_id = bond_orders.id)
          - CASE WHEN ended_at IS NULL THEN amount ELSE 0 END AS expected,
        (SELECT sum(entry.amount)
          FROM journals JOIN ledger_entries entry ON entry.journal_id = journals.id
          WHERE reference_id = bond_orders.id AND entry.account_id = bond_orders.user_id) AS actual
      FROM bond_orders`,
  },
  {
    name: "a bond order's coupon count equals its paid coupons",
    query: sql`
      SELECT id, paid_coupon_count AS actual,
        (SELECT count(*) FROM bond_coupons WHERE order_id = bond_orders.id) AS expected
      FROM bond_orders`,
  },
];
