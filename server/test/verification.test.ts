import { accountRoutes } from '@bekal/core/accounts/routes';
import { auditRoutes } from '@bekal/core/audit/routes';
import { MAX_FILE_BYTES } from '@bekal/core/documents/limits';
import { documentRoutes } from '@bekal/core/documents/routes';
import { userRoutes } from '@bekal/core/users/routes';
import { verificationRoutes } from '@bekal/core/verification/routes';
import { readSamplePhoto } from '@bekal/dev/samples/documents';
import { createUser } from '@bekal/dev/scenarios/users';
import { describe, expect, test } from 'vitest';
import { getOutcomes, startTestEnvironment } from './support/environment';

const environment = await startTestEnvironment();
const reviewer = await createUser(environment, { role: 'reviewer' });
const photo = readSamplePhoto('id-card.png');

function createApplicant() {
  return createUser(environment, { role: 'business', verifyStatus: 'none' });
}

function uploadFile(user, kind, file = photo) {
  return user.sendRequest(documentRoutes.uploadDocument, { query: { kind }, file });
}

async function submitVerification(user, idNumber = '9101 0101 0190 0001') {
  const body = {
    name: 'Yusuf',
    idNumber,
    idPhotoId: (await uploadFile(user, 'id_photo')).body.id,
    selfieId: (await uploadFile(user, 'selfie')).body.id,
    business: { name: 'Warung Pagi', type: 'food', taxNo: '01.234.567.8-901.000' },
  };
  await user.callRoute(verificationRoutes.submitVerification, { body });
  const { items } = await reviewer.callRoute(verificationRoutes.listVerifications, {
    query: { search: user.email },
  });
  return { id: items[0].id };
}

describe('verification', () => {
  test('the account is locked while verification is pending', async () => {
    const user = await createApplicant();
    await submitVerification(user);
    expect((await user.sendRequest(accountRoutes.getAccount)).body.code).toBe(
      'verification_required',
    );
  });

  test('the reviewer sees normalized ID and tax numbers', async () => {
    const params = await submitVerification(await createApplicant());
    expect(await reviewer.callRoute(verificationRoutes.getVerification, { params })).toMatchObject({
      idNumber: '9101010101900001',
      business: { taxNo: '0012345678901000' },
    });
  });

  test('an ID number in use by another user is flagged', async () => {
    await createUser(environment, { role: 'investor', name: 'Budi', idNumber: '9101010101900077' });
    const params = await submitVerification(await createApplicant(), '9101010101900077');
    const { idNumberUsers } = await reviewer.callRoute(verificationRoutes.getVerification, {
      params,
    });
    expect(idNumberUsers).toEqual([{ name: 'Budi', role: 'investor', status: 'verified' }]);
  });

  test('of two parallel approvals, one takes effect', async () => {
    const params = await submitVerification(await createApplicant());
    const responses = await Promise.all(
      [1, 2].map(() => reviewer.sendRequest(verificationRoutes.approveVerification, { params })),
    );
    expect(getOutcomes(responses)).toEqual(['ok', 'verification_already_decided']);
  });

  test('a rejection shows its reason until the user submits again', async () => {
    const user = await createApplicant();
    const params = await submitVerification(user);
    await reviewer.callRoute(verificationRoutes.rejectVerification, {
      params,
      body: { reason: 'The photo is blurred' },
    });
    expect(await user.callRoute(userRoutes.getProfile)).toMatchObject({
      verifyStatus: 'rejected',
      verifyReason: 'The photo is blurred',
    });
    await submitVerification(user);
    expect(await user.callRoute(userRoutes.getProfile)).toMatchObject({
      verifyStatus: 'pending',
      verifyReason: null,
    });
  });
});

describe('documents', () => {
  test('the type is read from the bytes, not the name', async () => {
    const file = { fileName: 'photo.jpg', content: Buffer.from('<html></html>') };
    expect((await uploadFile(await createApplicant(), 'id_photo', file)).body.code).toBe(
      'photo_type_unsupported',
    );
  });

  test('a file above 10 MB is refused', async () => {
    const file = { fileName: 'large.csv', content: Buffer.alloc(MAX_FILE_BYTES + 1, 'a') };
    expect((await uploadFile(await createApplicant(), 'statement', file)).body.code).toBe(
      'file_too_large',
    );
  });

  test("another customer's document is a 404", async () => {
    const { body } = await uploadFile(await createApplicant(), 'id_photo');
    const otherUser = await createApplicant();
    expect(
      (await otherUser.sendRequest(documentRoutes.downloadDocument, { params: { id: body.id } }))
        .status,
    ).toBe(404);
  });

  test('a document is stored encrypted', async () => {
    const { body } = await uploadFile(await createApplicant(), 'id_photo');
    const row = await environment.context.db
      .selectFrom('documents')
      .selectAll()
      .where('id', '=', body.id)
      .executeTakeFirstOrThrow();
    expect(row.encryptedContent.includes(photo.content.subarray(0, 16))).toBe(false);
  });

  test("a reviewer's download is audited", async () => {
    const user = await createApplicant();
    const { body } = await uploadFile(user, 'id_photo');
    expect(
      await reviewer.callRoute(documentRoutes.downloadDocument, { params: { id: body.id } }),
    ).toEqual(photo.content);
    const { items } = await reviewer.callRoute(auditRoutes.listAuditEvents, {
      query: { subjectId: user.id },
    });
    expect(items).toMatchObject([{ action: 'document_viewed', actorEmail: reviewer.email }]);
  });
});
