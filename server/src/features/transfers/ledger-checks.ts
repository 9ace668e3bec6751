import { sql } from 'kysely';
import { OPERATOR_ACCOUNTS } from '../../ledger/accounts';
import type { LedgerCheck } from '../../ledger/checks';

export const transferLedgerChecks: LedgerCheck[] = [
  {
    name: "a transfer's amount is in clearing while processing, at the bank when done, and else with its sender",
    query: sql`
      SELECT transfers.id,
        CASE status
          WHEN 'processing' THEN ARRAY[-transfers.amount, transfers.amount, 0]
          WHEN 'done' THEN ARRAY[-transfers.amount, 0, transfers.amount]
          ELSE ARRAY[0, 0, 0]::bigint[]
        END AS expected,
        ARRAY[
          coalesce(sum(entry.amount) FILTER (WHERE entry.account_id = transfers.account_id), 0),
          coalesce(sum(entry.amount) FILTER (WHERE entry.account_id = ${OPERATOR_ACCOUNTS.transfer_clearing}), 0),
          coalesce(sum(entry.amount) FILTER (WHERE entry.account_id = ${OPERATOR_ACCOUNTS.bank}), 0)
        ]::bigint[] AS actual
      FROM transfers
      LEFT JOIN journals ON journals.reference_id = transfers.id
      LEFT JOIN ledger_entries entry ON entry.journal_id = journals.id
      GROUP BY transfers.id`,
  },
  {
    name: 'the clearing account equals the processing transfers',
    query: sql`
      SELECT 'transfer_clearing' AS id,
        (SELECT coalesce(sum(amount), 0) FROM transfers WHERE status = 'processing') AS expected,
        (SELECT coalesce(sum(amount), 0) FROM ledger_entries
          WHERE account_id = ${OPERATOR_ACCOUNTS.transfer_clearing}) AS actual`,
  },
  {
    name: 'each transfer journal belongs to a transfer',
    query: sql`
      SELECT journals.id, reference_id AS expected, transfers.id AS actual
      FROM journals LEFT JOIN transfers ON transfers.id = reference_id
      WHERE category IN ('transfer', 'transfer_settlement', 'transfer_refund')`,
  },
];
