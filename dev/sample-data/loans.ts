import { loanRoutes } from '@bekal/core/loans/routes';
import { createLoanAtStage } from '../scenarios/loans';
import { createUser } from '../scenarios/users';
import type { Timeline } from './timeline';

export function scheduleLoanSamples({ environment, users, scheduleStep }: Timeline): void {
  const { owner, investor } = users;
  scheduleStep(119, async () => {
    const loan = await createLoanAtStage(environment, 'disbursed', {
      owner,
      stakes: [{ investor, amount: 10_000_000 }],
    });
    await owner.callRoute(loanRoutes.enableAutoPay, { params: { id: loan.id } });
  });
  scheduleStep(5, async () => {
    const caterer = await createUser(environment, {
      role: 'business',
      name: 'Ratna Sari',
      businessName: 'Katering Rasa',
      businessType: 'food',
    });
    await createLoanAtStage(
      environment,
      'listed',
      { owner: caterer },
      { product: 'invoice', amount: 40_000_000, tenor: 2, annualRate: '16' },
    );
  });
}
