import { randomUUID } from 'node:crypto';
import { employmentRoutes as routes } from '@bekal/core/employment/routes';
import { createAdvanceAtStage, hireEmployee } from '@bekal/dev/scenarios/employment';
import { createUser, loadTestUser } from '@bekal/dev/scenarios/users';
import { upsertUser } from '@bekal/server/features/users/users';
import { enterPin, fillField, findText, tapButton } from '../../e2e/support/actions';
import type { ScreenVisits } from '../visit';

function createOwner({ environment }) {
  return createUser(environment, { role: 'business', businessName: 'Roti Harum Manis' });
}

async function createEmployment(visit, monthlySalary?) {
  const employee = await createUser(visit.environment, {
    role: 'employee',
    name: 'Ni Luh Putu Ayu Widiastuti',
  });
  return hireEmployee(await createOwner(visit), employee, monthlySalary);
}

async function openAsInvitee(visit, user, path) {
  const owner = await createOwner(visit);
  await owner.callRoute(routes.inviteEmployee, {
    body: { email: user.email, monthlySalary: 5_500_000 },
  });
  await visit.openPath(user, path);
}

async function openEmployee({ users, openPath }, query: object = { search: users.employee.email }) {
  const { items } = await users.owner.callRoute(routes.listEmployees, { query });
  await openPath(users.owner, `employees/${items[0].id}`);
}

async function openWaitingRequest({ users, openPath }) {
  const { items } = await users.owner.callRoute(routes.listAdvanceRequests);
  await openPath(users.owner, `advances/${items[0].id}`);
}

async function openSampleAdvance({ users, openPath }, status, viewer = users.employee) {
  const { items } = await users.employee.callRoute(routes.listAdvances);
  await openPath(viewer, `advances/${items.find((advance) => advance.status === status).id}`);
}

async function openNewRequest(visit, viewerName) {
  const employment = await createEmployment(visit);
  const id = await createAdvanceAtStage(visit.environment, 'requested', employment);
  await visit.openPath(employment[viewerName], `advances/${id}`);
}

async function openRequestForm({ page, openPath, translate }, employee, amount) {
  await openPath(employee, 'request-advance');
  await fillField(page, translate('common:amount'), amount);
}

async function openSheet({ page, translate }, buttonKey) {
  await tapButton(page, translate(buttonKey));
  await page.getByRole('dialog').waitFor();
}

async function confirmWithPin(visit, buttonKey, resultKey) {
  await openSheet(visit, buttonKey);
  await enterPin(visit.page);
  await findText(visit.page, visit.translate(resultKey)).waitFor();
}

export const employmentVisits: ScreenVisits = {
  'employment-list': ({ users, openPath }) => openPath(users.owner, 'employees'),
  'employment-list-empty': async (visit) => visit.openPath(await createOwner(visit), 'employees'),
  'employment-invite': ({ users, openPath }) => openPath(users.owner, 'invite-employee'),
  'employment-employee': (visit) => openEmployee(visit),
  'employment-employee-invited': (visit) => openEmployee(visit, { status: 'invited' }),
  'employment-employee-ended': (visit) => openEmployee(visit, { status: 'ended' }),
  async 'employment-salary'(visit) {
    await openEmployee(visit);
    await openSheet(visit, 'employment:salary.title');
  },
  async 'employment-end'(visit) {
    await openEmployee(visit);
    await openSheet(visit, 'employment:end.active.open');
  },
  'employment-requests': ({ users, openPath }) => openPath(users.owner, 'advance-requests'),
  'employment-decision': openWaitingRequest,
  async 'employment-decision-over-limit'(visit) {
    const employment = await createEmployment(visit, 4_000_000_000);
    const id = await createAdvanceAtStage(visit.environment, 'requested', employment, {
      amount: 2_000_000_000,
    });
    await employment.owner.callRoute(routes.changeSalary, {
      params: { id: employment.id },
      body: { monthlySalary: 2_000_000_000 },
    });
    await visit.openPath(employment.owner, `advances/${id}`);
  },
  async 'employment-reject'(visit) {
    await openWaitingRequest(visit);
    await openSheet(visit, 'employment:decision.reject');
  },
  async 'employment-approved'(visit) {
    await openNewRequest(visit, 'owner');
    await confirmWithPin(visit, 'employment:decision.approve', 'advances:result.employer.title');
  },
  'employment-advance-due': (visit) => openSampleAdvance(visit, 'disbursed', visit.users.owner),
  'employment-payroll': ({ users, openPath }) => openPath(users.owner, 'payroll'),
  'employment-payroll-empty': async (visit) => visit.openPath(await createOwner(visit), 'payroll'),
  async 'employment-sign-up'(visit) {
    const contact = { type: 'email', address: `${randomUUID()}@example.test` } as const;
    const { id } = await upsertUser(visit.environment.context, contact, 'en');
    await openAsInvitee(visit, await loadTestUser(visit.environment, id), '');
  },
  async 'employment-invitation'(visit) {
    await openAsInvitee(
      visit,
      await createUser(visit.environment, { role: 'investor' }),
      'advances',
    );
  },
  'employment-no-employer': ({ users, openPath }) => openPath(users.investor, 'advances'),
  'employment-advances': ({ users, openPath }) => openPath(users.employee, 'advances'),
  'employment-request': (visit) => openRequestForm(visit, visit.users.employee, '1500000'),
  'employment-request-over-limit': (visit) =>
    openRequestForm(visit, visit.users.employee, '5000000'),
  async 'employment-request-sent'(visit) {
    await openRequestForm(visit, (await createEmployment(visit)).employee, '2000000');
    await confirmWithPin(visit, 'advances:request.submit', 'advances:result.employee.title');
  },
  'employment-advance-waiting': (visit) => openNewRequest(visit, 'employee'),
  async 'employment-withdraw'(visit) {
    await openNewRequest(visit, 'employee');
    await openSheet(visit, 'advances:withdraw.open');
  },
  'employment-advance-received': (visit) => openSampleAdvance(visit, 'disbursed'),
  'employment-advance-declined': (visit) => openSampleAdvance(visit, 'declined'),
};
