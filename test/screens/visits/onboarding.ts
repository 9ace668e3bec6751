import { randomUUID } from 'node:crypto';
import { verificationRoutes } from '@bekal/core/verification/routes';
import { readSamplePhoto } from '@bekal/dev/samples/documents';
import { createUser, loadTestUser } from '@bekal/dev/scenarios/users';
import { upsertUser } from '@bekal/server/features/users/users';
import { fillField, findText, tapButton, uploadFile } from '../../e2e/support/actions';
import type { ScreenVisits } from '../visit';

async function startVerification({ environment, openPath }) {
  await openPath(
    await createUser(environment, { role: 'business', verifyStatus: 'none' }),
    'verification',
  );
}

async function addPhoto({ page, translate }, fileName) {
  await uploadFile(page, translate('verification:photo.choose'), readSamplePhoto(fileName));
  await findText(page, translate('verification:photo.added')).waitFor();
}

async function openIdentityStep(visit) {
  await startVerification(visit);
  for (const fileName of ['id-card.png', 'selfie.png']) {
    await addPhoto(visit, fileName);
    await tapButton(visit.page, visit.translate('common:continue'));
    await findText(visit.page, visit.translate('verification:photo.added')).waitFor({
      state: 'hidden',
    });
  }
}

export const onboardingVisits: ScreenVisits = {
  'onboarding-welcome': ({ openPath }) => openPath(null, ''),
  'onboarding-sign-in': ({ openPath }) => openPath(null, 'sign-in'),
  async 'onboarding-code'({ page, openPath, translate }) {
    await openPath(null, 'sign-in');
    await fillField(
      page,
      translate('auth:signIn.field'),
      `sari.${randomUUID().slice(0, 4)}@example.test`,
    );
    await tapButton(page, translate('auth:signIn.sendCode'));
    await findText(page, translate('auth:code.heading')).waitFor();
  },
  async 'onboarding-role'({ environment, openPath }) {
    const { id } = await upsertUser(
      environment.context,
      { type: 'email', address: 'new@example.test' },
      'en',
    );
    await openPath(await loadTestUser(environment, id), '');
  },
  'onboarding-photo': startVerification,
  async 'onboarding-photo-added'(visit) {
    await startVerification(visit);
    await addPhoto(visit, 'id-card.png');
  },
  async 'onboarding-identity-errors'(visit) {
    await openIdentityStep(visit);
    await fillField(visit.page, visit.translate('verification:identity.idNumber'), '9101');
    await tapButton(visit.page, visit.translate('common:continue'));
  },
  async 'onboarding-business'(visit) {
    await openIdentityStep(visit);
    await fillField(visit.page, visit.translate('verification:identity.name'), 'Sari');
    await fillField(
      visit.page,
      visit.translate('verification:identity.idNumber'),
      '9101010101900001',
    );
    await tapButton(visit.page, visit.translate('common:continue'));
  },
  async 'onboarding-pending'({ environment, openPath }) {
    await openPath(
      await createUser(environment, {
        role: 'investor',
        name: 'Agus Salim',
        verifyStatus: 'pending',
      }),
      'verification',
    );
  },
  async 'onboarding-rejected'({ environment, users, openPath }) {
    const user = await createUser(environment, { role: 'investor', verifyStatus: 'pending' });
    const { items } = await users.reviewer.callRoute(verificationRoutes.listVerifications, {
      query: { search: user.email },
    });
    await users.reviewer.callRoute(verificationRoutes.rejectVerification, {
      params: { id: items[0].id },
      body: { reason: 'The photo of the KTP is blurred.' },
    });
    await openPath(user, 'verification');
  },
  'onboarding-pin': ({ users, openPath }) => openPath(users.owner, 'pin/create'),
  async 'onboarding-locked'({ environment, openPath }) {
    await openPath(
      await createUser(environment, { role: 'business', verifyStatus: 'none' }),
      'borrow',
    );
  },
};
