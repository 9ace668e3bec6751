import type { Instant } from '@bekal/core/dates/calendar';
import type { Profile } from '@bekal/core/users/routes';
import type { DatabaseContext } from '../../platform/context';
import { getUser } from './users';

export async function getProfile(context: DatabaseContext, userId: string): Promise<Profile> {
  const { db, clock } = context;
  const user = await getUser(context, userId);
  const pin = await db
    .selectFrom('pins')
    .select('lockedUntil')
    .where('userId', '=', userId)
    .executeTakeFirst();
  const business = await db
    .selectFrom('businesses')
    .select(['id', 'name', 'type', 'taxNoLast4', 'monthlyRevenue'])
    .where('ownerId', '=', userId)
    .executeTakeFirst();

  const keepIfFuture = (instant: Instant | null = null): Instant | null =>
    instant && instant > clock.getNow() ? instant : null;
  return {
    ...user,
    business: business ?? null,
    hasPin: pin !== undefined,
    pinLockedUntil: keepIfFuture(pin?.lockedUntil),
    paymentsBlockedUntil: keepIfFuture(user.paymentsBlockedUntil),
  };
}

export async function updatePreferences(
  { db }: DatabaseContext,
  userId: string,
  { language, mutedTopics }: Partial<Pick<Profile, 'language' | 'mutedTopics'>>,
): Promise<void> {
  if (!language && !mutedTopics) return;
  await db.updateTable('users').set({ language, mutedTopics }).where('id', '=', userId).execute();
}
