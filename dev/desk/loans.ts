import { idSchema } from '@bekal/core/api/schemas';
import { formatRupiah } from '@bekal/core/money/format';
import { getLoan } from '@bekal/server/features/loans/queries';
import { z } from 'zod';
import type { Environment } from '../environment';
import { advanceLoan } from '../scenarios/loans';
import { loadTestUser } from '../scenarios/users';
import { defineDeskAction, MAX_OPTION_COUNT, type DeskSection, type FieldOption } from './action';

async function listLoanOptions({ context }: Environment): Promise<FieldOption[]> {
  const loans = await context.db
    .selectFrom('loans')
    .innerJoin('businesses', 'businesses.id', 'loans.businessId')
    .select(['loans.id', 'name', 'amount', 'fundedAmount'])
    .where('status', '=', 'listed')
    .orderBy('statusChangedAt', 'desc')
    .limit(MAX_OPTION_COUNT)
    .execute();
  return loans.map((loan) => ({
    value: loan.id,
    label: `${loan.name} · needs ${formatRupiah(loan.amount - loan.fundedAmount, 'en')}`,
  }));
}

const fundRemainderAction = defineDeskAction({
  path: '/loans/fund',
  title: 'Fund the rest of this loan',
  fields: [{ name: 'loanId', label: 'Listed loan', listOptions: listLoanOptions }],
  schema: z.object({ loanId: idSchema }),
  async runAction(environment, { loanId }) {
    const { borrowerId } = await getLoan(environment.context, loanId);
    const { status } = await advanceLoan(environment, loanId, 'funded', {
      owner: await loadTestUser(environment, borrowerId),
    });
    return { loanId, status };
  },
});

export const loansSection: DeskSection = { title: 'Loans', actions: [fundRemainderAction] };
