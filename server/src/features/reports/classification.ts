import type { EntryCategory } from '@bekal/core/accounts/categories';
import { getMonthInterval, type CalendarMonth } from '@bekal/core/dates/calendar';
import type { ReportCategory } from '@bekal/core/reports/categories';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** Null marks a move between a user's own accounts, or an entry that only the operator has. */
const REPORT_CATEGORY_BY_ENTRY: Record<EntryCategory, ReportCategory | null> = {
  deposit: 'deposits',
  payment_link: 'payment_links',
  transfer: 'transfers',
  transfer_refund: 'refunds',
  loan_proceeds: 'loan_proceeds',
  loan_repayment: 'loan_repayments',
  salary_advance: 'advances_received',
  card_purchase: 'card_purchases',
  card_refund: 'refunds',
  funding: 'fundings',
  funding_refund: 'refunds',
  funding_payout: 'funding_payouts',
  gold_purchase: 'gold_purchases',
  gold_sale: 'gold_sales',
  bond_purchase: 'bond_purchases',
  bond_coupon: 'bond_payouts',
  bond_maturity: 'bond_payouts',
  card_top_up: null,
  card_withdrawal: null,
  plan_reserve: null,
  plan_release: null,
  bond_reserve: null,
  bond_release: null,
  transfer_settlement: null,
  operator_adjustment: null,
};

const CATEGORY_CASES = sql.join(
  Object.entries(REPORT_CATEGORY_BY_ENTRY).map(
    ([entryCategory, reportCategory]) =>
      sql`WHEN entry.category = ${sql.lit(entryCategory)} THEN ${sql.lit(reportCategory)}`,
  ),
  sql` `,
);

/**
 * The report category of the ledger entry named `entry`. The refund of a transfer made in the same
 * month goes under `transfers`, where the two cancel out; a closed month's report never changes.
 */
export function classifyEntry(month: CalendarMonth): RawBuilder<ReportCategory | null> {
  return sql`CASE
    WHEN entry.category = 'salary_advance' AND entry.amount < 0 THEN 'advances_paid'
    WHEN entry.category = 'transfer_refund' AND (
      SELECT min(original.posted_at) FROM journals refund JOIN journals original USING (reference_id)
      WHERE refund.id = entry.journal_id
    ) >= ${getMonthInterval(month).start} THEN 'transfers'
    ${CATEGORY_CASES} END`;
}

/** Selects the `id` of the user's account, cards and money set aside, unless emptied before `month`. */
export function selectOwnAccounts(userId: string, month: CalendarMonth): RawBuilder<unknown> {
  return sql`SELECT id FROM ledger_accounts
    WHERE owner_id = ${userId} AND emptied_at >= ${getMonthInterval(month).start}`;
}

/** True for an entry of `selectOwnAccounts` that was posted in `month`. */
export function isInReport(userId: string, month: CalendarMonth): RawBuilder<SqlBool> {
  const { start, end } = getMonthInterval(month);
  return sql`entry.account_id = ANY(ARRAY(${selectOwnAccounts(userId, month)}))
    AND entry.posted_at >= ${start} AND entry.posted_at < ${end}`;
}
