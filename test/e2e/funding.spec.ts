import { createLoanAtStage } from '@bekal/dev/scenarios/loans';
import { createUser } from '@bekal/dev/scenarios/users';
import { findText } from './support/actions';
import { expect, test } from './support/fixtures';
import { submitFunding } from './support/funding';

test('acceptance 8: funding must be a multiple of 100,000', async ({ environment, openApp }) => {
  const owner = await createUser(environment, { role: 'business', businessName: 'Tani Subur' });
  await createLoanAtStage(environment, 'listed', { owner });
  const page = await openApp(
    await createUser(environment, { role: 'investor', balance: 1_000_000 }),
  );
  await submitFunding(page, 'Tani Subur', '150000');

  await expect(page.getByRole('alert').filter({ hasText: 'multiples of 100,000' })).toBeVisible();
  await expect(findText(page, 'Enter your PIN')).toBeHidden();
});
