import { checkFundingAmount } from '@bekal/core/funding/rules';
import { postJournal } from '../../../ledger/post-journal';
import type { DatabaseContext, TransactionContext } from '../../../platform/context';
import { generateId } from '../../../platform/ids';
import { RefusalError, throwIfRefused } from '../../../platform/refusal-error';
import { getBusinessByOwner, getUser } from '../../users/users';
import { lockLoan, updateLoan } from '../queries';
import type { FundingRow, LoanRow } from '../tables';
import { hasExpired, transitionLoan } from '../transition';

interface FundingRequest extends Pick<FundingRow, 'loanId' | 'investorId' | 'amount' | 'source'> {
  /** The ledger account that pays: the investor's own, or that of an auto-funding plan. */
  sourceAccountId: string;
}

/** Two users with the same national ID number are the same person. */
async function isOwnBusiness(
  context: DatabaseContext,
  loan: LoanRow,
  investorId: string,
): Promise<boolean> {
  const investor = await getUser(context, investorId);
  const borrower = await getUser(context, loan.borrowerId);
  return investor.idNumberIndex === borrower.idNumberIndex;
}

/** Moves the money into the loan's account. Every refusal is thrown before the first write. */
export async function fundLoan(
  context: TransactionContext,
  { sourceAccountId, ...funding }: FundingRequest,
): Promise<FundingRow> {
  const { loanId, investorId, amount } = funding;
  const loan = await lockLoan(context, loanId);
  if (!loan.agreementId) throw new RefusalError('not_found');
  if (loan.status !== 'listed' || hasExpired(context, loan))
    throw new RefusalError('listing_closed');
  if (await isOwnBusiness(context, loan, investorId))
    throw new RefusalError('funding_own_business');
  throwIfRefused(checkFundingAmount(amount, loan.amount - loan.fundedAmount));

  await postJournal(context, {
    category: 'funding',
    referenceId: loanId,
    counterparty: (await getBusinessByOwner(context, loan.borrowerId)).name,
    entries: [
      { accountId: sourceAccountId, amount: -amount },
      { accountId: loanId, amount },
    ],
  });
  const fundedLoan = await updateLoan(context, loanId, {
    fundedAmount: loan.fundedAmount + amount,
  });
  if (fundedLoan.fundedAmount === loan.amount) await transitionLoan(context, fundedLoan, 'fill');
  return context.db
    .insertInto('fundings')
    .values({
      ...funding,
      id: generateId(),
      refundAccountId: sourceAccountId,
      createdAt: context.clock.getNow(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
