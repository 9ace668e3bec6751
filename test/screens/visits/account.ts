import { createUser } from '@bekal/dev/scenarios/users';
import { tapButton } from '../../e2e/support/actions';
import type { ScreenVisits } from '../visit';

export const accountVisits: ScreenVisits = {
  'home-owner': ({ users, openPath }) => openPath(users.owner, 'home'),
  'home-investor': ({ users, openPath }) => openPath(users.investor, 'home'),
  'home-employee': ({ users, openPath }) => openPath(users.employee, 'home'),
  async 'home-inactive'({ environment, openPath }) {
    await openPath(
      await createUser(environment, { role: 'business', verifyStatus: 'none' }),
      'home',
    );
  },
  async 'home-large-amounts'({ environment, openPath }) {
    const businessName = 'PT Sinar Mentari Nusantara Sejahtera Abadi';
    await openPath(
      await createUser(environment, { role: 'business', businessName, balance: 2_000_000_000 }),
      'home',
    );
  },
  async 'home-offline'({ page, users, openPath, waitUntilIdle }) {
    await openPath(users.owner, 'home');
    await waitUntilIdle();
    await page.context().setOffline(true);
  },
  'account-add-money': ({ users, openPath }) => openPath(users.owner, 'add-money'),
  'account-activity': ({ users, openPath }) => openPath(users.owner, 'activity'),
  'account-inbox': ({ users, openPath }) => openPath(users.owner, 'inbox'),
  'settings-profile': ({ users, openPath }) => openPath(users.owner, 'profile'),
  'settings-details': ({ users, openPath }) => openPath(users.owner, 'profile/details'),
  'settings-add-email': ({ users, openPath }) => openPath(users.owner, 'profile/email'),
  'settings-notifications': ({ users, openPath }) => openPath(users.owner, 'profile/notifications'),
  'settings-pin-change': ({ users, openPath }) => openPath(users.owner, 'pin/change'),
  'settings-pin-reset': ({ users, openPath }) => openPath(users.owner, 'pin/reset'),
  'settings-help': ({ users, openPath }) => openPath(users.owner, 'help'),
  'settings-disclosures': ({ users, openPath }) => openPath(users.owner, 'disclosures'),
  async 'settings-sign-out'({ page, users, openPath, translate }) {
    await openPath(users.owner, 'profile');
    await tapButton(page, translate('settings:signOut'));
    await page.getByRole('dialog').waitFor();
  },
};
