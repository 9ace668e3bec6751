import { findNextStatus } from '@bekal/core/status/transitions';
import type { VerificationInput } from '@bekal/core/verification/routes';
import { VERIFY_TRANSITIONS } from '@bekal/core/verification/status';
import type { DataContext, TransactionContext } from '../../platform/context';
import { computeBlindIndex } from '../../platform/crypto';
import { decryptJson, encryptJson } from '../../platform/encrypted-json';
import { generateId } from '../../platform/ids';
import { RefusalError } from '../../platform/refusal-error';
import { getOwnedDocuments } from '../documents/storage';

export function decryptSubmission(
  context: DataContext,
  encryptedSubmission: Buffer,
): VerificationInput {
  return decryptJson(context, encryptedSubmission);
}

async function assertPhotosUploaded(
  context: DataContext,
  userId: string,
  { idPhotoId, selfieId }: VerificationInput,
): Promise<void> {
  const documents = await getOwnedDocuments(context, userId, [idPhotoId, selfieId]);
  const kindsById = new Map(documents.map((document) => [document.id, document.kind]));
  if (kindsById.get(idPhotoId) !== 'id_photo' || kindsById.get(selfieId) !== 'selfie') {
    throw new RefusalError('document_not_found');
  }
}

/** Returns the id of the new verification. */
export async function submitVerification(
  context: TransactionContext,
  userId: string,
  input: VerificationInput,
): Promise<string> {
  const { db, clock, settings } = context;
  const user = await db
    .selectFrom('users')
    .select(['role', 'verifyStatus'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const status = findNextStatus(VERIFY_TRANSITIONS, user.verifyStatus, 'submit');
  if (!status) throw new RefusalError('verification_already_submitted');
  const business = user.role === 'business' ? input.business : undefined;
  if (user.role === 'business' && !business) throw new RefusalError('business_details_required');
  await assertPhotosUploaded(context, userId, input);

  const id = generateId();
  const { name } = input;
  const idNumberIndex = computeBlindIndex(settings.encryptionKey, input.idNumber);
  await db
    .updateTable('users')
    .set({ name, idNumberIndex, verifyStatus: status, verifyReason: null })
    .where('id', '=', userId)
    .execute();
  await db
    .insertInto('verifications')
    .values({
      id,
      userId,
      status,
      name,
      idNumberIndex,
      businessName: business?.name,
      encryptedSubmission: encryptJson(context, { ...input, business }),
      submittedAt: clock.getNow(),
    })
    .execute();
  return id;
}
