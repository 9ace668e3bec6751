import { MAX_CARD_BALANCE } from '@bekal/core/cards/limits';
import { sql } from 'kysely';
import type { LedgerCheck } from '../../ledger/checks';

export const cardLedgerChecks: LedgerCheck[] = [
  {
    name: "a card's balance equals the sum of its approved transactions",
    query: sql`
      SELECT id, balance AS actual, (
        SELECT coalesce(sum(CASE WHEN kind IN ('topup', 'refund') THEN amount - overflow_amount ELSE -amount END), 0)
        FROM card_transactions WHERE card_id = cards.id AND decline_reason IS NULL
      ) AS expected
      FROM cards LEFT JOIN ledger_accounts USING (id)`,
  },
  {
    name: 'a card holds no more than its cap, and a deleted card holds nothing',
    query: sql`
      SELECT id, balance AS actual,
        CASE WHEN status = 'deleted' THEN 0 ELSE least(balance, ${MAX_CARD_BALANCE}) END AS expected
      FROM cards JOIN ledger_accounts USING (id)`,
  },
];
