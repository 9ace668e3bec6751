import { getNetPayout, splitRepayment } from '@bekal/core/funding/payout-shares';
import type { LoanPayment } from '@bekal/core/loans/schemas';
import { sumRupiah } from '@bekal/core/money/rupiah';
import { sql } from 'kysely';
import { OPERATOR_ACCOUNTS } from '../../../ledger/accounts';
import { postJournal } from '../../../ledger/post-journal';
import type { TransactionContext } from '../../../platform/context';
import { getBusinessByOwner } from '../../users/users';
import { listStakes } from '../queries';
import type { LoanRow } from '../tables';

/**
 * Takes `payment` from the borrower and pays each investor one net entry. `loan` is the row before
 * the payment. A short balance is refused before anything is written.
 */
export async function distributePayment(
  context: TransactionContext,
  loan: LoanRow,
  payment: LoanPayment,
): Promise<void> {
  const payouts = splitRepayment({
    amount: loan.amount,
    totalAmount: loan.totalAmount,
    stakes: await listStakes(context, loan.id),
    repaidBefore: loan.repaidAmount,
    repaidAfter: loan.repaidAmount + payment.amount,
    taxRate: context.settings.loanTaxRate,
  });

  await postJournal(context, {
    category: 'funding_payout',
    referenceId: loan.id,
    counterparty: (await getBusinessByOwner(context, loan.borrowerId)).name,
    entries: [
      { accountId: loan.borrowerId, amount: -payment.amount, category: 'loan_repayment' },
      ...payouts.map((payout) => ({ accountId: payout.investorId, amount: getNetPayout(payout) })),
      { accountId: OPERATOR_ACCOUNTS.tax, amount: sumRupiah(payouts.map((payout) => payout.tax)) },
    ],
  });
  await sql`
    INSERT INTO payouts (repayment_id, loan_id, paid_at, investor_id, principal, interest, tax)
    SELECT ${payment.id}::uuid, ${loan.id}::uuid, ${payment.paidAt}::timestamptz, * FROM unnest(
      ${payouts.map((payout) => payout.investorId)}::uuid[],
      ${payouts.map((payout) => payout.principal)}::bigint[],
      ${payouts.map((payout) => payout.interest)}::bigint[],
      ${payouts.map((payout) => payout.tax)}::bigint[])`.execute(context.db);
}
