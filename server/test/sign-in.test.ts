import { authRoutes } from '@bekal/core/auth/routes';
import { addMilliseconds, MINUTE_MS } from '@bekal/core/dates/calendar';
import { userRoutes } from '@bekal/core/users/routes';
import { createApiClient } from '@bekal/dev/api-client';
import { findLatestCode } from '@bekal/dev/stand-ins/inbox';
import { describe, expect, test } from 'vitest';
import { getOutcomes, startTestEnvironment } from './support/environment';

const environment = await startTestEnvironment();
const client = createApiClient(environment.apiUrl);

async function requestCode(recipient) {
  const { sentTo } = await client.callRoute(authRoutes.requestSignInCode, { body: recipient });
  await environment.worker.drainJobs();
  return findLatestCode(environment.inbox, sentTo);
}

function verifyCode(recipient, code) {
  return client.sendRequest(authRoutes.verifySignInCode, { body: { ...recipient, code } });
}

async function signIn(recipient) {
  return (await verifyCode(recipient, await requestCode(recipient))).body;
}

function createSessionClient(session) {
  return createApiClient(environment.apiUrl, { getToken: () => session.token });
}

function refreshTokens({ refreshToken }) {
  return client.sendRequest(authRoutes.refreshTokens, { body: { refreshToken } });
}

function advanceMinutes(minuteCount) {
  return environment.clock.advanceTo(
    addMilliseconds(environment.clock.getNow(), minuteCount * MINUTE_MS),
  );
}

describe('one-time codes', () => {
  test('a code sent by SMTP creates a user without a role', async () => {
    const { user } = await signIn({ email: ' New@Example.test ' });
    expect(user).toMatchObject({ email: 'new@example.test', role: null, verifyStatus: 'none' });
  });

  test('three spellings of a phone number are one user', async () => {
    const userIds = new Set();
    for (const phone of ['081234567890', '6281234567890', '+62 812-3456-7890']) {
      userIds.add((await signIn({ phone })).user.id);
    }
    expect(userIds.size).toBe(1);
  });

  test('a code works once, even when sent twice in parallel', async () => {
    const recipient = { email: 'once@example.test' };
    const code = await requestCode(recipient);
    const responses = await Promise.all([verifyCode(recipient, code), verifyCode(recipient, code)]);
    expect(getOutcomes(responses)).toEqual(['code_invalid', 'ok']);
  });

  test('a code expires after five minutes', async () => {
    const recipient = { email: 'expired@example.test' };
    const code = await requestCode(recipient);
    await advanceMinutes(5);
    expect((await verifyCode(recipient, code)).body.code).toBe('code_invalid');
  });

  test('the correct code is refused after five wrong attempts', async () => {
    const recipient = { email: 'attempts@example.test' };
    const code = await requestCode(recipient);
    const wrongCode = code === '000000' ? '000001' : '000000';
    await Promise.all(Array.from({ length: 5 }, () => verifyCode(recipient, wrongCode)));
    expect((await verifyCode(recipient, code)).body.code).toBe('code_invalid');
  });

  test('the sixth code for one recipient is rate-limited', async () => {
    const body = { email: 'limited@example.test' };
    const responses = await Promise.all(
      Array.from({ length: 6 }, () => client.sendRequest(authRoutes.requestSignInCode, { body })),
    );
    expect(getOutcomes(responses)).toEqual(['ok', 'ok', 'ok', 'ok', 'ok', 'rate_limited']);
  });
});

describe('sessions', () => {
  test('an access token expires after 15 minutes', async () => {
    const session = await signIn({ email: 'expiry@example.test' });
    await advanceMinutes(15);
    expect((await createSessionClient(session).sendRequest(userRoutes.getProfile)).status).toBe(
      401,
    );
  });

  test('a prompt retry of a refresh returns the same refresh token', async () => {
    const session = await signIn({ email: 'retry@example.test' });
    const first = await refreshTokens(session);
    const second = await refreshTokens(session);
    expect(second).toMatchObject({ status: 200, body: { refreshToken: first.body.refreshToken } });
  });

  test('later reuse of a refresh token revokes the session', async () => {
    const session = await signIn({ email: 'reuse@example.test' });
    const rotated = await refreshTokens(session);
    await advanceMinutes(3);
    await refreshTokens(session);
    expect((await refreshTokens(rotated.body)).status).toBe(401);
  });

  test('signing out ends both tokens at once', async () => {
    const session = await signIn({ email: 'sign-out@example.test' });
    await createSessionClient(session).callRoute(authRoutes.signOut);
    const responses = [
      await createSessionClient(session).sendRequest(userRoutes.getProfile),
      await refreshTokens(session),
    ];
    expect(getOutcomes(responses)).toEqual(['signed_out', 'signed_out']);
  });
});

describe('choosing a role', () => {
  test('requires consent', async () => {
    const user = createSessionClient(await signIn({ email: 'consent@example.test' }));
    const response = await user.sendRequest(userRoutes.chooseRole, {
      body: { role: 'business', consent: false },
    });
    expect(response.body.code).toBe('consent_required');
  });

  test('does not offer the reviewer role', async () => {
    const user = createSessionClient(await signIn({ email: 'role@example.test' }));
    const response = await user.sendRequest(userRoutes.chooseRole, {
      body: { role: 'reviewer', consent: true },
    });
    expect(response.body).toMatchObject({ code: 'field_invalid', field: 'role' });
  });
});

test('a user who signed up by phone adds an email with its code', async () => {
  const user = createSessionClient(await signIn({ phone: '081311112222' }));
  const email = 'added@example.test';
  await user.callRoute(authRoutes.requestEmailCode, { body: { email } });
  await environment.worker.drainJobs();
  const profile = await user.callRoute(authRoutes.addEmail, {
    body: { email, code: findLatestCode(environment.inbox, email) },
  });
  expect(profile.email).toBe(email);
});
