import { randomBytes } from 'node:crypto';
import type { Language } from '@bekal/core/i18n/language';
import type { CustomerRole } from '@bekal/core/users/roles';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { DatabaseContext, TransactionContext } from '../../platform/context';
import { prepareQuery, type Bind } from '../../platform/database/prepared-query';
import { generateId } from '../../platform/ids';
import { RefusalError } from '../../platform/refusal-error';
import type { BusinessRow, UserRow } from './tables';

/** A normalized email address or E.164 phone number. */
export interface Contact {
  type: 'email' | 'phone';
  address: string;
}

const selectUser = prepareQuery((db, bind: Bind<{ userId: string }>) =>
  db.selectFrom('users').selectAll().where('id', '=', bind('userId')),
);

const selectBusiness = prepareQuery((db, bind: Bind<{ ownerId: string }>) =>
  db.selectFrom('businesses').selectAll().where('ownerId', '=', bind('ownerId')),
);

const selectBusinessForUpdate = prepareQuery((db, bind: Bind<{ ownerId: string }>) =>
  db.selectFrom('businesses').select('id').where('ownerId', '=', bind('ownerId')).forNoKeyUpdate(),
);

export async function getUser({ db }: DatabaseContext, userId: string): Promise<UserRow> {
  const [user] = await selectUser(db, { userId });
  if (!user) throw new Error(`user ${userId} does not exist`);
  return user;
}

/** `ownerId` must be a verified business user. */
export async function getBusinessByOwner(
  { db }: DatabaseContext,
  ownerId: string,
): Promise<BusinessRow> {
  const [business] = await selectBusiness(db, { ownerId });
  if (!business) throw new Error(`user ${ownerId} has no business`);
  return business;
}

/** Serializes checks that span all of a business's records. Take it before any loan's lock. */
export async function lockBusiness({ db }: TransactionContext, ownerId: string): Promise<void> {
  await selectBusinessForUpdate(db, { ownerId });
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

/** Two users with the same national ID number are the same person. */
export function matchSamePerson(
  userId: string | Expression<string>,
  otherUserId: string | Expression<string>,
): RawBuilder<boolean> {
  return sql`EXISTS (
    SELECT FROM users person JOIN users other USING (id_number_index)
    WHERE person.id = ${userId} AND other.id = ${otherUserId})`;
}

export async function isSamePerson(
  { db }: DatabaseContext,
  userId: string,
  otherUserId: string,
): Promise<boolean> {
  const { isMatch } = await db
    .selectNoFrom(matchSamePerson(userId, otherUserId).as('isMatch'))
    .executeTakeFirstOrThrow();
  return isMatch;
}
