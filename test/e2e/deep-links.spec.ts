import { createCard } from '@bekal/dev/scenarios/cards';
import { createUser } from '@bekal/dev/scenarios/users';
import { findText, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { signInWithCode } from './support/onboarding';

test('an address opened while signed out opens after sign-in', async ({ environment, openApp }) => {
  const owner = await createUser(environment, { role: 'business' });
  const card = await createCard(owner, { label: 'Courier fees' });
  const page = await openApp(null, `cards/${card.id}`);
  await signInWithCode(page, environment, owner.email);
  await expect(page.getByRole('heading', { name: 'Courier fees' })).toBeVisible();
  await expect(page).toHaveURL(`${environment.apiUrl}/app/cards/${card.id}`);

  await tapButton(page, 'Back');
  await expect(findText(page, 'Recent activity')).toBeVisible();
});

test("another role's address opens Home after sign-in", async ({ environment, openApp }) => {
  const investor = await createUser(environment, { role: 'investor' });
  const page = await openApp(null, 'cards');
  await signInWithCode(page, environment, investor.email);
  await expect(page).toHaveURL(`${environment.apiUrl}/app/home`);
});

test('the address is not opened again for the next user', async ({ environment, openApp }) => {
  const firstUser = await createUser(environment, { role: 'investor' });
  const secondUser = await createUser(environment, { role: 'investor' });
  const page = await openApp(null, 'profile');
  await signInWithCode(page, environment, firstUser.email);
  await tapButton(page, 'Sign out');
  await tapButton(page.getByRole('dialog'), 'Sign out');

  await signInWithCode(page, environment, secondUser.email);
  await expect(page).toHaveURL(`${environment.apiUrl}/app/home`);
});
