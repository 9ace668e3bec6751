import { sql } from 'kysely';
import type { LedgerCheck } from '../../ledger/checks';

export const loanLedgerChecks: LedgerCheck[] = [
  {
    name: "a loan's account holds its fundings until disbursement or cancellation",
    query: sql`
      SELECT id, balance AS actual,
        CASE WHEN status IN ('listed', 'funded') THEN funded_amount ELSE 0 END AS expected
      FROM loans LEFT JOIN ledger_accounts USING (id)`,
  },
  {
    name: "a loan's funded amount equals the sum of its fundings",
    query: sql`
      SELECT id, funded_amount AS actual,
        (SELECT coalesce(sum(amount), 0) FROM fundings WHERE loan_id = loans.id) AS expected
      FROM loans`,
  },
  {
    name: "a loan's repaid amount equals its paid installments, its payouts and its ledger entries",
    query: sql`
      SELECT id, ARRAY[repaid_amount, repaid_amount, repaid_amount]::numeric[] AS expected, ARRAY[
        (SELECT coalesce(sum(amount), 0) FROM installments WHERE loan_id = loans.id AND paid_at IS NOT NULL),
        (SELECT coalesce(sum(payouts.principal + payouts.interest), 0)
          FROM repayments JOIN payouts ON repayment_id = repayments.id WHERE repayments.loan_id = loans.id),
        (SELECT coalesce(-sum(entry.amount), 0)
          FROM journals JOIN ledger_entries entry ON entry.journal_id = journals.id
          WHERE reference_id = loans.id AND entry.category = 'loan_repayment')
      ] AS actual
      FROM loans`,
  },
  {
    name: "an investor's payouts equal what the ledger credited",
    query: sql`
      SELECT id, paid.amount AS expected, credited.amount AS actual
      FROM (SELECT investor_id AS id, sum(principal + interest - tax) AS amount FROM payouts GROUP BY 1) paid
      FULL JOIN (
        SELECT account_id AS id, sum(amount) AS amount FROM ledger_entries
        WHERE category = 'funding_payout' AND balance_after IS NOT NULL GROUP BY 1
      ) credited USING (id)`,
  },
];
