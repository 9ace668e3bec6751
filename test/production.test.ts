import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseEnv } from 'node:util';
import { authRoutes } from '@bekal/core/auth/routes';
import { createApiClient } from '@bekal/dev/api-client';
import { createTemporaryDatabase, dropDatabase } from '@bekal/dev/database';
import { findLatestCode, startStandInInbox } from '@bekal/dev/stand-ins/inbox';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

// These tests run the output of `npm run build:server` and `npm run build:web`.
const ROOT_DIRECTORY = resolve(import.meta.dirname, '..');
const BUNDLE_DIRECTORY = join(ROOT_DIRECTORY, 'server/dist');
const SERVER_ARGUMENTS = [join(BUNDLE_DIRECTORY, 'main.js')];
const WAIT_OPTIONS = { timeout: 50_000 };

let inbox;
const databaseUrls = [];

beforeAll(async () => {
  inbox = await startStandInInbox();
});

afterAll(async () => {
  await Promise.all([inbox.close(), ...databaseUrls.map(dropDatabase)]);
});

/** Returns `.env.example` with only its required settings filled in, for a new, empty database. */
async function createVariables() {
  const databaseUrl = await createTemporaryDatabase();
  databaseUrls.push(databaseUrl);
  return {
    ...parseEnv(readFileSync(join(ROOT_DIRECTORY, '.env.example'), 'utf8')),
    PGPASSWORD: process.env.PGPASSWORD,
    DATABASE_URL: databaseUrl,
    PORT: '0',
    PUBLIC_URL: 'https://bekal.example.test',
    TOKEN_KEY: randomBytes(32).toString('base64'),
    PIN_KEY: randomBytes(32).toString('base64'),
    ENCRYPTION_KEY: randomBytes(32).toString('base64'),
    SMTP_URL: inbox.variables.SMTP_URL,
    MAIL_FROM: 'Bekal <no-reply@example.test>',
    OPERATOR_NAME: 'PT Contoh',
    OPERATOR_REGISTRATIONS: 'CONTOH-1',
    COMPLAINTS_EMAIL: 'complaints@example.test',
    COMPLAINTS_PHONE: '+62 21 0000 0000',
  };
}

function spawnNode(nodeArguments, variables) {
  const child = spawn(process.execPath, nodeArguments, { cwd: ROOT_DIRECTORY, env: variables });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  return { child, result, getOutput: () => output };
}

function runCommand(name, commandArguments, variables) {
  const nodeArguments = ['--import', 'tsx', `server/src/commands/${name}.ts`, ...commandArguments];
  return spawnNode(nodeArguments, variables).result;
}

async function startServer(variables) {
  const { child, result, getOutput } = spawnNode(SERVER_ARGUMENTS, variables);
  await vi.waitUntil(
    () => getOutput().includes('"msg":"started"') || child.exitCode !== null,
    WAIT_OPTIONS,
  );
  expect(child.exitCode, getOutput()).toBeNull();
  return {
    url: /listening at (http:[^"]+)/.exec(getOutput())[1],
    stop() {
      child.kill('SIGTERM');
      return result;
    },
  };
}

describe('the built server on an empty database', () => {
  let variables;
  let server;

  beforeAll(async () => {
    variables = await createVariables();
    server = await startServer(variables);
    return server.stop;
  });

  test('serves the web app at a deep link under /app', async () => {
    const response = await fetch(`${server.url}/app/loans`);
    expect(await response.text()).toContain('<title>Bekal</title>');
  });

  test('signs in an added reviewer with a code that arrives by SMTP', async () => {
    const email = 'ayu@example.test';
    const api = createApiClient(server.url);
    expect(await runCommand('reviewer', ['add', email], variables)).toMatchObject({ exitCode: 0 });

    await api.callRoute(authRoutes.requestSignInCode, { body: { email } });
    const code = await vi.waitUntil(() => findLatestCode(inbox, email), WAIT_OPTIONS);
    const { user } = await api.callRoute(authRoutes.verifySignInCode, { body: { email, code } });

    expect(user.role).toBe('reviewer');
  });

  test('refuses a phone number while SMS is not configured', async () => {
    const { body } = await createApiClient(server.url).sendRequest(authRoutes.requestSignInCode, {
      body: { phone: '081234567890' },
    });
    expect(body).toMatchObject({ code: 'sms_not_configured' });
  });

  test.each([
    ['GET', '/inbox'],
    ['POST', '/clock'],
    ['POST', '/users'],
    ['POST', '/bank/deposits'],
  ])('does not have the dev desk route %s %s', async (method, path) => {
    expect((await fetch(server.url + path, { method })).status).toBe(404);
  });
});

test('the server bundle includes no source from dev/ or test/', () => {
  const sourcePaths = readdirSync(BUNDLE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(BUNDLE_DIRECTORY, fileName))).sources);
  expect(sourcePaths).toContain('../../core/src/api/route-table.ts');
  expect(sourcePaths.filter((path) => /\/(dev|test)\//.test(path))).toEqual([]);
});

test('the server names a missing setting and exits with status 1', async () => {
  const variables = { ...(await createVariables()), PIN_KEY: '' };
  expect(await spawnNode(SERVER_ARGUMENTS, variables).result).toEqual({
    exitCode: 1,
    output: 'Invalid settings (see docs/operations.md):\n  PIN_KEY: missing\n',
  });
});

test('SIGTERM stops the server with status 0', async () => {
  const server = await startServer(await createVariables());
  expect(await server.stop()).toEqual({
    exitCode: 0,
    output: expect.stringContaining('"msg":"stopped"'),
  });
});

test('a command refuses a database that was never migrated', async () => {
  expect(await runCommand('ledger-check', [], await createVariables())).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^The database at DATABASE_URL is not migrated.*\n$/),
  });
});
