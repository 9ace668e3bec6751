import { randomUUID } from 'node:crypto';
import { IDEMPOTENCY_KEY_HEADER } from '@bekal/core/api/headers';
import { buildRoutePath } from '@bekal/core/api/route';
import { ROUTE_TABLE } from '@bekal/core/api/route-table';
import { MAX_FILE_BYTES } from '@bekal/core/documents/limits';
import { REFUSAL_CATALOG } from '@bekal/core/refusals/catalog';
import pMap from 'p-map';
import { describe, expect, test } from 'vitest';
import { startTestEnvironment } from './support/environment';
import { listInputVariants, MALFORMED_BODIES } from './support/input-variants';
import { getRouteFixture } from './support/route-fixtures';
import { createRouteRecords } from './support/route-records';

const ROUTES = Object.entries(ROUTE_TABLE);

const environment = await startTestEnvironment();
const records = await createRouteRecords(environment);

function listInputParts(route) {
  return ['params', 'query', 'body'].filter((part) => route[part]);
}

/** A 4xx status, a known code, and a message whose placeholders are all filled. */
function isClearRefusal({ status, body }) {
  return (
    status >= 400 &&
    status < 500 &&
    body.code in REFUSAL_CATALOG &&
    !/\{\{|undefined|NaN|Invalid date/.test(body.message)
  );
}

async function sendRawBody(route, payload, contentType = 'application/json') {
  const { user, input } = getRouteFixture(records, route);
  const response = await environment.http.inject({
    method: route.method,
    url: buildRoutePath(route, input.params),
    query: input.query,
    headers: {
      authorization: `Bearer ${(await user.createTokens()).token}`,
      'content-type': contentType,
      [IDEMPOTENCY_KEY_HEADER]: randomUUID(),
    },
    payload,
  });
  return { status: response.statusCode, body: response.json() };
}

/** Returns a line for each variant of `part` that is mishandled. */
async function findMishandledVariants(route, part) {
  const { user, input } = getRouteFixture(records, route);
  const variants = listInputVariants(route[part], input[part], { isJson: part === 'body' }).filter(
    // A lone surrogate cannot be encoded in a path.
    ({ value }) => part !== 'params' || Object.values(value).join().isWellFormed(),
  );
  const checkVariant = async ({ label, value, isInvalid }) => {
    const response = await user.sendRequest(route, { ...input, [part]: value });
    const isHandled = isClearRefusal(response) || (response.status === 200 && !isInvalid);
    return isHandled ? [] : [`${part}.${label}: ${response.status} ${response.body.message}`];
  };
  return (await pMap(variants, checkVariant, { concurrency: 4 })).flat();
}

test('every route has a valid fixture', () => {
  const invalidParts = ROUTES.flatMap(([name, route]) =>
    listInputParts(route)
      .filter((part) => !route[part].safeParse(getRouteFixture(records, route).input[part]).success)
      .map((part) => `${name}.${part}`),
  );
  expect(invalidParts).toEqual([]);
});

describe('a malformed or out-of-range field', () => {
  const routes = ROUTES.filter(([, route]) => listInputParts(route).length > 0);

  test.each(routes)('gets a clear refusal from %s', async (_name, route) => {
    for (const part of listInputParts(route))
      expect.soft(await findMishandledVariants(route, part)).toEqual([]);
  });
});

describe('a malformed or oversized body', () => {
  const routes = ROUTES.filter(([, { body, kind }]) => body || kind === 'money' || kind === 'pin');

  test.each(routes)('gets a clear refusal from %s', async (_name, route) => {
    for (const [label, payload] of Object.entries(MALFORMED_BODIES))
      expect(await sendRawBody(route, payload), label).toSatisfy(isClearRefusal);
    expect(await sendRawBody(route, '<amount/>', 'application/xml')).toSatisfy(isClearRefusal);
  });
});

describe('a malformed PIN hash or idempotency key', () => {
  const routes = ROUTES.filter(([, route]) => route.kind === 'money');

  test.each(routes)('gets a clear refusal from %s', async (_name, route) => {
    const { user, input } = getRouteFixture(records, route);
    for (const override of [{ pinHash: 'a\0b' }, { pinHash: undefined }, { idempotencyKey: '1' }])
      expect(await user.sendRequest(route, { ...input, ...override })).toSatisfy(isClearRefusal);
  });
});

describe('an upload', () => {
  const route = ROUTE_TABLE.uploadDocument;
  const multipartType = 'multipart/form-data; boundary=b';
  const fileHeader = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\n';

  test.each([
    ['a JSON body', '{}', 'application/json'],
    ['no boundary', 'x', 'multipart/form-data'],
    ['no parts', '--b--\r\n', multipartType],
    ['text in place of parts', 'x', multipartType],
    ['a truncated file', `${fileHeader}a,b`, multipartType],
    ['an empty file', `${fileHeader}\r\n--b--\r\n`, multipartType],
    [
      'a field in place of the file',
      '--b\r\nContent-Disposition: form-data; name="a"\r\n\r\n1\r\n--b--\r\n',
      multipartType,
    ],
    [
      'an oversized file',
      `${fileHeader}${'x'.repeat(MAX_FILE_BYTES + 1)}\r\n--b--\r\n`,
      multipartType,
    ],
  ])('with %s gets a clear refusal', async (_label, payload, contentType) => {
    expect(await sendRawBody(route, payload, contentType)).toSatisfy(isClearRefusal);
  });
});

describe('a malformed header', () => {
  test.each(['Bearer', 'Bearer a.b.c', 'Basic YTpi', `Bearer ${'x'.repeat(8000)}`])(
    'is signed out as Authorization %#',
    async (authorization) => {
      const response = await records.owner.sendRequest(ROUTE_TABLE.getAccount, {
        headers: { authorization },
      });
      expect(response.body.code).toBe('signed_out');
    },
  );

  test.each([';q=,', '*;q=0', 'constructor'])('is ignored as Accept-Language %s', async (value) => {
    const headers = { 'accept-language': value };
    expect((await records.owner.sendRequest(ROUTE_TABLE.listInbox, { headers })).status).toBe(200);
  });
});
