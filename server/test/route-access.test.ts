import { ACCESS } from '@bekal/core/api/access';
import { ROUTE_TABLE } from '@bekal/core/api/route-table';
import { CUSTOMER_ROLES, ROLES } from '@bekal/core/users/roles';
import { createApiClient } from '@bekal/dev/api-client';
import { createUser } from '@bekal/dev/scenarios/users';
import { describe, expect, test } from 'vitest';
import { startTestEnvironment } from './support/environment';
import { getRouteFixture } from './support/route-fixtures';
import { createRouteRecords, createUserWithoutRole } from './support/route-records';

const ROUTES = Object.entries(ROUTE_TABLE);
/** Their records are open to every investor. */
const SHARED_RECORD_ROUTE_NAMES = ['getListing', 'fundLoan', 'getBondOffering'];

const environment = await startTestEnvironment();
const records = await createRouteRecords(environment);
const otherUsers = { none: await createUserWithoutRole(environment) };
for (const role of ROLES)
  otherUsers[role] = await createUser(environment, {
    role,
    balance: role === 'business' ? 50_000_000 : 0,
  });
const unverifiedUsers = [];
for (const role of CUSTOMER_ROLES) {
  for (const verifyStatus of ['none', 'pending'])
    unverifiedUsers.push({ ...(await createUser(environment, { role, verifyStatus })), role });
}

function listRoutes(isIncluded) {
  return ROUTES.filter(([name, route]) => isIncluded(route, name));
}

function listRouteNames(isIncluded) {
  return listRoutes(isIncluded)
    .map(([name]) => name)
    .sort();
}

function sendFixture(user, route) {
  return user.sendRequest(route, getRouteFixture(records, route).input);
}

async function getOutcome(user, route) {
  const { status, body } = await sendFixture(user, route);
  return `${status} ${body.code}`;
}

describe('the access rules', () => {
  test('every route has one', () => {
    expect(listRouteNames(({ access }) => !Object.values(ACCESS).includes(access))).toEqual([]);
  });

  test('only these routes are public', () => {
    expect(listRouteNames(({ access }) => access === ACCESS.public)).toEqual([
      'getHealth',
      'getOperator',
      'refreshTokens',
      'requestSignInCode',
      'verifySignInCode',
    ]);
  });

  test('only these routes are open before verification', () => {
    const openRules = [ACCESS.signedIn, ACCESS.customer];
    expect(listRouteNames(({ access }) => openRules.includes(access))).toEqual([
      'acceptInvitation',
      'addEmail',
      'changePin',
      'chooseRole',
      'createPin',
      'downloadDocument',
      'getEmploymentOverview',
      'getProfile',
      'joinAsEmployee',
      'leaveEmployment',
      'listInbox',
      'markInboxItemRead',
      'markInboxRead',
      'requestEmailCode',
      'requestPinResetCode',
      'resetPin',
      'signOut',
      'signOutOtherDevices',
      'submitVerification',
      'updatePreferences',
      'uploadDocument',
    ]);
  });

  test("the reviewers' routes are exactly those under /review", () => {
    expect(listRouteNames(({ access }) => access === ACCESS.reviewer)).toEqual(
      listRouteNames(({ path }) => path.startsWith('/review/')),
    );
  });
});

describe('a caller who is signed out', () => {
  test.each(listRoutes(({ access }) => access.type !== 'public'))(
    'cannot call %s',
    async (_name, route) => {
      expect(await getOutcome(createApiClient(environment.apiUrl), route)).toBe('401 signed_out');
    },
  );
});

describe('a user in a wrong role', () => {
  test.each(listRoutes(({ access }) => access.type === 'role'))(
    'cannot call %s',
    async (_name, route) => {
      const wrongRoles = Object.keys(otherUsers).filter(
        (role) => !route.access.roles.includes(role),
      );
      for (const role of wrongRoles)
        expect(await getOutcome(otherUsers[role], route), role).toBe('403 role_not_allowed');
    },
  );
});

describe('an unverified customer', () => {
  test.each(listRoutes(({ access }) => access.requiresVerification))(
    'cannot call %s',
    async (_name, route) => {
      for (const user of unverifiedUsers.filter(({ role }) => route.access.roles.includes(role)))
        expect(await getOutcome(user, route), user.role).toBe('403 verification_required');
    },
  );
});

describe("a customer's record", () => {
  const ownedRoutes = listRoutes(
    ({ path, access }, name) =>
      path.includes(':id') &&
      access !== ACCESS.reviewer &&
      !SHARED_RECORD_ROUTE_NAMES.includes(name),
  );

  test.each(ownedRoutes)('is not found by another customer through %s', async (name, route) => {
    const otherUser = name === 'joinAsEmployee' ? otherUsers.none : otherUsers.business;
    expect(await getOutcome(otherUser, route)).toBe('404 not_found');
    // The same request reaches the record for its owner, so the fixture is a real one.
    const { status } = await sendFixture(getRouteFixture(records, route).user, route);
    expect([200, 409]).toContain(status);
  });

  test.each([
    ['applyForLoan', otherUsers.business, '422 document_not_found'],
    ['submitVerification', unverifiedUsers[0], '422 document_not_found'],
    ['tradeGold', otherUsers.business, '404 not_found'],
  ])('cannot be named by another customer in the body of %s', async (name, user, outcome) => {
    expect(await getOutcome(user, ROUTE_TABLE[name])).toBe(outcome);
  });

  test('is not listed by a filter that names it', async () => {
    const query = { payeeId: records.transfer.payeeId };
    const { items } = await otherUsers.business.callRoute(ROUTE_TABLE.listTransfers, { query });
    expect(items).toEqual([]);
  });

  test('is not replayed to another customer who has its idempotency key', async () => {
    const { body } = await sendFixture(otherUsers.business, ROUTE_TABLE.resolveMoneyRequest);
    expect(body.body.code).toBe('request_abandoned');
  });

  test('is not on the marketplace before it is listed', async () => {
    const params = { id: records.offerId };
    const { status } = await otherUsers.investor.sendRequest(ROUTE_TABLE.getListing, { params });
    expect(status).toBe(404);
  });
});

test('/openapi.json lists every route, and whether it needs a token', async () => {
  const { paths } = await (await fetch(`${environment.apiUrl}/openapi.json`)).json();
  const documentedRoutes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { operationId, security }]) => [
      operationId,
      method.toUpperCase(),
      path.replace(/\{(\w+)\}/g, ':$1'),
      Boolean(security),
    ]),
  );
  const expectedRoutes = ROUTES.map(([name, { method, path, access }]) => [
    name,
    method,
    path,
    access.type !== 'public',
  ]);
  expect(documentedRoutes.sort()).toEqual(expectedRoutes.sort());
});
