import { randomUUID } from 'node:crypto';
import { DAY_MS, getJakartaDate } from '@bekal/core/dates/calendar';
import { pinRoutes } from '@bekal/core/pin/routes';
import { transferRoutes } from '@bekal/core/transfers/routes';
import { lookUpPayee, savePayee, sendTransfer } from '@bekal/dev/scenarios/transfers';
import { createUser } from '@bekal/dev/scenarios/users';
import { SAMPLE_PAYEES } from '@bekal/dev/stand-ins/bank/account-directory';
import { describe, expect, test } from 'vitest';
import { getOutcomes, startTestEnvironment } from './support/environment';
import { readPdfText } from './support/pdf';
import { listTransfers, reloadTransfer, startTransferTests } from './support/transfers';

const { landlord, wholesaler, courier } = SAMPLE_PAYEES;
const { environment, createSender, advanceBy, attemptTransfer } = await startTransferTests();
const environmentWithoutBank = await startTestEnvironment({
  variables: Object.fromEntries(Object.keys(environment.bank.variables).map((name) => [name, ''])),
});

async function createConfirmedSender(balance?) {
  const sender = await createSender(balance);
  await lookUpPayee(sender);
  return sender;
}

function requestTransfer(sender, changes = {}, options = {}) {
  return sender.sendRequest(transferRoutes.createTransfer, {
    body: { ...landlord, amount: 200_000, ...changes },
    ...options,
  });
}

function requestLookup(sender, changes = {}) {
  return sender.sendRequest(transferRoutes.lookUpPayee, { body: { ...landlord, ...changes } });
}

async function listPayeeNames(sender, query = {}) {
  const { items } = await sender.callRoute(transferRoutes.listPayees, { query });
  return items.map((payee) => payee.accountName);
}

describe('sending now', () => {
  test('takes the amount and no fee', async () => {
    const sender = await createSender();
    expect(await sendTransfer(sender)).toMatchObject({
      ...landlord,
      status: 'processing',
      fee: 0,
      balanceAfter: 800_000,
    });
    expect(await sender.getBalance()).toBe(800_000);
  });

  test.each(['investor', 'employee'])('is open to an %s', async (role) => {
    const sender = await createUser(environment, { role, balance: 200_000 });
    expect((await sendTransfer(sender)).balanceAfter).toBe(0);
  });

  test.each([
    [9_999, 'transfer_below_minimum'],
    [10_000, 'ok'],
    [500_000_000, 'ok'],
    [500_000_001, 'transfer_above_limit'],
    [10_000.5, 'field_invalid'],
  ])('the amount %d gives %s', async (amount, expectedOutcome) => {
    const response = await requestTransfer(await createConfirmedSender(600_000_000), { amount });
    expect(getOutcomes([response])).toEqual([expectedOutcome]);
  });

  test('a short balance is refused and stores no transfer', async () => {
    const sender = await createConfirmedSender();
    expect((await requestTransfer(sender, { amount: 1_200_000 })).body).toMatchObject({
      code: 'insufficient_balance',
      missingAmount: 200_000,
    });
    expect(await listTransfers(sender)).toEqual([]);
  });

  test('is refused where no bank is configured', async () => {
    const sender = await createUser(environmentWithoutBank, { role: 'business' });
    expect((await requestTransfer(sender)).body.code).toBe('bank_not_configured');
  });
});

describe('races and repeats', () => {
  test('of two parallel transfers of 700,000 from 1,000,000, one passes', async () => {
    const sender = await createConfirmedSender();
    const responses = await Promise.all(
      [1, 2].map(() => requestTransfer(sender, { amount: 700_000 })),
    );
    expect(getOutcomes(responses)).toEqual(['insufficient_balance', 'ok']);
    expect(await sender.getBalance()).toBe(300_000);
  });

  test('three requests with one key create one transfer', async () => {
    const sender = await createConfirmedSender();
    const idempotencyKey = randomUUID();
    await Promise.all([1, 2, 3].map(() => requestTransfer(sender, {}, { idempotencyKey })));
    expect(await listTransfers(sender)).toHaveLength(1);
    expect(await sender.getBalance()).toBe(800_000);
  });

  test('a client that lost the response gets the same transfer by its key', async () => {
    const sender = await createConfirmedSender();
    const key = randomUUID();
    const { body } = await requestTransfer(sender, {}, { idempotencyKey: key });
    expect(
      (await sender.callRoute(pinRoutes.resolveMoneyRequest, { params: { key } })).body,
    ).toEqual(body);
  });

  test('after ten parallel wrong PINs, the correct one sends nothing', async () => {
    const sender = await createConfirmedSender();
    await Promise.all(
      Array.from({ length: 10 }, () => requestTransfer(sender, {}, { pinHash: 'a'.repeat(64) })),
    );
    expect((await requestTransfer(sender)).body.code).toBe('pin_locked');
    expect(await sender.getBalance()).toBe(1_000_000);
  });
});

