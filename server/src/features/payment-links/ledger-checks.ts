import { sql } from 'kysely';
import type { LedgerCheck } from '../../ledger/checks';

export const linkLedgerChecks: LedgerCheck[] = [
  {
    name: "a payment link's received amount equals its payments and what its owner was credited",
    query: sql`
      SELECT id, ARRAY[received_amount, received_amount]::numeric[] AS expected, ARRAY[
        (SELECT coalesce(sum(amount), 0) FROM link_payments WHERE link_id = link.id),
        (SELECT coalesce(sum(entry.amount), 0)
          FROM journals JOIN ledger_entries entry ON entry.journal_id = journals.id
          WHERE reference_id = link.id AND entry.account_id = link.owner_id)
      ] AS actual
      FROM payment_links link`,
  },
];
