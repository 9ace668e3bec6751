import { checkFundable, checkFundingAmount } from '@bekal/core/funding/rules';
import { postJournal } from '../../../ledger/post-journal';
import type { TransactionContext } from '../../../platform/context';
import { generateId } from '../../../platform/ids';
import { RefusalError, throwIfRefused } from '../../../platform/refusal-error';
import { getBusinessByOwner, isSamePerson } from '../../users/users';
import { lockLoan, updateLoan } from '../queries';
import type { FundingRow } from '../tables';
import { hasExpired, transitionLoan } from '../transition';

interface FundingRequest extends Pick<FundingRow, 'loanId' | 'investorId' | 'amount' | 'source'> {
  /** The ledger account that pays: the investor's own, or that of an auto-funding plan. */
  sourceAccountId: string;
}

/** Moves the money into the loan's account. Every refusal is thrown before the first write. */
export async function fundLoan(
  context: TransactionContext,
  { sourceAccountId, ...funding }: FundingRequest,
): Promise<FundingRow> {
  const { loanId, investorId, amount } = funding;
  const loan = await lockLoan(context, loanId);
  if (!loan.agreementId) throw new RefusalError('not_found');
  const listing = {
    isOpen: loan.status === 'listed' && !hasExpired(context, loan),
    isOwnBusiness: await isSamePerson(context, investorId, loan.borrowerId),
  };
  throwIfRefused(
    checkFundable(listing) ?? checkFundingAmount(amount, loan.amount - loan.fundedAmount),
  );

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