describe('name lookup', () => {
  test('an unknown account is refused at its field', async () => {
    const { body } = await requestLookup(await createSender(), { accountNo: '9999999999' });
    expect(body).toMatchObject({ code: 'payee_not_found', field: 'accountNo' });
  });

  test('an unknown bank code is refused', async () => {
    expect((await requestLookup(await createSender(), { bankCode: '999' })).body.code).toBe(
      'bank_unknown',
    );
  });

  test('a lost reply is not reported as an unknown account', async () => {
    environment.bank.payoutFaults.unavailableServices.add('lookup');
    expect((await requestLookup(await createSender())).body.code).toBe('bank_unreachable');
  });

  test('the 61st lookup in an hour is refused', async () => {
    const sender = await createSender();
    const responses = await Promise.all(Array.from({ length: 61 }, () => requestLookup(sender)));
    expect(getOutcomes(responses)).toEqual([...Array(60).fill('ok'), 'rate_limited']);
  });

  test("a transfer needs the sender's own lookup", async () => {
    await createConfirmedSender();
    expect((await requestTransfer(await createSender())).body.code).toBe('payee_not_confirmed');
  });

  test("a name other than the bank's is refused", async () => {
    const { body } = await requestTransfer(await createConfirmedSender(), {
      accountName: 'Ibu Ani',
    });
    expect(body).toMatchObject({ code: 'payee_name_mismatch', accountName: 'CV RUKO ASRI' });
  });

  test('a lookup expires after 30 days', async () => {
    const sender = await createConfirmedSender();
    await advanceBy(30 * DAY_MS);
    expect((await requestTransfer(sender)).body.code).toBe('payee_not_confirmed');
  });
});

describe('payees', () => {
  test('saved payees precede recent ones, and a mere lookup is not listed', async () => {
    const sender = await createSender();
    await savePayee(sender, wholesaler);
    await sendTransfer(sender, landlord);
    await lookUpPayee(sender, courier);
    expect(await listPayeeNames(sender)).toEqual([wholesaler.accountName, landlord.accountName]);
  });

  test('the second page continues from saved to recent payees', async () => {
    const sender = await createSender();
    await savePayee(sender, wholesaler);
    await sendTransfer(sender, landlord);
    const { nextCursor } = await sender.callRoute(transferRoutes.listPayees, {
      query: { limit: 1 },
    });
    expect(await listPayeeNames(sender, { cursor: nextCursor })).toEqual([landlord.accountName]);
  });

  test('removing a payee keeps its transfers', async () => {
    const sender = await createSender();
    const { payeeId } = await sendTransfer(sender);
    await sender.callRoute(transferRoutes.removePayee, { params: { id: payeeId } });
    expect(await listPayeeNames(sender)).toEqual([]);
    expect(await listTransfers(sender)).toHaveLength(1);
  });
});

describe('history', async () => {
  const { sender, transfer: failed } = await attemptTransfer('refuse');
  await advanceBy(DAY_MS);
  const stock = await sendTransfer(sender, { ...wholesaler, amount: 350_000, note: '100% gula' });
  const listIds = async (query) => (await listTransfers(sender, query)).map(({ id }) => id);

  test('lists the latest first', async () => {
    expect(await listIds({})).toEqual([stock.id, failed.id]);
  });

  test.each(['sumber pangan', '1370 0192', 'mandiri', '% GULA', 'Rp350.000', stock.reference])(
    'finds a transfer by %j',
    async (search) => {
      expect(await listIds({ search })).toEqual([stock.id]);
    },
  );

  test('filters by status', async () => {
    expect(await listIds({ status: 'failed' })).toEqual([failed.id]);
  });

  test('filters by an inclusive range of dates', async () => {
    const date = getJakartaDate(failed.effectiveAt);
    expect(await listIds({ fromDate: date, toDate: date })).toEqual([failed.id]);
  });
});

test("the receipt shows the user's text as typed and omits the balance", async () => {
  const businessName = '<b>Toko</b> & "Co"';
  const sender = await createUser(environment, {
    role: 'business',
    balance: 1_000_000,
    businessName,
  });
  const transfer = await sendTransfer(sender, { note: '=1+1' });
  await environment.worker.drainJobs();
  const text = await readPdfText(
    await sender.callRoute(transferRoutes.downloadTransferReceipt, {
      params: { id: transfer.id },
      headers: { 'accept-language': 'en' },
    }),
  );
  const { bankReference } = await reloadTransfer(sender, transfer);
  for (const expected of [
    'Transfer sent',
    '200,000',
    businessName,
    '=1+1',
    '0012345678',
    bankReference,
  ]) {
    expect(text).toContain(expected);
  }
  expect(text).not.toContain('800,000');
});

describe("another user's records", async () => {
  const scheduledAt = '2030-01-01T02:00:00.000Z';
  const transfer = await sendTransfer(await createSender(), { scheduledAt });
  const otherUser = await createSender();

  test.each([
    ['getTransfer', transfer.id, undefined],
    ['downloadTransferReceipt', transfer.id, undefined],
    ['editTransfer', transfer.id, { amount: 50_000, scheduledAt }],
    ['cancelTransfer', transfer.id, {}],
    ['getPayee', transfer.payeeId, undefined],
    ['updatePayee', transfer.payeeId, { isSaved: true }],
    ['removePayee', transfer.payeeId, undefined],
  ])('%s answers 404', async (routeName, id, body) => {
    expect(
      (await otherUser.sendRequest(transferRoutes[routeName], { params: { id }, body })).status,
    ).toBe(404);
  });
});
