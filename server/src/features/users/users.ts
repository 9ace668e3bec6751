import { randomBytes } from 'node:crypto';
import type { Language } from '@bekal/core/i18n/language';
import type { CustomerRole } from '@bekal/core/users/roles';
import type { DatabaseContext, TransactionContext } from '../../platform/context';
import { generateId } from '../../platform/ids';
import { RefusalError } from '../../platform/refusal-error';
import type { BusinessRow, UserRow } from './tables';

/** A normalized email address or E.164 phone number. */
export interface Contact {
  type: 'email' | 'phone';
  address: string;
}

export function getUser({ db }: DatabaseContext, userId: string): Promise<UserRow> {
  return db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
}

/** `ownerId` must be a verified business user. */
export function getBusinessByOwner({ db }: DatabaseContext, ownerId: string): Promise<BusinessRow> {
  return db
    .selectFrom('businesses')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
}

/** Serializes checks that span all of a business's records. Take it before any loan's lock. */
export async function lockBusiness({ db }: TransactionContext, ownerId: string): Promise<void> {
  await db
    .selectFrom('businesses')
    .select('id')
    .where('ownerId', '=', ownerId)
    .forNoKeyUpdate()
    .execute();
}

export async function listReviewerIds({ db }: DatabaseContext): Promise<string[]> {
  const reviewers = await db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'reviewer')
    .execute();
  return reviewers.map((reviewer) => reviewer.id);
}

/** Returns the user with `contact`, creating one without a role if there is none. */
export function upsertUser(
  { db, clock }: DatabaseContext,
  contact: Contact,
  language: Language,
): Promise<UserRow> {
  return db
    .insertInto('users')
    .values({
      id: generateId(),
      [contact.type]: contact.address,
      language,
      pinSalt: randomBytes(16).toString('hex'),
      createdAt: clock.getNow(),
    })
    .onConflict((conflict) => conflict.column(contact.type).doUpdateSet({ language }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Records the role together with the user's consent. A role is chosen once. */
export async function assignRole(
  { db, clock }: DatabaseContext,
  userId: string,
  role: CustomerRole,
): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set({ role, consentedAt: clock.getNow() })
    .where('id', '=', userId)
    .where('role', 'is', null)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) throw new RefusalError('role_already_chosen');
}

/** Two users with the same national ID number are the same person. One of them must be verified. */
export async function isSamePerson(
  context: DatabaseContext,
  userId: string,
  otherUserId: string,
): Promise<boolean> {
  const user = await getUser(context, userId);
  const otherUser = await getUser(context, otherUserId);
  return user.idNumberIndex === otherUser.idNumberIndex;
}
