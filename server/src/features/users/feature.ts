import { userRoutes } from '@bekal/core/users/routes';
import { implementRoute, type Feature } from '../../feature';
import { getProfile, updatePreferences } from './profile';
import { assignRole } from './users';

export const usersFeature: Feature = {
  routes: [
    implementRoute(userRoutes.getProfile, ({ context, user }) => getProfile(context, user.id)),

    implementRoute(userRoutes.chooseRole, async ({ context, user, body }) => {
      await assignRole(context, user.id, body.role);
      return getProfile(context, user.id);
    }),

    implementRoute(userRoutes.updatePreferences, async ({ context, user, body }) => {
      await updatePreferences(context, user.id, body);
      return getProfile(context, user.id);
    }),
  ],
};
