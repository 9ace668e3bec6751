import { randomUUID } from 'node:crypto';
import { employmentRoutes as routes } from '@bekal/core/employment/routes';
import { userRoutes } from '@bekal/core/users/routes';
import { createUser, loadTestUser } from '@bekal/dev/scenarios/users';
import { describe, expect, test } from 'vitest';
import { upsertUser } from '../src/features/users/users';
import { createEmployment, getLatestNotification } from './support/employment';
import { getOutcomes, startTestEnvironment } from './support/environment';

const environment = await startTestEnvironment();

function createOwner(options = {}) {
  return createUser(environment, { role: 'business', ...options });
}

function sendInvitation(owner, email, monthlySalary = 6_000_000) {
  return owner.sendRequest(routes.inviteEmployee, { body: { email, monthlySalary } });
}

async function createInvitation(email = `${randomUUID()}@example.test`, ownerOptions = {}) {
  const owner = await createOwner(ownerOptions);
  const { body } = await sendInvitation(owner, email);
  return { owner, email, params: { id: body.id } };
}

async function signUp(email) {
  const { id } = await upsertUser(environment.context, { type: 'email', address: email }, 'en');
  return loadTestUser(environment, id);
}

async function listInvitationMail(email) {
  await environment.worker.drainJobs();
  return environment.inbox.messages.filter(
    ({ to, subject }) => to === email && subject.includes('Toko Kenari'),
  );
}

describe('inviting', () => {
  test('the mail names the salary, the limit and where to join', async () => {
    const owner = await createOwner();
    await owner.callRoute(routes.inviteEmployee, {
      body: { email: ' Rudi@Example.test ', monthlySalary: 6_000_000 },
      headers: { 'accept-language': 'en' },
    });
    const [mail] = await listInvitationMail('rudi@example.test');
    expect(mail.text).toMatch(/6,000,000.*3,000,000/);
    expect(mail.text).toContain(`${environment.apiUrl}/app/`);
  });

  test('an existing customer also finds it in the inbox', async () => {
    const investor = await createUser(environment, { role: 'investor' });
    await createInvitation(investor.email);
    expect(await getLatestNotification(investor)).toMatchObject({
      target: { type: 'advance', id: null },
    });
  });

  test('the response does not reveal an existing account', async () => {
    const investor = await createUser(environment, { role: 'investor' });
    const { body } = await sendInvitation(await createOwner(), investor.email);
    expect(body).toMatchObject({ status: 'invited', name: null });
  });

  test('parallel invitations to one address create one', async () => {
    const owner = await createOwner();
    const responses = await Promise.all(
      ['ani@example.test', 'ANI@example.test'].map((email) => sendInvitation(owner, email)),
    );
    expect(getOutcomes(responses)).toEqual(['employee_already_invited', 'ok']);
  });

  test('an owner cannot invite their own address', async () => {
    const owner = await createOwner();
    expect((await sendInvitation(owner, owner.email)).body.code).toBe('self_employment');
  });

  test('a salary too low for the smallest advance is refused', async () => {
    const { body } = await sendInvitation(await createOwner(), 'ani@example.test', 199_999);
    expect(body).toMatchObject({ code: 'salary_too_small', field: 'monthlySalary' });
  });

  test('an unverified business cannot invite', async () => {
    const owner = await createOwner({ verifyStatus: 'pending' });
    const { body } = await sendInvitation(owner, 'ani@example.test');
    expect(body.code).toBe('verification_required');
  });

  test('one address gets at most three mails an hour from a business', async () => {
    const { owner, email, params } = await createInvitation();
    const responses = await Promise.all(
      [1, 2, 3].map(() => owner.sendRequest(routes.resendInvitation, { params })),
    );
    expect(getOutcomes(responses)).toEqual(['ok', 'ok', 'rate_limited']);
    expect(await listInvitationMail(email)).toHaveLength(3);
  });

  test('an accepted invitation cannot be resent', async () => {
    const { owner, id } = await createEmployment(environment);
    const { body } = await owner.sendRequest(routes.resendInvitation, { params: { id } });
    expect(body.code).toBe('employment_status_conflict');
  });
});

