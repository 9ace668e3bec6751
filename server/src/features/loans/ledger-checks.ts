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
  {
    name: "an investor's unrefunded fundings equal what the ledger debited",
    query: sql`
      SELECT id, coalesce(funded.amount, 0) AS expected, debited.amount AS actual
      FROM (
        SELECT investor_id AS id, sum(amount) AS amount FROM fundings WHERE refunded_at IS NULL GROUP BY 1
      ) funded
      FULL JOIN (
        SELECT owner_id AS id, -sum(amount) AS amount
        FROM ledger_entries JOIN ledger_accounts account ON account.id = account_id
        WHERE category IN ('funding', 'funding_refund') AND owner_id IS NOT NULL GROUP BY 1
      ) debited USING (id)`,
  },
  {
    name: "an investor's payouts from a loan are within 1 rupiah of the stake's share",
    query: sql`
      SELECT concat(loan_id, ' ', investor_id) AS id, true AS expected,
        abs(coalesce(paid.amount, 0) - stake.amount * repaid_amount / loans.amount) < 1 AS actual
      FROM (SELECT loan_id, investor_id, sum(amount) AS amount FROM fundings GROUP BY 1, 2) stake
      FULL JOIN (
        SELECT loan_id, investor_id, sum(principal + interest) AS amount FROM payouts GROUP BY 1, 2
      ) paid USING (loan_id, investor_id)
      LEFT JOIN loans ON loans.id = loan_id`,
  },
  {
    name: "a disbursed loan's borrower was credited the net amount and owes the total",
    query: sql`
      SELECT id,
        ARRAY[round(amount * (1 - origination_rate / 100)) - admin_fee - insurance, total_amount] AS expected,
        ARRAY[
          (SELECT sum(entry.amount)
            FROM journals JOIN ledger_entries entry ON entry.journal_id = journals.id
            WHERE reference_id = loans.id AND journals.category = 'loan_proceeds'
              AND entry.category = 'loan_proceeds' AND entry.account_id = borrower_id),
          (SELECT sum(amount) FROM installments WHERE loan_id = loans.id)
        ] AS actual
      FROM loans WHERE disbursed_at IS NOT NULL`,
  },
];
