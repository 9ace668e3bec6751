import { accountRoutes } from '@bekal/core/accounts/routes';
import { notificationRoutes } from '@bekal/core/notifications/routes';
import { createUser } from '@bekal/dev/scenarios/users';
import { expect, test } from 'vitest';
import { formatSnapAmount } from '../src/gateways/bank/amounts';
import { startTestEnvironment } from './support/environment';

const environment = await startTestEnvironment();

async function createAccountHolder() {
  const user = await createUser(environment, { role: 'investor' });
  return { user, ...(await user.callRoute(accountRoutes.getAccount)) };
}

test('two copies of one notice credit the account once', async () => {
  const { user, virtualAccountNo } = await createAccountHolder();
  await Promise.all(
    [1, 2].map(() => environment.bank.payVirtualAccount(virtualAccountNo, 250_000, 'payment-1')),
  );
  expect(await user.getBalance()).toBe(250_000);
});

test('an unsigned notice is refused', async () => {
  const response = await fetch(`${environment.apiUrl}/bank/v1.0/transfer-va/payment`, {
    method: 'POST',
    body: '{}',
  });
  expect((await response.json()).responseCode).toBe('4012500');
});

test('an unknown virtual account is reported to the bank', async () => {
  expect((await environment.bank.payVirtualAccount('8808120000000000', 10_000)).responseCode).toBe(
    '4042412',
  );
});

test("a signed notice for another partner's virtual account credits nothing", async () => {
  const { user, virtualAccountNo } = await createAccountHolder();
  const customerNo = virtualAccountNo.slice(
    environment.context.settings.bank.virtualAccountPrefix.length,
  );
  const { responseCode } = await environment.bank.sendNotice('transfer-va/payment', {
    partnerServiceId: '  770011',
    customerNo,
    virtualAccountNo: `  770011${customerNo}`,
    paymentRequestId: 'payment-2',
    paidAmount: formatSnapAmount(250_000),
  });
  expect([responseCode, await user.getBalance()]).toEqual(['4042512', 0]);
});

test('activity is paged newest first with running balances', async () => {
  const { user } = await createAccountHolder();
  for (const amount of [100, 200, 300]) await user.depositMoney(amount);
  const firstPage = await user.callRoute(accountRoutes.listActivity, { query: { limit: 2 } });
  const secondPage = await user.callRoute(accountRoutes.listActivity, {
    query: { limit: 2, cursor: firstPage.nextCursor },
  });
  expect([...firstPage.items, ...secondPage.items].map((entry) => entry.balanceAfter)).toEqual([
    600, 300, 100,
  ]);
  expect(secondPage.nextCursor).toBeNull();
});

test('a malformed cursor is refused', async () => {
  const { user } = await createAccountHolder();
  const cursor = Buffer.from('a|b').toString('base64url');
  expect(
    (await user.sendRequest(accountRoutes.listActivity, { query: { cursor } })).body,
  ).toMatchObject({ code: 'field_invalid', field: 'cursor' });
});

test('the inbox reports a deposit in the language of the request', async () => {
  const { user } = await createAccountHolder();
  await user.depositMoney(1_500_000);
  const inbox = await user.callRoute(notificationRoutes.listInbox, {
    query: {},
    headers: { 'accept-language': 'id-ID,id;q=0.9,en;q=0.5' },
  });
  expect(inbox.items[0].title).toBe('Rp\u00a01.500.000 diterima');
});