describe('joining at sign-up', () => {
  test('a user without a role sees the invitation', async () => {
    const { email, params } = await createInvitation();
    const { invitations } = await (await signUp(email)).callRoute(routes.getEmploymentOverview);
    expect(invitations).toEqual([
      { id: params.id, businessName: 'Toko Kenari', monthlySalary: 6_000_000 },
    ]);
  });

  test('joining takes the employee role and starts the employment', async () => {
    const { owner, email, params } = await createInvitation();
    const user = await signUp(email);
    const profile = await user.callRoute(routes.joinAsEmployee, {
      params,
      body: { consent: true },
    });
    expect(profile.role).toBe('employee');
    expect((await owner.callRoute(routes.getEmployee, { params })).status).toBe('active');
  });

  test('joining needs consent', async () => {
    const { email, params } = await createInvitation();
    const user = await signUp(email);
    const { body } = await user.sendRequest(routes.joinAsEmployee, {
      params,
      body: { consent: false },
    });
    expect(body.code).toBe('consent_required');
  });

  test("someone else's invitation gives no role", async () => {
    const { params } = await createInvitation();
    const user = await signUp('uninvited@example.test');
    const { status } = await user.sendRequest(routes.joinAsEmployee, {
      params,
      body: { consent: true },
    });
    expect(status).toBe(404);
    expect((await user.callRoute(userRoutes.getProfile)).role).toBeNull();
  });
});

describe('accepting from an existing account', () => {
  test.each(['business', 'investor'])('a user keeps the role %s', async (role) => {
    const { employee } = await createEmployment(environment, { role });
    expect((await employee.callRoute(userRoutes.getProfile)).role).toBe(role);
    const { employment } = await employee.callRoute(routes.getEmploymentOverview);
    expect(employment.availableAmount).toBe(3_000_000);
  });

  test('the employer is notified', async () => {
    const { owner, id } = await createEmployment(environment);
    expect((await getLatestNotification(owner)).target).toEqual({ type: 'employment', id });
  });

  test("a second account with the owner's ID number is refused", async () => {
    const idNumber = '9101010101900077';
    const investor = await createUser(environment, { role: 'investor', idNumber });
    const { params } = await createInvitation(investor.email, { idNumber });
    const { body } = await investor.sendRequest(routes.acceptInvitation, { params });
    expect(body.code).toBe('self_employment');
  });

  test('a cancelled invitation cannot be accepted', async () => {
    const investor = await createUser(environment, { role: 'investor' });
    const { owner, params } = await createInvitation(investor.email);
    await owner.callRoute(routes.endEmployment, { params });
    const { body } = await investor.sendRequest(routes.acceptInvitation, { params });
    expect(body.code).toBe('employment_status_conflict');
  });

  test('a user has one employer at a time', async () => {
    const { employee } = await createEmployment(environment);
    const { params } = await createInvitation(employee.email);
    const { body } = await employee.sendRequest(routes.acceptInvitation, { params });
    expect(body.code).toBe('already_employed');
  });

  test('declining ends the invitation', async () => {
    const investor = await createUser(environment, { role: 'investor' });
    const { owner, params } = await createInvitation(investor.email);
    await investor.callRoute(routes.leaveEmployment, { params });
    expect(await owner.callRoute(routes.getEmployee, { params })).toMatchObject({
      status: 'ended',
      name: null,
    });
  });
});

describe('managing employees', () => {
  test('a new salary changes what is available', async () => {
    const { owner, employee, id } = await createEmployment(environment);
    await owner.callRoute(routes.changeSalary, {
      params: { id },
      body: { monthlySalary: 8_000_000 },
    });
    const { employment } = await employee.callRoute(routes.getEmploymentOverview);
    expect(employment.availableAmount).toBe(4_000_000);
  });

  test.each([
    [{ status: 'invited' }, [null]],
    [{ search: 'LESTARI' }, ['Dewi Lestari']],
  ])('the list is filtered by %o', async (query, expectedNames) => {
    const { owner } = await createEmployment(environment);
    await sendInvitation(owner, 'ani@example.test');
    const { items } = await owner.callRoute(routes.listEmployees, { query });
    expect(items.map((item) => item.name)).toEqual(expectedNames);
  });

  test("another business's employment is not found", async () => {
    const { params } = await createInvitation();
    const otherOwner = await createOwner();
    const responses = await Promise.all([
      otherOwner.sendRequest(routes.changeSalary, { params, body: { monthlySalary: 9_000_000 } }),
      ...[
        routes.getEmployee,
        routes.listEmployeeAdvances,
        routes.resendInvitation,
        routes.endEmployment,
        routes.acceptInvitation,
        routes.leaveEmployment,
      ].map((route) => otherOwner.sendRequest(route, { params })),
    ]);
    expect(new Set(getOutcomes(responses))).toEqual(new Set(['not_found']));
  });

  test('a business sends at most 60 invitations an hour', async () => {
    const owner = await createOwner();
    const responses = await Promise.all(
      Array.from({ length: 61 }, (_item, index) =>
        sendInvitation(owner, `staff${index}@example.test`),
      ),
    );
    expect(getOutcomes(responses).filter((outcome) => outcome !== 'ok')).toEqual(['rate_limited']);
  });
});
