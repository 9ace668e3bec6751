import { createUser } from '@bekal/dev/scenarios/users';
import type { ScreenVisits } from '../visit';

export const accountVisits: ScreenVisits = {
  'account-home': ({ users, openPath }) => openPath(users.owner, 'home'),
  async 'account-home-inactive'({ environment, openPath }) {
    await openPath(
      await createUser(environment, { role: 'business', verifyStatus: 'none' }),
      'home',
    );
  },
  'account-add-money': ({ users, openPath }) => openPath(users.owner, 'add-money'),
  'account-activity': ({ users, openPath }) => openPath(users.owner, 'activity'),
  'account-profile': ({ users, openPath }) => openPath(users.owner, 'profile'),
  'account-disclosures': ({ users, openPath }) => openPath(users.owner, 'disclosures'),
  'account-pin-reset': ({ users, openPath }) => openPath(users.owner, 'pin/reset'),
};
