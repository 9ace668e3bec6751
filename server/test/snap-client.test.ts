import { generateKeyPairSync } from 'node:crypto';
import { addMilliseconds, MINUTE_MS } from '@bekal/core/dates/calendar';
import { BANK_VARIABLES } from '@bekal/dev/stand-ins/bank/credentials';
import { createSnapServer } from '@bekal/dev/stand-ins/bank/snap-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { createCallSignature } from '../src/gateways/bank/signatures';
import { createSnapClient } from '../src/gateways/bank/snap-client';

const TOKEN_PATH = '/v1.0/access-token/b2b';
const SERVICE_PATH = '/v1.0/balance-inquiry';
const SUCCESS_REPLY = { statusCode: 200, caseCode: '00', message: 'Successful' };
const generateKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });
const operatorKeys = generateKeys();

async function connectToBank(settingChanges = {}, handleCall = () => SUCCESS_REPLY) {
  let now = '2027-01-07T03:00:00.000Z';
  const clock = { getNow: () => now };
  const bank = createSnapServer(clock, operatorKeys.publicKey);
  const requests = [];
  bank.http.addHook('onRequest', async (request) => void requests.push(request));
  bank.registerService({
    path: 'balance-inquiry',
    serviceCode: '11',
    schema: z.object({}),
    handleCall,
  });
  const settings = {
    url: await bank.http.listen({ host: '127.0.0.1', port: 0 }),
    clientId: BANK_VARIABLES.BANK_CLIENT_ID,
    clientSecret: BANK_VARIABLES.BANK_CLIENT_SECRET,
    partnerId: BANK_VARIABLES.BANK_PARTNER_ID,
    channelId: BANK_VARIABLES.BANK_CHANNEL_ID,
    privateKey: operatorKeys.privateKey,
    timeoutMs: 10_000,
    ...settingChanges,
  };
  onTestFinished(() => bank.http.close());
  const client = createSnapClient(settings, clock);
  return {
    bank,
    requests,
    callService: () => client.callService('balance-inquiry', { accountNo: '8880001234' }),
    listPaths: () => requests.map((request) => request.url),
    advanceBy: (durationMs) => (now = addMilliseconds(now, durationMs)),
  };
}

// The vector is from Midtrans/SNAP-BI-Signature-Demo.
test('the call signature matches the published vector', () => {
  const amount = { value: '12345678.00', currency: 'IDR' };
  const body = JSON.stringify({
    partnerReferenceNo: '2020102900000000000001',
    amount,
    feeAmount: amount,
    merchantId: '00007100010926',
    terminalId: '213141251124',
    validityPeriod: '2009-07-03T12:08:56-07:00',
  });
  const message = { path: '/v1.0/qr/qr-mpm-generate', body, timestamp: '2024-03-05T10:37:16.196Z' };
  expect(createCallSignature('myclientsecret', 'myaccesstoken', message)).toBe(
    'wmzT7yjg1SxxCsxNsFgCR9SYXiZGGbceF6fV8xe97sAMHxZ+7OEBMIBmvb6Sj6GcksGp3iv77DiomgSbcST3XQ==',
  );
});

test('parallel calls share one token request', async () => {
  const { callService, listPaths } = await connectToBank();
  await Promise.all([callService(), callService()]);
  expect(listPaths()).toEqual([TOKEN_PATH, SERVICE_PATH, SERVICE_PATH]);
});

test('a token is renewed shortly before it expires', async () => {
  const { callService, listPaths, advanceBy } = await connectToBank();
  await callService();
  advanceBy(14.75 * MINUTE_MS);
  await callService();
  expect(listPaths()).toEqual([TOKEN_PATH, SERVICE_PATH, TOKEN_PATH, SERVICE_PATH]);
});

test('a 401 renews the token and repeats the call', async () => {
  const { bank, callService } = await connectToBank();
  await callService();
  bank.revokeTokens();
  expect(await callService()).toMatchObject({ type: 'response', statusCode: 200 });
});

test('a wrong client secret is retried only once', async () => {
  const { callService, listPaths } = await connectToBank({ clientSecret: 'incorrect' });
  expect(await callService()).toMatchObject({ type: 'response', statusCode: 401 });
  expect(listPaths()).toEqual([TOKEN_PATH, SERVICE_PATH, TOKEN_PATH, SERVICE_PATH]);
});

test('a wrong private key gets no token, and the call is not sent', async () => {
  const { callService, listPaths } = await connectToBank({ privateKey: generateKeys().privateKey });
  expect(await callService()).toMatchObject({ type: 'not_sent' });
  expect(listPaths()).toEqual([TOKEN_PATH]);
});

test('each call has a new external id', async () => {
  const { callService, requests } = await connectToBank();
  await Promise.all([callService(), callService()]);
  expect(requests[1].headers['x-external-id']).not.toBe(requests[2].headers['x-external-id']);
});

test("timestamps are in Jakarta's offset", async () => {
  const { callService, requests } = await connectToBank();
  await callService();
  expect(requests[1].headers['x-timestamp']).toBe('2027-01-07T10:00:00+07:00');
});

test('ten consecutive timeouts suspend calls for 30 seconds', async () => {
  const withholdReply = vi.fn(() => new Promise(() => undefined));
  const { callService, advanceBy } = await connectToBank({ timeoutMs: 2000 }, withholdReply);
  await Promise.all(Array.from({ length: 10 }, callService));
  withholdReply.mockResolvedValue(SUCCESS_REPLY);
  expect(await callService()).toEqual({ type: 'not_sent', cause: 'circuit open' });
  advanceBy(MINUTE_MS / 2);
  expect(await callService()).toMatchObject({ type: 'response', statusCode: 200 });
});
